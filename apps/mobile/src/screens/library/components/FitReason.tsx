/** Why a text stands where it does among the recommendations. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../../../components';
import type { TextSummary } from '../../../hooks/reading/reading';
import { useT } from '../../../i18n/wording';
import { FitBadge } from './FitBadge';

export function FitReason({ text }: { text: TextSummary }): ReactNode {
  const t = useT();
  const { comprehension, knownCount, wordCount } = text;
  const toLearn = wordCount - knownCount;

  function reason(): string {
    if (toLearn === 0) {
      return t('library.fit.allKnown');
    }
    return toLearn > knownCount
      ? t('library.fit.mostlyNew')
      : t('library.fit.oneIn', { count: Math.round(wordCount / toLearn) });
  }

  return (
    <View className="mt-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
      <FitBadge percent={comprehension ?? 0} />
      <Text variant="caption" tone="ink-soft">
        {reason()}
      </Text>
    </View>
  );
}
