import { test as base, type TestUser } from '../../../e2e/support/fixtures';
import logins from '../../demo-logins.json';
import { Network } from './network';
import { Recorder } from './recorder';

export const test = base.extend<{ network: Network; recorder: Recorder }>({
  network: ({ page }, provide) => provide(new Network(page)),

  recorder: async ({ page, context, network }, provide) =>
    provide(new Recorder(page, await context.newCDPSession(page), network)),
});

export function getDemoUser(
  mailbox: 'maker' | 'checker' | 'viewer' | 'admin' | 'newcomer',
): TestUser {
  const email = `${mailbox}@example.com`;
  const { name } = logins.users.find(user => user.email === email)!;
  return { email, name, password: logins.password };
}
