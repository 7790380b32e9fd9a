/** The accounts, sessions and mailed codes that fake clients share, in memory. */
import { randomInt, randomUUID } from 'node:crypto';

import type { Credentials, Session, User } from '@surayomi/contract';

import { ApiError } from '../../../apps/mobile/src/api/apiError';
import { FakeRows } from './fakeRows';

type CodePurpose = 'verify' | 'reset';

export interface FakeAccount {
  user: User;
  password: string;
  rows: FakeRows;
  codes: Map<CodePurpose, string>;
  refreshTokens: Set<string>;
}

export class FakeBackend {
  private readonly accounts = new Map<string, FakeAccount>();
  private readonly deletedIds = new Set<string>();

  find(email: string): FakeAccount | undefined {
    return [...this.accounts.values()].find(({ user }) => user.email === email);
  }

  register({ email, password }: Credentials): Session {
    if (this.find(email)) {
      throw new ApiError('email_taken');
    }
    const user = {
      id: randomUUID(),
      email,
      emailVerified: false,
      hasPassword: true,
      createdAt: new Date().toISOString(),
      diagnosticsEnabled: false,
    };
    const account: FakeAccount = {
      user,
      password,
      rows: new FakeRows(),
      codes: new Map(),
      refreshTokens: new Set(),
    };
    this.accounts.set(user.id, account);
    this.issueCode(account, 'verify');
    return this.openSession(account);
  }

  openSession(account: FakeAccount): Session {
    const refreshToken = randomUUID();
    account.refreshTokens.add(refreshToken);
    return { accessToken: randomUUID(), refreshToken, user: account.user };
  }

  authenticate(session: Session | null): FakeAccount {
    const account = session && this.accounts.get(session.user.id);
    if (session && account?.refreshTokens.has(session.refreshToken)) {
      return account;
    }
    throw new ApiError(
      session && this.deletedIds.has(session.user.id)
        ? 'account_deleted'
        : 'unauthorised',
    );
  }

  endSession(refreshToken: string): void {
    this.accounts.forEach(account =>
      account.refreshTokens.delete(refreshToken),
    );
  }

  issueCode(account: FakeAccount | undefined, purpose: CodePurpose): void {
    account?.codes.set(purpose, String(randomInt(100_000, 1_000_000)));
  }

  /** Either kind of code proves the address. */
  redeemCode(
    account: FakeAccount | undefined,
    purpose: CodePurpose,
    code: string,
  ): FakeAccount {
    if (!account || account.codes.get(purpose) !== code) {
      throw new ApiError('invalid_code');
    }
    account.codes.delete(purpose);
    account.user = { ...account.user, emailVerified: true };
    return account;
  }

  delete({ user }: FakeAccount): void {
    this.accounts.delete(user.id);
    this.deletedIds.add(user.id);
  }

  /** What `npm run server:restored` does. */
  startNewEpoch(): void {
    this.accounts.forEach(account => account.rows.startNewEpoch());
  }
}
