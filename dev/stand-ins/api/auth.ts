import type { ApiStandIn } from './apiStandIn';

export function registerAuthRoutes(api: ApiStandIn): void {
  const { accounts } = api;
  api.addPublicRoute('POST', '/auth/login', ({ body }) => accounts.logIn(body));
  api.addPublicRoute('POST', '/auth/refresh', ({ body }) =>
    accounts.refreshSession(body.refreshToken),
  );
  api.addPublicRoute('POST', '/auth/logout', ({ body }) =>
    accounts.logOut(body.refreshToken),
  );
  api.addPublicRoute('POST', '/auth/reset/request', ({ body }) => {
    accounts.requestReset(body.email);
    return { message: 'If the address has an account, a code is on its way.' };
  });
  api.addPublicRoute('POST', '/auth/reset/confirm', ({ body }) =>
    accounts.confirmReset(body),
  );
}
