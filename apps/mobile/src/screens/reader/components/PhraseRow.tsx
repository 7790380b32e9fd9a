/** One phrase of the reader. A tap looks a word up, and a long press acts on the sentence. */
import clsx from 'clsx';
import { memo, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  useLongPressGesture,
} from 'react-native-gesture-handler';

import { PhraseText, useSheets } from '../../../components';
import type { ShownPhrase } from '../../../hooks/reading/reading';
import type { ShownToken } from '../../../lib/reading/shownToken';
import { soughtIn } from '../../../lib/reading/soughtTokens';
import { usePreferences } from '../../../store/preferences';
import type { WordTaps } from '../useWordTaps';
import { SentenceMenu } from './SentenceMenu';

const LONG_PRESS_MS = 400;

export interface PhraseRowProps extends WordTaps {
  phrase: ShownPhrase;
  highlighted: boolean;
  /** What Find is looking for in it. */
  sought?: string;
}

export const PhraseRow = memo(function PhraseRow({
  phrase,
  highlighted,
  sought,
  onTouchWord,
  onPressWord,
}: PhraseRowProps): ReactNode {
  const [{ textSize, furigana }] = usePreferences();
  const sheets = useSheets();

  const openMenu = (): void => sheets.show(<SentenceMenu phrase={phrase} />);
  // Lifting the finger after a long press would also count as a tap on the word under it.
  const heldDown = useRef(false);
  const longPress = useLongPressGesture({
    minDuration: LONG_PRESS_MS,
    disableReanimated: true,
    onActivate() {
      heldDown.current = true;
      openMenu();
      sheets.dismissed().then(() => {
        heldDown.current = false;
      });
    },
  });

  function openWord(token: ShownToken): void {
    if (!heldDown.current) {
      onPressWord(token, phrase);
    }
  }

  const startsParagraph = phrase.index === 0 || phrase.lead.includes('\n');
  return (
    <GestureDetector gesture={longPress} touchAction="pan-y">
      <View
        testID={`phrase-${phrase.index}`}
        collapsable={false}
        className={clsx('px-4', startsParagraph && 'pt-4')}
      >
        <View>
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
            onTouchToken={token => onTouchWord(token, phrase)}
            onPressToken={openWord}
            onSentenceAction={openMenu}
          />
        </View>
      </View>
    </GestureDetector>
  );
});
