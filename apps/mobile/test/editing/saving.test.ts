/** Saving a draft, and what follows its words. */
import { payloadSchemas } from '@surayomi/contract';
import { sql } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';

import { row } from '../../../../dev/seed/rows';
import { openTestLearner } from '../../../../test/support/testLearner';
import { deleteText } from '../../src/db/library/deleteText';
import {
  isBookmarked,
  readBookmarks,
  setBookmarked,
} from '../../src/db/notebook/bookmarks';
import { syncedTables } from '../../src/db/synced/syncedTables';
import { readPhrases } from '../../src/db/texts/phrases';
import { savePosition } from '../../src/db/texts/reading';
import { readPhraseRange } from '../../src/db/texts/shownPhrases';
import {
  readTextSummaries,
  readTextSummary,
} from '../../src/db/texts/textSummaries';
import { chooseWord, readWordChoices } from '../../src/db/texts/wordChoices';
import { setWordStatus } from '../../src/db/words/vocab';
import { startDraft } from '../../src/lib/editing/draft';
import {
  mergeWithNext,
  removePhrase,
  rewordPhrase,
  splitPhrase,
} from '../../src/lib/editing/wording';
import { vocabId } from '../../src/lib/ids';
import { wholeText } from '../../src/lib/reading/wholeText';
import { defaultSettings } from '../../src/lib/training/settings';
import {
  openForEditing,
  saveDraft,
} from '../../src/services/library/editPhrases';
import { receiveRows } from '../../src/sync/receive';

const fish = { lemma: '魚', reading: 'さかな' };
const newId = '0b1c2d3e-0000-4000-8000-000000000001';

let learner, textId, opened, draft, ids;
const read = job => learner.database.read(job);
const write = job => learner.database.write(job);
const save = edited => saveDraft(learner, opened, edited);
const summary = () => read(db => readTextSummary(db, textId));
const listed = kind =>
  read(db => readBookmarks(db, kind, { offset: 0, limit: 9 }));
const stored = async (table, id) =>
  (await read(db => syncedTables[table].read(db, [id]))).get(id);
const tokensAt = async index =>
  (await read(db => readPhraseRange(db, textId, index, index)))[0].tokens;
const sentence = (phraseId, snippet) => ({
  kind: 'sentence',
  targetId: phraseId,
  snippet,
  word: null,
  textId,
  phraseId,
});

beforeEach(async () => {
  learner = await openTestLearner();
  textId = (
    await learner.addText(
      '猫',
      '雨だ。猫が鳴いて、あの方は魚を買う。本を読む。',
    )
  ).id;
  opened = await read(db => openForEditing(db, textId));
  draft = startDraft(opened.phrases);
  ids = opened.phrases.map(phrase => phrase.id);
});

/** The library counts what a new one would, given the same texts. */
async function expectLibrary(bodies) {
  const fresh = await openTestLearner();
  const found = {};
  for (const { id, title } of await read(db => readTextSummaries(db))) {
    const phrases = await read(db => readPhrases(db, id));
    found[title] = wholeText(phrases);
    await learner.analysis.analyseText(id);
    await fresh.addText(title, phrases);
  }
  const counts = db =>
    db.values(sql`
      select lemma, seen_count from words where seen_count != 0
      union all select char, seen_count from kanji where seen_count != 0
      union all select title, json_array(phrase_count, word_count, unique_words, unique_kanji) from texts join text_stats on text_id = id
      union all select content, phrase_index from phrases
      order by 1, 2`);
  expect(found).toEqual(bodies);
  expect(await read(counts)).toEqual(await fresh.database.read(counts));
}

test('check 11: saving an edited phrase updates its tokens and the comprehension', async () => {
  await write(tx =>
    setWordStatus(tx, [{ lemma: '犬', reading: 'いぬ' }], 'known'),
  );
  await write(({ db }) => db.run(sql`update sync_state set dirty = 0`));
  expect(await summary()).toMatchObject({ comprehension: 0 });

  expect(await save(rewordPhrase(draft, 1, '犬が走る。'))).toBe('saved');

  expect((await tokensAt(1)).map(token => token.surface)).toEqual([
    '犬',
    'が',
    '走る',
    '。',
  ]);
  expect(await summary()).toMatchObject({
    wordCount: 6,
    comprehension: 16.7,
    staleCount: 0,
  });
  expect(
    await read(db =>
      db.values(sql`select table_name from sync_state where dirty`),
    ),
  ).toEqual([['phrases']]);
});

test('keeps the order and the counts true through splits, merges and removals', async () => {
  await save(
    removePhrase(mergeWithNext(splitPhrase(draft, 1, 6, newId), 0), 1),
  );
  await expectLibrary({ 猫: '雨だ。猫が鳴いて、本を読む。' });
  expect(
    payloadSchemas.phrases.safeParse(await stored('phrases', textId)).error,
  ).toBeUndefined();
});

describe('what points at a phrase', () => {
  beforeEach(() =>
    write(async tx => {
      const source = { textId, phraseId: ids[1] };
      await setBookmarked(
        tx,
        sentence(ids[1], opened.phrases[1].content),
        true,
      );
      await setBookmarked(
        tx,
        {
          kind: 'word',
          targetId: vocabId(fish),
          snippet: '魚',
          word: fish,
          ...source,
        },
        true,
      );
      await setWordStatus(tx, [{ ...fish, source }], 'learning');
      await chooseWord(
        tx,
        { ...source, offset: 8, surface: '方', lemma: '方', reading: 'ほう' },
        false,
      );
      await savePosition(tx, textId, 1);
      await tx.save('trainingSettings', [
        { rowId: textId, payload: { ...defaultSettings(2), start: 2 } },
      ]);
    }),
  );

  test('follows its word into the second half of a reworded, split phrase', async () => {
    const edited = splitPhrase(
      rewordPhrase(draft, 1, `とても大きな${opened.phrases[1].content}`),
      1,
      12,
      newId,
    );
    await save(edited);
    await save(edited);

    expect(await listed('word')).toMatchObject([
      { phraseContent: 'あの方は魚を買う。' },
    ]);
    expect(await listed('sentence')).toMatchObject([
      { bookmark: sentence(ids[1], 'とても大きな猫が鳴いて、') },
    ]);
    expect(await stored('vocab', vocabId(fish))).toMatchObject({
      firstPhraseId: newId,
      status: 'learning',
    });
    expect(await read(db => readWordChoices(db, textId))).toMatchObject([
      { phraseId: newId, offset: 2 },
    ]);
    expect(await tokensAt(2)).toContainEqual(
      expect.objectContaining({ surface: '方', reading: 'ほう' }),
    );
    expect(await summary()).toMatchObject({ positionIndex: 1 });
    expect(await stored('trainingSettings', textId)).toMatchObject({
      start: 2,
      end: 3,
    });
  });

  test('follows it into the phrase that it is merged with', async () => {
    const { readAt } = await summary();
    learner.clock.now += 60_000;
    await save(mergeWithNext(draft, 0));

    const merged = '雨だ。猫が鳴いて、あの方は魚を買う。';
    expect(await listed('word')).toMatchObject([{ phraseContent: merged }]);
    expect(await listed('sentence')).toMatchObject([{ phraseContent: merged }]);
    expect(await read(db => isBookmarked(db, sentence(ids[0], merged)))).toBe(
      true,
    );
    expect(await stored('vocab', vocabId(fish))).toMatchObject({
      firstPhraseId: ids[0],
    });
    expect(await read(db => readWordChoices(db, textId))).toMatchObject([
      { phraseId: ids[0], offset: 11 },
    ]);
    expect(await summary()).toMatchObject({ positionIndex: 0, readAt });
    expect(await stored('trainingSettings', textId)).toMatchObject({
      start: 1,
      end: 1,
    });
  });

  test('makes one bookmark of two merged sentences', async () => {
    await write(tx => setBookmarked(tx, sentence(ids[0], '雨だ。'), true));
    await save(mergeWithNext(draft, 0));
    expect(await listed('sentence')).toMatchObject([
      { bookmark: { phraseId: ids[0] } },
    ]);
  });

  test('keeps its snippet when the phrase is emptied, and reading goes on from the next', async () => {
    await save(rewordPhrase(draft, 1, ''));

    expect(await listed('sentence')).toMatchObject([
      {
        bookmark: { snippet: opened.phrases[1].content },
        textTitle: '猫',
        phraseContent: null,
      },
    ]);
    expect(await stored('vocab', vocabId(fish))).toMatchObject({
      status: 'learning',
    });
    expect(await read(db => readWordChoices(db, textId))).toEqual([]);
    expect(await stored('positions', textId)).toMatchObject({
      phraseId: ids[2],
    });
    expect(await stored('trainingSettings', textId)).toMatchObject({
      start: 1,
      end: 2,
    });
  });
});

describe('while the editor is open', () => {
  test('a version from another device is kept as a copy', async () => {
    const { phrases } = rewordPhrase(removePhrase(draft, 1), 0, '雪が降る。');
    const pulled = {
      ...row('phrases', { phrases }, textId),
      updatedAt: new Date(learner.clock.now + 1000).toISOString(),
    };
    await write(tx => receiveRows(tx, [pulled], learner.device));

    expect(await save(rewordPhrase(draft, 1, '犬が走る。'))).toBe('replaced');
    await expectLibrary({
      猫: '雨だ。犬が走る。本を読む。',
      '猫 (conflict copy)': '雪が降る。本を読む。',
    });
  });

  test('a text deleted elsewhere comes back with the edit', async () => {
    await write(tx => deleteText(tx, textId));

    expect(await save(rewordPhrase(draft, 1, '犬が走る。'))).toBe('restored');
    await expectLibrary({ 猫: '雨だ。犬が走る。本を読む。' });
  });

  test('a new title is no conflict', async () => {
    await write(tx =>
      tx.save('texts', [
        { rowId: textId, payload: { ...opened.details, title: '雨' } },
      ]),
    );

    expect(await save(removePhrase(draft, 1))).toBe('saved');
    await expectLibrary({ 雨: '雨だ。本を読む。' });
  });
});
