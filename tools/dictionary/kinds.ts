/** Says what part of speech an entry is, and what kind of token it makes. */
import type { TokenKind, WordClass } from '@surayomi/japanese';
import { KANJI_NUMERALS, particles } from '@surayomi/japanese/internals';
import { nameKindOf, type Entry } from './entry';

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

export function wordClassOf(entry: Entry): WordClass {
  const [{ pos }] = entry.senses;
  if (nameKindOf(entry)) {
    return 'name';
  }
  if (pos[0] === 'exp' && pos.includes('int')) {
    return 'interjection';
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
      /\d|^.?[十百千]$/.test(written) ||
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
