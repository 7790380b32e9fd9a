/** The styles of running Japanese. They follow the learner's text size, which no class can. */
import type { Status } from '@surayomi/contract';
import { StyleSheet, type TextStyle } from 'react-native';

import { RUBY_SCALE } from '../../lib/reading/rubySpans';
import { fonts, palettes, type Scheme } from '../../theme/tokens';

type Box =
  'unit' | 'word' | 'stack' | 'wordStart' | 'wordEnd' | 'span' | 'pressed';
type Lettering = Status | 'reading' | 'unseen' | 'emphasised';
export type TokenStyles = Record<Box | Lettering, TextStyle> & { size: number };

/** Just enough to part two tinted words. */
const WORD_GAP = 2.5;

const made = new Map<string, TokenStyles>();

/** Every status takes up the same room, so that marking a word never moves a line. */
function make(
  scheme: Scheme,
  size: number,
  withReadings: boolean,
): TokenStyles {
  const palette = palettes[scheme];
  const readingHeight = Math.round(size * 0.66);
  const textHeight = Math.round(size * 1.32);
  const text = (
    underline: number,
    colour: string,
    tint: string,
  ): TextStyle => ({
    fontFamily: fonts['ja-regular'],
    fontSize: size,
    lineHeight: textHeight,
    color: palette.ink,
    textAlign: 'center',
    includeFontPadding: false,
    flexShrink: 1,
    borderBottomWidth: underline,
    paddingBottom: 3 - underline,
    borderBottomColor: colour,
    backgroundColor: tint,
  });
  const line: TextStyle = {
    maxWidth: '100%',
    minHeight: textHeight + 3 + (withReadings ? readingHeight + 2 : size / 2),
  };
  const row: TextStyle = { flexDirection: 'row', alignItems: 'flex-end' };
  const word = { ...line, flexShrink: 1 };
  const styles = StyleSheet.create({
    unit: { ...line, ...row },
    word: { ...word, ...row },
    stack: { ...word, justifyContent: 'flex-end' },
    wordStart: { marginLeft: WORD_GAP / 2 },
    wordEnd: { marginRight: WORD_GAP / 2 },
    span: { flexShrink: 1 },
    pressed: { opacity: 0.5 },
    unseen: { opacity: 0 },
    reading: {
      fontFamily: fonts['ja-regular'],
      fontSize: size * RUBY_SCALE,
      lineHeight: readingHeight,
      color: palette['ink-soft'],
      textAlign: 'center',
      includeFontPadding: false,
    },
    unknown: text(1, palette['info-line'], palette['info-tint']),
    learning: text(3, palette['amber-line'], palette['amber-tint']),
    known: text(0, 'transparent', 'transparent'),
    emphasised: {
      color: palette.accent,
      fontFamily: fonts['ja-bold'],
      backgroundColor: 'transparent',
    },
  });
  return { ...styles, size };
}

export function tokenStyles(
  scheme: Scheme,
  size: number,
  withReadings: boolean,
): TokenStyles {
  const key = `${scheme} ${size} ${withReadings}`;
  const styles = made.get(key) ?? make(scheme, size, withReadings);
  made.set(key, styles);
  return styles;
}
