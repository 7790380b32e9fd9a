/** The counts that are kept in step, against counting afresh. */
import { kanjiIn } from '@surayomi/japanese';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { openTestLearner } from '../../../../test/support/testLearner';
import { readPhrases } from '../../src/db/texts/phrases';
import { setWordStatus } from '../../src/db/words/vocab';
import { wordName } from '../../src/lib/ids';
import { wordOf } from '../../src/lib/reading/shownToken';

const sentences = [
  '猫が魚を食べる。',
  '猫は猫だ。',
  '犬も魚を食べた。',
  '本を読みます。',
  '……！',
  '𠮟られた犬。',
];
const marked = [
  { lemma: '猫', reading: 'ねこ' },
  { lemma: '魚', reading: 'さかな' },
  { lemma: '食べる', reading: 'たべる' },
];

const phraseList = fc.uniqueArray(
  fc.record({
    id: fc.constantFrom('p', 'q', 'r', 's'),
    content: fc.constantFrom(...sentences),
  }),
  { selector: phrase => phrase.id },
);
const act = fc.oneof(
  fc.record({
    textId: fc.constantFrom('one', 'two'),
    phrases: phraseList,
    analyse: fc.boolean(),
  }),
  fc.record({
    words: fc.subarray(marked),
    status: fc.constantFrom('unknown', 'learning', 'known'),
    undo: fc.boolean(),
  }),
);

function tally(items) {
  const counts = new Map();
  items.forEach(item => counts.set(item, (counts.get(item) ?? 0) + 1));
  return counts;
}

test('keeps every count equal to a fresh count, whatever is edited, deleted, marked or undone', async () => {
  const property = fc.asyncProperty(
    fc.array(act, { minLength: 4, maxLength: 14 }),
    async acts => {
      const { database, analysis, analyser } = await openTestLearner();
      const library = new Map();
      const statuses = new Map();

      for (const { textId, phrases, analyse, words, status, undo } of acts) {
        if (textId) {
          const whole = phrases.map(phrase => ({
            ...phrase,
            lead: '',
            startMs: null,
            endMs: null,
            ruby: [],
          }));
          library.set(textId, whole);
          await database.write(tx =>
            tx.save('phrases', [
              {
                rowId: textId,
                payload: whole.length ? { phrases: whole } : null,
              },
            ]),
          );
          if (analyse) {
            await analysis.analyseText(textId);
          }
        } else {
          const back = await database.write(tx =>
            setWordStatus(tx, words, status),
          );
          if (undo) {
            await database.write(tx => tx.save('vocab', back));
          } else {
            words.forEach(word => statuses.set(wordName(word), status));
          }
        }
      }
      await analysis.keepUp();

      const japanese = await analyser();
      const rows = query => database.read(db => db.values(query));
      const wordsOf = phrases =>
        phrases.flatMap(({ content }) =>
          japanese
            .analyse(content)
            .filter(token => token.counted)
            .map(token => wordName(wordOf(token))),
        );
      const kanjiOf = phrases =>
        phrases.flatMap(({ content }) => kanjiIn(content));

      for (const [textId, phrases] of library) {
        const names = wordsOf(phrases);
        const having = status =>
          names.filter(name => statuses.get(name) === status).length;
        const stats = [
          phrases.length,
          0,
          names.length,
          having('known'),
          having('learning'),
          tally(names).size,
          tally(kanjiOf(phrases)).size,
        ];
        expect(await database.read(db => readPhrases(db, textId))).toEqual(
          phrases,
        );
        expect(
          await rows(sql`select phrase_count, stale_count, word_count, known_count, learning_count, unique_words, unique_kanji
          from text_stats where text_id = ${textId}`),
        ).toEqual(phrases.length ? [stats] : []);
        expect(
          new Map(
            await rows(
              sql`select lemma || char(9) || reading, count from text_words join words on key = word_key where text_id = ${textId}`,
            ),
          ),
        ).toEqual(tally(names));
      }
      const everything = [...library.values()].flat();
      expect(
        new Map(
          await rows(
            sql`select lemma || char(9) || reading, seen_count from words where seen_count`,
          ),
        ),
      ).toEqual(tally(wordsOf(everything)));
      expect(
        new Map(
          await rows(sql`select char, seen_count from kanji where seen_count`),
        ),
      ).toEqual(tally(kanjiOf(everything)));
    },
  );
  await fc.assert(property, { seed: 2027, numRuns: 40 });
});
