/** The less frequent actions on an open text. */
import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import List from 'lucide-react-native/icons/list';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';

import { MenuSheet } from '../../../components';
import {
  useSetFinished,
  type TextSummary,
} from '../../../hooks/reading/reading';
import { useT } from '../../../i18n/wording';
import { useSrtExportItem } from '../../exporting/exportItems';
import { useMarkRestItem } from '../../level/useMarkRestItem';
import { useBookmarkItem } from '../useBookmarkItem';

export function TextMenu({ text }: { text: TextSummary }): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const textId = text.id;
  const finished = text.finishedAt !== null;
  const setFinished = useSetFinished(textId);
  const markRest = useMarkRestItem(textId);
  const exportSrt = useSrtExportItem(text);
  const bookmark = useBookmarkItem(t('reader.menu.bookmark'), {
    kind: 'text',
    targetId: textId,
    snippet: text.title,
    word: null,
    textId,
    phraseId: null,
  });

  return (
    <MenuSheet
      title={text.title}
      items={[
        bookmark,
        {
          icon: List,
          title: t('reader.menu.words'),
          onPress: () => navigation.navigate('TextVocabulary', { textId }),
        },
        {
          icon: NotebookPen,
          title: t('reader.menu.notes'),
          onPress: () => navigation.navigate('TextNotes', { textId }),
        },
        markRest,
        {
          icon: CircleCheck,
          title: t(finished ? 'reader.end.unfinish' : 'reader.end.finish'),
          onPress: () => setFinished.mutate(!finished),
        },
        exportSrt,
        {
          icon: Info,
          title: t('reader.menu.details'),
          onPress: () => navigation.navigate('TextForm', { textId }),
        },
      ]}
    />
  );
}
