/** What the filter holds for review, and the button that starts it. */
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, Text } from '../../../components';
import type { Tally } from '../../../hooks/study/tallies';
import { useT } from '../../../i18n/wording';
import type { ReviewScope } from '../../../lib/review/scope';
import { useNextDue } from '../useNextDue';

interface Props {
  scope: Exclude<ReviewScope, { deck: 'chosenWords' }>;
  /** Of every status. */
  tally: Tally;
}

export function ReviewPrompt({ scope, tally }: Props): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const nextDue = useNextDue(tally);
  const { status } = scope;
  if (status === 'known') {
    return null;
  }
  const due = status === 'unknown' ? 0 : tally.due;
  const fresh = status === 'learning' ? 0 : tally.unknown;
  const [headline, ...details] = [
    status !== 'unknown' && t('study.start.due', { count: due }),
    status !== 'unknown' && nextDue,
    status !== 'learning' && t('study.start.fresh', { count: fresh }),
  ].filter(Boolean);

  return (
    <View className="mx-4 flex-row items-center gap-3 border-b-hairline border-line pb-3 pt-2">
      <View testID="review-prompt" className="flex-1">
        <Text variant="heading">{headline}</Text>
        {details.length > 0 && (
          <Text tone="ink-faint">{details.join(' · ')}</Text>
        )}
      </View>
      <Button
        size="small"
        label={t('study.start.label')}
        disabled={due + fresh === 0}
        onPress={() => navigation.navigate('Review', scope)}
        className="min-w-28"
      />
    </View>
  );
}
