/** The order of plays, repeats and pauses, as a state machine. */
import type { Span } from '../media/time';

const SHORTEST_PAUSE_MS = 1000;
const SPARE_TAKE_MS = 10_000;

/** The timings of the phrase at `index`. */
export interface Cue extends Span {
  index: number;
}

export interface Plan {
  /** In the order of their indexes. */
  cues: readonly Cue[];
  /** How many times each phrase plays. */
  repeat: number;
  pauseAfterPhrase: boolean;
  /** Starts again after the last phrase. */
  loop: boolean;
}

export interface Step {
  stage: 'play' | 'pause';
  cue: Cue;
  /** From 1 to the plan's `repeat`. */
  round: number;
}

export function firstStep(cue: Cue): Step {
  return { stage: 'play', cue, round: 1 };
}

export function cueAfter(plan: Plan, index: number): Cue | undefined {
  const wrapped = plan.loop ? plan.cues.at(0) : undefined;
  return plan.cues.find(cue => cue.index > index) ?? wrapped;
}

export function cueBefore(plan: Plan, index: number): Cue | undefined {
  const wrapped = plan.loop ? plan.cues.at(-1) : undefined;
  return plan.cues.filter(cue => cue.index < index).at(-1) ?? wrapped;
}

/** Null when the plan is over. The plan may have changed since `step` began. */
export function nextStep(plan: Plan, step: Step): Step | null {
  if (step.stage === 'play' && plan.pauseAfterPhrase) {
    return { ...step, stage: 'pause' };
  }
  if (step.round < plan.repeat) {
    return { ...step, stage: 'play', round: step.round + 1 };
  }
  const cue = cueAfter(plan, step.cue.index);
  return cue ? firstStep(cue) : null;
}

/** The learner's turn is as long as the phrase, whatever the speed. */
export function pauseLength({ startMs, endMs }: Span): number {
  return Math.max(SHORTEST_PAUSE_MS, endMs - startMs);
}

/** A recording that the learner forgets to stop ends by itself. */
export function longestTake(span: Span): number {
  return 3 * pauseLength(span) + SPARE_TAKE_MS;
}
