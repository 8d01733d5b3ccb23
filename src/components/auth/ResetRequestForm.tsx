import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSagaTask } from '../../hooks/useSagaTask';
import { requestResetCode } from '../../store/session/sagas';
import { EmailField } from './EmailField';
import { SubmitButton } from './SubmitButton';

interface ResetRequestFormProps {
  initialEmail: string;
  onRequested: (email: string) => void;
}

export function ResetRequestForm({
  initialEmail,
  onRequested,
}: ResetRequestFormProps) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    defaultValues: { email: initialEmail },
  });
  const { run, isRunning, error } = useSagaTask(requestResetCode);
  const submitForm = handleSubmit(async values => {
    const email = values.email.trim();
    if (await run(email)) {
      onRequested(email);
    }
  });

  return (
    <>
      <EmailField
        control={control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={() => submitForm()}
      />
      <SubmitButton
        label={t('auth.reset.sendCode')}
        isBusy={isRunning}
        error={error?.message}
        onPress={submitForm}
      />
    </>
  );
}
