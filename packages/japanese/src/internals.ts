/** The analyser's inner parts, for the tools that build its lexicon and train its weights. */
export { COMPANION_REACH, companionClasses } from './analyser/companions';
export { createLookUp } from './analyser/lookUp';
export { quirks, type Match } from './analyser/match';
export { createMatcher } from './analyser/matcher';
export { EDGE, matchStray, runs, type Run } from './analyser/runs';
export { tokenOf } from './analyser/tokens';
export { endingFeatures, noEnding, type Ending } from './conjugation/endings';
export { exits, states, type Exit, type State } from './conjugation/rules';
export { conjugates, stemsOf } from './conjugation/stems';
export * from './lexicon/format';
export { createLexicon, type Lexicon } from './lexicon/lexicon';
export { particles } from './lexicon/particles';
export { KANJI_NUMERALS } from './numbers/numerals';
export { normalise } from './text/respell';
export { registerOf, registers, type Register } from './text/register';
export { semiVoiced, unvoiced, voiced, withoutVoicing } from './text/script';
