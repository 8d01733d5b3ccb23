import { USERS } from '../../dev/stand-ins/api/fixtures';
import { ApiError } from '../../src/api/errors';
import { useQuery } from '../../src/hooks/useQuery';
import { defineQuery } from '../../src/store/queries/query';
import { queriesInvalidated } from '../../src/store/queries/slice';
import { simulateEvent } from '../support/app';
import { readStoredText } from '../support/device';
import { renderHookSignedIn } from '../support/store';

const NOVEMBER = { companyId: 'kaveri', period: 8 };
const DECEMBER = { companyId: 'kaveri', period: 9 };

/** Mounts a query for DECEMBER whose requests stay pending until the test settles them. */
async function mountQuery() {
  const requests = [];
  const buildQuery = defineQuery(
    'balance',
    () => new Promise((resolve, reject) => requests.push({ resolve, reject })),
  );
  const harness = await renderHookSignedIn(params =>
    useQuery(params ? buildQuery(params) : null),
  );
  await harness.rerender(DECEMBER);
  return {
    ...harness,
    respond: (index, data) =>
      simulateEvent(() => requests[index].resolve(data)),
    fail: (index, status) =>
      simulateEvent(() =>
        requests[index].reject(
          new ApiError({ status, code: 'refused', message: 'Refused.' }),
        ),
      ),
  };
}

test('is loading until the first response', async () => {
  const { getResult, respond } = await mountQuery();
  expect(getResult()).toMatchObject({ isLoading: true, data: undefined });

  await respond(0, 'december');

  expect(getResult()).toMatchObject({ isLoading: false, data: 'december' });
});

test('data for other parameters is not shown while loading', async () => {
  const { getResult, respond, rerender } = await mountQuery();
  await respond(0, 'december');

  await rerender(NOVEMBER);

  expect(getResult().data).toBeUndefined();
});

test('a late response for other parameters is not shown', async () => {
  const { getResult, respond, rerender } = await mountQuery();
  await rerender(NOVEMBER);
  await respond(1, 'november');

  await respond(0, 'december');

  expect(getResult().data).toBe('november');
});

test('the order of the parameters does not change the key', async () => {
  const { getResult, respond, rerender } = await mountQuery();
  await respond(0, 'december');

  await rerender({ period: 9, companyId: 'kaveri' });

  expect(getResult().data).toBe('december');
});

test('an older response does not replace a newer one', async () => {
  const { getResult, respond, dispatch } = await mountQuery();
  await dispatch(queriesInvalidated());
  await respond(1, 'newer');

  await respond(0, 'older');

  expect(getResult().data).toBe('newer');
});

test('a superseded first response is shown while the newer load runs', async () => {
  const { getResult, respond, dispatch } = await mountQuery();
  await dispatch(queriesInvalidated());

  await respond(0, 'first');

  expect(getResult().data).toBe('first');
});

test('a refresh keeps the data on screen', async () => {
  const { getResult, respond } = await mountQuery();
  await respond(0, 'december');

  await simulateEvent(() => getResult().refresh());

  expect(getResult()).toMatchObject({ isRefreshing: true, data: 'december' });
});

test('a 500 on reload keeps the data', async () => {
  const { getResult, respond, fail, dispatch } = await mountQuery();
  await respond(0, 'december');
  await dispatch(queriesInvalidated());

  await fail(1, 500);

  expect(getResult()).toMatchObject({
    data: 'december',
    error: { status: 500 },
  });
});

test.each([403, 404])('a %s on reload removes the data', async status => {
  const { getResult, respond, fail, dispatch } = await mountQuery();
  await respond(0, 'december');
  await dispatch(queriesInvalidated());

  await fail(1, status);

  expect(getResult()).toMatchObject({ data: undefined, error: { status } });
});

test('a response that arrives after another user signed in is discarded', async () => {
  const { device, respond, signOut, signIn } = await mountQuery();
  await signOut();
  await signIn(USERS.viewer);

  await respond(0, 'figure-of-the-first-user');

  expect(readStoredText(device)).not.toContain('figure-of-the-first-user');
});
