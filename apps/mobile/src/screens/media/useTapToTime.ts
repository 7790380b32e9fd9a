/** Turns taps into timings: each tap ends one phrase and starts the next. */
import { useState } from 'react';

import { usePlayer } from '../../hooks/media/player';
import { isTimed, type Span, type Timings } from '../../lib/media/time';
import type { Player, PlayFailure } from '../../lib/training/player';

/** Anything shorter is a double tap. */
const SHORTEST_PHRASE_MS = 200;

export interface TimingTask {
  phrases: readonly (Timings & { content: string })[];
  startIndex: number;
  onTimed: (index: number, span: Span) => void;
}

export interface Tapping {
  player: Player;
  playing: boolean;
  failure: PlayFailure | null;
  /** The phrase being timed; past the last when all are done. */
  index: number;
  startMs: number;
  positionMs(): number;
  /** Also while stopped, since the last phrase may end with the media. */
  canMarkEnd: boolean;
  toggle(): void;
  skip(ms: number): void;
  markStart(): void;
  markEnd(): void;
  redoPrevious(): void;
}

function startOf(phrases: readonly Timings[], index: number): number {
  const before = phrases.slice(0, index).filter(isTimed).at(-1);
  return phrases[index]?.startMs ?? before?.endMs ?? 0;
}

export function useTapToTime({
  phrases,
  startIndex,
  onTimed,
}: TimingTask): Tapping {
  const [player, { step, failure }] = usePlayer();
  const [index, setIndex] = useState(startIndex);
  const [startMs, setStartMs] = useState(() => startOf(phrases, startIndex));
  /** Where to go on from, when that is not where the player stopped. */
  const [movedTo, setMovedTo] = useState<number | null>(startMs);
  const playing = step !== null;

  const positionMs = (): number => Math.round(movedTo ?? player.positionMs());

  function playFrom(ms: number): void {
    setMovedTo(null);
    player.playOnce({ startMs: ms, endMs: Infinity });
  }

  return {
    player,
    playing,
    failure,
    index,
    startMs,
    positionMs,
    canMarkEnd:
      index < phrases.length &&
      (playing || positionMs() - startMs >= SHORTEST_PHRASE_MS),
    toggle: () => (playing ? player.stop() : playFrom(positionMs())),
    skip(ms) {
      const target = Math.max(0, positionMs() + ms);
      (playing ? playFrom : setMovedTo)(target);
    },
    markStart: () => setStartMs(positionMs()),
    markEnd() {
      const endMs = positionMs();
      if (endMs - startMs >= SHORTEST_PHRASE_MS) {
        onTimed(index, { startMs, endMs });
        setIndex(index + 1);
        setStartMs(endMs);
        if (index + 1 === phrases.length) {
          player.stop();
        }
      }
    },
    redoPrevious() {
      const previousStart = startOf(phrases, index - 1);
      setIndex(index - 1);
      setStartMs(previousStart);
      playFrom(previousStart);
    },
  };
}
