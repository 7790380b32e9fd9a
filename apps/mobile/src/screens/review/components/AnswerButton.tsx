/** An answer, above the wait that it leads to. */
import clsx from 'clsx';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Springy, Text } from '../../../components';
import type { Answer } from '../../../lib/review/schedule';

const looks = {
  again: { face: 'bg-fill', tone: 'ink' },
  good: { face: 'bg-accent', tone: 'on-accent' },
  known: { face: 'bg-accent-tint', tone: 'accent' },
} as const;

interface Props {
  answer: Answer;
  /** Until the card is next due. Null when it never is. */
  days: number | null;
  onAnswer: (answer: Answer) => void;
}

export const AnswerButton = memo(function AnswerButton({
  answer,
  days,
  onAnswer,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { face, tone } = looks[answer];
  const wait =
    days === null ? t('review.never') : t('review.days', { count: days });
  return (
    <Springy onPress={() => onAnswer(answer)} className="flex-1">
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
});
