/** What routes and services work with. */
import type { FastifyBaseLogger } from 'fastify';

import type { AppleGateway } from './accounts/apple/gateway';
import type { Tutor } from './ai/tutor';
import type { Limiter } from './attempts/limiter';
import type { Database } from './db/database';
import type { RunInBackground } from './http/lifecycle';
import type { Keys } from './keys';
import type { Mailer } from './messages/senders';
import type { Settings } from './settings';

/** Everything that reaches outside the process. */
export interface Dependencies {
  settings: Settings;
  db: Database;
  mailer: Mailer;
  /** Null when Sign in with Apple is not set up. */
  apple: AppleGateway | null;
  /** Null when no language model is set. */
  tutor: Tutor | null;
  /** Standard output by default. */
  logStream?: { write(line: string): void };
}

export interface Context extends Dependencies {
  keys: Keys;
  log: FastifyBaseLogger;
  limiter: Limiter;
  inBackground: RunInBackground;
}
