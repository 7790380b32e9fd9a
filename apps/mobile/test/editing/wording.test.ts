/** Rewording, splitting and merging phrases. */
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { startDraft } from '../../src/lib/editing/draft';
import { tidyDraft } from '../../src/lib/editing/tidy';
import { trailOf } from '../../src/lib/editing/trail';
import {
  mergeWithNext,
  removePhrase,
  rewordPhrase,
  splitPhrase,
} from '../../src/lib/editing/wording';
import { wholeText } from '../../src/lib/reading/wholeText';
import { draftOf, spansOf } from './support';

function readings({ phrases }) {
  return phrases.flatMap(({ content, ruby }) =>
    ruby.map(
      ({ offset, length, reading }) =>
        `${content.slice(offset, offset + length)}:${reading}`,
    ),
  );
}

const annotated = {
  content: '下人が羅生門にいた。',
  ruby: [
    { offset: 0, length: 2, reading: 'げにん' },
    { offset: 3, length: 3, reading: 'らしょうもん' },
  ],
};
const both = ['下人:げにん', '羅生門:らしょうもん'];

describe('rewording', () => {
  test.each([
    ['一人の下人が羅生門にいた。', both],
    ['下人は古い羅生門にいた。', both],
    ['下人羅生門にいた。', both],
    ['下人が羅生門', both],
    ['下人が羅城門にいた。', ['下人:げにん']],
    ['人が羅生門にいた。', ['羅生門:らしょうもん']],
    ['', []],
  ])('to "%s" keeps the readings of untouched words', (typed, kept) => {
    expect(readings(rewordPhrase(draftOf(annotated), 0, typed))).toEqual(kept);
  });

  test('tells apart two kanji that share half a surrogate pair', () => {
    const draft = draftOf({
      content: '𠮟る',
      ruby: [{ offset: 0, length: 2, reading: 'しか' }],
    });
    expect(readings(rewordPhrase(draft, 0, '𠮷を𠮟る'))).toEqual(['𠮟:しか']);
  });

  test('cleans what is typed as a paste is cleaned', () => {
    const draft = rewordPhrase(
      draftOf(annotated),
      0,
      '\ufeff⼈\u200bか\u3099\0\r\nいる',
    );
    expect(draft.phrases[0].content).toBe('人が\nいる');
  });
});

describe('splitting', () => {
  test('shares the span by length, and gives each half its readings', () => {
    const draft = splitPhrase(
      draftOf({ ...annotated, startMs: 1000, endMs: 3000 }),
      0,
      3,
      'new',
    );
    expect(draft.phrases).toMatchObject([
      { id: '0', content: '下人が', startMs: 1000, endMs: 1600 },
      { id: 'new', content: '羅生門にいた。', startMs: 1600, endMs: 3000 },
    ]);
    expect(readings(draft)).toEqual(both);
  });

  test.each([0, 1, 3, 4, 9])(
    'changes nothing at %i, where a half would be blank',
    cursor => {
      const draft = draftOf({ content: ' 猫だ　' });
      expect(splitPhrase(draft, 0, cursor, 'new')).toBe(draft);
    },
  );
});

test.each([
  [
    [1000, 2000],
    [2500, 4000],
    [1000, 4000],
  ],
  [
    [1000, 5000],
    [2000, 3000],
    [1000, 5000],
  ],
  [
    [null, null],
    [2000, 3000],
    [2000, 3000],
  ],
  [
    [null, null],
    [null, null],
    [null, null],
  ],
])('merges the spans %j and %j into %j', (first, second, merged) => {
  const draft = draftOf(
    ...[first, second].map(([startMs, endMs]) => ({ startMs, endMs })),
  );
  expect(spansOf(mergeWithNext(draft, 0))).toEqual([merged]);
});

describe('tidying', () => {
  const prose = draftOf(
    { content: '朝だ。' },
    { lead: '\n　', content: '雨だ。' },
    annotated,
    { content: '夜だ。' },
  );

  test('drops an emptied phrase, and keeps the paragraph that it opened', () => {
    const { phrases } = tidyDraft(rewordPhrase(prose, 1, ' '));
    expect(wholeText(phrases)).toBe('朝だ。\n　下人が羅生門にいた。夜だ。');
  });

  test('does not open the text with the break that followed its first phrase', () => {
    expect(wholeText(removePhrase(prose, 0).phrases)).toMatch(/^雨だ。/);
  });

  test('turns white space around a phrase into leads', () => {
    const typed = rewordPhrase(
      rewordPhrase(prose, 2, `\n${annotated.content}`),
      2,
      `\n${annotated.content}\n\n`,
    );
    const tidied = tidyDraft(typed);
    expect(tidied.phrases.slice(2)).toMatchObject([
      { lead: '\n', ...annotated },
      { lead: '\n\n', content: '夜だ。' },
    ]);
  });
});

describe('any run of splits and merges', () => {
  const word = fc.constantFrom(
    '猫',
    '𠮟',
    '葛\u{e0100}',
    'ｶﾞ',
    '日本語',
    'です',
    '。',
    'a b',
    '上\n下',
  );
  const phrase = fc.record({
    lead: fc.constantFrom('', ' ', '\n', '\n\n　'),
    words: fc.array(word, { minLength: 1, maxLength: 6 }),
  });
  const step = fc.record({
    splits: fc.boolean(),
    index: fc.nat(50),
    cursor: fc.nat(50),
  });

  /** Each word is its own reading, so a reading that has strayed shows. */
  function toPhrase({ lead, words }, index) {
    const ruby = words.map((reading, at) => ({
      offset: words.slice(0, at).join('').length,
      length: reading.length,
      reading,
    }));
    return {
      id: `${index}`,
      lead,
      content: words.join(''),
      ruby,
      startMs: index * 5000,
      endMs: index * 5000 + 4000,
    };
  }

  function take(draft, { splits, index, cursor }, turn) {
    const at = index % draft.phrases.length;
    return splits
      ? splitPhrase(
          draft,
          at,
          cursor % draft.phrases[at].content.length,
          `new ${turn}`,
        )
      : mergeWithNext(draft, at);
  }

  function always(check) {
    const property = fc.property(
      fc.array(phrase, { minLength: 1 }),
      fc.array(step, { minLength: 1, maxLength: 25, size: 'max' }),
      (parts, steps) => {
        const before = parts.map(toPhrase);
        check(before, steps.reduce(take, startDraft(before)));
      },
    );
    fc.assert(property, { seed: 11, numRuns: 300 });
  }

  test('loses no character, and cuts none in two', () => {
    always((before, draft) => {
      expect(wholeText(tidyDraft(draft).phrases)).toBe(wholeText(before));
      draft.phrases.forEach(({ content }) =>
        expect(content).not.toMatch(/^$|^[\sﾞ\u{e0100}]|\s$|\p{Cs}/u),
      );
    });
  });

  test('keeps each reading on its word', () => {
    always((_, draft) =>
      readings(draft).forEach(pair => expect(pair).toMatch(/^(.+):\1$/s)),
    );
  });

  test('keeps the timings in order, from the first start to the last end', () => {
    always((before, draft) => {
      const times = spansOf(draft).flat();
      expect(times).toEqual([...times].sort((a, b) => a - b));
      expect([times[0], times.at(-1)]).toEqual([0, before.at(-1).endMs]);
      expect(spansOf(draft).filter(([start, end]) => start >= end)).toEqual([]);
    });
  });

  test('leaves a trail from every visible character to its new place', () => {
    always((before, draft) => {
      const trail = trailOf(draft);
      for (const { id, content } of before) {
        const landings = [...content.matchAll(/\S/g)].map(({ index }) =>
          trail(id, index),
        );
        expect(landings.map(at => at.phrase.content[at.offset]).join('')).toBe(
          content.replace(/\s/g, ''),
        );
      }
    });
  });
});
