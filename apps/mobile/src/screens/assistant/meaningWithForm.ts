/** A word's meaning, followed by the form that it takes in the sentence. */
import type { TFunction } from 'i18next';

import type { SentenceWord } from '../../lib/assistant/breakdown';

export function meaningWithForm(word: SentenceWord, t: TFunction): string {
  const meaning = word.meaning || t('ai.explain.noEntry');
  const forms = word.forms
    .map(form => t(`dictionary.forms.${form}`))
    .join(', ');
  return forms
    ? t('ai.explain.conjugated', { meaning, forms, headword: word.headword })
    : meaning;
}
