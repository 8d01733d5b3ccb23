import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type {
  ReconciliationAction,
  VersionedId,
} from '../../api/services/reconciliations';
import { useSagaTask } from '../../hooks/useSagaTask';
import { selectIsOffline } from '../../store/connectivity/selectors';
import type { Saga } from '../../store/effects';
import { useAppSelector } from '../../store/hooks';
import { isVersionConflict } from '../../store/reconciliations/sagas';
import type { DetailSheetProps } from './types';

/**
 * Drives a ConfirmationSheet that runs `saga` on a reconciliation.
 *
 * `reviewed` is the record as it was when the sheet opened, and `confirm` sends its version.
 * A live update behind the sheet therefore causes a conflict instead of being signed or overwritten
 * unseen. Once the conflict is on screen, `reviewed` is the reloaded record.
 */
export function useActionSheet<Args extends unknown[]>(
  { reconciliation: latest, isOpen, onClose }: DetailSheetProps,
  action: ReconciliationAction,
  saga: (target: VersionedId, ...args: Args) => Saga,
) {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const { run, isRunning, error, clearError } = useSagaTask(saga);
  const hasConflict = isVersionConflict(error);
  const [reviewed, setReviewed] = useState(latest);
  if (reviewed !== latest && (!isOpen || hasConflict)) {
    setReviewed(latest);
  }

  /** Closes the sheet and resolves to true on success. */
  const confirm = async (...args: Args): Promise<boolean> => {
    const isSuccessful = await run(reviewed, ...args);
    if (isSuccessful) {
      onClose();
    }
    return isSuccessful;
  };

  // The sheet stays open during the request, because it is where a failure is shown.
  const close = () => {
    if (!isRunning) {
      clearError();
      onClose();
    }
  };

  const getDisabledReason = () => {
    if (isOpen && !reviewed.allowedActions.includes(action)) {
      return t('reconciliation.unavailable', {
        status: t(`reconciliations.statuses.${reviewed.status}`),
      });
    }
    return isOffline ? t('common.offlineReadOnly') : undefined;
  };

  const sheetProps = {
    isOpen,
    onClose: close,
    isBusy: isRunning,
    error: error?.message,
    disabledReason: getDisabledReason(),
  };
  return { reviewed, hasConflict, confirm, sheetProps };
}
