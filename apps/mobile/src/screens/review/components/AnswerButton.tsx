/** An answer, above the wait that it leads to. */
import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Springy, Text } from '../../../components';
import { useT } from '../../../i18n/wording';
import type { Card } from '../../../lib/review/card';
import { intervalAfter, type Answer } from '../../../lib/review/schedule';

const looks = {
  again: { face: 'bg-fill', tone: 'ink' },
  good: { face: 'bg-accent', tone: 'on-accent' },
  known: { face: 'bg-accent-tint', tone: 'accent' },
} as const;

interface Props {
  card: Card;
  answer: Answer;
  onPress: () => void;
}

export function AnswerButton({ card, answer, onPress }: Props): ReactNode {
  const t = useT();
  const { face, tone } = looks[answer];
  const wait =
    answer === 'known'
      ? t('review.never')
      : t('review.days', {
          count: intervalAfter(card, answer),
        });
  return (
    <Springy onPress={onPress} className="flex-1">
      <View
        className={clsx('min-h-14 justify-center rounded-control p-1', face)}
      >
        <Text
          variant="subheading"
          weight="bold"
          tone={tone}
          className="text-center"
        >
          {t(`review.answers.${answer}`)}
        </Text>
        <Text
          variant="caption"
          weight="medium"
          tone={tone}
          numberOfLines={1}
          className="text-center"
        >
          {wait}
        </Text>
      </View>
    </Springy>
  );
}
