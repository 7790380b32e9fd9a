/** The wording of Bookmarks. */
export const bookmarks = {
  kinds: { word: 'Words', sentence: 'Sentences', text: 'Texts' },
  count: '{{count, number}}',
  remove: 'Remove bookmark: {{name}}',
  textGone: 'Text deleted',
  phraseGone: 'No longer in {{title}}',
  empty: {
    word: {
      title: 'No bookmarked words',
      message: 'Tap a word as you read, then its bookmark.',
    },
    sentence: {
      title: 'No bookmarked sentences',
      message: 'Press and hold a sentence as you read, then choose Bookmark.',
    },
    text: {
      title: 'No bookmarked texts',
      message: 'Open a text and choose Bookmark text from its menu.',
    },
  },
};
