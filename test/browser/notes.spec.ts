/** Writing notes and keeping them in order. */
import {
  expect,
  expectAccessible,
  goOffline,
  goOnline,
  launch,
  row,
  seedText,
  test,
} from '../support/fixtures';
import {
  button,
  formField,
  goBack,
  openTab,
  sheet,
} from '../support/steps/common';
import { openText } from '../support/steps/library';

const rows = page =>
  page.getByTestId('note-row').filter({ has: page.getByRole('button') });
const body = page => formField(page, 'Note');
const toggle = (page, name) =>
  page.getByRole('checkbox', { name, exact: true });
const note = (title, bodyHtml, rowId?) =>
  row('notes', { title, bodyHtml, folder: null, textId: null }, rowId);

async function giveName(page, name) {
  await formField(page, 'Name').fill(name);
  await button(sheet(page), 'Save').click();
}

test('a note with all five formats, written offline about a text, is there after a relaunch', async ({
  account,
  openDevice,
}) => {
  await account.push(seedText('動物', '猫と犬。').rows);
  const page = await openDevice(account);
  await openText(page, '動物');
  await goOffline(page);
  await button(page, 'More').click();
  await button(sheet(page), 'Notes on this text').click();

  await button(page, 'Write a note').click();
  await body(page).click();
  await goBack(page);
  await expect(page.getByText('No notes on this text yet')).toBeVisible();

  await button(page, 'New note').click();
  await formField(page, 'Title').fill('と and や');
  await toggle(page, 'Heading').click();
  await page.keyboard.type('助詞\n');
  for (const format of ['Bold', 'Italic', 'Highlight']) {
    await toggle(page, format).click();
    await page.keyboard.type(format);
    await expect(toggle(page, format)).toBeChecked();
    await toggle(page, format).click();
  }
  await page.keyboard.press('Enter');
  await toggle(page, 'Bulleted list').click();
  await page.keyboard.type('猫\n<b>犬</b>');
  await expectAccessible(page);

  await goOnline(page);
  await launch(page);
  await openTab(page, 'Notebook');
  await expect(rows(page)).toHaveText([/^と and や助詞 .* <b>犬<\/b>.*動物$/]);
  await rows(page).click();
  await expect(body(page)).toHaveJSProperty(
    'innerHTML',
    '<h1>助詞</h1><p><strong>Bold</strong><em>Italic</em><mark>Highlight</mark></p>' +
      '<ul><li><p>猫</p></li><li><p>&lt;b&gt;犬&lt;/b&gt;</p></li></ul>',
  );
  await button(page, 'Open 動物').click();
  await expect(page.getByTestId('phrases')).toBeVisible();
});

test('notes are searched, filed in folders and deleted', async ({
  account,
  openDevice,
}) => {
  await account.push([
    note('Verbs', '<p>食<strong>べる</strong></p>'),
    note('Animals', '<p>ネコ</p>'),
  ]);
  const page = await openDevice(account);
  await openTab(page, 'Notebook');
  await expect(rows(page)).toHaveCount(2);

  const search = page.getByRole('searchbox', { name: 'Search notes' });
  await search.fill('食べる');
  await expect(rows(page)).toHaveText([/^Verbs/]);
  await search.fill('strong');
  await expect(page.getByText('No notes match')).toBeVisible();
  await button(page, 'Clear').click();

  await button(page, 'New folder').click();
  await giveName(page, 'Words');
  await expect(page.getByText('This folder is empty')).toBeVisible();
  await toggle(page, 'All').click();
  await button(page, 'Actions for Verbs').click();
  await button(sheet(page), 'Move to folder').click();
  await button(sheet(page), 'New folder').click();
  await giveName(page, 'words');
  await expect(sheet(page)).toContainText(
    'You already have a folder with that name',
  );
  await giveName(page, 'Grammar');

  await toggle(page, 'Grammar').click();
  await button(page, 'Rename folder').click();
  await giveName(page, '文法');
  await expect(toggle(page, '文法')).toBeChecked();
  await expect(rows(page)).toHaveText([/^Verbs/]);
  await expect(sheet(page)).toBeHidden();
  await expectAccessible(page);

  await button(page, 'Delete folder').click();
  await button(sheet(page), 'Delete').click();
  await expect(toggle(page, '文法')).toBeHidden();
  await expect(rows(page)).toHaveCount(2);

  await search.fill('verbs');
  await rows(page).filter({ hasText: 'Verbs' }).click();
  await button(page, 'Delete note').click();
  await button(sheet(page), 'Delete').click();
  await expect(page.getByText('No notes match')).toBeVisible();
  await button(page, 'Clear').click();
  await expect(rows(page)).toHaveText([/^Animals/]);
});

test('an open note follows another device, and says what it cannot save', async ({
  account,
  openDevice,
}) => {
  const first = note('Particles', '<p>は</p>');
  await account.push([first]);
  const page = await openDevice(account);
  async function arrive(change) {
    await goOffline(page);
    await account.push([change]);
    await goOnline(page);
  }
  await openTab(page, 'Notebook');
  await rows(page).click();
  await expect(body(page)).toHaveText('は');

  await arrive(note('Particles', '<p>はとが<img src="x"></p>', first.rowId));
  await expect(body(page)).toHaveJSProperty('innerHTML', '<p>はとが</p>');
  await arrive(row('notes', null, first.rowId));
  await button(page, 'Keep it').click();

  await formField(page, 'Title').fill('長'.repeat(201));
  await expect(page.getByRole('alert')).toContainText(
    'The title is too long to save',
  );
  await goBack(page);
  await button(sheet(page), 'Keep editing').click();
  await expect(sheet(page)).toBeHidden();
  await formField(page, 'Title').fill('助詞');
  await expect(page.getByRole('alert')).toBeHidden();
  await goBack(page);
  await expect(rows(page)).toHaveText([/^助詞はとが/]);
});
