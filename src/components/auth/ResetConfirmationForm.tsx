import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSagaTask } from '../../hooks/useSagaTask';
import { resetPassword } from '../../store/session/sagas';
import { FormTextField } from '../common/FormTextField';
import { PasswordField } from './PasswordField';
import { ResendCodeButton } from './ResendCodeButton';
import { SubmitButton } from './SubmitButton';

interface ResetConfirmationFormProps {
  email: string;
  onReset: () => void;
}

// A code copied from an email can include spaces.
const CODE_PATTERN = /^\s*(\d\s*){6}$/;
const MIN_PASSWORD_LENGTH = 8;

const FIELDS_BY_ERROR_CODE: Record<string, 'code' | 'newPassword'> = {
  invalid_code: 'code',
  password_too_short: 'newPassword',
  password_too_long: 'newPassword',
};

export function ResetConfirmationForm({
  email,
  onReset,
}: ResetConfirmationFormProps) {
  const { t } = useTranslation();
  const { control, handleSubmit, setError, setFocus } = useForm({
    defaultValues: { code: '', newPassword: '' },
  });
  const { run, isRunning, error } = useSagaTask(resetPassword);
  const submitForm = handleSubmit(async ({ code, newPassword }) => {
    if (await run({ email, code: code.replace(/\s/g, ''), newPassword })) {
      onReset();
    }
  });

  const invalidField = error ? FIELDS_BY_ERROR_CODE[error.code] : undefined;
  useEffect(() => {
    if (error && invalidField) {
      setError(invalidField, { message: error.message }, { shouldFocus: true });
    }
  }, [error, invalidField, setError]);

  const codeRule = t('auth.reset.codeInvalid');
  const passwordRule = t('auth.reset.passwordRule', {
    length: MIN_PASSWORD_LENGTH,
  });
  return (
    <>
      <FormTextField
        control={control}
        name="code"
        label={t('auth.reset.code')}
        rules={{
          required: codeRule,
          pattern: { value: CODE_PATTERN, message: codeRule },
        }}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('newPassword')}
      />
      <PasswordField
        control={control}
        name="newPassword"
        label={t('auth.reset.newPassword')}
        hint={passwordRule}
        rules={{
          required: passwordRule,
          minLength: { value: MIN_PASSWORD_LENGTH, message: passwordRule },
        }}
        autoComplete="new-password"
        onSubmitEditing={() => submitForm()}
      />
      <SubmitButton
        label={t('auth.reset.submit')}
        isBusy={isRunning}
        error={invalidField ? undefined : error?.message}
        onPress={submitForm}
      />
      <ResendCodeButton email={email} />
    </>
  );
}
