/** Who may import whom: between folders, and from libraries. */

const app = 'apps/mobile/src';

/** Each may import those after it. */
const workspaces = ['test', 'dev', 'tools', 'apps', 'packages'];

/** Each may import those beside and after it. */
const layers = [
  ['navigation'],
  ['screens'],
  ['hooks'],
  ['store'],
  ['services', 'sync'],
  ['db', 'api'],
  ['device', 'lib'],
];
const kit = ['components', 'theme', 'i18n'];
const withoutReact = ['services', 'sync', 'db', 'api', 'lib'];

const inApp = folders => folders.map(folder => `${app}/${folder}`);

/** A workspace's own test/ folder counts as `test`, so it is left out. */
const sourceOf = {
  dev: ['dev/*', 'dev/!(test)/**'],
  tools: ['tools/*', 'tools/!(test)/**'],
  apps: ['apps/*/*', 'apps/*/src/**'],
  packages: ['packages/*/src/**'],
};

const folderZones = [
  ...workspaces.slice(1).map((name, index) => ({
    target: sourceOf[name],
    from: workspaces.slice(0, index + 1),
    message: `Imports run ${workspaces.join(' → ')}.`,
  })),
  { target: app, from: ['apps/server', 'apps/mobile/test'] },
  { target: 'apps/server/src', from: ['apps/mobile', 'apps/server/test'] },
  {
    target: `${app}/screens`,
    from: `${app}/navigation`,
    except: ['routes.ts'],
    message: 'Screens know the routes, not the navigators.',
  },
  ...layers.slice(2).map((folders, index) => ({
    target: inApp(folders),
    from: inApp(layers.slice(0, index + 2).flat()),
    message: `Imports run ${layers.map(layer => layer.join(', ')).join(' → ')}.`,
  })),
  {
    target: inApp(kit),
    from: inApp(layers.flat().filter(folder => folder !== 'lib')),
    message: 'The kit uses only theme, i18n and lib.',
  },
  { target: inApp(withoutReact), from: `${app}/components` },
  {
    target: [
      'apps/mobile/App.tsx',
      `${app}/!(device)/**`,
      `${app}/device/*`,
      `${app}/device/!(native)/**`,
    ],
    from: `${app}/device/native`,
    message: 'Only index.js builds the native device.',
  },
];

const nativeLibraries = {
  group: [
    '@10play/tentap-editor',
    '@dr.pogodin/react-native-fs',
    '@react-native-clipboard/clipboard',
    '@react-native-community/netinfo',
    '@react-native-documents/picker',
    'expo',
    'expo-*',
    'react-native-audio-api',
    'react-native-bootsplash',
    'react-native-config',
    'react-native-keychain',
    'react-native-mmkv',
    'react-native-video',
    'react-native-webview',
  ],
  message: 'Only device/native imports native-only libraries.',
};
const everyIcon = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import each icon from lucide-react-native/icons/NAME.',
};
const ownTranslation = {
  name: 'react-i18next',
  importNames: ['useTranslation'],
  message: 'Take `t` from `useT`, which all components share.',
};
const react = {
  group: ['react', 'react-*', '@react-*/*', '@tanstack/react-*'],
  message: 'This layer is free of React.',
};
const sqlAndHttp = {
  group: ['axios', 'drizzle-orm'],
  message: 'Screens reach data through hooks.',
};

const ban = (folders, ...patterns) => ({
  files: folders.map(folder => `${folder}/**/*.{ts,tsx}`),
  rules: {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      { paths: [everyIcon, ownTranslation], patterns },
    ],
  },
});

/** The last one that matches a file holds. */
const libraryRules = [
  ban([app], nativeLibraries),
  ban([...inApp(withoutReact), 'packages/*/src'], nativeLibraries, react),
  ban(inApp(['navigation', 'screens', ...kit]), nativeLibraries, sqlAndHttp),
  ban(inApp(['device']), nativeLibraries, { ...react, allowTypeImports: true }),
  ban(inApp(['device/native'])),
];

module.exports = { folderZones, libraryRules };
