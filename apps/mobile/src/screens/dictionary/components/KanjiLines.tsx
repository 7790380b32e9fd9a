/** The kanji of a word with their meanings. Each opens its own page. */
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Glyph, Text } from '../../../components';
import type { KanjiEntry } from '../../../hooks/reading/lookup';

interface Props {
  kanji: KanjiEntry[];
  onOpen: (char: string) => void;
}

export function KanjiLines({ kanji, onOpen }: Props): ReactNode {
  if (kanji.length === 0) {
    return null;
  }
  return (
    <View className="border-t-hairline border-line py-1.5">
      {kanji.map(({ char, meanings }) => (
        <Pressable
          key={char}
          role="button"
          onPress={() => onOpen(char)}
          className="min-h-11 flex-row items-center gap-3 px-4 active:opacity-60"
        >
          <Text
            variant="heading"
            weight="regular"
            className="min-w-9 rounded-small bg-fill py-[5px] text-center"
          >
            {char}
          </Text>
          <Text tone="ink-soft" numberOfLines={1} className="flex-1">
            {meanings.join(', ')}
          </Text>
          <Glyph icon={ChevronRight} tone="ink-faint" size={18} />
        </Pressable>
      ))}
    </View>
  );
}
