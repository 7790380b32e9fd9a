/** One phrase of the reader. A tap looks a word up, and a long press acts on the sentence. */
import clsx from 'clsx';
import { createContext, memo, useContext, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  useLongPressGesture,
} from 'react-native-gesture-handler';

import { PhraseText } from '../../../components';
import type { ShownPhrase } from '../../../hooks/reading/reading';
import { soughtIn } from '../../../lib/reading/soughtTokens';
import { usePreferences } from '../../../store/preferences';
import type { Touches } from '../useTouches';

const LONG_PRESS_MS = 400;

/** Not a prop, so that a page that arrives or changes draws neither the list nor its gestures again. */
export const NearPhrases = createContext<ReadonlyMap<number, ShownPhrase>>(
  new Map(),
);

interface Props {
  index: number;
  highlighted: boolean;
  /** What Find is looking for in it. */
  sought?: string;
  touches: Touches;
}

export const PhraseRow = memo(function PhraseRow(props: Props): ReactNode {
  const { index, touches } = props;
  const longPress = useLongPressGesture({
    minDuration: LONG_PRESS_MS,
    disableReanimated: true,
    onActivate: () => touches.onHoldPhrase(index),
  });
  return (
    <GestureDetector gesture={longPress} touchAction="pan-y">
      <View testID={`phrase-${index}`} collapsable={false} className="px-4">
        <OnceRead {...props} />
      </View>
    </GestureDetector>
  );
});

function OnceRead(props: Props): ReactNode {
  const phrase = useContext(NearPhrases).get(props.index);
  return phrase ? (
    <Words {...props} phrase={phrase} />
  ) : (
    <View className="h-24" />
  );
}

const Words = memo(function Words({
  phrase,
  highlighted,
  sought,
  touches,
}: Props & { phrase: ShownPhrase }): ReactNode {
  const [{ textSize, furigana }] = usePreferences();
  const startsParagraph = phrase.index === 0 || phrase.lead.includes('\n');
  return (
    <View className={clsx(startsParagraph && 'mt-4')}>
      {highlighted && (
        <View
          testID="highlight"
          className="absolute -left-3 bottom-0 top-2 w-1 rounded-full bg-accent"
        />
      )}
      <PhraseText
        tokens={phrase.tokens}
        size={textSize}
        furigana={furigana}
        emphasise={sought ? soughtIn(phrase.content, sought) : undefined}
        onTouchToken={token => touches.onTouchWord(token, phrase)}
        onPressToken={token => touches.onPressWord(token, phrase)}
        onSentenceAction={() => touches.onHoldPhrase(phrase.index)}
      />
    </View>
  );
});
