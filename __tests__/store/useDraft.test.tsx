import { screen } from '@testing-library/react-native';

import { USERS } from '../../dev/stand-ins/api/fixtures';
import { useDraft } from '../../src/hooks/useDraft';
import { simulateEvent } from '../support/app';
import { expireSession, readStoredText } from '../support/device';
import { renderHookSignedIn } from '../support/store';

const DRAFT = 'Cheque 4471 is still in transit';

function renderDraft(environment?) {
  return renderHookSignedIn(() => {
    const [text, setText, clearDraft] = useDraft('note/bank');
    return { text, setText, clearDraft };
  }, environment);
}

async function typeDraft() {
  const harness = await renderDraft();
  await simulateEvent(() => harness.getResult().setText(DRAFT));
  return harness;
}

test('a draft survives a relaunch', async () => {
  const { api, device } = await typeDraft();
  screen.unmount();

  const { getResult } = await renderDraft({ api, device });

  expect(getResult().text).toBe(DRAFT);
});

test('a cleared draft is removed from storage', async () => {
  const { device, getResult } = await typeDraft();

  await simulateEvent(() => getResult().clearDraft());

  expect(readStoredText(device)).not.toContain(DRAFT);
});

test('another user does not see the draft of an expired session', async () => {
  const { api, getResult, signIn } = await typeDraft();
  await expireSession(api);

  await signIn(USERS.checker);

  expect(getResult().text).toBeUndefined();
});

test('the draft of an expired session outlives another user’s session', async () => {
  const { api, getResult, signIn, signOut } = await typeDraft();
  await expireSession(api);
  await signIn(USERS.checker);
  await signOut();

  await signIn(USERS.maker);

  expect(getResult().text).toBe(DRAFT);
});

test('signing out deletes the draft', async () => {
  const { device, signOut } = await typeDraft();

  await signOut();

  expect(readStoredText(device)).not.toContain(DRAFT);
});

test.each([
  ['unreadable', '{"version":1,"sta'],
  ['of another version', '{"version":0,"state":[]}'],
])(
  'a stored cache that is %s leaves the draft intact',
  async (_case, storedCache) => {
    const { api, device } = await typeDraft();
    screen.unmount();
    device.storedItems.set('tieout/cache', storedCache);

    const { getResult } = await renderDraft({ api, device });

    expect(getResult().text).toBe(DRAFT);
  },
);

test('a failed read of the cache leaves the draft intact', async () => {
  const { api, device } = await typeDraft();
  screen.unmount();
  const { getItem } = device.services.storage;
  device.services.storage.getItem = key =>
    key === 'tieout/cache'
      ? Promise.reject(new Error('Row too big to fit into CursorWindow'))
      : getItem(key);

  const { getResult } = await renderDraft({ api, device });

  expect(getResult().text).toBe(DRAFT);
});
