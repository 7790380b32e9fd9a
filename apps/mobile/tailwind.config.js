/** Turns the tokens into classes. Roles are variables on :root, which follow the theme. */
const path = require('node:path');

const {
  fonts,
  hairline,
  palettes,
  radii,
  typeScale,
} = require('./src/theme/tokens');

const mapEntries = (object, toEntry) =>
  Object.fromEntries(Object.entries(object).map(toEntry));
const variables = palette =>
  mapEntries(palette, ([role, colour]) => [`--${role}`, colour]);

module.exports = {
  content: [
    path.join(__dirname, 'App.tsx'),
    path.join(
      __dirname,
      'src/{components,navigation,screens,theme}/**/*.{ts,tsx}',
    ),
  ],
  darkMode: 'class',
  // In a browser, every element would otherwise carry fifty unused variables.
  corePlugins: { preflight: false },
  experimental: { optimizeUniversalDefaults: true },
  presets: [require('nativewind/preset')],
  theme: {
    colors: {
      transparent: 'transparent',
      ...mapEntries(palettes.light, ([role]) => [role, `var(--${role})`]),
    },
    fontFamily: fonts,
    fontSize: mapEntries(typeScale, ([name, { size, line, tracking }]) => [
      name,
      [
        `${size}px`,
        { lineHeight: `${line}px`, letterSpacing: `${tracking}px` },
      ],
    ]),
    extend: {
      borderRadius: mapEntries(radii, ([name, size]) => [name, `${size}px`]),
      borderWidth: { hairline: `${hairline}px` },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': variables(palettes.light),
        '.dark:root': variables(palettes.dark),
      }),
  ],
};
