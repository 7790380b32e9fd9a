/** Adding a text by paste or from a file. */
import { expect, expectAccessible, test } from '../support/fixtures';
import { toShiftJis } from '../support/shiftJis';
import { button, formField, goBack, saveButton } from '../support/steps/common';
import {
  chooseFile,
  openAddText,
  saveNewText,
  syncedPhrases,
  textRows,
} from '../support/steps/library';

test('check 4: an SRT with one malformed cue in ten gives nine timed phrases and a warning', async ({
  page,
  account,
}) => {
  const cues = [...'一二三四五六七八九十'].map((number, index) => ({
    content: `${number}番の電車が来ます。`,
    startMs: index * 1000 + 100,
    endMs: index * 1000 + 900,
  }));
  const srt = cues
    .map(
      ({ content }, index) =>
        `${index + 1}\n00:00:0${index},100 --> 00:00:0${index},900\n${content}\n`,
    )
    .join('\n')
    .replace('00:00:04,100', '00:00:xx,100');
  const good = cues.filter((_, index) => index !== 4);

  await openAddText(page);
  await chooseFile(page, { name: '駅で.SRT', content: srt });
  await expect(formField(page, 'Title')).toHaveValue('駅で');
  await expect(page.getByText('9 phrases')).toBeVisible();
  await expect(page.getByText(good[0].content)).toBeVisible();
  await expect(page.getByText('1 cues skipped')).toBeVisible();
  await expectAccessible(page);

  await saveButton(page).click();
  await expect(formField(page, 'Title')).toBeHidden();
  await expect(page.getByText('1 cues skipped')).toBeVisible();
  await expect(page.getByTestId(/^phrase-\d+$/)).toHaveCount(9);

  await expect.poll(() => syncedPhrases(account)).toMatchObject(good);
});

test('the form says what is wrong, and keeps the draft through refusals and a cancelled save', async ({
  page,
}) => {
  const alerts = page.getByRole('alert');
  const text = formField(page, 'Text');
  const title = formField(page, 'Title');
  const paragraph = `${'朝の駅で友達を待っていた。'.repeat(80)}\n`;

  await openAddText(page);
  await saveButton(page).click();
  await expect(alerts).toHaveText(['Paste or type the text', 'Enter a title']);

  await title.fill('待ち合わせ');
  await text.fill(paragraph.repeat(193));
  await saveButton(page).click();
  await expect(alerts).toHaveText([/longer than 200,000 characters/]);

  const draft = paragraph.repeat(100);
  await text.fill(draft);
  for (const [name, content, message] of [
    ['empty.txt', '', /no text in it/],
    ['photo.txt', new Uint8Array(500), /isn't plain text/],
    ['film.srt', new Uint8Array(5_000_000), /over 4 MB/],
    ['notes.srt', '字幕ではない。', /No subtitles were found/],
  ] as const) {
    await chooseFile(page, { name, content });
    await expect(alerts).toHaveText([message]);
  }

  await page.getByRole('radio', { name: 'Paste' }).click();
  await saveButton(page).click();
  await button(page, 'Cancel').click();
  await expect(saveButton(page)).toBeEnabled();
  await expect(title).toHaveValue('待ち合わせ');
  expect(await text.inputValue()).toHaveLength(draft.length);

  await goBack(page);
  await button(page, 'Discard').click();
  await expect(
    page.getByRole('heading', { name: 'Add your first text' }),
  ).toBeVisible();
});

test('an Aozora book in Shift_JIS brings its title, author and readings', async ({
  page,
}) => {
  const rule = '-'.repeat(55);
  const book = `朝の話\r\n名無し\r\n\r\n${rule}\r\n【テキスト中に現れる記号について】\r\n${rule}\r\n\r\n　私《わたくし》は起きた［＃「起きた」に傍点］。\r\n\r\n底本：なし\r\n`;
  const content = toShiftJis(book);

  await openAddText(page);
  await formField(page, 'Tags').fill('小説、short');
  await chooseFile(page, { name: 'asano_hanashi.txt', content });
  await expect(formField(page, 'Title')).toHaveValue('朝の話');
  await expect(formField(page, "New author's name")).toHaveValue('名無し');
  await saveNewText(page);
  await expect(page.getByTestId(/^phrase-\d+$/)).toHaveText([/わたくし/]);

  await goBack(page);
  await expect(textRows(page)).toHaveText([
    /朝の話名無し2 words · 2 kanji.*0\.0%/,
  ]);
  await expect(page.getByRole('checkbox')).toHaveText(['All', 'short', '小説']);
});
