import { nanoid, type PayloadAction, type Action } from '@reduxjs/toolkit';
import { t } from 'i18next';
import { buffers, channel } from 'redux-saga';
import { call, put, race, take, takeEvery } from 'redux-saga/effects';

import { ApiError, describeFailure } from '../../api/errors';
import {
  MAX_ATTACHMENT_BYTES,
  MAX_ATTACHMENT_MEGABYTES,
  postAttachment,
  type Attachment,
} from '../../api/services/attachments';
import type { FileSource } from '../../services/deviceServices';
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
import {
  uploadRemoved,
  uploadRequested,
  uploadStateChanged,
  type UploadRequest,
  type UploadTarget,
} from './slice';

/** Shows the picker for `source` and starts uploading the first `maxCount` files. */
export function* pickAndUpload(
  target: UploadTarget,
  source: FileSource,
  maxCount: number,
): Saga {
  const { picker } = yield* getServices();
  const result = yield* awaitResult(picker.pickFiles(source, maxCount));
  if ('failure' in result) {
    yield* showToast(
      'error',
      t(`attachments.pickerFailures.${result.failure}`),
    );
    return;
  }
  for (const file of result.files.slice(0, maxCount)) {
    yield put(uploadRequested({ id: nanoid(), target, file }));
  }
  if (result.files.length > maxCount) {
    yield* showToast('info', t('attachments.tooMany', { count: maxCount }));
  }
}

/** Cancelling this saga aborts the request. */
function* sendFile({ id, target, file }: UploadRequest): Saga<Attachment> {
  if (file.sizeBytes > MAX_ATTACHMENT_BYTES) {
    throw new ApiError({
      status: 413,
      code: 'too_large',
      message: t('attachments.tooLarge', { limit: MAX_ATTACHMENT_MEGABYTES }),
    });
  }
  const { files } = yield* getServices();
  const form = yield* awaitResult(files.createUploadForm(file));
  const controller = new AbortController();
  const progressUpdates = channel<number>(buffers.sliding(1));
  yield takeEvery(progressUpdates, function* (progress) {
    yield put(
      uploadStateChanged({ id, state: { status: 'uploading', progress } }),
    );
  });
  try {
    return yield* callApi(
      postAttachment,
      form,
      { ...target, fileName: file.name },
      {
        signal: controller.signal,
        onUploadProgress: ({ progress = 0 }) => progressUpdates.put(progress),
      },
    );
  } finally {
    progressUpdates.close();
    controller.abort();
  }
}

function* completeUpload(request: UploadRequest): Saga {
  const { id, target } = request;
  try {
    const attachment: Attachment = yield call(sendFile, request);
    if (target.reconciliationId === undefined) {
      yield put(
        uploadStateChanged({ id, state: { status: 'done', attachment } }),
      );
    } else {
      // The reloaded record lists the file in place of the upload, and has the new version.
      yield* loadQuery(reconciliationQuery(target.reconciliationId));
      yield put(uploadRemoved(id));
    }
  } catch (error) {
    yield put(
      uploadStateChanged({
        id,
        state: { status: 'failed', error: describeFailure(error) },
      }),
    );
  }
}

function* runUpload({ payload: request }: PayloadAction<UploadRequest>): Saga {
  yield race([
    call(completeUpload, request),
    take(
      (action: Action) =>
        uploadRemoved.match(action) && action.payload === request.id,
    ),
  ]);
  if (request.target.reconciliationId !== undefined) {
    // Also after a failure or a cancellation: the server may have stored the file.
    yield put(queriesInvalidated(RECONCILIATION_QUERY_NAMES));
  }
}

export function* watchUploads(): Saga {
  yield takeEvery(uploadRequested.match, runUpload);
}
