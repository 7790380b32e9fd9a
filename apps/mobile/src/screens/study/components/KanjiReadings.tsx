/** A kanji's on and kun readings. The endings that are written in kana are grey. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../../../components';
import type { KanjiEntry } from '../../../hooks/reading/lookup';
import { useT } from '../../../i18n/wording';

export function KanjiReadings({ kanji }: { kanji: KanjiEntry }): ReactNode {
  const t = useT();
  return (
    <View className="gap-1">
      <Line label={t('study.kanjiPage.on')} readings={kanji.onReadings} />
      <Line label={t('study.kanjiPage.kun')} readings={kanji.kunReadings} />
    </View>
  );
}

function Line({
  label,
  readings,
}: {
  label: string;
  readings: string[];
}): ReactNode {
  if (readings.length === 0) {
    return null;
  }
  return (
    <View className="flex-row gap-2">
      <Text variant="footnote" tone="ink-faint" className="min-w-9 pt-1">
        {label}
      </Text>
      <View className="flex-1 flex-row flex-wrap gap-x-4">
        {readings.map((reading, at) => {
          const [stem, ending] = reading.split('.');
          return (
            <Text key={at} variant="prose">
              {stem}
              <Text variant="prose" tone="ink-faint">
                {ending}
              </Text>
            </Text>
          );
        })}
      </View>
    </View>
  );
}
