/** Registers an account that nothing has used. */
import { randomUUID } from 'node:crypto';

import { type Account, openAccount } from '../../dev/seed/account';

export function createFreshAccount(serverUrl: string): Promise<Account> {
  return openAccount(serverUrl, {
    email: `learner-${randomUUID().slice(0, 8)}@example.com`,
    password: randomUUID(),
  });
}
