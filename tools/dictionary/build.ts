/** Builds lexicon.bin, entries.db and manifest.json from the sources in dictionary/. */
import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import { buildDatabase } from './database';
import { collectEntries } from './entries';
import { buildLexicon } from './lexicon/buildLexicon';
import { keysOf } from './lexicon/keys';
import { dictionaryPaths } from './paths';
import { step } from './progress';
import {
  applyCounts,
  headwordCounts,
  readCounts,
  readWeights,
} from './sources/figures';
import { readKanjidic } from './sources/kanjidic';
import { currentVersion } from './version';

/** Puts the files in place only once all are written, so that a running app never reads half of one. */
function replaceFiles(
  files: [path: string, content: Uint8Array | string][],
): void {
  const draft = (path: string): string => `${path}.${process.pid}.tmp`;
  mkdirSync(dictionaryPaths.folder, { recursive: true });
  files.forEach(([path, content]) => writeFileSync(draft(path), content));
  files.forEach(([path]) => renameSync(draft(path), path));
}

const version = currentVersion();
console.error('Building the dictionary');
const kanji = await step('1/4 Kanji', readKanjidic);
const entries = await step('2/4 Words and names', () => {
  const counts = readCounts();
  return applyCounts(collectEntries(headwordCounts(counts)), counts);
});
const lexicon = await step(
  '3/4 Lexicon',
  () => buildLexicon(keysOf(entries, kanji), readWeights(), version).bytes,
);
const database = await step('4/4 Entries and search', () =>
  buildDatabase(entries, kanji, version),
);
replaceFiles([
  [dictionaryPaths.lexicon, lexicon],
  [dictionaryPaths.entries, database],
  [dictionaryPaths.manifest, `${JSON.stringify({ version })}\n`],
]);
