/** What joins straight on to the stem of a verb or an adjective. */
import {
  adjectiveStem,
  isA,
  isOneOf,
  naAdjective,
  noun,
  verbStem,
  volitional,
} from '../hosts';
import { aru, nai, negative, wordEnd } from '../pieces';
import {
  before,
  either,
  ending,
  notBefore,
  whole,
  word,
  type Pattern,
  type Shape,
  type Step,
} from '../steps';

const anyStem = either(verbStem, adjectiveStem, naAdjective);
const stemInWord = ending(
  [...'いきぎしじちびみりえけげせねべめれ見'].join('|'),
);
const hasOwnMeaning = whole(
  isOneOf('通り過ぎる 行き過ぎる ありがたい みにくい'),
);
const travel = whole(
  isOneOf('行く 来る 帰る 戻る 出かける 出掛ける 参る いらっしゃる'),
);

/** A dictionary lists the commonest of these whole: 食べ過ぎる, 分かりやすい. */
function compound(stem: Step, reading: string, kanji: string): Shape[] {
  const second = word(reading, kanji);
  return [
    [stem, second],
    [
      notBefore(hasOwnMeaning),
      stemInWord,
      notBefore(wordEnd),
      before(`${reading[0]}|${kanji}`),
      second,
    ],
  ];
}

export const afterStem: Pattern[] = [
  [
    '〜たがる',
    'Shows signs of wanting to: たい, said of someone else.',
    [
      whole(
        token =>
          token.forms.includes('desire') && token.forms.includes('showing'),
      ),
    ],
  ],
  [
    '〜たい',
    'Want to. It conjugates like an い-adjective.',
    [
      whole(
        token =>
          token.forms.includes('desire') && !token.forms.includes('showing'),
      ),
    ],
    [
      whole(
        token => isA('iAdjective')(token) && token.lemmaReading === 'したい',
      ),
    ],
  ],
  [
    '〜に行く',
    'Go or come in order to do something.',
    [verbStem, 'に', travel],
    [stemInWord, 'に', either(word('いく', '行'), word('くる', '来'))],
  ],
  [
    '〜ながら',
    'While: one person does two things at once. It can also mean "even though".',
    [verbStem, 'ながら'],
  ],
  ['〜つつある', 'Is gradually happening. Formal.', [verbStem, 'つつ', aru]],
  ['〜つつ', 'While, or even though: a written ながら.', [verbStem, 'つつ']],
  [
    '〜すぎる',
    'Too much, more than is good.',
    ...compound(anyStem, 'すぎる', '過'),
  ],
  [
    '〜やすい',
    'Easy to do, or likely to happen.',
    ...compound(verbStem, 'やすい', '易'),
  ],
  [
    '〜にくい・〜づらい',
    'Hard to do.',
    ...compound(verbStem, 'にくい', '難'),
    ...compound(verbStem, 'づらい', '辛'),
  ],
  [
    '〜がたい',
    'Almost impossible to bring oneself to do.',
    ...compound(verbStem, 'がたい', '難'),
  ],
  ['〜始める', 'Begin to.', ...compound(verbStem, 'はじめる', '始')],
  ['〜続ける', 'Keep on doing.', ...compound(verbStem, 'つづける', '続')],
  [
    '〜終わる',
    'Finish doing.',
    ...compound(verbStem, 'おわる', '終'),
    ...compound(verbStem, 'おえる', '終'),
  ],
  [
    '〜かねない',
    'Might well: said of something bad.',
    [verbStem, either(negative('かね'), negative('兼ね'))],
  ],
  [
    '〜かねる',
    'Be unable to: a polite way to refuse or hesitate.',
    [verbStem, word('かねる', '兼')],
  ],
  [
    '〜がち',
    'Tends to, more often than one would like.',
    [either(verbStem, noun), 'がち', 'な|'],
  ],
  [
    '〜っぱなし',
    'Left that way, or going on without a break.',
    [ending('っぱなし|っ放し')],
  ],
  [
    '〜ようがない',
    'There is no way to do it.',
    [verbStem, 'ようが|ようも', nai],
    [volitional, 'が|も', nai],
  ],
];
