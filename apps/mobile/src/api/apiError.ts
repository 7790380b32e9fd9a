/** The one error that every ApiClient call rejects with. */
import type { ErrorCode } from '@surayomi/contract';

export type ApiErrorCode =
  | ErrorCode
  | 'unreachable'
  | 'timeout'
  /** Something answered, but not in the contract's words. */
  | 'bad_reply'
  /** The caller's AbortSignal fired. */
  | 'cancelled';

export class ApiError extends Error {
  readonly code: ApiErrorCode;

  constructor(code: ApiErrorCode, message: string = code) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
  }
}

/** Whether a call failed with one of `codes`. */
export function hasErrorCode(
  error: unknown,
  ...codes: ApiErrorCode[]
): boolean {
  return (
    error instanceof Error &&
    'code' in error &&
    codes.some(code => code === error.code)
  );
}
