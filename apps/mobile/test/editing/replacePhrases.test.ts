/** Storing only what differs between two lists of phrases. */
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { openTestLearner } from '../../../../test/support/testLearner';
import { readPhrases, replacePhrases } from '../../src/db/texts/phrases';
import { draftOf } from './support';

const changes = [
  {},
  {},
  {},
  { content: '"𠮟"\\\n' },
  { startMs: 0, endMs: 900 },
  { ruby: [{ offset: 0, length: 1, reading: 'ねこ' }] },
];
const version = fc
  .uniqueArray(
    fc.tuple(fc.constantFrom(...'abcdef'), fc.constantFrom(...changes)),
    { selector: ([id]) => id },
  )
  .map(
    parts =>
      draftOf(...parts.map(([id, change]) => ({ id, ...change }))).phrases,
  );

test('stores any version over any other, in order and without gaps', async () => {
  const { database, addText } = await openTestLearner();
  const other = await addText('別', '雨だ。雪だ。風だ。');
  const property = fc.asyncProperty(version, version, (...versions) =>
    database.write(async ({ db }) => {
      for (const phrases of versions) {
        await replacePhrases(
          db,
          'text',
          await readPhrases(db, 'text'),
          phrases,
        );
        const indexes = await db.values(
          sql`select phrase_index from phrases where text_id = 'text' order by 1`,
        );
        expect(indexes.flat()).toEqual([...phrases.keys()]);
        expect(await readPhrases(db, 'text')).toEqual(phrases);
      }
    }),
  );
  await fc.assert(property, { seed: 11, numRuns: 60 });
  expect(await database.read(db => readPhrases(db, other.id))).toEqual(
    other.phrases,
  );
});
