/** Every table that syncs. */
import type { TableName } from '@surayomi/contract';

import { chatMessages, chatThreads } from '../schema/chat';
import {
  authors,
  finishes,
  positions,
  texts,
  trainingSettings,
} from '../schema/library';
import { bookmarks, folders } from '../schema/notebook';
import { achievements, studyDays } from '../schema/study';
import { kanjiTable, vocabTable } from './cardTables';
import { notesTable } from './notesTable';
import { phrasesTable } from './phrasesTable';
import { plainTable } from './plainTable';
import { keepingRemains } from './remains';
import type { SyncedTable } from './syncedTable';
import { wordChoicesTable } from './wordChoicesTable';

export const syncedTables: { [T in TableName]: SyncedTable<T> } = {
  authors: keepingRemains('authors', plainTable('authors', authors)),
  texts: keepingRemains('texts', plainTable('texts', texts)),
  phrases: keepingRemains('phrases', phrasesTable),
  positions: plainTable('positions', positions),
  finishes: plainTable('finishes', finishes),
  wordChoices: wordChoicesTable,
  vocab: vocabTable,
  kanji: kanjiTable,
  bookmarks: plainTable('bookmarks', bookmarks),
  folders: plainTable('folders', folders),
  notes: notesTable,
  chatThreads: plainTable('chatThreads', chatThreads),
  chatMessages: plainTable('chatMessages', chatMessages),
  achievements: plainTable('achievements', achievements),
  studyDays: plainTable('studyDays', studyDays),
  trainingSettings: plainTable('trainingSettings', trainingSettings),
};
