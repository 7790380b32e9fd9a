/** One token: tinted and underlined by its status, with readings over its kanji. */
import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { i18n } from '../../i18n/i18n';
import type { FuriganaMode } from '../../lib/preferences';
import { rubySpans, type RubySpan } from '../../lib/reading/rubySpans';
import type { ShownToken } from '../../lib/reading/shownToken';
import type { TokenStyles } from './tokenStyles';

interface Props {
  token: ShownToken;
  content: string;
  look: TokenStyles;
  furigana: FuriganaMode;
  emphasised: boolean;
  onPress?: (token: ShownToken) => void;
  onSentenceAction?: () => void;
}

export const TokenView = memo(function TokenView({
  token,
  content,
  look,
  furigana,
  emphasised,
  onPress,
  onSentenceAction,
}: Props): ReactNode {
  const textStyle = [
    look.text,
    look[token.counted ? token.status : 'known'],
    emphasised && look.emphasised,
  ];
  const readingStyle = [
    look.reading,
    furigana === 'notKnown' && token.status === 'known' && styles.unseen,
  ];

  function renderText(text: string, key?: number): ReactNode {
    return (
      <Text
        key={key}
        cssInterop={false}
        allowFontScaling={false}
        style={[textStyle, styles.shrinks]}
      >
        {text}
      </Text>
    );
  }

  function renderSpan(
    { text, reading, overhang: [left, right] }: RubySpan,
    key: number,
  ): ReactNode {
    if (reading === undefined) {
      return renderText(text, key);
    }
    const overhang = {
      marginLeft: -left * look.size,
      marginRight: -right * look.size,
    };
    return (
      <View key={key} cssInterop={false} style={styles.shrinks}>
        <Text
          aria-hidden
          cssInterop={false}
          allowFontScaling={false}
          style={[readingStyle, overhang]}
        >
          {reading}
        </Text>
        {renderText(text)}
      </View>
    );
  }

  const spans =
    furigana === 'none'
      ? renderText(token.surface)
      : rubySpans(token, content).map(renderSpan);
  if (!onPress || token.kind === 'punctuation') {
    return token.counted ? (
      <View cssInterop={false} style={styles.word}>
        {spans}
      </View>
    ) : (
      spans
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={token.surface}
      accessibilityLanguage="ja"
      accessibilityHint={
        token.counted ? i18n.t(`common.status.${token.status}`) : undefined
      }
      accessibilityActions={
        onSentenceAction && [
          { name: 'sentence', label: i18n.t('reader.sentenceActions') },
        ]
      }
      onAccessibilityAction={onSentenceAction}
      testID={token.counted ? `word-${token.status}` : undefined}
      cssInterop={false}
      onPress={() => onPress(token)}
      style={({ pressed }) => [styles.word, pressed && styles.pressed]}
    >
      {spans}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  word: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    alignSelf: 'stretch',
    flexShrink: 1,
    marginHorizontal: 0.75,
  },
  shrinks: { flexShrink: 1 },
  pressed: { opacity: 0.5 },
  unseen: { opacity: 0 },
});
