/** What a new learner sees first. */
import { expect, expectAccessible, test } from '../support/fixtures';
import { submitForm } from '../support/steps/account';
import { button } from '../support/steps/common';
import { textRows } from '../support/steps/library';

test('check 1: a new account on a fresh install shows "Add your first text" and no items anywhere', async ({
  openDevice,
}) => {
  const page = await openDevice();
  await button(page, 'Create account').click();
  await submitForm(
    page,
    { 'E-mail': 'new@example.com', Password: 'a long password' },
    'Create account',
  );

  await expect(page.getByText('Add your first text')).toBeVisible();
  await expect(page.getByText('Already know some Japanese?')).toBeVisible();
  await expect(button(page, 'Add').first()).toBeVisible();
  await expect(textRows(page)).toHaveCount(0);
  await expectAccessible(page);

  for (const [name, nothing] of [
    ['Study', 'No words yet'],
    ['Kanji', 'No kanji yet'],
    ['Notebook', 'Write your first note'],
    ['Bookmarks', 'No bookmarked words'],
    ['Chat', 'No conversations yet'],
  ]) {
    await page.getByRole('tab', { name }).click();
    await expect(page.getByText(nothing)).toBeVisible();
    await expectAccessible(page);
  }
});
