/** The lint rules that hold the architecture: a glob that matches nothing would pass silently. */
import { ESLint } from 'eslint';
import { expect, test } from 'vitest';

const eslint = new ESLint();
const app = 'apps/mobile/src';

async function brokenRules(filePath, code) {
  const [{ messages }] = await eslint.lintText(code, { filePath });
  return messages.map(({ ruleId }) => ruleId.split('/').at(-1));
}

test.each([
  [`${app}/lib/a.ts`, '../api/apiError'],
  [`${app}/components/A.tsx`, '../api/apiError'],
  [`${app}/services/a.ts`, '../components/buttons/Button'],
  [`${app}/store/a.ts`, '../device/native/sqlite'],
  [`${app}/device/a.ts`, './native/sqlite'],
  [`${app}/services/a.ts`, '../../../../dev/ports'],
  ['apps/mobile/index.js', '../../dev/ports'],
  ['apps/server/src/a.ts', '../../mobile/src/api/apiError'],
  ['packages/contract/src/a.ts', '../../../tools/sqlite'],
  ['tools/native/a.ts', '../../dev/ports'],
  ['dev/a.ts', '../test/support/fixtures'],
])('%s may not import %s', async (file, path) => {
  expect(await brokenRules(file, `import '${path}';`)).toEqual([
    'no-restricted-paths',
  ]);
});

test.each([
  [`${app}/hooks/a.ts`, 'expo-sqlite'],
  [`${app}/device/a.ts`, 'react-native-mmkv'],
  [`${app}/screens/a/A.tsx`, 'drizzle-orm/sqlite-core'],
  [`${app}/sync/a.ts`, 'react'],
  [`${app}/components/A.tsx`, 'lucide-react-native'],
])('%s may not use %s', async (file, library) => {
  expect(await brokenRules(file, `export { a } from '${library}';`)).toContain(
    'no-restricted-imports',
  );
});

test.each([
  ['[].toSorted()', ['no-restricted-properties']],
  ['crypto.randomUUID()', ['no-restricted-globals']],
  ['new Map().values().map(String)', ['no-restricted-syntax']],
  ["new TextDecoder('shift_jis')", ['no-restricted-syntax']],
  ['<>Save</>', ['jsx-no-literals']],
  ['Object.values({}).map(String)', []],
  ["new TextDecoder('utf-8')", []],
])('in the app, %s breaks %j', async (code, rules) => {
  expect(
    await brokenRules(`${app}/screens/A.tsx`, `export const a = ${code};`),
  ).toEqual(rules);
});
