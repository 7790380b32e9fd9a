/** Something that the developer has to put right, said in one line and without a stack. */
export class SetupError extends Error {}

export function reportFailure(error: unknown): void {
  console.error(error instanceof SetupError ? error.message : error);
}
