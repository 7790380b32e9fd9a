/** Orders the entries by how common they are, and ranks the words among them. */
import { isUsuallyKana, type Entry } from './entry';
import { kindOf } from './kinds';

/** EDICT's mark for a common word comes from newspapers, which the corpora lack. It is worth this many uses. */
const COMMON_MARK = 3;
const FEWEST_USES = 2;

const uses = (entry: Entry): number =>
  entry.count + (entry.common ? COMMON_MARK : 0);

function isObscure({ senses: [first] }: Entry): boolean {
  return first.tags.some(tag => ['arch', 'obs', 'rare'].includes(tag));
}

/** The spelling to show. For a word usually in kana, that is the kana that texts use most. */
export function headwordOf(entry: Entry): string {
  const [first] = entry.lines;
  if (!isUsuallyKana(entry) && first.oddness === 0) {
    return entry.lemma;
  }
  const count = (kana: string): number =>
    entry.spellings.find(({ written }) => written === kana)?.count ?? 0;
  const kana = entry.lines
    .filter(line => line.reading === entry.reading)
    .map(line => line.kana);
  const [commonest] = kana.sort((a, b) => count(b) - count(a));
  return count(entry.lemma) > count(commonest) ? entry.lemma : commonest;
}

/** The commonest first. Names, particles, numerals and rare words have no rank. */
export function rankEntries(
  entries: Entry[],
): { entry: Entry; rank: number | null }[] {
  let rank = 0;
  return entries
    .map(entry => ({
      entry,
      order:
        uses(entry) - Number(isObscure(entry)) / 2 - entry.reading.length / 100,
    }))
    .sort((a, b) => b.order - a.order)
    .map(({ entry }) => {
      const ranked =
        uses(entry) >= FEWEST_USES &&
        kindOf(entry, headwordOf(entry)) === 'word';
      return { entry, rank: ranked ? ++rank : null };
    });
}
