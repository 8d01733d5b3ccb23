import type { AxiosRequestConfig } from 'axios';

import type { ApiClient } from '../client';
import type { Schemas } from '../types';

export type Attachment = Schemas['AttachmentSummary'];
export type Evidence = Schemas['EvidenceSummary'];

export const MAX_ATTACHMENT_MEGABYTES = 20;
export const MAX_ATTACHMENT_BYTES = MAX_ATTACHMENT_MEGABYTES * 1024 * 1024;

/** Enough for 20 MB at 300 kbit/s. */
const UPLOAD_TIMEOUT_MS = 600_000;
const DOWNLOAD_TIMEOUT_MS = 120_000;

interface AttachmentFields {
  fileName: string;
  companyId: string;
  /** Without it, the attachment is for a message that is not yet sent. */
  reconciliationId?: string;
}

/** `form` comes from FileService.createUploadForm. */
export function postAttachment(
  api: ApiClient,
  form: FormData,
  { fileName, companyId, reconciliationId }: AttachmentFields,
  options: Pick<AxiosRequestConfig, 'signal' | 'onUploadProgress'>,
): Promise<Attachment> {
  // React Native percent-encodes the name of the file part, so the name has a field of its own.
  form.append('fileName', fileName);
  form.append('companyId', companyId);
  if (reconciliationId === undefined) {
    form.append('ownerType', 'message');
  } else {
    form.append('ownerType', 'reconciliation');
    form.append('ownerId', reconciliationId);
  }
  return api.request({
    method: 'POST',
    url: '/attachments',
    data: form,
    timeout: UPLOAD_TIMEOUT_MS,
    ...options,
  });
}

export function buildContentRequest(attachmentId: string): AxiosRequestConfig {
  return {
    url: `/attachments/${attachmentId}/content`,
    timeout: DOWNLOAD_TIMEOUT_MS,
  };
}

export function deleteAttachment(api: ApiClient, id: string): Promise<void> {
  return api.request({ method: 'DELETE', url: `/attachments/${id}` });
}
