/** The wording of a text's overview. */
export const overview = {
  size_one: '{{count, number}} word',
  size_other: '{{count, number}} words, {{different, number}} different',
  analysing: 'Still analysing this text',
  analysingMessage: 'Its figures will appear in a moment.',
  noWords: 'This text has no words to count',
  allKnown: 'You know every word',
  allKnownMessage: 'Nothing stands between you and this text.',
  goal_one: 'Learn this word to reach <figure>{{figure}}</figure>',
  goal_other:
    'Learn these {{count, number}} words to reach <figure>{{figure}}</figure>',
  why: 'No shorter list gets you there. Tick any word that you know already.',
  study_one: 'Study this word',
  study_other: 'Study these {{count, number}} words',
  know: 'I know {{word}}',
};
