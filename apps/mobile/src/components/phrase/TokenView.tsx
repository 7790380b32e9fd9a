/** A token or a piece of a long one, tinted and underlined by its status. A screen holds hundreds, so each has as few views as it can. */
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { FuriganaMode } from '../../lib/preferences';
import type { Piece } from '../../lib/reading/lineUnits';
import { keepOnlyRoom, rubySpans } from '../../lib/reading/rubySpans';
import type { ShownToken } from '../../lib/reading/shownToken';
import { RubyText } from './RubyText';
import type { TokenStyles } from './tokenStyles';
import type { WordActions } from './useWordActions';

/** As on a phone. A browser would wait 50 ms, in which the word could be looked up. */
const pressesInAtOnce = { delayPressIn: 0 };

/** What all the tokens of a phrase share. */
export interface Setting {
  content: string;
  look: TokenStyles;
  furigana: FuriganaMode;
  emphasise?: (token: ShownToken) => boolean;
  actions?: WordActions;
}

interface Props {
  piece: Piece;
  setting: Setting;
}

export function TokenView({
  piece: { token, from, to },
  setting: { content, look, furigana, emphasise, actions },
}: Props): ReactNode {
  const { counted, status } = token;
  const isWord = token.kind !== 'punctuation';
  const unseen = furigana === 'notKnown' && status === 'known';
  const spans = rubySpans(
    furigana === 'none' ? { ...token, reading: '' } : token,
    from,
    to,
    content,
  );
  const isStack = isWord && spans.length === 1;
  const style = [
    look[counted ? status : 'known'],
    emphasise?.(token) && look.emphasised,
  ];

  const text = (unseen ? spans.map(keepOnlyRoom) : spans).map((span, at) => {
    const run = (
      <RubyText
        key={at}
        span={span}
        look={look}
        style={style}
        unseen={unseen}
      />
    );
    return isStack || span.reading === undefined ? (
      run
    ) : (
      <View key={at} cssInterop={false} style={look.span}>
        {run}
      </View>
    );
  });
  if (!isWord) {
    return text;
  }

  const box = [
    isStack ? look.stack : look.word,
    from === 0 && look.wordStart,
    to === token.surface.length && look.wordEnd,
  ];
  return actions ? (
    <Pressable
      role="button"
      aria-label={token.surface}
      aria-hidden={from > 0}
      tabIndex={from > 0 ? -1 : 0}
      accessibilityLanguage="ja"
      accessibilityHint={counted ? actions.hints[status] : undefined}
      {...actions.sentence}
      testID={counted && from === 0 ? `word-${status}` : undefined}
      cssInterop={false}
      {...pressesInAtOnce}
      onPressIn={() => actions.touch(token)}
      onPress={() => actions.press(token)}
      style={({ pressed }) => (pressed ? [box, look.pressed] : box)}
    >
      {text}
    </Pressable>
  ) : (
    <View cssInterop={false} style={box}>
      {text}
    </View>
  );
}
