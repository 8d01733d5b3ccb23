import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { signIn } from './support/signIn';

test('signing in raises no uncaught error', async ({
  page,
  company,
  createUser,
}) => {
  const errors: Error[] = [];
  page.on('pageerror', error => errors.push(error));

  await signIn(page, await createUser('maker', [company]));

  await expect(page.getByText(company.name).first()).toBeVisible();
  expect(errors).toEqual([]);
});

test('the app requests nothing from another origin', async ({
  page,
  baseURL,
  company,
  createUser,
}) => {
  const origins = new Set<string>();
  page.on('request', request => origins.add(new URL(request.url()).origin));

  await signIn(page, await createUser('maker', [company]));

  await expect(page.getByText(company.name).first()).toBeVisible();
  expect([...origins]).toEqual([baseURL]);
});
