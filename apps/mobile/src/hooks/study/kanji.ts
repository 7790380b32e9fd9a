/** The learner's kanji: the list, and each one's page. */
import type { Status } from '@surayomi/contract';

import { cardOrders, readCards } from '../../db/study/cards';
import {
  readKanjiCard,
  readKanjiTexts,
  updateKanjiCard,
  withKanjiEntries,
  withTextsInBrief,
  type KanjiText,
  type ListedKanji,
  type TextsInBrief,
} from '../../db/study/kanji';
import { readKanjiWords, type KanjiWord } from '../../db/study/kanjiWords';
import { withStatus } from '../../lib/review/card';
import type { CardSort } from '../../lib/review/scope';
import {
  useLocalMutation,
  useLocalQuery,
  type Mutation,
  type Query,
} from '../local';
import { usePagedQuery, type PagedQuery } from '../paged';

export type { KanjiText, KanjiWord, ListedKanji };
export type KanjiInList = ListedKanji & TextsInBrief;

export function useKanjiList(
  status: Status | undefined,
  sort: CardSort,
): PagedQuery<KanjiInList> {
  return usePagedQuery(
    ['kanji', 'list', status, sort],
    async (db, page, { dictionary }) => {
      const selection = { ...page, order: cardOrders[sort] };
      const cards = await readCards(db, { deck: 'kanji', status }, selection);
      return withTextsInBrief(db, await withKanjiEntries(dictionary, cards));
    },
  );
}

export function useKanji(char: string): Query<ListedKanji> {
  return useLocalQuery(['kanji', char, 'card'], async (db, { dictionary }) => {
    const card = await readKanjiCard(db, char);
    const [kanji] = await withKanjiEntries(dictionary, [card]);
    return kanji;
  });
}

export function useKanjiTexts(char: string): Query<KanjiText[]> {
  return useLocalQuery(['kanji', char, 'texts'], db =>
    readKanjiTexts(db, char),
  );
}

export function useKanjiWords(char: string): PagedQuery<KanjiWord> {
  const words = usePagedQuery(
    ['kanji', char, 'words'],
    (db, page, { dictionary }) => readKanjiWords(db, dictionary, char, page),
  );
  return { ...words, data: words.data?.filter(word => word.spelling !== '') };
}

export function useSetKanjiStatus(char: string): Mutation<Status> {
  return useLocalMutation(async (tx, status) => {
    await updateKanjiCard(tx, char, card => withStatus(card, status, tx.now));
  });
}
