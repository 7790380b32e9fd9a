/** The chips above a list of words or kanji: each status with its count, then the order. */
import { statuses } from '@surayomi/contract';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';

import { Chip, ChipStrip, MenuSheet, useSheets } from '../../../components';
import type { Tally } from '../../../hooks/study/tallies';
import { useT } from '../../../i18n/wording';
import { cardSorts } from '../../../lib/review/scope';
import type { ListView } from '../useListView';

export function StatusChips({
  view,
  tally,
}: {
  view: ListView;
  tally: Tally;
}): ReactNode {
  const t = useT();
  return (
    <ChipStrip>
      {[undefined, ...statuses].map(status => (
        <Chip
          key={status ?? 'all'}
          label={t('study.statusCount', {
            status: t(status ? `common.status.${status}` : 'common.all'),
            count: tally[status ?? 'all'],
          })}
          selected={status === view.status}
          onPress={() => view.change({ status })}
        />
      ))}
    </ChipStrip>
  );
}

export function SortChip({ view }: { view: ListView }): ReactNode {
  const t = useT();
  const sheets = useSheets();
  const items = cardSorts.map(sort => ({
    title: t(`study.sort.${sort}`),
    chosen: sort === view.sort,
    onPress: () => view.change({ sort }),
  }));
  return (
    <Chip
      label={t(`study.sort.${view.sort}`)}
      trailingIcon={ChevronDown}
      onPress={() =>
        sheets.show(<MenuSheet title={t('study.sort.title')} items={items} />)
      }
    />
  );
}
