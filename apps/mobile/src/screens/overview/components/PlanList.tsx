/** Words to learn under the figure that they lead to, with the button that studies them. */
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Trans } from 'react-i18next';
import { View } from 'react-native';

import { Button, Footer, List, Text } from '../../../components';
import type { ShownPlan } from '../../../hooks/level/overview';
import { useT } from '../../../i18n/wording';
import { wordName } from '../../../lib/ids';
import { formatComprehension } from '../../../lib/reading/comprehension';
import { PlanWord } from './PlanWord';

interface Props {
  plan: ShownPlan;
  reason: string;
  textId?: string;
  onEndReached?: () => void;
  /** Shown above the goal. */
  children?: ReactNode;
}

export function PlanList({
  plan,
  reason,
  textId,
  onEndReached,
  children,
}: Props): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const count = plan.words.length;

  function study(): void {
    const words = plan.words.map(({ lemma, reading }) => ({ lemma, reading }));
    navigation.navigate('Review', { deck: 'chosenWords', words, textId });
  }

  const header = (
    <>
      {children}
      <View className="gap-1 px-4 pb-2 pt-5">
        <Text role="heading" variant="heading">
          <Trans
            i18nKey="overview.goal"
            count={count}
            values={{ figure: formatComprehension(plan.figure) }}
            components={{ figure: <Text variant="heading" tone="accent" /> }}
          />
        </Text>
        <Text tone="ink-soft">{reason}</Text>
      </View>
    </>
  );
  return (
    <>
      <List
        data={plan.rows}
        keyExtractor={({ word }) => wordName(word)}
        ListHeaderComponent={header}
        renderItem={({ item }) => <PlanWord {...item} textId={textId} />}
        onEndReached={onEndReached}
      />
      <Footer>
        <Button label={t('overview.study', { count })} onPress={study} />
      </Footer>
    </>
  );
}
