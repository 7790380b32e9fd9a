/** The wording of Authors. */
export const authors = {
  title: 'Authors',
  add: 'New author',
  rename: 'Rename author',
  renameOne: 'Rename {{name}}',
  deleteOne: 'Delete {{name}}',
  taken: 'You already have an author with this name',
  texts_zero: 'No texts',
  texts_one: '{{count, number}} text',
  texts_other: '{{count, number}} texts',
  empty: {
    title: 'No authors yet',
    message: 'Add an author here, or while adding one of their texts.',
  },
  confirmDelete: {
    title: 'Delete {{name}}?',
    message: 'No text uses this author.',
  },
  inUse: {
    title: "Can't delete {{name}}",
    message_one:
      '{{count, number}} text uses this author. Change its author or delete it first.',
    message_other:
      '{{count, number}} texts use this author. Change their author or delete them first.',
    dismiss: 'OK',
  },
};
