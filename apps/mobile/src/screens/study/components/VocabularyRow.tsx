/** A word in Vocabulary. A tap opens it, a long press selects it, and one from no text can be added. */
import { useNavigation } from '@react-navigation/native';
import type { Word } from '@surayomi/japanese';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactNode } from 'react';

import { IconButton, WordRow } from '../../../components';
import type { ListedWord } from '../../../hooks/study/vocabulary';
import { useT } from '../../../i18n/wording';
import { describeWord } from '../../../lib/words/describeWord';
import { useMarkWithUndo } from '../useMarkWithUndo';
import { CardStanding } from './CardStanding';

export function isAddable({ count, card }: ListedWord): boolean {
  return count === 0 && card.status === 'unknown';
}

interface Props {
  word: ListedWord;
  /** Missing unless the learner is selecting. */
  ticked?: boolean;
  onToggle: (word: Word) => void;
}

export const VocabularyRow = memo(function VocabularyRow({
  word,
  ticked,
  onToggle,
}: Props): ReactNode {
  const navigation = useNavigation();
  const { lemma, reading, entry, card } = word;
  const inBrief = describeWord(word, entry);
  const selecting = ticked !== undefined;
  const canAdd = !selecting && isAddable(word);
  return (
    <WordRow
      {...inBrief}
      tile={canAdd ? 'none' : card.status}
      ticked={ticked}
      trailing={!canAdd && <CardStanding listed={word} />}
      action={canAdd && <AddButton word={word} headword={inBrief.headword} />}
      onPress={() =>
        selecting
          ? onToggle(word)
          : navigation.navigate('Word', { lemma, reading })
      }
      onLongPress={() => onToggle(word)}
    />
  );
});

function AddButton({
  word,
  headword,
}: {
  word: Word;
  headword: string;
}): ReactNode {
  const t = useT();
  const { mark } = useMarkWithUndo();
  return (
    <IconButton
      icon={Plus}
      label={t('study.words.add', { word: headword })}
      onPress={() => mark([word], 'learning')}
    />
  );
}
