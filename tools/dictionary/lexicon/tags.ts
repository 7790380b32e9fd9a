/**
 * Describes how a word looks to its neighbours: its head to the word before, its tail to the word
 * after. Each is a list of tags from broad to narrow, and every pair of tags has a weight.
 */
import { isKanji } from '@surayomi/japanese';
import type { Exit, Run } from '@surayomi/japanese/internals';
import { nameKindOf } from '../entry';
import type { Key } from './keys';
import { leaningTags } from './leanings';

/** Tags joined by spaces. */
export type Side = string;

const has = ({ entry }: Key, ...codes: string[]): boolean =>
  entry.senses.some(sense => sense.pos.some(code => codes.includes(code)));

/** Words met this often get a tag of their own. Lone kanji need one soonest, since context picks their reading. */
function ownTag({ entry, spelling, wordClass }: Key): string {
  const isLoneKanji = isKanji(spelling.written);
  const isPlainNoun =
    wordClass === 'noun' || wordClass === 'name' || wordClass === 'naAdjective';
  const frequent = isLoneKanji
    ? spelling.count >= 10
    : entry.count >= (isPlainNoun ? 250 : 70) &&
      (spelling.count > 2 || spelling.written === entry.reading);
  const tag = `${entry.lemma}/${spelling.reading}`;
  return frequent || (entry.common && leaningTags.has(tag)) ? ` ${tag}` : '';
}

function shapeOf(
  key: Key,
  edge: string,
  roles: Record<string, string[]>,
): string {
  const { wordClass, script, entry } = key;
  if (wordClass === 'name') {
    return `${nameKindOf(entry)}/${script}`;
  }
  // A set phrase meets its neighbour with its outer word, which is often a particle.
  if (entry.senses[0].pos.includes('exp') && /[ぁ-ん]/.test(edge)) {
    return `phrase/${'にとのでをがかもはてなだらばうるいたすおご'.includes(edge) ? edge : ''}`;
  }
  const played = Object.keys(roles).filter(role => has(key, ...roles[role]));
  return [wordClass, script, ...played].join('/');
}

const headRoles = { suffix: ['suf', 'n-suf', 'aux-v'], counter: ['ctr'] };
const tailRoles = {
  prefix: ['pref', 'n-pref'],
  suru: ['vs'],
  adverb: ['adv', 'adv-to'],
  na: ['adj-na'],
};

export function headOf(key: Key): Side {
  const takesObject =
    key.wordClass === 'verb' && key.entry.senses[0].pos.includes('vt');
  return `${key.wordClass} ~${key.script} ${shapeOf(key, key.text[0], headRoles)}${takesObject ? '/transitive' : ''}${ownTag(key)}`;
}

export function tailOf(key: Key): Side {
  // 数, 何 and 幾 take counters as numbers do.
  const broad =
    /^[数何幾][十百千万億]*$/.test(key.text) &&
    key.reading !== 'なに' &&
    key.reading !== 'かず'
      ? 'numeral'
      : key.wordClass;
  const unit = /^[\d一二三四五六七八九十]+([月時])$/.exec(key.text)?.[1];
  return `${broad} ~${key.script} ${shapeOf(key, key.text.slice(-1), tailRoles)}${unit ? ` counted/${unit}` : ''}${ownTag(key)}`;
}

const endsClause: Exit[] = ['PLAIN', 'CLIPPED', 'POLITE', 'PAST', 'ADJECTIVE'];
const exitTags: Partial<Record<Exit, Side>> = {
  CLIPPED: 'PLAIN CLIPPED',
  UNLESS: 'TEWA UNLESS',
};

export function exitSide(exit: Exit): Side {
  return `${endsClause.includes(exit) ? 'predicate' : 'conjugated'} ${exitTags[exit] ?? exit}`;
}

const runTags: Partial<Record<string, Side>> = {
  space: 'punctuation comma',
  latin: 'noun ~katakana noun/katakana latin',
  shortKatakana: 'name ~katakana given/katakana katakana',
  longKatakana: 'noun ~katakana noun/katakana katakana',
  digits: 'numeral counting digits',
  number: 'numeral counting number',
  loneKanji: 'noun ~on noun/on loneKanji',
  kanjiName: 'name ~kanji surname/kanji',
  kanaName: 'name ~hiragana surname/kanji kanaName',
  stray: 'noun stray',
};

export function runSide({ kind, name }: Run): Side {
  return runTags[name] ?? `${kind} ${name}`;
}

export function pairFeature(tailTag: string, headTag: string): string {
  return `pair ${tailTag} ${headTag}`;
}
