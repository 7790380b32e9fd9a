/** Searches the learner's words and the whole dictionary together. */
import {
  isKana,
  kanjiIn,
  toHiragana,
  type Analyser,
  type Word,
} from '@surayomi/japanese';
import { sql, type SQL } from 'drizzle-orm';
import { toHiragana as romajiToKana } from 'wanakana';

import { wordName } from '../../lib/ids';
import { LONGEST_PHRASE } from '../../lib/importing/sentences';
import { wordOf } from '../../lib/reading/shownToken';
import type { ReviewScope, VocabularyFilter } from '../../lib/review/scope';
import type { BriefEntry, Dictionary } from '../dictionary/dictionary';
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

export const MOST_SHOWN = 30;
const USUAL_HITS = 2 * MOST_SHOWN;
/** Only the dictionary knows English, and a rare word of the learner's stands far down its hits. */
const ENGLISH_HITS = 200;
const FIRST_JAPANESE = '\u3000';
const LAST_CHARACTER = '\u{10ffff}';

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
): Promise<BriefEntry[]> {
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

/** A condition that the indexes of names answer alone, which are a fraction of the table. */
function isSpelledWith(query: string, kana: string): SQL {
  if (isLatin(query) || (kana.length === 1 && isKana(kana))) {
    // One kana, or the few that a short English word spells, stand in the middle of too many readings.
    return sql`key in (
      select key from words where lemma < ${FIRST_JAPANESE} and instr(lemma, ${query})
      union all select key from words where reading between ${kana} and ${kana + LAST_CHARACTER})`;
  }
  const orRead =
    kanjiIn(query).length > 0 ? undefined : sql`or instr(reading, ${kana})`;
  return sql`key in (select key from words where instr(lemma, ${query}) ${orRead})`;
}

/** Finds what the dictionary cannot: part of a word, and words that it lacks. */
function readSpelledWith(
  db: Db,
  scope: ReviewScope,
  query: string,
): Promise<ListedCard[]> {
  const kana = isLatin(query) ? romajiToKana(query) : toHiragana(query);
  return readCards(db, scope, {
    where: isSpelledWith(query, kana),
    order: sql`lemma = ${query} or reading = ${kana} desc, ${cardOrders.frequency}`,
    limit: MOST_SHOWN,
  });
}

function withCards(
  entries: readonly BriefEntry[],
  cards: ReadonlyMap<string, ListedCard>,
): ListedWord[] {
  return entries.map(entry => ({
    ...(cards.get(wordName(entry)) ?? unlistedCard(entry)),
    entry,
  }));
}

export async function searchWords(
  db: Db,
  references: References,
  filter: VocabularyFilter,
  typed: string,
): Promise<FoundWords> {
  const scope: ReviewScope = { deck: 'words', ...filter };
  const query = typed.normalize('NFKC');
  const looking = lookUp(references, query);
  const [hits, cards, spelled] = await Promise.all([
    looking,
    looking.then(found => readCards(db, scope, { where: isAnyWordOf(found) })),
    readSpelledWith(db, scope, query),
  ]);

  const held = byName(cards);
  const isHeld = (word: Word): boolean => held.has(wordName(word));
  const own = hits.filter(isHeld).slice(0, MOST_SHOWN);
  const ownBySpelling = spelled
    .filter(card => !isHeld(card))
    .slice(0, MOST_SHOWN - own.length);
  const others = hits.filter(hit => !isHeld(hit)).slice(0, MOST_SHOWN);

  const [alsoOwn, filteredOut] = await Promise.all([
    withEntries(references.dictionary, ownBySpelling),
    filter.status || filter.textId
      ? readCards(db, { deck: 'chosenWords', words: others })
      : [],
  ]);
  return {
    own: [...withCards(own, held), ...alsoOwn],
    others: withCards(others, byName(filteredOut)),
  };
}
