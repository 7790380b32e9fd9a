/** What a tap on a phrase's number offers. */
import ArrowDownFromLine from 'lucide-react-native/icons/arrow-down-from-line';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import Play from 'lucide-react-native/icons/play';
import Repeat1 from 'lucide-react-native/icons/repeat-1';
import useLatestCallback from 'use-latest-callback';

import { MenuSheet, useSheets } from '../../components';
import { useT } from '../../i18n/wording';
import { inRange } from '../../lib/training/settings';
import type { Training, TrainingSource } from './useTraining';

/** The function is stable, so that rows are not drawn again at every step. */
export function usePhraseMenu(
  { text: { phraseCount }, cues }: TrainingSource,
  { settings, play, setRange }: Training,
): (index: number) => void {
  const t = useT();
  const sheets = useSheets();

  return useLatestCallback((index: number) => {
    const { start, end } = settings;
    const phrase = index + 1;
    const cue = cues.find(timed => timed.index === index);
    sheets.show(
      <MenuSheet
        title={t('training.phrase', { phrase })}
        items={[
          cue !== undefined &&
            inRange(settings, index) && {
              icon: Play,
              title: t('training.playFromHere'),
              onPress: () => play(cue),
            },
          cue !== undefined && {
            icon: Repeat1,
            title: t('training.only'),
            onPress: () => setRange({ start: phrase, end: phrase }),
          },
          {
            icon: ArrowDownFromLine,
            title: t('training.startHere'),
            onPress: () =>
              setRange({
                start: phrase,
                end: end < phrase ? phraseCount : end,
              }),
          },
          {
            icon: ArrowDownToLine,
            title: t('training.endHere'),
            onPress: () =>
              setRange({ start: start > phrase ? 1 : start, end: phrase }),
          },
        ]}
      />,
    );
  });
}
