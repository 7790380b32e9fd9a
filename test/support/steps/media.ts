/** Steps through attaching media and Training Mode, and watches what really plays. */
import { expect, type Page } from '@playwright/test';

import type { Span } from '../../../apps/mobile/src/lib/media/time';
import { button, buttonWith, sheet } from './common';

/** They fit the 12 s samples. The fourth is shorter than the shortest pause. */
export const timedPhrases = [
  { content: '猫がいます。', startMs: 400, endMs: 1600 },
  { content: '魚を食べます。', startMs: 2000, endMs: 3300 },
  { content: '水を飲みます。', startMs: 3700, endMs: 5200 },
  { content: '雨です。', startMs: 5600, endMs: 6300 },
  { content: '本を読みます。', startMs: 6900, endMs: 8700 },
  { content: '夜は寝ます。', startMs: 9200, endMs: 11_000 },
];

const EDGE_MS = 80;

/** A stretch of the media's own position, and when it was heard. */
interface Play extends Span {
  began: number;
  ended: number;
  speed: number;
  pitchKept: boolean;
}

declare global {
  interface Window {
    plays: Play[];
  }
}

/** Reads each element as it starts and stops. By the time of its events it may have moved on. */
export function watchPlayback(page: Page): Promise<void> {
  return page.evaluate(() => {
    const { prototype } = HTMLMediaElement;
    const { play, pause } = prototype;
    let start = { startMs: 0, began: 0 };
    window.plays = [];
    prototype.play = function (): Promise<void> {
      start = { startMs: 1000 * this.currentTime, began: performance.now() };
      return play.call(this);
    };
    prototype.pause = function (): void {
      pause.call(this);
      window.plays.push({
        ...start,
        endMs: 1000 * this.currentTime,
        ended: performance.now(),
        speed: this.playbackRate,
        pitchKept: this.preservesPitch,
      });
    };
  });
}

/** Waits for `count` plays to finish, and gives all that have since the last call. */
export async function takePlays(page: Page, count: number): Promise<Play[]> {
  await page.waitForFunction(wanted => window.plays.length >= wanted, count, {
    polling: 100,
  });
  return page.evaluate(() => window.plays.splice(0));
}

export function expectSpans(plays: Span[], spans: Span[]): void {
  expect(plays).toHaveLength(spans.length);
  for (const [at, span] of spans.entries()) {
    for (const edge of ['startMs', 'endMs'] as const) {
      expect(
        Math.abs(plays[at][edge] - span[edge]),
        `${edge} of play ${at + 1}`,
      ).toBeLessThanOrEqual(EDGE_MS);
    }
  }
}

export async function typeRange(
  page: Page,
  start: number,
  end: number,
): Promise<void> {
  await sheet(page).getByRole('textbox', { name: 'Start' }).fill(`${start}`);
  await sheet(page).getByRole('textbox', { name: 'End' }).fill(`${end}`);
}

export async function setRange(
  page: Page,
  start: number,
  end: number,
): Promise<void> {
  await buttonWith(page, /^Phrases \d/).click();
  await typeRange(page, start, end);
  await button(sheet(page), 'Set range').click();
  await expect(sheet(page)).toBeHidden();
}
