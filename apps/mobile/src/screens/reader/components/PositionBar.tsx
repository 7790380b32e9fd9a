/** The slider that jumps through the text, between Find and the display settings. */
import Slider from '@react-native-community/slider';
import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import Search from 'lucide-react-native/icons/search';
import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton, Text, useSheets } from '../../../components';
import { useT } from '../../../i18n/wording';
import { sliderStops } from '../../../lib/reading/sliderStops';
import { usePalette } from '../../../theme/palette';
import type { ReadingPlace } from '../useReadingPlace';
import { DisplaySheet } from './DisplaySheet';

interface Props {
  phraseCount: number;
  place: ReadingPlace;
  onFind: () => void;
}

const thumbHigh = { height: 44 };

export const PositionBar = memo(function PositionBar({
  phraseCount,
  place,
  onFind,
}: Props): ReactNode {
  const t = useT();
  const palette = usePalette();
  const sheets = useSheets();
  const [dragged, setDragged] = useState<number | null>(null);
  const stops = sliderStops(phraseCount);
  const here = stops.nearestTo(place.index);
  // A thumb put back where it was keeps the exact phrase.
  const phraseAt = (stop: number): number =>
    stop === here ? place.index : stops.phraseAt(stop);

  function jump(stop: number): void {
    setDragged(null);
    place.moveTo(phraseAt(stop));
  }

  return (
    <View className="flex-row items-center gap-1 px-1.5">
      <IconButton
        icon={Search}
        label={t('reader.find.label')}
        onPress={onFind}
      />
      <View className="flex-1">
        <Slider
          aria-label={t('reader.position')}
          aria-valuenow={here}
          style={thumbHigh}
          disabled={phraseCount < 2}
          maximumValue={stops.last}
          step={1}
          tapToSeek
          value={here}
          minimumTrackTintColor={palette.accent}
          maximumTrackTintColor={palette.line}
          thumbTintColor={palette.accent}
          onSlidingStart={setDragged}
          onValueChange={stop =>
            setDragged(current => (current === null ? null : stop))
          }
          onSlidingComplete={jump}
        />
      </View>
      <Text variant="caption" tone="ink-faint" className="pl-1">
        {t('reader.positionValue', {
          phrase: phraseAt(dragged ?? here) + 1,
          total: phraseCount,
        })}
      </Text>
      <IconButton
        icon={ALargeSmall}
        label={t('reader.display.title')}
        onPress={() => sheets.show(<DisplaySheet />)}
      />
    </View>
  );
});
