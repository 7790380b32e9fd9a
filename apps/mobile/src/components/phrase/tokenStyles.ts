/** The styles of running Japanese. They follow the learner's text size, which no class can. */
import { StyleSheet, type TextStyle } from 'react-native';

import { RUBY_SCALE } from '../../lib/reading/rubySpans';
import { fonts, palettes, type Scheme } from '../../theme/tokens';

type Part =
  'unit' | 'text' | 'reading' | 'unknown' | 'learning' | 'known' | 'emphasised';
export type TokenStyles = Record<Part, TextStyle> & { size: number };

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
  const underline = (
    width: number,
    colour: string,
    tint: string,
  ): TextStyle => ({
    borderBottomWidth: width,
    paddingBottom: 3 - width,
    borderBottomColor: colour,
    backgroundColor: tint,
  });
  const styles = StyleSheet.create({
    unit: {
      flexDirection: 'row',
      alignItems: 'flex-end',
      maxWidth: '100%',
      minHeight: textHeight + 3 + (withReadings ? readingHeight + 2 : size / 2),
    },
    text: {
      fontFamily: fonts['ja-regular'],
      fontSize: size,
      lineHeight: textHeight,
      color: palette.ink,
      textAlign: 'center',
      includeFontPadding: false,
    },
    reading: {
      fontFamily: fonts['ja-regular'],
      fontSize: size * RUBY_SCALE,
      lineHeight: readingHeight,
      color: palette['ink-soft'],
      textAlign: 'center',
      includeFontPadding: false,
    },
    unknown: underline(1, palette['info-line'], palette['info-tint']),
    learning: underline(3, palette['amber-line'], palette['amber-tint']),
    known: underline(0, 'transparent', 'transparent'),
    emphasised: { color: palette.accent, fontFamily: fonts['ja-bold'] },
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
