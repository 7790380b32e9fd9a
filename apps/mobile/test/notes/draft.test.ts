/** An open note, as it is typed in and changed by sync. */
import { randomUUID } from 'node:crypto';

import { limits } from '@surayomi/contract';
import { beforeEach, expect, test, vi } from 'vitest';

import { openTestLearner } from '../../../../test/support/testLearner';
import { notes } from '../../src/db/schema/notebook';
import { measureQueue } from '../../src/db/synced/syncQueue';
import { blankNote } from '../../src/lib/notebook/note';
import { createNoteDraft } from '../../src/services/notebook/noteDraft';
import { receiveRows } from '../../src/sync/receive';

const noteId = randomUUID();
const first = { ...blankNote, title: 'は', bodyHtml: '<p>first</p>' };

let learner;
beforeEach(async () => {
  learner = await openTestLearner();
});

const stored = () =>
  learner.database.read(db => db.select().from(notes).orderBy(notes.title));

function arrive(payload) {
  const updatedAt = new Date((learner.clock.now += 1000)).toISOString();
  const row = { table: 'notes', rowId: noteId, updatedAt, payload };
  return learner.database.write(tx =>
    receiveRows(tx, [row], { randomId: randomUUID }),
  );
}

async function open(note = first, isNew = false) {
  if (!isNew) {
    await arrive(note);
  }
  const draft = createNoteDraft(learner, { noteId, note, isNew });
  draft.subscribe(() => {});
  return draft;
}

/** The second flush waits for the look that the first one causes. */
async function settle(draft, change = {}) {
  draft.edit(change);
  await draft.flush();
  await draft.flush();
  return draft.state();
}

test('keeps a new note only while it says something', async () => {
  const draft = await open(blankNote, true);
  await settle(draft, { folder: '文法', bodyHtml: '<h1></h1>' });
  expect((await learner.database.read(measureQueue)).waiting).toBe(0);

  draft.edit({ bodyHtml: '<h1>a</h1>' });
  await expect
    .poll(stored)
    .toMatchObject([{ folder: '文法', bodyHtml: '<h1>a</h1>' }]);

  expect((await settle(draft, { bodyHtml: '<p></p>' })).presence).toBe(
    'unwritten',
  );
  expect(await stored()).toEqual([]);
});

test('does not take its own edits for those of another device', async () => {
  const draft = await open();
  for (const bodyHtml of ['<p><span>a</span></p>', '<p>a\0</p>', '<p>ab</p>']) {
    expect((await settle(draft, { bodyHtml })).successor).toBeNull();
  }
  expect(await stored()).toHaveLength(1);
});

test('gives way to a version that arrives, which is cleaned', async () => {
  const draft = await open();
  await arrive({ ...first, bodyHtml: '<p>theirs<img src="x"></p>' });
  expect((await settle(draft)).successor.bodyHtml).toBe('<p>theirs</p>');
});

test('keeps both sides when typing crosses a version that arrives', async () => {
  const draft = await open();
  await arrive({ ...first, bodyHtml: '<p>theirs</p>' });
  await settle(draft, { bodyHtml: '<p>our</p>' });
  await settle(draft, { bodyHtml: '<p>ours</p>' });
  expect(await stored()).toMatchObject([
    { id: noteId, bodyHtml: '<p>ours</p>' },
    { title: 'は (conflict copy)', bodyHtml: '<p>theirs</p>' },
  ]);
});

test('joins edits to different parts without a copy', async () => {
  const draft = await open();
  await arrive({ ...first, title: 'が', folder: '文法' });
  await settle(draft, { bodyHtml: '<p>ours</p>' });
  expect(await stored()).toMatchObject([
    { title: 'が', folder: '文法', bodyHtml: '<p>ours</p>' },
  ]);
});

test('says that the note was deleted elsewhere, and an edit brings all of it back', async () => {
  const draft = await open();
  await arrive(null);
  expect((await settle(draft)).presence).toBe('deletedElsewhere');
  expect((await settle(draft, { folder: null })).presence).toBe('stored');
  expect(await stored()).toMatchObject([first]);
});

test('reports what is too long, and saves the rest', async () => {
  const draft = await open();
  const longest = '𠮟'.repeat(limits.noteHtmlLength);
  expect(
    (await settle(draft, { title: 'が', bodyHtml: `${longest}a` })).problem,
  ).toBe('bodyTooLong');
  expect(await stored()).toMatchObject([{ ...first, title: 'が' }]);

  const title = 'a'.repeat(limits.titleLength + 1);
  expect((await settle(draft, { title, bodyHtml: longest })).problem).toBe(
    'titleTooLong',
  );
  expect((await stored())[0].bodyHtml === longest).toBe(true);
  expect((await settle(draft, { title: 'a' })).problem).toBeNull();
});

test('holds on to edits that could not be saved', async () => {
  const draft = await open();
  vi.spyOn(learner.database, 'write').mockRejectedValueOnce(
    new Error('disk full'),
  );
  draft.edit({ bodyHtml: '<p>ours</p>' });
  await draft.flush();
  expect(draft.state().problem).toBe('saveFailed');
  expect((await settle(draft)).problem).toBeNull();
  expect(await stored()).toMatchObject([{ bodyHtml: '<p>ours</p>' }]);
});
