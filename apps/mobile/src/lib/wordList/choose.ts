/** Decides which dictionary entry an item of a word list means, or that only the learner can tell. */
import { isKana, toHiragana } from '@surayomi/japanese';

import type { Item } from './cell';

interface Entry {
  /** Ids run from the commonest entry. */
  id: number;
  rank: number | null;
  lemma: string;
  headword: string;
  senses: readonly { pos: readonly string[] }[];
}

export interface Candidate<E extends Entry = Entry> {
  entry: E;
  /** The ways to read the item if it is this entry, in hiragana. */
  readings: readonly string[];
}

/** How many times further down the dictionary a rival must stand to be passed over. 日 is ひ, but 方 may be ほう or かた. */
const SPELLING_LEAD = 5;
/** By sound alone it must be out of sight. わたし is 私, but あめ may be 雨 or 飴. */
const SOUND_LEAD = 200;

const attaches = /^(?:suf|pref|ctr|n-suf|n-pref)$/;
const follows = /^(?:prt|aux.*)$/;

function fitsUse({ senses }: Entry, { isAffix }: Item): boolean {
  const uses = senses.flatMap(sense => sense.pos);
  return isAffix
    ? uses.some(pos => attaches.test(pos) || follows.test(pos))
    : uses.some(pos => !attaches.test(pos));
}

/** Narrows the entries, unless that would leave only rare ones where there was a common one. */
function prefer<E extends Entry>(
  entries: E[],
  test: (entry: E) => boolean,
): E[] {
  const kept = entries.filter(test);
  return kept[0] === entries[0] || kept.some(entry => entry.rank !== null)
    ? kept
    : entries;
}

function clearLeader<E extends Entry>(
  [first, rival]: E[],
  lead: number,
): E | null {
  const leads =
    !rival ||
    rival.id >= first.id * lead ||
    (first.rank !== null && rival.rank === null);
  return leads ? first : null;
}

/** Takes candidates with the commonest first. Null when several fit, or none fits the reading given. */
export function choose<E extends Entry>(
  item: Item,
  candidates: readonly Candidate<E>[],
): E | null {
  const { written } = item;
  const inKana = isKana(written);
  const fitting = candidates
    .filter(
      ({ readings }) =>
        inKana ||
        item.readings.length === 0 ||
        readings.some(reading => item.readings.includes(reading)),
    )
    .map(({ entry }) => entry);
  if (fitting.length <= 1) {
    return fitting[0] ?? null;
  }

  const isSpelledSo = (entry: E): boolean =>
    entry.headword === written || entry.lemma === written;
  const isHiragana = inKana && written === toHiragana(written);
  // さん needs no tilde to be the title rather than 酸.
  const entries = prefer(
    fitting,
    entry =>
      fitsUse(entry, item) ||
      (isHiragana && !item.isAffix && isSpelledSo(entry)),
  );
  // Any word can be put in hiragana, so there the spelling counts only for the commonest.
  const spelled =
    isHiragana && !isSpelledSo(entries[0])
      ? entries
      : prefer(entries, isSpelledSo);
  const bySound = inKana && !isSpelledSo(spelled[0]);
  return clearLeader(spelled, bySound ? SOUND_LEAD : SPELLING_LEAD);
}
