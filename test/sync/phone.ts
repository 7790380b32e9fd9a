/** A learner's phone in Node: the app's real database and sync, on a connection that the test can spoil. */
import {
  tableNames,
  type Payload,
  type Session,
  type TableName,
} from '@surayomi/contract';
import { afterAll, beforeAll } from 'vitest';

import type { ApiClient } from '../../apps/mobile/src/api/apiClient';
import { syncState } from '../../apps/mobile/src/db/schema/bookkeeping';
import {
  measureQueue,
  readStates,
} from '../../apps/mobile/src/db/synced/syncQueue';
import { syncedTables } from '../../apps/mobile/src/db/synced/syncedTables';
import {
  openLearner,
  type Learner,
} from '../../apps/mobile/src/services/learner';
import { createServices } from '../../apps/mobile/src/services/services';
import { createTestDevice } from '../support/testDevice';
import { startTestServer, type TestServer } from '../support/testServer';
import { online } from './support';

/** The true time. It lies in the server's past, so only a clock that is years fast gets clamped. */
export interface Clock {
  now: number;
}

export class Phone {
  /** How far its clock is ahead. Any pull corrects for it. */
  skew = 0;
  /** Takes the place of these calls. */
  meddling: Partial<Pick<ApiClient, 'push' | 'pull'>> = {};
  learner!: Learner;
  /** The client, without the meddling. */
  readonly api: ApiClient;
  private readonly services;

  constructor(
    serverUrl: string,
    private readonly clock: Clock,
  ) {
    const device = createTestDevice({
      now: () => clock.now + this.skew,
      network: online,
    });
    const services = createServices(device, serverUrl);
    const api: ApiClient = {
      ...services.api,
      push: (...call) => (this.meddling.push ?? this.api.push)(...call),
      pull: (...call) => (this.meddling.pull ?? this.api.pull)(...call),
      serverClockOffset: () => -this.skew,
    };
    this.api = services.api;
    this.services = { ...services, api };
  }

  async signIn(session: Session): Promise<void> {
    await this.learner?.close();
    await this.services.sessions.save(session);
    this.learner = await openLearner(this.services, session.user.id);
  }

  restart(): Promise<void> {
    return this.signIn(this.services.sessions.current()!);
  }

  /** One round, with `meddling` for its length. */
  async sync(meddling: Phone['meddling'] = {}): Promise<void> {
    this.meddling = meddling;
    await this.learner.sync.now().finally(() => (this.meddling = {}));
  }

  /** An act of the learner, a second after the last one on any phone. */
  save(
    ...rows: {
      table: TableName;
      rowId: string;
      payload: Payload<TableName> | null;
    }[]
  ): Promise<void> {
    this.clock.now += 1000;
    return this.learner.database.write(async tx => {
      for (const row of rows) {
        await tx.save(row.table, [row]);
      }
    });
  }

  /** The rows that exist, by id. */
  rows<T extends TableName>(table: T): Promise<Record<string, Payload<T>>> {
    return this.learner.database.read(async db => {
      const ids = (await db.select().from(syncState)).flatMap(state =>
        state.table === table ? [state.rowId] : [],
      );
      return Object.fromEntries(await syncedTables[table].read(db, ids));
    });
  }

  async everything(): Promise<Record<string, unknown>> {
    const tables = tableNames.map(async table => [
      table,
      await this.rows(table),
    ]);
    return Object.fromEntries(await Promise.all(tables));
  }

  async stampOf(table: TableName, rowId: string): Promise<number> {
    const states = await this.learner.database.read(db =>
      readStates(db, table, [{ rowId }]),
    );
    return states.get(rowId)?.updatedAt ?? 0;
  }

  async waiting(): Promise<number> {
    return (await this.learner.database.read(measureQueue)).waiting;
  }
}

/** Syncs until every queue is empty and every phone has heard the last of it. */
export async function settle(phones: Phone[]): Promise<void> {
  let pushed = true;
  for (let laps = 0; pushed; laps++) {
    if (laps === 10) {
      throw new Error('The phones never stop pushing');
    }
    pushed = false;
    for (const phone of phones) {
      await phone.sync({
        push(rows) {
          pushed = true;
          return phone.api.push(rows);
        },
      });
    }
  }
}

export function register(phone: Phone): Promise<Session> {
  const email = `${crypto.randomUUID()}@example.com`;
  return phone.api.register({ email, password: crypto.randomUUID() });
}

/** Runs the real server for the file that calls it. */
export function phonesOnServer(): {
  server(): TestServer;
  /** Phones of one new account. */
  openPhones(count: number): Promise<Phone[]>;
} {
  let server: TestServer;
  beforeAll(async () => {
    server = await startTestServer();
  });
  afterAll(() => server.close());

  return {
    server: () => server,
    async openPhones(count) {
      const clock = { now: Date.UTC(2024, 0, 1) };
      const phones = Array.from(
        { length: count },
        () => new Phone(server.url, clock),
      );
      const session = await register(phones[0]);
      for (const phone of phones) {
        await phone.signIn(session);
      }
      return phones;
    },
  };
}
