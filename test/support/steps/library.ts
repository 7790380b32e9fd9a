/** Steps through Library and Add Text. Each starts with Library in front. */
import { expect, type Locator, type Page } from '@playwright/test';
import type { Phrase } from '@surayomi/contract';

import type { Account } from '../../../dev/seed/account';
import { pickFile } from '../browser/system';
import { button, buttonWith, formField, saveButton } from './common';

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

/** In the open form. */
export async function chooseFile(page: Page, file: File): Promise<void> {
  await page.getByRole('radio', { name: 'File' }).click();
  await pickFile(buttonWith(page, /^Choose a \.txt|^Change$/), file);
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

/** The phrases of the account's one text, as the server has them. */
export async function syncedPhrases(account: Account): Promise<Phrase[]> {
  const rows = await account.pull();
  return rows.find(row => row.table === 'phrases')?.payload?.phrases ?? [];
}
