/** Finding a word in a text. */
import { expect, seedText, test } from '../support/fixtures';
import { button, readFromTop } from '../support/steps/common';
import { openText } from '../support/steps/library';

const filler = (count: number) =>
  Array.from(
    { length: count },
    (_, at) => `${'猫は庭で静かに寝て、'.repeat((at * 3) % 7)}目を覚ました。`,
  ).join('');

test('Find lists each form of a word, opens the text there and steps through the rest', async ({
  account,
  openDevice,
}) => {
  const body = [
    filler(40),
    '犬が走った。',
    filler(359),
    '鳥は走らない。',
    filler(299),
    '馬も走る。',
    filler(50),
  ];
  await account.push(seedText('長い話', body.join('')).rows);
  const page = await openDevice(account);
  await openText(page, '長い話');
  const rows = page.getByTestId('match-row');

  async function expectMatch(index: number) {
    const phrase = page.getByTestId(`phrase-${index}`);
    await expect(phrase.getByTestId('highlight')).toBeVisible();
    await expect(page.getByTestId(`phrase-${index - 1}`)).toBeAttached();
    const { y } = await page.getByTestId('phrases').boundingBox();
    await expect
      .poll(async () => Math.abs((await phrase.boundingBox()).y - y))
      .toBeLessThan(2);
  }

  await button(page, 'Find in text').click();
  await page.getByRole('searchbox').pressSequentially('hashiru');
  await expect
    .poll(() => readFromTop(rows))
    .toEqual([
      '犬が走った。\nPhrase 41',
      '鳥は走らない。\nPhrase 401',
      '馬も走る。\nPhrase 701',
    ]);
  await rows.getByText('走らない').click();
  await expect(page.getByText('2 of 3')).toBeVisible();
  await expectMatch(400);
  await button(page, 'Next match').click();
  await expectMatch(700);
  await button(page, 'Next match').click();
  await expectMatch(40);

  await button(page, 'All matches').click();
  await expect(page.getByText('In 3 phrases')).toBeVisible();
  await page.getByRole('searchbox').fill('魚');
  await expect(page.getByText('No matches')).toBeVisible();
  await button(page, 'Cancel').click();
  await button(page, 'Done').click();
  await expect(page.getByText('41 / 751')).toBeVisible();
});

test('the list of matches opens again at the one in view, and goes on from there', async ({
  account,
  openDevice,
}) => {
  await account.push(seedText('猫', '猫が寝た。'.repeat(120)).rows);
  const page = await openDevice(account);
  await openText(page, '猫');
  const match = (number: number) => button(page, `猫が寝た。 Phrase ${number}`);
  const scrollTo = (number: number) =>
    expect(async () => {
      await page.mouse.move(200, 400);
      await page.mouse.wheel(0, 300);
      await expect(match(number)).toBeInViewport({ timeout: 150 });
    }).toPass({ intervals: [0], timeout: 60_000 });

  await button(page, 'Find in text').click();
  await page.getByRole('searchbox').fill('猫');
  await match(1).click();
  await button(page, 'Previous match').click();
  await expect(page.getByText('120 of 120')).toBeVisible();
  await button(page, 'All matches').click();
  await expect(match(120)).toBeInViewport();

  await page.getByRole('searchbox').fill('寝る');
  await match(7).click();
  await expect(page.getByText('7 of 120')).toBeVisible();
  await button(page, 'All matches').click();
  await expect(match(14)).toBeInViewport();
  await expect(match(7)).toBeInViewport();
  await scrollTo(120);
});

test('a search typed while the list is opening at a match starts from the top', async ({
  account,
  openDevice,
}) => {
  await account.push(seedText('猫', '猫が寝た。'.repeat(30)).rows);
  const page = await openDevice(account);
  await openText(page, '猫');
  const first = button(page, '猫が寝た。 Phrase 1');
  await button(page, 'Find in text').click();
  await page.getByRole('searchbox').fill('猫');
  await first.click();
  await button(page, 'Previous match').click();
  await expect(page.getByText('30 of 30')).toBeVisible();

  await Promise.all([
    page.waitForFunction(
      () =>
        document.querySelector('[data-testid=match-row]') &&
        document.execCommand('selectAll') &&
        document.execCommand('insertText', false, '寝る'),
    ),
    button(page, 'All matches').click(),
  ]);
  await expect(first.getByText('寝た', { exact: true })).toBeInViewport();

  await page.getByRole('searchbox').fill('猫');
  await expect(first.getByText('猫', { exact: true })).toBeInViewport();
});

test('a second search starts from the top, and its rows open its own matches', async ({
  account,
  openDevice,
}) => {
  await account.push(
    seedText('猫と犬', '猫が寝る。犬が走る。'.repeat(30)).rows,
  );
  const page = await openDevice(account);
  await openText(page, '猫と犬');
  const rows = page.getByTestId('match-row');
  await button(page, 'Find in text').click();
  await page.getByRole('searchbox').fill('猫');
  await rows.first().hover();
  await page.mouse.wheel(0, 5000);
  await expect(rows.getByText('Phrase 59')).toBeInViewport();

  await page.getByRole('searchbox').fill('犬');
  const first = rows.getByText('Phrase 2', { exact: true });
  await expect(first).toBeInViewport();
  await first.click();
  await expect(page.getByText('1 of 30')).toBeVisible();
  await expect(
    page.getByTestId('phrase-1').getByTestId('highlight'),
  ).toBeVisible();
});
