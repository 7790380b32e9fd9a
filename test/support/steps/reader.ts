/** Steps through Text View and its sheets. */
import { expect, type Locator, type Page } from '@playwright/test';

import { button, buttonWith, closeSheet, sheet } from './common';

export function expectComprehension(page: Page, figure: string): Promise<void> {
  return expect(buttonWith(page, /^Comprehension/)).toHaveText(figure);
}

export function word(page: Page, surface: string): Locator {
  return button(page.getByTestId('phrases'), surface).first();
}

/** The Dictionary sheet, also while it stands by out of sight. */
export function standingSheet(page: Page): Locator {
  return page.getByRole('dialog', { includeHidden: true });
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
