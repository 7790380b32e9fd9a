/** A text's overview: how its words stand, and the fewest to learn for its next level. */
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileX from 'lucide-react-native/icons/file-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { EmptyState, Loaded, Screen, TextGone } from '../../components';
import { useOverview, type Overview } from '../../hooks/level/overview';
import { useT } from '../../i18n/wording';
import type { ScreenProps } from '../../navigation/routes';
import { PlanList } from './components/PlanList';
import { Shares } from './components/Shares';

const FIRST_ROWS = 40;

export function TextOverviewScreen({
  route,
}: ScreenProps<'TextOverview'>): ReactNode {
  const [rowCount, setRowCount] = useState(FIRST_ROWS);
  const overview = useOverview(route.params.textId, rowCount);
  return (
    <Screen title={overview.data?.text.title ?? ''}>
      <Loaded query={overview}>
        {found =>
          found ? (
            <Body
              {...found}
              onEndReached={() =>
                setRowCount(Math.max(rowCount, 2 * found.plan.rows.length))
              }
            />
          ) : (
            <TextGone />
          )
        }
      </Loaded>
    </Screen>
  );
}

function Body({
  text,
  plan,
  onEndReached,
}: Overview & { onEndReached: () => void }): ReactNode {
  const t = useT();
  if (text.staleCount > 0) {
    return (
      <EmptyState
        icon={Hourglass}
        title={t('overview.analysing')}
        message={t('overview.analysingMessage')}
      />
    );
  }
  if (text.wordCount === 0) {
    return <EmptyState icon={FileX} title={t('overview.noWords')} />;
  }
  return plan.words.length === 0 ? (
    <ScrollView contentContainerClassName="grow">
      <Shares text={text} />
      <EmptyState
        icon={CircleCheck}
        title={t('overview.allKnown')}
        message={t('overview.allKnownMessage')}
      />
    </ScrollView>
  ) : (
    <PlanList
      plan={plan}
      textId={text.id}
      reason={t('overview.why')}
      onEndReached={onEndReached}
    >
      <Shares text={text} />
    </PlanList>
  );
}
