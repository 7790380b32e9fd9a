/** The wording of AI Chat. */
export const chat = {
  title: 'AI Chat',
  new: 'New conversation',
  emptyTitle: 'No conversations yet',
  emptyMessage:
    'Write in Japanese and have your mistakes marked, or ask anything about the language.',
  actionsFor: 'More for {{title}}',
  renameTitle: 'Rename conversation',
  deleteTitle: 'Delete this conversation?',
  deleteMessage: 'Its messages will be removed from all your devices.',
  message: 'Message',
  placeholder: 'Write in Japanese or English',
  send: 'Send',
  replying: 'Writing a reply…',
  listen: 'Listen to reply',
  copyReply: 'Copy reply',
  correction: '{{original}} → {{corrected}}',
  removal: 'Leave out {{original}}',
  opening: {
    practice: {
      title: 'Write anything in Japanese',
      message: 'Any mistakes are marked and explained.',
      starters: [
        'こんにちは。日本語で話しましょう。',
        'Ask me about my day in easy Japanese.',
        "What's the difference between は and が?",
        "Let's practise ordering at a restaurant.",
      ],
    },
    sentence: {
      title: 'Ask about this sentence',
      message: 'Write your question under it, or start with one of these.',
      starters: [
        'Say this in easier Japanese.',
        'Why are these particles used?',
        'How formal does this sound?',
        'Give me more examples of this grammar.',
      ],
    },
  },
};
