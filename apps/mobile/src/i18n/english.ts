/** The English wording, a file for each area. */
import { account } from './en/account';
import { achievements } from './en/achievements';
import { ai } from './en/ai';
import { bookmarks } from './en/bookmarks';
import { common } from './en/common';
import { dictionary } from './en/dictionary';
import { editor } from './en/editor';
import { level } from './en/level';
import { library } from './en/library';
import { media } from './en/media';
import { notes } from './en/notes';
import { reader } from './en/reader';
import { settings } from './en/settings';
import { study } from './en/study';

export const english = {
  account,
  achievements,
  ai,
  bookmarks,
  common,
  dictionary,
  editor,
  level,
  library,
  media,
  notes,
  reader,
  settings,
  study,
};
