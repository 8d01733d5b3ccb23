import '../../src/i18n';

import * as fileSystem from '@dr.pogodin/react-native-fs';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import axios from 'axios';
import { launchCamera } from 'react-native-image-picker';

import { nativeFiles } from '../../src/services/nativeFiles';
import { nativePicker } from '../../src/services/nativePicker';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  downloadFile: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  readDir: jest.fn(),
  stat: async () => ({ size: 1234 }),
  unlink: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  types: {},
}));
jest.mock('@react-native-documents/viewer', () => ({}));
jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn() }));

async function pickFiles(source) {
  const result = nativePicker.pickFiles(source, 1);
  await jest.runAllTimersAsync();
  return result;
}

function download(fileName) {
  return axios.request({
    url: 'https://tieout.test/attachments/1/content',
    adapter: nativeFiles.createDownloadAdapter(fileName),
  });
}

test('a content:// document of unknown size is copied and measured', async () => {
  pick.mockResolvedValue([
    { uri: 'content://drive/1', name: 'HDFC Dec.pdf', size: null },
  ]);
  keepLocalCopy.mockResolvedValue([
    { status: 'success', localUri: 'file:///cache/1/content' },
  ]);

  expect(await pickFiles('files')).toEqual({
    files: [
      {
        uri: expect.stringMatching(/^file:\/\/\/cache\/local-files\//),
        name: 'HDFC Dec.pdf',
        sizeBytes: 1234,
      },
    ],
  });
});

test('a cancelled document picker returns no files', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await pickFiles('files')).toEqual({ files: [] });
});

test('a photo is named by the time', async () => {
  launchCamera.mockResolvedValue({ assets: [{ uri: 'file:///tmp/A1.jpg' }] });

  expect(await pickFiles('camera')).toMatchObject({
    files: [{ name: 'Photo 11 Jan 2027 09.00.00' }],
  });
});

test('a download’s URI is percent-encoded', async () => {
  fileSystem.downloadFile.mockReturnValue({
    promise: Promise.resolve({ statusCode: 200 }),
  });

  const { data } = await download('Bill #4.pdf');

  expect(data).toMatch(/\/Bill%20%234\.pdf$/);
});

test('a refused download rejects with the server’s error', async () => {
  fileSystem.downloadFile.mockReturnValue({
    promise: Promise.resolve({ statusCode: 404, body: '{"code":"not_found"}' }),
  });

  await expect(download('bill.pdf')).rejects.toMatchObject({
    response: { status: 404, data: { code: 'not_found' } },
  });
});

test('a download that iOS leaves pending for resumption rejects', async () => {
  fileSystem.downloadFile.mockImplementation(({ resumable }) => {
    resumable();
    return { promise: new Promise(() => {}) };
  });

  await expect(download('bill.pdf')).rejects.toMatchObject({
    code: 'ERR_NETWORK',
  });
});

test('deleting local files leaves other cache entries', async () => {
  const names = ['local-files', 'rn_image_picker_lib_temp_1.jpg', 'http-cache'];
  fileSystem.readDir.mockResolvedValue(
    names.map(name => ({ name, path: `/cache/${name}` })),
  );

  await nativeFiles.deleteLocalFiles();

  expect(fileSystem.unlink.mock.calls).toEqual([
    ['/cache/local-files'],
    ['/cache/rn_image_picker_lib_temp_1.jpg'],
  ]);
});
