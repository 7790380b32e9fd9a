/** What becomes of edits that two phones make without knowing of each other. */
import { randomUUID } from 'node:crypto';

import { countCharacters } from '@surayomi/contract';
import { describe, expect, test } from 'vitest';

import { remains } from '../../apps/mobile/src/db/schema/bookkeeping';
import { setWordStatus } from '../../apps/mobile/src/db/words/vocab';
import { row } from '../../dev/seed/rows';
import { author } from '../support/sampleRows';
import {
  beforePush,
  details,
  lostReply,
  note,
  textDeletion,
  wording,
  YEARS,
} from './support';
import { phonesOnServer, settle, type Phone } from './phone';

const { openPhones } = phonesOnServer();
const id = randomUUID();

async function phonesSharing(...rows: Parameters<Phone['save']>) {
  const phones = await openPhones(2);
  await phones[0].save(...rows);
  await settle(phones);
  return phones;
}

const withText = () => phonesSharing(details(id, '猫'), wording(id, '元の文'));

async function notesOn(phone: Phone) {
  const notes = Object.values(await phone.rows('notes'));
  return notes.map(({ title, bodyHtml }) => `${title}: ${bodyHtml}`).sort();
}

async function textsOn(phone: Phone) {
  const phrases = await phone.rows('phrases');
  return Object.entries(await phone.rows('texts'))
    .map(
      ([textId, { title }]) =>
        `${title}: ${phrases[textId].phrases[0].content}`,
    )
    .sort();
}

const reconnections: Record<string, (a: Phone, b: Phone) => Promise<void>> = {
  'the earlier edit syncs first': a => a.sync(),
  'the later edit syncs first': (_a, b) => b.sync(),
  'the earlier edit lands during the other sync': (a, b) =>
    b.sync(beforePush(b, () => a.sync())),
  'the later edit lands during the other sync': (a, b) =>
    a.sync(beforePush(a, () => b.sync())),
};

describe.each(Object.entries(reconnections))('when %s', (_name, reconnect) => {
  async function meet(a: Phone, b: Phone) {
    await reconnect(a, b);
    await settle([a, b]);
    expect(await b.everything()).toEqual(await a.everything());
  }

  test('the note that loses is kept as a copy', async () => {
    const [a, b] = await phonesSharing(note(id, '元'));
    await a.save(note(id, '先'));
    await b.save(note(id, '後'));
    await meet(a, b);
    expect(await notesOn(a)).toEqual(['メモ (conflict copy): 先', 'メモ: 後']);
  });

  test('a note that loses to a deletion is kept as a copy', async () => {
    const [a, b] = await phonesSharing(note(id, '元'));
    await a.save(note(id, '先'));
    await b.save(row('notes', null, id));
    await meet(a, b);
    expect(await notesOn(a)).toEqual(['メモ (conflict copy): 先']);
  });

  test('the same edit made twice leaves no copy', async () => {
    const [a, b] = await phonesSharing(note(id, '元'));
    await a.save(note(id, '同じ'));
    await b.save(note(id, '同じ'));
    await meet(a, b);
    expect(await notesOn(a)).toEqual(['メモ: 同じ']);
  });

  test('phrases that lose become a text of their own, with fresh ids', async () => {
    const [a, b] = await withText();
    const earlier = wording(id, '先');
    await a.save(earlier);
    await b.save(wording(id, '後'));
    await meet(a, b);
    expect(await textsOn(a)).toEqual(['猫 (conflict copy): 先', '猫: 後']);
    expect(JSON.stringify(await a.rows('phrases'))).not.toContain(
      earlier.payload!.phrases[0].id,
    );
  });

  test('a new title and new phrases both hold', async () => {
    const [a, b] = await withText();
    await a.save(wording(id, '新しい文'));
    await b.save(details(id, '犬'));
    await meet(a, b);
    expect(await textsOn(a)).toEqual(['犬: 新しい文']);
  });

  test.each([
    ['phrases', wording(id, '後'), '猫: 後'],
    ['title', details(id, '犬'), '犬: 元の文'],
  ])(
    'a deleted text returns whole after a later edit of its %s',
    async (_part, edit, expected) => {
      const [a, b] = await withText();
      await a.save(...textDeletion(id));
      await b.save(edit);
      await meet(a, b);
      expect(await textsOn(a)).toEqual([expected]);
    },
  );

  test('phrases edited before an unknowing deletion can still be read', async () => {
    const [a, b] = await withText();
    await a.save(wording(id, '先'));
    await b.save(...textDeletion(id));
    await meet(a, b);
    expect(await textsOn(a)).toContain('猫 (conflict copy): 先');
  });

  test('two authors of one name become one, with both texts', async () => {
    const [a, b] = await openPhones(2);
    for (const phone of [a, b]) {
      const soseki = author('夏目漱石');
      const textId = randomUUID();
      await phone.save(
        soseki,
        details(textId, '題', soseki.rowId),
        wording(textId, '文'),
      );
    }
    await meet(a, b);
    const [authorId, ...others] = Object.keys(await a.rows('authors'));
    expect(others).toEqual([]);
    expect(Object.values(await a.rows('texts'))).toMatchObject([
      { authorId },
      { authorId },
    ]);
  });

  test('a deleted author that a text has come to use returns', async () => {
    const soseki = author('夏目漱石');
    const [a, b] = await phonesSharing(soseki);
    await a.save(details(id, '題', soseki.rowId), wording(id, '文'));
    await b.save({ ...soseki, payload: null });
    await meet(a, b);
    expect(await a.rows('authors')).toEqual({ [soseki.rowId]: soseki.payload });
  });
});

test.each([0, 100 * YEARS])(
  'writing on after a lost reply makes no copy (clock ahead by %d)',
  async skew => {
    const [a] = await phonesSharing(note(id, '一'));
    a.skew = skew;
    await a.save(note(id, '一二'));
    await expect(a.sync(lostReply(a))).rejects.toThrow();
    await a.save(note(id, '一二三'));
    await settle([a]);
    expect(await notesOn(a)).toEqual(['メモ: 一二三']);
  },
);

test('a note that was stamped before 1970 is kept as a copy too', async () => {
  const [a, b] = await openPhones(2);
  a.skew = -100 * YEARS;
  await a.save(note(id, '先'));
  await b.save(note(id, '後'));
  await b.sync(beforePush(b, () => a.sync()));
  await settle([a, b]);
  expect(await notesOn(a)).toEqual(['メモ (conflict copy): 先', 'メモ: 後']);
});

test('the copy of a note with the longest title still syncs', async () => {
  const title = '𠮟'.repeat(200);
  const [a, b] = await openPhones(2);
  await a.save(note(id, '先', title));
  await b.save(note(id, '後', title));
  await settle([a, b]);
  const titles = Object.values(await a.rows('notes')).map(one => one.title);
  expect(titles.map(countCharacters)).toEqual([200, 200]);
  expect(titles).toContainEqual(
    expect.stringMatching(/𠮟 \(conflict copy\)$/u),
  );
});

test('a deleted text leaves nothing behind once sync has settled', async () => {
  const phones = await withText();
  await phones[0].save(...textDeletion(id));
  await settle(phones);
  for (const phone of phones) {
    expect(await textsOn(phone)).toEqual([]);
    expect(
      await phone.learner.database.read(db => db.select().from(remains)),
    ).toEqual([]);
  }
});

test('analysing a text queues nothing, and leaves a word known elsewhere known', async () => {
  const [a, b] = await openPhones(2);
  await a.learner.database.write(tx =>
    setWordStatus(tx, [{ lemma: '猫', reading: 'ねこ' }], 'known'),
  );
  await b.save(details(id, '題'), wording(id, '猫と犬。'));
  await b.learner.analysis.analyseText(id);
  expect(await b.waiting()).toBe(2);
  await settle([a, b]);
  expect(Object.values(await b.rows('vocab'))).toMatchObject([
    { lemma: '猫', status: 'known' },
  ]);
});
