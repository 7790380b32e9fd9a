/** Builds entries.db: the entries, the kanji and the search indexes. */
import type {
  DictEntry,
  KanjiEntry,
} from '../../apps/mobile/src/db/dictionary/dictionary';
import {
  entryToRow,
  kanjiToRow,
} from '../../apps/mobile/src/db/dictionary/rows';
import {
  englishTerms,
  japaneseTerm,
} from '../../apps/mobile/src/db/dictionary/terms';
import type { SqlConnection, SqlValue } from '../../apps/mobile/src/device/sql';
import { openSqlite } from '../sqlite';
import { distinct } from './collections';
import type { Entry } from './entry';
import { headwordOf, rankEntries } from './ranks';

/**
 * Ids run from the commonest entry to the rarest, so a search reads its best hits first and stops.
 * The indexes hold only ids. Short prefixes are indexed too, or one letter would merge thousands of terms.
 */
const SCHEMA = `
  create table about (version text not null);
  create table entries (
    id integer primary key, rank integer, headword text, spellings text not null, readings text not null, senses text not null
  );
  create unique index entries_rank on entries (rank) where rank is not null;
  create table kanji (
    char text primary key, meanings text not null, on_readings text not null, kun_readings text not null, grade integer, stroke_count integer not null
  ) without rowid;
  create virtual table japanese using fts5 (terms, content = '', detail = none, columnsize = 0, prefix = '1 2', tokenize = ascii);
  create virtual table english using fts5 (terms, content = '', detail = none, columnsize = 0, prefix = '1 2', tokenize = ascii);
  -- With room to gather every term in memory, each index is written once, as one piece.
  insert into japanese (japanese, rank) values ('hashsize', 200000000);
  insert into english (english, rank) values ('hashsize', 200000000);
`;

function toDictEntry(
  { entry, rank }: { entry: Entry; rank: number | null },
  index: number,
): DictEntry {
  const { lemma, reading, senses } = entry;
  const shown = entry.lines.filter((line, i) => i === 0 || line.oddness < 2);
  return {
    id: index + 1,
    lemma,
    reading,
    headword: headwordOf(entry),
    spellings: distinct(
      shown
        .filter(line => line.written !== line.kana)
        .map(line => line.written),
    ),
    readings: distinct(shown.map(line => line.kana)),
    senses,
    rank,
  };
}

function japaneseTerms({ lines }: Entry): string {
  return distinct(lines.flatMap(line => [line.written, line.kana]))
    .map(japaneseTerm)
    .join(' ');
}

/** Rows cross into WebAssembly as JSON, which is several times faster than binding each value. */
async function insert(
  db: SqlConnection,
  target: string,
  rows: SqlValue[][],
): Promise<void> {
  const columns = rows[0].map((_, i) => `value ->> ${i}`).join();
  await db.query(`insert into ${target} select ${columns} from json_each(?)`, [
    JSON.stringify(rows),
  ]);
}

export async function buildDatabase(
  entries: Entry[],
  kanji: KanjiEntry[],
  version: string,
): Promise<Uint8Array> {
  const ranked = rankEntries(entries);
  const shown = ranked.map(toDictEntry);
  const db = await openSqlite();
  db.exec(SCHEMA);
  await insert(db, 'about', [[version]]);
  await insert(db, 'entries', shown.map(entryToRow));
  await insert(db, 'kanji', kanji.map(kanjiToRow));
  await insert(
    db,
    'japanese (rowid, terms)',
    ranked.map(({ entry }, i) => [i + 1, japaneseTerms(entry)]),
  );
  await insert(
    db,
    'english (rowid, terms)',
    shown.map(({ id, senses, rank }) => [
      id,
      englishTerms(senses, rank !== null),
    ]),
  );
  const bytes = db.serialize();
  await db.close();
  return bytes;
}
