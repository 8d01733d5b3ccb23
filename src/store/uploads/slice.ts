import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ApiFailure } from '../../api/errors';
import type { Attachment } from '../../api/services/attachments';
import type { PickedFile } from '../../services/deviceServices';

export interface UploadTarget {
  /** Groups the uploads of one screen, such as "evidence/<reconciliation id>". */
  key: string;
  companyId: string;
  /** Without it, the files are for a message that is not yet sent. */
  reconciliationId?: string;
}

export interface UploadRequest {
  id: string;
  target: UploadTarget;
  file: PickedFile;
}

export type UploadState =
  /** `progress` is from 0 to 1. */
  | { status: 'uploading'; progress: number }
  | { status: 'failed'; error: ApiFailure }
  /** Only for a message. A finished upload of evidence is removed. */
  | { status: 'done'; attachment: Attachment };

export type Upload = UploadRequest & { state: UploadState };

const initialState: Record<string, Upload> = {};

/** Uploads by id, in the order in which they started. They outlive their screen, but not the app. */
export const uploadsSlice = createSlice({
  name: 'uploads',
  initialState,
  reducers: {
    /** Starts a new upload, or retries a failed one. */
    uploadRequested(uploads, { payload }: PayloadAction<UploadRequest>) {
      uploads[payload.id] = {
        ...payload,
        state: { status: 'uploading', progress: 0 },
      };
    },
    uploadStateChanged(
      uploads,
      { payload }: PayloadAction<{ id: string; state: UploadState }>,
    ) {
      const upload = uploads[payload.id];
      if (upload !== undefined) {
        upload.state = payload.state;
      }
    },
    /** Also cancels the request if it is running. */
    uploadRemoved(uploads, { payload: id }: PayloadAction<string>) {
      delete uploads[id];
    },
  },
});

export const { uploadRequested, uploadStateChanged, uploadRemoved } =
  uploadsSlice.actions;
