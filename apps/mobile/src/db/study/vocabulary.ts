/** The words of a Vocabulary filter, with their dictionary entries. */
import type { Word } from '@surayomi/japanese';

import { chunks } from '../../lib/lists/chunks';
import type { VocabularyFilter } from '../../lib/review/scope';
import type {
  BriefEntry,
  DictEntry,
  Dictionary,
} from '../dictionary/dictionary';
import type { Db } from '../orm';
import { readCards, type ListedCard } from './cards';
import { withSources, type WordSource } from './sources';

export interface ListedWord extends ListedCard {
  /** Null for a word that the dictionary lacks. */
  entry: BriefEntry | null;
}

export interface SourcedWord extends ListedWord {
  entry: DictEntry | null;
  source?: WordSource;
}

export async function withEntries<T extends Word>(
  dictionary: Dictionary,
  list: readonly T[],
): Promise<(T & Pick<SourcedWord, 'entry'>)[]> {
  const entries = list.length > 0 ? await dictionary.entries(list) : [];
  return list.map((word, at) => ({ ...word, entry: entries[at] ?? null }));
}

/** Few enough that the screen can draw between batches. */
const WORDS_PER_BATCH = 1000;

/** Every word of the filter, the most frequent first. */
export async function readWholeVocabulary(
  db: Db,
  dictionary: Dictionary,
  filter: VocabularyFilter,
): Promise<SourcedWord[]> {
  const cards = await readCards(db, { deck: 'words', ...filter });
  const whole: SourcedWord[] = [];
  for (const batch of chunks(cards, WORDS_PER_BATCH)) {
    const listed = await withEntries(dictionary, batch);
    whole.push(...(await withSources(db, listed, filter.textId)));
  }
  return whole;
}
