/** The wording of Notes. */
export const notes = {
  tabs: { notes: 'Notes', bookmarks: 'Bookmarks' },
  new: 'New note',
  write: 'Write a note',
  untitled: 'Untitled note',
  search: 'Search notes',
  count_one: '{{count, number}} note',
  count_other: '{{count, number}} notes',
  onText: 'Notes on this text',
  empty: {
    all: {
      title: 'Write your first note',
      message:
        'Keep the grammar, phrases and questions that you meet as you read.',
    },
    folder: {
      title: 'This folder is empty',
      message: 'Start a note here, or move one in from its menu.',
    },
    text: {
      title: 'No notes on this text yet',
      message:
        'Write one, or press and hold a sentence and save its explanation.',
    },
    search: {
      title: 'No notes match',
      message: 'Try fewer words, or another spelling.',
    },
  },
  editor: {
    title: 'Title',
    body: 'Note',
    placeholder: 'Start writing',
    linkText: 'Link a text',
    noText: 'No text',
    openText: 'Open {{title}}',
    changeText: 'Change the linked text',
    hideKeyboard: 'Hide keyboard',
    formatting: 'Formatting',
  },
  formats: {
    bold: 'Bold',
    italic: 'Italic',
    highlight: 'Highlight',
    heading: 'Heading',
    subheading: 'Subheading',
    bulletList: 'Bulleted list',
    numberedList: 'Numbered list',
  },
  problems: {
    titleTooLong:
      'The title is too long to save. Use at most {{count, number}} characters.',
    bodyTooLong:
      'This note is too long to save. Undo, or move part of it to another note.',
  },
  updatedElsewhere: 'Updated from another device',
  deletedElsewhere: 'This note was deleted on another device.',
  keep: 'Keep it',
  gone: 'This note has been deleted',
  delete: {
    action: 'Delete note',
    title: 'Delete this note?',
    message: "It will be removed from all your devices. This can't be undone.",
  },
  folders: {
    none: 'No folder',
    new: 'New folder',
    move: 'Move to folder',
    rename: 'Rename folder',
    taken: 'You already have a folder with that name',
    delete: 'Delete folder',
    deleteTitle: 'Delete “{{name}}”?',
    deleteMessage: 'Its notes are kept, and you will find them under All.',
  },
};
