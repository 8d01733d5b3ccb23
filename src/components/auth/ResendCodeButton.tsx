import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useSagaTask } from '../../hooks/useSagaTask';
import { requestResetCode } from '../../store/session/sagas';
import { showToast } from '../../utils/toast';
import { Notice } from '../common/Notice';
import { CardLink } from './CardLink';

const RESEND_DELAY_SECONDS = 60;

/** Mount it when a code has just been requested: it starts with the countdown. */
export function ResendCodeButton({ email }: { email: string }) {
  const { t } = useTranslation();
  const { run, isRunning, error } = useSagaTask(requestResetCode);
  // Derived from the clock, because timers stop while the user reads the email in another app.
  const [requestedAt, setRequestedAt] = useState(Date.now);
  const elapsedSeconds = Math.max(
    0,
    Math.floor((useCurrentTime(1000) - requestedAt) / 1000),
  );
  const seconds = RESEND_DELAY_SECONDS - elapsedSeconds;

  async function resendCode() {
    if (await run(email)) {
      setRequestedAt(Date.now());
      showToast('success', t('auth.reset.resent'));
    }
  }

  return (
    <>
      {error && <Notice tone="negative" message={error.message} />}
      <CardLink
        label={
          seconds > 0
            ? t('auth.reset.resendCountdown', { seconds })
            : t('auth.reset.resend')
        }
        isBusy={isRunning}
        isDisabled={seconds > 0}
        onPress={resendCode}
      />
    </>
  );
}
