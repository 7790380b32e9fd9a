/** The transport of Tap to time, over the button that ends a phrase. */
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, Footer, IconButton, Notice, Text } from '../../../components';
import { useT } from '../../../i18n/wording';
import { formatMediaTime } from '../../../lib/media/time';
import { useTicking } from '../../../react/useTicking';
import { PlayButton } from '../PlayButton';
import type { Tapping } from '../useTapToTime';

const SKIP_MS = 5000;

interface Props {
  tapping: Tapping;
  finished: boolean;
}

export function TimingControls({ tapping, finished }: Props): ReactNode {
  const t = useT();
  const { playing, failure } = tapping;
  return (
    <Footer>
      {failure && (
        <Notice
          message={t(
            failure === 'pastEnd'
              ? 'media.timing.ended'
              : 'media.failures.failed',
          )}
        />
      )}
      <View className="flex-row items-center gap-3 pb-1">
        <Position {...tapping} />
        <IconButton
          repeats
          icon={RotateCcw}
          label={t('media.timing.back')}
          onPress={() => tapping.skip(-SKIP_MS)}
        />
        <PlayButton
          playing={playing}
          quiet={playing}
          disabled={finished}
          onPress={tapping.toggle}
        />
        <IconButton
          repeats
          icon={RotateCw}
          label={t('media.timing.forward')}
          onPress={() => tapping.skip(SKIP_MS)}
        />
        <View className="flex-1" />
      </View>
      <View className="flex-row gap-2">
        <Button
          look="quiet"
          size="small"
          label={t('media.timing.redo')}
          disabled={tapping.index === 0}
          repeats
          onPress={tapping.redoPrevious}
          className="flex-1"
        />
        <Button
          look="quiet"
          size="small"
          label={t('media.timing.starts')}
          disabled={finished}
          repeats
          onPress={tapping.markStart}
          className="flex-1"
        />
      </View>
      <Button
        look={playing ? 'solid' : 'tinted'}
        size="large"
        label={t('media.timing.ends')}
        disabled={!tapping.canMarkEnd}
        repeats
        onPress={tapping.markEnd}
      />
    </Footer>
  );
}

function Position({ playing, positionMs }: Tapping): ReactNode {
  useTicking(playing);
  return (
    <Text
      role="timer"
      variant="footnote"
      tone="ink-soft"
      maxFontSizeMultiplier={1.2}
      className="flex-1"
    >
      {formatMediaTime(positionMs())}
    </Text>
  );
}
