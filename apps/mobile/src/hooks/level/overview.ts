/** The words to learn next, for one text or for the unfinished library. */
import type { Dictionary } from '../../db/dictionary/dictionary';
import {
  readLibraryPlan,
  readPlan,
  type LibraryPlan,
  type WordPlan,
  type WordToLearn,
} from '../../db/level/wordsToLearn';
import { withEntries } from '../../db/study/vocabulary';
import {
  readTextSummary,
  type TextSummary,
} from '../../db/texts/textSummaries';
import { describeWord, type WordInBrief } from '../../lib/words/describeWord';
import { useLocalQuery, type Query } from '../local';

export interface PlanRow {
  word: WordToLearn;
  inBrief: WordInBrief;
}

/** `rows` describes the words that the list has scrolled to. */
export type ShownPlan<P extends WordPlan = WordPlan> = P & { rows: PlanRow[] };

async function toRows(
  dictionary: Dictionary,
  words: readonly WordToLearn[],
): Promise<PlanRow[]> {
  const listed = await withEntries(dictionary, words);
  return listed.map(({ entry, ...word }) => ({
    word,
    inBrief: describeWord(word, entry),
  }));
}

export interface Overview {
  text: TextSummary;
  plan: ShownPlan;
}

/** Null once the text has been deleted. */
export function useOverview(
  textId: string,
  rowCount: number,
): Query<Overview | null> {
  return useLocalQuery(
    ['texts', textId, 'overview', rowCount],
    async (db, { dictionary }) => {
      const text = await readTextSummary(db, textId);
      if (!text) {
        return null;
      }
      const plan = await readPlan(db, text);
      const rows = await toRows(dictionary, plan.words.slice(0, rowCount));
      return { text, plan: { ...plan, rows } };
    },
    { keepPrevious: true },
  );
}

export function useBestWords(): Query<ShownPlan<LibraryPlan>> {
  return useLocalQuery(['bestWords'], async (db, { dictionary }) => {
    const plan = await readLibraryPlan(db);
    return { ...plan, rows: await toRows(dictionary, plan.words) };
  });
}
