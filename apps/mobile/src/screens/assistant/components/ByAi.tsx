/** The mark that sets what the AI wrote apart from what the dictionary says. */
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Glyph, Text } from '../../../components';
import { useT } from '../../../i18n/wording';

/** The mark with its meaning spelled out. */
export function AiLegend(): ReactNode {
  const t = useT();
  return (
    <View className="flex-row items-center gap-1.5">
      <Text variant="caption" tone="ink-faint">
        {t('ai.writtenByAi')}
      </Text>
      <Glyph icon={Sparkles} tone="ink-faint" size={14} />
    </View>
  );
}

export function ByAi({ children }: { children: ReactNode }): ReactNode {
  const t = useT();
  return (
    <View className="flex-row gap-2">
      <View className="flex-1">{children}</View>
      <View
        accessible
        role="img"
        aria-label={t('ai.writtenByAi')}
        className="pt-1"
      >
        <Glyph icon={Sparkles} tone="ink-faint" size={14} />
      </View>
    </View>
  );
}
