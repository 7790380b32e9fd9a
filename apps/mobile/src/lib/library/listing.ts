/** How the library's texts are searched, ordered and picked up again. */
import type { Preferences } from '../preferences';
import { matching, searchKey } from '../text/matching';

export interface ListedText {
  title: string;
  authorName: string | null;
  tags: string[];
  comprehension: number | null;
  staleCount: number;
  phraseCount: number;
  positionIndex: number | null;
  createdAt: string;
  readAt: string | null;
  finishedAt: string | null;
}

/** Null while the text is being analysed, since a figure for part of it would mislead. */
export function settledComprehension(text: ListedText): number | null {
  return text.staleCount > 0 ? null : text.comprehension;
}

/** From 1 to 99 for a text that has been started, whether or not it is finished. */
export function percentRead(text: ListedText): number | null {
  if (text.positionIndex === null) {
    return null;
  }
  const percent = Math.round(
    (100 * (text.positionIndex + 1)) / text.phraseCount,
  );
  return Math.min(99, Math.max(1, percent));
}

/** Texts of equal comprehension stand with the most recently read or added first. */
export function sortTexts<T extends ListedText>(
  texts: readonly T[],
  sort: Preferences['librarySort'],
): T[] {
  return texts
    .map(text => ({
      text,
      figure: sort === 'recent' ? 0 : (settledComprehension(text) ?? -1),
      time: Date.parse(text.readAt ?? text.createdAt),
    }))
    .sort((a, b) => b.figure - a.figure || b.time - a.time)
    .map(({ text }) => text);
}

/** The unfinished text that was read last. */
export function textToContinue<T extends ListedText>(
  texts: readonly T[],
): T | undefined {
  const started = texts.filter(text => text.readAt && !text.finishedAt);
  return sortTexts(started, 'recent')[0];
}

/** Finds the texts whose title, author or tags hold every word of a query, in either kana. */
export function createSearch<T extends ListedText>(
  texts: readonly T[],
): (query: string) => T[] {
  const keys: string[] = [];
  const keyOf = ({ title, authorName, tags }: T, index: number): string =>
    (keys[index] ??= searchKey([title, authorName, ...tags].join()));
  return query => matching(query, texts, keyOf);
}

/** Every tag in use, the commonest first. */
export function tagsOf(texts: readonly Pick<ListedText, 'tags'>[]): string[] {
  const counts = new Map<string, number>();
  for (const tag of texts.flatMap(text => text.tags)) {
    counts.set(tag, (counts.get(tag) ?? 0) + 1);
  }
  return [...counts]
    .sort(([a, usesA], [b, usesB]) => usesB - usesA || (a < b ? -1 : 1))
    .map(([tag]) => tag);
}
