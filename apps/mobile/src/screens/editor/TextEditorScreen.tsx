/** The Dynamic Text editor: finds the text to edit. */
import type { ReactNode } from 'react';

import { Loaded, Screen, TextGone } from '../../components';
import { useOpenedText } from '../../hooks/library/editing';
import { useT } from '../../i18n/wording';
import type { ScreenProps } from '../../navigation/routes';
import { Editor } from './components/Editor';

export function TextEditorScreen({
  route,
}: ScreenProps<'TextEditor'>): ReactNode {
  const t = useT();
  const { textId, phraseIndex = 0 } = route.params;
  const opened = useOpenedText(textId);
  if (opened.data) {
    return (
      <Editor key={textId} opened={opened.data} startIndex={phraseIndex} />
    );
  }
  return (
    <Screen title={t('editor.title')}>
      <Loaded query={opened}>{() => <TextGone />}</Loaded>
    </Screen>
  );
}
