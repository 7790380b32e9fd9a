/** Builds and serves the preview as a release is built, for browser tests and benchmarks. */
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import sirv from 'sirv';

import { ensureDictionary } from '../../tools/dictionary/ensureDictionary';
import { type RunningServer, serve } from '../listen';
import { devFolder } from '../runNode';
import { SetupError } from '../setupError';
import { runMetro } from './metro';

const output = join(devFolder, 'dist');
const sources = ['.', '../apps/mobile', '../packages', '../package-lock.json'];
const notSource =
  /^(\..*|node_modules|android|ios|test|dist|sqlite-worker\.js|.*\.tsbuildinfo)$/;

function listVersions(path: string): string[] {
  const stats = statSync(path);
  return stats.isDirectory()
    ? readdirSync(path)
        .filter(name => !notSource.test(name))
        .flatMap(name => listVersions(join(path, name)))
    : [`${path} ${stats.size} ${stats.mtimeMs}`];
}

async function buildIfStale(): Promise<void> {
  const versions = sources.flatMap(path => listVersions(join(devFolder, path)));
  const digest = createHash('sha1').update(versions.join('\n')).digest('hex');
  const stamp = join(output, `.built-from-${digest}`);
  if (existsSync(stamp)) {
    return;
  }
  const metro = runMetro(['export', '--platform', 'web']);
  const [exitCode] = await once(metro, 'exit');
  if (exitCode !== 0) {
    throw new SetupError('The preview did not build: see the messages above.');
  }
  writeFileSync(stamp, '');
}

export async function serveProductionPreview(): Promise<RunningServer> {
  await ensureDictionary();
  await buildIfStale();
  return serve(sirv(output, { etag: true }));
}
