/** The large round button that plays and pauses. */
import clsx from 'clsx';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Glyph, Springy } from '../../components';
import { useT } from '../../i18n/wording';

interface Props {
  playing: boolean;
  onPress: () => void;
  /** For when another button is the screen's main one. */
  quiet?: boolean;
  disabled?: boolean;
}

export function PlayButton({
  playing,
  onPress,
  quiet,
  disabled,
}: Props): ReactNode {
  const t = useT();
  const plain = quiet || disabled;
  const tone = plain ? 'ink' : 'on-accent';
  return (
    <Springy
      aria-label={t(playing ? 'media.pause' : 'media.play')}
      disabled={disabled}
      repeats
      onPress={onPress}
    >
      <View
        className={clsx(
          'size-14 items-center justify-center rounded-full',
          plain ? 'bg-fill' : 'bg-accent',
          disabled && 'opacity-40',
        )}
      >
        <Glyph
          icon={playing ? Pause : Play}
          tone={tone}
          fill={tone}
          size={24}
        />
      </View>
    </Springy>
  );
}
