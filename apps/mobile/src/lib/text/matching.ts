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

/** The key of each word of a query. A match must hold them all. */
export function queryKeys(query: string): string[] {
  return query.split(/\s/).filter(Boolean).map(searchKey);
}
