/** The slider that jumps through the text, between Find and the display settings. */
import Slider from '@react-native-community/slider';
import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import Search from 'lucide-react-native/icons/search';
import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton, Text, useSheets } from '../../../components';
import { useT } from '../../../i18n/wording';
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

  function jump(index: number): void {
    setDragged(null);
    place.moveTo(index);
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
          aria-valuenow={place.index}
          style={thumbHigh}
          disabled={phraseCount < 2}
          maximumValue={Math.max(1, phraseCount - 1)}
          step={1}
          tapToSeek
          value={place.index}
          minimumTrackTintColor={palette.accent}
          maximumTrackTintColor={palette.line}
          thumbTintColor={palette.accent}
          onSlidingStart={setDragged}
          onValueChange={index =>
            setDragged(current => (current === null ? null : index))
          }
          onSlidingComplete={jump}
        />
      </View>
      <Text variant="caption" tone="ink-faint" className="pl-1">
        {t('reader.positionValue', {
          phrase: (dragged ?? place.index) + 1,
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
