/** Puts a learner's text, and our analysis of it, into a prompt as data. */
import {
  findPatterns,
  kanjiIn,
  type Analyser,
  type Token,
} from '@surayomi/japanese';

import type { Turn } from './languageModel';

export interface Analysis {
  words: [written: string, reading: string, lemma: string, forms: string][];
  patterns: string[];
}

export const analysisLegend = `"words" and "patterns" come from a dictionary-based analyser. Each word is [as written, reading, dictionary form, conjugations]. Trust its readings unless the context clearly shows otherwise.`;

/** Some model servers keep only 4,000 tokens, and silently drop the start of a longer prompt. */
const MOST_WORDS = 40;
const MOST_PATTERNS = 12;

function isWorthListing({ kind, reading }: Token): boolean {
  return kind !== 'particle' && reading !== '';
}

/** The lemma of a word written in kana may be a spelling that nobody uses: 為る for する. */
function dictionaryForm({
  surface,
  lemma,
  lemmaReading,
  forms,
}: Token): string {
  if (forms.length === 0) {
    return surface;
  }
  return kanjiIn(surface).length > 0 ? lemma : lemmaReading;
}

export function analysisOf(analyser: Analyser, text: string): Analysis {
  const tokens = analyser.analyse(text);
  return {
    words: tokens
      .filter(isWorthListing)
      .slice(0, MOST_WORDS)
      .map(token => [
        token.surface,
        token.reading,
        dictionaryForm(token),
        token.forms.join(' '),
      ]),
    patterns: findPatterns(tokens)
      .slice(0, MOST_PATTERNS)
      .map(pattern => pattern.name),
  };
}

/** Model servers obey a chat template's marks, such as <|im_end|> and [INST], wherever they stand. */
export function dataTurn(role: Turn['role'], data: object): Turn {
  const content = JSON.stringify(data)
    .replaceAll('<', '\\u003c')
    .replace(/\[(?=\/?[A-Z])/g, '\\u005b');
  return { role, content };
}
