/** Makes rows as a device would push them, to fill an account without using the screens. */
import { randomUUID } from 'node:crypto';

import type { Payload, Phrase, SyncRow, TableName } from '@surayomi/contract';

export function row<T extends TableName>(
  table: T,
  payload: Payload<T> | null,
  rowId: string = randomUUID(),
): SyncRow<T> {
  return { table, rowId, updatedAt: new Date().toISOString(), payload };
}

export interface SeedText {
  id: string;
  phrases: Phrase[];
  rows: SyncRow[];
}

/** Enough for prose whose sentences all end in 。; the app's importer does the real thing. */
function sentencesOf(prose: string): Partial<Phrase>[] {
  return Array.from(
    prose.matchAll(/(\n*)([^。\n]+(?:。」?)?)/g),
    ([, lead, content]) => ({ lead, content }),
  );
}

/** `body` is plain prose, or phrases when they need timings or ruby. */
export function seedText(
  title: string,
  body: string | Partial<Phrase>[],
  details: Partial<Payload<'texts'>> = {},
  id: string = randomUUID(),
): SeedText {
  const text: Payload<'texts'> = {
    title,
    authorId: null,
    sourceType: 'paste',
    mediaKind: null,
    tags: [],
    createdAt: new Date().toISOString(),
    ...details,
  };
  const parts = typeof body === 'string' ? sentencesOf(body) : body;
  const phrases = parts.map(part => ({
    id: randomUUID(),
    lead: '',
    content: '',
    startMs: null,
    endMs: null,
    ruby: [],
    ...part,
  }));
  const rows = [row('texts', text, id), row('phrases', { phrases }, id)];
  return { id, phrases, rows };
}
