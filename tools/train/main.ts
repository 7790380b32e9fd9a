/** `npm run train -- WORDS READINGS`: computes dictionary/counts.tsv.gz and weights.tsv.gz from the two corpora. */
import { collectEntries } from '../dictionary/entries';
import { wordId } from '../dictionary/entry';
import { keysOf } from '../dictionary/lexicon/keys';
import { step } from '../dictionary/progress';
import {
  applyCounts,
  headwordCounts,
  writeCounts,
  writeWeights,
} from '../dictionary/sources/figures';
import { readKanjidic } from '../dictionary/sources/kanjidic';
import { createProposer } from './candidates';
import { readCorpus, readingSentences, wordSentences } from './corpus';
import { fit } from './fit';
import { LatticeMaker } from './lattice';
import { countUses, findUses, inKana } from './uses';

const paths = process.argv.slice(2);
if (paths.length !== 2) {
  console.error('Usage: npm run train -- WORDS.jsonl.gz READINGS.jsonl.gz');
  process.exit(2);
}

const [words, readings] = paths.map(readCorpus);
const kanji = readKanjidic();
const entries = await step('Entries', () => {
  const named = [...words, ...readings].flatMap(sentence => sentence.words);
  return collectEntries(
    headwordCounts(
      named.map(({ lemma, lemmaReading, reading }) => ({
        word: wordId(lemma, lemmaReading ?? reading ?? ''),
        count: lemmaReading ? 1 : 0.01,
      })),
    ),
  );
});
const sentences = [
  ...wordSentences(words, entries),
  ...readingSentences(readings),
];

const uses = await step('Counts', () => {
  const proposer = createProposer(keysOf(entries, kanji));
  return sentences.map(sentence => findUses(sentence, proposer));
});
const counts = countUses(uses.flat());
const maker = new LatticeMaker(
  createProposer(keysOf(applyCounts(entries, counts), kanji)),
);

const lattices = await step('Lattices', () =>
  sentences.flatMap((sentence, i) => {
    const versions = [sentence];
    if (sentence.teaches === 'words' && i % 4 === 0) {
      versions.push(
        inKana(
          sentence,
          i % 16 ? uses[i] : uses[i].filter((_, place) => place % 3 === 0),
        ),
      );
    }
    return versions.map(version => maker.make(version, uses[i]));
  }),
);
const weights = await fit(lattices, maker);
writeCounts(counts);
writeWeights(weights);
