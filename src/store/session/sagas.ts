import { Linking } from 'react-native';
import { put, spawn } from 'redux-saga/effects';

import {
  confirmPasswordReset,
  logIn,
  logOut,
  requestPasswordReset,
  type Credentials,
  type User,
} from '../../api/services/auth';
import type { Schemas } from '../../api/types';
import {
  awaitResult,
  callApi,
  getApi,
  getServices,
  type Saga,
} from '../effects';
import { sessionEnded, sessionStarted } from './slice';

function* revokeRefreshToken(refreshToken: string): Saga {
  try {
    yield* callApi(logOut, refreshToken);
  } catch {
    // Signing out must work offline. The device no longer holds the token, and it expires on the server.
  }
}

function* getRefreshToken(): Saga<string | null> {
  const { keychain } = yield* getServices();
  try {
    return yield* awaitResult(keychain.getRefreshToken());
  } catch {
    // An unreadable entry, as after a keystore reset, must not block signing in or out.
    return null;
  }
}

/** Verifies `credentials` and replaces the device's tokens with those of a new session. */
export function* authenticate(credentials: Credentials): Saga<User> {
  const api = yield* getApi();
  const tokens = yield* callApi(logIn, credentials);
  const previousToken = yield* getRefreshToken();
  yield api.startSession(tokens);
  if (previousToken !== null) {
    yield spawn(revokeRefreshToken, previousToken);
  }
  return tokens.user;
}

export function* signIn(credentials: Credentials): Saga {
  yield put(sessionStarted(yield* authenticate(credentials)));
}

export function* signOut(): Saga {
  const refreshToken = yield* getRefreshToken();
  if (refreshToken !== null) {
    yield spawn(revokeRefreshToken, refreshToken);
  }
  yield put(sessionEnded('signed_out'));
}

export function* clearTokens(): Saga {
  const api = yield* getApi();
  // A keychain failure must not stop the sagas. The next sign-in revokes and replaces the entry.
  yield api.clearSession().catch(console.error);
}

export function* requestResetCode(email: string): Saga {
  yield* callApi(requestPasswordReset, { email });
}

export function* resetPassword(
  confirmation: Schemas['ResetConfirmation'],
): Saga {
  yield* callApi(confirmPasswordReset, confirmation);
}

export function* openWebPlatform(): Saga {
  const api = yield* getApi();
  yield Linking.openURL(`${api.apiUrl}/admin`);
}
