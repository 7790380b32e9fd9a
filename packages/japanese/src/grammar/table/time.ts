/** When one thing happens, measured against another. */
import {
  inForm,
  modifier,
  noun,
  pastVerb,
  plain,
  plainVerb,
  presentVerb,
  te,
  verbStem,
} from '../hosts';
import { copula } from '../pieces';
import {
  before,
  either,
  ending,
  notBefore,
  whole,
  type Pattern,
} from '../steps';

const tokoro = 'ところ|所|とこ';
const ongoing = whole(token => token.lastForm === 'progressive');

export const time: Pattern[] = [
  ['〜てから', 'After doing, or ever since.', [te, 'から']],
  ['〜て以来', 'Ever since.', [te, '以来']],
  [
    '〜てはじめて',
    'Not until: only after this did it happen.',
    [te, 'はじめて|初めて|始めて'],
  ],
  [
    '〜前に',
    'Before doing. The verb stays in the dictionary form, even about the past.',
    [presentVerb, '前に|まえに'],
  ],
  [
    '〜たあとで',
    'After doing. The verb takes た, even about the future.',
    [pastVerb, 'あと|後', 'で|に|'],
  ],
  [
    '〜とき',
    'When, at the time that.',
    [
      modifier,
      before(whole(token => token.reading.startsWith('とき'))),
      'とき|時',
      'に|には|',
    ],
  ],
  [
    '〜間',
    'All the while that. With に, at some point during it.',
    [
      plainVerb,
      before(whole(token => token.reading.startsWith('あいだ'))),
      '間|あいだ',
      'に|',
    ],
  ],
  [
    '〜ないうちに',
    'Before it happens, while there is still time.',
    [ending('ない'), 'うちに|内に'],
  ],
  [
    '〜うちに',
    'While it is still so, or in the course of it.',
    [plain, 'うちに|内に'],
  ],
  [
    '〜たばかり',
    'Have only just done it.',
    [pastVerb, 'ばかり|ばっかり', notBefore('に|か|でなく|ではな')],
  ],
  [
    '〜たところだ',
    'Have just this moment done it.',
    [pastVerb, tokoro, copula],
  ],
  [
    '〜ているところだ',
    'Be in the middle of doing it.',
    [ongoing, tokoro, copula],
  ],
  [
    '〜るところだ',
    'Be about to. With だった, it very nearly happened.',
    [presentVerb, tokoro, copula],
  ],
  [
    '〜たとたん',
    'The instant that this happened, something unexpected did.',
    [pastVerb, 'とたん|途端', 'に|'],
  ],
  ['〜たびに', 'Every time that.', [modifier, 'たびに|度に|たび']],
  ['〜最中', 'Right in the middle of.', [modifier, '最中', 'に|']],
  ['〜ついでに', 'While one is at it.', [modifier, 'ついでに']],
  ['〜次第', 'As soon as. Formal.', [verbStem, '次第|しだい']],
  [
    '〜まま',
    'Just as it is, with nothing changed.',
    [modifier, 'まま|儘', 'に|で|'],
  ],
  [
    '〜までに',
    'By: a deadline, where まで alone is "until".',
    [either(noun, presentVerb), 'までに'],
  ],
  [
    '〜たり〜たりする',
    'Do things such as these: examples of actions, or actions in turn.',
    [inForm('listing')],
  ],
];
