import { screen } from '@testing-library/react-native';

import { buildItem } from '../../dev/stand-ins/api/matchingFixtures';
import {
  advanceTime,
  launchSignedIn,
  openTab,
  pressButton,
  relaunchApp,
  simulateEvent,
} from '../support/app';
import { backgroundApp } from '../support/device';

async function openBankDetail() {
  await openTab('Reconciliations');
  await pressButton(/HDFC Bank/);
}

/** Loads the list and one detail, then starts the app again in airplane mode. */
async function launchOffline() {
  const environment = await launchSignedIn();
  await openBankDetail();
  await simulateEvent(() => environment.device.setConnected(false));
  await relaunchApp(environment);
  return environment;
}

test('a cold start shows the last loaded list under the banner', async () => {
  await launchOffline();

  await openTab('Reconciliations');

  expect(screen.getByText('Offline')).toBeVisible();
  expect(screen.getByText('Trade Receivables')).toBeVisible();
});

test('a cold start shows a loaded detail with its writes disabled', async () => {
  await launchOffline();

  await openBankDetail();

  expect(screen.getAllByText('₹1,20,000.00')[0]).toBeVisible();
  expect(screen.getByRole('button', { name: /^Submit/ })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Add evidence' })).toBeDisabled();
});

test('a reconciliation with thousands of items leaves the list cached', async () => {
  const environment = await launchSignedIn();
  environment.api.reconciliations.bank.reconcilingItems = Array.from(
    { length: 12_000 },
    (_, index) => buildItem(`item-${index}`),
  );
  await openBankDetail();
  await simulateEvent(() => environment.device.setConnected(false));

  await relaunchApp(environment);
  await openTab('Reconciliations');

  expect(screen.getByText('Trade Receivables')).toBeVisible();
});

test('a detail that was never loaded says so', async () => {
  await launchOffline();
  await openTab('Reconciliations');

  await pressButton(/Inventory/);

  expect(
    screen.getByText(
      'You’re offline, and this isn’t saved on this device yet.',
    ),
  ).toBeVisible();
});

test('the banner gives the age of the data', async () => {
  await launchOffline();

  await advanceTime(12 * 60_000);

  expect(screen.getByText('Read-only · updated 12 minutes ago')).toBeVisible();
});

test('reconnecting reloads the screen and removes the banner', async () => {
  const { api, device } = await launchOffline();
  await openTab('Reconciliations');
  api.reconciliations.bank.supportingBalance = '119250.00';

  await simulateEvent(() => device.setConnected(true));

  expect(screen.getByText('₹750.00')).toBeVisible();
  expect(screen.queryByText('Offline')).toBeNull();
});

test('a network that does not reach the server counts as offline', async () => {
  const { api, device } = await launchSignedIn();
  await simulateEvent(() => api.setReachable(false));

  await backgroundApp(device, 1_000);

  expect(screen.getByText('Offline')).toBeVisible();
});

test('the banner disappears by itself when the server answers again', async () => {
  const { api, device } = await launchSignedIn();
  await simulateEvent(() => api.setReachable(false));
  await backgroundApp(device, 1_000);
  await advanceTime(120_000);

  api.setReachable(true);
  await advanceTime(5_000);

  expect(screen.queryByText('Offline')).toBeNull();
});

test('a server error on reload is reported, and the list stays', async () => {
  const { api, device } = await launchSignedIn();
  await openTab('Reconciliations');
  api.failRequests('GET /reconciliations', 500);

  await backgroundApp(device, 1_000);

  expect(
    screen.getByText('The server could not complete the request.'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Trade Receivables')).toBeVisible();
});
