/** The learner's recordings of phrases: the latest of each, kept until they are discarded. */
import type { Media, MediaFile } from '../../device/media';
import { wait, type Clock } from '../../lib/async/clock';
import { createQueue } from '../../lib/async/queue';
import type { MediaStore, Slot } from './mediaStore';

export interface Takes {
  /** Records until `signal` aborts or `longestMs` has passed. Null if it was ended before it began. */
  record(
    phraseIndex: number,
    longestMs: number,
    signal: AbortSignal,
  ): Promise<MediaFile | null>;
  discard(): Promise<void>;
}

export function createTakes(
  { microphone, session }: Pick<Media, 'microphone' | 'session'>,
  store: MediaStore,
  clock: Clock,
): Takes {
  const inTurn = createQueue();
  const slots = new Map<number, Slot>();

  async function capture(
    stem: string,
    longestMs: number,
    signal: AbortSignal,
  ): Promise<MediaFile | null> {
    // The session must outlast the recorder.
    const holding = new AbortController();
    try {
      await session.hold('recording', holding.signal);
      if (signal.aborted) {
        return null;
      }
      const recording = await microphone.start();
      await wait(clock, longestMs, signal);
      return await recording.finish(stem);
    } finally {
      holding.abort();
    }
  }

  return {
    record: (phraseIndex, longestMs, signal) =>
      inTurn(async () => {
        const slot = store.reserve();
        let unwanted: Slot | undefined = slot;
        try {
          const take = await capture(slot.stem, longestMs, signal);
          if (take) {
            unwanted = slots.get(phraseIndex);
            slots.set(phraseIndex, slot);
          }
          return take;
        } finally {
          unwanted?.release();
        }
      }),
    discard: () =>
      inTurn(async () => {
        await Promise.all([...slots.values()].map(slot => slot.release()));
        slots.clear();
      }),
  };
}
