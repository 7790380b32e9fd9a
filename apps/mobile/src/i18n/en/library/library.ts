/** The wording of Library, and of refused imports. */
export const library = {
  addText: 'Add text',
  achievements: 'Achievements',
  empty: {
    noTexts: {
      title: 'Add your first text',
      message:
        'Paste a story, or bring in a text or subtitle file. Surayomi shows how much of it you already understand.',
    },
    noMatch: { title: 'No texts match', message: 'Try another word or tag.' },
    noRecommendation: {
      title: 'Nothing to recommend yet',
      message:
        'Add a few texts, and those closest to your level will come first here.',
    },
    allFinished: {
      title: "You've finished everything",
      message: 'Add another text to keep going.',
    },
  },
  status: {
    known_zero: 'No known words yet',
    known_one: 'You know {{count, number}} word',
    known_other: 'You know {{count, number}} words',
    due_one: '{{count, number}} word to review',
    due_other: '{{count, number}} words to review',
    noneDue: 'Nothing due today',
    noneMarked: 'Mark them as you read',
  },
  continueReading: 'Continue reading',
  headStart: {
    title: 'Already know some Japanese?',
    subtitle: 'Check your level or import a list',
  },
  bestWords: {
    title: 'Best words to learn next',
    subtitle: 'They unlock the most reading',
  },
  tabs: { all: 'Texts', recommended: 'Recommended' },
  sort: {
    title: 'Sort by',
    current: 'Sort by: {{sort}}',
    recent: 'Recent',
    comprehension: 'Comprehension',
  },
  search: { open: 'Search', label: 'Title, author or tag' },
  row: {
    comprehension: '{{figure}} comprehension',
    kanji: '{{count, number}} kanji',
    analysing: 'Analysing…',
    read: '{{percent}}%\u00a0read',
    finished: 'Finished',
    audio: 'With audio',
    video: 'With video',
  },
  fit: {
    justRight: 'Just right',
    stretch: 'A stretch',
    easy: 'Easy',
    allKnown: 'You know every word',
    mostlyNew: 'Most words are new',
    oneIn: '1 word in {{count, number}} is new',
  },
  menu: {
    details: 'Edit details',
    wording: 'Edit wording and timings',
    delete: 'Delete text',
  },
  deleteText: {
    title: 'Delete “{{title}}”?',
    message:
      'It goes from all your devices. The words you marked, your notes and your bookmarks stay.',
  },
  refused: {
    emptyFile: 'This file has no text in it.',
    noText: 'Paste or type the text',
    fileTooLarge:
      'This file is over {{limit}} MB, too large to be a text. Choose a smaller .txt or .srt file.',
    tooLong:
      'This text is longer than {{limit, number}} characters. Split it and add each part.',
    notText:
      "This isn't plain text, or it is damaged. Save it again as text in UTF-8.",
    otherFormat:
      "Surayomi can't read this format. Save it as .txt or .srt, or paste the text.",
    noCues:
      'No subtitles were found. Each cue needs text under a timing such as 00:00:01,000 --> 00:00:03,000.',
    unreadable:
      "Couldn't read this file. Check that it has downloaded, and try again.",
  },
};
