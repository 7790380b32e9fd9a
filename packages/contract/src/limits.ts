/** The sizes that the app and the server both enforce. Lengths count code points. */
export const limits = {
  textLength: 200_000,
  titleLength: 200,
  authorNameLength: 100,
  tagLength: 40,
  tagsPerText: 20,
  folderNameLength: 100,
  noteHtmlLength: 500_000,
  snippetLength: 1_000,
  chatMessageLength: 2_000,
  chatReplyLength: 20_000,
  mediaBytes: 500 * 1024 * 1024,
} as const;
