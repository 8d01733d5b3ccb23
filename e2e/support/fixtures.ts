// Every test creates its own companies and users, so tests share one database and run in any order.
import { randomUUID } from 'node:crypto';
import path from 'node:path';
import {
  test as base,
  request,
  type APIRequestContext,
} from '@playwright/test';

import type { components } from '../../src/api/schema';
import { openCommandLine, type CommandLine } from './commandLine';
import { getTestEnvironment } from './testEnvironment';

const PASSWORD = 'test-password';

export interface TestCompany {
  name: string;
}

export interface TestUser {
  email: string;
  password: string;
  name: string;
}

interface CompanyOptions {
  currency?: string;
  fiscalYearStartMonth?: number;
  /** Defaults to trial-balance.csv in this directory. With null, nothing is imported. */
  trialBalancePath?: string | null;
  entriesPath?: string;
}

interface TestFixtures {
  /** An INR company with an April year and the default trial balance, whose latest month is Dec 2026. */
  company: TestCompany;
  /** The company's name is `namePrefix` and a unique suffix. */
  createCompany(
    namePrefix: string,
    options?: CompanyOptions,
  ): Promise<TestCompany>;
  createUser(
    role: components['schemas']['Role'],
    companies: TestCompany[],
    name?: string,
  ): Promise<TestUser>;
  /** Returns an API client that is signed in as `user` and throws on an error status. */
  openApi(user: TestUser): Promise<APIRequestContext>;
}

function createUniqueSuffix(): string {
  return randomUUID().slice(0, 6);
}

export const test = base.extend<TestFixtures, { commandLine: CommandLine }>({
  commandLine: [
    async ({}, provide) => {
      const commandLine = openCommandLine();
      await provide(commandLine);
      await commandLine.close();
    },
    { scope: 'worker' },
  ],

  baseURL: ({}, provide) => provide(getTestEnvironment().previewUrl),

  createCompany: ({ commandLine: { runCommand } }, provide) =>
    provide(async (namePrefix, options = {}) => {
      const {
        currency = 'INR',
        fiscalYearStartMonth = 4,
        trialBalancePath = path.join(__dirname, 'trial-balance.csv'),
        entriesPath,
      } = options;
      const name = `${namePrefix} ${createUniqueSuffix()}`;
      await runCommand([
        'create-company',
        name,
        `--currency=${currency}`,
        `--fiscal-year-start-month=${fiscalYearStartMonth}`,
      ]);
      if (trialBalancePath !== null) {
        await runCommand([
          'import-balances',
          trialBalancePath,
          `--company=${name}`,
        ]);
      }
      if (entriesPath !== undefined) {
        await runCommand(['import-entries', entriesPath, `--company=${name}`]);
      }
      return { name };
    }),

  company: async ({ createCompany }, provide) =>
    provide(await createCompany('Acme')),

  createUser: ({ commandLine: { runCommand } }, provide) =>
    provide(async (role, companies, name = `Test ${role}`) => {
      const email = `${role}-${createUniqueSuffix()}@example.com`;
      const companyArgs = companies.map(company => `--company=${company.name}`);
      await runCommand(
        [
          'create-user',
          email,
          `--name=${name}`,
          `--role=${role}`,
          '--password-stdin',
          ...companyArgs,
        ],
        PASSWORD,
      );
      return { email, password: PASSWORD, name };
    }),

  openApi: async ({ request: anonymousApi }, provide) => {
    const { apiUrl } = getTestEnvironment();
    const clients: APIRequestContext[] = [];
    await provide(async ({ email, password }) => {
      const response = await anonymousApi.post(`${apiUrl}/auth/login`, {
        data: { email, password },
        failOnStatusCode: true,
      });
      const { accessToken } = await response.json();
      const client = await request.newContext({
        baseURL: apiUrl,
        extraHTTPHeaders: { Authorization: `Bearer ${accessToken}` },
        failOnStatusCode: true,
      });
      clients.push(client);
      return client;
    });
    await Promise.all(clients.map(client => client.dispose()));
  },
});
