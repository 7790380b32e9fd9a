/**
 * Japanese conjugation as data. A stem starts in a state; each rule reads some kana, names the
 * forms that they add, and leads to another state or to an exit, where the word may end.
 */
import type { FormName } from '../token';
import { adjectives, copulas } from './adjectives';
import { verbEndings } from './verbEndings';
import { verbs } from './verbs';

/** The shapes that a finished word can have. They decide what is likely to follow it. */
export const exits = [
  'PLAIN',
  'CLIPPED',
  'POLITE',
  'PAST',
  'TE',
  'TEWA',
  'UNLESS',
  'STEM',
  'IF',
  'LET_US',
  'ORDER',
  'LIST',
  'WITHOUT',
  'ADJECTIVE',
  'ADVERB',
  'ROOT',
  'BEFORE_NOUN',
  'NOUN',
  'SEEMING',
] as const;
export type Exit = (typeof exits)[number];

/** The characters that must follow some exits: すんの, 行かなあかん. Otherwise みん and みな would be 見る. */
export const followers: Partial<Record<string, string>> = {
  CLIPPED: 'のなだじでかねぞ',
  UNLESS: 'あア',
} satisfies Partial<Record<Exit, string>>;

export type Rule = readonly [kana: string, next: string, ...forms: FormName[]];

export const rules = { ...verbs, ...verbEndings, ...adjectives, ...copulas };
export type State = keyof typeof rules;

/** The lexicon stores a state as its place in this list. The first stands for no conjugation. */
export const states = [undefined, ...(Object.keys(rules) as State[])];
