/** Adding, changing and deleting texts and their authors. */
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { openTestLearner } from '../../../../test/support/testLearner';
import {
  claimAuthorName,
  deleteUnusedAuthor,
  readAuthors,
} from '../../src/db/library/authors';
import { deleteText } from '../../src/db/library/deleteText';
import { savePosition, setFinished } from '../../src/db/texts/reading';
import { readTextSummaries } from '../../src/db/texts/textSummaries';
import { chooseWord } from '../../src/db/texts/wordChoices';
import { importPaste } from '../../src/lib/importing/importText';
import { addText, editDetails } from '../../src/services/library/saveText';

const details = { title: '猫', authorName: '夏目漱石', tags: ['小説'] };
const textTables = [
  'texts',
  'phrases',
  'tokens',
  'text_stats',
  'text_words',
  'text_kanji',
];

async function add(
  learner,
  { body = '猫が魚を食べた。', watch = {}, ...own } = {},
) {
  const imported = await importPaste(body);
  return addText(learner, { details: { ...details, ...own }, imported }, watch);
}

async function rowsIn(learner, tables) {
  const counts = tables.map(table => `(select count(*) from ${table})`);
  const [total] = await learner.database.read(db =>
    db.get(sql.raw(`select ${counts.join('+')}`)),
  );
  return total;
}

test('a text is saved with its author, analysed and queued for sync', async () => {
  const learner = await openTestLearner();
  const id = await add(learner);
  expect(await learner.database.read(readTextSummaries)).toMatchObject([
    {
      ...details,
      id,
      sourceType: 'paste',
      staleCount: 0,
      wordCount: 3,
      uniqueKanji: 3,
    },
  ]);
  const queued = await learner.database.read(db =>
    db.values(sql`select table_name from sync_state where dirty order by 1`),
  );
  expect(queued.flat()).toEqual(['authors', 'phrases', 'texts']);
});

test('cancelling midway leaves neither the text nor its new author', async () => {
  const learner = await openTestLearner();
  const attempt = new AbortController();
  const watch = { signal: attempt.signal, onProgress: () => attempt.abort() };
  expect(
    await add(learner, { body: '猫が鳴いた。'.repeat(3000), watch }),
  ).toBeNull();
  expect(await rowsIn(learner, [...textTables, 'authors'])).toBe(0);
});

test.each(['texts', 'tokens'])(
  'a failure to write %s leaves nothing',
  async table => {
    const learner = await openTestLearner();
    await learner.database.write(({ db }) =>
      db.run(
        sql.raw(
          `create trigger full_disk before insert on ${table} begin select raise(abort, 'full'); end`,
        ),
      ),
    );
    await expect(add(learner)).rejects.toThrow();
    expect(await rowsIn(learner, [...textTables, 'authors'])).toBe(0);
  },
);

test('a deleted text leaves none of its rows, and an edit does not revive it', async () => {
  const learner = await openTestLearner();
  const textId = await add(learner);
  await learner.database.write(async tx => {
    await savePosition(tx, textId, 0);
    await setFinished(tx, textId, true);
    const word = { surface: '魚', lemma: '魚', reading: 'うお' };
    await chooseWord(
      tx,
      { textId, phraseId: null, offset: null, ...word },
      true,
    );
    await deleteText(tx, textId);
  });
  await editDetails(learner, textId, { details });
  expect(
    await rowsIn(learner, [
      ...textTables,
      'positions',
      'finishes',
      'word_choices',
    ]),
  ).toBe(0);
});

test('an author is registered once, and cannot be deleted while a text uses them', async () => {
  const learner = await openTestLearner();
  const { read, write } = learner.database;
  const first = await add(learner);
  const second = await add(learner, { authorName: '夏目　漱石' });
  const authors = await read(readAuthors);
  expect(authors).toMatchObject([{ name: '夏目漱石', textCount: 2 }]);

  const [{ id }] = authors;
  const twin = { id: learner.device.randomId(), name: '夏目漱石' };
  expect(await write(tx => claimAuthorName(tx, twin))).toBe(id);
  expect(await write(tx => deleteUnusedAuthor(tx, id))).toBe(2);
  expect(await read(readAuthors)).toEqual(authors);

  await editDetails(learner, first, {
    details: { ...details, authorName: '' },
  });
  await write(tx => deleteText(tx, second));
  expect(await write(tx => deleteUnusedAuthor(tx, id))).toBe(0);
  expect(await read(readAuthors)).toEqual([]);
});
