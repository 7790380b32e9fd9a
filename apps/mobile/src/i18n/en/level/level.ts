/** The wording of the level check and of marking many words. */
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
};
