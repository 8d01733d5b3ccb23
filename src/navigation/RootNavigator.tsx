import { NavigationContainer } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { AdministratorScreen } from '../screens/AdministratorScreen';
import { selectIsOffline } from '../store/connectivity/selectors';
import { useAppSelector } from '../store/hooks';
import { selectUser } from '../store/session/selectors';
import { AuthNavigator } from './AuthNavigator';
import { LockGate } from './LockGate';
import { MainNavigator } from './MainNavigator';
import { useNavigationTheme } from './useNavigationTheme';

export function RootNavigator() {
  const { t } = useTranslation();
  const theme = useNavigationTheme();
  const user = useAppSelector(selectUser);
  // Announced here, because every mounted screen has an Offline banner of its own.
  const isOffline = useAppSelector(selectIsOffline);
  useAnnouncement(isOffline ? t('offline.announcement') : undefined);
  const signedInContent =
    user?.role === 'admin' ? <AdministratorScreen /> : <MainNavigator />;
  return (
    <LockGate>
      {/* The key discards one user's navigation state before the next user signs in. */}
      <NavigationContainer key={user?.id} theme={theme}>
        {user === null ? <AuthNavigator /> : signedInContent}
      </NavigationContainer>
    </LockGate>
  );
}
