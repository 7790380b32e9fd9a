/** The English wording, a file for each area. */
import { account } from './en/account/account';
import { settings } from './en/account/settings';
import { ai } from './en/ai/ai';
import { chat } from './en/ai/chat';
import { common } from './en/common';
import { bestWords } from './en/level/bestWords';
import { level } from './en/level/level';
import { overview } from './en/level/overview';
import { wordList } from './en/level/wordList';
import { authors } from './en/library/authors';
import { editor } from './en/library/editor';
import { exporting } from './en/library/exporting';
import { library } from './en/library/library';
import { textForm } from './en/library/textForm';
import { media } from './en/media/media';
import { recording } from './en/media/recording';
import { training } from './en/media/training';
import { bookmarks } from './en/notebook/bookmarks';
import { notes } from './en/notebook/notes';
import { dictionary } from './en/reading/dictionary';
import { reader } from './en/reading/reader';
import { achievements } from './en/study/achievements';
import { review } from './en/study/review';
import { study } from './en/study/study';

export const english = {
  account,
  achievements,
  ai,
  authors,
  bestWords,
  bookmarks,
  chat,
  common,
  dictionary,
  editor,
  exporting,
  level,
  library,
  media,
  notes,
  overview,
  reader,
  recording,
  review,
  settings,
  study,
  textForm,
  training,
  wordList,
};
