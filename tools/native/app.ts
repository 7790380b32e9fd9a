/** Where the phone app is, and how to run the programs that its builds run. */
import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

export const appFolder = fileURLToPath(
  new URL('../../apps/mobile', import.meta.url),
);

const appRequire = createRequire(join(appFolder, 'package.json'));

export function readAppFile(path: string): string {
  return readFileSync(resolve(appFolder, path), 'utf8');
}

export function packageFile(name: string, path: string): string {
  return join(dirname(appRequire.resolve(`${name}/package.json`)), path);
}

/** Gives what the program printed. A failure throws with all its output. */
export function run(program: string, args: string[]): string {
  const { status, error, stdout, stderr } = spawnSync(program, args, {
    cwd: appFolder,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  if (status !== 0) {
    throw (
      error ?? new Error(`${program} ${args.join(' ')}\n${stdout}${stderr}`)
    );
  }
  return stdout;
}

export function runScript(
  name: string,
  script: string,
  args: string[],
): string {
  return run(process.execPath, [packageFile(name, script), ...args]);
}
