import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SignOutSheet } from '../components/auth/SignOutSheet';
import { Button } from '../components/common/Button';
import { Screen } from '../components/common/Screen';
import { ScreenContent } from '../components/common/ScreenContent';
import { ContextHeader } from '../components/context/ContextHeader';
import { AccountSection } from '../components/settings/AccountSection';
import { AppearanceSection } from '../components/settings/AppearanceSection';
import { SecuritySection } from '../components/settings/SecuritySection';
import { useAppSelector } from '../store/hooks';
import { selectUser } from '../store/session/selectors';

export function SettingsScreen() {
  const { t } = useTranslation();
  const user = useAppSelector(selectUser);
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  return (
    <Screen>
      <ContextHeader />
      <ScreenContent>
        {user && <AccountSection user={user} />}
        <SecuritySection />
        <AppearanceSection />
        <Button
          label={t('auth.signOut.action')}
          variant="destructive"
          icon="logout"
          onPress={() => setIsSignOutOpen(true)}
        />
      </ScreenContent>
      <SignOutSheet
        isOpen={isSignOutOpen}
        onClose={() => setIsSignOutOpen(false)}
      />
    </Screen>
  );
}
