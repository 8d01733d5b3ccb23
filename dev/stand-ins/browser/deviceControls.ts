import type { BiometricsAvailability } from '../../../src/services/deviceServices';
import { Emitter } from '../device/emitter';
import { installFontScale } from './fontScale';

const AIRPLANE_MODE_KEY = 'stand-in/airplaneMode';
const BIOMETRICS_KEY = 'stand-in/biometrics';

declare global {
  interface Window {
    deviceControls: DeviceControls;
  }
}

/** The simulated device's state, for the control panel and for Playwright. Airplane mode and biometrics survive a reload. */
export class DeviceControls {
  readonly appStateChanges = new Emitter<boolean>();
  readonly connectionChanges = new Emitter<boolean>();
  readonly setFontScale = installFontScale();

  constructor() {
    document.addEventListener('visibilitychange', () =>
      this.setInForeground(!document.hidden),
    );
    window.addEventListener('online', () =>
      this.connectionChanges.emit(this.isConnected),
    );
    window.addEventListener('offline', () =>
      this.connectionChanges.emit(this.isConnected),
    );
  }

  get isAirplaneModeOn(): boolean {
    return localStorage.getItem(AIRPLANE_MODE_KEY) === 'true';
  }

  get isConnected(): boolean {
    return navigator.onLine && !this.isAirplaneModeOn;
  }

  get biometricsAvailability(): BiometricsAvailability {
    return (localStorage.getItem(BIOMETRICS_KEY) ??
      'available') as BiometricsAvailability;
  }

  setAirplaneMode(isOn: boolean): void {
    localStorage.setItem(AIRPLANE_MODE_KEY, String(isOn));
    this.connectionChanges.emit(this.isConnected);
  }

  setBiometricsAvailability(availability: BiometricsAvailability): void {
    localStorage.setItem(BIOMETRICS_KEY, availability);
    // On a phone, this change means leaving the app for the system settings and returning.
    this.setInForeground(false);
    this.setInForeground(true);
  }

  setInForeground(isInForeground: boolean): void {
    this.appStateChanges.emit(isInForeground);
  }
}
