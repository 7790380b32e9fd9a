/** What a long press offers for a sentence. */
import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Headphones from 'lucide-react-native/icons/headphones';
import Pencil from 'lucide-react-native/icons/pencil';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';

import { MenuSheet, Text, useSheets, useShowToast } from '../../../components';
import type { ShownPhrase } from '../../../hooks/reading/reading';
import { useT } from '../../../i18n/wording';
import { isTimed } from '../../../lib/media/time';
import { useServices } from '../../../store/services';
import { ExplainSheet } from '../../assistant/ExplainSheet';
import { useMarkRestItem } from '../../level/useMarkRestItem';
import { PhrasePlayer } from '../../media/PhrasePlayer';
import { useBookmarkItem } from '../useBookmarkItem';

export function SentenceMenu({ phrase }: { phrase: ShownPhrase }): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const sheets = useSheets();
  const showToast = useShowToast();
  const { device } = useServices();
  const { id, textId, index: phraseIndex, content } = phrase;
  const markUpToHere = useMarkRestItem(textId, phraseIndex);
  const bookmark = useBookmarkItem(t('reader.sentence.bookmark'), {
    kind: 'sentence',
    targetId: id,
    snippet: content,
    word: null,
    textId,
    phraseId: id,
  });

  async function copy(): Promise<void> {
    await device.copyText(content);
    showToast(t('common.copied'));
  }

  return (
    <MenuSheet
      items={[
        {
          icon: Sparkles,
          title: t('ai.explain.action'),
          onPress: () => sheets.show(<ExplainSheet phrase={phrase} />),
        },
        bookmark,
        { icon: Copy, title: t('reader.sentence.copy'), onPress: copy },
        isTimed(phrase) && {
          icon: Headphones,
          title: t('reader.sentence.train'),
          onPress: () =>
            navigation.navigate('Training', { textId, phraseIndex }),
        },
        markUpToHere,
        {
          icon: Pencil,
          title: t('reader.sentence.edit'),
          onPress: () =>
            navigation.navigate('TextEditor', { textId, phraseIndex }),
        },
      ]}
    >
      <Text
        variant="prose"
        tone="ink-soft"
        numberOfLines={3}
        className="mb-2 px-4"
      >
        {content}
      </Text>
      <PhrasePlayer phrase={phrase} className="mx-4 mb-2" />
    </MenuSheet>
  );
}
