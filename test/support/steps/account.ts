/** Steps through the account's forms and Settings. */
import { expect, type Locator, type Page } from '@playwright/test';
import type { Credentials } from '@surayomi/contract';

import { formField } from './library';
import { button, openTab } from './reader';

/** Fills fields by their labels, then presses `action`. */
export async function submitForm(
  page: Page,
  fields: Record<string, string>,
  action: string,
): Promise<void> {
  for (const [label, value] of Object.entries(fields)) {
    await formField(page, label).fill(value);
  }
  await button(page, action).click();
}

export function signIn(
  page: Page,
  { email, password }: Credentials,
): Promise<void> {
  return submitForm(page, { 'E-mail': email, Password: password }, 'Sign in');
}

export function expectAlert(page: Page, text: string): Promise<void> {
  return expect(
    page.getByRole('alert').filter({ hasText: text }),
  ).toBeVisible();
}

/** A row of Settings, by the start of its name. */
export function settingsRow(page: Page, name: string): Locator {
  return page.getByRole('button', { name });
}

/** Ends in Settings. */
export async function syncNow(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await Promise.all([
    page.waitForResponse(/\/sync\/pull/),
    button(page, 'Sync now').click(),
  ]);
  await expect(page.getByText('Up to date')).toBeVisible();
}
