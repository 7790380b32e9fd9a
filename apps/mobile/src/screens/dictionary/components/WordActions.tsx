/** Sets a word's status, or adds it to the words being learned. */
import type { Status } from '@surayomi/contract';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useCallback, type ReactNode } from 'react';

import { Button, StatusPicker } from '../../../components';
import { useMarkWord } from '../../../hooks/reading/marking';
import type { MetWord } from '../../../hooks/reading/words';
import { useT } from '../../../i18n/wording';

interface Props {
  word: MetWord;
  /** Its status where it was tapped. */
  shown: Status;
}

export function WordActions({ word, shown }: Props): ReactNode {
  const [status, mark] = useMarkWord(word, shown);
  return <Controls status={status} onMark={mark} />;
}

interface ControlsProps {
  status: Status;
  onMark: (status: Status) => void;
}

/** Apart from the mutation, each stage of which would draw them again while the learner waits. */
const Controls = memo(function Controls({
  status,
  onMark,
}: ControlsProps): ReactNode {
  const t = useT();
  const add = useCallback(() => onMark('learning'), [onMark]);
  const added = status !== 'unknown';
  return (
    <>
      <StatusPicker status={status} onChange={onMark} />
      <Button
        size="small"
        icon={added ? Check : Plus}
        label={t(
          added ? 'dictionary.inVocabulary' : 'dictionary.addToVocabulary',
        )}
        disabled={added}
        onPress={add}
      />
    </>
  );
});
