import { t } from 'i18next';
import { put } from 'redux-saga/effects';

import { describeFailure, type ApiFailure } from '../../api/errors';
import {
  patchSupportingBalance,
  postNote,
  postReturn,
  postSignOff,
  type Reconciliation,
  type VersionedId,
} from '../../api/services/reconciliations';
import { callApi, showToast, type Saga } from '../effects';
import { loadQuery, storeQueryData } from '../queries/sagas';
import { queriesInvalidated } from '../queries/slice';
import { RECONCILIATION_QUERY_NAMES, reconciliationQuery } from './queries';

export function isVersionConflict(failure: ApiFailure | null): boolean {
  return failure?.status === 409;
}

/**
 * Runs `write` and stores the reconciliation that it returns. After a version conflict, the
 * record is reloaded before the error is rethrown, so the error appears beside current figures.
 */
export function* writeReconciliation(
  id: string,
  write: Saga<Reconciliation>,
): Saga {
  try {
    yield* storeQueryData(reconciliationQuery(id), yield* write);
  } catch (error) {
    if (isVersionConflict(describeFailure(error))) {
      yield* loadQuery(reconciliationQuery(id));
    }
    throw error;
  } finally {
    // Also after a failure: a write that timed out may have been applied.
    yield put(queriesInvalidated(RECONCILIATION_QUERY_NAMES));
  }
}

export function* saveSupportingBalance(
  target: VersionedId,
  amount: string | null,
): Saga {
  yield* writeReconciliation(
    target.id,
    callApi(patchSupportingBalance, target, amount),
  );
}

export function* addNote({ id }: VersionedId, body: string): Saga {
  yield* writeReconciliation(id, callApi(postNote, id, body));
  yield* showToast('success', t('reconciliation.note.done'));
}

export function* submitReconciliation(target: VersionedId): Saga {
  yield* writeReconciliation(target.id, callApi(postSignOff, target, 'submit'));
  yield* showToast('success', t('reconciliation.submit.done'));
}

export function* approveReconciliation(target: VersionedId): Saga {
  yield* writeReconciliation(
    target.id,
    callApi(postSignOff, target, 'approve'),
  );
  yield* showToast('success', t('reconciliation.approve.done'));
}

export function* returnReconciliation(
  target: VersionedId,
  reason: string,
): Saga {
  yield* writeReconciliation(target.id, callApi(postReturn, target, reason));
  yield* showToast('success', t('reconciliation.return.done'));
}
