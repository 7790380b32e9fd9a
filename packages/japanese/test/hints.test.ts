/** The author's ruby and the learner's choices overrule the analyser. */
import { describe, expect, test } from 'vitest';
import { analyser, bracketed, cuts, rows, tapped } from './builtAnalyser';

describe('ruby', () => {
  const rubyOn = (marked: string, reading: string) => ({
    ruby: [
      {
        offset: marked.indexOf('['),
        length: bracketed(marked).length,
        reading,
      },
    ],
  });

  test.each(
    rows(`
      [私]は行く わたくし 私 わたくし わたくし
      そんな[風]が好き ふう 風 ふう ふう
      駅へ[行]った おこな 行った おこなった おこなう
      [本気]で言う マジ 本気 まじ ほんき
      振り[返]った けえ 振り返った ふりけえった ふりかえる
      図[書]館で しょ 図書館 としょかん としょかん`),
  )('%s with %s', (marked, ruby, surface, reading, lemmaReading) => {
    expect(tapped(marked, rubyOn(marked, ruby))).toMatchObject({
      surface,
      reading,
      lemmaReading,
    });
  });

  test('is shared out among the words under it', () => {
    const tokens = analyser.analyse(
      '先生自身が',
      rubyOn('[先生自身]が', 'せんせいじしん'),
    );
    expect(tokens.map(token => token.reading)).toEqual([
      'せんせい',
      'じしん',
      'が',
    ]);
  });

  test('makes one token of words that it cannot be shared among', () => {
    const marked = '[魔法書庫]へ';
    expect(tapped(marked, rubyOn(marked, 'ライブラリ'))).toMatchObject({
      surface: '魔法書庫',
      reading: 'らいぶらり',
      kind: 'unmatched',
    });
  });
});

describe('a choice', () => {
  const kane = { surface: '金', lemma: '金', reading: 'かね' };
  const kin = { ...kane, reading: 'きん' };
  const readingsOfGold = (
    phrase: string,
    choices: (typeof kin & { offset: number | null })[],
  ) =>
    analyser
      .analyse(phrase, { choices })
      .filter(token => token.surface === '金')
      .map(token => token.reading);

  test('applies at its spot alone', () => {
    expect(
      readingsOfGold('金がない。金がない。', [{ ...kin, offset: 5 }]),
    ).toEqual(['かね', 'きん']);
  });

  test('applies throughout, except where another was made for the spot', () => {
    const choices = [
      { ...kane, offset: 5 },
      { ...kin, offset: null },
    ];
    expect(readingsOfGold('金がない。金がない。金がない。', choices)).toEqual([
      'きん',
      'かね',
      'きん',
    ]);
  });

  test('made throughout leaves longer words whole', () => {
    expect(
      cuts('金曜日に現金と金を', { choices: [{ ...kin, offset: null }] }),
    ).toBe('金曜日|に|現金|と|金|を');
  });

  test('made throughout joins pieces into a name', () => {
    const name = analyser
      .alternatives('兵十は笑った', 0)
      .find(token => token.surface === '兵十')!;
    const choice = {
      surface: name.surface,
      lemma: name.lemma,
      reading: name.lemmaReading,
      offset: null,
    };
    expect(cuts('それは兵十の家だ', { choices: [choice] })).toBe(
      'それ|は|兵十|の|家|だ',
    );
  });

  test('is ignored once the phrase has changed under it', () => {
    expect(
      analyser.analyse('銀と金', { choices: [{ ...kin, offset: 0 }] }),
    ).toEqual(analyser.analyse('銀と金'));
  });
});

describe('alternatives', () => {
  const offered = (phrase: string, offset: number) =>
    analyser
      .alternatives(phrase, offset)
      .map(token => `${token.surface}:${token.lemma}`);

  test('are the other entries, the likeliest first', () => {
    expect(offered('猫がいる', 2).slice(0, 2)).toEqual([
      'いる:居る',
      'いる:要る',
    ]);
  });

  test('include shorter matches and those that start earlier', () => {
    expect(offered('日本語を話す', 1)).toEqual(
      expect.arrayContaining(['日本語:日本語', '日本:日本', '本:本']),
    );
  });

  test('leave out fragments of the same word', () => {
    expect(
      offered('先生と呼んでいた。', 3).filter(word => word.endsWith(':呼ぶ')),
    ).toEqual(['呼んでいた:呼ぶ']);
  });

  test('are none outside the phrase', () => {
    expect(offered('猫', 1)).toEqual([]);
  });
});
