/** What is heard, and when, as the player follows a plan. */
import fc from 'fast-check';
import { beforeEach, expect, test, vi } from 'vitest';

import { steadyClock } from '../../src/lib/async/clock';
import { createSlicedDeck } from '../../src/lib/media/mp3/slicedDeck';
import { shareSession } from '../../src/lib/media/shareSession';
import { createPlayer } from '../../src/lib/training/player';
import { fakeDeck } from './support';

beforeEach(() => {
  vi.useFakeTimers();
  return () => vi.useRealTimers();
});

const cues = [
  { index: 2, startMs: 5000, endMs: 7000 },
  { index: 4, startMs: 9000, endMs: 9500 },
];
const plain = { cues, repeat: 1, pauseAfterPhrase: false, loop: false };

function playerOn(deck, session = { hold: async () => {} }) {
  const player = createPlayer(session, steadyClock);
  player.attach(deck);
  return player;
}

test('only the chosen spans play, each repeated and followed by its pause, at any speed', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(fc.nat(500_000), fc.integer({ min: 500, max: 3000 })), {
        minLength: 1,
        maxLength: 3,
      }),
      fc.integer({ min: 1, max: 3 }),
      fc.constantFrom(0.5, 1, 1.5),
      fc.boolean(),
      async (spans, repeat, speed, pauseAfterPhrase) => {
        const chosen = spans.map(([startMs, length], index) => ({
          index,
          startMs,
          endMs: startMs + length,
        }));
        const { deck, heard } = fakeDeck();
        const player = playerOn(deck);
        player.setSpeed(speed);
        const ending = player
          .play(chosen[0], () => ({
            cues: chosen,
            repeat,
            pauseAfterPhrase,
            loop: false,
          }))
          .then(() => performance.now());
        await vi.runAllTimersAsync();
        const endedAt = await ending;

        const expected = chosen.flatMap(cue => Array(repeat).fill(cue));
        expect(heard.map(play => play.from)).toEqual(
          expected.map(cue => cue.startMs),
        );
        expected.forEach(({ startMs, endMs }, at) => {
          const silence = (heard[at + 1]?.began ?? endedAt) - heard[at].ended;
          const pause = pauseAfterPhrase ? Math.max(1000, endMs - startMs) : 0;
          expect(Math.abs(heard[at].to - endMs)).toBeLessThanOrEqual(20);
          expect(silence).toBeGreaterThanOrEqual(pause);
          expect(silence).toBeLessThan(pause + 100);
        });
      },
    ),
    { seed: 7, numRuns: 30 },
  ));

test('a loop goes round the range until it is switched off', async () => {
  const { deck, heard } = fakeDeck();
  let loop = true;
  const playing = playerOn(deck).play(cues[1], () => ({ ...plain, loop }));
  await vi.advanceTimersByTimeAsync(4000);
  loop = false;
  await vi.runAllTimersAsync();

  expect(await playing).toBe(true);
  expect(heard.map(play => play.from)).toEqual([9000, 5000, 9000, 5000, 9000]);
});

test('a change of speed in mid-phrase still stops at its end', async () => {
  const { deck, heard } = fakeDeck();
  const player = playerOn(deck);
  player.playOnce(cues[0]);
  await vi.advanceTimersByTimeAsync(1900);
  player.setSpeed(0.5);
  await vi.runAllTimersAsync();

  expect(Math.abs(heard[0].to - 7000)).toBeLessThanOrEqual(20);
});

test.each([
  ['seeking', 10, 0],
  ['playing', 1000, 1],
  ['pausing', 3000, 1],
])(
  'nothing more is heard after a stop while %s',
  async (_stage, afterMs, plays) => {
    const { deck, heard } = fakeDeck();
    const player = playerOn(deck);
    const playing = player.play(cues[0], () => ({
      ...plain,
      pauseAfterPhrase: true,
    }));
    await vi.advanceTimersByTimeAsync(afterMs);
    player.stop();
    const before = structuredClone(heard);
    await vi.runAllTimersAsync();

    expect(await playing).toBe(false);
    expect(heard).toHaveLength(plays);
    expect(heard).toEqual(before);
  },
);

test('of several quick requests only the last plays, in one sound session', async () => {
  const log = [];
  const hold = shareSession({
    begin: async use => log.push(use),
    end: async () => log.push('end'),
  });
  const { deck, heard } = fakeDeck();
  const player = playerOn(deck, { hold });
  for (const cue of [cues[1], cues[0], cues[1]]) {
    player.playOnce(cue);
    await vi.advanceTimersByTimeAsync(5);
  }
  await vi.runAllTimersAsync();

  expect(heard.map(play => play.from)).toEqual([9000]);
  expect(log).toEqual(['playback', 'end']);
});

test('a phrase is cut short by the end of the media, and one beyond it stops even a loop', async () => {
  const { deck, heard } = fakeDeck({ durationMs: 6000 });
  const player = playerOn(deck);
  player.play(cues[0], () => ({ ...plain, loop: true }));
  await vi.runAllTimersAsync();

  expect(heard).toMatchObject([{ from: 5000, to: 6000 }]);
  expect(player.state()).toEqual({ step: null, failure: 'pastEnd' });
});

test('a file that will not open is a failure', async () => {
  const player = playerOn({
    ...fakeDeck().deck,
    durationMs: () => Promise.reject(new Error('Bad file')),
  });

  expect(await player.playOnce(cues[0])).toBe(false);
  expect(player.state().failure).toBe('failed');
});

function slicedPlayer(durationMs) {
  const { deck, heard, media } = fakeDeck();
  const slices = [];
  const sliced = createSlicedDeck(deck, {
    durationMs: async () => durationMs,
    async cut({ startMs, endMs }) {
      slices.push({
        startMs: startMs - 1000,
        endMs: Math.min(endMs, durationMs),
      });
      return slices.at(-1);
    },
    async load() {
      media.durationMs = slices.at(-1).endMs - slices.at(-1).startMs;
    },
  });
  return { player: playerOn(sliced), heard, slices };
}

test('repeats at the end of a two-hour MP3 share one short slice', async () => {
  const { player, heard, slices } = slicedPlayer(7_200_000);
  const cue = { index: 0, startMs: 7_190_000, endMs: 7_192_000 };
  player.play(cue, () => ({ ...plain, cues: [cue], repeat: 3 }));
  await vi.runAllTimersAsync();

  expect(slices).toEqual([{ startMs: 7_189_000, endMs: 7_200_000 }]);
  expect(heard).toMatchObject(
    Array(3).fill({ from: 1000, to: expect.closeTo(3000, -2) }),
  );
});

test('playing on through an MP3 goes from slice to slice, leaving nothing out', async () => {
  const { player, heard, slices } = slicedPlayer(200_000);
  const playing = player.playOnce({ startMs: 10_000, endMs: Infinity });
  await vi.advanceTimersByTimeAsync(200_000);

  expect(await playing).toBe(true);
  expect(
    heard.map(({ from, to }, at) =>
      [from, to].map(ms => ms + slices[at].startMs),
    ),
  ).toEqual([
    [10_000, 190_000],
    [190_000, 200_000],
  ]);
});
