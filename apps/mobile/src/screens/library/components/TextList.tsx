/** The library's texts, under everything that scrolls away with them. */
import type { ListRenderItem } from '@shopify/flash-list';
import { useCallback, type ReactNode } from 'react';
import { View } from 'react-native';

import { List, RowGroup, useIsShortScreen } from '../../../components';
import type { TextSummary } from '../../../hooks/reading/reading';
import { useListing } from '../useListing';
import { Filters } from './Filters';
import { NothingListed } from './NothingListed';
import { Shortcut } from './Shortcut';
import { TextRow } from './TextRow';

interface Props {
  texts: TextSummary[];
  /** Null unless the search is open. */
  query: string | null;
  /** Makes way for the results of a search. */
  overview: ReactNode;
}

export function TextList({ texts, query, overview }: Props): ReactNode {
  const { shown, ...listing } = useListing(texts, query ?? '');
  const recommended = listing.tab === 'recommended';
  const browsing = query === null;
  const short = useIsShortScreen();

  const renderItem = useCallback<ListRenderItem<TextSummary>>(
    ({ item }) => <TextRow text={item} recommended={recommended} />,
    [recommended],
  );

  return (
    <List
      data={shown}
      query={query ?? undefined}
      filter={[listing.tab, listing.tag]}
      keyExtractor={text => text.id}
      renderItem={renderItem}
      ListHeaderComponent={
        <>
          {browsing && overview}
          <Filters {...listing} />
          {browsing && recommended && listing.total > 0 && (
            <View className="border-b-hairline border-line py-1">
              <Shortcut to="BestWords" />
            </View>
          )}
        </>
      }
      ListEmptyComponent={
        <View
          className={texts.length === 0 && !short ? 'pb-6 pt-16' : undefined}
        >
          <NothingListed texts={texts} listing={listing} />
          {texts.length === 0 && (
            <RowGroup>
              <Shortcut to="HeadStart" />
            </RowGroup>
          )}
        </View>
      }
    />
  );
}
