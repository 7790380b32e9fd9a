/** Lets the players and the recorder share the one sound session that a phone gives an app. */
import { createQueue } from '../async/queue';
import type { SoundSession, SoundUse } from './deck';

interface Switch {
  begin(use: SoundUse): Promise<void>;
  end(): Promise<void>;
}

/** The session serves its latest holder, and is not ended when one takes over from another. */
export function shareSession({ begin, end }: Switch): SoundSession['hold'] {
  const inTurn = createQueue();
  let holders: { use: SoundUse; signal: AbortSignal }[] = [];
  let current: SoundUse | undefined;

  async function follow(): Promise<void> {
    holders = holders.filter(({ signal }) => !signal.aborted);
    const wanted = holders.at(-1)?.use;
    if (current && current !== wanted) {
      current = undefined;
      // iOS objects while sound is still dying away, but ends it all the same.
      await end().catch(() => undefined);
    }
    if (wanted && !current) {
      await begin(wanted);
      current = wanted;
    }
  }

  return (use, signal) => {
    holders.push({ use, signal });
    signal.addEventListener('abort', () =>
      inTurn(follow).catch(() => undefined),
    );
    return inTurn(follow);
  };
}
