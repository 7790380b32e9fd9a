/** The bare input, for places that draw their own frame. */
import clsx from 'clsx';
import {
  useCallback,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import {
  StyleSheet,
  TextInput,
  useWindowDimensions,
  type TextInputProps,
} from 'react-native';

import { usePalette } from '../../theme/palette';

export interface InputHandle {
  focus(): void;
  clear(): void;
}

/**
 * `value` and `maxLength` break Japanese composition on iOS. `defaultValue` is
 * read once: give the input a new `key` to fill it again.
 */
export interface InputProps extends Omit<
  TextInputProps,
  'value' | 'maxLength' | 'style'
> {
  label: string;
  /** It never holds Japanese, so it takes the interface's typeface. */
  latin?: boolean;
  ref?: Ref<InputHandle>;
}

const letteringClass = /(?:text|font|bg|opacity)-\S+/g;

export function Input({
  ref,
  label,
  latin,
  className,
  defaultValue = '',
  onChangeText,
  ...rest
}: InputProps): ReactNode {
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const input = useRef<TextInput>(null);
  const [filling, noteTyped] = useFilling(
    defaultValue,
    [palette.ink, fontScale, className?.match(letteringClass)].join(),
  );

  useImperativeHandle(
    ref,
    () => ({
      focus: () => input.current?.focus(),
      clear() {
        input.current?.clear();
        noteTyped('');
      },
    }),
    [noteTyped],
  );

  return (
    <TextInput
      ref={input}
      aria-label={label}
      defaultValue={filling}
      onChangeText={typed => {
        noteTyped(typed);
        onChangeText?.(typed);
      }}
      placeholderTextColor={palette['ink-faint']}
      cursorColor={palette.accent}
      textAlignVertical={rest.multiline ? 'top' : 'center'}
      style={styles.input}
      className={clsx(
        'min-w-0 text-[16px] text-ink placeholder:text-ink-faint web:outline-none',
        latin ? 'font-ui-regular' : 'font-ja-regular',
        className,
      )}
      {...rest}
    />
  );
}

/** iOS writes `defaultValue` over what was typed whenever the lettering changes, so just then it catches up. */
function useFilling(
  first: string,
  lettering: string,
): [filling: string, noteTyped: (typed: string) => void] {
  // Not state, or each keystroke would draw the input again.
  const typed = useRef(first);
  const noteTyped = useCallback((text: string) => {
    typed.current = text;
  }, []);
  const [filled, setFilled] = useState({ text: first, lettering });
  if (filled.lettering !== lettering) {
    setFilled({ text: typed.current, lettering });
  }
  return [filled.text, noteTyped];
}

// Android would make room for the Japanese font's tallest glyph, which doubles a line's height.
const styles = StyleSheet.create({ input: { includeFontPadding: false } });
