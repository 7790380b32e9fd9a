/** The wording of the word list import. */
export const wordList = {
  title: 'Word list',
  words: 'Or paste your words',
  placeholder: '食べる\n猫, ねこ\n勉強(する)',
  hint: 'One word a line, or rows copied from a spreadsheet.',
  chooseFile: 'Choose a file',
  chooseFileHint: "CSV, TSV or Anki's text export",
  preview: 'Preview',
  change: 'Change list',
  refused: {
    noText: 'Paste or type your words',
    noJapanese:
      'No Japanese was found in this list. Its words must be in kanji or kana.',
    tooManyRows:
      'This list has more than {{limit, number}} rows. Split it and import each part.',
    fileTooLarge:
      'This file is over {{limit}} MB. Keep only its word and reading columns, or split it.',
    notText:
      "This isn't plain text. Save a spreadsheet as CSV, or export from Anki as “Notes in Plain Text”.",
  },
  matching: 'Looking up your words…',
  columns: {
    word: 'Words: {{name}}',
    reading: 'Readings: {{name}}',
    question: {
      word: 'Which column has the words?',
      reading: 'Which column has the readings?',
    },
    numbered: 'Column {{number}}',
    none: 'None',
  },
  tabs: {
    matched: 'Matched',
    ambiguous: 'Unclear',
    unmatched: 'No match',
  },
  about: {
    matched: 'Untick any word to leave it out.',
    ambiguous: 'These are left out until you choose what they mean.',
    unmatched: "These aren't single words of the dictionary, and are left out.",
  },
  empty: {
    matched:
      'No word matched for certain. Check the columns and the other tabs.',
    ambiguous: 'No word was in doubt.',
    unmatched: 'Every word was found.',
  },
  commonest: 'Use commonest',
  choose: 'Choose',
  whichWord: 'Which word is {{written}}?',
  leaveOut: 'Leave it out',
  importAs: 'Import as',
  as: { known: 'As known', learning: 'As learning' },
  import_zero: 'Import',
  import_one: 'Import {{count, number}} word',
  import_other: 'Import {{count, number}} words',
};
