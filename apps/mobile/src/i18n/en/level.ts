export const level = {
  headStart: {
    title: 'Your level',
    heading: 'Start from what you know',
    message:
      'Mark your words in one go, and every text shows how much of it you will really understand.',
    check: 'Take the level check',
    checkHint: '{{count}} words, about five minutes',
    list: 'Import a word list',
    listHint: 'From Anki or a spreadsheet',
  },
  markings: {
    title: 'Marked in one go',
    levelCheck: 'Level check',
    wordList: 'Pasted list',
    restOfText: 'Rest of a text',
    known_one: '{{count, number}} word marked as known',
    known_other: '{{count, number}} words marked as known',
    learning_one: '{{count, number}} word marked as learning',
    learning_other: '{{count, number}} words marked as learning',
    progress: 'Marking words…',
    next: {
      known:
        'Your texts now show their new figures. You can also undo this later, under “Already know some Japanese?” in the Study menu.',
      learning:
        'They are waiting in Review. You can also undo this later, under “Already know some Japanese?” in the Study menu.',
    },
    nothing: 'Nothing needed changing',
    nothingMessage: 'You had already marked all of these words.',
    toLibrary: 'Go to Library',
    undoQuestion: 'Undo “{{name}}”?',
    undoMessage:
      'Its words go back to how they were. Any that you have marked or reviewed since stay as they are.',
    undone_one: '{{count, number}} word put back',
    undone_other: '{{count, number}} words put back',
  },
  tickAll: 'Tick all',
  untickAll: 'Untick all',
  check: {
    title: 'Level check',
    heading: 'Where shall we start?',
    message:
      'A rough idea is enough. The words get easier or harder as you answer.',
    beginner: {
      title: 'Beginner',
      hint: 'I know some everyday words',
    },
    intermediate: {
      title: 'Intermediate',
      hint: 'I can follow simple stories',
    },
    advanced: { title: 'Advanced', hint: 'I read novels or the news' },
    progress: 'Words answered',
    position: '{{position}} of {{total}}',
    ask: 'Do you know this word?',
    confirm: 'Is that what you had in mind?',
    learn: 'Here is what it means',
    yes: 'I know it',
    no: "I don't know it",
    right: 'Yes, I knew it',
    wrong: 'No, I was wrong',
    next: 'Next',
    previous: 'Previous word',
    about: 'You know about',
    ticked: '{{count, number}} of {{total, number}} ticked',
    offer:
      "That is an estimate. Below are only the words that the check is confident of. The least certain come first: untick any that you don't know.",
    mark_one: 'Mark {{count, number}} word as known',
    mark_other: 'Mark {{count, number}} words as known',
    estimate_zero: "You're just starting out",
    estimate_one: 'You know about {{count, number}} word',
    estimate_other: 'You know about {{count, number}} words',
    noOffer:
      'There are no more words to mark for now. Read a text, and mark the words you know as you meet them.',
    leave: {
      title: 'Leave the level check?',
      message: 'Nothing has been marked yet, and your answers will be lost.',
      confirmLabel: 'Leave',
      cancelLabel: 'Carry on',
    },
  },
  list: {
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
      unmatched:
        "These aren't single words of the dictionary, and are left out.",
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
  },
  rest: {
    whole: 'Mark the rest as known',
    upToHere: 'Mark as known up to here',
    message: {
      whole_one:
        'This text has {{count, number}} unknown word. Words you are learning stay as they are.',
      whole_other:
        'This text has {{count, number}} unknown words. Words you are learning stay as they are.',
      upToHere_one:
        'There is {{count, number}} unknown word up to the end of this sentence. Words you are learning stay as they are.',
      upToHere_other:
        'There are {{count, number}} unknown words up to the end of this sentence. Words you are learning stay as they are.',
    },
    none: 'No unknown words are left here.',
    confirm: 'Mark as known',
  },
  overview: {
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
  },
  best: {
    why_one:
      'You know {{figure}} of your unfinished text. Tick any word that you know already.',
    why_other:
      'You know {{figure}} of your {{count, number}} unfinished texts, taken together. Tick any word that you know already.',
    texts_one: '{{count, number}} text',
    texts_other: '{{count, number}} texts',
    empty: 'Nothing left to learn here',
    emptyMessage: 'Add a text, and its most useful words will appear.',
    add: 'Add text',
  },
  exporting: {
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
  },
};
