import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSagaTask } from '../../hooks/useSagaTask';
import { unlockWithPassword } from '../../store/lock/sagas';
import { PasswordField } from '../auth/PasswordField';
import { SubmitButton } from '../auth/SubmitButton';

export function PasswordUnlockForm({ email }: { email: string }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    defaultValues: { password: '' },
  });
  const { run, isRunning, error } = useSagaTask(unlockWithPassword);
  const submitForm = handleSubmit(({ password }) => run({ email, password }));

  return (
    <>
      <PasswordField
        control={control}
        name="password"
        autoFocus
        onSubmitEditing={() => submitForm()}
      />
      <SubmitButton
        label={t('auth.signIn')}
        isBusy={isRunning}
        error={error?.message}
        onPress={submitForm}
      />
    </>
  );
}
