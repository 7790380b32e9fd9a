/** A note's title, typed in place as the page's heading. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Input } from '../../../components';
import { cleanLine } from '../../../lib/importing/cleanText';
import { fonts, typeScale } from '../../../theme/tokens';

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
  const { t } = useTranslation();
  return (
    <Input
      label={t('notes.editor.title')}
      placeholder={t('notes.editor.title')}
      defaultValue={initialTitle}
      autoFocus={autoFocus}
      enterKeyHint="next"
      submitBehavior="submit"
      onChangeText={typed => onChange(cleanLine(typed))}
      onSubmitEditing={onDone}
      className="min-h-11 px-4 py-0"
      style={styles.heading}
    />
  );
}

/** A style, since a class would only compete with the input's own. */
const styles = StyleSheet.create({
  heading: { fontFamily: fonts['ja-bold'], fontSize: typeScale.title.size },
});
