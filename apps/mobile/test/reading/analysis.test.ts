/** Turning stored phrases into tokens. */
import { describe, expect, test } from 'vitest';

import { openTestLearner } from '../../../../test/support/testLearner';
import { writeMeta } from '../../src/db/meta';
import { tokens } from '../../src/db/schema/analysis';
import { readPhraseRange } from '../../src/db/texts/shownPhrases';
import { markStale, readStalePhrases } from '../../src/db/texts/staleness';
import { readTextSummary } from '../../src/db/texts/textSummaries';
import { storeTokens } from '../../src/db/texts/tokens';
import { chooseWord } from '../../src/db/texts/wordChoices';
import { setWordStatus } from '../../src/db/words/vocab';

async function open(body) {
  const learner = await openTestLearner();
  const text = await learner.addText('題', body);
  const shown = () =>
    learner.database.read(db => readPhraseRange(db, text.id, 0, 99));
  return {
    ...learner,
    text,
    shown,
    summary: () => learner.database.read(db => readTextSummary(db, text.id)),
    readingsOf: async surface =>
      (await shown())
        .flatMap(phrase => phrase.tokens)
        .filter(token => token.surface === surface)
        .map(token => token.reading),
  };
}

describe('analysis', () => {
  test('leaves particles, numerals and punctuation out of comprehension', async () => {
    const { database, summary } = await open('猫が魚を食べる。123、猫。');
    expect(await summary()).toMatchObject({
      wordCount: 4,
      uniqueWords: 3,
      comprehension: 0,
    });
    await database.write(tx =>
      setWordStatus(tx, [{ lemma: '猫', reading: 'ねこ' }], 'known'),
    );
    await database.write(tx =>
      setWordStatus(tx, [{ lemma: '魚', reading: 'さかな' }], 'learning'),
    );
    expect((await summary()).comprehension).toBe(50);
  });

  test('gives a text without words no figure', async () => {
    const { summary } = await open('……。');
    expect((await summary()).comprehension).toBeNull();
  });

  test('analyses stored texts again after a new analyser, and statuses hold', async () => {
    const { database, analysis, shown } = await open('猫が魚を食べる。');
    await database.write(tx =>
      setWordStatus(tx, [{ lemma: '猫', reading: 'ねこ' }], 'known'),
    );
    const before = await shown();
    await database.write(async ({ db }) => {
      await db.update(tokens).set({ reading: 'まちがい' });
      await writeMeta(db, 'analyserVersion', 'older');
    });

    await analysis.keepUp();
    expect(await shown()).toEqual(before);
    expect(before[0].tokens[0].status).toBe('known');
  });

  test('drops tokens made from a phrase that has changed since', async () => {
    const { database, text, summary } = await open('猫がいる。');
    await database.write(({ db }) => markStale(db));
    const [stale] = await database.read(db =>
      readStalePhrases(db, text.id, 100),
    );
    await database.write(({ db }) => markStale(db));
    await database.write(({ db }) =>
      storeTokens(db, text.id, [{ ...stale, tokens: [] }]),
    );
    expect(await summary()).toMatchObject({ staleCount: 1, wordCount: 2 });
  });

  test('reports progress, and stops early when cancelled', async () => {
    const { database, analysis, text, summary } = await open(
      '猫が静かに魚を食べている。'.repeat(2000),
    );
    await database.write(({ db }) => markStale(db));
    const cancel = new AbortController();
    await analysis.analyseText(text.id, {
      signal: cancel.signal,
      onProgress: () => cancel.abort(),
    });
    expect((await summary()).staleCount).toBeGreaterThan(0);

    const shares = [];
    await analysis.analyseText(text.id, {
      onProgress: share => shares.push(share),
    });
    expect(shares.length).toBeGreaterThan(1);
    expect(shares.at(-1)).toBe(1);
  });
});

describe('a word choice', () => {
  const choice = (text, index, reading) => ({
    textId: text.id,
    phraseId: text.phrases[index].id,
    offset: 0,
    surface: '市場',
    lemma: '市場',
    reading,
  });

  test('applies here or throughout, the later choice winning', async () => {
    const { database, analysis, text, readingsOf } =
      await open('市場へ行く。市場が開く。');
    async function choose(index, reading, throughout) {
      await database.write(tx =>
        chooseWord(tx, choice(text, index, reading), throughout),
      );
      await analysis.analyseText(text.id);
      return readingsOf('市場');
    }
    expect(await choose(0, 'しじょう', true)).toEqual(['しじょう', 'しじょう']);
    expect(await choose(1, 'いちば', false)).toEqual(['しじょう', 'いちば']);
    expect(await choose(0, 'しじょう', true)).toEqual(['しじょう', 'しじょう']);
  });

  test.each(['いちば', 'しじょう'])(
    'of %s follows its word through an edit',
    async reading => {
      const { database, analysis, text, readingsOf } =
        await open('市場へ行く。');
      const phrases = [{ ...text.phrases[0], content: '明日は市場へ行く。' }];
      await database.write(async tx => {
        await chooseWord(tx, choice(text, 0, reading), false);
        await tx.save('phrases', [{ rowId: text.id, payload: { phrases } }]);
      });
      await analysis.analyseText(text.id);
      expect(await readingsOf('市場')).toEqual([reading]);
    },
  );
});
