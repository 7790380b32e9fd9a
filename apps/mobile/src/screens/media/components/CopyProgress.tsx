/** How far the copy of a picked file has come. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Meter, Text } from '../../../components';

export function CopyProgress({ share }: { share: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="min-h-[52px] justify-center gap-2">
      <View className="flex-row justify-between">
        <Text tone="ink-soft">{t('media.copying')}</Text>
        <Text tone="ink-faint">
          {t('media.percent', { percent: Math.round(100 * share) })}
        </Text>
      </View>
      <Meter label={t('media.copying')} share={share} />
    </View>
  );
}
