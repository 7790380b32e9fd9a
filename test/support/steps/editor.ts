/** Steps through the Dynamic Text editor. Phrases are numbered from 1, as on screen. */
import { expect, type Locator, type Page } from '@playwright/test';

import { button, buttonWith, formField, saveButton, sheet } from './common';

export function phraseField(page: Page, phrase: number): Locator {
  return formField(page, `Phrase ${phrase}`);
}

export function timeField(
  page: Page,
  edge: 'Start' | 'End',
  phrase: number,
): Locator {
  return formField(page, `${edge} of phrase ${phrase}`);
}

export async function expectTiming(
  page: Page,
  phrase: number,
  start: string,
  end: string,
): Promise<void> {
  await expect(timeField(page, 'Start', phrase)).toHaveValue(start);
  await expect(timeField(page, 'End', phrase)).toHaveValue(end);
}

export async function splitPhrase(
  page: Page,
  phrase: number,
  afterCharacters: number,
): Promise<void> {
  await phraseField(page, phrase).press('Control+Home');
  for (let moved = 0; moved < afterCharacters; moved++) {
    await page.keyboard.press('ArrowRight');
  }
  await button(page, 'Split').click();
}

export async function chooseFromTimings(
  page: Page,
  name: string,
): Promise<void> {
  await button(page, 'Timings').click();
  await buttonWith(sheet(page), name).click();
}

/** Saves, and waits for the editor to close. */
export async function saveEdits(page: Page): Promise<void> {
  await saveButton(page).click();
  await expect(saveButton(page)).toBeHidden();
}
