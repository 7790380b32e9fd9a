/** A sentence as the grammar matcher sees it: its characters, each tied to its token. */
import type { FormName, AnalysedToken } from '../token';

export interface PlacedToken extends AnalysedToken {
  start: number;
  end: number;
  /** Where it stops reading like its dictionary form. */
  stemEnd: number;
  /** Its conjugations, without those that only name a register. */
  grammar: FormName[];
  lastForm: FormName | undefined;
  /** In subtitles a space stands for a full stop. */
  beforeSpace: boolean;
}

/** Spaces are left out, since beginners' texts put them inside patterns. */
export interface Sentence {
  text: string;
  tokens: PlacedToken[];
  /** By place in `text`. */
  tokenAt: (PlacedToken | undefined)[];
}

const registers: readonly FormName[] = ['casual', 'literary', 'kansai'];

function endingLength({ reading, lemmaReading, forms }: AnalysedToken): number {
  let shared = 0;
  while (shared < reading.length && reading[shared] === lemmaReading[shared]) {
    shared++;
  }
  return forms.length === 0 ? 0 : reading.length - shared;
}

function place(
  token: AnalysedToken,
  start: number,
  next?: AnalysedToken,
): PlacedToken {
  const end = start + token.surface.trim().length;
  const grammar = token.forms.filter(form => !registers.includes(form));
  return {
    ...token,
    start,
    end,
    stemEnd: end - endingLength(token),
    grammar,
    lastForm: grammar.at(-1),
    beforeSpace: /^\s/.test(next?.surface ?? ''),
  };
}

export function sentenceOf(tokens: readonly AnalysedToken[]): Sentence {
  const sentence: Sentence = { text: '', tokens: [], tokenAt: [] };
  tokens.forEach((token, index) => {
    const placed = place(token, sentence.text.length, tokens[index + 1]);
    if (placed.end > placed.start) {
      sentence.text += token.surface.trim();
      sentence.tokens.push(placed);
      sentence.tokenAt.length = placed.end;
      sentence.tokenAt.fill(placed, placed.start);
    }
  });
  return sentence;
}
