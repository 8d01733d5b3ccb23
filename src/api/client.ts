import axios, { type AxiosRequestConfig } from 'axios';
import { t } from 'i18next';

import type { DeviceServices } from '../services/deviceServices';
import { ApiError, describeFailure } from './errors';
import type { Schemas } from './types';

const DEFAULT_TIMEOUT_MS = 20_000;
export const ASSISTANT_TIMEOUT_MS = 60_000;

type SessionTokens = Schemas['SessionTokens'];

interface ApiClientOptions {
  apiUrl: string;
  services: Pick<DeviceServices, 'keychain' | 'network'>;
  onSessionRefreshed: (user: SessionTokens['user']) => void;
  onSessionExpired: () => void;
}

function isUnauthenticated(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401;
}

/** Sends requests and owns the tokens: access token in memory, refresh token in the keychain. */
export class ApiClient {
  private readonly options: ApiClientOptions;
  private accessToken: string | null = null;
  private pendingRefresh: Promise<string> | null = null;
  /** Incremented at each sign-in and sign-out, so that an earlier session's refresh is discarded. */
  private sessionNumber = 0;

  constructor(options: ApiClientOptions) {
    this.options = options;
  }

  get apiUrl(): string {
    return this.options.apiUrl;
  }

  async requestAnonymously<Body>(config: AxiosRequestConfig): Promise<Body> {
    try {
      const response = await axios.request<Body>({
        baseURL: this.apiUrl,
        adapter: this.options.services.network.httpAdapter,
        timeout: DEFAULT_TIMEOUT_MS,
        transitional: { clarifyTimeoutError: true },
        ...config,
      });
      return response.data;
    } catch (error) {
      throw new ApiError(describeFailure(error));
    }
  }

  /** Sends `config` as the signed-in user. After a 401 it refreshes the session and retries once. */
  async request<Body>(config: AxiosRequestConfig): Promise<Body> {
    const { sessionNumber } = this;
    const send = (accessToken: string) =>
      this.requestAnonymously<Body>({
        ...config,
        headers: { ...config.headers, Authorization: `Bearer ${accessToken}` },
      });

    const accessToken = await this.getAccessToken();
    try {
      return await send(accessToken);
    } catch (error) {
      if (!isUnauthenticated(error) || sessionNumber !== this.sessionNumber) {
        throw error;
      }
      this.discardAccessToken(accessToken);
      return send(await this.getAccessToken());
    }
  }

  /** Returns the access token. Concurrent callers share one refresh when there is none. */
  async getAccessToken(): Promise<string> {
    if (this.accessToken !== null) {
      return this.accessToken;
    }
    const refresh = (this.pendingRefresh ??= this.refreshSession());
    try {
      return await refresh;
    } finally {
      if (this.pendingRefresh === refresh) {
        this.pendingRefresh = null;
      }
    }
  }

  /** Forgets `accessToken` unless a refresh has already replaced it. */
  discardAccessToken(accessToken: string): void {
    if (this.accessToken === accessToken) {
      this.accessToken = null;
    }
  }

  async startSession(tokens: SessionTokens): Promise<void> {
    this.replaceSession(tokens.accessToken);
    await this.options.services.keychain.setRefreshToken(tokens.refreshToken);
  }

  async clearSession(): Promise<void> {
    this.replaceSession(null);
    await this.options.services.keychain.clearRefreshToken();
  }

  private replaceSession(accessToken: string | null): void {
    this.sessionNumber += 1;
    this.pendingRefresh = null;
    this.accessToken = accessToken;
  }

  private async refreshSession(): Promise<string> {
    const { sessionNumber } = this;
    const tokens = await this.exchangeRefreshToken();
    const isCurrentSession = sessionNumber === this.sessionNumber;

    if (isCurrentSession && tokens !== null) {
      await this.options.services.keychain.setRefreshToken(tokens.refreshToken);
      if (sessionNumber === this.sessionNumber) {
        this.accessToken = tokens.accessToken;
        this.options.onSessionRefreshed(tokens.user);
        return tokens.accessToken;
      }
    } else if (isCurrentSession) {
      this.options.onSessionExpired();
    }
    throw new ApiError({
      status: 401,
      code: 'unauthenticated',
      message: t('errors.sessionExpired'),
    });
  }

  /** Returns null when the session is over. Any other failure throws and leaves the session intact. */
  private async exchangeRefreshToken(): Promise<SessionTokens | null> {
    const refreshToken = await this.options.services.keychain.getRefreshToken();
    if (refreshToken === null) {
      return null;
    }
    try {
      return await this.requestAnonymously<SessionTokens>({
        method: 'POST',
        url: '/auth/refresh',
        data: { refreshToken },
      });
    } catch (error) {
      if (isUnauthenticated(error)) {
        return null;
      }
      throw error;
    }
  }
}
