/** A segment for each card of the sitting: green when done, amber while it waits for a second look. */
import clsx from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../../components';
import type { Progress } from '../../../lib/review/sitting';

export function SittingProgress({
  current,
  outcomes,
  done,
}: Progress): ReactNode {
  const { t } = useTranslation();
  const doneCount = done.filter(Boolean).length;

  function colourOf(card: number): string {
    if (card === current) {
      return 'bg-ink';
    }
    if (done[card]) {
      return 'bg-accent';
    }
    return outcomes[card] ? 'bg-amber' : 'bg-line';
  }

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('study.review.progress')}
      aria-valuemin={0}
      aria-valuemax={done.length}
      aria-valuenow={doneCount}
      className="flex-row items-center gap-[3px] px-4 pb-1"
    >
      {done.map((_, card) => (
        <View
          key={card}
          className={clsx('h-1 flex-1 rounded-full', colourOf(card))}
        />
      ))}
      <Text variant="footnote" tone="ink-faint" className="min-w-12 text-right">
        {t('study.review.left', { count: done.length - doneCount })}
      </Text>
    </View>
  );
}
