/** What the reader shows at once when a word is marked. */
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { openTestLearner } from '../../../../test/support/testLearner';
import { readPhraseRange } from '../../src/db/texts/shownPhrases';
import { readTextSummary } from '../../src/db/texts/textSummaries';
import { readStanding, setWordStatus } from '../../src/db/words/vocab';
import { recoloured, recounted } from '../../src/lib/reading/marking';
import { wordOf } from '../../src/lib/reading/shownToken';

test('the colours and figure foreseen are those that the database then gives', async () => {
  const { database, addText } = await openTestLearner();
  const { id } = await addText(
    '題',
    '猫が魚を食べた。ねこは3匹も食べない。橋で箸を使う。',
  );
  await addText('別', '猫と猫と猫。');
  const look = () =>
    database.read(async db => ({
      phrases: await readPhraseRange(db, id, 0, 9),
      text: await readTextSummary(db, id),
    }));
  const words = (await look()).phrases
    .flatMap(phrase => phrase.tokens)
    .filter(token => token.counted)
    .map(wordOf);

  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...words),
      fc.constantFrom('unknown', 'learning', 'known'),
      async (word, to) => {
        const before = await look();
        const { status: from, count } = await database.read(db =>
          readStanding(db, word, id),
        );
        await database.write(tx => setWordStatus(tx, [word], to));
        const after = await look();

        expect(
          before.phrases.map(phrase => recoloured(phrase, word, to)),
        ).toEqual(after.phrases);
        expect(recounted(before.text, { from, to, count }).comprehension).toBe(
          after.text.comprehension,
        );
      },
    ),
    { seed: 1, numRuns: 60 },
  );
});
