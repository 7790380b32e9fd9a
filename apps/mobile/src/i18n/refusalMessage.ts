/** Words the failure of an import for the learner. */
import { ImportRefusal } from '../lib/importing/refusal';
import { i18n } from './i18n';

export function refusalMessage(error: unknown): string {
  return error instanceof ImportRefusal
    ? i18n.t(`library.refused.${error.reason}`, error.figures)
    : i18n.t('library.refused.unreadable');
}
