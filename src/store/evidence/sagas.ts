import { t } from 'i18next';
import { put } from 'redux-saga/effects';

import { deleteAttachment } from '../../api/services/attachments';
import { buildAuditExportRequest } from '../../api/services/auditExport';
import {
  deleteItem,
  patchItem,
  postAppliedStatement,
  postItem,
  type ItemFields,
  type StatementChoice,
} from '../../api/services/matching';
import type { VersionedId } from '../../api/services/reconciliations';
import type { ActiveContext } from '../context/slice';
import { downloadFile } from '../downloads/sagas';
import {
  awaitResult,
  callApi,
  getServices,
  showToast,
  type Saga,
} from '../effects';
import { loadQuery } from '../queries/sagas';
import { queriesInvalidated } from '../queries/slice';
import {
  RECONCILIATION_QUERY_NAMES,
  reconciliationQuery,
} from '../reconciliations/queries';
import { writeReconciliation } from '../reconciliations/sagas';

export function* removeEvidence(
  { id }: VersionedId,
  attachmentId: string,
): Saga {
  try {
    yield* callApi(deleteAttachment, attachmentId);
    // The response has no body, and the next edit needs the record's new version.
    yield* loadQuery(reconciliationQuery(id));
  } finally {
    yield put(queriesInvalidated(RECONCILIATION_QUERY_NAMES));
  }
  yield* showToast('success', t('evidence.remove.done'));
}

export function* applyStatement(
  target: VersionedId,
  choice: StatementChoice,
): Saga {
  yield* writeReconciliation(
    target.id,
    callApi(postAppliedStatement, target, choice),
  );
  yield* showToast('success', t('statement.applied'));
}

/** Adds an item when `itemId` is undefined. */
export function* saveItem(
  target: VersionedId,
  itemId: string | undefined,
  fields: ItemFields,
): Saga {
  yield* writeReconciliation(
    target.id,
    itemId === undefined
      ? callApi(postItem, target, fields)
      : callApi(patchItem, target, itemId, fields),
  );
  yield* showToast('success', t('items.form.done'));
}

export function* removeItem(target: VersionedId, itemId: string): Saga {
  yield* writeReconciliation(target.id, callApi(deleteItem, target, itemId));
  yield* showToast('success', t('items.remove.done'));
}

export function* saveAuditExport(
  context: ActiveContext,
  fileName: string,
): Saga {
  const { files } = yield* getServices();
  const archive = yield* downloadFile(
    buildAuditExportRequest(context),
    fileName,
    'application/zip',
  );
  if (yield* awaitResult(files.exportFile(archive))) {
    yield* showToast('success', t('evidence.auditExport.done'));
  }
}
