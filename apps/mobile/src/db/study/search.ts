/** Searches the learner's words and the whole dictionary together. */
import { toHiragana, type Analyser, type Word } from '@surayomi/japanese';
import { sql } from 'drizzle-orm';
import { toHiragana as romajiToKana } from 'wanakana';

import { wordName } from '../../lib/ids';
import { LONGEST_PHRASE } from '../../lib/importing/sentences';
import { wordOf } from '../../lib/reading/shownToken';
import type { ReviewScope, VocabularyFilter } from '../../lib/review/scope';
import type { DictEntry, Dictionary } from '../dictionary/dictionary';
import type { Db } from '../orm';
import { isAnyWordOf } from '../words/wordKeys';
import { cardOrders, readCards, unlistedCard, type ListedCard } from './cards';
import { withEntries, type ListedWord } from './vocabulary';

export interface FoundWords {
  /** Those that the filter holds. */
  own: ListedWord[];
  others: ListedWord[];
}

interface References {
  dictionary: Dictionary;
  analyser(): Promise<Analyser>;
}

const MOST_SHOWN = 30;
const USUAL_HITS = 2 * MOST_SHOWN;
/** Only the dictionary knows English, and a rare word of the learner's stands far down its hits. */
const ENGLISH_HITS = 400;

function byName<T extends Word>(list: readonly T[]): Map<string, T> {
  return new Map(list.map(word => [wordName(word), word]));
}

function isLatin(query: string): boolean {
  return !/[\u3000-\uffff]/.test(query);
}

/** A conjugated form or a phrase has no entry, so its words are looked up instead. */
async function lookUp(
  { dictionary, analyser }: References,
  query: string,
): Promise<DictEntry[]> {
  if (isLatin(query)) {
    // A letter or two names no rare word yet.
    return dictionary.search(
      query,
      query.length > 2 ? ENGLISH_HITS : USUAL_HITS,
    );
  }
  const hits = await dictionary.search(query, USUAL_HITS);
  if (hits.length > 0) {
    return hits;
  }
  const tokens = (await analyser()).analyse(query.slice(0, LONGEST_PHRASE));
  const words = byName(tokens.filter(token => token.counted).map(wordOf));
  const entries = await dictionary.entries([...words.values()]);
  return entries.filter(entry => entry !== undefined);
}

/** Finds what the dictionary cannot: part of a word, and words that it lacks. */
function readSpelledWith(
  db: Db,
  scope: ReviewScope,
  query: string,
): Promise<ListedCard[]> {
  const kana = isLatin(query) ? romajiToKana(query) : toHiragana(query);
  // A short English word spells a few kana, which the middle of too many readings would hold.
  const place = isLatin(query) ? sql`= 1` : sql`> 0`;
  return readCards(db, scope, {
    // The inner query scans only the index of names, a fraction of the table.
    where: sql`key in (select key from words where instr(lemma, ${query}) or instr(reading, ${kana}) ${place})`,
    order: sql`lemma = ${query} or reading = ${kana} desc, ${cardOrders.frequency}`,
    limit: MOST_SHOWN,
  });
}

export async function searchWords(
  db: Db,
  references: References,
  filter: VocabularyFilter,
  typed: string,
): Promise<FoundWords> {
  const scope: ReviewScope = { deck: 'words', ...filter };
  const query = typed.normalize('NFKC');
  const [hits, spelled] = await Promise.all([
    lookUp(references, query),
    readSpelledWith(db, scope, query),
  ]);

  const held = byName(await readCards(db, scope, { where: isAnyWordOf(hits) }));
  const own = hits
    .flatMap(entry => {
      const card = held.get(wordName(entry));
      return card ? { ...card, entry } : [];
    })
    .slice(0, MOST_SHOWN);
  const ownBySpelling = spelled
    .filter(card => !held.has(wordName(card)))
    .slice(0, MOST_SHOWN - own.length);
  const others = hits
    .filter(hit => !held.has(wordName(hit)))
    .slice(0, MOST_SHOWN);

  const [alsoOwn, filteredOut] = await Promise.all([
    withEntries(references.dictionary, ownBySpelling),
    readCards(db, { deck: 'chosenWords', words: others }).then(byName),
  ]);
  return {
    own: [...own, ...alsoOwn],
    others: others.map(entry => ({
      ...(filteredOut.get(wordName(entry)) ?? unlistedCard(entry)),
      entry,
    })),
  };
}
