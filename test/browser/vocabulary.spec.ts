/** Vocabulary, and a word's page. */
import { expect, expectAccessible, seedText, test } from '../support/fixtures';
import {
  button,
  buttonWith,
  changeChoice,
  openTab,
  sheet,
} from '../support/steps/common';
import { expectTopRow, statusChip, wordRows } from '../support/steps/study';

test('vocabulary is filtered, searched, marked together and undone', async ({
  account,
  openDevice,
}) => {
  await account.push([
    ...seedText('猫の話', '猫が走る。猫が魚を食べた。猫。').rows,
    ...seedText('犬の話', '犬が食べます。犬とヌポポゾン。').rows,
  ]);
  const page = await openDevice(account);
  const search = page.getByRole('searchbox');
  await openTab(page, 'Study');
  await expect(statusChip(page, 'All')).toHaveText('All 6');
  await expectTopRow(page, '猫');
  await expectAccessible(page);

  await test.step('filter by text, and mark all of it', async () => {
    await changeChoice(page, 'All texts', '犬の話');
    await expect(wordRows(page)).toHaveCount(3);
    await expectTopRow(page, '犬');
    await button(page, 'More').click();
    await button(sheet(page), 'Select words').click();
    await button(page, 'Select all').click();
    await expect(page.getByText('Mark 3 words as')).toBeVisible();
    await wordRows(page, 'ヌポポゾン').click();
    await button(page, 'Known').click();
    await expect(statusChip(page, 'Known')).toHaveText('Known 2');
    await changeChoice(page, '犬の話', 'All texts');
  });

  await test.step('undo gives each word its own status back', async () => {
    await wordRows(page, '猫').hover();
    await page.mouse.down();
    await expect(page.getByText('Mark 1 word as')).toBeVisible();
    await page.mouse.up();
    expect(await button(page, 'Undo').count()).toBe(0);
    await search.fill('いぬ');
    await expectTopRow(page, '犬');
    await button(page, 'Select all').click();
    await button(page, 'Clear').click();
    await button(page, 'Learning').click();
    await expect(page.getByRole('status')).toContainText(
      '2 words marked Learning',
    );
    await button(page, 'Undo').click();
    await expect(statusChip(page, 'Learning')).toHaveText('Learning 0');
    await statusChip(page, 'Known').click();
    await expect(wordRows(page)).toHaveCount(2);
    await statusChip(page, 'Learning').click();
    await expect(page.getByText('No words being learned')).toBeVisible();
    await button(page, 'Show all').click();
  });

  await test.step('search, and add a word met elsewhere', async () => {
    for (const [query, headword] of [
      ['走', '走る'],
      ['さかな', '魚'],
      ['nupo', 'ヌポポゾン'],
      ['eat', '食べる'],
    ]) {
      await search.fill(query);
      await expectTopRow(page, headword);
    }
    await expect(wordRows(page)).toHaveCount(6);
    await button(page, 'Show more from the dictionary').click();
    await expect(wordRows(page).nth(6)).toBeVisible();
    await search.fill('qqqq');
    await expect(page.getByText('No word found')).toBeVisible();
    await search.fill('umbrella');
    await button(page, 'Add 傘 to vocabulary').click();
    await expect(page.getByText('In your vocabulary')).toBeVisible();
    await button(page, 'Clear').click();
    await expect(page.getByTestId('review-prompt')).toContainText(
      '1 due today',
    );
    await changeChoice(page, 'Most frequent', 'Most recent');
    await expectTopRow(page, '傘');
  });

  await test.step("a word's sentences open their source", async () => {
    await wordRows(page, '食べる').click();
    await expect(button(page, '犬が食べます。 犬の話')).toBeVisible();
    await expectAccessible(page);
    await button(page, '猫が魚を食べた。 猫の話').click();
    await expect(
      page.getByTestId('phrase-1').getByTestId('highlight'),
    ).toBeVisible();

    await button(page, 'More').click();
    await buttonWith(sheet(page), /^Words/).click();
    await expect(statusChip(page, 'All')).toHaveText('All 4');
  });
});
