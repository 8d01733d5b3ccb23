import { fireEvent, screen } from '@testing-library/react-native';

import type { ApiStandIn } from '../../dev/stand-ins/api/apiStandIn';
import type { MemoryDevice } from '../../dev/stand-ins/device/memoryDevice';
import { advanceTime, openTab, pressButton, simulateEvent } from './app';

export async function answerBiometricPrompt(
  device: MemoryDevice,
  isMatch: boolean,
) {
  const prompt = device.biometricPrompt;
  if (prompt === null) {
    throw new Error('Expected an open biometric prompt.');
  }
  await simulateEvent(() => prompt.answer(isMatch));
}

export async function toggleLockSwitch() {
  await openTab('Settings');
  fireEvent.press(screen.getByRole('switch', { name: 'App lock' }));
  await advanceTime();
}

export async function enableLock(device: MemoryDevice) {
  await toggleLockSwitch();
  await answerBiometricPrompt(device, true);
}

export async function backgroundApp(device: MemoryDevice, durationMs: number) {
  await simulateEvent(() => {
    device.setInForeground(false);
    jest.advanceTimersByTime(durationMs);
    device.setInForeground(true);
  });
}

/** Confirms the sign-out sheet, whose button has the same name as the one that opens it. */
export async function confirmSignOut() {
  await pressButton('Sign out');
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  await advanceTime();
}

export async function signOut() {
  await openTab('Settings');
  await confirmSignOut();
}

export function readStoredText(device: MemoryDevice) {
  return [...device.storedItems.values()].join('\n');
}

/** Ends the session on the server, which closes the socket, and waits for the app's reconnection. */
export async function expireSession(api: ApiStandIn) {
  await simulateEvent(() => {
    api.accounts.expireSessions();
    api.updates.closeAll(4401);
  });
  await advanceTime(1_000);
}
