/** What answers learners: a language model, and the analyser that grounds its prompts. */
import { existsSync, readFileSync } from 'node:fs';

import { loadAnalyser, type Analyser } from '@surayomi/japanese';

import type { Settings } from '../settings';
import type { LanguageModel } from './languageModel';
import { connectModelServer } from './modelServer';

export interface Tutor {
  model: LanguageModel;
  analyser: Analyser;
}

/** Null when the settings name no model. */
export function tutorFrom(settings: Settings): Tutor | null {
  const { AI_URL, AI_MODEL, AI_KEY, AI_EXTRA_BODY, LEXICON_PATH } = settings;
  if (!AI_URL) {
    return null;
  }
  if (!existsSync(LEXICON_PATH)) {
    throw new Error(
      `There is no lexicon at ${LEXICON_PATH}. Run \`npm run dictionary\`, or set LEXICON_PATH.`,
    );
  }
  return {
    analyser: loadAnalyser(readFileSync(LEXICON_PATH)),
    model: connectModelServer({
      url: AI_URL,
      model: AI_MODEL,
      key: AI_KEY,
      extraBody: AI_EXTRA_BODY,
    }),
  };
}
