import { screen } from '@testing-library/react-native';

import { pressButton, simulateEvent } from '../support/app';
import {
  answerBiometricPrompt,
  backgroundApp,
  enableLock,
  signOut,
} from '../support/device';
import {
  attachFile,
  chooseSource,
  finishExtraction,
  openBank,
} from '../support/evidence';
import {
  openReconciliation,
  pressSheetButton,
} from '../support/reconciliations';

const MAX_SIZE_BYTES = 20 * 1024 * 1024;
const CONTENT_ROUTE = 'GET /attachments/{attachment_id}/content';

async function openBankWithFile() {
  const environment = await openBank();
  await attachFile(environment, 'HDFC Dec.pdf');
  return environment;
}

describe('uploading', () => {
  test('a file is listed once, as being read', async () => {
    await openBankWithFile();

    expect(screen.getByRole('button', { name: /^HDFC Dec/ })).toHaveTextContent(
      /184 KB · Asha Nair.*Reading…/,
    );
    expect(
      screen.queryByRole('progressbar', { name: /^Uploading/ }),
    ).toBeNull();
  });

  test('the picker opens after the sheet has disappeared', async () => {
    const { device } = await openBank();
    let isSheetVisible;
    jest.spyOn(device.files, 'pickFiles').mockImplementation(async () => {
      isSheetVisible = screen.queryByText('Take a photo') !== null;
      return { files: [] };
    });

    await chooseSource(/^Take a photo/);

    expect(isSheetVisible).toBe(false);
  });

  test('a refused permission says where to grant it', async () => {
    const { device } = await openBank();
    device.files.pickerResult = { failure: 'permission_denied' };

    await chooseSource(/^Take a photo/);

    expect(screen.getByText(/in your Settings app/)).toBeOnTheScreen();
  });

  test('a file of exactly 20 MB is sent, with a timeout of 10 minutes', async () => {
    const environment = await openBank();

    await attachFile(environment, 'scan.pdf', MAX_SIZE_BYTES);

    expect(environment.api.listRequests('POST /attachments')).toMatchObject([
      { timeoutMs: 600_000 },
    ]);
  });

  test('a larger file is refused without a request', async () => {
    const environment = await openBank();

    await attachFile(environment, 'scan.pdf', MAX_SIZE_BYTES + 1);

    expect(screen.getByText('A file can be up to 20 MB.')).toBeOnTheScreen();
    expect(environment.api.listRequests('POST /attachments')).toEqual([]);
  });

  test('an unsupported file offers no retry', async () => {
    await attachFile(await openBank(), 'page.html');

    expect(screen.getByText(/^Attach a PDF, XLSX/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Retry/ })).toBeNull();
  });

  test('a failed upload succeeds on retry', async () => {
    const environment = await openBank();
    const restore = environment.api.failRequests('POST /attachments', 500);
    await attachFile(environment, 'scan.pdf');
    restore();

    await pressButton('Retry uploading scan.pdf');

    expect(screen.getByText('Reading…')).toBeOnTheScreen();
  });

  test('the action bar reports a failed upload', async () => {
    const environment = await openBank();
    environment.api.failRequests('POST /attachments', 500);

    await attachFile(environment, 'scan.pdf');

    expect(screen.getByText(/^A file didn’t upload/)).toBeOnTheScreen();
  });

  test('a running upload shows its progress', async () => {
    const environment = await openBank();
    environment.api.delayResponses('POST /attachments');
    const requestSpy = jest.spyOn(environment.api, 'handleRequest');
    await attachFile(environment, 'scan.pdf');
    const [config] = requestSpy.mock.calls.find(([{ data }]) => data);

    await simulateEvent(() => config.onUploadProgress({ progress: 0.4 }));

    expect(screen.getByText('184 KB · Uploading 40%')).toBeOnTheScreen();
  });

  test('cancelling aborts the request', async () => {
    const environment = await openBank();
    environment.api.delayResponses('POST /attachments');
    const requestSpy = jest.spyOn(environment.api, 'handleRequest');
    await attachFile(environment, 'scan.pdf');
    const [config] = requestSpy.mock.calls.find(([{ data }]) => data);

    await pressButton('Cancel uploading scan.pdf');

    expect(config.signal.aborted).toBe(true);
  });

  test('Submit waits for a running upload', async () => {
    const environment = await openBank();
    environment.api.delayResponses('POST /attachments');

    await attachFile(environment, 'scan.pdf');

    expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
  });

  test('Submit after an upload sends the new version', async () => {
    const { api } = await openBankWithFile();

    await pressButton('Submit');
    await pressSheetButton('Submit for review?', 'Submit');

    expect(api.reconciliations.bank.status).toBe('submitted');
  });
});

describe('stored evidence', () => {
  test('an unreadable file says why', async () => {
    await finishExtraction(await openBankWithFile(), {
      extractionStatus: 'failed',
      extractionError: 'It is protected by a password.',
    });

    expect(
      screen.getByText(
        'Kept as evidence, but not read. It is protected by a password.',
      ),
    ).toBeOnTheScreen();
  });

  test('a confirmed removal deletes the file', async () => {
    await openBankWithFile();

    await pressButton('Remove HDFC Dec.pdf');
    await pressSheetButton('Remove this evidence?', 'Remove');

    expect(screen.queryByText('HDFC Dec.pdf')).toBeNull();
  });

  test('a file that the user cannot remove has no Remove button', async () => {
    await finishExtraction(await openBankWithFile(), { canRemove: false });

    expect(screen.queryByRole('button', { name: /^Remove/ })).toBeNull();
  });
});

describe('opening', () => {
  test('a file opens in the viewer', async () => {
    const { device } = await openBankWithFile();

    await pressButton(/^HDFC Dec/);

    expect(device.files.viewedNames).toEqual(['HDFC Dec.pdf']);
  });

  test('a device without a viewer says so', async () => {
    const { device } = await openBankWithFile();
    device.files.hasViewer = false;

    await pressButton(/^HDFC Dec/);

    expect(screen.getByText(/^No app on this device/)).toBeOnTheScreen();
  });

  test('offline, it says to reconnect', async () => {
    const { device } = await openBankWithFile();
    await simulateEvent(() => device.setConnected(false));

    await pressButton(/^HDFC Dec/);

    expect(screen.getByText(/Reconnect to open this file/)).toBeOnTheScreen();
  });

  test('the viewer waits until the app is unlocked', async () => {
    const environment = await openBankWithFile();
    const { api, device } = environment;
    await pressButton('Back');
    await enableLock(device);
    await openReconciliation('HDFC Bank');
    const deliverResponses = api.delayResponses(CONTENT_ROUTE);
    await pressButton(/^HDFC Dec/);
    await backgroundApp(device, 60_000);

    await simulateEvent(deliverResponses);
    expect(device.files.viewedNames).toEqual([]);

    await answerBiometricPrompt(device, true);
    expect(device.files.viewedNames).toEqual(['HDFC Dec.pdf']);
  });

  test('signing out deletes the downloaded files', async () => {
    const { device } = await openBankWithFile();
    await pressButton(/^HDFC Dec/);
    await pressButton('Back');
    expect(device.files.downloadedNames).toEqual(['HDFC Dec.pdf']);

    await signOut();

    expect(device.files.downloadedNames).toEqual([]);
  });
});
