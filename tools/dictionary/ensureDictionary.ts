/** Builds the dictionary's files unless they are up to date. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';
import { dictionaryPaths, root } from './paths';
import { currentVersion } from './version';

export { dictionaryPaths };

function isFresh(): boolean {
  return (
    Object.values(dictionaryPaths).every(path => existsSync(path)) &&
    JSON.parse(readFileSync(dictionaryPaths.manifest, 'utf8')).version ===
      currentVersion()
  );
}

/** The build has a process of its own: it needs WebAssembly, which `--jitless` lacks, and a lot of memory for a moment. */
export async function ensureDictionary(): Promise<void> {
  if (isFresh()) {
    return;
  }
  const build = spawn(
    process.execPath,
    ['--max-semi-space-size=128', '--import=tsx', 'tools/dictionary/build.ts'],
    {
      cwd: root,
      env: { ...process.env, NODE_OPTIONS: '' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  const [code] = await once(build, 'exit');
  if (code !== 0) {
    throw new Error('The dictionary could not be built.');
  }
}
