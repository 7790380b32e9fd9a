/** Japanese for both apps: the analyser, grammar patterns, and helpers for kana, kanji and furigana. */
export { loadAnalyser, type Analyser } from './analyser/analyser';
export { findPatterns, type FoundPattern } from './grammar/findPatterns';
export { furigana, type FuriganaPart } from './text/furigana';
export { isKana, isKanji, kanjiIn, toHiragana } from './text/script';
export * from './token';
