/** Loop, previous, play, next and speed. */
import clsx from 'clsx';
import Repeat from 'lucide-react-native/icons/repeat';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import {
  Glyph,
  IconButton,
  MenuSheet,
  Text,
  useSheets,
} from '../../../components';
import { useT } from '../../../i18n/wording';
import { cueAfter, cueBefore } from '../../../lib/training/sequence';
import { speeds } from '../../../lib/training/settings';
import { PlayButton } from '../../media/PlayButton';
import type { Training } from '../useTraining';

const sideButton =
  'h-11 w-14 items-center justify-center rounded-full active:opacity-60';

export function Transport({ training }: { training: Training }): ReactNode {
  const t = useT();
  const { player, step, plan, current, goTo } = training;
  const previous = current && cueBefore(plan, current.index);
  const next = current && cueAfter(plan, current.index);
  return (
    <View className="flex-row items-center justify-between pb-1">
      <LoopButton {...training} />
      <IconButton
        repeats
        icon={SkipBack}
        tone="ink"
        label={t('training.previous')}
        disabled={!previous}
        onPress={() => previous && goTo(previous)}
      />
      <PlayButton
        playing={step !== null}
        disabled={!current}
        onPress={step ? player.stop : training.play}
      />
      <IconButton
        repeats
        icon={SkipForward}
        tone="ink"
        label={t('training.next')}
        disabled={!next}
        onPress={() => next && goTo(next)}
      />
      <SpeedButton {...training} />
    </View>
  );
}

function LoopButton({ settings: { loop }, change }: Training): ReactNode {
  const t = useT();
  return (
    <Pressable
      role="checkbox"
      aria-label={t('training.loop')}
      aria-checked={loop}
      onPress={() => change({ loop: !loop })}
      className={clsx(sideButton, loop ? 'bg-ink' : 'bg-page')}
    >
      <Glyph icon={Repeat} tone={loop ? 'page' : 'ink-soft'} size={20} />
    </Pressable>
  );
}

function SpeedButton({ settings, change }: Training): ReactNode {
  const t = useT();
  const sheets = useSheets();
  const items = speeds.map(speed => ({
    title: t('training.speed.value', { speed }),
    chosen: speed === settings.speed,
    onPress: () => change({ speed }),
  }));
  return (
    <Pressable
      role="button"
      aria-label={t('training.speed.label', { speed: settings.speed })}
      onPress={() =>
        sheets.show(
          <MenuSheet title={t('training.speed.title')} items={items} />,
        )
      }
      className={sideButton}
    >
      <Text variant="label" tone="ink-soft" maxFontSizeMultiplier={1.3}>
        {t('training.speed.value', { speed: settings.speed })}
      </Text>
    </Pressable>
  );
}
