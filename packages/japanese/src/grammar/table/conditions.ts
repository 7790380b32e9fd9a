/** If, and even if. */
import {
  anyWord,
  ba,
  isOneOf,
  isQuoting,
  modifier,
  naAdjective,
  negativeVerb,
  noun,
  plain,
  plainVerb,
  presentVerb,
  tara,
  te,
} from '../hosts';
import { leadingTo, wordEnd } from '../pieces';
import {
  before,
  either,
  ending,
  particle,
  type Pattern,
  type Step,
} from '../steps';

/** The word just before is said again, as in 読めば読むほど. */
const repeated: Step = {
  claims: 'none',
  ends({ tokenAt }, at) {
    const token = tokenAt[at];
    return token && token.lemma === tokenAt[at - 1]?.lemma ? [token.end] : [];
  },
};

/** A と that quotes has a verb of saying or thinking close behind it. */
const notQuoting = either(
  before('、|，'),
  leadingTo(token => !isQuoting(token) && !isOneOf('する')(token)),
);

export const conditions: Pattern[] = [
  [
    '〜ば〜ほど',
    'The more, the more.',
    [ba, repeated, 'ほど|程'],
    ['すればするほど'],
  ],
  [
    '〜さえ〜ば',
    'If only, as long as: this one condition is enough.',
    [anyWord, 'さえ', ending('れば')],
  ],
  ['〜としたら', 'Supposing that.', [plain, 'としたら|とすれば|とすると']],
  ['〜としても', 'Even supposing that.', [plain, 'としても|にしても']],
  ['〜ば', 'If: the condition that the rest depends on.', [ba, wordEnd]],
  [
    '〜たら',
    'If, or when. About the past, it leads to something found or unexpected.',
    [tara, wordEnd],
    [anyWord, 'だったら|でしたら'],
  ],
  [
    '〜なら',
    'If that is the case, or if it is this you mean.',
    [either(plain, noun, naAdjective), 'の|ん|', 'なら|ならば'],
  ],
  [
    '〜と (when)',
    'When or whenever this happens, the next thing follows.',
    [either(presentVerb, negativeVerb), particle('と'), wordEnd, notQuoting],
    [noun, 'になると', notQuoting],
  ],
  [
    '〜ても',
    'Even if, even though. With a question word, no matter what, who or how.',
    [te, 'も'],
  ],
  ['〜場合', 'In the case that.', [modifier, '場合', 'に|には|']],
  [
    '〜限り',
    'As long as, or as far as. After ない, unless.',
    [either(plainVerb, ending('ている|ない')), '限り|かぎり'],
  ],
];
