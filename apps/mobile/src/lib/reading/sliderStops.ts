/** The places at which Text View's slider can rest: every phrase of a short text, and evenly spaced ones of a long text. */

/** More than a thumb can tell apart. The slider makes a list of its stops each time it is drawn. */
const MOST_STEPS = 300;

export interface SliderStops {
  last: number;
  nearestTo(phraseIndex: number): number;
  phraseAt(stop: number): number;
}

export function sliderStops(phraseCount: number): SliderStops {
  const lastPhrase = Math.max(1, phraseCount - 1);
  const last = Math.min(lastPhrase, MOST_STEPS);
  return {
    last,
    nearestTo: phraseIndex => Math.round((phraseIndex * last) / lastPhrase),
    phraseAt: stop => Math.round((stop * lastPhrase) / last),
  };
}
