/** Builds the dictionary's files unless they are up to date. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import {
  existsSync,
  mkdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import { dictionaryPaths, root } from './paths';
import { currentVersion } from './version';

export { dictionaryPaths };

function isBuilt(version: string): boolean {
  return (
    Object.values(dictionaryPaths).every(path => existsSync(path)) &&
    JSON.parse(readFileSync(dictionaryPaths.manifest, 'utf8')).version ===
      version
  );
}

/** Each file is built in a process of its own: they share the cores, and SQLite needs WebAssembly, which `--jitless` lacks. */
async function build(
  name: string,
  path: string,
  version: string,
): Promise<void> {
  const child = spawn(
    process.execPath,
    [
      '--max-semi-space-size=64',
      '--import=tsx',
      'tools/dictionary/build.ts',
      name,
      path,
      version,
    ],
    {
      cwd: root,
      env: { ...process.env, NODE_OPTIONS: '' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  const [code] = await once(child, 'exit');
  if (code !== 0) {
    throw new Error(`The dictionary's ${name} could not be built.`);
  }
}

export async function ensureDictionary(): Promise<void> {
  const version = currentVersion();
  if (isBuilt(version)) {
    return;
  }
  console.error('Building the dictionary…');
  const { folder, lexicon, entries, manifest } = dictionaryPaths;
  // The files go into place only once all are written, so that a running app never reads half of one.
  const draft = (path: string): string => `${path}.${process.pid}.tmp`;
  mkdirSync(folder, { recursive: true });
  await Promise.all([
    build('lexicon', draft(lexicon), version),
    build('entries', draft(entries), version),
  ]);
  writeFileSync(draft(manifest), `${JSON.stringify({ version })}\n`);
  [lexicon, entries, manifest].forEach(path => renameSync(draft(path), path));
}
