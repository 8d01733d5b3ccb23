import type { Locator, Page } from '@playwright/test';

export function getButton(
  scope: Page | Locator,
  name: string | RegExp,
): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getSheet(page: Page, title: string): Locator {
  return page.getByRole('dialog', { name: title });
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

/** Returns the row of the Reconciliations list, whose name continues with the GL group's code. */
export function getReconciliationRow(page: Page, glGroupName: string): Locator {
  return getButton(page, new RegExp(`^${glGroupName} \\d+ ·`));
}

export async function openReconciliation(
  page: Page,
  glGroupName: string,
): Promise<void> {
  await openTab(page, 'Reconciliations');
  await getReconciliationRow(page, glGroupName).click();
}
