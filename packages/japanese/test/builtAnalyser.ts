/** The real analyser on the built lexicon, and a short way to write what it should give. */
import { readFileSync } from 'node:fs';
import { dictionaryPaths } from '../../../tools/dictionary/paths';
import { loadAnalyser, type Hints } from '../src';

export const lexiconBytes = readFileSync(dictionaryPaths.lexicon);
export const analyser = loadAnalyser(lexiconBytes);

/** The rows of a table, each as its cells, which spaces part. */
export function rows(table: string) {
  return table
    .trim()
    .split('\n')
    .map(row => row.trim().split(/ +/));
}

/** The token that covers the start of the [bracketed] part of a phrase. */
export function tapped(marked: string, hints?: Hints) {
  const offset = marked.indexOf('[');
  const tokens = analyser.analyse(marked.replace(/[[\]]/g, ''), hints);
  return tokens.filter(token => token.offset <= offset).at(-1)!;
}

export function bracketed(marked: string) {
  return marked.split(/[[\]]/)[1];
}

export function cuts(phrase: string, hints?: Hints) {
  return analyser
    .analyse(phrase, hints)
    .map(token => token.surface)
    .join('|');
}
