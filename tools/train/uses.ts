/** Finds the spelling that each annotated word uses, to count them and to rewrite sentences in kana. */
import { wordId } from '../dictionary/entry';
import { groupBy } from '../dictionary/collections';
import type { Key } from '../dictionary/lexicon/keys';
import type { Count } from '../dictionary/sources/figures';
import type { Candidate, Proposer } from './candidates';
import type { Sentence } from './corpus';
import { faultOf, isTelling } from './faults';

export interface Use {
  start: number;
  key: Key;
}

/** Breaks ties between faultless matches: the longest, spelt as listed, then the best known. */
function preference({ end, quirk, word }: Candidate): number {
  const isMain = word?.spelling.written === word?.entry.lemma;
  return (
    16 * end -
    8 * Number(quirk > 0) +
    4 * Number(word?.spelling.common) +
    2 * Number(!word?.state) +
    Number(isMain)
  );
}

/** A word that no match can stand for loses its entry, so that it teaches nothing wrong. */
export function findUses(sentence: Sentence, proposer: Proposer): Use[] {
  const at = proposer.anywhere(sentence.text);
  const uses: Use[] = [];
  let done = 0;
  for (const word of sentence.words) {
    const matches = isTelling(sentence, word) ? at(word.start) : [];
    if (
      word.entry &&
      !matches.some(match => match.word?.entry === word.entry)
    ) {
      word.entry = undefined;
    } else if (word.start >= done) {
      const [best] = matches
        .filter(match =>
          word.entry
            ? match.word?.entry === word.entry || match.end > word.end
            : match.end >= word.end,
        )
        .map(match => ({ match, fault: faultOf(sentence, match) }))
        .sort(
          (a, b) =>
            a.fault - b.fault || preference(b.match) - preference(a.match),
        );
      if (best?.match.word && best.fault <= 0) {
        uses.push({ start: word.start, key: best.match.word });
        done = best.match.end;
      }
    }
  }
  return uses;
}

export function countUses(uses: Use[]): Count[] {
  return [...groupBy(uses, use => use.key.spelling)].map(
    ([{ written, reading }, alike]) => ({
      word: alike[0].key.entry.id,
      spelling: wordId(written, reading),
      count: alike.length,
    }),
  );
}

/** The sentence with these uses spelt out in hiragana, as beginners' and children's texts have them. */
export function inKana(sentence: Sentence, uses: Use[]): Sentence {
  let { text, words } = sentence;
  for (const { start, key } of uses.toReversed()) {
    if (!text.startsWith(key.text, start)) {
      continue;
    }
    const end = start + key.text.length;
    const moved = (offset: number): number =>
      offset > start
        ? Math.max(offset, end) + key.reading.length - key.text.length
        : offset;
    text = text.slice(0, start) + key.reading + text.slice(end);
    words = words
      .filter(word => word.start <= start || word.start >= end)
      .map(word => ({
        ...word,
        start: moved(word.start),
        end: moved(word.end),
        entry: word.start === start ? key.entry : word.entry,
      }));
  }
  return { ...sentence, text, words };
}
