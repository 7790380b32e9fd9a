/** A search that takes the place of a screen's header. */
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { useT } from '../../i18n/wording';
import { Button } from '../buttons/Button';
import { SearchField, type SearchFieldProps } from './SearchField';

interface Props extends SearchFieldProps {
  onCancel: () => void;
}

export const SearchHeader = memo(function SearchHeader({
  onCancel,
  ...field
}: Props): ReactNode {
  const t = useT();
  return (
    <View className="min-h-14 flex-row items-center pl-4">
      <SearchField autoFocus className="flex-1" {...field} />
      <Button
        look="bare"
        size="small"
        label={t('common.cancel')}
        onPress={onCancel}
      />
    </View>
  );
});
