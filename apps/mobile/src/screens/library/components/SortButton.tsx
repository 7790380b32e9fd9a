/** Shows how the texts are ordered, and offers the other order. */
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Glyph, MenuSheet, Text, useSheets } from '../../../components';
import { useT } from '../../../i18n/wording';
import { librarySorts } from '../../../lib/preferences';
import { usePreferences } from '../../../store/preferences';

export function SortButton(): ReactNode {
  const t = useT();
  const sheets = useSheets();
  const [{ librarySort }, prefer] = usePreferences();
  const current = t(`library.sort.${librarySort}`);
  const items = librarySorts.map(sort => ({
    title: t(`library.sort.${sort}`),
    chosen: sort === librarySort,
    onPress: () => prefer('librarySort', sort),
  }));

  return (
    <Pressable
      role="button"
      aria-label={t('library.sort.current', { sort: current })}
      onPress={() =>
        sheets.show(<MenuSheet title={t('library.sort.title')} items={items} />)
      }
      className="min-h-11 max-w-[42%] flex-row items-center gap-0.5 pr-2.5 active:opacity-60"
    >
      <Text
        variant="footnote"
        tone="ink-faint"
        numberOfLines={1}
        className="shrink"
      >
        {current}
      </Text>
      <Glyph icon={ChevronDown} tone="ink-faint" size={16} />
    </Pressable>
  );
}
