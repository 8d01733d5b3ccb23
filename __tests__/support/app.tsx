import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { App } from '../../App';
import { createApiStandIn } from '../../dev/stand-ins/api/createApiStandIn';
import { PASSWORD, USERS } from '../../dev/stand-ins/api/fixtures';
import { MemoryDevice } from '../../dev/stand-ins/device/memoryDevice';

export const API_URL = 'https://tieout.test';

/** Long enough for responses, animations and the persistence throttle. */
const SETTLE_DURATION_MS = 500;

export function createEnvironment() {
  const api = createApiStandIn();
  return { api, device: new MemoryDevice(api) };
}

export type Environment = ReturnType<typeof createEnvironment>;

/** Advances the fake clock, and renders what the timers and promises on the way cause. */
export async function advanceTime(durationMs = SETTLE_DURATION_MS) {
  // React runs effects when act returns, so their requests need a pass of their own.
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await act(() => jest.advanceTimersByTimeAsync(0));
}

/** Runs an event from outside React, such as a change of the device's state, and lets the app settle. */
export async function simulateEvent(event: () => unknown) {
  await act(async () => {
    event();
  });
  await advanceTime();
}

export function setWindowWidth(width: number) {
  const size = { width, height: 844, scale: 2, fontScale: 1 };
  Dimensions.set({ window: size, screen: size });
}

export async function launchApp(
  environment = createEnvironment(),
  { windowWidth = 390 } = {},
) {
  setWindowWidth(windowWidth);
  render(<App services={environment.device.services} apiUrl={API_URL} />);
  await advanceTime();
  return environment;
}

export async function relaunchApp(environment: Environment) {
  await advanceTime();
  screen.unmount();
  await launchApp(environment);
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime();
}

export async function openTab(name: string) {
  fireEvent.press(screen.getByRole('tab', { name }));
  await advanceTime();
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

export async function signIn(user: { email: string }, password = PASSWORD) {
  await fillField('Email', user.email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

/** Renders the whole app on the stand-ins and signs `user` in through the form. */
export async function launchSignedIn(
  user = USERS.maker,
  environment = createEnvironment(),
  { windowWidth = 390 } = {},
) {
  await launchApp(environment, { windowWidth });
  await signIn(user);
  return environment;
}
