/** A text's known, learning and unknown tokens, as a bar above their percentages. */
import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../../../components';
import type { TextSummary } from '../../../hooks/reading/reading';
import { useT } from '../../../i18n/wording';
import { sharesOf } from '../../../lib/level/shares';
import { formatComprehension } from '../../../lib/reading/comprehension';
import { FitBadge } from '../../library/components/FitBadge';

const parts = [
  { status: 'known', colour: 'bg-accent' },
  { status: 'learning', colour: 'bg-amber' },
  { status: 'unknown', colour: 'bg-info-line' },
] as const;

export function Shares({ text }: { text: TextSummary }): ReactNode {
  const t = useT();
  const shares = sharesOf(text);
  return (
    <View className="gap-3 border-b-hairline border-line px-4 pb-5 pt-1">
      <View className="flex-row items-center gap-3">
        <Text tone="ink-soft" className="flex-1">
          {t('overview.size', {
            count: text.wordCount,
            different: text.uniqueWords,
          })}
        </Text>
        <FitBadge percent={shares.known} />
      </View>
      <View aria-hidden className="h-3 flex-row overflow-hidden rounded-full">
        {parts.map(({ status, colour }) => (
          <View
            key={status}
            className={colour}
            style={{ width: `${shares[status]}%` }}
          />
        ))}
      </View>
      <View
        testID="shares"
        className="flex-row flex-wrap justify-between gap-x-4"
      >
        {parts.map(({ status, colour }) => (
          <View key={status} accessible>
            <View className="flex-row items-center gap-1.5">
              <View className={clsx('size-2 rounded-full', colour)} />
              <Text tone="ink-soft">{t(`common.status.${status}`)}</Text>
            </View>
            <Text variant="title">{formatComprehension(shares[status])}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}
