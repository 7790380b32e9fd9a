/** Builds one of the dictionary's files from the sources in dictionary/. Takes the file's name, the path to write and the version. */
import { writeFileSync } from 'node:fs';
import { buildDatabase } from './database';
import { collectEntries } from './entries';
import { buildLexicon } from './lexicon/buildLexicon';
import { KanjiReadings } from './lexicon/kanjiReadings';
import { keysOf } from './lexicon/keys';
import { withLeanings } from './lexicon/leanings';
import { step } from './progress';
import {
  applyCounts,
  headwordCounts,
  readCounts,
  readWeights,
} from './sources/figures';
import { readKanjidic } from './sources/kanjidic';

const [name, path, version] = process.argv.slice(2);

const { kanji, entries } = await step(`${name}: read the sources`, () => {
  const counts = readCounts();
  return {
    kanji: readKanjidic(),
    entries: applyCounts(collectEntries(headwordCounts(counts)), counts),
  };
});

function lexicon(): Uint8Array {
  const readings = new KanjiReadings(kanji, entries);
  return buildLexicon(
    keysOf(entries, readings),
    readings,
    withLeanings(readWeights()),
    version,
  ).bytes;
}

writeFileSync(
  path,
  await step(`${name}: packed ${entries.length} words`, () =>
    name === 'lexicon' ? lexicon() : buildDatabase(entries, kanji, version),
  ),
);
