/** Finds the word inside an item that the dictionary lacks as written: 食べます, 勉強する, 静かな, お名前. */
import type { AnalysedToken, Analyser, Word } from '@surayomi/japanese';

import { wordOf } from '../reading/shownToken';

export interface BaseWord extends Word {
  /** How the item is read as this word, with and without what surrounds it. */
  readings: string[];
}

const LONGEST_ITEM = 20;
const TRAILING = new Set(['為る', 'だ', 'です']);

/** Every word that it could be. None for a phrase of several words, which says little about each. */
export function baseWords(analyser: Analyser, written: string): BaseWord[] {
  const tokens = written.length > LONGEST_ITEM ? [] : analyser.analyse(written);
  const at =
    tokens.length > 1 && /^[おご御を]$/.test(tokens[0].surface) ? 1 : 0;
  const [core, ...after] = tokens.slice(at);
  const trails = (token: AnalysedToken): boolean =>
    /^[をなにのと]$/.test(token.surface) || TRAILING.has(token.lemma);
  if (core?.kind !== 'word' || !after.every(trails)) {
    return [];
  }
  const [lead, tail] = [tokens.slice(0, at), after].map(part =>
    part.map(token => token.reading).join(''),
  );
  const possible = analyser
    .alternatives(written, core.offset)
    .filter(token => token.kind === 'word' && token.surface === core.surface)
    .filter(token => token.forms.length > 0 || token.surface !== written);
  // A list that has 続けます means 続ける, not the potential of 続く.
  const fewestForms = Math.min(...possible.map(token => token.forms.length));
  return possible
    .filter(token => token.forms.length === fewestForms)
    .map(token => ({
      ...wordOf(token),
      readings: [
        token.reading,
        lead + token.reading + tail,
        token.lemmaReading,
      ],
    }));
}
