/** Bookmarks of all three kinds, from their making to their removal. */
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
  closeSheet,
  goBack,
  openTab,
  sheet,
} from '../support/steps/common';
import { openText } from '../support/steps/library';
import { longPressPhrase, word } from '../support/steps/reader';

const rows = page => page.getByTestId('bookmark-row');
const openKind = (page, name) => page.getByRole('tab', { name }).click();
const openRow = (page, text) =>
  rows(page).filter({ hasText: text }).getByRole('button').first().click();

async function openBookmarks(page) {
  await openTab(page, 'Notebook');
  await openTab(page, 'Bookmarks');
}

async function swipeAway(page, target) {
  const { x, y, width, height } = await target.boundingBox();
  await page.mouse.move(x + width * 0.75, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * 0.15, y + height / 2, { steps: 8 });
  await page.mouse.up();
}

test('a word, a sentence and a text are bookmarked, opened at their source, and removed', async ({
  account,
  openDevice,
}) => {
  await account.push(
    seedText('猫の話', '雨です。猫がいます。魚を食べます。').rows,
  );
  const page = await openDevice(account);
  const highlight = index =>
    page.getByTestId(`phrase-${index}`).getByTestId('highlight');
  await openBookmarks(page);
  await expect(page.getByText('No bookmarked words')).toBeVisible();

  await openTab(page, 'Library');
  await openText(page, '猫の話');
  await word(page, '食べます').click();
  await buttonWith(sheet(page), /^Bookmark/).click();
  await closeSheet(page);
  for (const index of [1, 0]) {
    await longPressPhrase(page, index);
    await button(sheet(page), 'Bookmark').click();
    await expect(sheet(page)).toBeHidden();
  }
  await button(page, 'More').click();
  await button(sheet(page), 'Bookmark text').click();
  await goBack(page);

  await openBookmarks(page);
  await expect(rows(page)).toHaveText(/食べる.たべる.*to eat.*猫の話/);
  await expectAccessible(page);
  await openRow(page, '食べる');
  await expect(highlight(2)).toBeInViewport();
  await goBack(page);

  await openKind(page, 'Texts');
  await openRow(page, '猫の話');
  await expect(word(page, '雨')).toBeVisible();
  await goBack(page);
  await button(page, 'Remove bookmark: 猫の話').click();
  await expect(page.getByText('No bookmarked texts')).toBeVisible();

  await openKind(page, 'Sentences');
  await swipeAway(page, rows(page).filter({ hasText: '猫がいます。' }));
  await expect(rows(page)).toHaveText(['雨です。猫の話']);
  await button(page, 'Undo').click();
  await expect(rows(page)).toHaveCount(2);
  await openRow(page, '猫がいます。');
  await expect(highlight(1)).toBeInViewport();
});

test('bookmarks outlive their text', async ({ account, openDevice }) => {
  const gone = seedText('消えた本', '吾輩は猫である。');
  const [{ id: phraseId, content }] = gone.phrases;
  const source = {
    targetId: phraseId,
    word: null,
    textId: gone.id,
    phraseId,
    createdAt: new Date().toISOString(),
  };
  await account.push([
    row('bookmarks', { ...source, kind: 'sentence', snippet: content }),
    row('bookmarks', {
      ...source,
      kind: 'word',
      snippet: '猫',
      word: { lemma: '猫', reading: 'ねこ' },
    }),
  ]);
  const page = await openDevice(account);
  await openBookmarks(page);

  await openRow(page, 'Text deleted');
  await expect(
    page.getByRole('heading', { name: '猫', exact: true }),
  ).toBeVisible();
  await goBack(page);
  await openKind(page, 'Sentences');
  await expect(rows(page)).toHaveText('吾輩は猫である。Text deleted');
});
