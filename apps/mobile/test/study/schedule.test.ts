/** The review rule and the course of a sitting. */
import { payloadSchemas } from '@surayomi/contract';
import fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';

import { newCard } from '../../src/lib/review/card';
import { answers, daysUntil, schedule } from '../../src/lib/review/schedule';
import { sittingAfter } from '../../src/lib/review/sitting';

const noon = new Date(2027, 0, 8, 12);

describe('the review rule', () => {
  afterEach(() => vi.unstubAllEnvs());

  test('multiplies the interval by the ease on Good, from a minimum of one day', () => {
    let card = newCard;
    const intervals = Array.from({ length: 5 }, () => {
      card = schedule(card, 'good', noon);
      expect(card.status).toBe('learning');
      expect(daysUntil(card.dueAt, +noon)).toBe(card.intervalDays);
      return card.intervalDays;
    });
    expect(intervals).toEqual([1, 3, 8, 20, 50]);
  });

  test('sets the interval to one day on Again, and leaves the ease', () => {
    expect(schedule({ ...newCard, intervalDays: 50 }, 'again', noon)).toEqual({
      status: 'learning',
      intervalDays: 1,
      ease: 2.5,
      dueAt: new Date(2027, 0, 9, 12).toISOString(),
    });
  });

  test('clears the due date on Known', () => {
    const learning = schedule(newCard, 'good', noon);
    expect(schedule(learning, 'known', noon)).toMatchObject({
      status: 'known',
      dueAt: null,
    });
  });

  test('gives a card that can sync after any run of Good', () => {
    let card = newCard;
    for (let turn = 0; turn < 60; turn++) {
      card = schedule(card, 'good', noon);
    }
    expect(
      payloadSchemas.kanji.safeParse({ ...card, char: '猫' }).success,
    ).toBe(true);
  });

  test.each([
    ['a 23-hour day', [2027, 2, 13, 23, 30]],
    ['a 25-hour day', [2027, 10, 7, 0, 30]],
  ])('counts one day across %s', (_, time) => {
    vi.stubEnv('TZ', 'America/New_York');
    const now = new Date(...time);
    const { dueAt } = schedule(newCard, 'good', now);
    expect(new Date(dueAt).getTimezoneOffset()).not.toBe(
      now.getTimezoneOffset(),
    );
    expect(daysUntil(dueAt, +now)).toBe(1);
  });
});

describe('a sitting', () => {
  test('brings a card answered Again back after the others, and keeps that answer', () => {
    expect(sittingAfter(2, ['again']).current).toBe(1);
    expect(sittingAfter(2, ['again', 'good'])).toMatchObject({
      current: 0,
      done: [false, true],
    });
    expect(sittingAfter(2, ['again', 'good', 'again', 'good'])).toEqual({
      current: undefined,
      outcomes: ['again', 'good'],
      done: [true, true],
    });
  });

  test('foresees its next card, and is over exactly when every card is done', () => {
    const presses = fc.array(fc.integer({ min: 0, max: 2 }), { maxLength: 30 });
    const property = fc.property(fc.nat(5), presses, (size, buttons) => {
      const replies = [];
      for (const button of buttons) {
        const { current, next, done } = sittingAfter(size, replies);
        expect(current === undefined).toBe(done.every(Boolean));
        if (current !== undefined) {
          expect(done[current]).toBe(false);
          replies.push(answers[button]);
        }
        if (next !== undefined) {
          expect(sittingAfter(size, replies).current).toBe(next);
        }
      }
    });
    fc.assert(property, { seed: 5 });
  });
});
