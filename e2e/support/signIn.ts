import { expect, type Page } from '@playwright/test';

import type { TestUser } from './fixtures';

/** Opens the app, signs in through its form and waits until the form is gone. */
export async function signIn(page: Page, user: TestUser): Promise<void> {
  const passwordField = page.getByLabel('Password', { exact: true });
  await page.goto('/');
  await page.getByLabel('Email', { exact: true }).fill(user.email);
  await passwordField.fill(user.password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(passwordField).toBeHidden();
}
