/** Finds a word in the text, and steps through the phrases that hold it. */
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button, IconButton, SearchField, Text } from '../../../components';
import { usePhraseSearch } from '../../../hooks/reading/reading';
import { useT } from '../../../i18n/wording';
import type { ReadingPlace } from '../useReadingPlace';

interface Props {
  textId: string;
  place: ReadingPlace;
  onClose: () => void;
}

export function FindBar({
  textId,
  place: { index, jumpTo },
  onClose,
}: Props): ReactNode {
  const t = useT();
  const [origin] = useState(index);
  const [{ query, steps }, setSearch] = useState({ query: '', steps: 0 });
  const { data: matches = [], isPlaceholderData } = usePhraseSearch(
    textId,
    query,
  );

  const total = matches.length;
  const firstAhead = Math.max(
    0,
    matches.findIndex(match => match >= origin),
  );
  const current = (((firstAhead + steps) % total) + total) % total;
  const found: number | undefined = matches[current];

  useEffect(() => {
    if (found !== undefined && !isPlaceholderData) {
      jumpTo(found, true, query);
    }
  }, [found, isPlaceholderData, query, jumpTo]);

  const nothing = t(query === '' ? 'reader.find.hint' : 'reader.find.none');
  return (
    <View className="pt-2">
      <View className="flex-row pl-4">
        <View className="flex-1">
          <SearchField
            autoFocus
            label={t('reader.find.label')}
            onSearch={typed => setSearch({ query: typed, steps: 0 })}
          />
        </View>
        <Button
          look="bare"
          size="small"
          label={t('common.done')}
          onPress={onClose}
        />
      </View>
      <View className="flex-row items-center py-0.5 pl-4 pr-1.5">
        <Text aria-live="polite" tone="ink-soft" className="flex-1">
          {total > 0
            ? t('reader.find.count', { match: current + 1, total })
            : nothing}
        </Text>
        <IconButton
          repeats
          icon={ChevronUp}
          label={t('reader.find.previous')}
          disabled={total < 2}
          onPress={() => setSearch({ query, steps: steps - 1 })}
        />
        <IconButton
          repeats
          icon={ChevronDown}
          label={t('reader.find.next')}
          disabled={total < 2}
          onPress={() => setSearch({ query, steps: steps + 1 })}
        />
      </View>
    </View>
  );
}
