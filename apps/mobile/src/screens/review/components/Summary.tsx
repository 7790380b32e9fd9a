/** The end of a sitting: how it went, when more is due, and the way on. */
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Button, EmptyState, Text } from '../../../components';
import { useTally } from '../../../hooks/study/tallies';
import { useT } from '../../../i18n/wording';
import { answers } from '../../../lib/review/schedule';
import { learningIn, type ReviewScope } from '../../../lib/review/scope';
import type { SittingState } from '../../../lib/review/sitting';
import { useNextDue } from '../../study/useNextDue';

interface Props extends Pick<SittingState, 'outcomes'> {
  /** What this sitting left of its scope. */
  rest: ReviewScope;
  onContinue: (scope: ReviewScope) => void;
  onDone: () => void;
}

export function Summary({
  outcomes,
  rest,
  onContinue,
  onDone,
}: Props): ReactNode {
  const t = useT();
  const left = useTally(rest).data;
  const deck = useTally(learningIn(rest)).data;
  const nextDue = useNextDue(deck);

  const waiting =
    left && (rest.deck === 'chosenWords' ? left.all - left.known : left.due);
  const next = waiting || left?.unknown ? rest : deck?.due && learningIn(rest);
  const onlyNew = next === rest && !waiting;
  const outlook = deck?.due
    ? t('review.stillDue', { count: deck.due })
    : (nextDue ?? t('review.nothingPlanned'));

  return (
    <>
      <ScrollView contentContainerClassName="grow justify-center">
        <View>
          <EmptyState
            icon={CalendarCheck}
            title={t('review.finished', { count: outcomes.length })}
            message={deck && outlook}
          />
        </View>
        {outcomes.length > 0 && <Figures outcomes={outcomes} />}
      </ScrollView>
      <View className="gap-2 p-4">
        {next ? (
          <Button
            look="quiet"
            label={t(onlyNew ? 'review.learnMore' : 'review.more')}
            onPress={() => onContinue(next)}
          />
        ) : null}
        <Button size="large" label={t('common.done')} onPress={onDone} />
      </View>
    </>
  );
}

function Figures({ outcomes }: Pick<SittingState, 'outcomes'>): ReactNode {
  const t = useT();
  return (
    <View
      testID="outcomes"
      className="mx-4 flex-row border-y-hairline border-line py-4"
    >
      {answers.map(answer => (
        <View key={answer} accessible className="flex-1 items-center">
          <Text variant="title">
            {outcomes.filter(outcome => outcome === answer).length}
          </Text>
          <Text tone="ink-faint">{t(`review.answers.${answer}`)}</Text>
        </View>
      ))}
    </View>
  );
}
