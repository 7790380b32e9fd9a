/** Matches the rows of a word list with the dictionary. */
import { toHiragana } from '@surayomi/japanese';

import type { DictEntry } from '../../db/dictionary/dictionary';
import { withEntries } from '../../db/study/vocabulary';
import { forEachYielding, yieldNow } from '../../lib/async/yielding';
import { chunks } from '../../lib/lists/chunks';
import { baseWords, type BaseWord } from '../../lib/wordList/baseWords';
import { plainCell, type Item } from '../../lib/wordList/cell';
import { choose, type Candidate } from '../../lib/wordList/choose';
import { itemsOfRow, type Columns } from '../../lib/wordList/columns';
import type { Table } from '../../lib/wordList/table';
import type { Watch } from '../analysis';
import type { Services } from '../services';

export interface Ambiguity extends Item {
  /** Tells it from the list's other items. */
  key: string;
  /** The commonest first. */
  entries: DictEntry[];
}

/** Each in the list's order, without repeats. */
export interface Matches {
  matched: DictEntry[];
  ambiguous: Ambiguity[];
  unmatched: string[];
}

type Lookups = Pick<Services, 'dictionary' | 'analyser'>;

const ROWS_PER_STEP = 250;

/** A textbook's います is いる, although the dictionary has a rare word of that very form. */
function needsAnalysis(
  { written }: Item,
  exact: readonly DictEntry[],
): boolean {
  return written.endsWith('ます')
    ? exact.every(entry => entry.rank === null)
    : exact.length === 0;
}

function asCandidate(entry: DictEntry): Candidate<DictEntry> {
  // The reading column may have an ending that the word column leaves off.
  const readings = entry.readings
    .map(toHiragana)
    .flatMap(reading => [reading, `${reading}する`, `${reading}な`]);
  return { entry, readings };
}

async function findCandidates(
  { dictionary, analyser }: Lookups,
  items: readonly Item[],
): Promise<Candidate<DictEntry>[][]> {
  const exact = await dictionary.withForms(items.map(item => item.written));
  const loaded = await analyser();
  const bases: (BaseWord & { at: number })[] = [];
  await forEachYielding(items.entries(), ([at, item]) => {
    if (needsAnalysis(item, exact[at])) {
      bases.push(
        ...baseWords(loaded, item.written).map(base => ({ ...base, at })),
      );
    }
  });

  const candidates = exact.map(entries => entries.map(asCandidate));
  for (const { at, entry, readings } of await withEntries(dictionary, bases)) {
    if (entry && !candidates[at].some(other => other.entry.id === entry.id)) {
      candidates[at].push({ entry, readings });
    }
  }
  return candidates.map(list => list.sort((a, b) => a.entry.id - b.entry.id));
}

export async function matchWordList(
  lookups: Lookups,
  { rows }: Table,
  columns: Columns,
  { onProgress, signal }: Watch = {},
): Promise<Matches> {
  const matched = new Map<number, DictEntry>();
  const ambiguous = new Map<string, Ambiguity>();
  const unmatched = new Set<string>();

  function place(item: Item, candidates: Candidate<DictEntry>[]): void {
    const chosen = choose(item, candidates);
    if (chosen) {
      matched.set(chosen.id, chosen);
    } else if (candidates.length > 0) {
      const key = [item.written, ...item.readings].join();
      ambiguous.set(key, {
        ...item,
        key,
        entries: candidates.map(({ entry }) => entry),
      });
    } else {
      unmatched.add(item.written);
    }
  }

  const steps = chunks(rows, ROWS_PER_STEP);
  for (const [done, step] of steps.entries()) {
    const items = step.flatMap(row => {
      const found = itemsOfRow(row, columns);
      if (found.length === 0) {
        unmatched.add(
          plainCell(row[columns.word] ?? '') || row.join(' ').trim(),
        );
      }
      return found;
    });
    const candidates = await findCandidates(lookups, items);
    items.forEach((item, at) => place(item, candidates[at]));
    onProgress?.((done + 1) / steps.length);
    await yieldNow();
    if (signal?.aborted) {
      throw new Error('The matches are no longer wanted');
    }
  }
  return {
    matched: [...matched.values()],
    ambiguous: [...ambiguous.values()],
    unmatched: [...unmatched],
  };
}
