/** Small, valid things to send to the API. */
import { randomUUID } from 'node:crypto';

import type { CrashReport, Session, SyncRow } from '@surayomi/contract';

import { row, type SeedText } from '../../dev/seed/rows';

const createdAt = '2020-01-01T00:00:00.000Z';

/** An author as edited `second` seconds into 2020. A null name is its deletion. */
export function author(
  name: string | null,
  second = 0,
  rowId: string = randomUUID(),
): SyncRow<'authors'> {
  return {
    table: 'authors',
    rowId,
    updatedAt: new Date(Date.parse(createdAt) + second * 1000).toISOString(),
    payload: name === null ? null : { name, createdAt },
  };
}

export function sampleSession(name: string): Session {
  return {
    accessToken: `${name}-access`,
    refreshToken: `${name}-refresh`,
    user: {
      id: randomUUID(),
      email: `${name}@example.com`,
      emailVerified: false,
      hasPassword: true,
      createdAt,
      diagnosticsEnabled: false,
    },
  };
}

export const crash: CrashReport = {
  errorType: 'TypeError',
  frames: [
    { function: 'renderPhrase', file: 'main.jsbundle', line: 1, column: 20 },
  ],
  appVersion: '1.0.0',
  platform: 'ios',
  osVersion: '18.1',
};

/** The learner has just stopped at the text's phrase at `index`. */
export function placeIn(text: SeedText, index: number): SyncRow<'positions'> {
  const position = {
    phraseId: text.phrases[index].id,
    readAt: new Date().toISOString(),
  };
  return row('positions', position, text.id);
}
