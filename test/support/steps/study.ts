/** Steps through Vocabulary, the Kanji List and Review. */
import { expect, type Locator, type Page } from '@playwright/test';

import { button, readFromTop } from './common';

type Reply = 'Again' | 'Good' | 'Known';

/** The rows of words or kanji on the screen in front, or only those that mention `text`. */
export function wordRows(page: Page, text?: string | RegExp): Locator {
  return page
    .getByRole('button')
    .or(page.getByRole('checkbox'))
    .and(page.getByTestId('word-row'))
    .filter({ hasText: text });
}

export function expectTopRow(page: Page, headword: string): Promise<void> {
  return expect
    .poll(async () => (await readFromTop(wordRows(page)))[0])
    .toContain(headword);
}

export function statusChip(
  page: Page,
  status: 'All' | 'Unknown' | 'Learning' | 'Known',
): Locator {
  return page.getByRole('checkbox', { name: new RegExp(`^${status} \\d`) });
}

/** The word or kanji on the face of the card that is up. */
export function cardHeadword(page: Page): Locator {
  return page.getByRole('heading').and(page.getByTestId('card-headword'));
}

/** From Vocabulary or the Kanji List. */
export async function startReview(page: Page): Promise<void> {
  await button(page, 'Review').click();
  await expect(cardHeadword(page)).toBeVisible();
}

export function showAnswer(page: Page): Promise<void> {
  return button(page, 'Show answer').click();
}

export function replyButton(page: Page, reply: Reply): Locator {
  return page.getByRole('button', { name: new RegExp(`^${reply}`) });
}

export async function answerCard(page: Page, reply: Reply): Promise<void> {
  await showAnswer(page);
  await replyButton(page, reply).click();
}
