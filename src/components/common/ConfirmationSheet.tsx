import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Notice } from './Notice';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmationSheetProps {
  isOpen: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
  isDestructive?: boolean;
  isBusy?: boolean;
  /** Disables the confirm button and says why. */
  disabledReason?: string;
  /** Why the last attempt failed. */
  error?: string;
}

/** A sheet with Cancel and one action. `children` hold the figures or fields to confirm. */
export function ConfirmationSheet({
  isOpen,
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
  isDestructive = false,
  isBusy = false,
  disabledReason,
  error,
  children,
}: PropsWithChildren<ConfirmationSheetProps>) {
  const { t } = useTranslation();
  const footer = (
    <>
      {error ? <Notice tone="negative" message={error} /> : null}
      {disabledReason ? (
        <Notice tone="neutral" message={disabledReason} />
      ) : null}
      <ButtonRow>
        <Button
          label={t('common.cancel')}
          variant="secondary"
          isDisabled={isBusy}
          onPress={onClose}
        />
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          isBusy={isBusy}
          isDisabled={Boolean(disabledReason)}
          onPress={onConfirm}
        />
      </ButtonRow>
    </>
  );
  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose} footer={footer}>
      {message ? (
        <Text variant="bodySmall" color="textSecondary">
          {message}
        </Text>
      ) : null}
      {children}
    </Sheet>
  );
}
