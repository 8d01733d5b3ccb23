import type { StackScreenProps } from '@react-navigation/stack';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthLayout } from '../components/auth/AuthLayout';
import { ResetConfirmationForm } from '../components/auth/ResetConfirmationForm';
import { ResetRequestForm } from '../components/auth/ResetRequestForm';
import { Button } from '../components/common/Button';
import type { AuthStackParamList } from '../navigation/authRoutes';

export function ResetPasswordScreen({
  navigation,
  route,
}: StackScreenProps<AuthStackParamList, 'ResetPassword'>) {
  const { t } = useTranslation();
  const [email, setEmail] = useState(route.params.email);
  const [isCodeRequested, setIsCodeRequested] = useState(false);

  if (isCodeRequested) {
    return (
      <AuthLayout
        icon="email-outline"
        title={t('auth.reset.confirmTitle')}
        subtitle={t('auth.reset.confirmInstructions', { email })}
        footer={
          <Button
            label={t('auth.reset.changeEmail')}
            variant="text"
            icon="arrow-left"
            onPress={() => setIsCodeRequested(false)}
          />
        }
      >
        <ResetConfirmationForm
          email={email}
          onReset={() => navigation.popTo('SignIn', { resetEmail: email })}
        />
      </AuthLayout>
    );
  }
  return (
    <AuthLayout
      icon="lock-reset"
      title={t('auth.reset.title')}
      subtitle={t('auth.reset.requestInstructions')}
      footer={
        <Button
          label={t('auth.reset.backToSignIn')}
          variant="text"
          icon="arrow-left"
          onPress={navigation.goBack}
        />
      }
    >
      <ResetRequestForm
        initialEmail={email}
        onRequested={requestedEmail => {
          setEmail(requestedEmail);
          setIsCodeRequested(true);
        }}
      />
    </AuthLayout>
  );
}
