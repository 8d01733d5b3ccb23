import { fireEvent, screen, within } from '@testing-library/react-native';

import {
  advanceTime,
  openTab,
  pressButton,
  simulateEvent,
  type Environment,
} from './app';

export async function openReconciliation(glGroupName: string) {
  await openTab('Reconciliations');
  await pressButton(new RegExp(`^${glGroupName}`));
}

export function getSheet(title: string) {
  return within(
    screen.UNSAFE_getByProps({ 'aria-label': title, transparent: true }),
  );
}

export async function pressSheetButton(title: string, name: string) {
  fireEvent.press(getSheet(title).getByRole('button', { name }));
  await advanceTime();
}

export async function selectOption(name: string | RegExp) {
  fireEvent.press(screen.getByRole('radio', { name }));
  await advanceTime();
}

/** Tells the app over the socket that Kaveri's reconciliations changed. */
export async function publishChange({ api }: Environment) {
  await simulateEvent(() =>
    api.updates.publish({
      type: 'reconciliation_changed',
      companyId: api.companies.kaveri.id,
    }),
  );
}
