/** The menu items that save a text as subtitles, and the vocabulary for Anki. */
import Captions from 'lucide-react-native/icons/captions';
import Download from 'lucide-react-native/icons/download';

import { useSheets, useShowToast, type MenuItem } from '../../components';
import {
  useExportAsSrt,
  useExportForAnki,
  type Exported,
} from '../../hooks/library/exporting';
import { useCues } from '../../hooks/media/training';
import type { TextSummary } from '../../hooks/reading/reading';
import { useT } from '../../i18n/wording';
import type { VocabularyFilter } from '../../lib/review/scope';

function useExporting(
  save: () => Promise<Exported | null>,
  describe: (exported: Exported) => string,
): () => Promise<void> {
  const t = useT();
  const sheets = useSheets();
  const showToast = useShowToast();
  return async () => {
    await sheets.close();
    showToast(t('exporting.preparing'));
    // A failure shows its own toast.
    const exported = await save().catch(() => null);
    if (exported) {
      showToast(describe(exported));
    }
  };
}

/** False for a text without timings. */
export function useSrtExportItem(text: TextSummary): MenuItem | false {
  const t = useT();
  const { data: cues = [] } = useCues(text.id);
  const { mutateAsync } = useExportAsSrt();
  const onPress = useExporting(
    () => mutateAsync(text),
    ({ count, leftOut }) => {
      const exported = t('exporting.phrases', { count });
      return leftOut === 0
        ? exported
        : t('exporting.untimed', { exported, count: leftOut });
    },
  );
  return (
    cues.length > 0 && {
      icon: Captions,
      title: t('exporting.srt'),
      onPress,
    }
  );
}

/** False when the filter holds no words. */
export function useAnkiExportItem(
  filter: VocabularyFilter,
  wordCount: number,
): MenuItem | false {
  const t = useT();
  const { mutateAsync } = useExportForAnki();
  const onPress = useExporting(
    () => mutateAsync(filter),
    ({ count }) => t('exporting.words', { count }),
  );
  return (
    wordCount > 0 && {
      icon: Download,
      title: t('exporting.anki'),
      subtitle: t('exporting.ankiHint', { count: wordCount }),
      onPress,
    }
  );
}
