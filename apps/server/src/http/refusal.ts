/** What a service throws to turn a call down. Its message goes to the caller. */
import type { ErrorCode } from '@surayomi/contract';

export class Refusal extends Error {
  override name = 'Refusal';

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}
