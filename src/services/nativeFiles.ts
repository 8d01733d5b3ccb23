import {
  CachesDirectoryPath,
  downloadFile,
  mkdir,
  readDir,
  stopDownload,
  unlink,
  type DownloadResultT,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  saveDocuments,
} from '@react-native-documents/picker';
import { viewDocument } from '@react-native-documents/viewer';
import { nanoid } from '@reduxjs/toolkit';
import axios, { AxiosError, type InternalAxiosRequestConfig } from 'axios';

import type { FileService } from './deviceServices';

// In the cache directory, which neither platform backs up and Android's viewer can be granted.
const LOCAL_FILES_DIRECTORY = 'local-files';
// On Android, react-native-image-picker leaves extra copies with this prefix in the cache directory.
const IMAGE_PICKER_PREFIX = 'rn_image_picker_lib_temp_';

/** Returns an unused path that ends in `fileName` and that `deleteLocalFiles` covers. */
export async function createLocalPath(fileName: string): Promise<string> {
  const directoryPath = `${CachesDirectoryPath}/${LOCAL_FILES_DIRECTORY}/${nanoid()}`;
  await mkdir(directoryPath);
  return `${directoryPath}/${fileName}`;
}

export function convertPathToUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

function downloadToPath(
  config: InternalAxiosRequestConfig,
  path: string,
): Promise<DownloadResultT> {
  return new Promise((resolve, reject) => {
    const fail = () =>
      reject(new AxiosError('Download failed', AxiosError.ERR_NETWORK, config));
    const { jobId, promise } = downloadFile({
      fromUrl: axios.getUri(config),
      toFile: path,
      headers: { Authorization: String(config.headers.Authorization) },
      connectionTimeout: config.timeout,
      readTimeout: config.timeout,
      cacheable: false,
      // When iOS could resume an interrupted download, it calls this and never settles `promise`.
      resumable: fail,
    });
    config.signal?.addEventListener?.('abort', () => stopDownload(jobId));
    promise.then(resolve, fail);
  });
}

/** Resolves to false when `operation` rejects with `code`, and to true when it succeeds. */
async function succeedsUnless(
  code: string,
  operation: Promise<unknown>,
): Promise<boolean> {
  try {
    await operation;
    return true;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === code) {
      return false;
    }
    throw error;
  }
}

export const nativeFiles: FileService = {
  async createUploadForm({ uri, name }) {
    const form = new FormData();
    // Android refuses a part without a type. The server identifies the type by content.
    form.append('file', { uri, name, type: 'application/octet-stream' });
    return form;
  },

  createDownloadAdapter: fileName => async config => {
    const path = await createLocalPath(fileName);
    const { statusCode: status, body } = await downloadToPath(config, path);
    const response = { status, statusText: '', headers: {}, config };
    if (status !== 200) {
      throw new AxiosError(
        `Download failed with status ${status}`,
        AxiosError.ERR_BAD_RESPONSE,
        config,
        undefined,
        { ...response, data: body },
      );
    }
    return { ...response, data: convertPathToUri(path) };
  },

  viewFile: ({ uri, mime }) =>
    succeedsUnless(
      errorCodes.UNABLE_TO_OPEN_FILE_TYPE,
      viewDocument({ uri, mimeType: mime, presentationStyle: 'fullScreen' }),
    ),

  exportFile: ({ uri, name, mime }) =>
    succeedsUnless(
      errorCodes.OPERATION_CANCELED,
      saveDocuments({ sourceUris: [uri], fileName: name, mimeType: mime }).then(
        ([{ error }]) => {
          if (error) {
            throw new Error(`Could not write the exported file: ${error}`);
          }
        },
      ),
    ),

  async deleteLocalFiles() {
    const entries = await readDir(CachesDirectoryPath);
    const ownEntries = entries.filter(
      ({ name }) =>
        name === LOCAL_FILES_DIRECTORY || name.startsWith(IMAGE_PICKER_PREFIX),
    );
    await Promise.all(ownEntries.map(({ path }) => unlink(path)));
  },
};
