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

/** る is clipped to ん only before these: すんの, ふざけんな. Otherwise みん would be 見る. */
export const AFTER_CLIPPED = 'のなだじでかねぞ';

export type Rule = readonly [kana: string, next: string, ...forms: FormName[]];

export const rules = { ...verbs, ...verbEndings, ...adjectives, ...copulas };
export type State = keyof typeof rules;

/** The lexicon stores a state as its place in this list. The first stands for no conjugation. */
export const states = [undefined, ...(Object.keys(rules) as State[])];
