/**
 * Three phones edit one account at random, on wrong clocks and a bad
 * connection. SYNC_SEEDS sets how many histories are tried.
 */
import type { SyncRow } from '@surayomi/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { hasErrorCode } from '../../apps/mobile/src/api/apiError';
import { derivedId } from '../../apps/mobile/src/lib/ids';
import { databaseName } from '../../apps/mobile/src/services/learner';
import { row } from '../../dev/seed/rows';
import { author } from '../support/sampleRows';
import {
  beforePush,
  details,
  lostReply,
  note,
  textDeletion,
  unreachable,
  word,
  wording,
  YEARS,
} from './support';
import { Model } from './model';
import { phonesOnServer, settle, type Phone } from './phone';

const seeds = Number(process.env.SYNC_SEEDS ?? 12);
const { openPhones } = phonesOnServer();

interface Turn {
  phone: Phone;
  other: Phone;
  /** Picks one of two rows, so that edits collide often. */
  slot: number;
  /** Different in every turn. */
  serial: number;
}

const noteId = (slot: number) => derivedId('notes', slot);
const textId = (slot: number) => derivedId('texts', slot);

async function ifTextIsThere({ phone, slot }: Turn, rows: SyncRow[]) {
  return textId(slot) in (await phone.rows('texts')) ? rows : [];
}

/** Each gives the rows to save, and does only what the screens would allow. */
const edits: Record<string, (turn: Turn) => Promise<SyncRow[]> | SyncRow[]> = {
  markWord: ({ slot, serial }) => [word(`語${slot}`, 'learning', serial)],
  forgetWord: ({ slot }) => [{ ...word(`語${slot}`, 'known'), payload: null }],
  writeNote: ({ slot, serial }) => [note(noteId(slot), `本文${serial}`)],
  deleteNote: ({ slot }) => [row('notes', null, noteId(slot))],
  async writeText({ phone, slot, serial }) {
    const id = textId(slot);
    const title =
      id in (await phone.rows('texts')) ? [] : [details(id, `題${serial}`)];
    return [...title, wording(id, `文${serial}`)];
  },
  async creditText(turn) {
    const authorIds = Object.keys(await turn.phone.rows('authors')).sort();
    const authorId = authorIds[turn.serial % authorIds.length];
    return ifTextIsThere(turn, [
      details(textId(turn.slot), `題${turn.serial}`, authorId),
    ]);
  },
  deleteText: turn => ifTextIsThere(turn, textDeletion(textId(turn.slot))),
  async addAuthor({ phone, slot, serial }) {
    const name = `作者${slot}`;
    const taken = Object.values(await phone.rows('authors')).some(
      one => one.name === name,
    );
    return taken ? [] : [author(name, 0, derivedId('authors', serial))];
  },
  async deleteUnusedAuthors({ phone }) {
    const used = Object.values(await phone.rows('texts')).map(
      text => text.authorId,
    );
    const all = Object.keys(await phone.rows('authors'));
    return all.filter(id => !used.includes(id)).map(id => author(null, 0, id));
  },
};

const skews = [-YEARS, -5000, 5000, 3_600_000, 100 * YEARS];

const events: Record<string, (turn: Turn) => Promise<unknown>> = {
  sync: ({ phone }) => phone.sync(),
  syncBoth: ({ phone, other }) => phone.sync().then(() => other.sync()),
  syncTogether: ({ phone, other }) =>
    phone.sync(beforePush(phone, () => other.sync())),
  dropPull: ({ phone }) => phone.sync({ pull: unreachable }),
  dropPush: ({ phone }) => phone.sync({ push: unreachable }),
  dropReply: ({ phone }) => phone.sync(lostReply(phone)),
  restart: ({ phone }) => phone.restart(),
  setClock: async ({ phone, serial }) =>
    (phone.skew = skews[serial % skews.length]),
};

const history = fc.array(
  fc.record({
    action: fc.oneof(
      fc.constantFrom(...Object.keys(edits)),
      fc.constantFrom(...Object.keys(events)),
      // Writing is lost only where these meet, so they come more often.
      fc.constantFrom('writeNote', 'writeText', 'syncTogether'),
    ),
    at: fc.nat(2),
    slot: fc.nat(1),
    duringPush: fc.nat(7).map(roll => roll === 7),
  }),
  { maxLength: 100, size: 'max' },
);
type Step = typeof history extends fc.Arbitrary<(infer One)[]> ? One : never;

async function play(
  phones: Phone[],
  model: Model,
  { action, at, slot, duringPush }: Step,
  serial: number,
) {
  const phone = phones[at];
  const turn = { phone, other: phones[(at + 1 + slot) % 3], slot, serial };
  const edit = async () => model.save(phone, await edits[action](turn));
  if (action in events) {
    await events[action](turn).catch(
      error => hasErrorCode(error, 'unreachable') || Promise.reject(error),
    );
  } else {
    await (duringPush ? phone.sync(beforePush(phone, edit)) : edit());
  }
}

async function expectWholeLibrary(phone: Phone) {
  const texts = await phone.rows('texts');
  const authors = await phone.rows('authors');
  const names = Object.values(authors).map(({ name }) => name);
  expect(Object.keys(await phone.rows('phrases')).sort()).toEqual(
    Object.keys(texts).sort(),
  );
  expect(names).toEqual([...new Set(names)]);
  for (const { authorId } of Object.values(texts)) {
    expect([null, ...Object.keys(authors)]).toContain(authorId);
  }
}

test(
  'three phones end alike, as last-write-wins expects, with no writing lost',
  { timeout: 120_000 + seeds * 10_000 },
  () =>
    fc.assert(
      fc.asyncProperty(history, async steps => {
        const phones = await openPhones(3);
        const model = new Model(phones);
        for (const [serial, step] of steps.entries()) {
          await play(phones, model, step, serial);
        }
        await settle(phones);

        await model.expectLastWritesOn(phones[0]);
        await model.expectAllWritingOn(phones[0]);
        await expectWholeLibrary(phones[0]);
        const agreed = await phones[0].everything();
        for (const phone of phones) {
          expect(await phone.everything()).toEqual(agreed);
          expect(await phone.waiting()).toBe(0);
          const { device, userId } = phone.learner;
          await device.databases.remove(databaseName(userId));
        }
      }),
      { seed: 1, numRuns: seeds, unbiased: true, endOnFailure: true },
    ),
);
