import { useTranslation } from 'react-i18next';

import { selectIsDeviceConnected } from '../../store/connectivity/selectors';
import { useAppSelector } from '../../store/hooks';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

interface SubmitButtonProps {
  label: string;
  onPress: () => void;
  isBusy: boolean;
  /** Why the last attempt failed. */
  error: string | undefined;
}

/** A form's main button under its error line. Without a network it is disabled and says why. */
export function SubmitButton({ error, ...buttonProps }: SubmitButtonProps) {
  const { t } = useTranslation();
  const isConnected = useAppSelector(selectIsDeviceConnected);
  return (
    <>
      {!isConnected && (
        <Notice
          tone="warning"
          icon="cloud-off-outline"
          message={t('auth.offline')}
        />
      )}
      {isConnected && error !== undefined && (
        <Notice tone="negative" message={error} />
      )}
      <Button {...buttonProps} isDisabled={!isConnected} />
    </>
  );
}
