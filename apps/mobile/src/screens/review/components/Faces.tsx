/** The front and the back of a flashcard. */
import type { ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { Badge, guarded, Text } from '../../../components';
import { ListenPill } from './ListenPill';

/** The largest size at which the word still fits across a small phone. */
function sizeFor(headword: string): 'hero' | 'display' | 'title' {
  if (headword.length <= 4) {
    return 'hero';
  }
  return headword.length <= 8 ? 'display' : 'title';
}

export function Headword({ children }: { children: string }): ReactNode {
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

interface FaceProps {
  headword: string;
  /** What the Listen button says. */
  spoken: string;
}

interface FrontProps extends FaceProps {
  note?: string;
  onPress: () => void;
}

export function Front({
  headword,
  spoken,
  note,
  onPress,
}: FrontProps): ReactNode {
  // A shortcut for the thumb. Screen readers and keyboards have the button below.
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={guarded(onPress)}
      className="flex-1 items-center justify-center gap-4 px-4"
    >
      <View className="min-h-5">{note ? <Badge label={note} /> : null}</View>
      <Headword>{headword}</Headword>
      <ListenPill spoken={spoken} />
    </Pressable>
  );
}

interface BackProps extends FaceProps {
  reading: string;
  children: ReactNode;
}

export function Back({
  headword,
  spoken,
  reading,
  children,
}: BackProps): ReactNode {
  return (
    <ScrollView contentContainerClassName="gap-4 px-4 pb-2 pt-4">
      <View className="gap-1">
        <Headword>{headword}</Headword>
        <View className="flex-row flex-wrap items-center justify-center gap-x-3">
          {reading !== '' && (
            <Text variant="heading" weight="regular" tone="ink-soft">
              {reading}
            </Text>
          )}
          <ListenPill spoken={spoken} />
        </View>
      </View>
      {children}
    </ScrollView>
  );
}
