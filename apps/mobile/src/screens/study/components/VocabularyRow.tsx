/** A word in Vocabulary. A tap opens it, and a long press selects it. */
import { memo, type ReactNode } from 'react';

import { WordRow } from '../../../components';
import type { ListedWord } from '../../../hooks/study/vocabulary';
import { describeWord } from '../../../lib/words/describeWord';
import { useWordPress, type Tickable } from '../useWordPress';
import { CardStanding } from './CardStanding';

interface Props extends Tickable {
  word: ListedWord;
}

export const VocabularyRow = memo(function VocabularyRow({
  word,
  ticked,
  onToggle,
}: Props): ReactNode {
  const press = useWordPress({ ticked, onToggle });
  return (
    <WordRow
      {...describeWord(word, word.entry)}
      tile={word.card.status}
      ticked={ticked}
      trailing={<CardStanding listed={word} />}
      onPress={() => press(word)}
      onLongPress={() => onToggle(word)}
    />
  );
});
