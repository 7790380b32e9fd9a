/** The preview itself: its frame, its one tab, and its appearance. */
import { expect, launch, test } from '../support/fixtures';

const libraryTab = page => page.getByRole('tab').getByText('Library');

test('a wide window shows the app in a phone-sized frame', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await launch(page);

  const frame = page.locator('iframe');
  await expect(libraryTab(frame.contentFrame())).toBeVisible();
  expect(await frame.boundingBox()).toMatchObject({ width: 390, height: 844 });
});

test('a second tab says so, and carries on once the first is closed', async ({
  page,
  context,
}) => {
  const second = await context.newPage();
  await second.goto(page.url());
  await expect(second.getByText('open in another tab')).toBeVisible();

  await page.close();

  await expect(libraryTab(second)).toBeVisible();
});

test('colours follow the system between light and dark', async ({ page }) => {
  const words = libraryTab(page);
  const inLight = await words.evaluate(text => getComputedStyle(text).color);

  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(words).not.toHaveCSS('color', inLight);

  await page.emulateMedia({ colorScheme: 'light' });
  await expect(words).toHaveCSS('color', inLight);
});
