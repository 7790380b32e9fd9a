/** The one player behind every screen: it walks a plan's steps on a deck, by the clock handed in. */
import { wait, type Clock } from '../async/clock';
import { createListeners } from '../async/listeners';
import type { Deck, SoundSession } from '../media/deck';
import {
  createSpanPlayer,
  PastEndError,
  type SpanPlayer,
} from '../media/spanPlayer';
import type { Span } from '../media/time';
import {
  firstStep,
  nextStep,
  pauseLength,
  type Cue,
  type Plan,
  type Step,
} from './sequence';

export type PlayFailure = 'pastEnd' | 'failed';

export interface PlayerState {
  /** Null while stopped. */
  step: Step | null;
  /** Why it last stopped, if not by choice. */
  failure: PlayFailure | null;
}

export interface Player {
  /** Null takes the deck away. */
  attach(deck: Deck | null): void;
  /**
   * Replaces whatever is playing. The plan is asked for after each step, so a
   * changed setting applies at once. True when it ran to its end.
   */
  play(from: Cue, plan: () => Plan): Promise<boolean>;
  playOnce(span: Span): Promise<boolean>;
  stop(): void;
  setSpeed(speed: number): void;
  positionMs(): number;
  /** How long the current step has lasted. */
  stepElapsedMs(): number;
  state(): PlayerState;
  subscribe(listener: () => void): () => void;
}

const once: Plan = {
  cues: [],
  repeat: 1,
  pauseAfterPhrase: false,
  loop: false,
};

export function createPlayer(
  session: Pick<SoundSession, 'hold'>,
  clock: Clock,
): Player {
  const listeners = createListeners();
  let state: PlayerState = { step: null, failure: null };
  let stepStartedAt = 0;
  let speed = 1;
  let spans: SpanPlayer | null = null;
  let running: AbortController | null = null;

  function enter(step: Step | null, failure: PlayFailure | null = null): void {
    if (step !== state.step || failure !== state.failure) {
      state = { step, failure };
      stepStartedAt = clock.now();
      listeners.notify();
    }
  }

  function halt(failure: PlayFailure | null): void {
    running?.abort();
    enter(null, failure);
  }

  async function walk(
    first: Step,
    plan: () => Plan,
    signal: AbortSignal,
  ): Promise<void> {
    let step: Step | null = first;
    enter(step);
    spans?.restAt(step.cue.startMs);
    await session.hold('playback', signal);
    while (step && spans && !signal.aborted) {
      enter(step);
      await (step.stage === 'play'
        ? spans.play(step.cue, signal)
        : wait(clock, pauseLength(step.cue), signal));
      step = nextStep(plan(), step);
    }
  }

  async function play(from: Cue, plan: () => Plan): Promise<boolean> {
    running?.abort();
    const { signal } = (running = new AbortController());
    const failure = await walk(firstStep(from), plan, signal).then(
      () => null,
      (error): PlayFailure =>
        error instanceof PastEndError ? 'pastEnd' : 'failed',
    );
    if (signal.aborted) {
      return false;
    }
    halt(failure);
    return failure === null;
  }

  return {
    attach(deck) {
      halt(null);
      spans = deck && createSpanPlayer(deck, clock);
      spans?.setSpeed(speed);
    },
    play,
    playOnce: span => play({ index: 0, ...span }, () => once),
    stop: () => halt(null),
    setSpeed(next) {
      speed = next;
      spans?.setSpeed(speed);
    },
    positionMs: () => spans?.positionMs() ?? 0,
    stepElapsedMs: () => clock.now() - stepStartedAt,
    state: () => state,
    subscribe: listeners.subscribe,
  };
}
