/** Finds the spelling that each annotated word uses, and counts them. */
import { isKana } from '@surayomi/japanese';
import { groupBy } from '../dictionary/collections';
import { isUsuallyKana, wordId, type Entry } from '../dictionary/entry';
import type { Key } from '../dictionary/lexicon/keys';
import type { Count } from '../dictionary/sources/figures';
import type { Candidate, Proposer } from './candidates';
import type { GoldWord, Sentence } from './corpus';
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
    4 * Number(word?.spelling.common) -
    Number(word?.script === 'voiced') / 2 -
    (Number(word?.surprise) || 0) / 100 +
    2 * Number(!word?.state) +
    Number(isMain)
  );
}

/**
 * The corpus files variants under one headword (んだ under のだ) that are entries of their own here.
 * A word that no match can stand for has no entry, so that it teaches nothing wrong.
 */
function entryAsWritten(
  { text }: Sentence,
  word: GoldWord,
  matches: Candidate[],
): Entry | undefined {
  const own = matches.filter(match => match.word?.entry === word.entry);
  if (own.some(match => match.end >= word.end)) {
    return word.entry;
  }
  const inKana = isKana(text.slice(word.start, word.end));
  const [variant] = matches
    .filter(
      ({ end, word: key }) =>
        end === word.end &&
        key &&
        (inKana
          ? !key.state &&
            (key.spelling.source === 'listed' || isUsuallyKana(key.entry))
          : own.length === 0),
    )
    .sort((a, b) => preference(b) - preference(a));
  return (variant ?? own[0])?.word?.entry;
}

/** Also settles the entry of each of the sentence's words. */
export function findUses(sentence: Sentence, proposer: Proposer): Use[] {
  const at = proposer.anywhere(sentence.text);
  const uses: Use[] = [];
  let done = 0;
  for (const word of sentence.words) {
    const matches = isTelling(sentence, word) ? at(word.start) : [];
    word.entry &&= entryAsWritten(sentence, word, matches);
    if (word.start >= done && isTelling(sentence, word)) {
      const [best] = matches
        .filter(match =>
          word.entry
            ? match.word?.entry === word.entry || match.end > word.end
            : match.end >= word.end,
        )
        .map(match => ({ match, fault: faultOf(sentence, match, proposer) }))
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
