/** The screen's main action: back into the text that was read last. */
import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Glyph, Springy, Text, useIsShortScreen } from '../../../components';
import type { TextSummary } from '../../../hooks/reading/reading';
import { useT } from '../../../i18n/wording';
import { percentRead } from '../../../lib/library/listing';

export function ContinueCard({ text }: { text: TextSummary }): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const short = useIsShortScreen();
  return (
    <Springy
      onPress={() => navigation.navigate('TextView', { textId: text.id })}
      className="mx-4 mb-2"
    >
      <View className="gap-3 rounded-card bg-accent p-4">
        <View className="flex-row items-center gap-3">
          <View className="flex-1 gap-1">
            <Text variant="footnote" weight="medium" tone="on-accent">
              {t('library.continueReading')}
            </Text>
            <Text variant="heading" tone="on-accent" numberOfLines={1}>
              {text.title}
            </Text>
          </View>
          <View className="size-10 items-center justify-center rounded-full bg-on-accent">
            <Glyph icon={ArrowRight} tone="accent" size={20} />
          </View>
        </View>
        {!short && <ReadSoFar percent={percentRead(text) ?? 0} />}
      </View>
    </Springy>
  );
}

function ReadSoFar({ percent }: { percent: number }): ReactNode {
  const t = useT();
  return (
    <View className="flex-row items-center gap-3">
      <View className="h-1 flex-1 overflow-hidden rounded-full">
        <View className="absolute inset-0 bg-on-accent opacity-25" />
        <View
          className="h-1 rounded-full bg-on-accent"
          style={{ width: `${percent}%` }}
        />
      </View>
      <Text variant="caption" weight="medium" tone="on-accent">
        {t('library.row.read', { percent })}
      </Text>
    </View>
  );
}
