/** The wording of the exports for Anki and as SRT. */
export const exporting = {
  anki: 'Export for Anki',
  ankiHint_one: 'The {{count, number}} word of this filter',
  ankiHint_other: 'The {{count, number}} words of this filter',
  srt: 'Export as SRT',
  preparing: 'Preparing the file…',
  words_one: '{{count, number}} word exported',
  words_other: '{{count, number}} words exported',
  phrases_one: '{{count, number}} phrase exported',
  phrases_other: '{{count, number}} phrases exported',
  untimed: '{{exported}}, {{count, number}} without timings left out',
};
