/** Why the AI gave no answer, in the few ways that matter to a learner. */
import { ApiError, hasErrorCode } from '../../api/apiError';
import type { Network } from '../../device/device';

export type AiFailure = 'offline' | 'noModel' | 'tooMany' | 'noAnswer';

export function aiFailureOf(error: unknown): AiFailure {
  if (hasErrorCode(error, 'unreachable')) {
    return 'offline';
  }
  if (hasErrorCode(error, 'ai_not_configured')) {
    return 'noModel';
  }
  return hasErrorCode(error, 'too_many_attempts') ? 'tooMany' : 'noAnswer';
}

/** Fails at once where a call could only time out. */
export function requireConnection(network: Network): void {
  if (!network.isOnline()) {
    throw new ApiError('unreachable');
  }
}
