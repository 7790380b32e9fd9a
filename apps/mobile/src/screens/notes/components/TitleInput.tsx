/** A note's title, typed in place as the page's heading. */
import type { ReactNode } from 'react';

import { Input } from '../../../components';
import { useT } from '../../../i18n/wording';
import { cleanLine } from '../../../lib/text/clean';

interface Props {
  initialTitle: string;
  autoFocus: boolean;
  onChange: (title: string) => void;
  onDone: () => void;
}

export function TitleInput({
  initialTitle,
  autoFocus,
  onChange,
  onDone,
}: Props): ReactNode {
  const t = useT();
  return (
    <Input
      label={t('notes.editor.title')}
      placeholder={t('notes.editor.title')}
      defaultValue={initialTitle}
      autoFocus={autoFocus}
      enterKeyHint="next"
      multiline
      blurOnSubmit
      onChangeText={typed => onChange(cleanLine(typed))}
      onSubmitEditing={onDone}
      className="max-h-28 min-h-11 px-4 py-1 !font-ja-bold !text-[23px]"
    />
  );
}
