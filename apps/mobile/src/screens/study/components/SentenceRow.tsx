/** A sentence with a word picked out. It opens its text at that place. */
import { useNavigation } from '@react-navigation/native';
import type { Word } from '@surayomi/japanese';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Glyph, Text } from '../../../components';
import type { Sentence } from '../../../hooks/study/vocabulary';
import { isTokenOf } from '../../../lib/words/isTokenOf';

export function SentenceRow({
  word,
  sentence,
}: {
  word: Word;
  sentence: Sentence;
}): ReactNode {
  const navigation = useNavigation();
  const { id: phraseId, textId, textTitle, tokens } = sentence;
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('TextView', { textId, phraseId })}
      className="mx-4 flex-row items-center gap-3 border-b-hairline border-line py-3 active:opacity-60"
    >
      <View className="flex-1 gap-1">
        <Text japanese variant="prose">
          {tokens.map(token =>
            isTokenOf(word, token) ? (
              <Text key={token.offset} japanese variant="prose" weight="bold">
                {token.surface}
              </Text>
            ) : (
              token.surface
            ),
          )}
        </Text>
        <Text variant="caption" tone="ink-faint" numberOfLines={1}>
          {textTitle}
        </Text>
      </View>
      <Glyph icon={ChevronRight} tone="ink-faint" size={18} />
    </Pressable>
  );
}
