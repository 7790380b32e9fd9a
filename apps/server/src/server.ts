/** Builds the real dependencies from the settings, migrates the database and listens. */
import { appleGatewayFrom } from './accounts/apple/gateway';
import { tutorFrom } from './ai/tutor';
import { buildApp } from './app';
import type { Dependencies } from './context';
import { openDatabase } from './db/database';
import { migrateDatabase } from './db/migrate';
import { createSmtpMailer } from './messages/smtpMailer';
import type { Settings } from './settings';
import { sweepExpired } from './sweep';

export interface RunningServer {
  url: string;
  /** Finishes the calls and mail under way, then lets go of the port and the database. */
  close(): Promise<void>;
}

/** Dependencies that a caller supplies in place of those the settings describe. */
export type Overrides = Partial<Omit<Dependencies, 'settings' | 'db'>>;

const SWEEP_INTERVAL_MS = 60 * 60_000;
const SHUTDOWN_GRACE_MS = 30_000;

export async function startServer(
  settings: Settings,
  overrides: Overrides = {},
): Promise<RunningServer> {
  const db = openDatabase(settings.DATABASE_URL);
  const app = buildApp({
    settings,
    db,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    apple: appleGatewayFrom(settings),
    tutor: tutorFrom(settings),
    ...overrides,
  });
  const sweep = (): Promise<void> =>
    sweepExpired(db).catch(err => app.log.error({ err }, 'sweep failed'));
  const sweeper = setInterval(sweep, SWEEP_INTERVAL_MS);

  async function close(): Promise<void> {
    clearInterval(sweeper);
    const grace = setTimeout(
      () => app.server.closeAllConnections(),
      SHUTDOWN_GRACE_MS,
    );
    await app.close();
    clearTimeout(grace);
    await db.$client.end();
  }

  try {
    await migrateDatabase(db);
    await sweep();
    return {
      url: await app.listen({ host: settings.HOST, port: settings.PORT }),
      close,
    };
  } catch (error) {
    await close();
    throw error;
  }
}
