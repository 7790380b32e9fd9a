/** Steps through the account's forms and Settings. */
import { expect, type Page } from '@playwright/test';
import type { Credentials } from '@surayomi/contract';

import { button, formField, openTab } from './common';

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

/** Ends in Settings. */
export async function syncNow(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await Promise.all([
    page.waitForResponse(/\/sync\/pull/),
    button(page, 'Sync now').click(),
  ]);
  await expect(page.getByText('Up to date')).toBeVisible();
}
