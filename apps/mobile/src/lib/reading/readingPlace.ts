/** Tells reading from merely arriving somewhere, so that only reading moves the saved position. */

export interface Visit {
  /** The phrase that the view was opened at or sent to. */
  anchor: number;
  /** A look at a bookmark or a search result, which must not cost the learner their place. */
  lookingUp: boolean;
  stage: 'arriving' | 'arrived' | 'reading';
}

/** How far past a looked-up phrase the learner goes before they count as reading on from it. */
const READING_ON = 15;

/** The visit after the phrases `first` to `last` have come into view. */
export function afterScroll(visit: Visit, first: number, last: number): Visit {
  const anchorInView = first <= visit.anchor && visit.anchor <= last;
  if (visit.stage === 'arriving') {
    return anchorInView ? { ...visit, stage: 'arrived' } : visit;
  }
  const movedOn = visit.lookingUp
    ? first >= visit.anchor + READING_ON
    : !anchorInView;
  return movedOn ? { ...visit, stage: 'reading' } : visit;
}
