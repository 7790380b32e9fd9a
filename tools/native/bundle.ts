/** Makes a platform's release bundle as its native build does, and inspects it. */
import { readdirSync } from 'node:fs';
import { join, resolve } from 'node:path';

import {
  type Platform,
  appFolder,
  packageFile,
  readAppFile,
  run,
  runScript,
} from './app';
import { findStandIns } from './standIns';

const DICTIONARY_FILES = ['entries.db', 'lexicon.bin'];

const HERMESC: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function bundledSources(sourceMap: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(readAppFile(sourceMap));
  // The checkout itself may be in a folder called dev.
  const root = resolve(appFolder, '../..');
  return sources.map(source =>
    source.startsWith(root) ? source.slice(root.length) : source,
  );
}

export function checkBundle(platform: Platform, output: string): string[] {
  const bundle = join(output, 'index.bundle');
  runScript('expo', 'bin/cli', [
    'export:embed',
    ...['--platform', platform],
    ...['--dev', 'false'],
    // Hermes compiles the bundle, so the native builds don't minify it either.
    ...['--minify', 'false'],
    ...['--entry-file', join(appFolder, 'index.js')],
    ...['--bundle-output', bundle],
    ...['--sourcemap-output', `${bundle}.map`],
    ...['--assets-dest', output],
  ]);

  const hermesc = packageFile(
    'hermes-compiler',
    `hermesc/${HERMESC[process.platform]}`,
  );
  run(hermesc, ['-O', '-w', '-emit-binary', `-out=${bundle}.hbc`, bundle]);

  const assets = readdirSync(output, { recursive: true, encoding: 'utf8' });
  return [
    ...findStandIns(bundledSources(`${bundle}.map`)).map(
      source => `${source} must not ship.`,
    ),
    ...DICTIONARY_FILES.filter(
      name => !assets.some(asset => asset.endsWith(name)),
    ).map(name => `${name} is not among the assets.`),
  ];
}
