/** Sets a word's status, or adds it to the words being learned. */
import type { Status } from '@surayomi/contract';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, StatusPicker } from '../../../components';
import { useSetWordStatus, type MetWord } from '../../../hooks/words';

interface Props {
  word: MetWord;
  status: Status;
}

export function WordActions({ word, status }: Props): ReactNode {
  const { t } = useTranslation();
  const { mutate } = useSetWordStatus();
  const added = status !== 'unknown';
  return (
    <>
      <StatusPicker
        status={status}
        onChange={chosen => mutate({ words: [word], status: chosen })}
      />
      <Button
        size="small"
        icon={added ? Check : Plus}
        label={t(
          added ? 'dictionary.inVocabulary' : 'dictionary.addToVocabulary',
        )}
        disabled={added}
        onPress={() => mutate({ words: [word], status: 'learning' })}
      />
    </>
  );
}
