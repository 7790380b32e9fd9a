/** Japanese for both apps: the analyser, and helpers for kana, kanji and furigana. */
export { loadAnalyser, type Analyser } from './analyser/analyser';
export { furigana, type FuriganaPart } from './text/furigana';
export { isKana, isKanji, kanjiIn, toHiragana } from './text/script';
export * from './token';
