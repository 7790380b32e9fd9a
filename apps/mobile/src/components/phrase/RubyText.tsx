/** A run of a token's text, with its reading above it. */
import type { ReactNode } from 'react';
import { Text, type StyleProp, type TextStyle } from 'react-native';

import type { RubySpan } from '../../lib/reading/rubySpans';
import type { TokenStyles } from './tokenStyles';

interface Props {
  span: RubySpan;
  look: TokenStyles;
  style: StyleProp<TextStyle>;
  /** The reading only keeps its room. */
  unseen: boolean;
}

export function RubyText({ span, look, style, unseen }: Props): ReactNode {
  const [left, right] = span.overhang;
  return (
    <>
      {span.reading !== undefined && (
        <Text
          aria-hidden
          cssInterop={false}
          allowFontScaling={false}
          style={[
            look.reading,
            unseen && look.unseen,
            left + right > 0 && {
              marginLeft: -left * look.size,
              marginRight: -right * look.size,
            },
          ]}
        >
          {span.reading}
        </Text>
      )}
      <Text cssInterop={false} allowFontScaling={false} style={style}>
        {span.text}
      </Text>
    </>
  );
}
