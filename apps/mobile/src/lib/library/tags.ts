/** Reads the tags that a learner types. */
import { cleanLine } from '../text/clean';
import { nameKey } from '../text/matching';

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
