/** Points bookmarks, word sources and word choices at the phrases that hold their words after an edit. */
import type { Payload, TableName } from '@surayomi/contract';
import type { Word } from '@surayomi/japanese';
import { desc, eq, sql } from 'drizzle-orm';

import type { Trail } from '../../lib/editing/trail';
import { vocabId, wordName } from '../../lib/ids';
import { isAnyOf } from '../bulk';
import { bookmarkId, toSnippet } from '../notebook/bookmarks';
import type { Db } from '../orm';
import { phrases } from '../schema/library';
import { bookmarks } from '../schema/notebook';
import { vocabTable } from '../synced/cardTables';
import type { Change } from '../synced/syncedTable';
import { readWordChoices, wordChoiceId } from '../texts/wordChoices';
import type { Transaction } from '../transaction';

interface WordSpot extends Word {
  phraseId: string;
  offset: number;
}

/** Where each word first stands in each of these phrases. */
async function readWordSpots(
  db: Db,
  textId: string,
  phraseIds: string[],
): Promise<WordSpot[]> {
  const rows = await db.values<[string, string, string, number]>(sql`
    select phrases.id, lemma, words.reading, min(char_offset) from phrases
    cross join tokens on phrase_key = phrases.key
    cross join words on words.key = word_key
    where +text_id = ${textId} and ${isAnyOf(phrases.id, phraseIds)}
    group by phrases.key, words.key`);
  return rows.map(([phraseId, lemma, reading, offset]) => ({
    phraseId,
    lemma,
    reading,
    offset,
  }));
}

function offsetOf(
  spots: WordSpot[],
  phraseId: string,
  word: Word | null,
): number | undefined {
  const name = word && wordName(word);
  return spots.find(
    spot => spot.phraseId === phraseId && wordName(spot) === name,
  )?.offset;
}

/** A row whose id derives from what it points at, and so may change with it. */
type Repointed<T extends TableName> = Change<T> & { oldId: string };

/** Of rows that arrive at one id, the last stays. */
function saveRepointed<T extends TableName>(
  tx: Transaction,
  table: T,
  rows: Repointed<T>[],
): Promise<void> {
  const payloads = new Map<string, Payload<T> | null>();
  rows.forEach(({ oldId }) => payloads.set(oldId, null));
  rows.forEach(({ rowId, payload }) => payloads.set(rowId, payload));
  return tx.save(
    table,
    [...payloads].map(([rowId, payload]) => ({ rowId, payload })),
  );
}

/** A sentence goes with its first word, and its snippet is brought up to date. */
async function followBookmarks(
  tx: Transaction,
  textId: string,
  trail: Trail,
  spots: WordSpot[],
): Promise<void> {
  const stored = await tx.db
    .select()
    .from(bookmarks)
    .where(eq(bookmarks.textId, textId))
    .orderBy(desc(bookmarks.createdAt));
  const rows = stored.flatMap(({ id: oldId, ...old }) => {
    const landing =
      old.phraseId &&
      trail(old.phraseId, offsetOf(spots, old.phraseId, old.word));
    if (!landing) {
      return [];
    }
    const { id: phraseId, content } = landing.phrase;
    const payload =
      old.kind === 'sentence'
        ? { ...old, phraseId, targetId: phraseId, snippet: toSnippet(content) }
        : { ...old, phraseId };
    const unchanged =
      phraseId === old.phraseId && payload.snippet === old.snippet;
    return unchanged ? [] : { oldId, rowId: bookmarkId(payload), payload };
  });
  await saveRepointed(tx, 'bookmarks', rows);
}

async function followSources(
  tx: Transaction,
  trail: Trail,
  spots: WordSpot[],
): Promise<void> {
  const stored = await vocabTable.read(tx.db, spots.map(vocabId));
  const changes = [...stored].flatMap(([rowId, word]) => {
    const oldId = word.firstPhraseId;
    const firstPhraseId =
      oldId && trail(oldId, offsetOf(spots, oldId, word))?.phrase.id;
    return firstPhraseId && firstPhraseId !== oldId
      ? { rowId, payload: { ...word, firstPhraseId } }
      : [];
  });
  await tx.save('vocab', changes);
}

async function followChoices(
  tx: Transaction,
  textId: string,
  trail: Trail,
): Promise<void> {
  const rows: Repointed<'wordChoices'>[] = [];
  for (const { id: oldId, ...old } of await readWordChoices(tx.db, textId)) {
    if (old.phraseId === null || old.offset === null) {
      continue;
    }
    const landing = trail(old.phraseId, old.offset);
    if (!landing) {
      rows.push({ oldId, rowId: oldId, payload: null });
    } else if (
      landing.phrase.id !== old.phraseId ||
      landing.offset !== old.offset
    ) {
      const payload = {
        ...old,
        phraseId: landing.phrase.id,
        offset: landing.offset,
      };
      rows.push({ oldId, rowId: wordChoiceId(payload), payload });
    }
  }
  await saveRepointed(tx, 'wordChoices', rows);
}

/** Call it while the phrases that words have left still have their tokens, which say where those words stood. */
export async function followWords(
  tx: Transaction,
  textId: string,
  trail: Trail,
  leftIds: string[],
): Promise<void> {
  const spots = await readWordSpots(tx.db, textId, leftIds);
  await followBookmarks(tx, textId, trail, spots);
  await followSources(tx, trail, spots);
  await followChoices(tx, textId, trail);
}
