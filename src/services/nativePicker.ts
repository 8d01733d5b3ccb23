import { moveFile, stat } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { format } from 'date-fns';
import { t } from 'i18next';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';

import type { PickedFile, PickerResult, PickerService } from './deviceServices';
import { convertPathToUri, createLocalPath } from './nativeFiles';

// iOS ignores a picker that is presented while a sheet's modal is still being dismissed.
const PRESENTATION_DELAY_MS = 150;
const LOCAL_COPY_NAME = 'content';

const PHOTO_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  // A quality below 1 makes both platforms encode a HEIC photo as JPEG, which the server can read.
  quality: 0.9,
  assetRepresentationMode: 'compatible',
  // Enough for small print, and far below the server's limits of 20 MB and 50 megapixels.
  maxWidth: 4096,
  maxHeight: 4096,
};

const DOCUMENT_TYPES = [
  types.pdf,
  types.xlsx,
  types.xls,
  types.csv,
  types.images,
].flat();

const PHOTO_FAILURES = {
  camera_unavailable: 'camera_unavailable',
  permission: 'permission_denied',
  others: 'unreadable',
} as const;

/** Moves a picker's temporary file to where the end of the session deletes it. */
async function adoptFile(fileUri: string, name: string): Promise<PickedFile> {
  const path = await createLocalPath(LOCAL_COPY_NAME);
  await moveFile(decodeURIComponent(fileUri.replace(/^file:\/*/, '/')), path);
  const { size } = await stat(path);
  return { uri: convertPathToUri(path), name, sizeBytes: size };
}

/** The library's own names are UUIDs, so photos are named by time. The server adds the extension. */
async function readPhotos({
  errorCode,
  assets = [],
}: ImagePickerResponse): Promise<PickerResult> {
  if (errorCode) {
    return { failure: PHOTO_FAILURES[errorCode] };
  }
  const name = t('attachments.photoName', {
    time: format(new Date(), 'd MMM yyyy HH.mm.ss'),
  });
  const uris = assets.flatMap(({ uri }) => uri ?? []);
  const files = await Promise.all(
    uris.map((uri, index) =>
      adoptFile(uri, index === 0 ? name : `${name} (${index + 1})`),
    ),
  );
  return { files };
}

/** A content:// URI can be a stream of unknown size from a cloud drive, so it is copied first. */
async function copyDocument({
  uri,
  name,
}: DocumentPickerResponse): Promise<PickedFile> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: LOCAL_COPY_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Could not copy the picked file: ${copy.copyError}`);
  }
  return adoptFile(copy.localUri, name ?? t('attachments.unnamedFile'));
}

async function pickDocuments(maxCount: number): Promise<PickerResult> {
  const documents = await pick({
    type: DOCUMENT_TYPES,
    allowMultiSelection: maxCount > 1,
  });
  return { files: await Promise.all(documents.map(copyDocument)) };
}

export const nativePicker: PickerService = {
  async pickFiles(source, maxCount) {
    await new Promise<void>(resolve =>
      setTimeout(resolve, PRESENTATION_DELAY_MS),
    );
    try {
      if (source === 'files') {
        return await pickDocuments(maxCount);
      }
      return await readPhotos(
        source === 'camera'
          ? await launchCamera({
              ...PHOTO_OPTIONS,
              presentationStyle: 'fullScreen',
            })
          : await launchImageLibrary({
              ...PHOTO_OPTIONS,
              selectionLimit: maxCount,
            }),
      );
    } catch (error) {
      const isCancelled =
        isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;
      return isCancelled ? { files: [] } : { failure: 'unreadable' };
    }
  },
};
