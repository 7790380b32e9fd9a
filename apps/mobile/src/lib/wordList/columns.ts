/** Which columns of a word list hold the words and their readings. */
import { isKana } from '@surayomi/japanese';

import { itemsIn, plainCell, type Item } from './cell';
import type { Cells, Table } from './table';

export interface Columns {
  word: number;
  reading: number | null;
}

const SAMPLE_ROWS = 100;
const MOST_COLUMNS = 100;
const LONGEST_WORD = 10;

/** Rows from all through the list, since a course often opens with lessons in kana. */
function sampleColumns({ rows }: Table): string[][] {
  const step = Math.ceil(rows.length / SAMPLE_ROWS);
  const sample = rows.filter((_, at) => at % step === 0);
  const width = Math.max(...sample.map(row => row.length));
  return Array.from({ length: Math.min(width, MOST_COLUMNS) }, (_, column) =>
    sample.map(row => row[column] ?? ''),
  );
}

/** Each only once, so that a column of tags or parts of speech counts for little. */
function wordsAmong(cells: Cells): Item[] {
  const words = cells
    .filter(cell => !cell.includes('。'))
    .flatMap(cell => itemsIn(cell).slice(0, 1))
    .filter(item => item.written.length <= LONGEST_WORD);
  return [...new Map(words.map(item => [item.written, item])).values()];
}

/** Judged by what the columns hold, as headers are often missing and come in any language. */
export function findColumns(table: Table): Columns {
  const all = sampleColumns(table).map((cells, column) => ({
    column,
    words: wordsAmong(cells),
  }));
  const most = Math.max(...all.map(({ words }) => words.length));
  const likely = all.filter(({ words }) => words.length > most / 3);
  const spelled = likely.filter(
    ({ words }) =>
      words.filter(item => !isKana(item.written)).length > words.length / 5,
  );
  const fullest = Math.max(...spelled.map(({ words }) => words.length));
  const word = spelled.find(({ words }) => words.length > 0.7 * fullest);
  const reading =
    word &&
    likely.find(
      ({ column, words }) =>
        column !== word.column &&
        words.filter(item => item.readings.length > 0).length >
          0.8 * words.length,
    );
  return {
    word: (word ?? likely[0] ?? all[0]).column,
    reading: reading?.column ?? null,
  };
}

export interface ColumnInBrief {
  column: number;
  /** Empty without a header. */
  name: string;
  examples: string[];
}

/** The columns that hold anything. */
export function describeColumns(table: Table): ColumnInBrief[] {
  return sampleColumns(table)
    .map((cells, column) => ({
      column,
      name: plainCell(table.header[column] ?? ''),
      examples: cells
        .filter(Boolean)
        .slice(0, 3)
        .map(plainCell)
        .filter(Boolean),
    }))
    .filter(({ examples }) => examples.length > 0);
}

/** Lists leave the kanji column empty for a word that has only kana. */
export function itemsOfRow(row: Cells, { word, reading }: Columns): Item[] {
  const words = itemsIn(row[word] ?? '');
  const spoken = reading === null ? [] : itemsIn(row[reading] ?? '');
  const readings = spoken.flatMap(item => item.readings);
  return words.length === 0
    ? spoken
    : words.map(item => ({
        ...item,
        readings: [...new Set([...readings, ...item.readings])],
      }));
}
