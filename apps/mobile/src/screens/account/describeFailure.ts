/** Puts a failed call to the server in the learner's words. */
import type { TFunction } from 'i18next';

import { hasErrorCode } from '../../api/apiError';

const explained = [
  'wrong_credentials',
  'wrong_password',
  'email_taken',
  'invalid_code',
  'too_many_attempts',
  'mail_unavailable',
  'apple_rejected',
  'apple_not_configured',
] as const;

export function describeFailure(t: TFunction, error: unknown): string {
  if (hasErrorCode(error, 'unreachable', 'timeout')) {
    return t('common.needsConnection');
  }
  const code = explained.find(known => hasErrorCode(error, known));
  return t(`account.failures.${code ?? 'other'}`);
}
