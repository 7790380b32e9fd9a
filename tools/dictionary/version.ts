/** Names a build of the dictionary by a hash of all that goes into it. */
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { root, sourcePaths } from './paths';

const codeFolders = [
  'packages/japanese/src/analyser',
  'packages/japanese/src/conjugation',
  'packages/japanese/src/lexicon',
  'packages/japanese/src/numbers',
  'packages/japanese/src/text',
  'tools/dictionary',
];
const codeFiles = [
  'packages/japanese/src/token.ts',
  'apps/mobile/src/db/dictionary/rows.ts',
  'apps/mobile/src/db/dictionary/terms.ts',
];

export function currentVersion(): string {
  const code = codeFolders.flatMap(folder =>
    readdirSync(join(root, folder), { recursive: true, encoding: 'utf8' })
      .filter(name => name.endsWith('.ts'))
      .sort()
      .map(name => join(folder, name)),
  );
  const hash = createHash('sha256');
  for (const path of [
    ...Object.values(sourcePaths),
    ...[...code, ...codeFiles].map(file => join(root, file)),
  ]) {
    hash.update(readFileSync(path));
  }
  return hash.digest('hex').slice(0, 16);
}
