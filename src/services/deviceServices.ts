import type { AxiosAdapter } from 'axios';

export type Unsubscribe = () => void;

export interface KeychainService {
  getRefreshToken(): Promise<string | null>;
  setRefreshToken(refreshToken: string): Promise<void>;
  clearRefreshToken(): Promise<void>;
}

export type BiometricsAvailability =
  'available' | 'not_enrolled' | 'unavailable';

export interface BiometricsService {
  getAvailability(): Promise<BiometricsAvailability>;
  /** Shows the system prompt. Resolves to false when it fails or is cancelled. */
  authenticate(prompt: {
    message: string;
    cancelLabel: string;
  }): Promise<boolean>;
}

export interface AppStateService {
  subscribe(listener: (isInForeground: boolean) => void): Unsubscribe;
}

export interface SocketHandlers {
  onOpen(): void;
  onMessage(text: string): void;
  onClose(code: number | undefined): void;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

export interface NetworkService {
  /** Calls `listener` with the current state, then on each change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
  httpAdapter: AxiosAdapter;
  openSocket(url: string, handlers: SocketHandlers): Socket;
}

export interface StorageService {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

/** Everything that the app needs from the device. The entry point passes an implementation to App. */
export interface DeviceServices {
  keychain: KeychainService;
  biometrics: BiometricsService;
  appState: AppStateService;
  network: NetworkService;
  storage: StorageService;
}
