/** Lists the lexicon's keys: every spelling of every entry, or its stems where it conjugates. */
import { isKana, type TokenKind, type WordClass } from '@surayomi/japanese';
import {
  conjugates,
  KANJI_NUMERALS,
  particles,
  stemsOf,
  type State,
} from '@surayomi/japanese/internals';
import type { KanjiEntry } from '../../../apps/mobile/src/db/dictionary/dictionary';
import { distinct } from '../collections';
import { isUsuallyKana, nameKindOf, type Entry, type Spelling } from '../entry';
import { createScriptOf, type Script } from './scripts';

export interface Key {
  text: string;
  reading: string;
  state: State | undefined;
  wordClass: WordClass;
  kind: TokenKind;
  entry: Entry;
  spelling: Spelling;
  script: Script;
}

/** The first that any of a sense's parts of speech fits. */
const firstChoices: [RegExp, WordClass][] = [
  [/^cop$/, 'copula'],
  [/^prt$/, 'particle'],
  [/^pn$/, 'pronoun'],
];
const classesByCode: Partial<Record<string, WordClass>> = {
  n: 'noun',
  vs: 'noun',
  'adj-no': 'noun',
  'adj-f': 'noun',
  'adj-na': 'naAdjective',
  'adj-pn': 'adnominal',
  'adj-t': 'adverb',
  adv: 'adverb',
  'adv-to': 'adverb',
  conj: 'conjunction',
  int: 'interjection',
  aux: 'auxiliary',
  'aux-v': 'auxiliary',
  'aux-adj': 'auxiliary',
  pref: 'prefix',
  'n-pref': 'prefix',
  suf: 'suffix',
  'n-suf': 'suffix',
  ctr: 'counter',
  num: 'numeral',
  exp: 'expression',
  unc: 'other',
};

function wordClassOf(entry: Entry): WordClass {
  const [{ pos }] = entry.senses;
  if (nameKindOf(entry)) {
    return 'name';
  }
  const first = firstChoices.find(([pattern]) =>
    pos.some(code => pattern.test(code)),
  );
  return (
    first?.[1] ??
    classesByCode[pos[0]] ??
    (pos[0].startsWith('v') ? 'verb' : 'iAdjective')
  );
}

const onlyNumerals = new RegExp(`^[0-9０-９,${KANJI_NUMERALS}]+$`);

export function kindOf(entry: Entry, written: string): TokenKind {
  if (
    onlyNumerals.test(written) &&
    (written.length === 1 ||
      /\d/.test(written) ||
      entry.senses[0].pos.includes('num'))
  ) {
    return 'numeral';
  }
  const isGrammar = (code: string): boolean =>
    code === 'prt' || (entry.lemma === written && /^(exp|conj)$/.test(code));
  if (
    particles.has(written) &&
    entry.senses.some(sense => sense.pos.some(isGrammar))
  ) {
    return 'particle';
  }
  return nameKindOf(entry) ? 'name' : 'word';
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
  return (
    isEveryday ||
    written.length <= 6 ||
    entry.senses.some(({ pos, tags }) => pos[0] !== 'n' || tags.includes('uk'))
  );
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

export function keysOf(entries: Entry[], kanji: KanjiEntry[]): Key[] {
  const scriptOf = createScriptOf(kanji);
  const keys: Key[] = [];
  for (const entry of entries) {
    const codes = distinct(entry.senses.flatMap(sense => sense.pos));
    const mainCode = entry.senses[0].pos.find(conjugates);
    const wordClass = wordClassOf(entry);
    for (const spelling of entry.spellings) {
      const { written, reading } = spelling;
      const kind = kindOf(entry, written);
      if (kind === 'numeral' || !isPlausible(entry, spelling)) {
        continue;
      }
      const script = scriptOf(spelling);
      if (!mainCode || stemsOf(written, reading, mainCode).length === 0) {
        keys.push({
          text: written,
          reading,
          state: undefined,
          wordClass: kind === 'particle' ? kind : wordClass,
          kind,
          entry,
          spelling,
          script,
        });
      }
      for (const stem of distinct(
        codes.flatMap(code => stemsOf(written, reading, code)),
        one => one.written + one.state,
      )) {
        keys.push({
          text: stem.written,
          reading: stem.reading,
          state: stem.state,
          wordClass: stem.wordClass,
          kind: 'word',
          entry,
          spelling,
          script,
        });
      }
    }
  }
  return keys;
}
