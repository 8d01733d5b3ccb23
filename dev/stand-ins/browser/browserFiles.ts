import { isAxiosError } from 'axios';

import type {
  DeviceServices,
  FileSource,
} from '../../../src/services/deviceServices';
import { transport } from '../../../src/services/transport';
import { createElement } from './dom';

const ACCEPTED_TYPES: Record<FileSource, string> = {
  camera: 'image/*',
  photos: 'image/*',
  files: '.pdf,.xlsx,.xls,.csv,image/*',
};

function chooseFiles(source: FileSource, maxCount: number): Promise<File[]> {
  const input = createElement('input', {
    type: 'file',
    hidden: true,
    accept: ACCEPTED_TYPES[source],
    multiple: source !== 'camera' && maxCount > 1,
  });
  document.body.append(input);
  return new Promise<File[]>(resolve => {
    input.addEventListener('change', () =>
      resolve(Array.from(input.files ?? [])),
    );
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  }).finally(() => input.remove());
}

/** Every picker is the browser's file dialog, and viewing or exporting a file downloads it. */
export function createBrowserFiles(): Pick<DeviceServices, 'picker' | 'files'> {
  const objectUrls: string[] = [];
  const storeBlob = (blob: Blob) => {
    const objectUrl = URL.createObjectURL(blob);
    objectUrls.push(objectUrl);
    return objectUrl;
  };
  const saveFile = async ({ uri, name }: { uri: string; name: string }) => {
    createElement('a', { href: uri, download: name }).click();
    return true;
  };

  return {
    picker: {
      async pickFiles(source, maxCount) {
        const files = await chooseFiles(source, maxCount);
        return {
          files: files.map(file => ({
            uri: storeBlob(file),
            name: file.name,
            sizeBytes: file.size,
          })),
        };
      },
    },
    files: {
      async createUploadForm({ uri, name }) {
        const form = new FormData();
        form.append('file', await (await fetch(uri)).blob(), name);
        return form;
      },
      createDownloadAdapter: () => async config => {
        try {
          const response = await transport.httpAdapter({
            ...config,
            responseType: 'blob',
          });
          return { ...response, data: storeBlob(response.data) };
        } catch (error) {
          if (isAxiosError(error) && error.response) {
            error.response.data = await error.response.data.text();
          }
          throw error;
        }
      },
      viewFile: saveFile,
      exportFile: saveFile,
      async deleteLocalFiles() {
        objectUrls.splice(0).forEach(URL.revokeObjectURL);
      },
    },
  };
}
