import { NavigationContainer } from '@react-navigation/native';

import { LockGate } from '../components/lock/LockGate';
import { AdministratorScreen } from '../screens/AdministratorScreen';
import { useAppSelector } from '../store/hooks';
import { selectUser } from '../store/session/selectors';
import { AuthNavigator } from './AuthNavigator';
import { MainNavigator } from './MainNavigator';
import { useNavigationTheme } from './useNavigationTheme';

export function RootNavigator() {
  const theme = useNavigationTheme();
  const user = useAppSelector(selectUser);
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
