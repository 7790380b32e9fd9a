/** Names the forms that a word has taken, such as "polite, past". */
import type { FormName } from '@surayomi/japanese';
import type { TFunction } from 'i18next';

export function describeForms(
  t: TFunction,
  forms: readonly FormName[],
): string {
  return forms.map(form => t(`dictionary.forms.${form}`)).join(', ');
}
