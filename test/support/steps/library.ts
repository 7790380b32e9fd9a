/** Steps through Library and Add Text. Each starts with Library in front. */
import { expect, type Locator, type Page } from '@playwright/test';

import { pickFile } from '../browser/system';
import { button } from './reader';

type File = Parameters<typeof pickFile>[1];

/** Library's rows, or only those that mention `title`. */
export function textRows(page: Page, title?: string): Locator {
  return page
    .getByRole('button')
    .and(page.getByTestId('text-row'))
    .filter({ hasText: title });
}

export async function openText(page: Page, title: string): Promise<void> {
  await textRows(page, title).click();
  await expect(page.getByTestId('phrases')).toBeVisible();
}

export async function openAddText(page: Page): Promise<void> {
  await button(page, 'Add').first().click();
}

export function formField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export function saveButton(page: Page): Locator {
  return button(page, 'Save');
}

/** In the open form. */
export async function chooseFile(page: Page, file: File): Promise<void> {
  await page.getByRole('radio', { name: 'File' }).click();
  await pickFile(
    page.getByRole('button', { name: /^Choose a \.txt|^Change$/ }),
    file,
  );
}

/** Saves the open form, and waits for Text View. */
export async function saveNewText(page: Page): Promise<void> {
  await saveButton(page).click();
  await expect(page.getByTestId('phrase-0')).toBeVisible({ timeout: 90_000 });
}

/** Pastes a text, and ends in its Text View. */
export async function addText(
  page: Page,
  title: string,
  body: string,
): Promise<void> {
  await openAddText(page);
  await formField(page, 'Text').fill(body);
  await formField(page, 'Title').fill(title);
  await saveNewText(page);
}

/** Imports a .txt or .srt file under the title that it suggests, and ends in its Text View. */
export async function importFile(page: Page, file: File): Promise<void> {
  await openAddText(page);
  await chooseFile(page, file);
  await saveNewText(page);
}
