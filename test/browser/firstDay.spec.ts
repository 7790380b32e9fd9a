/** Telling the app what the learner knows already, and taking it elsewhere. */
import { commonestWords } from '../support/commonestWords';
import {
  expect,
  expectAccessible,
  pickFile,
  savedFile,
  seedText,
  test,
} from '../support/fixtures';
import { toShiftJis } from '../support/shiftJis';
import {
  button,
  buttonWith,
  changeChoice,
  goBack,
  openTab,
  sheet,
} from '../support/steps/common';
import { openText, textRows } from '../support/steps/library';
import {
  expectComprehension,
  longPressPhrase,
  markWord,
  word,
} from '../support/steps/reader';
import {
  answerCard,
  cardHeadword,
  statusChip,
  wordRows,
} from '../support/steps/study';

const heading = (page, name) => page.getByRole('heading', { name });

/** As Excel saves it on a Japanese Windows that is set to semicolons. */
function asSpreadsheet(rows) {
  const lines = [['単語帳', ''], ['', ''], ['単語', '読み'], ...rows, ['', '']];
  const text = lines.map(cells => cells.join(';')).join('\r\n');
  return toShiftJis(text);
}

test('first day: 3,000 imported words change comprehension and Recommended, and are undone', async ({
  account,
  openDevice,
}) => {
  await account.push([
    ...seedText(
      '毎日',
      '私は毎日学校で友達と本を読みます。家で魚を食べて、ヌポポゾンと寝る。',
    ).rows,
    ...seedText('哲学', '形而上学と弁証法の本。').rows,
  ]);
  const common = (await commonestWords(4000))
    .filter(({ spellings }) => spellings.length > 0)
    .slice(0, 3000)
    .map(({ lemma, reading }) => [lemma, reading]);
  const page = await openDevice(account);
  await openTab(page, 'Recommended');
  await expect(textRows(page, '毎日')).toContainText(/A stretch.*0\.0%/);

  await test.step('preview the list and settle a word', async () => {
    await buttonWith(page, 'Already know some Japanese?').click();
    await buttonWith(page, 'Import a word list').click();
    await page.getByRole('textbox').fill('neko, cat');
    await button(page, 'Preview').click();
    await expect(page.getByRole('alert')).toContainText('No Japanese');
    await pickFile(buttonWith(page, 'Choose a file'), {
      name: 'core.csv',
      content: asSpreadsheet([...common, ['あめ', ''], ['ヌポポゾン', '']]),
    });
    await expect(
      page.getByRole('tab', { name: /^Matched (2,9\d\d|3,000)/ }),
    ).toBeVisible({ timeout: 60_000 });
    await expectAccessible(page);
    await changeChoice(page, 'Readings: 読み', 'None');
    await expect(page.getByRole('tab', { name: /^Unclear \d\d/ })).toBeVisible({
      timeout: 60_000,
    });
    await changeChoice(page, 'Readings: None', '読み');
    await page.getByRole('tab', { name: 'No match' }).click();
    await expect(page.getByText('ヌポポゾン')).toBeVisible();
    await page.getByRole('tab', { name: 'Unclear' }).click();
    await wordRows(page, 'あめ').click();
    await sheet(page).getByRole('checkbox', { name: '飴' }).click();
    await expect(sheet(page)).toBeHidden();
    await expect(wordRows(page, '飴')).toBeChecked();
  });

  await test.step('import it', async () => {
    await buttonWith(page, /^Import [\d,]+ words/).click();
    await expect(heading(page, 'words marked as known')).toBeVisible({
      timeout: 60_000,
    });
    await button(page, 'Go to Library').click();
    await expect(textRows(page, '毎日')).toContainText(/Just right.*90\.9%/);
    await expect(textRows(page, '哲学')).toContainText(/A stretch.*33\.3%/);
  });

  await test.step('undo it later', async () => {
    await openTab(page, 'Study');
    await button(page, 'More').click();
    await buttonWith(sheet(page), 'Already know some Japanese?').click();
    await expect(page.getByText('core.csv')).toBeVisible();
    await button(page, 'Undo').click();
    await button(sheet(page), 'Undo').click();
    await expect(page.getByText('Marked in one go')).toBeHidden();
    await goBack(page);
    await expect(statusChip(page, 'Known')).toHaveText('Known 0');
    await openTab(page, 'Library');
    await expect(textRows(page, '毎日')).toContainText(/A stretch.*0\.0%/);
  });
});

test('first day: the level check marks only the words left ticked', async ({
  page,
}) => {
  const vocabulary = new Set(
    (await commonestWords(2000)).map(({ headword }) => headword),
  );
  await buttonWith(page, 'Already know some Japanese?').click();
  await buttonWith(page, 'Take the level check').click();
  await buttonWith(page, 'Beginner').click();

  for (let position = 1; position <= 40; position++) {
    await expect(page.getByText(`${position} of 40`)).toBeVisible();
    await expect(button(page, 'I know it')).toBeEnabled();
    const knows = vocabulary.has(await cardHeadword(page).innerText());
    await button(page, knows ? 'I know it' : "I don't know it").click();
    await button(page, knows ? 'Yes, I knew it' : 'Next').click();
  }
  await expect(heading(page, /^(1,[6-9]|2,[0-4])00 words$/)).toBeVisible();
  await expectAccessible(page);

  const mark = buttonWith(page, /^Mark [\d,]+ words as known/);
  const offered = Number((await mark.innerText()).replace(/\D/g, ''));
  await mark.click();
  await button(page, 'Undo').click();
  await wordRows(page).first().click();
  await mark.click();
  await button(page, 'Go to Library').click();
  await openTab(page, 'Study');
  await expect(statusChip(page, 'Known')).toHaveText(
    `Known ${(offered - 1).toLocaleString('en')}`,
  );
});

test("first day: a text's word list leads to the figure that it promises", async ({
  account,
  openDevice,
}) => {
  await account.push(
    seedText('猫の話', `${'猫が魚を食べた。'.repeat(4)}犬も食べた。`).rows,
  );
  const page = await openDevice(account);
  await openText(page, '猫の話');
  await buttonWith(page, /^Comprehension/).click();
  await expect(
    heading(page, 'Learn these 3 words to reach 92.9%'),
  ).toBeVisible();
  await expectAccessible(page);

  await button(page, 'I know 猫').click();
  await expect(
    heading(page, 'Learn these 2 words to reach 92.9%'),
  ).toBeVisible();
  await button(page, 'Study these 2 words').click();
  await answerCard(page, 'Known');
  await answerCard(page, 'Known');
  await button(page, 'Done').click();
  await expect(page.getByTestId('shares')).toHaveText(
    'Known92.9%Learning0.0%Unknown7.1%',
  );
  await goBack(page);
  await expectComprehension(page, '92.9%');

  await goBack(page);
  await openTab(page, 'Recommended');
  await buttonWith(page, 'Best words to learn next').click();
  await expect(wordRows(page)).toHaveText([/犬/]);
});

test('first day: the rest of a text is marked, and its words and timings are exported', async ({
  account,
  openDevice,
}) => {
  const cues = [
    { content: '猫が走る。', startMs: 1000, endMs: 2500 },
    { content: '犬が寝る。', startMs: 3000, endMs: 4000 },
  ];
  await account.push(seedText('動物', cues, { sourceType: 'srt' }).rows);
  const page = await openDevice(account);
  await openText(page, '動物');
  await markWord(page, word(page, '猫'), 'Learning');

  await longPressPhrase(page, 0);
  await button(sheet(page), 'Mark as known up to here').click();
  await button(sheet(page), 'Mark as known').click();
  await expectComprehension(page, '25.0%');
  await button(page, 'More').click();
  await button(sheet(page), 'Mark the rest as known').click();
  await expect(sheet(page)).toContainText('犬、寝る');
  await button(sheet(page), 'Mark as known').click();
  await expectComprehension(page, '75.0%');
  await button(page, 'Undo').click();
  await expectComprehension(page, '25.0%');

  await button(page, 'More').click();
  expect(await savedFile(button(sheet(page), 'Export as SRT'))).toEqual({
    name: '動物.srt',
    content:
      '1\n00:00:01,000 --> 00:00:02,500\n猫が走る。\n\n2\n00:00:03,000 --> 00:00:04,000\n犬が寝る。\n\n',
  });

  await goBack(page);
  await openTab(page, 'Study');
  await statusChip(page, 'Learning').click();
  await button(page, 'More').click();
  const { content } = await savedFile(
    buttonWith(sheet(page), 'Export for Anki'),
  );
  expect(content).toMatch(
    /#tags column:5\n猫\tねこ\tcat.*\t猫が走る。\tsurayomi learning 動物\n$/,
  );
});
