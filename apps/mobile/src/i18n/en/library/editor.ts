/** The wording of the Dynamic Text editor. */
export const editor = {
  title: 'Edit',
  phrase: 'Phrase {{phrase}}',
  emptied: 'Empty phrases are removed when you save',
  edges: {
    startMs: { label: 'Start of phrase {{phrase}}', placeholder: 'Start' },
    endMs: { label: 'End of phrase {{phrase}}', placeholder: 'End' },
  },
  toolbar: {
    split: 'Split',
    merge: 'Merge next',
    timings: 'Timings',
    copy: 'Copy all',
  },
  cannotSplit: 'Put the cursor inside a phrase to split it.',
  cannotMerge: 'This is the last phrase. Merge from the one before it.',
  deleted: 'Phrase {{phrase}} deleted',
  timings: {
    title: 'Timings',
    none: 'Training Mode needs timings.',
    add: 'Add timings',
    tap: 'Tap to time',
    tapFrom: 'Tap to time from phrase {{phrase}}',
    tapHelp: 'Play the recording, and tap as each phrase ends',
    firstUntimed: 'The first without a timing',
    type: 'Type timings',
    typeHelp: 'Enter a start and an end for each phrase',
  },
  shift: {
    title: 'Shift timings',
    help: 'For subtitles that run late or early',
    direction: 'Direction',
    earlier: 'Earlier',
    later: 'Later',
    seconds: 'Seconds',
    hint: 'If you hear a phrase before its timing starts, shift earlier.',
    scope: 'Phrases to shift',
    all: 'All phrases',
    from: 'From phrase {{phrase}} on',
    apply: 'Shift',
    unreadable: 'Enter a number of seconds, such as 1.5',
    tooEarly: 'Phrase {{phrase}} would end before the recording starts.',
    done: 'Timings shifted',
  },
  problems: {
    unreadableTime: 'Write a time like 1:05.250',
    halfTimed: 'Give both a start and an end, or neither',
    backwards: 'The end must come after the start',
    phraseTooLong:
      'A phrase holds at most {{limit, number}} characters. Split this one.',
  },
  refused: {
    phrase: 'Fix phrase {{phrase}} before saving.',
    noText: 'A text needs at least one phrase.',
    textTooLong:
      'A text holds at most {{limit, number}} characters. Shorten it to save.',
  },
  saved: 'Text saved',
  replaced: {
    title: 'Saved, with a copy',
    message:
      'This text was changed on another device while you edited it. That version is kept as a copy in your Library.',
  },
  restored: {
    title: 'Saved and restored',
    message:
      'This text was deleted on another device while you edited it. It is back in your Library, with your changes.',
  },
};
