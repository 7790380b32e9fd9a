/** Decides which dictionary entry an item of a word list means, or that only the learner can tell. */
import { isKana, toHiragana } from '@surayomi/japanese';

import { hasJapanese } from '../text/script';
import type { Item } from './cell';

interface Entry {
  /** Ids run from the commonest entry. */
  id: number;
  rank: number | null;
  lemma: string;
  reading: string;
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
/** Less will do over a word that hardly anyone would list in kana. せんせい is 先生, not 専制. */
const RARE_RIVAL = { from: 12_000, lead: 20 };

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

function chooseBySpelling<E extends Entry>(item: Item, entries: E[]): E | null {
  const used = prefer(entries, entry => fitsUse(entry, item));
  const spelled = prefer(used, ({ headword, lemma }) =>
    [headword, lemma].includes(item.written),
  );
  return clearLeader(spelled, SPELLING_LEAD);
}

function chooseForKana<E extends Entry>(item: Item, entries: E[]): E | null {
  const { written, isAffix } = item;
  const sound = toHiragana(written);
  // The first kana tells the script, and still does when the rest is conjugated.
  const isSpelledSo = ({ headword }: E): boolean =>
    isKana(headword) && headword[0] === written[0];

  // 一つ can be read いつ, but nobody would list it so.
  const usual = prefer(entries, entry => entry.reading === sound);
  // さん needs no tilde to be the title rather than 酸.
  const used = prefer(
    usual,
    entry => fitsUse(entry, item) || (!isAffix && isSpelledSo(entry)),
  );
  // Any word can be put in hiragana, so there the spelling counts only for the commonest.
  const likely =
    written === sound && !isSpelledSo(used[0])
      ? used
      : prefer(used, isSpelledSo);

  if (isSpelledSo(likely[0])) {
    return clearLeader(likely, SPELLING_LEAD);
  }
  const hasRareRival = likely[1]?.id >= RARE_RIVAL.from;
  return clearLeader(likely, hasRareRival ? RARE_RIVAL.lead : SOUND_LEAD);
}

/** Takes candidates with the commonest first. Null when several fit, or none fits the reading given. */
export function choose<E extends Entry>(
  item: Item,
  candidates: readonly Candidate<E>[],
): E | null {
  const inKana = isKana(item.written);
  const anyReading =
    inKana || !hasJapanese(item.written) || item.readings.length === 0;
  const fitting = candidates
    .filter(
      ({ readings }) =>
        anyReading || readings.some(reading => item.readings.includes(reading)),
    )
    .map(({ entry }) => entry);
  if (fitting.length <= 1) {
    return fitting[0] ?? null;
  }
  return (inKana ? chooseForKana : chooseBySpelling)(item, fitting);
}
