/** Runs Metro for the browser, through the command line that comes with the Expo modules. */
import type { ChildProcess } from 'node:child_process';

import { buildSync } from 'esbuild';

import { devFolder, runNode } from '../runNode';
import { waitUntilUp } from '../waitUntilUp';

const expoSettings = {
  BROWSER: 'none',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  // One bundle, as on a phone, so that nothing is left to fetch when offline.
  EXPO_NO_METRO_LAZY: '1',
  EXPO_NO_BUNDLE_SPLITTING: '1',
};

/** SQLite's loader needs a real ES module, which Metro does not produce. */
function buildSqliteWorker(): void {
  buildSync({
    absWorkingDir: devFolder,
    entryPoints: ['device/sqlite/worker.ts'],
    outfile: 'public/sqlite-worker.js',
    bundle: true,
    minify: true,
    format: 'esm',
  });
}

export function runMetro(
  args: string[],
  env: Record<string, string> = {},
): ChildProcess {
  buildSqliteWorker();
  return runNode('expo/bin/cli', args, { ...expoSettings, ...env });
}

/** Metro builds on the first request; this makes it before the developer's browser does. */
export async function warmUp(previewUrl: string): Promise<void> {
  const page = await (await waitUntilUp(previewUrl)).text();
  for (const [, source] of page.matchAll(/<script src="([^"]+)"/g)) {
    // Metro prints its own errors, and carries on once they are mended.
    await fetch(new URL(source, previewUrl), { method: 'HEAD' }).catch(
      () => {},
    );
  }
}
