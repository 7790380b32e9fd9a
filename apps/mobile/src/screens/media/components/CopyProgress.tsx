/** How far the copy of a picked file has come. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Meter, Text } from '../../../components';
import type { MediaPicker } from '../../../hooks/media/picker';
import { useT } from '../../../i18n/wording';
import { useServices } from '../../../store/services';

export function CopyProgress({ progress, trial }: MediaPicker): ReactNode {
  const t = useT();
  const { Deck } = useServices().device.media;
  return (
    <View className="min-h-[52px] justify-center gap-2">
      <View className="flex-row justify-between">
        <Text tone="ink-soft">{t('media.copying')}</Text>
        <Text tone="ink-faint">
          {t('media.percent', { percent: Math.round(100 * progress) })}
        </Text>
      </View>
      <Meter label={t('media.copying')} share={progress} />
      {trial && (
        <View aria-hidden className="absolute size-0 overflow-hidden">
          <Deck {...trial} />
        </View>
      )}
    </View>
  );
}
