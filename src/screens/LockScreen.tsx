import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform } from 'react-native';

import { AuthLayout } from '../components/auth/AuthLayout';
import { CardLink } from '../components/auth/CardLink';
import { SignOutSheet } from '../components/auth/SignOutSheet';
import { Button } from '../components/common/Button';
import { Notice } from '../components/common/Notice';
import { PasswordUnlockForm } from '../components/lock/PasswordUnlockForm';
import { useSagaTask } from '../hooks/useSagaTask';
import { useAppSelector } from '../store/hooks';
import { unlockWithBiometrics } from '../store/lock/sagas';
import { selectHasUnlockFailed } from '../store/lock/selectors';
import { selectUser } from '../store/session/selectors';

/** Android's back button leaves the app. By default it would pop the screens behind the lock. */
function useExitOnBackButton(): void {
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        BackHandler.exitApp();
        return true;
      },
    );
    return () => subscription.remove();
  }, []);
}

export function LockScreen() {
  const { t } = useTranslation();
  const email = useAppSelector(selectUser)?.email ?? '';
  const hasUnlockFailed = useAppSelector(selectHasUnlockFailed);
  const [isUsingPassword, setIsUsingPassword] = useState(false);
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  const { run: promptForBiometrics, isRunning: isPrompting } =
    useSagaTask(unlockWithBiometrics);

  useExitOnBackButton();
  useEffect(() => {
    Keyboard.dismiss();
    promptForBiometrics();
  }, [promptForBiometrics]);

  function returnToBiometrics() {
    setIsUsingPassword(false);
    promptForBiometrics();
  }

  return (
    <>
      <AuthLayout
        icon="lock-outline"
        title={t('lock.title')}
        subtitle={
          isUsingPassword
            ? t('lock.passwordInstructions', { email })
            : t('lock.instructions')
        }
        footer={
          <Button
            label={t('auth.signOut.action')}
            variant="text"
            onPress={() => setIsSignOutOpen(true)}
          />
        }
      >
        {isUsingPassword ? (
          <>
            <PasswordUnlockForm email={email} />
            <CardLink
              label={t('lock.useBiometrics')}
              icon="fingerprint"
              onPress={returnToBiometrics}
            />
          </>
        ) : (
          <>
            {hasUnlockFailed && (
              <Notice tone="negative" message={t('lock.failed')} />
            )}
            <Button
              label={t(hasUnlockFailed ? 'lock.tryAgain' : 'lock.unlock')}
              icon="fingerprint"
              isBusy={isPrompting}
              onPress={promptForBiometrics}
            />
            {hasUnlockFailed && (
              <Button
                label={t('lock.usePassword')}
                variant="secondary"
                onPress={() => setIsUsingPassword(true)}
              />
            )}
          </>
        )}
      </AuthLayout>
      <SignOutSheet
        isOpen={isSignOutOpen}
        onClose={() => setIsSignOutOpen(false)}
      />
    </>
  );
}
