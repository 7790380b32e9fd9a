/** "Not this word?": what else a token might be, and the learner's choice. */
import type { Token } from '@surayomi/japanese';
import { useQuery } from '@tanstack/react-query';

import type { DictEntry } from '../../db/dictionary/dictionary';
import type { ShownPhrase } from '../../db/texts/shownPhrases';
import { chooseWord } from '../../db/texts/wordChoices';
import { wordOf } from '../../lib/reading/shownToken';
import { useLearner } from '../../store/learner';
import { useLocalMutation, type Mutation, type Query } from '../local';

export interface Alternative {
  token: Token;
  entry: DictEntry | undefined;
}

export function useAlternatives(
  content: string,
  current: Token,
): Query<Alternative[]> {
  const { analyser, dictionary } = useLearner();
  const { offset, surface, lemma, lemmaReading } = current;
  return useQuery({
    queryKey: ['alternatives', content, offset, surface, lemma, lemmaReading],
    async queryFn() {
      const tokens = (await analyser())
        .alternatives(content, offset)
        .filter(
          other =>
            other.surface !== surface ||
            other.lemma !== lemma ||
            other.lemmaReading !== lemmaReading,
        );
      const entries = await dictionary.entries(tokens.map(wordOf));
      return tokens.map((token, at) => ({ token, entry: entries[at] }));
    },
  });
}

export function useChooseWord({
  id: phraseId,
  textId,
}: ShownPhrase): Mutation<{ token: Token; throughout: boolean }> {
  return useLocalMutation((tx, { token, throughout }) =>
    chooseWord(
      tx,
      {
        textId,
        phraseId,
        offset: token.offset,
        surface: token.surface,
        ...wordOf(token),
      },
      throughout,
    ),
  );
}
