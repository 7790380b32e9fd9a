/** One token, tinted and underlined by its status. A screen holds hundreds, so each has as few views as it can. */
import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { FuriganaMode } from '../../lib/preferences';
import { keepOnlyRoom, rubySpans } from '../../lib/reading/rubySpans';
import type { ShownToken } from '../../lib/reading/shownToken';
import { RubyText } from './RubyText';
import type { TokenStyles } from './tokenStyles';
import type { WordActions } from './useWordActions';

interface Props {
  token: ShownToken;
  content: string;
  look: TokenStyles;
  furigana: FuriganaMode;
  emphasised: boolean;
  actions?: WordActions;
}

export const TokenView = memo(function TokenView({
  token,
  content,
  look,
  furigana,
  emphasised,
  actions,
}: Props): ReactNode {
  const { counted, status } = token;
  const isWord = token.kind !== 'punctuation';
  const unseen = furigana === 'notKnown' && status === 'known';
  const spans = rubySpans(
    furigana === 'none' ? { ...token, reading: '' } : token,
    content,
  );
  const isStack = isWord && spans.length === 1;
  const style = [
    look[counted ? status : 'known'],
    emphasised && look.emphasised,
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

  const box = isStack ? look.stack : look.word;
  return actions ? (
    <Pressable
      role="button"
      aria-label={token.surface}
      accessibilityLanguage="ja"
      accessibilityHint={counted ? actions.hints[status] : undefined}
      {...actions.sentence}
      testID={counted ? `word-${status}` : undefined}
      cssInterop={false}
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
});
