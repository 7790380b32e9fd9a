/** Library and Authors. */
import type { Page } from '@playwright/test';

import { vocabId } from '../../apps/mobile/src/lib/ids';
import {
  expect,
  expectAccessible,
  row,
  seedText,
  test,
} from '../support/fixtures';
import {
  button,
  buttonWith,
  formField,
  openTab,
  readFromTop,
  saveButton,
  sheet,
} from '../support/steps/common';
import { textRows } from '../support/steps/library';

const day = (number: number) => `2025-01-0${number}T00:00:00.000Z`;

const expectTitles = (page: Page, titles: string[]) =>
  expect
    .poll(async () =>
      (await readFromTop(textRows(page))).map(text => text.split('\n')[0]),
    )
    .toEqual(titles);

/** A text of ten words, of which the learner knows the `known` that are 猫. */
const textKnowing = (title: string, known: number, details = {}) =>
  seedText(title, '猫。'.repeat(known) + '犬。'.repeat(10 - known), details);

function marked(lemma: string, reading: string, status: 'known' | 'learning') {
  const card = {
    status,
    dueAt: status === 'known' ? null : day(1),
    intervalDays: 0,
    ease: 2.5,
  };
  const source = { firstTextId: null, firstPhraseId: null, knownAt: null };
  return row(
    'vocab',
    { lemma, reading, ...card, ...source },
    vocabId({ lemma, reading }),
  );
}

test('Library sorts, recommends, filters, searches, deletes and continues', async ({
  account,
  openDevice,
}) => {
  const right = textKnowing('ちょうど', 9, {
    createdAt: day(1),
    tags: ['news'],
  });
  const easy = textKnowing('カンタン', 10, { createdAt: day(2) });
  const hard = textKnowing('難しい', 3, { createdAt: day(3), tags: ['news'] });
  const done = textKnowing('読了', 8, { createdAt: day(4) });
  await account.push([
    ...[right, easy, hard, done].flatMap(text => text.rows),
    marked('猫', 'ねこ', 'known'),
    marked('犬', 'いぬ', 'learning'),
    row('positions', { phraseId: hard.phrases[3].id, readAt: day(5) }, hard.id),
    row('finishes', { finishedAt: day(6) }, done.id),
  ]);
  const page = await openDevice(account);

  await expectTitles(page, ['難しい', '読了', 'カンタン', 'ちょうど']);
  await expect(textRows(page, '難しい')).toHaveText(
    /10 words · 2 kanji.*40%\sread.*30\.0%/,
  );
  await expect(textRows(page, '読了')).toContainText('Finished');
  await expect(page.getByText('You know 1 word')).toBeVisible();
  await expect(buttonWith(page, '1 word to review')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Sort by: Recent').click();
  await page.getByRole('radio', { name: 'Comprehension' }).click();
  await expectTitles(page, ['カンタン', 'ちょうど', '読了', '難しい']);

  await openTab(page, 'Recommended');
  await expectTitles(page, ['ちょうど', 'カンタン', '難しい']);
  await expect(textRows(page, 'ちょうど')).toContainText(
    /Just right.*1 word in 10 is new/,
  );
  await expect(textRows(page, 'カンタン')).toContainText('Easy');
  await expect(textRows(page, '難しい')).toContainText('A stretch');

  await openTab(page, 'Texts');
  await page.getByRole('checkbox', { name: 'news' }).click();
  await expectTitles(page, ['ちょうど', '難しい']);
  await page.getByRole('checkbox', { name: 'All' }).click();

  await button(page, 'Search').click();
  await page.getByRole('searchbox').fill('かんたん');
  await expectTitles(page, ['カンタン']);
  await button(page, 'Actions for カンタン').click();
  await button(page, 'Delete text').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('No texts match')).toBeVisible();
  await expect(sheet(page)).toBeHidden();
  await button(page, 'Cancel').click();
  await expectTitles(page, ['ちょうど', '読了', '難しい']);

  await buttonWith(page, /Continue reading/).click();
  await expect(page.getByRole('heading', { name: '難しい' })).toBeVisible();
});

test('the results of a search fill the room that the overview has left', async ({
  account,
  openDevice,
}) => {
  const titles = [...'12345678'].map(number => `話${number}`);
  await account.push(
    [...titles, '朝'].flatMap(title => seedText(title, '猫。').rows),
  );
  const page = await openDevice(account);
  await expect(textRows(page).first()).toContainText('0.0%');

  for (let visit = 0; visit < 2; visit++) {
    await button(page, 'Search').click();
    await page.getByRole('searchbox').fill('朝');
    await expect(textRows(page)).toHaveCount(1);
    await page.getByRole('searchbox').fill('話');
    for (const title of titles) {
      await expect(textRows(page, title)).toBeInViewport();
    }
    await button(page, 'Cancel').click();
  }
});

test('check 8: an author that a text uses cannot be deleted', async ({
  account,
  openDevice,
}) => {
  const author = row('authors', { name: '新美南吉', createdAt: day(1) });
  const text = seedText('狐', '狐がいた。', { authorId: author.rowId });
  await account.push([author, ...text.rows]);
  const page = await openDevice(account);

  await expect(textRows(page, '狐')).toContainText('新美南吉');
  await button(page, 'Authors').click();
  await button(page, 'Delete 新美南吉').click();
  await expect(page.getByRole('alert')).toHaveText(/^1 text uses this author/);
  await button(page, 'OK').click();

  await test.step('names are unique, and can be changed', async () => {
    await button(page, 'New author').click();
    await formField(page, 'Name').fill('新美 南吉');
    await saveButton(page).click();
    await expect(page.getByRole('alert')).toHaveText(/already have an author/);
    await formField(page, 'Name').fill('宮沢');
    await saveButton(page).click();
    await button(page, 'Rename 宮沢').click();
    await formField(page, 'Name').fill('宮沢賢治');
    await saveButton(page).click();
    await button(page, 'Back').click();
  });

  await test.step('once the text has another author, the first can go', async () => {
    await button(page, 'Actions for 狐').click();
    await button(page, 'Edit details').click();
    await formField(page, 'Title').fill('雪の狐');
    await page.getByLabel('Author: 新美南吉', { exact: true }).click();
    await page.getByLabel('宮沢賢治', { exact: true }).click();
    await saveButton(page).click();
    await expect(textRows(page, '雪の狐')).toContainText('宮沢賢治');

    await button(page, 'Authors').click();
    await button(page, 'Delete 新美南吉').click();
    await button(page, 'Delete').click();
    await expect(buttonWith(page, /^Rename/)).toHaveCount(1);
  });
});
