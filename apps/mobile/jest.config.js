/** Renders components with React Native's own renderer. Tests of plain logic run in Vitest. */

const untranspiled = [
  '(jest-)?react-native.*',
  '@react-native.*',
  '@react-navigation',
  '@shopify',
  'lucide-react-native',
  'nativewind',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/test/**/*.test.tsx'],
  testTimeout: 60_000,
  resolver: 'react-native-worklets/jest/resolver.js',
  moduleNameMapper: {
    '/global\\.css$': '<rootDir>/test/wholeApp/nativeStyles.ts',
  },
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '@shopify/flash-list/jestSetup.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/setUpRendering.js'],
  transform: {
    '\\.(m?js|tsx?)$': [
      'babel-jest',
      {
        configFile: require.resolve('./babel.config.js'),
        caller: { name: 'metro', bundler: 'metro', platform: 'ios' },
      },
    ],
  },
  transformIgnorePatterns: [`node_modules/(?!(${untranspiled.join('|')})/)`],
};
