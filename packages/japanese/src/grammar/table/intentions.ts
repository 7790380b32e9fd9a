/** Plans, decisions, experience, ability and change. */
import {
  inForm,
  isOneOf,
  isVerb,
  modifier,
  naAdjective,
  negativeVerb,
  noun,
  pastVerb,
  plainVerb,
  presentVerb,
  volitional,
} from '../hosts';
import { aru, nai, naru, omou, suru } from '../pieces';
import {
  before,
  either,
  ending,
  notBefore,
  whole,
  word,
  type Pattern,
} from '../steps';

const koto = 'こと|事';
const doOrNot = either(presentVerb, negativeVerb);
/** The dictionary lists a few of these as adverbs in their own right. */
const adverbial = whole(
  token =>
    token.surface.endsWith('く') &&
    (token.lastForm === 'adverbial' ||
      isOneOf('大きく 早く 遅く 良く 仲良く')(token)),
  'last',
);

export const intentions: Pattern[] = [
  [
    '〜たことがある',
    'Have done it before. With ない, have never done it.',
    [pastVerb, koto, 'が|は|も|の|', either(aru, nai)],
  ],
  [
    '〜ことはない',
    'There is no need to, or it will never happen.',
    [presentVerb, koto, 'は', nai],
  ],
  ['〜ことがある', 'It sometimes happens that.', [doOrNot, koto, 'が|も', aru]],
  [
    '〜ことができる',
    'Can, is able to.',
    [presentVerb, koto, 'が|は|も|の', word('できる', '出')],
  ],
  [
    '〜ことにする',
    'Decide to. As ことにしている, make it a rule to.',
    [doOrNot, koto, 'に', suru],
  ],
  [
    '〜ことになる',
    'It is decided or turns out that. As ことになっている, it is the rule.',
    [plainVerb, koto, 'に|と', naru],
  ],
  [
    '〜ようになる',
    'Come to: a new ability or habit.',
    [doOrNot, 'ように|様に', naru],
  ],
  [
    '〜ようにする',
    'Make a point of, see to it that.',
    [doOrNot, 'ように|様に', suru],
  ],
  [
    '〜ように言う',
    'Tell or ask someone to do it: a reported request.',
    [
      doOrNot,
      'ように|よう',
      before(
        whole(isOneOf('言う 頼む 伝える 命じる 勧める 注意 説得 忠告 命令')),
      ),
    ],
  ],
  [
    '〜ようとする',
    'Try to, or be just about to.',
    [volitional, 'と|とは|とも', suru],
  ],
  [
    '〜ようと思う',
    'I think I will: an intention.',
    [volitional, 'と|かと', omou],
  ],
  [
    '〜つもり',
    'Intend to. After a past form or a noun, believe or pretend that it is so.',
    [modifier, 'つもり|積もり|積り'],
  ],
  ['〜予定', 'Be scheduled to.', [presentVerb, '予定']],
  [
    '〜ませんか',
    "Won't you: a polite invitation, or a polite negative question.",
    [
      before(whole(token => isVerb(token) && !isOneOf('ある')(token))),
      ending('ません'),
      'か',
    ],
  ],
  [
    '〜ましょうか',
    'Shall I, shall we: an offer or a suggestion.',
    [ending('ましょう'), 'か'],
  ],
  [
    '〜なくなる',
    'No longer: it stops being so.',
    [
      whole(
        token =>
          token.forms.includes('negative') && token.surface.endsWith('なく'),
        'last',
      ),
      naru,
    ],
  ],
  [
    '〜くなる・〜になる',
    'Become: an い-adjective takes く, and a noun or a な-adjective takes に.',
    [adverbial, naru],
    [either(noun, naAdjective), 'に', naru],
  ],
  [
    '〜くする・〜にする',
    'Make something so. After a noun, にする also means to choose it.',
    [adverbial, suru],
    [either(noun, naAdjective), 'に', suru],
  ],
  [
    '〜がほしい',
    'Want a thing. What is wanted takes が.',
    [noun, 'が', notBefore(inForm('showing')), word('ほしい', '欲')],
  ],
  ['〜ふりをする', 'Pretend to.', [modifier, 'ふり|振り|フリ', 'を|', suru]],
];
