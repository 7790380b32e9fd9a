/** The wording of the Dictionary sheet. */
import { forms } from './forms';
import { partsOfSpeech, usages } from './partsOfSpeech';

export const dictionary = {
  speak: 'Listen',
  bookmark: 'Bookmark word',
  removeBookmark: 'Remove bookmark',
  addToVocabulary: 'Add to vocabulary',
  inVocabulary: 'In your vocabulary',
  sentences: 'Your sentences',
  formOf: '{{surface}}: {{forms}} of {{headword}}',
  rank: 'Top {{count, number}}',
  rare: 'Uncommon',
  moreSenses: '{{count}} more meanings',
  noEntry:
    "This isn't in the dictionary. It may be a name or a made-up word, and you can still mark it.",
  uncounted: {
    particle: "Particles don't count towards comprehension.",
    numeral: "Numbers don't count towards comprehension.",
  },
  alternatives: {
    title: 'Not this word?',
    scope: 'Where it applies',
    here: 'Only here',
    throughout: 'Whole text',
    none: 'The dictionary has nothing else at this spot.',
    changed: 'Now read as {{word}}',
  },
  forms,
  codes: { ...partsOfSpeech, ...usages } as Record<string, string>,
};
