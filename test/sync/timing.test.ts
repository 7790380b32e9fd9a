/** When sync runs by itself. */
import { afterEach, expect, test, vi } from 'vitest';

import { AFTER_EDIT_MS, IDLE_MS } from '../../apps/mobile/src/sync/timing';
import { openFakeLearner } from './fakeLearner';
import { word } from './support';

const pass = vi.advanceTimersByTimeAsync;
afterEach(() => vi.useRealTimers());

async function launch() {
  const learner = await openFakeLearner();
  const [pull, push] = [
    vi.spyOn(learner.api, 'pull'),
    vi.spyOn(learner.api, 'push'),
  ];
  vi.useFakeTimers();
  learner.sync.start();
  await pass(0);
  const mark = (lemma: string) =>
    learner.database.write(tx => tx.save('vocab', [word(lemma, 'known')]));
  return { ...learner, pull, push, mark };
}

test('it syncs at launch, and then only now and then', async () => {
  const { pull, sync } = await launch();
  expect(sync.status()).toMatchObject({ hasSynced: true, running: false });
  await pass(IDLE_MS - 1);
  expect(pull).toHaveBeenCalledTimes(1);
  await pass(1);
  expect(pull).toHaveBeenCalledTimes(2);
});

test('a run of edits goes in one push, and does not put it off', async () => {
  const { push, mark } = await launch();
  for (const lemma of ['猫', '犬', '鳥']) {
    await mark(lemma);
    await pass(AFTER_EDIT_MS / 3);
  }
  expect(push.mock.calls.map(([rows]) => rows.length)).toEqual([3]);
});

test('edits wait for work that may take them back, even if it fails', async () => {
  const { push, mark, sync } = await launch();
  const work = sync.holdDuring(async () => {
    await mark('猫');
    sync.nudge();
    await pass(5 * AFTER_EDIT_MS);
    throw new Error('The disk is full');
  });
  await expect(work).rejects.toThrow('The disk is full');
  expect(push).not.toHaveBeenCalled();
  await pass(AFTER_EDIT_MS);
  expect(push).toHaveBeenCalledTimes(1);
});

test('an edit made during a round gets a round of its own', async () => {
  const { push, mark, api } = await launch();
  api.trouble.delayMs = 100;
  await mark('猫');
  await pass(AFTER_EDIT_MS + 150);
  await mark('犬');
  await pass(AFTER_EDIT_MS + 300);
  expect(push).toHaveBeenCalledTimes(2);
});

test('failures back off whatever is edited, and sync recovers by itself', async () => {
  const { pull, push, mark, api, sync } = await launch();
  api.trouble.failWith = 'unavailable';
  for (let second = 0; second < 120; second++) {
    await mark('猫');
    await pass(1000);
  }
  expect(pull.mock.calls.length).toBeGreaterThan(5);
  expect(pull.mock.calls.length).toBeLessThan(10);
  expect(sync.status().problem).toBe('unavailable');

  api.trouble.failWith = null;
  await pass(IDLE_MS);
  expect(push).toHaveBeenCalledTimes(1);
  expect(sync.status().problem).toBeNull();
});

test('offline it calls nobody, and on reconnecting it syncs at once', async () => {
  const { pull, push, mark, setOnline } = await launch();
  setOnline(false);
  await mark('猫');
  await pass(3 * IDLE_MS);
  expect(pull).toHaveBeenCalledTimes(1);
  setOnline(true);
  await pass(0);
  expect(push).toHaveBeenCalledTimes(1);
});

test('closing cuts a slow round short, and leaves no timer', async () => {
  const { push, mark, api, close } = await launch();
  api.trouble.delayMs = 60_000;
  await mark('猫');
  await pass(AFTER_EDIT_MS);
  await close();
  expect(push).not.toHaveBeenCalled();
  expect(vi.getTimerCount()).toBe(0);
});
