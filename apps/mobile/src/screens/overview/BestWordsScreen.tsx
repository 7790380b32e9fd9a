/** The words that open up the most of the unfinished library. */
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';

import { EmptyState, Loaded, Screen } from '../../components';
import { useBestWords } from '../../hooks/level/overview';
import { useT } from '../../i18n/wording';
import { formatComprehension } from '../../lib/reading/comprehension';
import type { ScreenProps } from '../../navigation/routes';
import { PlanList } from './components/PlanList';

export function BestWordsScreen({
  navigation,
}: ScreenProps<'BestWords'>): ReactNode {
  const t = useT();
  const best = useBestWords();
  return (
    <Screen title={t('library.bestWords.title')}>
      <Loaded query={best}>
        {plan =>
          plan.words.length > 0 ? (
            <PlanList
              plan={plan}
              reason={t('bestWords.why', {
                count: plan.textCount,
                figure: formatComprehension(plan.current),
              })}
            />
          ) : (
            <EmptyState
              icon={TrendingUp}
              title={t('bestWords.empty')}
              message={t('bestWords.emptyMessage')}
              action={{
                label: t('bestWords.add'),
                onPress: () => navigation.navigate('TextForm', {}),
              }}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
