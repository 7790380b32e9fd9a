/** How the learner's word choices apply to phrases, and to each other. */
import type { Payload } from '@surayomi/contract';
import type { WordChoice } from '@surayomi/japanese';

type StoredChoice = Payload<'wordChoices'>;

/** Where `surface` now stands, if an edit has moved it from `offset`. */
function nearestOffset(
  content: string,
  surface: string,
  offset: number,
): number | undefined {
  return [
    content.indexOf(surface, offset),
    content.lastIndexOf(surface, offset),
  ]
    .filter(found => found >= 0)
    .sort((a, b) => Math.abs(a - offset) - Math.abs(b - offset))[0];
}

export function choicesFor(
  phrase: { id: string; content: string },
  stored: readonly StoredChoice[],
): WordChoice[] {
  return stored.flatMap(choice => {
    if (choice.offset === null) {
      return phrase.content.includes(choice.surface) ? choice : [];
    }
    const offset =
      choice.phraseId === phrase.id
        ? nearestOffset(phrase.content, choice.surface, choice.offset)
        : undefined;
    return offset === undefined ? [] : { ...choice, offset };
  });
}

function overlap(a: StoredChoice, b: StoredChoice): boolean {
  return (
    a.phraseId === b.phraseId &&
    a.offset !== null &&
    b.offset !== null &&
    a.offset < b.offset + b.surface.length &&
    b.offset < a.offset + a.surface.length
  );
}

/** Whether the choice just made at `here` contradicts an earlier one. */
export function supersedes(
  here: StoredChoice,
  throughout: boolean,
  earlier: StoredChoice,
): boolean {
  const contradictsEverywhere =
    earlier.offset === null
      ? earlier.surface.includes(here.surface)
      : earlier.surface === here.surface;
  return overlap(here, earlier) || (throughout && contradictsEverywhere);
}
