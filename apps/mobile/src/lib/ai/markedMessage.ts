/** Cuts a learner's message at its mistakes. */
import type { ChatCorrection } from '@surayomi/contract';

export type Stretch = string | ChatCorrection;

/** A correction that does not fit the message is passed over, so the message always reads as it was written. */
export function markMistakes(
  message: string,
  corrections: readonly ChatCorrection[],
): Stretch[] {
  const stretches: Stretch[] = [];
  let done = 0;
  for (const mistake of [...corrections].sort((a, b) => a.offset - b.offset)) {
    const { offset, original } = mistake;
    if (offset >= done && message.startsWith(original, offset)) {
      stretches.push(message.slice(done, offset), mistake);
      done = offset + original.length;
    }
  }
  return [...stretches, message.slice(done)].filter(stretch => stretch !== '');
}
