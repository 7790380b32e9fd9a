/** Where the dictionary's sources lie, and where its built files go. */
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('../..', import.meta.url));

export const sourcePaths = {
  edict: join(root, 'dictionary/edict.gz'),
  kanjidic: join(root, 'dictionary/kanjidic2.xml.gz'),
  names: join(root, 'dictionary/names.tsv'),
  counts: join(root, 'dictionary/counts.tsv.gz'),
  weights: join(root, 'dictionary/weights.tsv.gz'),
};

const folder = join(root, 'apps/mobile/assets/dictionary');

export const dictionaryPaths = {
  folder,
  lexicon: join(folder, 'lexicon.bin'),
  entries: join(folder, 'entries.db'),
  manifest: join(folder, 'manifest.json'),
};
