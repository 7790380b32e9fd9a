/** An answer, above the wait that it leads to. */
import clsx from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Springy, Text } from '../../../components';
import type { Card } from '../../../lib/review/card';
import { intervalAfter } from '../../../lib/review/schedule';
import type { Reply } from '../../../lib/review/sitting';

const solid = { face: 'bg-accent', tone: 'on-accent' } as const;
const looks = {
  again: { face: 'bg-fill', tone: 'ink' },
  good: solid,
  gotIt: solid,
  known: { face: 'bg-accent-tint', tone: 'accent' },
} as const;

interface Props {
  card: Card;
  reply: Reply;
  onPress: () => void;
}

export function AnswerButton({ card, reply, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { face, tone } = looks[reply];
  const wait =
    reply === 'known'
      ? t('study.review.never')
      : t('study.review.days', {
          count: intervalAfter(card, reply === 'gotIt' ? 'again' : reply),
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
          {t(`study.review.answers.${reply}`)}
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
