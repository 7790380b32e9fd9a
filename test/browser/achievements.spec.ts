/** Earning achievements, and where they are shown. */
import { studyDayOf } from '../../apps/mobile/src/lib/achievements/studyDay';
import {
  expect,
  expectAccessible,
  moveClock,
  row,
  seedText,
  test,
} from '../support/fixtures';
import { button, goBack } from '../support/steps/common';
import { openText } from '../support/steps/library';
import { markWord, word } from '../support/steps/reader';

test('check 10: a single-text achievement is hidden in that text, and shown from Library and other texts', async ({
  account,
  openDevice,
}) => {
  await account.push([
    ...seedText('動物', '猫と犬。').rows,
    ...seedText('散歩', '鳥がいる。').rows,
    ...[1, 2].map(ago =>
      row('studyDays', studyDayOf(Date.now() - ago * 86_400_000)),
    ),
  ]);
  const page = await openDevice(account);
  const earned = page.getByTestId('earned');
  const all = [
    /^3-day streak/,
    /^First word known.*動物$/,
    /^First text finished.*動物$/,
  ];

  await openText(page, '動物');
  await markWord(page, word(page, '猫'), 'Known');
  await button(page, 'Mark as finished').click();
  await page.getByText('Achievement earned: First text finished').waitFor();

  await button(page, 'Achievements').click();
  await expect(earned).toHaveText([/^3-day streak/]);
  await expect(page.getByText('First text finished')).toBeHidden();
  await goBack(page);
  await goBack(page);

  await button(page, 'Achievements').click();
  await expect(earned).toHaveText(all);
  await expect(page.getByTestId('total-streak')).toHaveText(
    /^3\s*days in a row/,
  );
  await expect(
    page.getByRole('progressbar', { name: 'Next: 10 words known' }),
  ).toHaveAttribute('aria-valuenow', '10');
  await expect(
    page.getByRole('img', { name: /^From 0 known words .* to 1 today$/ }),
  ).toBeVisible();
  await expectAccessible(page);
  await goBack(page);

  await openText(page, '散歩');
  await moveClock(page, { days: 2 });
  await button(page, 'Achievements').click();
  await expect(earned).toHaveText(all);
  await expect(page.getByTestId('total-streak')).toHaveText(
    /^0\s*days in a row/,
  );
  await expect(page.getByText('Longest: 3 days')).toBeVisible();
});
