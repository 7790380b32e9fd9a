/** When two devices rewrite one note or text, the version that loses is kept as a copy. */
import {
  countCharacters,
  limits,
  type Payload,
  type TableName,
} from '@surayomi/contract';

import { readLastKnown } from '../db/synced/readRow';
import type { Change, SyncedTable } from '../db/synced/syncedTable';
import { syncedTables } from '../db/synced/syncedTables';
import { readStates, type RowState } from '../db/synced/syncQueue';
import type { Transaction } from '../db/transaction';
import { i18n } from '../i18n/i18n';
import { derivedId } from '../lib/ids';
import { firstCharacters } from '../lib/text/characters';
import { fingerprint } from '../lib/text/fingerprint';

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

export function copyTitle(title: string): string {
  const mark = ` ${i18n.t('settings.sync.conflictCopy')}`;
  const room = limits.titleLength - countCharacters(mark);
  return (firstCharacters(title, room) + mark).trim();
}

/** Saves the losing phrases as a text of their own. */
export async function saveTextCopy(
  tx: Transaction,
  { originalId, rowId, loser, randomId }: Copy<'phrases'>,
): Promise<void> {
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
    save: saveTextCopy,
  },
};

export function keepsCopies(table: TableName): boolean {
  return table in copiers;
}

/** Equal for versions that say the same. Null for a deletion, and for tables that keep no copies. */
export function printOf<T extends TableName>(
  table: T,
  payload: Payload<T> | null,
): number | null {
  const copier: Copier<T> | undefined = copiers[table];
  return copier && payload !== null
    ? fingerprint(JSON.stringify(copier.writing(payload)))
    : null;
}

interface Conflict<T extends TableName> {
  ours: RowState;
  theirs: Change<T> & { updatedAt: string };
  weLose: boolean;
}

/** Call it before the winner is written. */
export async function keepLoser<T extends TableName>(
  tx: Transaction,
  table: T,
  { ours, theirs, weLose }: Conflict<T>,
  randomId: () => string,
): Promise<void> {
  const copier: Copier<T> | undefined = copiers[table];
  if (!copier) {
    return;
  }
  const originalId = theirs.rowId;
  const local: SyncedTable<T> = syncedTables[table];
  const edit: Payload<T> | null =
    (await local.read(tx.db, [originalId])).get(originalId) ?? null;
  const loser: Payload<T> | null = weLose ? edit : theirs.payload;
  const print = printOf(table, loser);
  const saysTheSame = print === printOf(table, weLose ? theirs.payload : edit);
  // Our own earlier version comes back as a stranger's when the reply to its push was lost.
  const isOurEcho = !weLose && print === ours.sentPrint;
  if (loser === null || saysTheSame || isOurEcho) {
    return;
  }

  // Named after the loser, so that two devices that copy it make one copy.
  const stamp = weLose ? ours.updatedAt : Date.parse(theirs.updatedAt);
  const rowId = derivedId(table, originalId, stamp, print);
  if (!(await readStates(tx.db, table, [{ rowId }])).has(rowId)) {
    await copier.save(tx, { originalId, rowId, loser, randomId });
  }
}
