/** Draws the level check's words from the dictionary. */
import type { DictEntry, Dictionary } from '../../db/dictionary/dictionary';
import { readStatuses } from '../../db/words/vocab';
import { yieldNow } from '../../lib/async/yielding';
import {
  isFairQuestion,
  levelOf,
  nextRank,
  type StartingPoint,
} from '../../lib/level/check';
import type { RankedAnswer } from '../../lib/level/estimate';
import type { Learner } from '../learner';

export interface CheckAnswer extends RankedAnswer {
  entry: DictEntry;
}

export interface Offer {
  /** The estimated vocabulary. */
  size: number;
  /** The least certain first, since those most need looking over. */
  entries: DictEntry[];
}

/** The fewest words to draw from, so that a second check asks others. */
const POOL = 12;
const RANKS_PER_STEP = 500;

/** `random` runs from 0 up to 1. */
export async function drawQuestion(
  dictionary: Pick<Dictionary, 'ranked'>,
  start: StartingPoint,
  answers: readonly CheckAnswer[],
  random: number,
): Promise<DictEntry> {
  const rank = nextRank(start, answers);
  const asked = new Set(answers.map(({ entry }) => entry.id));
  // Loanwords of equal frequency are ranked side by side, so the search may have to widen.
  for (let reach = POOL; ; reach *= 2) {
    const near = await dictionary.ranked(rank - reach, rank + reach);
    const pool = near.filter(
      entry => !asked.has(entry.id) && isFairQuestion(entry),
    );
    if (pool.length >= POOL) {
      return pool[Math.floor(random * pool.length)];
    }
  }
}

/** Words that the learner is learning, or has said they don't know, are never offered. */
export async function makeOffer(
  { dictionary, database }: Learner,
  start: StartingPoint,
  answers: readonly CheckAnswer[],
): Promise<Offer> {
  const { size, confidentRank } = levelOf(start, answers);
  const asked = new Set(answers.map(({ entry }) => entry.id));
  const entries: DictEntry[] = [];

  async function offer(list: DictEntry[]): Promise<void> {
    const statuses = await database.read(db => readStatuses(db, list));
    entries.push(...list.filter((_, at) => statuses[at] === 'unknown'));
    await yieldNow();
  }

  for (let last = confidentRank; last > 0; last -= RANKS_PER_STEP) {
    const band = await dictionary.ranked(last - RANKS_PER_STEP + 1, last);
    await offer(band.filter(entry => !asked.has(entry.id)).reverse());
  }
  await offer(answers.filter(({ known }) => known).map(({ entry }) => entry));
  return { size, entries };
}
