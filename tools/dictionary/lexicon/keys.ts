/** Lists the lexicon's keys: every spelling of every entry, or its stems where it conjugates. */
import { isKana, type TokenKind, type WordClass } from '@surayomi/japanese';
import { conjugates, stemsOf, type State } from '@surayomi/japanese/internals';
import { distinct } from '../collections';
import { isUsuallyKana, type Entry, type Spelling } from '../entry';
import { kindOf, wordClassOf } from '../kinds';
import type { KanjiReadings } from './kanjiReadings';
import { scriptOf, type Script } from './scripts';
import { unlistedSpellings } from './unlisted';

export interface Key {
  text: string;
  reading: string;
  state: State | undefined;
  wordClass: WordClass;
  kind: TokenKind;
  entry: Entry;
  spelling: Spelling;
  script: Script;
  /** How unusual its reading is for its kanji. */
  surprise: string;
  /** How strongly longer words speak for another reading. */
  doubt: number;
}

/** Whether any text would write the word so. Nobody spells out a long technical term in kana. */
function isPlausible(entry: Entry, { written, source }: Spelling): boolean {
  if (source === 'listed') {
    // Stray letters and symbols, and English that happens to be listed, are not words of the text.
    return (
      /[ぁ-ゖァ-ヺ㐀-鿿]|[A-Z].*[A-Z\d]|\d[A-Z]/.test(written) &&
      !/^[ァ-ヺ]$/.test(written)
    );
  }
  if (entry.nameRank !== undefined) {
    return entry.nameRank < 3000 && written.length > 2;
  }
  const isEveryday = entry.common || entry.count > 0;
  if (source === 'hiragana') {
    return isEveryday;
  }
  const longest = isUsuallyKana(entry)
    ? Infinity
    : entry.senses[0].pos.join() === 'n'
      ? 5
      : 7;
  return isEveryday || written.length <= longest;
}

/** Short kana would match these rare words everywhere, so they are offered only as alternatives. */
export function isFarFetched({ entry, spelling, text }: Key): boolean {
  if (spelling.count > 0 || !isKana(text)) {
    return false;
  }
  const expectsKana =
    spelling.source === 'listed' ||
    (spelling.source === 'reading' && isUsuallyKana(entry));
  const isKnown = entry.count > 0 || spelling.common;
  return spelling.written.length === 1
    ? !(isKnown && (expectsKana || entry.count > 9))
    : !isKnown && !expectsKana && text.length <= 2;
}

/** `moreSpellings` gives those to add to what an entry lists. */
export function keysOf(
  entries: Entry[],
  kanji: KanjiReadings,
  moreSpellings = unlistedSpellings,
): Key[] {
  const keys: Key[] = [];
  for (const entry of entries) {
    for (const spelling of entry.spellings.concat(
      moreSpellings(entry, kanji),
    )) {
      if (isPlausible(entry, spelling)) {
        keys.push(...spellingKeys(entry, spelling, kanji));
      }
    }
  }
  return keys;
}

function spellingKeys(
  entry: Entry,
  spelling: Spelling,
  kanji: KanjiReadings,
): Key[] {
  const { written, reading } = spelling;
  const kind = kindOf(entry, written);
  if (kind === 'numeral') {
    return [];
  }
  const whole: Key = {
    text: written,
    reading,
    state: undefined,
    wordClass: kind === 'particle' ? kind : wordClassOf(entry),
    kind,
    entry,
    spelling,
    script: scriptOf(entry, spelling, kanji),
    surprise: kanji.surprise(written, reading, kind === 'name'),
    doubt: kanji.compounds.doubt(written, reading),
  };
  const codes = distinct(entry.senses.flatMap(sense => sense.pos));
  const stems = distinct(
    codes.flatMap(code => stemsOf(written, reading, code)),
    stem => stem.written + stem.state,
  ).map(({ written: text, ...stem }): Key => ({
    ...whole,
    ...stem,
    text,
    kind: 'word',
  }));
  const mainCode = entry.senses[0].pos.find(conjugates);
  return mainCode && stemsOf(written, reading, mainCode).length > 0
    ? stems
    : [whole, ...stems];
}
