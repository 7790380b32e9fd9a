/** A record of where edits have taken words, so that whatever pointed at one can find it again. */

/** A place in a phrase, in UTF-16 units. */
export interface Spot {
  phraseId: string;
  offset: number;
}

/** What stood from `from` to the end of its phrase now starts at `to`. */
export interface Move {
  from: Spot;
  to: Spot;
}

export function followSpot(start: Spot, moves: readonly Move[]): Spot {
  return moves.reduce(
    (spot, { from, to }) =>
      spot.phraseId === from.phraseId && spot.offset >= from.offset
        ? { ...to, offset: to.offset + spot.offset - from.offset }
        : spot,
    start,
  );
}

/** The phrases that have given words to another. */
export function phrasesLeft(moves: readonly Move[]): string[] {
  return moves
    .filter(({ from, to }) => from.phraseId !== to.phraseId)
    .map(({ from }) => from.phraseId);
}
