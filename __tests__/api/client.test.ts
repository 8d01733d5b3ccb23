import '../../src/i18n';

import { AxiosError } from 'axios';

import { PASSWORD, USERS } from '../../dev/stand-ins/api/fixtures';
import { createApiStandIn } from '../../dev/stand-ins/api/createApiStandIn';
import { MemoryDevice } from '../../dev/stand-ins/device/memoryDevice';
import { ApiClient } from '../../src/api/client';
import { logIn } from '../../src/api/services/auth';
import { fetchCompanies } from '../../src/api/services/companies';

async function createSignedInClient() {
  const api = createApiStandIn();
  const device = new MemoryDevice(api);
  const onSessionExpired = jest.fn();
  const client = new ApiClient({
    apiUrl: 'https://tieout.test',
    services: device.services,
    onSessionRefreshed: jest.fn(),
    onSessionExpired,
  });
  await client.startSession(
    await logIn(client, { email: USERS.maker.email, password: PASSWORD }),
  );
  return { api, device, client, onSessionExpired };
}

test('a read times out after 20 s', async () => {
  const { api, client } = await createSignedInClient();

  await fetchCompanies(client);

  expect(api.listRequests('GET /companies')[0].timeoutMs).toBe(20_000);
});

test('an expired access token is refreshed and the request repeated', async () => {
  const { client } = await createSignedInClient();
  jest.advanceTimersByTime(15 * 60_000);

  await expect(fetchCompanies(client)).resolves.toHaveLength(2);
});

test('a refresh stores the rotated token in the keychain', async () => {
  const { api, device, client } = await createSignedInClient();
  api.accounts.expireAccessTokens();

  await fetchCompanies(client);

  expect(device.refreshToken).toBe('refresh-token-2');
});

test('concurrent 401s share one refresh', async () => {
  const { api, client } = await createSignedInClient();
  api.accounts.expireAccessTokens();

  await Promise.all([
    fetchCompanies(client),
    fetchCompanies(client),
    fetchCompanies(client),
  ]);

  expect(api.listRequests('POST /auth/refresh')).toHaveLength(1);
});

test('a 401 that arrives after the refresh reuses its token', async () => {
  const { api, client } = await createSignedInClient();
  api.accounts.expireAccessTokens();
  api.addRoute('GET', '/health', () => ({ status: 'ok' }));
  const deliverResponses = api.delayResponses('GET /health');
  const slowRequest = client.request({ url: '/health' });
  await fetchCompanies(client);

  deliverResponses();
  await slowRequest;

  expect(api.listRequests('POST /auth/refresh')).toHaveLength(1);
});

test('a refused refresh reports the expiry once', async () => {
  const { api, client, onSessionExpired } = await createSignedInClient();
  api.accounts.expireSessions();

  await Promise.allSettled([fetchCompanies(client), fetchCompanies(client)]);

  expect(onSessionExpired).toHaveBeenCalledTimes(1);
});

test.each(['network', 'timeout', 500])(
  'a %s failure of the refresh keeps the session',
  async failure => {
    const { api, client, onSessionExpired } = await createSignedInClient();
    api.accounts.expireAccessTokens();
    const restoreRoute = api.failRequests('POST /auth/refresh', failure);
    await expect(fetchCompanies(client)).rejects.toThrow();

    restoreRoute();

    await expect(fetchCompanies(client)).resolves.toHaveLength(2);
    expect(onSessionExpired).not.toHaveBeenCalled();
  },
);

test('a refresh that completes after sign-out stores no token', async () => {
  const { api, device, client } = await createSignedInClient();
  api.accounts.expireAccessTokens();
  const deliverResponses = api.delayResponses('POST /auth/refresh');
  const request = fetchCompanies(client);
  await jest.advanceTimersByTimeAsync(0);

  await client.clearSession();
  deliverResponses();

  await expect(request).rejects.toMatchObject({ status: 401 });
  expect(device.refreshToken).toBeNull();
});

test('a refusal carries the server’s status, code and message', async () => {
  const { api, client } = await createSignedInClient();
  api.failRequests('GET /companies', 409);

  await expect(fetchCompanies(client)).rejects.toMatchObject({
    status: 409,
    code: 'stale_version',
    message: 'Changed by someone else.',
  });
});

test('a proxy’s error page is not shown to the user', async () => {
  const { device, client } = await createSignedInClient();
  device.services.network.httpAdapter = async config => {
    const response = {
      status: 502,
      data: '<h1>Bad Gateway</h1>',
      headers: {},
      config,
    };
    throw new AxiosError(
      'Bad Gateway',
      AxiosError.ERR_BAD_RESPONSE,
      config,
      undefined,
      response,
    );
  };

  await expect(fetchCompanies(client)).rejects.toThrow(
    'The server is unavailable. Try again.',
  );
});
