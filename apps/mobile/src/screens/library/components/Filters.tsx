/** The tabs, the order and the tags above the list. */
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Chip, ChipStrip, Tabs } from '../../../components';
import { useT } from '../../../i18n/wording';
import { libraryTabs, type Listing } from '../useListing';
import { SortButton } from './SortButton';

export const Filters = memo(function Filters({
  tab,
  total,
  tags,
  tag: chosen,
  setTab,
  setTag,
}: Listing): ReactNode {
  const t = useT();
  return (
    <>
      <Tabs
        options={libraryTabs.map(value => ({
          value,
          label: t(`library.tabs.${value}`),
        }))}
        value={tab}
        onChange={setTab}
        trailing={tab === 'all' && total > 0 && <SortButton />}
      />
      {tags.length > 0 && total > 0 && (
        <View className="pt-2">
          <ChipStrip>
            {[null, ...tags].map(tag => (
              <Chip
                key={tag ?? ''}
                label={tag ?? t('common.all')}
                selected={tag === chosen}
                onPress={() => setTag(tag === chosen ? null : tag)}
              />
            ))}
          </ChipStrip>
        </View>
      )}
    </>
  );
});
