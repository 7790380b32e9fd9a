/** `npm run train -- WORDS READINGS`: computes dictionary/counts.tsv.gz and weights.tsv.gz from the two corpora. */
import { collectEntries } from '../dictionary/entries';
import { wordId } from '../dictionary/entry';
import { KanjiReadings } from '../dictionary/lexicon/kanjiReadings';
import { keysOf, type Key } from '../dictionary/lexicon/keys';
import { voicedSpellings } from '../dictionary/lexicon/unlisted';
import { step } from '../dictionary/progress';
import {
  applyCounts,
  headwordCounts,
  writeCounts,
  writeWeights,
} from '../dictionary/sources/figures';
import { readKanjidic } from '../dictionary/sources/kanjidic';
import { createProposer } from './candidates';
import { companionWeights } from './companions';
import { readCorpus, readingSentences, wordSentences } from './corpus';
import { fit } from './fit';
import { LatticeMaker } from './lattice';
import { countUses, findUses } from './uses';
import { createVariations, setPhrases } from './variations';

const paths = process.argv.slice(2);
if (paths.length !== 2) {
  console.error('Usage: npm run train -- WORDS.jsonl.gz READINGS.jsonl.gz');
  process.exit(2);
}

const [words, readings] = paths.map(readCorpus);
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
const kanji = new KanjiReadings(readKanjidic(), entries);
const sentences = [
  ...wordSentences(words, entries),
  ...readingSentences(readings),
];

const uses = await step('Counts', () => {
  const proposer = createProposer(
    keysOf(entries, kanji, voicedSpellings),
    kanji,
  );
  return sentences.map(sentence => findUses(sentence, proposer));
});
const counts = countUses(uses.flat());
const keys = keysOf(applyCounts(entries, counts), kanji);
const maker = new LatticeMaker(createProposer(keys, kanji));

const isRareCompound = ({ text, entry, state }: Key): boolean =>
  !state && entry.count <= 3 && /^[一-鿿]{2,}$/.test(text);

const lattices = await step('Lattices', () => {
  const variationsOf = createVariations(keys);
  return sentences.flatMap((sentence, i) => {
    const made = [sentence, ...variationsOf(sentence, uses[i], i)].map(
      version => maker.make(version, uses[i]),
    );
    // The corpus of readings is far the smaller, so it is heard twice. The second time, it shows
    // how to read compounds that the dictionary lacks.
    return sentence.teaches === 'readings'
      ? [...made, maker.make(sentence, uses[i], isRareCompound)]
      : made;
  });
});
const phrases = setPhrases(keys).map(sentence => maker.make(sentence, []));
const weights = await fit([...lattices, ...phrases, ...phrases], maker);
writeCounts(counts);
writeWeights(new Map([...weights, ...companionWeights(uses)]));
