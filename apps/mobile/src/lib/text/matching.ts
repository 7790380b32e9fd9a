/** Compares names, and what is searched for, as a person would. */
import { toHiragana } from '@surayomi/japanese';

/** Case, width and spacing make no difference: 夏目 漱石 is 夏目漱石. */
export function nameKey(name: string): string {
  return name.normalize('NFKC').toLowerCase().replace(/\s/g, '');
}

/** Nor does the choice of kana. */
export function searchKey(text: string): string {
  return toHiragana(nameKey(text));
}

/** The items whose search key holds every word of the query. */
export function matching<T>(
  query: string,
  items: readonly T[],
  keyOf: (item: T, index: number) => string,
): T[] {
  const words = query.split(/\s/).filter(Boolean).map(searchKey);
  return items.filter((item, index) =>
    words.every(word => keyOf(item, index).includes(word)),
  );
}
