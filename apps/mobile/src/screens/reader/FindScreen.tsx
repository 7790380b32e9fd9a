/** Find: the phrases of a text that hold a word. Each opens Text View at its place. */
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, type ReactNode } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import {
  EmptyState,
  Loaded,
  ResultList,
  Screen,
  SearchHeader,
  Text,
  type Slot,
} from '../../components';
import { useFind, type Match } from '../../hooks/reading/find';
import { useT } from '../../i18n/wording';
import type { ScreenProps } from '../../navigation/routes';
import { MatchRow } from './components/MatchRow';

const hint = <Nothing why="hint" />;
const noMatches = <Nothing why="none" />;

export function FindScreen(props: ScreenProps<'Find'>): ReactNode {
  return (
    <Screen>
      <Finder {...props} />
    </Screen>
  );
}

function Finder({
  route: { params },
  navigation,
}: ScreenProps<'Find'>): ReactNode {
  const t = useT();
  const { textId } = params;
  const { query, onSearch, matches, opensAt } = useFind(
    textId,
    params.query,
    params.fromMatch,
  );
  const count = matches.data?.[0]?.total;

  const open = useLatestCallback(({ index }: Match) =>
    navigation.popTo(
      'TextView',
      { textId, found: { query, index } },
      { merge: true },
    ),
  );
  const renderSlot = useCallback(
    (slot: Slot<Match>) => <MatchRow slot={slot} onOpen={open} />,
    [open],
  );

  return (
    <>
      <SearchHeader
        label={t('reader.find.label')}
        defaultValue={params.query}
        onSearch={onSearch}
        onCancel={navigation.goBack}
      />
      <Text
        aria-live="polite"
        variant="footnote"
        tone="ink-faint"
        className="px-4 pb-1 pt-2"
      >
        {count && t('reader.find.total', { count })}
      </Text>
      <Loaded query={matches}>
        {list => (
          <ResultList
            // For a moment a list keeps going back to the row that it opened at, whatever it holds by then.
            key={opensAt}
            evenRows
            query={query}
            items={list}
            initialScrollIndex={opensAt || undefined}
            renderSlot={renderSlot}
            onEndReached={matches.readMore}
            keyboardDismissMode="on-drag"
            ListEmptyComponent={query ? noMatches : hint}
          />
        )}
      </Loaded>
    </>
  );
}

function Nothing({ why }: { why: 'hint' | 'none' }): ReactNode {
  const t = useT();
  return (
    <View className="pt-10">
      <EmptyState
        icon={why === 'none' ? SearchX : Search}
        {...t(`reader.find.${why}`, { returnObjects: true })}
      />
    </View>
  );
}
