/** Library's search, which takes the place of its header. */
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button, SearchField } from '../../../components';
import { useT } from '../../../i18n/wording';

interface Props {
  /** Null closes the search. */
  onSearch: (query: string | null) => void;
}

export const SearchBar = memo(function SearchBar({
  onSearch,
}: Props): ReactNode {
  const t = useT();
  return (
    <View className="min-h-14 flex-row items-center pl-4">
      <View className="flex-1">
        <SearchField
          autoFocus
          label={t('library.search.label')}
          onSearch={onSearch}
        />
      </View>
      <Button
        look="bare"
        size="small"
        label={t('common.cancel')}
        onPress={() => onSearch(null)}
      />
    </View>
  );
});
