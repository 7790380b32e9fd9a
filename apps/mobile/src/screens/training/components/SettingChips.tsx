/** The range, the repeat count and the pause after each phrase. */
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Chip, ChipStrip, MenuSheet, useSheets } from '../../../components';
import { useT } from '../../../i18n/wording';
import { repeats } from '../../../lib/training/settings';
import type { Training, TrainingSource } from '../useTraining';
import { RangeSheet } from './RangeSheet';

/** What the three chips need with their whole labels. */
const FULL_WIDTH = 360;

interface Props {
  source: TrainingSource;
  training: Training;
}

export function SettingChips({ source, training }: Props): ReactNode {
  const t = useT();
  const sheets = useSheets();
  const narrow = useWindowDimensions().width < FULL_WIDTH;
  const { start, end, repeat, pauseAfterPhrase } = training.settings;

  function chooseRange(): void {
    sheets.show(
      <RangeSheet
        source={source}
        range={{ start, end }}
        onSet={training.setRange}
      />,
    );
  }

  function chooseRepeat(): void {
    sheets.show(
      <MenuSheet
        title={t('training.repeat.title')}
        items={repeats.map(count => ({
          title: t('training.repeat.times', { count }),
          chosen: count === repeat,
          onPress: () => training.change({ repeat: count }),
        }))}
      />,
    );
  }

  return (
    <ChipStrip>
      <Chip
        label={t('training.range.label', { start, end })}
        brief={narrow ? t('training.range.brief', { start, end }) : undefined}
        onPress={chooseRange}
      />
      <Chip
        label={t('training.repeat.label', { repeat })}
        onPress={chooseRepeat}
      />
      <Chip
        label={t('training.pauseAfterPhrase')}
        selected={pauseAfterPhrase}
        onPress={() => training.change({ pauseAfterPhrase: !pauseAfterPhrase })}
      />
    </ChipStrip>
  );
}
