/** Two devices of one account. */
import {
  expect,
  goOffline,
  goOnline,
  seedText,
  test,
} from '../support/fixtures';
import { signIn, syncNow } from '../support/steps/account';
import {
  button,
  buttonWith,
  goBack,
  openTab,
  sheet,
} from '../support/steps/common';
import { addText, openText, textRows } from '../support/steps/library';
import { markWord, word } from '../support/steps/reader';

test('edits made offline on two devices meet, even across a sign-out', async ({
  account,
  openDevice,
}) => {
  await account.push(seedText('動物', '猫と犬。').rows);
  const phone = await openDevice(account);
  const tablet = await openDevice(account);

  await openText(phone, '動物');
  await goOffline(phone);
  await markWord(phone, word(phone, '猫'), 'Learning');
  await markWord(phone, word(phone, '犬'), 'Known');
  await goBack(phone);
  await openTab(phone, 'Settings');
  await expect(phone.getByText(/^\d+ changes waiting/)).toBeVisible();

  await openText(tablet, '動物');
  await goOffline(tablet);
  await markWord(tablet, word(tablet, '猫'), 'Known');
  await goBack(tablet);
  await addText(tablet, '散歩', '犬と鳥。');
  await goBack(tablet);
  await openTab(tablet, 'Settings');
  await buttonWith(tablet, 'Sign out').click();
  await expect(sheet(tablet)).toContainText("changes haven't been synced");
  await button(sheet(tablet), 'Sign out').click();
  await expect(button(tablet, 'Sign in')).toBeVisible();

  await goOnline(phone);
  await expect(phone.getByText('Up to date')).toBeVisible();
  await goOnline(tablet);
  await signIn(tablet, account);
  await expect(textRows(tablet, '動物')).toContainText('100');
  await syncNow(tablet);

  await syncNow(phone);
  await openTab(phone, 'Library');
  await expect(textRows(phone, '動物')).toContainText('100');
  await expect(textRows(phone, '散歩')).toContainText('50');
});
