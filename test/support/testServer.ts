/** Runs the real server on a scratch database and a free loopback port, keeping its mail. */
import { randomBytes } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import type { Mail } from '../../apps/server/src/messages/senders';
import {
  startServer,
  type Overrides,
  type RunningServer,
} from '../../apps/server/src/server';
import { readSettings } from '../../apps/server/src/settings';
import { createScratchDatabase, type ScratchDatabase } from './scratchDatabase';

export interface TestServer {
  url: string;
  databaseUrl: string;
  /** The variables it was started with, for starting another on the same database. */
  env: Record<string, string>;
  mail: Mail[];
  /** Waits for the newest code mailed to `email` that no earlier call returned. */
  codeFor(email: string, subject?: RegExp): Promise<string>;
  query: ScratchDatabase['query'];
  stop(): Promise<void>;
  /** Starts it again on the same port and database. */
  start(): Promise<void>;
  /** Stops it and drops its database. */
  close(): Promise<void>;
}

export function testEnv(databaseUrl: string): Record<string, string> {
  return {
    DATABASE_URL: databaseUrl,
    TOKEN_SECRET: randomBytes(32).toString('hex'),
    SMTP_URL: 'smtp://mail.invalid',
    MAIL_FROM: 'Surayomi <surayomi@example.com>',
    PORT: '0',
    CORS_ORIGINS: '*',
    AUTH_CALLS_PER_HOUR: '1000000',
    LOG_LEVEL: 'error',
  };
}

function codeReader(mail: Mail[]): TestServer['codeFor'] {
  const read = new Set<Mail>();
  return async (email, subject = /./) => {
    for (
      const deadline = Date.now() + 10_000;
      Date.now() < deadline;
      await sleep(10)
    ) {
      const newest = mail
        .filter(sent => sent.to === email && subject.test(sent.subject))
        .at(-1);
      const code = newest?.text.match(/^\d+$/m)?.[0];
      if (newest && code && !read.has(newest)) {
        read.add(newest);
        return code;
      }
    }
    throw new Error(`No new code was mailed to ${email}`);
  };
}

/** Mail is kept in `mail`, unless `env` names an SMTP server to send it to. */
export async function startTestServer({
  env: givenEnv = {},
  ...overrides
}: Overrides & { env?: Record<string, string> } = {}): Promise<TestServer> {
  const database = await createScratchDatabase();
  const env = { ...testEnv(database.url), ...givenEnv };
  const mail: Mail[] = [];
  const keepMail: Overrides = {
    mailer: {
      async send(message) {
        mail.push(message);
      },
    },
  };
  const listen = (PORT: string): Promise<RunningServer> =>
    startServer(readSettings({ ...env, PORT }), {
      ...(givenEnv.SMTP_URL ? {} : keepMail),
      ...overrides,
    });

  let running: RunningServer | null = await listen(env.PORT).catch(
    async error => {
      await database.drop();
      throw error;
    },
  );
  const { url } = running;

  async function stop(): Promise<void> {
    const stopping = running;
    running = null;
    await stopping?.close();
  }

  return {
    url,
    databaseUrl: database.url,
    env,
    mail,
    codeFor: codeReader(mail),
    query: database.query,
    stop,
    async start() {
      running ??= await listen(new URL(url).port);
    },
    close: () => stop().finally(database.drop),
  };
}
