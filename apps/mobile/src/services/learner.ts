/** One account's data on this device, with the services that work on it. */
import { openDatabase, type Database } from '../db/database';
import { createSync, type Sync } from '../sync/sync';
import { createAnalysis, type Analysis } from './analysis';
import { createMediaStore, type MediaStore } from './media/mediaStore';
import type { Services } from './services';

export interface Learner extends Services {
  userId: string;
  database: Database;
  analysis: Analysis;
  media: MediaStore;
  sync: Sync;
  close(): Promise<void>;
}

export function databaseName(userId: string): string {
  return `learner-${userId}.db`;
}

export async function openLearner(
  services: Services,
  userId: string,
): Promise<Learner> {
  const { device } = services;
  const connection = await device.databases.open(databaseName(userId));
  const database = await openDatabase(connection, () => device.now());
  const analysis = createAnalysis(database, services);
  const sync = await createSync({ database, api: services.api }, device);
  const media = createMediaStore(database, device, userId, sync);
  return {
    ...services,
    userId,
    database,
    analysis,
    media,
    sync,
    async close() {
      await Promise.all([sync.stop(), analysis.stop(), media.stop()]);
      await database.close();
    },
  };
}
