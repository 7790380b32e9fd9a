/** Listing and searching words and kanji. */
import { beforeEach, describe, expect, test } from 'vitest';

import { openTestLearner } from '../../../../test/support/testLearner';
import { deleteText } from '../../src/db/library/deleteText';
import { cardOrders, readCards } from '../../src/db/study/cards';
import { readKanjiCard, readKanjiTexts } from '../../src/db/study/kanji';
import { readKanjiWords } from '../../src/db/study/kanjiWords';
import { searchWords } from '../../src/db/study/search';
import {
  readEasySentence,
  readSentencesWith,
} from '../../src/db/study/sentences';
import { withSources } from '../../src/db/study/sources';

const cat = { lemma: '猫', reading: 'ねこ' };
const fish = { lemma: '魚', reading: 'さかな' };
const eat = { lemma: '食べる', reading: 'たべる' };
const firstPage = { offset: 0, limit: 40 };

let learner, cats, dogs;
beforeEach(async () => {
  learner = await openTestLearner();
  cats = await learner.addText('猫の話', '猫が走る。猫が魚を食べた。猫。');
  learner.clock.now += 1000;
  dogs = await learner.addText('犬の話', '犬が食べます。犬と猫。');
});

const read = job => learner.database.read(job);
const lemmas = list => list.map(word => word.lemma).join(' ');
const listed = async (filter, selection) =>
  lemmas(
    await read(db => readCards(db, { deck: 'words', ...filter }, selection)),
  );

describe('the list', () => {
  test('is filtered by status and by text, and paged', async () => {
    await learner.mark([cat], 'known');
    expect(await listed({})).toBe('猫 食べる 犬 走る 魚');
    expect(await listed({}, { offset: 2, limit: 2 })).toBe('犬 走る');
    expect(await listed({ status: 'known' })).toBe('猫');
    expect(await listed({ status: 'unknown', textId: dogs.id })).toBe(
      '犬 食べる',
    );
  });

  test('puts the word last met or marked first by recency', async () => {
    const latest = () => listed({}, { order: cardOrders.recency, limit: 2 });
    await learner.mark([fish], 'learning');
    expect(await latest()).toBe('魚 犬');
    await learner.addText('鳥', '鳥と猫。');
    expect(await latest()).toBe('鳥 魚');
  });

  test('keeps only the marked words of a deleted text', async () => {
    await learner.mark([fish], 'learning');
    await learner.database.write(tx => deleteText(tx, cats.id));
    expect(await listed({})).toBe('犬 猫 食べる 魚');
  });
});

describe('search', () => {
  const search = (query, filter = {}) =>
    read(db => searchWords(db, learner, filter, query));

  test.each([
    '食べる',
    '食',
    'たべる',
    'タベル',
    'ﾀﾍﾞﾙ',
    'べる',
    '食べなかった',
    'taberu',
    'Tabe',
    'eat',
  ])('finds 食べる by %s', async query => {
    const { own, others } = await search(query);
    expect(own).toMatchObject([{ ...eat, count: 2 }]);
    expect(others.map(word => word.lemma)).not.toContain('食べる');
  });

  test('reaches the dictionary, and gives the status of a word outside the filter', async () => {
    await learner.mark([fish], 'known');
    expect((await search('umbrella')).others[0]).toMatchObject({
      lemma: '傘',
      count: 0,
    });
    expect(
      (await search('さかな', { textId: dogs.id })).others[0],
    ).toMatchObject({ ...fish, card: { status: 'known' } });
  });

  test('finds a rare word of the learner behind many common ones, and a word that no dictionary has', async () => {
    await learner.addText('珍', '朋輩とヌポポゾン。');
    expect(lemmas((await search('friend')).own)).toBe('朋輩');
    expect((await search('ぬぽぽ')).own).toMatchObject([
      { lemma: 'ヌポポゾン', entry: null },
    ]);
    expect(lemmas((await search('nupopo')).own)).toBe('ヌポポゾン');
  });

  test.each(['%', '_', '"', "' or 1 --", '*', '。', 'あ'.repeat(5000)])(
    'takes odd query %# as plain text',
    async query => {
      expect((await search(query)).own).toEqual([]);
    },
  );
});

describe('sentences', () => {
  const source = async (word, textId) =>
    (await read(db => withSources(db, [word], textId)))[0].source?.content;

  test('are those that hold the word in any form', async () => {
    expect(
      await read(db => readSentencesWith(db, eat, firstPage)),
    ).toMatchObject([
      { content: '猫が魚を食べた。', textTitle: '猫の話' },
      { content: '犬が食べます。', textTitle: '犬の話' },
    ]);
  });

  test('give a source: where the word was marked, or else its first place', async () => {
    expect(await source(cat)).toBe('猫が走る。');
    expect(await source(cat, dogs.id)).toBe('犬と猫。');

    await learner.mark(
      [{ ...cat, source: { textId: cats.id, phraseId: cats.phrases[1].id } }],
      'learning',
    );
    expect(await source(cat, dogs.id)).toBe('猫が魚を食べた。');

    await learner.database.write(tx => deleteText(tx, cats.id));
    expect(await source(cat)).toBe('犬と猫。');
    expect(await source(fish)).toBeUndefined();
  });

  test('give an easy one, where all the other words are known', async () => {
    const easy = async except =>
      (await read(db => readEasySentence(db, cat, except)))?.content;
    await learner.mark([fish], 'known');
    await learner.mark([eat], 'learning');
    expect(await easy()).toBeUndefined();
    await learner.mark([eat], 'known');
    expect(await easy()).toBe('猫が魚を食べた。');
    expect(await easy('猫が魚を食べた。')).toBeUndefined();
  });
});

describe('a kanji', () => {
  test('has its count and its texts, which follow a deletion', async () => {
    expect(await read(db => readKanjiTexts(db, '猫'))).toMatchObject([
      { title: '猫の話', count: 3 },
      { title: '犬の話', count: 1 },
    ]);
    await learner.database.write(tx => deleteText(tx, cats.id));
    expect((await read(db => readKanjiCard(db, '猫'))).count).toBe(1);
    expect(lemmas(await read(db => readCards(db, { deck: 'kanji' })))).toBe(
      '犬 猫 食',
    );
  });

  test('has the words that are really written with it', async () => {
    await learner.addText('米', 'アメリカの米が解った。');
    const spellings = async char =>
      (
        await read(db =>
          readKanjiWords(db, learner.dictionary, char, firstPage),
        )
      )
        .map(word => word.spelling)
        .filter(Boolean);
    expect(await spellings('解')).toEqual(['解る']);
    expect(await spellings('米')).toEqual(['米']);
  });
});
