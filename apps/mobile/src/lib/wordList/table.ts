/** Reads a word list into rows and columns: plain lines, CSV, TSV or Anki's text export. */
import Papa from 'papaparse';

import { groupBy } from '../lists/groupBy';
import { hasJapanese } from '../text/script';

export type Cells = readonly string[];

export interface Table {
  /** Empty when the list has no header. */
  header: Cells;
  rows: Cells[];
}

export const MOST_ROWS = 50_000;

export class WordListRefusal extends Error {
  readonly reason: 'noJapanese' | 'tooManyRows';

  constructor(reason: WordListRefusal['reason']) {
    super(`Word list refused: ${reason}`);
    this.reason = reason;
  }
}

/** Anki's header lines, and the one that tells Excel the delimiter. */
const preamble = /^(?:\s*(?:#[a-z ]+:.*|sep=.)(?:\n|$))*/i;
/** By Anki's names for them. */
const DELIMITERS: Record<string, string> = {
  tab: '\t',
  comma: ',',
  semicolon: ';',
  pipe: '|',
};
/** Their commas and semicolons part no columns. */
const markup = /&#?\w+;|<[^<>\n]*>|\[[^[\]\n]*\]/g;
const SAMPLE_ROWS = 200;
const MOST_TITLE_ROWS = 10;

function parse(text: string, delimiter: string, preview: number): Cells[] {
  const options = { delimiter, preview, skipEmptyLines: 'greedy' } as const;
  const { data, errors } = Papa.parse<string[]>(text, options);
  // In a list typed by hand a quotation mark is only text, and must not swallow the rows below it.
  return errors.length === 0
    ? data
    : Papa.parse<string[]>(text, { ...options, quoteChar: '\0' }).data;
}

/**
 * The delimiter that cuts the most rows to one width, and of equals the first to occur. Papa's own
 * guess is thrown by a title row, and by the commas and semicolons between glosses.
 */
function guessDelimiter(text: string): string {
  const sample = text.slice(0, 50_000).replace(markup, '_');
  const [best] = Object.values(DELIMITERS)
    .map(delimiter => {
      const rows = parse(sample, delimiter, SAMPLE_ROWS);
      const cut = rows.filter(row => row.length > 1);
      const alike = [...groupBy(cut, row => row.length).values()];
      const isTabbed = delimiter === '\t' && cut.length > rows.length / 2;
      return {
        delimiter,
        fit: isTabbed
          ? Infinity
          : Math.max(0, ...alike.map(group => group.length)),
        firstAt: cut[0]?.[0].length ?? 0,
      };
    })
    .sort((a, b) => b.fit - a.fit || a.firstAt - b.firstAt);
  return best.delimiter;
}

function declaredDelimiter(text: string): string | undefined {
  const name =
    /^(?:#separator:|sep=)(.+)/im.exec(text)?.[1].toLowerCase() ?? '';
  return name.length === 1
    ? name
    : Object.entries(DELIMITERS).find(([known]) => known === name.trim())?.[1];
}

const japaneseHeadings = [
  /^(?:単語|語彙|言葉|語句|漢字|表記|表現|見出し語?|日本語|表面)$/,
  /^(?:読み方?|よみ(?:かた|がな)?|読み仮名|ふりがな|フリガナ|ひらがな|かな|カナ|仮名)$/,
  /^(?:意味|英語|英?訳|品詞|例文|裏面)$/,
];

/** 単語 or 意味 alone may be a word of the list, so a header in Japanese needs two such headings. */
function namesColumns(row: Cells): boolean {
  return (
    !row.some(hasJapanese) ||
    japaneseHeadings.filter(heading =>
      row.some(cell => heading.test(cell.trim())),
    ).length > 1
  );
}

function filled(row: Cells): Cells {
  return row.filter(cell => cell.trim() !== '');
}

/** The header's place, or -1. Only titles may stand above it, so that no word is dropped with them. */
function headerIndex(rows: readonly Cells[]): number {
  return rows
    .slice(0, MOST_TITLE_ROWS)
    .map(
      (row, at) =>
        namesColumns(row) &&
        rows
          .slice(0, at)
          .every(above => filled(above).length < filled(row).length),
    )
    .lastIndexOf(true);
}

/** Takes clean text. Throws a WordListRefusal for what cannot be a word list. */
export function readTable(text: string): Table {
  const body = text.replace(preamble, '');
  const delimiter = declaredDelimiter(text) ?? guessDelimiter(body);
  const all = parse(body, delimiter, 0);
  const headerAt = headerIndex(all);
  const isOneLineOfWords =
    all.length === 1 && filled(all[0]).every(hasJapanese);
  const rows = isOneLineOfWords
    ? filled(all[0]).map(cell => [cell])
    : all.slice(headerAt + 1);
  if (rows.length > MOST_ROWS) {
    throw new WordListRefusal('tooManyRows');
  }
  if (!rows.some(row => row.some(hasJapanese))) {
    throw new WordListRefusal('noJapanese');
  }
  return {
    header:
      all[headerAt] ?? /^#columns:(.*)/m.exec(text)?.[1].split(delimiter) ?? [],
    rows,
  };
}
