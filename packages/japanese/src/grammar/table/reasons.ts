/** Cause, purpose and contrast between two clauses. */
import {
  anyWord,
  clause,
  isOneOf,
  modifier,
  naAdjective,
  noun,
  plain,
  plainVerb,
  presentVerb,
  without,
} from '../hosts';
import { good, leadingTo, wordEnd } from '../pieces';
import {
  before,
  either,
  ending,
  notBefore,
  opening,
  particle,
  whole,
  type Pattern,
} from '../steps';

const beforeNo = either(
  clause,
  whole(token => token.surface.endsWith('な')),
  'な',
);
const useful = whole(
  isOneOf(
    '使う 掛かる かかる 必要 便利 役立つ 役に立つ 十分 気づく 気付く 気がつく 苦労 忙しい',
  ),
);

export const reasons: Pattern[] = [
  [
    '〜からといって',
    'Just because this is so, the rest does not follow.',
    [either(clause, opening('だ')), 'からといって|からと言って|からって'],
  ],
  [
    '〜からには',
    'Now that it is so, one must see it through.',
    [plainVerb, 'からには|以上は'],
    [plainVerb, '以上', before('、')],
  ],
  [
    '〜から (because)',
    'Because: the reason comes first, and から closes it.',
    [clause, 'から'],
    [either(noun, naAdjective, 'の|ん'), 'だから|ですから'],
  ],
  [
    '〜ので',
    'Because, since: softer and more matter-of-fact than から.',
    [beforeNo, 'ので', wordEnd, notBefore('は|も|ある|あっ|あり|あろ|ござ')],
  ],
  [
    '〜のに (for)',
    'For doing, in doing: の makes the verb a noun, and に marks it.',
    [presentVerb, 'のに', before(useful)],
    [presentVerb, 'のに', leadingTo(isOneOf('かかる 使う 要る 要する 費やす'))],
  ],
  [
    '〜のに',
    'Even though: the result is a surprise or a disappointment.',
    [beforeNo, 'のに', wordEnd, notBefore('は|も', useful)],
  ],
  [
    '〜ために',
    'In order to, or for the sake of. After a state or a past form, because of.',
    [modifier, 'ため|為', 'に|には|'],
  ],
  ['〜おかげで', 'Thanks to.', [modifier, 'おかげ|お陰|お蔭|御蔭', 'で|']],
  [
    '〜せいで',
    'Because of: it puts the blame there.',
    [modifier, 'せい|所為', 'で|か|'],
  ],
  [
    '〜けど',
    'But, though. Left hanging at the end, it softens what was said.',
    [clause, 'けど|けども|けれど|けれども'],
    [either(noun, naAdjective), 'だけど'],
  ],
  [
    '〜が (but)',
    'But. It can also just lead in to the point, with no contrast.',
    [clause, particle('が'), notBefore(good)],
    [either(noun, naAdjective), 'だが|ですが'],
  ],
  [
    '〜し',
    'And what is more: lists reasons, and hints that there are others.',
    [clause, 'し', wordEnd],
  ],
  [
    '〜くせに',
    'Even though: said with scorn or reproach.',
    [modifier, 'くせに|癖に'],
  ],
  [
    '〜ものの',
    'Although that is true, what should follow does not.',
    [plain, 'ものの', before('、|，')],
  ],
  [
    '〜にもかかわらず',
    'In spite of.',
    [anyWord, 'にも', 'かかわらず|関わらず|拘らず|拘わらず'],
  ],
  [
    '〜かわりに',
    'Instead of, or in return for.',
    [modifier, 'かわりに|代わりに|代りに'],
  ],
  [
    '〜どころか',
    'Far from it: the truth is the opposite, or goes much further.',
    [anyWord, 'どころか'],
  ],
  [
    '〜一方で',
    'While on the other hand.',
    [plain, '一方|反面', 'で|', before('、|，')],
  ],
  ['〜うえに', 'On top of that, as well as.', [plain, 'うえに|上に']],
  [
    '〜ないで・〜ずに',
    'Without doing. At the end of a sentence, ないで is a casual "don\'t".',
    [without],
    [ending('ず', 'negative'), 'に'],
  ],
];
