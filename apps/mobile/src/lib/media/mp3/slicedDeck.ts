/**
 * Plays a long MP3 as a series of short ones. The phone's decoder seeks
 * backwards by decoding from the start of the file, which takes seconds in a
 * podcast and no time in a slice.
 */
import { createQueue } from '../../async/queue';
import type { Deck, DeckListener } from '../deck';
import type { Span } from '../time';
import type { Slice } from './seekTable';

/** Enough for the next few phrases. */
const SHORTEST_SLICE_MS = 30_000;
const LONGEST_SLICE_MS = 180_000;

export interface Slicer {
  durationMs(): Promise<number>;
  cut(span: Span): Promise<Slice>;
  /** Makes the slice the file that the inner deck plays. */
  load(bytes: Uint8Array): Promise<void>;
}

export function createSlicedDeck(
  inner: Omit<Deck, 'durationMs'>,
  slicer: Slicer,
): Deck {
  const inTurn = createQueue();
  let loaded: (Span & { audibleFromMs: number }) | null = null;
  let current: DeckListener | null = null;

  async function cue({ startMs, endMs }: Span): Promise<void> {
    const neededMs = Math.min(
      endMs,
      startMs + LONGEST_SLICE_MS,
      await slicer.durationMs(),
    );
    if (!loaded || startMs < loaded.audibleFromMs || neededMs > loaded.endMs) {
      loaded = null;
      const { bytes, ...place } = await slicer.cut({
        startMs,
        endMs: Math.max(neededMs, startMs + SHORTEST_SLICE_MS),
      });
      await slicer.load(bytes);
      loaded = { ...place, audibleFromMs: startMs };
    }
    await inner.cue({
      startMs: startMs - loaded.startMs,
      endMs: endMs - loaded.startMs,
    });
  }

  async function carryOn(
    listener: DeckListener,
    startMs: number,
  ): Promise<void> {
    if (startMs >= (await slicer.durationMs())) {
      return listener.onEnd();
    }
    await cue({ startMs, endMs: Infinity });
    if (current === listener) {
      listener.onPosition(startMs);
      play(listener);
    }
  }

  function play(listener: DeckListener): void {
    const { startMs = 0, endMs = 0 } = loaded ?? {};
    current = listener;
    inner.play({
      onPosition: positionMs => listener.onPosition(startMs + positionMs),
      onEnd: () =>
        inTurn(() => carryOn(listener, endMs)).catch(listener.onError),
      onError: listener.onError,
    });
  }

  return {
    durationMs: slicer.durationMs,
    cue: span => inTurn(() => cue(span)),
    play,
    pause() {
      current = null;
      inner.pause();
    },
    setSpeed: inner.setSpeed,
  };
}
