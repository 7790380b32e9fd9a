/** Every colour, size and typeface of the app. Tailwind's classes are made from this file. */

const slate = {
  0: '#FFFFFF',
  50: '#F2F2F4',
  100: '#E5E5E8',
  200: '#C9C9CE',
  300: '#B4B4BA',
  400: '#96969D',
  500: '#6B6B72',
  600: '#55555B',
  700: '#3E4045',
  800: '#2A2B2F',
  850: '#1F2023',
  900: '#1A1A1A',
  950: '#161719',
};
const pine = {
  50: '#EFF9F4',
  400: '#3FB077',
  600: '#167C4D',
  900: '#10301F',
  950: '#07170E',
};
const coral = { 50: '#FEF1EF', 300: '#FF7D66', 600: '#C42E1A', 900: '#3A1A15' };
const honey = {
  100: '#FFF3C4',
  400: '#FFCE00',
  500: '#C48A00',
  700: '#7F5A00',
  900: '#3B3210',
};
const sky = {
  50: '#F1F6FE',
  200: '#8FB3EE',
  300: '#6AA6E8',
  600: '#2563C9',
  700: '#46699B',
  900: '#1A2230',
};

const light = {
  page: slate[0],
  surface: slate[0],
  fill: slate[50],
  line: slate[100],
  'line-strong': slate[200],
  ink: slate[900],
  'ink-soft': slate[600],
  'ink-faint': slate[500],
  accent: pine[600],
  'accent-tint': pine[50],
  'on-accent': slate[0],
  danger: coral[600],
  'danger-tint': coral[50],
  amber: honey[400],
  'amber-line': honey[500],
  'amber-ink': honey[700],
  'amber-tint': honey[100],
  info: sky[600],
  'info-line': sky[200],
  'info-tint': sky[50],
  scrim: '#0B0C0E8C',
};

export type Role = keyof typeof light;
export type Palette = Record<Role, string>;

const dark: Palette = {
  page: slate[950],
  surface: slate[850],
  fill: slate[800],
  line: slate[700],
  'line-strong': slate[600],
  ink: slate[50],
  'ink-soft': slate[300],
  'ink-faint': slate[400],
  accent: pine[400],
  'accent-tint': pine[900],
  'on-accent': pine[950],
  danger: coral[300],
  'danger-tint': coral[900],
  amber: honey[400],
  'amber-line': honey[500],
  'amber-ink': honey[400],
  'amber-tint': honey[900],
  info: sky[300],
  'info-line': sky[700],
  'info-tint': sky[900],
  scrim: '#0000008C',
};

export const palettes = { light, dark };
export type Scheme = keyof typeof palettes;

export const radii = { small: 8, control: 12, card: 16, sheet: 24 };
export const hairline = 0.5;
export const gutter = 16;

/** One family for each weight, as Android wants. Pretendard has no kanji. */
export const fonts = {
  'ui-regular': 'Pretendard-Regular',
  'ui-medium': 'Pretendard-Medium',
  'ui-semibold': 'Pretendard-SemiBold',
  'ui-bold': 'Pretendard-Bold',
  'ja-regular': 'NotoSansJP-Regular',
  'ja-bold': 'NotoSansJP-Bold',
};

export const typeScale = {
  hero: { size: 58, line: 76, tracking: 0 },
  display: { size: 34, line: 44, tracking: -0.6 },
  title: { size: 26, line: 34, tracking: -0.5 },
  heading: { size: 19, line: 26, tracking: -0.3 },
  subheading: { size: 16, line: 22, tracking: -0.1 },
  prose: { size: 16, line: 25, tracking: 0 },
  label: { size: 15, line: 20, tracking: 0 },
  body: { size: 14, line: 21, tracking: 0 },
  footnote: { size: 13, line: 17, tracking: 0 },
  caption: { size: 12, line: 16, tracking: 0 },
  micro: { size: 11, line: 15, tracking: 0 },
};
