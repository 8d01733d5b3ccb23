import type { Schemas } from '../../../src/api/types';
import { cloneJson, PASSWORD, USERS } from './fixtures';
import { HttpError } from './http';

const ACCESS_TOKEN_LIFETIME_MS = 15 * 60_000;

type User = Schemas['UserProfile'];

interface Session {
  user: User;
  /** The current token last. The one before it stays valid until the current one is used. */
  refreshTokens: string[];
}

const UNAUTHENTICATED = new HttpError(
  401,
  'unauthenticated',
  'Your session has expired. Sign in again.',
);

/** The fixed users with their passwords, reset codes, sessions and tokens. */
export class Accounts {
  readonly users = cloneJson(USERS);
  readonly resetCodesByEmail = new Map<string, string>();
  readonly sessions = new Set<Session>();

  private readonly passwordsByEmail = new Map(
    Object.values(USERS).map(({ email }) => [email, PASSWORD]),
  );
  private readonly accessTokens = new Map<
    string,
    { session: Session; expiresAt: number }
  >();
  private serialNumber = 0;

  logIn({
    email,
    password,
  }: Schemas['LoginRequest']): Schemas['SessionTokens'] {
    const user = Object.values(this.users).find(
      candidate => candidate.email === email,
    );
    if (user === undefined || this.passwordsByEmail.get(email) !== password) {
      throw new HttpError(
        401,
        'invalid_credentials',
        'The email or password is incorrect.',
      );
    }
    const session = { user, refreshTokens: [] };
    this.sessions.add(session);
    return this.issueTokens(session);
  }

  refreshSession(refreshToken: string): Schemas['SessionTokens'] {
    const session = this.findSession(refreshToken);
    if (session === undefined) {
      throw UNAUTHENTICATED;
    }
    session.refreshTokens = [refreshToken];
    return this.issueTokens(session);
  }

  logOut(refreshToken: string): void {
    const session = this.findSession(refreshToken);
    if (session !== undefined) {
      this.sessions.delete(session);
    }
  }

  requestReset(email: string): void {
    if (this.passwordsByEmail.has(email)) {
      this.resetCodesByEmail.set(email, String(100_000 + ++this.serialNumber));
    }
  }

  confirmReset({
    email,
    code,
    newPassword,
  }: Schemas['ResetConfirmation']): void {
    if (this.resetCodesByEmail.get(email) !== code) {
      throw new HttpError(
        422,
        'invalid_code',
        'That code is wrong or has expired.',
      );
    }
    this.resetCodesByEmail.delete(email);
    this.passwordsByEmail.set(email, newPassword);
    [...this.sessions]
      .filter(({ user }) => user.email === email)
      .forEach(session => this.sessions.delete(session));
  }

  authenticate(accessToken: string): User {
    const grant = this.accessTokens.get(accessToken);
    if (
      grant === undefined ||
      grant.expiresAt <= Date.now() ||
      !this.sessions.has(grant.session)
    ) {
      throw UNAUTHENTICATED;
    }
    return grant.session.user;
  }

  /** The next call gets a 401 that a refresh resolves. */
  expireAccessTokens(): void {
    this.accessTokens.clear();
  }

  /** The next call gets a 401, and so does the refresh. */
  expireSessions(): void {
    this.sessions.clear();
  }

  private findSession(refreshToken: string): Session | undefined {
    return [...this.sessions].find(session =>
      session.refreshTokens.includes(refreshToken),
    );
  }

  private issueTokens(session: Session): Schemas['SessionTokens'] {
    const serialNumber = ++this.serialNumber;
    const accessToken = `access-token-${serialNumber}`;
    const refreshToken = `refresh-token-${serialNumber}`;
    this.accessTokens.set(accessToken, {
      session,
      expiresAt: Date.now() + ACCESS_TOKEN_LIFETIME_MS,
    });
    session.refreshTokens.push(refreshToken);
    return { accessToken, refreshToken, user: session.user };
  }
}
