/** When two devices rewrite one note or text, the version that loses is kept as a copy. */
import {
  countCharacters,
  limits,
  type Payload,
  type TableName,
} from '@surayomi/contract';

import { readLastKnown } from '../db/synced/lastKnown';
import type { Change, SyncedTable } from '../db/synced/syncedTable';
import { syncedTables } from '../db/synced/syncedTables';
import type { Transaction } from '../db/transaction';
import { i18n } from '../i18n/i18n';
import { derivedId } from '../lib/ids';

interface Copy<T extends TableName> {
  originalId: string;
  rowId: string;
  loser: Payload<T>;
  randomId(): string;
}

interface Copier<T extends TableName> {
  /** The part of a version that would be missed. */
  writing(payload: Payload<T>): unknown;
  save(tx: Transaction, copy: Copy<T>): Promise<void>;
}

function copyTitle(title: string): string {
  const mark = ` ${i18n.t('settings.sync.conflictCopy')}`;
  const room = limits.titleLength - countCharacters(mark);
  return ([...title].slice(0, room).join('') + mark).trim();
}

const copiers: { [T in TableName]?: Copier<T> } = {
  notes: {
    writing: note => [note.title, note.bodyHtml],
    save: (tx, { rowId, loser }) =>
      tx.save('notes', [
        { rowId, payload: { ...loser, title: copyTitle(loser.title) } },
      ]),
  },
  phrases: {
    writing: ({ phrases }) =>
      phrases.map(one => [one.lead, one.content, one.startMs, one.endMs]),
    async save(tx, { originalId, rowId, loser, randomId }) {
      const original = await readLastKnown(tx.db, 'texts', originalId);
      const text: Payload<'texts'> = {
        authorId: null,
        sourceType: 'paste',
        tags: [],
        ...original,
        title: copyTitle(original?.title ?? ''),
        mediaKind: null,
        createdAt: tx.now.toISOString(),
      };
      // Fresh ids, or bookmarks and word sources would point into both texts.
      const phrases = loser.phrases.map(one => ({ ...one, id: randomId() }));
      await tx.save('texts', [{ rowId, payload: text }]);
      await tx.save('phrases', [{ rowId, payload: { phrases } }]);
    },
  },
};

export function keepsCopies(table: TableName): boolean {
  return table in copiers;
}

interface Conflict<T extends TableName> {
  table: T;
  theirs: Change<T>;
  weLose: boolean;
  loserStamp: number;
}

/** Call it before the winner is written. */
export async function keepLoser<T extends TableName>(
  tx: Transaction,
  { table, theirs, weLose, loserStamp }: Conflict<T>,
  randomId: () => string,
): Promise<void> {
  const copier: Copier<T> | undefined = copiers[table];
  if (!copier) {
    return;
  }
  const originalId = theirs.rowId;
  const local: SyncedTable<T> = syncedTables[table];
  const stored = await local.read(tx.db, [originalId]);
  const ours = stored.get(originalId) ?? null;
  const [loser, winner] = weLose
    ? [ours, theirs.payload]
    : [theirs.payload, ours];
  const [lost, kept] = [loser, winner].map(version =>
    JSON.stringify(version && copier.writing(version)),
  );
  if (loser && lost !== kept) {
    // Named after the loser, so that two devices that copy it make one copy.
    const rowId = derivedId(table, originalId, loserStamp);
    await copier.save(tx, { originalId, rowId, loser, randomId });
  }
}
