/** Reviewing words and kanji as the days pass. */
import {
  expect,
  expectAccessible,
  goOffline,
  moveClock,
  seedText,
  setClock,
  test,
} from '../support/fixtures';
import { button, buttonWith, goBack, openTab } from '../support/steps/common';
import {
  answerCard,
  cardHeadword,
  replyButton,
  showAnswer,
  startReview,
  statusChip,
  wordRows,
} from '../support/steps/study';

test.use({ timezoneId: 'Asia/Tokyo' });

test('a word goes from a text through days of review, offline', async ({
  account,
  openDevice,
}) => {
  await account.push(seedText('朝', '猫と犬。猫の魚。').rows);
  const page = await openDevice(account);
  const prompt = page.getByTestId('review-prompt');
  await openTab(page, 'Study');
  await expect(prompt).toContainText('3 new');
  await goOffline(page);
  await setClock(page, '2031-05-01T22:00:00+09:00');

  await test.step('the first sitting', async () => {
    await startReview(page);
    await expect(cardHeadword(page)).toHaveText('猫');
    await showAnswer(page);
    await expect(page.getByTestId('source-sentence')).toContainText('From 朝');
    await expect(page.getByTestId('easy-sentence')).toHaveCount(0);
    await expect(button(page, 'Play phrase')).toHaveCount(0);
    await expectAccessible(page);
    await replyButton(page, 'Again').click();

    await answerCard(page, 'Good');
    await expect(cardHeadword(page)).toHaveText('魚');
    await button(page, 'Undo last answer').click();
    await expect(cardHeadword(page)).toHaveText('犬');
    await answerCard(page, 'Known');
    await answerCard(page, 'Known');

    await expect(page.getByText('Second look')).toBeVisible();
    await showAnswer(page);
    await expect(button(page.getByTestId('easy-sentence'), '魚')).toBeVisible();
    await expect(replyButton(page, 'Good')).toContainText('3 days');
    await replyButton(page, 'Good').click();
    await expect(page.getByTestId('outcomes')).toHaveText('1Again0Good2Known');
    await expect(
      page.getByText('1 due in 3 days', { exact: true }),
    ).toBeVisible();
    await button(page, 'Undo last answer').click();
    await button(page, 'Back').click();
    await expect(button(page, 'Review')).toBeDisabled();
  });

  await test.step('midnight passes with the list open', async () => {
    await moveClock(page, { hours: 2 });
    await expect(prompt).toContainText('1 due today', { timeout: 30_000 });
  });

  async function returnAfter(days: number) {
    await moveClock(page, { days });
    await page.evaluate(() =>
      document.dispatchEvent(new Event('visibilitychange')),
    );
  }

  for (const days of [3, 8, 20]) {
    await startReview(page);
    await showAnswer(page);
    await expect(replyButton(page, 'Again')).toContainText('1 day');
    await expect(replyButton(page, 'Good')).toContainText(`${days} days`);
    await replyButton(page, 'Good').click();
    await button(page, 'Done').click();
    await expect(prompt).toContainText(`1 due in ${days} days`);
    await returnAfter(days - 1);
    await expect(prompt).toContainText('1 due tomorrow');
    await returnAfter(1);
  }

  await startReview(page);
  await answerCard(page, 'Known');
  await button(page, 'Done').click();
  await returnAfter(400);
  await expect(statusChip(page, 'Known')).toHaveText('Known 3');
  await expect(prompt).toContainText('Nothing due');
});

test('kanji are listed, reviewed and opened, and leaving midway loses no answer', async ({
  account,
  openDevice,
}) => {
  await account.push([
    ...seedText('朝ご飯', '食事を食べる。').rows,
    ...seedText('昼ご飯', '食堂。').rows,
  ]);
  const page = await openDevice(account);
  await openTab(page, 'Study');
  await openTab(page, 'Kanji');
  await expect(wordRows(page, '食')).toContainText('3× in 2 texts');
  await expect(wordRows(page, '堂')).toContainText('1× in 昼ご飯');
  await expectAccessible(page);

  await startReview(page);
  await expect(cardHeadword(page)).toHaveText('食');
  await showAnswer(page);
  await expect(wordRows(page, '食べる')).toContainText('to eat');
  await replyButton(page, 'Good').click();
  await expect(
    page.getByRole('progressbar', { name: 'Cards done' }),
  ).toHaveText('2 left');
  await goBack(page);

  await statusChip(page, 'Learning').click();
  await expect(wordRows(page)).toHaveCount(1);
  await wordRows(page).click();
  await expect(page.getByText('Next review tomorrow')).toBeVisible();
  await expect(page.getByText('Seen 3 times · 9 strokes')).toBeVisible();
  await expect(wordRows(page)).toHaveCount(3);
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'Known', exact: true }).click();
  await expect(page.getByText('Next review tomorrow')).toBeHidden();
  await openTab(page, 'Texts');
  await buttonWith(page, '昼ご飯 Once').click();
  await expect(button(page.getByTestId('phrases'), '食堂')).toBeVisible();
});
