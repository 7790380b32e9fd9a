/**
 * Plays one span of a deck and stops at its end. No deck can be given an end,
 * and their reports are too sparse to stop by, so a timer stops it and each
 * report sets that timer again.
 */
import type { Clock } from '../async/clock';
import { createQueue } from '../async/queue';
import type { Deck } from './deck';
import type { Span } from './time';

/** How far a true report may be from where the deck could have got to. */
const SLACK_MS = 100;

export class PastEndError extends Error {}

export interface SpanPlayer {
  /** Settles at the span's end, or once `signal` aborts. */
  play(span: Span, signal: AbortSignal): Promise<void>;
  setSpeed(speed: number): void;
  positionMs(): number;
  /** Sets the position that is reported until the next play gets going. */
  restAt(positionMs: number): void;
}

export function createSpanPlayer(deck: Deck, clock: Clock): SpanPlayer {
  const inTurn = createQueue();
  let speed = 1;
  let known = { positionMs: 0, at: 0, speed: 0 };
  /** Set while the deck is playing. */
  let retime: ((position: number) => void) | null = null;

  function positionMs(): number {
    return known.positionMs + (clock.now() - known.at) * known.speed;
  }

  function restAt(position: number): void {
    known = { positionMs: position, at: 0, speed: 0 };
  }

  function playCued(span: Span, signal: AbortSignal): Promise<void> {
    return new Promise((resolve, reject) => {
      const startedAt = clock.now();
      let fastest = speed;
      let cancelTimer: (() => void) | undefined;

      function aim(position: number): void {
        known = { positionMs: position, at: clock.now(), speed };
        fastest = Math.max(fastest, speed);
        cancelTimer?.();
        if (Number.isFinite(span.endMs)) {
          cancelTimer = clock.after((span.endMs - position) / speed, finish);
        }
      }

      function onPosition(position: number): void {
        const played = position - span.startMs;
        const possible = (clock.now() - startedAt) * fastest;
        // A last report of the play before would end a repeat as it starts.
        const stale = played < -SLACK_MS || played > possible + SLACK_MS;
        if (retime === aim && !stale) {
          aim(position);
        }
      }

      function finish(): void {
        if (retime === aim) {
          retime = null;
          deck.pause();
          restAt(positionMs());
          cancelTimer?.();
          signal.removeEventListener('abort', finish);
          resolve();
        }
      }

      function onError(error: unknown): void {
        reject(error);
        finish();
      }

      retime = aim;
      aim(span.startMs);
      signal.addEventListener('abort', finish);
      deck.setSpeed(speed);
      deck.play({ onPosition, onEnd: finish, onError });
    });
  }

  return {
    async play(span, signal) {
      restAt(span.startMs);
      if (span.startMs >= (await deck.durationMs())) {
        throw new PastEndError();
      }
      await inTurn(async () => (signal.aborted ? undefined : deck.cue(span)));
      if (!signal.aborted) {
        await playCued(span, signal);
      }
    },
    setSpeed(next) {
      speed = next;
      if (retime) {
        deck.setSpeed(speed);
        retime(positionMs());
      }
    },
    positionMs,
    restAt,
  };
}
