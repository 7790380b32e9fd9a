/** A double tap does one thing, except on a control that is made to be tapped quickly. */
import { expect, seedText, testWithModel as test } from '../support/fixtures';
import {
  button,
  buttonWith,
  closeSheet,
  formField,
  goBack,
  openTab,
  sheet,
} from '../support/steps/common';
import { openText, textRows } from '../support/steps/library';
import {
  expectComprehension,
  longPressPhrase,
  word,
} from '../support/steps/reader';
import { replyButton, startReview } from '../support/steps/study';

// Here a confirmation's Delete comes up just where the menu's was.
test.use({ viewport: { width: 320, height: 568 } });

/** The second tap lands on whatever is there by then. */
async function doubleTap(target) {
  const { mouse } = target.page();
  await target.hover();
  for (const clickCount of [1, 2]) {
    await Promise.all([mouse.down({ clickCount }), mouse.up({ clickCount })]);
  }
}

test('the second tap neither repeats an action nor presses what the first revealed', async ({
  account,
  openDevice,
}) => {
  await account.push(seedText('猫の話', '猫が魚を食べた。犬も食べた。').rows);
  const page = await openDevice(account);

  await test.step('a deletion is still asked about', async () => {
    await button(page, 'Actions for 猫の話').click();
    await doubleTap(button(sheet(page), 'Delete text'));
    await button(sheet(page), 'Cancel').click();
    await expect(textRows(page)).toHaveCount(1);
  });

  await test.step("a word's sheet stays open, and one note is saved", async () => {
    await openText(page, '猫の話');
    await doubleTap(word(page, '猫'));
    await sheet(page)
      .getByRole('radio', { name: 'Known', exact: true })
      .click();
    await closeSheet(page);
    await expectComprehension(page, '20.0%');

    await longPressPhrase(page, 0);
    await button(sheet(page), 'Explain').click();
    await expect(button(sheet(page), 'Save to Notes')).toBeEnabled();
    await doubleTap(button(sheet(page), 'Save to Notes'));
    await expect(button(sheet(page), 'Open note')).toBeVisible();
    await closeSheet(page);
    await goBack(page);
    await openTab(page, 'Notebook');
    await expect(page.getByTestId('note-row')).toHaveCount(1);
  });

  await test.step('each face of a card is seen, and Undo takes both taps', async () => {
    await openTab(page, 'Study');
    await startReview(page);
    for (const left of [3, 2]) {
      await doubleTap(button(page, 'Show answer'));
      await expect(page.getByText(`${left} left`)).toBeVisible();
      await doubleTap(replyButton(page, 'Good'));
    }
    await expect(page.getByText('1 left')).toBeVisible();
    await doubleTap(button(page, 'Undo last answer'));
    await expect(page.getByText('3 left')).toBeVisible();
    await goBack(page);
  });

  await test.step('a word list is imported once', async () => {
    await button(page, 'More').click();
    await buttonWith(sheet(page), 'Already know').click();
    await buttonWith(page, 'Import a word list').click();
    await formField(page, 'Or paste your words').fill('犬\n走る');
    await doubleTap(button(page, 'Preview'));
    await doubleTap(button(page, 'Import 2 words'));
    await expect(
      page.getByRole('heading', { name: '2 words marked as known' }),
    ).toBeVisible();
  });
});
