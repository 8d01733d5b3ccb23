import { AccessibilityInfo } from 'react-native';

import { USERS } from '../../dev/stand-ins/api/fixtures';
import {
  launchApp,
  launchSignedIn,
  openTab,
  pressButton,
  simulateEvent,
} from '../support/app';
import { openReconciliation } from '../support/reconciliations';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

beforeEach(() => announce.mockClear());

test('an invalid field is announced', async () => {
  await launchApp();

  await pressButton('Sign in');

  expect(announce).toHaveBeenCalledWith('Enter your email.');
});

test('a failed load is announced', async () => {
  const { api } = await launchSignedIn(USERS.viewer);
  api.failRequests('GET /reconciliations/{reconciliation_id}', 'timeout');

  await openReconciliation('HDFC Bank');

  expect(announce).toHaveBeenCalledWith(
    'The server took too long to answer. Try again.',
  );
});

test('going offline is announced once, however many tabs are mounted', async () => {
  const { device } = await launchSignedIn();
  await openTab('Settings');

  await simulateEvent(() => device.setConnected(false));

  expect(announce.mock.calls).toEqual([
    ['You’re offline. Read-only until you reconnect.'],
  ]);
});

test('a refreshed insight is announced', async () => {
  await launchSignedIn(USERS.viewer);
  await openReconciliation('HDFC Bank');

  await pressButton('Refresh');

  expect(announce).toHaveBeenCalledWith('Insight refreshed');
});
