/**
 * The steps that a pattern's shape is made of. They move by characters and ask the tokens what
 * those are, so ことがある is found whether the analyser gave one set phrase or three words.
 */
import type { FormName } from '../token';
import type { PlacedToken, Sentence } from './sentence';

export interface Step {
  /** Each place where the step can end if it starts `at`. */
  ends(sentence: Sentence, at: number): number[];
  /** Which of its characters are the pattern itself, rather than the word that it hangs on. */
  claims: 'all' | 'first' | 'last' | 'none';
  /** A sentence that holds none of these need not be searched. */
  needs?: readonly string[];
}

/** A string stands for `spelled(string)`. */
export type Shape = readonly (Step | string)[];
export type Pattern = readonly [name: string, explanation: string, ...Shape[]];
export type Test = (token: PlacedToken) => boolean;

/** One of the spellings between bars. An empty one makes the step optional. */
function spelled(spellings: string): Step {
  const options = spellings.split('|');
  return {
    claims: 'all',
    needs: options,
    ends: ({ text }, at) =>
      options
        .filter(option => text.startsWith(option, at))
        .map(option => at + option.length),
  };
}

/** One of the spellings, and the rest of the token that it runs into. */
export function starting(spellings: string, test: Test = () => true): Step {
  const { ends, needs } = spelled(spellings);
  return {
    claims: 'all',
    needs,
    ends: (sentence, at) =>
      ends(sentence, at).flatMap(end => {
        const token = sentence.tokenAt[end - 1];
        return token && test(token) ? token.end : [];
      }),
  };
}

/** The word at the start of a set phrase that the dictionary lists with it: the した of したほうがいい. */
export function opening(spellings: string): Step {
  const { ends } = spelled(spellings);
  return {
    claims: 'none',
    ends(sentence, at) {
      const token = sentence.tokenAt[at];
      return token?.start === at
        ? ends(sentence, at).filter(end => end < token.stemEnd)
        : [];
    },
  };
}

/** One whole token. */
export function whole(test: Test, claims: Step['claims'] = 'none'): Step {
  return {
    claims,
    ends({ tokenAt }, at) {
      const token = tokenAt[at];
      return token?.start === at && test(token) ? [token.end] : [];
    },
  };
}

/** A particle, and not a word that only sounds like one. */
export function particle(spellings: string): Step {
  const { ends, needs } = spelled(spellings);
  return {
    claims: 'all',
    needs,
    ends(sentence, at) {
      const token = sentence.tokenAt[at];
      const fits =
        token?.kind === 'particle' || token?.wordClass === 'particle';
      return fits && token.start === at ? ends(sentence, at) : [];
    },
  };
}

/** A word in any conjugation, alone or as the end of a set phrase. If it starts with a kanji, that is one of `kanji`. */
export function word(reading: string, kanji = ''): Step {
  const initial = new RegExp(`[ぁ-ん${kanji}]`);
  return {
    claims: 'first',
    ends({ text, tokenAt }, at) {
      const token = tokenAt[at];
      if (!token?.lemmaReading.endsWith(reading) || !initial.test(text[at])) {
        return [];
      }
      const isAlone = token.lemmaReading === reading;
      const fits = isAlone
        ? at === token.start
        : at > token.start && at <= token.stemEnd;
      return fits ? [token.end] : [];
    },
  };
}

const phraseClasses = ['verb', 'iAdjective', 'expression', 'auxiliary'];

/** Whether the kana from `start` to `end` can be `form`, at the end of a word or inside a set phrase. */
function conjugates(
  { text, tokenAt }: Sentence,
  start: number,
  end: number,
  form: FormName,
): boolean {
  const token = tokenAt[end - 1];
  if (!token || end === token.end) {
    return token?.lastForm === form;
  }
  // Only ん and い voice an ending, so the で of どうでもいい is not a て-form.
  const wronglyVoiced = /(?:なん|[^んい])[でだじ]$/.test(
    text.slice(token.start, start + 1),
  );
  return (
    start > token.start &&
    phraseClasses.includes(token.wordClass) &&
    !wronglyVoiced
  );
}

/**
 * A word up to one of the spellings, which ends it or lies inside a set phrase (やって|みる).
 * A short spelling names its `form`, so that the で of 読んで is not the で of 電車で.
 */
export function ending(spellings: string, form?: FormName): Step {
  const { ends: spelledEnds, needs } = spelled(spellings);
  return {
    claims: 'last',
    needs,
    ends(sentence, at) {
      const { tokenAt } = sentence;
      const ends: number[] = [];
      for (
        let start = at;
        tokenAt[at] && tokenAt[start] === tokenAt[at];
        start++
      ) {
        for (const end of spelledEnds(sentence, start)) {
          const last = tokenAt[end - 1];
          const isWhole = last && (end === last.end || end <= last.stemEnd);
          if (isWhole && (!form || conjugates(sentence, start, end, form))) {
            ends.push(end);
          }
        }
      }
      return ends;
    },
  };
}

export function toStep(step: Step | string): Step {
  return typeof step === 'string' ? spelled(step) : step;
}

/** Claims as the first does. */
export function either(...choices: Shape): Step {
  const steps = choices.map(toStep);
  return {
    claims: steps[0].claims,
    ends: (sentence, at) => steps.flatMap(step => step.ends(sentence, at)),
  };
}

/** A condition on a place, which takes up no characters. */
export function where(
  holds: (sentence: Sentence, at: number) => boolean,
): Step {
  return {
    claims: 'none',
    ends: (sentence, at) => (holds(sentence, at) ? [at] : []),
  };
}

export function before(...choices: Shape): Step {
  const { ends } = either(...choices);
  return where((sentence, at) => ends(sentence, at).length > 0);
}

export function notBefore(...choices: Shape): Step {
  const { ends } = either(...choices);
  return where((sentence, at) => ends(sentence, at).length === 0);
}
