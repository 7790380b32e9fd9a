/** A word list's items in three tabs: matched, ambiguous and without a match. */
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { List, Tabs, Text } from '../../../components';
import type { Matches } from '../../../hooks/level/wordList';
import { useT } from '../../../i18n/wording';
import type { Ticks } from '../useTicks';
import { AmbiguousList, type Settling } from './AmbiguousList';
import { ListNote } from './ListNote';
import { TickList } from './TickList';

const tabs = ['matched', 'ambiguous', 'unmatched'] as const;

interface Props extends Settling {
  matches: Matches;
  ticks: Ticks;
}

export function MatchTabs({ matches, ticks, ...settling }: Props): ReactNode {
  const t = useT();
  const [tab, setTab] = useState<keyof Matches>('matched');
  const lists = {
    matched: (
      <TickList
        entries={matches.matched}
        ticks={ticks}
        header={<ListNote tab="matched" />}
      />
    ),
    ambiguous: <AmbiguousList ambiguous={matches.ambiguous} {...settling} />,
    unmatched: <UnmatchedList unmatched={matches.unmatched} />,
  };
  return (
    <View className="flex-1">
      <Tabs
        options={tabs.map(value => ({
          value,
          label: t(`wordList.tabs.${value}`),
        }))}
        captionOf={value => t('common.words', { count: matches[value].length })}
        value={tab}
        onChange={setTab}
      />
      {matches[tab].length > 0 ? (
        lists[tab]
      ) : (
        <Text tone="ink-soft" className="px-8 py-12 text-center">
          {t(`wordList.empty.${tab}`)}
        </Text>
      )}
    </View>
  );
}

function UnmatchedList({ unmatched }: Pick<Matches, 'unmatched'>): ReactNode {
  return (
    <List
      data={unmatched}
      ListHeaderComponent={<ListNote tab="unmatched" />}
      renderItem={({ item }) => (
        <View className="mx-4 border-b-hairline border-line py-3">
          <Text variant="prose" numberOfLines={2}>
            {item}
          </Text>
        </View>
      )}
    />
  );
}
