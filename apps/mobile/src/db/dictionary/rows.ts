/** How entries and kanji are kept as rows of entries.db. Lists are joined text, which is far smaller than JSON. */
import { toHiragana } from '@surayomi/japanese';
import type { SqlValue } from '../../device/sql';
import type { BriefEntry, DictEntry, KanjiEntry, Sense } from './dictionary';

/** EDICT parts its glosses with slashes, so none holds one. */
const join = (items: string[]): string => items.join('/');
const split = (text: SqlValue, separator = '/'): string[] =>
  text ? String(text).split(separator) : [];
const numberOrNull = (value: SqlValue): number | null =>
  value === null ? null : Number(value);

export function entryToRow({
  id,
  rank,
  lemma,
  headword,
  spellings,
  readings,
  senses,
}: DictEntry): SqlValue[] {
  const lines = senses.map(({ pos, tags, glosses }) =>
    [pos, tags, glosses].map(join).join('\t'),
  );
  return [
    id,
    rank,
    headword === lemma ? null : headword,
    join(spellings),
    join(readings),
    lines.join('\n'),
  ];
}

function toSense(line: string): Sense {
  const [pos, tags, glosses] = line.split('\t').map(list => split(list));
  return { pos, tags, glosses };
}

function namesOf(
  headword: SqlValue,
  spelling: string | undefined,
  reading: string,
): Omit<BriefEntry, 'senses'> {
  const lemma = spelling || reading;
  return {
    lemma,
    reading: toHiragana(reading),
    headword: String(headword ?? lemma),
  };
}

export function entryFromRow(row: SqlValue[]): DictEntry {
  const [id, rank, headword, , , senses] = row;
  const spellings = split(row[3]);
  const readings = split(row[4]);
  return {
    id: Number(id),
    ...namesOf(headword, spellings[0], readings[0]),
    spellings,
    readings,
    senses: split(senses, '\n').map(toSense),
    rank: numberOrNull(rank),
  };
}

const firstOf = (column: string, separator = "'/'"): string =>
  `substr(${column}, 1, instr(${column} || ${separator}, ${separator}) - 1)`;

/** The columns that `briefFromRow` reads. */
export const briefColumns = `headword, ${firstOf('spellings')}, ${firstOf('readings')}, ${firstOf('senses', 'char(10)')}`;

export function briefFromRow([
  headword,
  spelling,
  reading,
  sense,
]: readonly string[]): BriefEntry {
  const glosses = split(sense.slice(sense.lastIndexOf('\t') + 1));
  return { ...namesOf(headword, spelling, reading), senses: [{ glosses }] };
}

export function kanjiToRow({
  char,
  meanings,
  onReadings,
  kunReadings,
  grade,
  strokeCount,
}: KanjiEntry): SqlValue[] {
  return [
    char,
    meanings.join('\n'),
    join(onReadings),
    join(kunReadings),
    grade,
    strokeCount,
  ];
}

export function kanjiFromRow([
  char,
  meanings,
  on,
  kun,
  grade,
  strokeCount,
]: SqlValue[]): KanjiEntry {
  return {
    char: String(char),
    meanings: split(meanings, '\n'),
    onReadings: split(on),
    kunReadings: split(kun),
    grade: numberOrNull(grade),
    strokeCount: Number(strokeCount),
  };
}
