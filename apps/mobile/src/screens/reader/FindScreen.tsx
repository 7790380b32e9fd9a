/** Find: the phrases of a text that hold a word. Each opens Text View at its place. */
import type { ListRenderItem } from '@shopify/flash-list';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, type ReactNode } from 'react';
import { View } from 'react-native';

import {
  EmptyState,
  List,
  Loaded,
  Screen,
  SearchHeader,
  Text,
} from '../../components';
import { useFind, type Match } from '../../hooks/reading/find';
import { useT } from '../../i18n/wording';
import type { ScreenProps } from '../../navigation/routes';
import { MatchRow } from './components/MatchRow';

export function FindScreen({
  route: { params },
  navigation,
}: ScreenProps<'Find'>): ReactNode {
  const t = useT();
  const { textId, fromMatch } = params;
  const { query, onSearch, matches } = useFind(textId, params.query, fromMatch);
  const count = matches.data?.[0]?.total;

  const renderItem = useCallback<ListRenderItem<Match>>(
    ({ item }) => (
      <MatchRow
        match={item}
        onPress={() =>
          navigation.popTo(
            'TextView',
            { textId, found: { query, index: item.index } },
            { merge: true },
          )
        }
      />
    ),
    [navigation, textId, query],
  );

  return (
    <Screen>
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
          <List
            query={query}
            data={list}
            initialScrollIndex={fromMatch || undefined}
            renderItem={renderItem}
            onEndReached={matches.readMore}
            keyboardDismissMode="on-drag"
            ListEmptyComponent={
              <View className="pt-10">
                <EmptyState
                  icon={query ? SearchX : Search}
                  {...t(query ? 'reader.find.none' : 'reader.find.hint', {
                    returnObjects: true,
                  })}
                />
              </View>
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
