/** Steps through Text View and its sheets. */
import { expect, type Locator, type Page } from '@playwright/test';

export function button(within: Page | Locator, name: string): Locator {
  return within.getByRole('button', { name, exact: true });
}

export function sheet(page: Page): Locator {
  return page.getByRole('dialog');
}

export async function closeSheet(page: Page): Promise<void> {
  await button(sheet(page), 'Close').click({ position: { x: 4, y: 4 } });
  await expect(sheet(page)).toBeHidden();
}

export function goBack(page: Page): Promise<void> {
  return button(page, 'Back').click();
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name, exact: true }).click();
}

export function expectComprehension(page: Page, figure: string): Promise<void> {
  return expect(
    page.getByRole('button', { name: /^Comprehension/ }),
  ).toHaveText(figure);
}

export function word(page: Page, surface: string): Locator {
  return button(page.getByTestId('phrases'), surface).first();
}

export async function markWord(
  page: Page,
  token: Locator,
  status: 'Unknown' | 'Learning' | 'Known',
): Promise<void> {
  await token.click();
  const choice = sheet(page).getByRole('radio', { name: status, exact: true });
  await choice.click();
  await expect(choice).toBeChecked();
  await closeSheet(page);
}

export async function longPressPhrase(
  page: Page,
  index: number,
): Promise<void> {
  await page.getByTestId(`phrase-${index}`).getByRole('button').first().hover();
  await page.mouse.down();
  await expect(button(sheet(page), 'Copy')).toBeVisible();
  await page.mouse.up();
}
