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
  /** Calls `listener` on each change, and at once if the app is in the background. */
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

export type FileSource = 'camera' | 'photos' | 'files';

export interface PickedFile {
  uri: string;
  name: string;
  sizeBytes: number;
}

export type PickerResult =
  | { files: PickedFile[] }
  | { failure: 'camera_unavailable' | 'permission_denied' | 'unreadable' };

export interface PickerService {
  /**
   * Shows the system picker. `files` is empty when the user cancels, and can be longer than
   * `maxCount`, because the document pickers have no limit other than one.
   */
  pickFiles(source: FileSource, maxCount: number): Promise<PickerResult>;
}

export interface DownloadedFile {
  uri: string;
  name: string;
  mime: string;
}

export interface FileService {
  /** Returns a multipart form whose `file` field holds the content of `file`. */
  createUploadForm(file: PickedFile): Promise<FormData>;
  /** Returns an adapter that stores the response body as `fileName`. The response's data is its URI. */
  createDownloadAdapter(fileName: string): AxiosAdapter;
  /** Opens the device's viewer. Resolves to false when no app can open the file's type. */
  viewFile(file: DownloadedFile): Promise<boolean>;
  /** Asks the user where to save a copy. Resolves to false when the user cancels. */
  exportFile(file: DownloadedFile): Promise<boolean>;
  /** Deletes the app's copies of all picked and downloaded files. */
  deleteLocalFiles(): Promise<void>;
}

/** Everything that the app needs from the device. The entry point passes an implementation to App. */
export interface DeviceServices {
  keychain: KeychainService;
  biometrics: BiometricsService;
  appState: AppStateService;
  network: NetworkService;
  storage: StorageService;
  picker: PickerService;
  files: FileService;
}
