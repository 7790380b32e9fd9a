/** Words, Sentences and Texts, as pills, so that they rank below the Notebook's underlined tabs. */
import clsx from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from '../../../components';
import {
  useBookmarkCounts,
  type BookmarkKind,
} from '../../../hooks/notebook/bookmarks';
import { useT } from '../../../i18n/wording';

const kinds = ['word', 'sentence', 'text'] as const;

interface Props {
  value: BookmarkKind;
  onChange: (kind: BookmarkKind) => void;
}

export function KindTabs({ value, onChange }: Props): ReactNode {
  const t = useT();
  const { data: counts } = useBookmarkCounts();
  return (
    <View role="tablist" className="flex-row flex-wrap gap-x-2 px-4 pb-1 pt-2">
      {kinds.map(kind => {
        const selected = kind === value;
        const tone = selected ? 'page' : 'ink-soft';
        const count = counts?.[kind];
        return (
          <Pressable
            key={kind}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(kind)}
            className="min-h-11 justify-center active:opacity-60"
          >
            <View
              className={clsx(
                'flex-row gap-1.5 rounded-full px-3 py-2',
                selected ? 'bg-ink' : 'bg-fill',
              )}
            >
              <Text variant="footnote" tone={tone}>
                {t(`bookmarks.kinds.${kind}`)}
              </Text>
              {count !== undefined && (
                <Text variant="footnote" weight="regular" tone={tone}>
                  {t('bookmarks.count', { count })}
                </Text>
              )}
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
