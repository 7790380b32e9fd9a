/** Export, deleting the account, and diagnostics. */
import type { Page } from '@playwright/test';
import { accountExport } from '@surayomi/contract';

import {
  expect,
  goOffline,
  goOnline,
  launch,
  savedFile,
  test,
} from '../support/fixtures';
import {
  button,
  buttonWith,
  expectAlert,
  goBack,
  openTab,
  sheet,
} from '../support/steps/common';
import { addText, textRows } from '../support/steps/library';

/** Whether the name or the bytes of anything that the preview stores hold `trace`. */
function stores(page: Page, trace: string): Promise<boolean> {
  return page.evaluate(async sought => {
    const contents = [JSON.stringify(localStorage)];
    const folders = [await navigator.storage.getDirectory()];
    for (const folder of folders) {
      for await (const entry of folder.values()) {
        contents.push(entry.name);
        if (entry.kind === 'directory') {
          folders.push(entry);
        } else {
          // A file that is being written cannot be read, and counts as still there.
          contents.push(
            await entry
              .getFile()
              .then(file => file.text())
              .catch(() => sought),
          );
        }
      }
    }
    return contents.some(content => content.includes(sought));
  }, trace);
}

test('a learner exports everything, then deletes the account from the server and both devices', async ({
  page,
  account,
  server,
  openDevice,
}) => {
  const title = '秘密の日記';
  await page.route('**/sync/push', route => route.abort());
  await addText(page, title, '猫がいます。');
  await goBack(page);
  await openTab(page, 'Settings');
  await page.unrouteAll();

  const file = await savedFile(buttonWith(page, 'Export data'));
  expect(file.name).toMatch(/^surayomi-[\d-]+\.json$/);
  const { user, rows } = accountExport.parse(JSON.parse(file.content));
  expect(user.email).toBe(account.email);
  expect(rows.find(row => row.table === 'texts')).toMatchObject({
    payload: { title },
  });

  const other = await openDevice(account);
  await expect(textRows(other, title)).toBeVisible();
  expect(await stores(other, title)).toBe(true);

  await goOffline(page);
  await buttonWith(page, 'Delete account').click();
  await button(sheet(page), 'Delete everything').click();
  await expectAlert(page, 'Needs connection');
  expect(await stores(page, title)).toBe(true);

  await goOnline(page);
  await button(sheet(page), 'Delete everything').click();
  await expectAlert(page, 'Your account and its data have been deleted');
  await openTab(other, 'Settings');
  await expectAlert(other, 'Your account and its data have been deleted');

  expect(
    await server.query('select from users union all select from sync_rows'),
  ).toEqual([]);
  for (const device of [page, other]) {
    await expect.poll(() => stores(device, title)).toBe(false);
    await expect.poll(() => stores(device, user.id)).toBe(false);
  }
});

test('a crash has a way back, and is reported only with consent and without its message', async ({
  page,
  problems,
  account,
}) => {
  problems.allow(/吾輩は猫である/);
  const reports: { body: string | null; authorization?: string }[] = [];
  page.on('request', request => {
    if (request.url().endsWith('/diagnostics')) {
      reports.push({
        body: request.postData(),
        authorization: request.headers().authorization,
      });
    }
  });

  async function crashSettings(): Promise<void> {
    // Settings shows a month as it draws.
    const getMonth = await page.evaluateHandle(() => Date.prototype.getMonth);
    await page.evaluate(
      'Date.prototype.getMonth = () => { throw new RangeError("吾輩は猫である") }; 0',
    );
    await openTab(page, 'Settings');
    await expect(page.getByText('Something went wrong')).toBeVisible();
    await getMonth.evaluate(
      real => Object.assign(Date.prototype, { getMonth: real }) && null,
    );
    await button(page, 'Back to Surayomi').click();
    await expect(page.getByText('Add your first text')).toBeVisible();
  }

  await expect(page.getByText('Add your first text')).toBeVisible();
  await crashSettings();
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Send diagnostics' }).click();
  await expect
    .poll(account.api.account)
    .toMatchObject({ diagnosticsEnabled: true });
  await launch(page);
  await expect(page.getByText('Add your first text')).toBeVisible();
  expect(reports).toEqual([]);

  await crashSettings();
  await expect.poll(() => reports).toHaveLength(1);
  await page.evaluate('Promise.reject(new TypeError("吾輩は猫である")); 0');
  await expect.poll(() => reports).toHaveLength(2);

  const [drawing, rejection] = reports.map(({ body }) => JSON.parse(body!));
  expect(drawing.errorType).toBe('RangeError');
  expect(drawing.frames.length).toBeGreaterThan(3);
  expect(rejection.errorType).toBe('TypeError');
  expect(JSON.stringify(reports)).not.toMatch(
    new RegExp(`猫|Bearer|${account.user.id}|${account.email}`),
  );
});
