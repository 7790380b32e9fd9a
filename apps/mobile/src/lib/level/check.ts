/** The level check's rules: what to ask next, and what the answers come to. */
import { estimate, type RankedAnswer } from './estimate';

export const QUESTIONS = 40;

/** The vocabulary that each opening choice suggests. */
export const startingPoints = {
  beginner: 400,
  intermediate: 2500,
  advanced: 8000,
};
export type StartingPoint = keyof typeof startingPoints;

/**
 * Questions take turns at these chances of being known. Even ones find where knowledge ends,
 * hard ones how far it trails on, and easy ones whether the words to be offered are safe.
 */
const AIMS = [0.7, 0.35, 0.15, 0.5, 0.25];

/** The least chance at which a word is offered. Most of those offered are far surer. */
const CONFIDENT = 0.86;

export function nextRank(
  start: StartingPoint,
  answers: readonly RankedAnswer[],
): number {
  const aim = AIMS[answers.length % AIMS.length];
  return Math.max(1, estimate(startingPoints[start], answers).reach(aim));
}

export interface Level {
  /** To two figures, which is all that forty answers can bear. */
  size: number;
  /** Words up to this rank can be offered as known. */
  confidentRank: number;
}

export function levelOf(
  start: StartingPoint,
  answers: readonly RankedAnswer[],
): Level {
  if (!answers.some(answer => answer.known)) {
    return { size: 0, confidentRank: 0 };
  }
  const { size, reach } = estimate(startingPoints[start], answers);
  return {
    size: Math.round(Number(size.toPrecision(2))),
    confidentRank: reach(CONFIDENT),
  };
}

interface Entry {
  headword: string;
  senses: readonly { pos: readonly string[]; glosses: readonly string[] }[];
}

const standsAlone = /^(?:n|pn|adv|adj-(?:i|na|no)|v[15k].*)$/;

/** Loanwords and place names can be guessed, and an ending means little out of its sentence. */
export function isFairQuestion({ headword, senses: [sense] }: Entry): boolean {
  return (
    standsAlone.test(sense.pos[0]) &&
    !/[ァ-ヺ]/.test(headword) &&
    !/^[A-Z][a-z]/.test(sense.glosses[0])
  );
}
