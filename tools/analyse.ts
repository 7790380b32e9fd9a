/** `npm run -s analyse`: reads one phrase a line from standard input, and prints its tokens as one line of JSON. */
import { readFileSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { loadAnalyser } from '@surayomi/japanese';
import {
  dictionaryPaths,
  ensureDictionary,
} from './dictionary/ensureDictionary';

// A reader that has seen enough, such as `head`, closes the pipe.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') {
    throw error;
  }
  process.exit();
});

await ensureDictionary();
const analyser = loadAnalyser(readFileSync(dictionaryPaths.lexicon));
for await (const phrase of createInterface({
  input: process.stdin,
  crlfDelay: Infinity,
})) {
  console.log(JSON.stringify(analyser.analyse(phrase)));
}
