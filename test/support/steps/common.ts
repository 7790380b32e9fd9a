/** Steps that are the same on every screen. */
import { expect, type Locator, type Page } from '@playwright/test';

export function button(within: Page | Locator, name: string): Locator {
  return within.getByRole('button', { name, exact: true });
}

/** A button with more to its name, such as a row with a subtitle. */
export function buttonWith(
  within: Page | Locator,
  name: string | RegExp,
): Locator {
  return within.getByRole('button', { name });
}

export function saveButton(page: Page): Locator {
  return button(page, 'Save');
}

export function formField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export function expectAlert(page: Page, text: string): Promise<void> {
  return expect(
    page.getByRole('alert').filter({ hasText: text }),
  ).toBeVisible();
}

export function goBack(page: Page): Promise<void> {
  return button(page, 'Back').click();
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name, exact: true }).click();
}

export function sheet(page: Page): Locator {
  return page.getByRole('dialog');
}

export async function closeSheet(page: Page): Promise<void> {
  await button(sheet(page), 'Close').click({ position: { x: 4, y: 4 } });
  await expect(sheet(page)).toBeHidden();
}

/** Opens the control that shows `current`, and picks `choice` from its sheet. */
export async function changeChoice(
  page: Page,
  current: string,
  choice: string,
): Promise<void> {
  await button(page, current).click();
  await sheet(page).getByRole('radio', { name: choice }).click();
  await expect(sheet(page)).toBeHidden();
}

/** What each row says. Lists recycle their rows, so their order in the page is not their order on screen. */
export function readFromTop(rows: Locator): Promise<string[]> {
  return rows.evaluateAll((found: HTMLElement[]) =>
    found
      .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
      .map(row => row.innerText),
  );
}
