/** What a note is, and how much it may hold. */
import { countCharacters, limits, type Payload } from '@surayomi/contract';

import { firstColumns } from '../text/characters';
import { matching } from '../text/matching';
import { htmlToText } from './html';

export type Note = Payload<'notes'>;
/** The part that the learner types. */
export type Writing = Pick<Note, 'title' | 'bodyHtml'>;
/** Where a note belongs. */
export type Filing = Pick<Note, 'folder' | 'textId'>;

export const writingFields = ['title', 'bodyHtml'] as const;
const longest = { title: limits.titleLength, bodyHtml: limits.noteHtmlLength };

export const blankNote: Note = {
  title: '',
  bodyHtml: '',
  folder: null,
  textId: null,
};

export function isBlank({ title, bodyHtml }: Writing): boolean {
  return title === '' && htmlToText(bodyHtml) === '';
}

export function saysTheSame(a: Writing, b: Writing): boolean {
  return writingFields.every(field => a[field] === b[field]);
}

/** Sets a title or body that is too long apart from what can be saved. */
export function splitByFit(
  change: Partial<Note>,
): Record<'fitting' | 'excess', Partial<Note>> {
  const fitting = { ...change };
  const excess: Partial<Note> = {};
  for (const field of writingFields) {
    if (countCharacters(change[field] ?? '') > longest[field]) {
      excess[field] = change[field];
      delete fitting[field];
    }
  }
  return { fitting, excess };
}

/** More than two lines of a large phone hold. Setting what is cut off would cost as much as the rest. */
const EXCERPT_COLUMNS = 120;

/** A note without a title goes by its first line. */
export function noteName(title: string, opening: string): string {
  return title || opening.split('\n')[0];
}

/** What a list shows under its name. */
export function noteExcerpt(title: string, opening: string): string {
  const lines = opening.split('\n').slice(title ? 0 : 1);
  return firstColumns(lines.join(' '), EXCERPT_COLUMNS);
}

/** Each word of the query must stand in the title or the body. */
export function findNotes<
  T extends Pick<Filing, 'folder'> & { searchKey: string },
>(notes: readonly T[], query: string, folder?: string): T[] {
  const filed = notes.filter(note => !folder || note.folder === folder);
  return matching(query, filed, note => note.searchKey);
}
