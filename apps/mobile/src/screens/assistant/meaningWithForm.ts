/** A word's meaning, followed by the form that it takes in the sentence. */
import type { TFunction } from 'i18next';

import { describeForms } from '../../i18n/describeForms';
import type { SentenceWord } from '../../lib/ai/breakdown';

export function meaningWithForm(t: TFunction, word: SentenceWord): string {
  const meaning = word.meaning || t('common.noEntry');
  const forms = describeForms(t, word.forms);
  return forms
    ? t('ai.explain.conjugated', { meaning, forms, headword: word.headword })
    : meaning;
}
