/** Gathers EDICT's lines and the common names into entries, each with one lemma and reading. */
import { normalise } from '@surayomi/japanese/internals';
import { distinct, groupBy } from './collections';
import { wordId, type Entry, type Spelling } from './entry';
import { sourcePaths } from './paths';
import {
  firstSenseOf,
  parseSenses,
  readEdict,
  type Line,
} from './sources/edict';
import { readTsv } from './sources/tsv';

/** `headwords` says how often a corpus names a word by each spelling and reading. */
export function collectEntries(headwords: Map<string, number>): Entry[] {
  const words = entriesFrom(readEdict(), headwords);
  return words.concat(namesBeside(words));
}

export function entriesFrom(
  lines: Line[],
  headwords: Map<string, number>,
): Entry[] {
  const groups = [...groupBy(lines, firstSenseOf).values()].flatMap(
    splitUnrelated,
  );
  const uses = (line: Line): number =>
    headwords.get(wordId(line.written, line.reading)) ?? 0;
  for (const group of groups) {
    const hasCommonReading = ({ reading }: Line): boolean =>
      group.some(line => line.common && line.reading === reading);
    group.sort(
      (a, b) =>
        Number(a.written === a.kana) - Number(b.written === b.kana) ||
        Number(b.common) - Number(a.common) ||
        Number(hasCommonReading(b)) - Number(hasCommonReading(a)) ||
        a.oddness - b.oddness ||
        uses(b) - uses(a) ||
        standardness(b) - standardness(a),
    );
  }
  // The app names a word by lemma and reading alone, so homonyms such as the particle は and the cry は share an entry.
  const homonyms = groupBy(groups, ([first]) =>
    wordId(first.written, first.reading),
  );
  return [...homonyms.values()].map(alike =>
    entryOf(alike.sort((a, b) => prominence(b) - prominence(a)).flat()),
  );
}

/** Lines with the same first sense are one entry only if spellings or readings link them. */
function splitUnrelated(lines: Line[]): Line[][] {
  let groups: Line[][] = [];
  for (const line of lines) {
    const linked = groups.filter(group =>
      group.some(other => areLinked(other, line)),
    );
    groups = [
      ...groups.filter(group => !linked.includes(group)),
      [...linked.flat(), line],
    ];
  }
  return groups;
}

/** 如何 read どう has one sense and read いかが two, so they are two words though they open alike. */
function areLinked(a: Line, b: Line): boolean {
  const hasSeveral = (line: Line): boolean => line.senses.includes('(2)');
  return (
    sound(a) === sound(b) ||
    (a.written === b.written && hasSeveral(a) === hasSeveral(b))
  );
}

/** コンピューター and コンピュータ are one word, and so are ねえ and ねぇ. */
function sound({ reading }: Line): string {
  return reading
    .replace(/[・ー]/g, '')
    .replace(/[ぁぃぅぇぉ]/g, small =>
      String.fromCharCode(small.charCodeAt(0) + 1),
    );
}

/** Where nothing else decides: more kanji and full okurigana (取り扱い), and no digits, dots or katakana readings. */
function standardness({ written, kana, reading }: Line): number {
  const kanji = written.replace(/[^一-鿿々]/g, '').length;
  return (
    2 * kanji +
    written.length +
    Number(written.includes('々')) -
    9 * Number(/[０-９・]/.test(written)) -
    Number(kana !== reading)
  );
}

function prominence([{ common, senses }]: Line[]): number {
  return (
    4 * Number(common) +
    2 * Number(/^\(\S*(prt|cop)/.test(senses)) +
    senses.length / (senses.length + 1)
  );
}

function entryOf(lines: Line[]): Entry {
  const [{ written: lemma, reading }] = lines;
  const senses = distinct(lines.map(line => line.senses)).flatMap(parseSenses);
  return {
    id: wordId(lemma, reading),
    lemma,
    reading,
    lines,
    senses: distinct(senses, sense => sense.glosses.join()),
    spellings: distinct(lines.flatMap(spellingsOf), spelling =>
      wordId(spelling.written, spelling.reading),
    ),
    common: lines.some(line => line.common),
    nameRank: undefined,
    count: 0,
  };
}

function spellingsOf({
  written,
  kana,
  reading,
  common,
  oddness,
}: Line): Spelling[] {
  const spelling = (text: string, source: Spelling['source']): Spelling => ({
    written: text,
    reading,
    source,
    common,
    oddness,
    count: 0,
  });
  const spellings = [spelling(normalise(written)?.text ?? written, 'listed')];
  if (kana !== written) {
    spellings.push(spelling(kana, 'reading'));
  }
  if (reading !== kana) {
    spellings.push(spelling(reading, 'hiragana'));
  }
  return spellings;
}

/** Gives the names that are not words already. A word that is also a person's name (森) gains that sense. */
function namesBeside(words: Entry[]): Entry[] {
  const rows = readTsv(sourcePaths.names);
  const names = new Set(rows.map(([name]) => name));
  const taken = new Map<string, Entry>();
  for (const word of words) {
    for (const { written, reading, oddness } of word.spellings) {
      const id = names.has(written) && wordId(written, reading);
      if (
        id &&
        (id === word.id ||
          (!taken.has(id) &&
            (oddness === 0 || /^[ァ-ヴー]{3,}$/.test(written))))
      ) {
        taken.set(id, word);
      }
    }
  }
  return rows.flatMap(([written, reading, kinds, gloss], nameRank) => {
    const sense = {
      pos: ['n'],
      tags: kinds.split(','),
      glosses: gloss.split('/'),
    };
    const word = taken.get(wordId(written, reading));
    if (word) {
      if (kinds !== 'place' && word.lemma === written) {
        word.senses.push(sense);
      }
      return [];
    }
    const kana = /^[ぁ-ー]+$/.test(written) ? written : reading;
    const name = {
      ...entryOf([
        { written, kana, reading, common: false, oddness: 0, senses: '' },
      ]),
      senses: [sense],
      nameRank,
    };
    taken.set(name.id, name);
    return name;
  });
}
