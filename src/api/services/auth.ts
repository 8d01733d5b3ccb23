import type { ApiClient } from '../client';
import type { Schemas } from '../types';

export type User = Schemas['UserProfile'];
export type Credentials = Schemas['LoginRequest'];

export function logIn(
  api: ApiClient,
  data: Credentials,
): Promise<Schemas['SessionTokens']> {
  return api.requestAnonymously({ method: 'POST', url: '/auth/login', data });
}

export function logOut(api: ApiClient, refreshToken: string): Promise<void> {
  return api.requestAnonymously({
    method: 'POST',
    url: '/auth/logout',
    data: { refreshToken },
  });
}

export function requestPasswordReset(
  api: ApiClient,
  data: Schemas['ResetRequest'],
): Promise<Schemas['ResetAcknowledgement']> {
  return api.requestAnonymously({
    method: 'POST',
    url: '/auth/reset/request',
    data,
  });
}

export function confirmPasswordReset(
  api: ApiClient,
  data: Schemas['ResetConfirmation'],
): Promise<void> {
  return api.requestAnonymously({
    method: 'POST',
    url: '/auth/reset/confirm',
    data,
  });
}
