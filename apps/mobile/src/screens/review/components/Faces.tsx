/** The front and the back of a flashcard. */
import type { ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { Badge, Text } from '../../../components';

/** The largest size at which the word still fits across a small phone. */
function sizeFor(headword: string): 'hero' | 'display' | 'title' {
  if (headword.length <= 4) {
    return 'hero';
  }
  return headword.length <= 8 ? 'display' : 'title';
}

function Headword({ children }: { children: string }): ReactNode {
  return (
    <Text
      japanese
      role="heading"
      testID="card-headword"
      accessibilityLanguage="ja"
      variant={sizeFor(children)}
      maxFontSizeMultiplier={1.2}
      numberOfLines={4}
      className="text-center"
    >
      {children}
    </Text>
  );
}

interface FrontProps {
  headword: string;
  note?: string;
  onPress: () => void;
}

export function Front({ headword, note, onPress }: FrontProps): ReactNode {
  // A shortcut for the thumb. Screen readers and keyboards have the button below.
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={onPress}
      className="flex-1 items-center justify-center px-4"
    >
      <View className="min-h-9">{note ? <Badge label={note} /> : null}</View>
      <Headword>{headword}</Headword>
    </Pressable>
  );
}

interface BackProps {
  headword: string;
  reading: string;
  children: ReactNode;
}

export function Back({ headword, reading, children }: BackProps): ReactNode {
  return (
    <ScrollView contentContainerClassName="gap-4 px-4 pb-2 pt-5">
      <View>
        <Headword>{headword}</Headword>
        {reading !== '' && (
          <Text
            variant="heading"
            weight="regular"
            tone="ink-soft"
            className="text-center"
          >
            {reading}
          </Text>
        )}
      </View>
      {children}
    </ScrollView>
  );
}
