/** Text View and the Dictionary sheet. */
import {
  copiedText,
  expect,
  expectAccessible,
  goOffline,
  launch,
  test,
} from '../support/fixtures';
import {
  button,
  buttonWith,
  closeSheet,
  goBack,
  sheet,
} from '../support/steps/common';
import { addText, openText, textRows } from '../support/steps/library';
import {
  expectComprehension,
  longPressPhrase,
  markWord,
  standingSheet,
  word,
} from '../support/steps/reader';

const threeSentences =
  '猫が好きです。猫は魚を食べます。\n\n　私も魚を食べました。';

test('check 2: a pasted text with no known words shows 0.0%', async ({
  page,
}) => {
  await addText(page, '猫', threeSentences);
  await expectComprehension(page, '0.0%');
  await expect(page.getByTestId(/^phrase-\d/)).toHaveCount(3);
  await expectAccessible(page);

  await button(page, 'Copy text').click();
  await expect.poll(() => copiedText(page)).toBe(threeSentences);
  await longPressPhrase(page, 1);
  await button(sheet(page), 'Copy').click();
  await expect.poll(() => copiedText(page)).toBe('猫は魚を食べます。');
});

test('check 3: marking every word as known shows 100.0%', async ({ page }) => {
  await addText(page, '犬', '猫と犬。');
  await goBack(page);
  await addText(page, '好物', threeSentences);
  const lastWord = await word(page, '食べました').boundingBox();

  for (const [surface, figure] of [
    ['猫', '22.2%'],
    ['好き', '33.3%'],
    ['です', '44.4%'],
    ['魚', '66.7%'],
    ['食べます', '88.9%'],
    ['私', '100.0%'],
  ]) {
    await markWord(page, word(page, surface), 'Known');
    await expectComprehension(page, figure);
  }
  await expect(page.getByTestId('word-unknown')).toHaveCount(0);
  expect(await word(page, '食べました').boundingBox()).toEqual(lastWord);

  await launch(page);
  await expect(textRows(page, '好物')).toContainText('100');
  await expect(textRows(page, '犬')).toContainText('50');
});

test('check 5: offline, a tap on a word shows its dictionary entry', async ({
  page,
}) => {
  await addText(page, '野菜', '野菜を食べさせられなかった。');
  await goOffline(page);
  await word(page, '食べさせられなかった').click();

  await expect(sheet(page).getByRole('heading')).toHaveText('食べる');
  for (const part of [
    'たべる',
    'to eat',
    'ichidan verb, transitive',
    'eat, food',
    'causative, passive, negative, past of 食べる',
  ]) {
    await expect(sheet(page)).toContainText(part);
  }
  await expectAccessible(page);
});

test('touching a word opens nothing, and a tap then opens its own word', async ({
  page,
}) => {
  await addText(page, '猫', threeSentences);
  await markWord(page, word(page, '猫'), 'Known');
  await word(page, '私').hover();
  const { x, y } = await word(page, '私').boundingBox();
  const screen = await page.context().newCDPSession(page);
  await screen.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: x + 8, y: y + 24 }],
  });
  await screen.send('Input.dispatchTouchEvent', {
    type: 'touchCancel',
    touchPoints: [],
  });
  await expect(standingSheet(page)).toContainText('わたし');
  await expect(sheet(page)).toBeHidden();
  await expectAccessible(page);

  await word(page, '猫').click();
  await expect(sheet(page).getByRole('heading')).toHaveText('猫');
  await expect(sheet(page).getByRole('radio', { checked: true })).toHaveText(
    'Known',
  );
  await page.keyboard.press('Escape');
  await expect(sheet(page)).toBeHidden();
});

test('a sheet that stood by can be dragged shut', async ({ page }) => {
  await addText(page, '猫', threeSentences);
  await expect(standingSheet(page)).toBeAttached();
  await word(page, '魚').click();
  const handle = sheet(page).locator('[style*="touch-action: none"]').last();
  await handle.hover();
  await page.mouse.down();
  const { width, height } = page.viewportSize();
  await page.mouse.move(width / 2, height - 10, { steps: 8 });
  await page.mouse.up();
  await expect(sheet(page)).toBeHidden();
});

test('a tap on the next word counts while the last sheet is still leaving', async ({
  page,
}) => {
  await addText(page, '猫', threeSentences);
  await word(page, '猫').click();
  await expect(sheet(page).getByRole('heading')).toHaveText('猫');
  const { x, y } = await word(page, '魚').boundingBox();
  await page.mouse.click(4, 4);
  await page.mouse.click(x + 8, y + 24);
  await expect(sheet(page).getByRole('heading')).toHaveText('魚');
  await closeSheet(page);
});

test('furigana stands over the kanji of new words, all words or none', async ({
  page,
}) => {
  await addText(page, '魚', '魚を食べる。');
  const reading = word(page, '食べる').getByText('た', { exact: true });
  await expect(reading).toHaveCSS('opacity', '1');
  await markWord(page, word(page, '食べる'), 'Known');
  await expect(reading).toBeHidden();

  await button(page, 'Text size and furigana').click();
  await sheet(page).getByRole('radio', { name: 'All' }).click();
  await button(page, 'Larger text').click();
  await closeSheet(page);
  await expect(reading).toHaveCSS('opacity', '1');
  await expect(reading).toHaveCSS('font-size', '11px');

  await button(page, 'Text size and furigana').click();
  await sheet(page).getByRole('radio', { name: 'None' }).click();
  await closeSheet(page);
  await expect(page.getByTestId('phrase-0')).toHaveText('魚を食べる。');
});

test('"Not this word?" changes a word throughout the text, and on another device', async ({
  page,
  account,
  openDevice,
}) => {
  await addText(page, '市場', '市場へ行く。市場へ行った。');
  const other = (await word(page, '市場').innerText()).includes('いちば')
    ? 'しじょう'
    : 'いちば';
  await word(page, '市場').click();
  await button(page, 'Not this word?').click();
  await page.getByRole('radio', { name: 'Whole text' }).click();
  await buttonWith(sheet(page), other).first().click();
  await expect(button(page, 'Add to vocabulary')).toBeVisible();
  await closeSheet(page);
  await expect(page.getByTestId('phrase-1')).toContainText(other);

  await expect
    .poll(async () => (await account.pull()).map(({ table }) => table))
    .toContain('wordChoices');
  const second = await openDevice(account);
  await openText(second, '市場');
  await expect(second.getByTestId('phrase-1')).toContainText(other);
});
