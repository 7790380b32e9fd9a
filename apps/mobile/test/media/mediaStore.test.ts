/** Media files come in whole, stay while a text or a screen wants them, and then go. */
import { limits } from '@surayomi/contract';
import { expect, onTestFinished, test, vi } from 'vitest';

import { sampleMedia } from '../../../../test/support/media/samples';
import { openTestLearner } from '../../../../test/support/testLearner';
import { readMedia, saveMedia } from '../../src/db/media/attachments';
import { syncedTables } from '../../src/db/synced/syncedTables';
import { importMedia } from '../../src/services/media/importMedia';
import { createMediaStore } from '../../src/services/media/mediaStore';
import { asSource } from './support';

function memoryFiles(freeBytes = 2 ** 40) {
  const disk = new Map();
  return {
    disk,
    freeBytes: async () => freeBytes,
    open: async path => asSource(disk.get(path)),
    move: async (from, to) => disk.set(to, disk.get(from)).delete(from),
    prepare: async () => {},
    list: async () => [...disk.keys()].map(path => path.split('/')[1]),
    remove: async path => disk.delete(path),
  };
}

function picked({ disk }, { name, content }) {
  return {
    name,
    size: content.length,
    copyTo: vi.fn(async path => disk.set(path, content)),
  };
}

function into(stem, playable = true) {
  return { stem, onProgress() {}, canPlay: async () => playable };
}

async function openWithMedia() {
  const files = memoryFiles();
  const { database, device, userId, addText, close } = await openTestLearner({
    media: { files },
  });
  let status, onStatus;
  const store = createMediaStore(database, device, userId, {
    status: () => status,
    subscribe(listener) {
      onStatus = listener;
      return () => {};
    },
  });
  onTestFinished(() => store.stop().then(close));
  await store.keepUp();
  const { id } = await addText('猫', '猫がいます。');

  async function attach(name) {
    const slot = store.reserve();
    const file = await importMedia(
      files,
      picked(files, sampleMedia(name)),
      into(slot.stem),
    );
    await database.write(tx => saveMedia(tx, id, file));
    await slot.release();
    return file;
  }
  const first = await attach('tone.mp3');
  await database.write(tx => tx.db.run('update sync_state set dirty = 0'));

  return {
    ...{ id, userId, database, store, files, first, attach },
    sync(next) {
      status = next;
      onStatus();
    },
    async kept() {
      await store.reserve().release();
      return [...files.disk.keys()];
    },
    unsent: () =>
      database.read(db =>
        db.values('select table_name from sync_state where dirty'),
      ),
  };
}

test('a copy is named by its content, not by what it was called', async () => {
  const files = memoryFiles();
  const misnamed = picked(files, {
    ...sampleMedia('tone.m4a'),
    name: 'talk.mp3',
  });

  expect(await importMedia(files, misnamed, into('user/a'))).toMatchObject({
    path: 'user/a.m4a',
    kind: 'audio',
    name: 'talk.mp3',
  });
});

test('a file of a known type that the deck cannot open is refused', async () => {
  const files = memoryFiles();
  const file = picked(files, sampleMedia('clip.webm'));

  expect(await importMedia(files, file, into('user/a', false))).toBe(
    'unplayable',
  );
});

test.each([
  ['tooLarge', limits.mediaBytes + 1, 2 ** 40],
  ['noSpace', limits.mediaBytes, limits.mediaBytes],
])(
  '%s is found before anything is copied',
  async (problem, size, freeBytes) => {
    const files = memoryFiles(freeBytes);
    const file = { ...picked(files, sampleMedia('tone.mp3')), size };

    expect(await importMedia(files, file, into('user/a'))).toBe(problem);
    expect(file.copyTo).not.toHaveBeenCalled();
  },
);

test('a new file replaces the old one, and only a change of kind is synced', async () => {
  const { id, database, attach, kept, unsent } = await openWithMedia();
  await attach('tone.m4a');
  expect(await unsent()).toEqual([]);

  const video = await attach('clip.mp4');
  expect(await unsent()).toEqual([['texts']]);
  expect(await kept()).toEqual([video.path]);
  expect(await database.read(db => readMedia(db, id))).toMatchObject({
    attachment: video,
  });
});

test.each([
  ['deleting its text', (tx, id) => tx.remove('texts', [id])],
  ['removing it', (tx, id) => saveMedia(tx, id, null)],
])('a file goes on %s, even offline', async (_act, act) => {
  const { id, database, kept, sync } = await openWithMedia();
  sync({ running: false, problem: 'unreachable' });
  await database.write(tx => act(tx, id));

  expect(await kept()).toEqual([]);
});

test('a text deleted elsewhere keeps its file until the round of sync is whole', async () => {
  const { id, database, first, kept, sync } = await openWithMedia();
  sync({ running: true, problem: null });
  await database.write(tx =>
    syncedTables.texts.write(tx.db, [{ rowId: id, payload: null }]),
  );
  sync({ running: false, problem: 'unreachable' });
  expect(await kept()).toEqual([first.path]);

  sync({ running: false, problem: null });
  expect(await kept()).toEqual([]);
});

test("leftovers go, but not a file's seek table or a form's draft", async () => {
  const { userId, store, files, first, kept } = await openWithMedia();
  const draft = store.reserve();
  const wanted = [first.path, `${first.path}.json`, `${draft.stem}.partial`];
  [...wanted, `${userId}/crashed.partial`].forEach(path =>
    files.disk.set(path, ''),
  );
  expect(await kept()).toEqual(wanted);

  await draft.release();
  expect(await kept()).toEqual(wanted.slice(0, 2));
});
