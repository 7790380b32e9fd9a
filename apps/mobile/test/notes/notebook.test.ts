/** Listing, searching and filing notes. */
import { randomUUID } from 'node:crypto';

import { beforeEach, expect, test } from 'vitest';

import { openTestLearner } from '../../../../test/support/testLearner';
import { deleteText } from '../../src/db/library/deleteText';
import { createNote } from '../../src/db/notebook/createNote';
import {
  deleteFolder,
  listFolders,
  nameFolder,
} from '../../src/db/notebook/folders';
import {
  listNotes,
  readNote,
  readSearchableNotes,
} from '../../src/db/notebook/notes';
import { syncState } from '../../src/db/schema/bookkeeping';
import { readWaiting } from '../../src/db/synced/syncQueue';
import { findNotes } from '../../src/lib/notebook/note';

let learner;
beforeEach(async () => {
  learner = await openTestLearner();
});

const write = job => learner.database.write(job);
const list = (filter = {}) =>
  learner.database.read(db => listNotes(db, filter, { offset: 0, limit: 40 }));
const titles = async filter => (await list(filter)).map(note => note.title);
const folders = () => learner.database.read(listFolders);

async function search(query, folder) {
  const notes = await learner.database.read(readSearchableNotes);
  return findNotes(notes, query, folder).map(note => note.title);
}

async function add(title, bodyHtml = '', filing = {}) {
  const id = randomUUID();
  await write(tx => createNote(tx, id, { title, bodyHtml, ...filing }));
  learner.clock.now += 1000;
  return id;
}

test.each([
  ['食べる', ['Verbs']],
  ['VERBS eat', ['Verbs']],
  ['ねこ', ['Animals']],
  ['ｶﾀｶﾅ', ['Animals']],
  ['100%', ['Animals']],
  ['<3', ['Animals']],
  ['%', ['Animals']],
  ['strong', []],
  ['verbs ねこ', []],
  ['', ['Animals', 'Verbs']],
])('searches the words of notes for "%s"', async (query, found) => {
  await add('Verbs', '<p>食<strong>べる</strong>: to eat</p>');
  await add('Animals', '<p>ネコ is 100% カタカナ &lt;3</p>');
  expect(await search(query)).toEqual(found);
});

test('a search keeps to its folder, and reaches the end of the oldest note', async () => {
  await add('old', `<p>${'猫'.repeat(5000)}犬</p>`, { folder: 'Words' });
  for (let count = 0; count < 50; count++) {
    await add('other', '<p>犬</p>');
  }
  expect(await search('犬')).toHaveLength(51);
  expect(await search('犬', 'Words')).toEqual(['old']);
});

test('cuts a long title between characters, and cleans the body', async () => {
  const id = await add('𠮟'.repeat(300), '<p>a<img src="x"></p>');
  expect(await learner.database.read(db => readNote(db, id))).toMatchObject({
    title: '𠮟'.repeat(200),
    bodyHtml: '<p>a</p>',
  });
});

test('renames and deletes a folder, and its notes sync but keep their order', async () => {
  await write(tx => nameFolder(tx, 'Grammar'));
  await write(tx => nameFolder(tx, 'Words'));
  const id = await add('old', '', { folder: 'Grammar' });
  await add('new');
  await write(tx => tx.db.update(syncState).set({ dirty: false }));

  expect(await write(tx => nameFolder(tx, 'words', 'Grammar'))).toBe(false);
  expect(await write(tx => nameFolder(tx, 'grammar', 'Grammar'))).toBe(true);
  expect(await folders()).toEqual([
    { name: 'grammar', noteCount: 1 },
    { name: 'Words', noteCount: 0 },
  ]);
  expect(await learner.database.read(db => readWaiting(db, [id]))).toHaveLength(
    1,
  );

  await write(tx => deleteFolder(tx, 'grammar'));
  expect(await folders()).toEqual([{ name: 'Words', noteCount: 0 }]);
  expect(await titles()).toEqual(['new', 'old']);
});

test('still lists a note whose folder and text are gone', async () => {
  const text = await learner.addText('猫', '猫がいる。');
  await add('stray', '', { folder: 'Lost', textId: text.id });
  await write(tx => deleteText(tx, text.id));
  expect(await folders()).toEqual([{ name: 'Lost', noteCount: 1 }]);
  expect(await list({ folder: 'Lost' })).toMatchObject([
    { title: 'stray', textTitle: null },
  ]);
});
