/** The wording of "Best words to learn next". */
export const bestWords = {
  why_one:
    'You know {{figure}} of your unfinished text. Tick any word that you know already.',
  why_other:
    'You know {{figure}} of your {{count, number}} unfinished texts, taken together. Tick any word that you know already.',
  empty: 'Nothing left to learn here',
  emptyMessage: 'Add a text, and its most useful words will appear.',
  add: 'Add text',
};
