/** How chat messages and replies are cut up for showing. */
import { expect, test } from 'vitest';

import { openTestLearner } from '../../../../test/support/testLearner';
import { markMistakes } from '../../src/lib/ai/markedMessage';
import { japaneseOf, replyLines } from '../../src/lib/ai/replyLines';
import { threadTitle } from '../../src/lib/ai/threadTitle';

function mistake(offset: number, original: string) {
  return { offset, original, corrected: 'が', reason: 'Because.' };
}

test('a message is cut at its mistakes, passing over any that do not fit it', () => {
  const fitting = mistake(1, 'を好');
  expect(
    markMistakes('猫を好きです', [
      mistake(2, '好き'),
      fitting,
      mistake(4, 'だ'),
      mistake(99, 'を'),
    ]),
  ).toEqual(['猫', fitting, 'きです']);
});

test('a title is one short line of whole characters', () => {
  expect(threadTitle(' 猫\n\nと犬 ')).toBe('猫 と犬');
  expect(threadTitle('𠮟'.repeat(50))).toBe(`${'𠮟'.repeat(40)}…`);
});

test("a reply's lines are Japanese or English, and only Japanese words can be tapped", async () => {
  const reply = 'iPhoneは高い。\n\nUse 猫 for a cat, 2 times.\nOK';
  const analyser = await (await openTestLearner()).analyser();
  const lines = replyLines(
    reply,
    analyser.analyse(reply).map(token => ({ ...token, status: 'unknown' })),
  );

  expect(
    lines.map(({ language, tokens }) => [
      language,
      tokens
        .map(({ kind, surface }) =>
          kind === 'punctuation' ? surface : `[${surface}]`,
        )
        .join(''),
    ]),
  ).toEqual([
    ['japanese', 'iPhone[は][高い]。'],
    ['english', 'Use [猫] for a cat, 2 times.'],
    ['english', 'OK'],
  ]);
  expect(japaneseOf(lines)).toBe('iPhoneは高い。');
});
