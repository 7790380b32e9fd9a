/** All of the app's lettering: a step of the type scale in a role colour. */
import clsx from 'clsx';
import { memo, type ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';

import { framed } from '../react/framed';

const Lettering = framed(NativeText);

const weights = {
  regular: { ui: 'font-ui-regular', ja: 'font-ja-regular' },
  medium: { ui: 'font-ui-medium', ja: 'font-ja-regular' },
  semibold: { ui: 'font-ui-semibold', ja: 'font-ja-bold' },
  bold: { ui: 'font-ui-bold', ja: 'font-ja-bold' },
};

const variants = {
  hero: ['text-hero', 'bold'],
  display: ['text-display', 'bold'],
  title: ['text-title', 'bold'],
  heading: ['text-heading', 'bold'],
  subheading: ['text-subheading', 'semibold'],
  prose: ['text-prose', 'regular'],
  label: ['text-label', 'semibold'],
  body: ['text-body', 'regular'],
  footnote: ['text-footnote', 'semibold'],
  caption: ['text-caption', 'regular'],
  micro: ['text-micro', 'medium'],
} as const;

const tones = {
  ink: 'text-ink',
  'ink-soft': 'text-ink-soft',
  'ink-faint': 'text-ink-faint',
  accent: 'text-accent',
  'on-accent': 'text-on-accent',
  danger: 'text-danger',
  'amber-ink': 'text-amber-ink',
  info: 'text-info',
  page: 'text-page',
};
export type Tone = keyof typeof tones;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof variants;
  tone?: Tone;
  weight?: keyof typeof weights;
  /** Needed only when the Japanese is inside nested elements. */
  japanese?: boolean;
}

const japaneseScript = /[\u3000-\u9fff\uf900-\ufaff\uff00-\uffef\ud840-\ud87e]/;

function holdsJapanese(children: ReactNode): boolean {
  return Array.isArray(children)
    ? children.some(holdsJapanese)
    : typeof children === 'string' && japaneseScript.test(children);
}

/** Japanese gets its own typeface, or Android would draw the Chinese shapes of kanji. */
export const Text = memo(function Text({
  variant = 'body',
  tone = 'ink',
  weight = variants[variant][1],
  children,
  japanese = holdsJapanese(children),
  className,
  ...rest
}: TextProps): ReactNode {
  const font = weights[weight][japanese ? 'ja' : 'ui'];
  return (
    <Lettering
      className={clsx(variants[variant][0], font, tones[tone], className)}
      {...rest}
    >
      {children}
    </Lettering>
  );
});
