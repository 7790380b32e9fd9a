/** The wording of the AI Assistant sheet, and of the ways the AI fails. */
export const ai = {
  writtenByAi: 'Written by AI',
  retry: 'Retry',
  failures: {
    offline: 'Needs connection',
    noAnswer: "Couldn't get an answer, try again",
    noModel: 'This server has no AI model connected.',
    tooMany: "You've used this hour's questions.",
  },
  explain: {
    action: 'Explain',
    title: 'AI Assistant',
    asking: 'Asking the AI…',
    translation: 'Translation',
    parts: 'Parts',
    grammar: 'Grammar points',
    conjugated: '{{meaning}} ({{forms}} of {{headword}})',
    tooLong: 'This sentence is too long to explain. Split it in Edit.',
    save: 'Save to Notes',
    saved: 'Saved to Notes',
    openNote: 'Open note',
    ask: 'Ask about this',
    note: {
      translation: 'Translation (written by AI)',
      parts: 'Parts (written by AI)',
      grammarPoints: 'Grammar points (written by AI)',
      words: 'Words',
      patterns: 'Patterns',
    },
  },
};
