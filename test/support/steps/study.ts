/** Steps through Vocabulary, the Kanji List and Review. */
import { expect, type Locator, type Page } from '@playwright/test';

import { button, sheet } from './reader';

type Reply = 'Again' | 'Good' | 'Known';

/** The rows of words or kanji on the screen in front, or only those that mention `text`. */
export function wordRows(page: Page, text?: string | RegExp): Locator {
  return page
    .getByRole('button')
    .or(page.getByRole('checkbox'))
    .and(page.getByTestId('word-row'))
    .filter({ hasText: text });
}

/** The list recycles its rows, so their order in the page is not their order on screen. */
export function expectTopRow(page: Page, headword: string): Promise<void> {
  return expect
    .poll(() =>
      wordRows(page).evaluateAll(
        rows =>
          rows.sort(
            (a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y,
          )[0]?.textContent,
      ),
    )
    .toContain(headword);
}

export function statusChip(
  page: Page,
  status: 'All' | 'Unknown' | 'Learning' | 'Known',
): Locator {
  return page.getByRole('checkbox', { name: new RegExp(`^${status} \\d`) });
}

/** Opens the chip that shows `current`, and picks `choice` from its sheet. */
export async function changeChip(
  page: Page,
  current: string,
  choice: string,
): Promise<void> {
  await button(page, current).click();
  await sheet(page).getByRole('radio', { name: choice }).click();
  await expect(sheet(page)).toBeHidden();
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
