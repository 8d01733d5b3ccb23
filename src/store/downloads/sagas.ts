import type { AxiosRequestConfig } from 'axios';
import { t } from 'i18next';
import { take } from 'redux-saga/effects';

import { describeFailure } from '../../api/errors';
import {
  buildContentRequest,
  type Attachment,
} from '../../api/services/attachments';
import type { DownloadedFile } from '../../services/deviceServices';
import { selectIsOffline } from '../connectivity/selectors';
import {
  awaitResult,
  getApi,
  getServices,
  selectState,
  showToast,
  type Saga,
} from '../effects';
import { selectIsContentHidden } from '../lock/selectors';

/**
 * Stores the response to `request` on the device. It returns only while the app lock shows the
 * content, because the caller presents the file in system UI, which would cover the lock.
 */
export function* downloadFile(
  request: AxiosRequestConfig,
  name: string,
  mime: string,
): Saga<DownloadedFile> {
  const api = yield* getApi();
  const { files } = yield* getServices();
  const controller = new AbortController();
  let uri: string | undefined;
  try {
    uri = yield* awaitResult(
      api.request<string>({
        ...request,
        adapter: files.createDownloadAdapter(name),
        signal: controller.signal,
      }),
    );
  } finally {
    if (uri === undefined) {
      controller.abort();
    }
  }
  while (yield* selectState(selectIsContentHidden)) {
    yield take('*');
  }
  return { uri, name, mime };
}

/** Reports a failure in a toast. */
export function* openAttachment({
  id,
  fileName,
  mime,
}: Pick<Attachment, 'id' | 'fileName' | 'mime'>): Saga {
  if (yield* selectState(selectIsOffline)) {
    yield* showToast('info', t('attachments.openOffline'));
    return;
  }
  try {
    const { files } = yield* getServices();
    const file = yield* downloadFile(buildContentRequest(id), fileName, mime);
    if (!(yield* awaitResult(files.viewFile(file)))) {
      yield* showToast('error', t('attachments.noViewer'));
    }
  } catch (error) {
    yield* showToast('error', describeFailure(error).message);
  }
}

export function* deleteLocalFiles(): Saga {
  const { files } = yield* getServices();
  // A failure must not stop the sagas. The next sign-out tries again.
  yield files.deleteLocalFiles().catch(console.error);
}
