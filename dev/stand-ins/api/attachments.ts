import type { Schemas } from '../../../src/api/types';
import type { ApiStandIn } from './apiStandIn';
import { HttpError, SWITCHABLE_ERRORS } from './http';
import {
  getUserReference,
  type ReconciliationRecord,
} from './reconciliationFixtures';
import { recordEdit } from './reconciliations';

type Evidence = Schemas['EvidenceSummary'];

const MIME_TYPES: Record<string, string> = {
  pdf: 'application/pdf',
  csv: 'text/csv',
  jpg: 'image/jpeg',
};

/** Returns the uploaded attachments by id. Each stays `pending` until a test changes it. */
export function registerAttachmentRoutes(
  api: ApiStandIn,
  reconciliations: Record<string, ReconciliationRecord>,
): Map<string, Evidence> {
  const attachments = new Map<string, Evidence>();
  const records = Object.values(reconciliations);
  let uploadCount = 0;

  function getAttachment(id: string | undefined): Evidence {
    const attachment = attachments.get(id ?? '');
    if (attachment === undefined) {
      throw SWITCHABLE_ERRORS[404];
    }
    return attachment;
  }

  api.addRoute('POST', '/attachments', ({ user, body }) => {
    const form = body as { get(fieldName: string): string | null };
    const fileName = form.get('fileName') ?? '';
    const mime = MIME_TYPES[fileName.split('.').at(-1) ?? ''];
    if (mime === undefined) {
      throw new HttpError(
        422,
        'unsupported_file_type',
        'Attach a PDF, XLSX, XLS or CSV file, or a photo.',
      );
    }
    uploadCount += 1;
    const attachment: Evidence = {
      id: `attachment-${uploadCount}`,
      fileName,
      mime,
      sizeBytes: Number(form.get('file')),
      uploadedBy: getUserReference(user),
      createdAt: new Date().toISOString(),
      extractionStatus: 'pending',
      extractionError: null,
      statement: null,
      statementError: null,
      canRemove: true,
    };
    attachments.set(attachment.id, attachment);

    const owner = records.find(({ id }) => id === form.get('ownerId'));
    if (owner !== undefined) {
      owner.version += 1;
      owner.attachments.push(attachment);
      recordEdit(owner, user);
    }
    return attachment;
  });

  api.addRoute('GET', '/attachments/{attachment_id}/content', request => {
    getAttachment(request.pathParams.attachment_id);
  });

  api.addRoute('DELETE', '/attachments/{attachment_id}', ({ pathParams }) => {
    const attachment = getAttachment(pathParams.attachment_id);
    attachments.delete(attachment.id);
    const owner = records.find(record =>
      record.attachments.includes(attachment),
    );
    if (owner !== undefined) {
      owner.version += 1;
      owner.attachments = owner.attachments.filter(
        other => other !== attachment,
      );
    }
  });

  return attachments;
}
