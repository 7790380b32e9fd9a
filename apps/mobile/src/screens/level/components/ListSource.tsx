/** Takes a word list as a paste or as a file. */
import type { TFunction } from 'i18next';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState, type ReactNode } from 'react';

import { Button, FormFrame, Notice, TextField } from '../../../components';
import { usePickWordList, type WordList } from '../../../hooks/level/wordList';
import { refusalMessage } from '../../../i18n/refusalMessage';
import { useT } from '../../../i18n/wording';
import { ImportRefusal } from '../../../lib/importing/refusal';
import { cleanText } from '../../../lib/text/clean';
import {
  MOST_ROWS,
  readTable,
  WordListRefusal,
} from '../../../lib/wordList/table';
import { Option } from './Options';

function describeRefusal(t: TFunction, error: unknown): string {
  if (error instanceof WordListRefusal) {
    return t(`wordList.refused.${error.reason}`, { limit: MOST_ROWS });
  }
  if (
    error instanceof ImportRefusal &&
    (error.reason === 'fileTooLarge' || error.reason === 'notText')
  ) {
    return t(`wordList.refused.${error.reason}`, error.figures);
  }
  return refusalMessage(error);
}

interface Props {
  pasted: string;
  onPaste: (text: string) => void;
  onList: (list: WordList | null) => void;
}

export function ListSource({ pasted, onPaste, onList }: Props): ReactNode {
  const t = useT();
  const picker = usePickWordList();
  const [error, setError] = useState<string>();

  function paste(text: string): void {
    setError(undefined);
    onPaste(text);
  }

  function preview(): void {
    try {
      onList({ fileName: null, table: readTable(cleanText(pasted)) });
    } catch (refusal) {
      setError(
        pasted.trim()
          ? describeRefusal(t, refusal)
          : t('wordList.refused.noText'),
      );
    }
  }

  return (
    <FormFrame
      locked={picker.isPending}
      footer={
        <Button
          label={t('wordList.preview')}
          busy={picker.isPending}
          onPress={preview}
        />
      }
    >
      <Option
        icon={FileUp}
        title={t('wordList.chooseFile')}
        hint={t('wordList.chooseFileHint')}
        onPress={() =>
          picker.mutate(undefined, { onSuccess: list => onList(list) })
        }
      />
      {picker.isError && (
        <Notice look="error" message={describeRefusal(t, picker.error)} />
      )}
      <TextField
        multiline
        label={t('wordList.words')}
        placeholder={t('wordList.placeholder')}
        hint={t('wordList.hint')}
        error={error}
        defaultValue={pasted}
        spellCheck={false}
        onChangeText={paste}
        className="h-48"
      />
    </FormFrame>
  );
}
