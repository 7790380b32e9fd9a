/** A word that a search found. It has no count, by which it is not ordered, and no tile, which would mostly repeat the query. */
import type { Word } from '@surayomi/japanese';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactNode } from 'react';

import {
  IconButton,
  WordFrame,
  WordLines,
  type Slot,
} from '../../../components';
import type { ListedWord } from '../../../hooks/study/vocabulary';
import { useT } from '../../../i18n/wording';
import { describeWord } from '../../../lib/words/describeWord';
import { useWordPress, type Tickable } from '../useWordPress';
import { CardBadge } from './CardStanding';

interface Props extends Tickable {
  slot: Slot<ListedWord>;
  onAdd: (word: Word) => void;
}

export const FoundRow = memo(function FoundRow({
  slot,
  ticked,
  onToggle,
  onAdd,
}: Props): ReactNode {
  const t = useT();
  const press = useWordPress({ ticked, onToggle });

  /** Only a word from no text can be added. */
  function addButton(word: ListedWord): ReactNode {
    return (
      word.count === 0 &&
      word.card.status === 'unknown' && (
        <IconButton
          icon={Plus}
          label={t('study.words.add', {
            word: describeWord(word, word.entry).headword,
          })}
          onPress={() => onAdd(word)}
        />
      )
    );
  }

  return (
    <WordFrame
      ticked={ticked}
      trailing={slot.show(({ card }) => (
        <CardBadge card={card} />
      ))}
      action={ticked === undefined && slot.show(addButton)}
      onPress={() => press(slot.item())}
      onLongPress={() => onToggle(slot.item())}
    >
      {slot.show(word => (
        <WordLines {...describeWord(word, word.entry)} />
      ))}
    </WordFrame>
  );
});
