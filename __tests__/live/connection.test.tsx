import { screen } from '@testing-library/react-native';

import { USERS } from '../../dev/stand-ins/api/fixtures';
import {
  advanceTime,
  launchSignedIn,
  openTab,
  simulateEvent,
} from '../support/app';
import { signOut } from '../support/device';

function listConnections(api) {
  return [...api.updates.connections].map(({ url, user }) => ({
    url,
    email: user?.email,
  }));
}

test('the socket is authenticated without a token in its URL', async () => {
  const { api } = await launchSignedIn();

  expect(listConnections(api)).toEqual([
    { url: 'wss://tieout.test/updates', email: 'asha@example.com' },
  ]);
});

test('signing out closes the socket', async () => {
  const { api } = await launchSignedIn();

  await signOut();

  expect(listConnections(api)).toEqual([]);
});

test('the socket is closed in the background and reopened in the foreground', async () => {
  const { api, device } = await launchSignedIn();

  await simulateEvent(() => device.setInForeground(false));
  expect(listConnections(api)).toHaveLength(0);

  await simulateEvent(() => device.setInForeground(true));
  expect(listConnections(api)).toHaveLength(1);
});

test('60 s without a heartbeat replaces the socket', async () => {
  const { api } = await launchSignedIn();

  await advanceTime(61_000);

  expect(api.updates.attemptCount).toBe(2);
  expect(listConnections(api)).toHaveLength(1);
});

test('reconnection attempts back off while the server is down', async () => {
  const { api } = await launchSignedIn();

  await simulateEvent(() => api.setReachable(false));
  await advanceTime(60_000);

  // The first connection, then delays of 1, 2, 4, 8, 16, 30 and 30 s, each shortened by up to half.
  expect(api.updates.attemptCount).toBeGreaterThanOrEqual(6);
  expect(api.updates.attemptCount).toBeLessThanOrEqual(8);
});

test('an expired access token is refreshed for the reconnection', async () => {
  const { api } = await launchSignedIn();
  api.accounts.expireAccessTokens();

  await simulateEvent(() => api.updates.closeAll());
  await advanceTime(3_000);

  expect(listConnections(api)).toMatchObject([{ email: 'asha@example.com' }]);
});

test('a change of role appears without signing in again', async () => {
  const { api } = await launchSignedIn();
  await openTab('Settings');
  api.accounts.users.maker.role = 'viewer';

  await simulateEvent(() => api.updates.closeAll(4409));
  await advanceTime(1_000);

  expect(screen.getByText('Viewer')).toBeVisible();
});

test('an administrator’s refused socket is not retried', async () => {
  const { api } = await launchSignedIn(USERS.administrator);

  await advanceTime(60_000);

  expect(api.updates.attemptCount).toBe(1);
});
