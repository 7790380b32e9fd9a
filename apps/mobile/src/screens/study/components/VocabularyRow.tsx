/** A word in Vocabulary. A tap opens it, a long press selects it, and one from no text can be added. */
import { useNavigation } from '@react-navigation/native';
import type { Word } from '@surayomi/japanese';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactNode } from 'react';

import { IconButton, WordRow } from '../../../components';
import type { ListedWord } from '../../../hooks/study/vocabulary';
import { useT } from '../../../i18n/wording';
import { describeWord } from '../../../lib/words/describeWord';
import { CardBadge, CardStanding } from './CardStanding';

interface Props {
  word: ListedWord;
  /** Missing unless the learner is selecting. */
  ticked?: boolean;
  /** A search result has no count, by which it is not ordered, and no tile, which would mostly repeat the query. */
  found?: boolean;
  onToggle: (word: Word) => void;
  onAdd?: (word: Word) => void;
}

export const VocabularyRow = memo(function VocabularyRow({
  word,
  ticked,
  found,
  onToggle,
  onAdd,
}: Props): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const { lemma, reading, entry, card, count } = word;
  const inBrief = describeWord(word, entry);
  const selecting = ticked !== undefined;
  const canAdd =
    onAdd && !selecting && count === 0 && card.status === 'unknown';
  return (
    <WordRow
      {...inBrief}
      tile={found ? undefined : card.status}
      ticked={ticked}
      trailing={
        found ? <CardBadge card={card} /> : <CardStanding listed={word} />
      }
      action={
        canAdd && (
          <IconButton
            icon={Plus}
            label={t('study.words.add', { word: inBrief.headword })}
            onPress={() => onAdd(word)}
          />
        )
      }
      onPress={() =>
        selecting
          ? onToggle(word)
          : navigation.navigate('Word', { lemma, reading })
      }
      onLongPress={() => onToggle(word)}
    />
  );
});
