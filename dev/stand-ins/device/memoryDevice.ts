import type {
  BiometricsAvailability,
  DeviceServices,
} from '../../../src/services/deviceServices';
import type { ApiStandIn } from '../api/apiStandIn';
import { Emitter } from './emitter';
import { MemoryFiles } from './memoryFiles';

/** The size of Android's cursor window. A larger value can be written but not read. */
const MAX_READABLE_VALUE_LENGTH = 2 * 1024 * 1024;

/** A phone in memory. Pass the same instance to a second App to simulate a relaunch. */
export class MemoryDevice {
  readonly storedItems = new Map<string, string>();
  refreshToken: string | null = null;
  biometricsAvailability: BiometricsAvailability = 'available';
  /** The biometric prompt on screen. It stays open until the test answers it. */
  biometricPrompt: {
    message: string;
    answer: (isMatch: boolean) => void;
  } | null = null;
  readonly files: MemoryFiles;
  readonly services: DeviceServices;

  private isConnected = true;
  private readonly connectionChanges = new Emitter<boolean>();
  private readonly appStateChanges = new Emitter<boolean>();

  constructor(private readonly api: ApiStandIn) {
    this.files = new MemoryFiles(api);
    this.services = {
      picker: this.files,
      files: this.files,
      keychain: {
        getRefreshToken: async () => this.refreshToken,
        setRefreshToken: async refreshToken => {
          this.refreshToken = refreshToken;
        },
        clearRefreshToken: async () => {
          this.refreshToken = null;
        },
      },
      biometrics: {
        getAvailability: async () => this.biometricsAvailability,
        authenticate: ({ message }) => this.showBiometricPrompt(message),
      },
      appState: {
        subscribe: listener => this.appStateChanges.subscribe(listener),
      },
      network: {
        subscribe: listener => {
          listener(this.isConnected);
          return this.connectionChanges.subscribe(listener);
        },
        httpAdapter: config => api.handleRequest(config),
        openSocket: (url, handlers) => api.updates.openSocket(url, handlers),
      },
      storage: {
        getItem: key => this.readStoredItem(key),
        setItem: async (key, value) => {
          this.storedItems.set(key, value);
        },
      },
    };
  }

  /** Airplane mode when false: the device reports it, and the API is unreachable. */
  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.api.setReachable(isConnected);
    this.connectionChanges.emit(isConnected);
  }

  setInForeground(isInForeground: boolean): void {
    this.appStateChanges.emit(isInForeground);
  }

  private async readStoredItem(key: string): Promise<string | null> {
    const value = this.storedItems.get(key) ?? null;
    if (value !== null && value.length > MAX_READABLE_VALUE_LENGTH) {
      throw new Error(`The value of ${key} does not fit into a cursor window.`);
    }
    return value;
  }

  private async showBiometricPrompt(message: string): Promise<boolean> {
    if (this.biometricsAvailability !== 'available') {
      return false;
    }
    const isMatch = await new Promise<boolean>(answer => {
      this.biometricPrompt = { message, answer };
    });
    this.biometricPrompt = null;
    return isMatch;
  }
}
