/** Compares the names of authors and tags as a person would. */
import { cleanLine } from '../importing/cleanText';

/** Case, width and spacing make no difference: 夏目 漱石 is 夏目漱石. */
export function nameKey(name: string): string {
  return name.normalize('NFKC').toLowerCase().replace(/\s/g, '');
}

/** The tags in a typed list. One that the library already has takes its spelling from there. */
export function parseTags(typed: string, known: readonly string[]): string[] {
  const spellings = new Map(known.map(tag => [nameKey(tag), tag]));
  const tags = typed
    .split(/[,，、]/)
    .map(cleanLine)
    .filter(Boolean)
    .map(tag => {
      const spelling = spellings.get(nameKey(tag)) ?? tag;
      spellings.set(nameKey(tag), spelling);
      return spelling;
    });
  return [...new Set(tags)];
}
