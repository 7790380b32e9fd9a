/** The delay and failure that a fake client puts before every answer. */
import {
  ApiError,
  type ApiErrorCode,
} from '../../../apps/mobile/src/api/apiError';

export interface Trouble {
  delayMs: number;
  /** A failure such as `unreachable`, or a refusal such as `ai_failed`. */
  failWith: ApiErrorCode | null;
}

export async function suffer(
  { delayMs, failWith }: Trouble,
  signal?: AbortSignal,
): Promise<void> {
  if (delayMs > 0 && !signal?.aborted) {
    await new Promise<void>(resolve => {
      const timer = setTimeout(resolve, delayMs);
      signal?.addEventListener('abort', () => resolve(clearTimeout(timer)));
    });
  }
  const code = signal?.aborted ? 'cancelled' : failWith;
  if (code) {
    throw new ApiError(code);
  }
}
