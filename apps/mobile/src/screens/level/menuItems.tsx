/** What the menus of Text View and Vocabulary offer for marking and exporting in bulk. */
import Captions from 'lucide-react-native/icons/captions';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';

import { useSheets, useShowToast, type MenuItem } from '../../components';
import {
  useExportAsSrt,
  useExportForAnki,
  type Exported,
} from '../../hooks/exporting';
import type { TextSummary } from '../../hooks/reading';
import { useCues } from '../../hooks/training';
import type { VocabularyFilter } from '../../lib/review/scope';
import { MarkRestSheet } from './components/MarkRestSheet';

/** For the whole text, or up to and including the phrase at `lastIndex`. */
export function useMarkRestItem(textId: string, lastIndex?: number): MenuItem {
  const { t } = useTranslation();
  const sheets = useSheets();
  return {
    icon: CheckCheck,
    title: t(
      lastIndex === undefined ? 'level.rest.whole' : 'level.rest.upToHere',
    ),
    onPress: () =>
      sheets.show(<MarkRestSheet textId={textId} lastIndex={lastIndex} />),
  };
}

function useExporting(
  save: () => Promise<Exported | null>,
  describe: (exported: Exported) => string,
): () => Promise<void> {
  const { t } = useTranslation();
  const sheets = useSheets();
  const showToast = useShowToast();
  return async () => {
    await sheets.close();
    showToast(t('level.exporting.preparing'));
    // A failure shows its own toast.
    const exported = await save().catch(() => null);
    if (exported) {
      showToast(describe(exported));
    }
  };
}

/** False for a text without timings. */
export function useSrtExportItem(text: TextSummary): MenuItem | false {
  const { t } = useTranslation();
  const { data: cues = [] } = useCues(text.id);
  const { mutateAsync } = useExportAsSrt();
  const onPress = useExporting(
    () => mutateAsync(text),
    ({ count, leftOut }) => {
      const exported = t('level.exporting.phrases', { count });
      return leftOut === 0
        ? exported
        : t('level.exporting.untimed', { exported, count: leftOut });
    },
  );
  return (
    cues.length > 0 && {
      icon: Captions,
      title: t('level.exporting.srt'),
      onPress,
    }
  );
}

/** False when the filter holds no words. */
export function useAnkiExportItem(
  filter: VocabularyFilter,
  wordCount: number,
): MenuItem | false {
  const { t } = useTranslation();
  const { mutateAsync } = useExportForAnki();
  const onPress = useExporting(
    () => mutateAsync(filter),
    ({ count }) => t('level.exporting.words', { count }),
  );
  return (
    wordCount > 0 && {
      icon: Download,
      title: t('level.exporting.anki'),
      subtitle: t('level.exporting.ankiHint', { count: wordCount }),
      onPress,
    }
  );
}
