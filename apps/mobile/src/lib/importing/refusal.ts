/** Why a file or a pasted text cannot be brought in. */
export type RefusalReason =
  | 'emptyFile'
  | 'noText'
  | 'fileTooLarge'
  | 'tooLong'
  | 'notText'
  | 'otherFormat'
  | 'noCues';

export class ImportRefusal extends Error {
  readonly reason: RefusalReason;
  /** What its message needs. */
  readonly figures: { limit?: number };

  constructor(reason: RefusalReason, figures: { limit?: number } = {}) {
    super(`Import refused: ${reason}`);
    this.reason = reason;
    this.figures = figures;
  }
}
