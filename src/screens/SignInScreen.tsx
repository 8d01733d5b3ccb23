import type { StackScreenProps } from '@react-navigation/stack';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Credentials } from '../api/services/auth';
import { AuthLayout } from '../components/auth/AuthLayout';
import { CardLink } from '../components/auth/CardLink';
import { EmailField } from '../components/auth/EmailField';
import { PasswordField } from '../components/auth/PasswordField';
import { SubmitButton } from '../components/auth/SubmitButton';
import { Notice } from '../components/common/Notice';
import { Text } from '../components/common/Text';
import { useSagaTask } from '../hooks/useSagaTask';
import type { AuthStackParamList } from '../navigation/authRoutes';
import { useAppSelector } from '../store/hooks';
import { signIn } from '../store/session/sagas';
import { selectHasSessionExpired } from '../store/session/selectors';

export function SignInScreen({
  navigation,
  route,
}: StackScreenProps<AuthStackParamList, 'SignIn'>) {
  const { t } = useTranslation();
  const hasSessionExpired = useAppSelector(selectHasSessionExpired);
  const resetEmail = route.params?.resetEmail;
  const { control, handleSubmit, getValues, setFocus, resetField } =
    useForm<Credentials>({
      values: { email: resetEmail ?? '', password: '' },
    });
  const { run, isRunning, error, clearError } = useSagaTask(signIn);
  const submitForm = handleSubmit(({ email, password }) =>
    run({ email: email.trim(), password }),
  );

  function openPasswordReset() {
    clearError();
    resetField('password');
    navigation.navigate('ResetPassword', { email: getValues('email') });
  }

  return (
    <AuthLayout
      icon="check-all"
      title={t('auth.appName')}
      titleVariant="display"
      subtitle={t('auth.tagline')}
      footer={
        <Text variant="bodySmall" color="textSecondary" align="center">
          {t('auth.accountsNote')}
        </Text>
      }
    >
      {resetEmail !== undefined && (
        <Notice tone="positive" message={t('auth.passwordChanged')} />
      )}
      {resetEmail === undefined && hasSessionExpired && (
        <Notice tone="info" message={t('auth.sessionExpired')} />
      )}
      <EmailField
        control={control}
        name="email"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        onSubmitEditing={() => submitForm()}
      />
      <SubmitButton
        label={t('auth.signIn')}
        isBusy={isRunning}
        error={error?.message}
        onPress={submitForm}
      />
      <CardLink label={t('auth.forgotPassword')} onPress={openPasswordReset} />
    </AuthLayout>
  );
}
