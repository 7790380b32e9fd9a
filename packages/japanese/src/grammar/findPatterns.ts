/** Finds the patterns of the grammar table in a sentence. */
import type { AnalysedToken } from '../token';
import { sentenceOf, type Sentence } from './sentence';
import { toStep, type Step } from './steps';
import { grammarTable } from './table/grammarTable';

export interface FoundPattern {
  name: string;
  explanation: string;
  /** The words in which it was found. */
  surface: string;
}

/** How far a shape has got, and the stretch that it claims as its own. */
interface Progress {
  at: number;
  claim?: [from: number, to: number];
}

type Match = FoundPattern & Progress;

/** A dictionary may list a pattern together with one of these: については, はずだ. */
const mayFollowInToken =
  /^(?:[はものにだかねよ]|なら|はない|はありません|です|だった|でした|である)?$/;

const shapes = grammarTable.flatMap(([name, explanation, ...ownShapes]) =>
  ownShapes.map(shape => ({ name, explanation, steps: shape.map(toStep) })),
);

function advance(
  { at, claim }: Progress,
  { claims }: Step,
  end: number,
): Progress {
  if (claims === 'none' || end === at) {
    return { at: end, claim };
  }
  const from = claim?.[0] ?? (claims === 'last' ? end - 1 : at);
  return { at: end, claim: [from, claims === 'first' ? at + 1 : end] };
}

/** The longest way to take all of `steps` from `start`. */
function follow(
  sentence: Sentence,
  steps: Step[],
  start: number,
): Progress | undefined {
  if (steps[0].ends(sentence, start).length === 0) {
    return undefined;
  }
  let ways: Progress[] = [{ at: start }];
  for (const step of steps) {
    ways = ways.flatMap(way =>
      step.ends(sentence, way.at).map(end => advance(way, step, end)),
    );
  }
  const { text, tokenAt } = sentence;
  return ways
    .filter(({ at }) =>
      mayFollowInToken.test(text.slice(at, tokenAt[at - 1]?.end)),
    )
    .sort((one, other) => other.at - one.at)[0];
}

function allMatches(sentence: Sentence): Match[] {
  const matches: Match[] = [];
  const isPossible = ({ needs }: Step): boolean =>
    needs?.some(text => sentence.text.includes(text)) ?? true;
  const possible = shapes.filter(({ steps }) => steps.every(isPossible));
  for (const { name, explanation, steps } of possible) {
    for (const { start } of sentence.tokens) {
      const way = follow(sentence, steps, start);
      if (way) {
        const surface = sentence.text.slice(start, way.at);
        matches.push({ name, explanation, surface, ...way });
      }
    }
  }
  return matches;
}

/** 〜なければならない hides the 〜ば within it. Of two that claim the same, the earlier in the table wins. */
function isHidden({ claim }: Match, place: number, matches: Match[]): boolean {
  return matches.some(({ claim: other }, otherPlace) => {
    if (!claim || !other || other[0] > claim[0] || other[1] < claim[1]) {
      return false;
    }
    return otherPlace < place || other[1] - other[0] > claim[1] - claim[0];
  });
}

/** Each pattern once, in the order of the sentence. */
export function findPatterns(tokens: readonly AnalysedToken[]): FoundPattern[] {
  const found = new Map<string, FoundPattern>();
  const matches = allMatches(sentenceOf(tokens))
    .filter((match, place, all) => !isHidden(match, place, all))
    .sort((one, other) => one.at - other.at);
  for (const { name, explanation, surface } of matches) {
    found.set(name, found.get(name) ?? { name, explanation, surface });
  }
  return [...found.values()];
}
