/** What the device can say about a sentence by itself: its words and its grammar. */
import { findPatterns } from '@surayomi/japanese';

import type { ShownPhrase } from '../../db/texts/shownPhrases';
import type { Findings } from '../../lib/ai/breakdown';
import { wordOf } from '../../lib/reading/shownToken';
import { describeWord } from '../../lib/words/describeWord';
import type { Services } from '../services';

export async function examineSentence(
  { analyser, dictionary }: Services,
  { content, tokens }: ShownPhrase,
): Promise<Findings> {
  const analysed = (await analyser()).analyse(content);
  // The phrase's own tokens hold the author's readings and the learner's choices, once it has them.
  const words = (
    tokens.some(token => token.counted) ? tokens : analysed
  ).filter(token => token.counted);
  const entries = await dictionary.entries(words.map(wordOf));
  return {
    words: words.map((token, at) => {
      const { headword, meaning } = describeWord(wordOf(token), entries[at]);
      return { ...token, headword, meaning };
    }),
    patterns: findPatterns(analysed),
  };
}
