/** How sure the speaker is, and how they know. */
import {
  adjectiveStem,
  anyWord,
  clause,
  inForm,
  modifier,
  naAdjective,
  noun,
  plain,
  verbStem,
} from '../hosts';
import { aru, copula, nai, negative, sentenceEnd, suru } from '../pieces';
import {
  either,
  ending,
  notBefore,
  starting,
  whole,
  word,
  type Pattern,
} from '../steps';

const statement = either(plain, noun, naAdjective);
const hazu = 'はず|筈';

export const guesses: Pattern[] = [
  [
    '〜かもしれない',
    'Might, perhaps. In speech it is often cut to かも.',
    [anyWord, 'かも', either(negative('しれ'), negative('知れ'))],
    [statement, 'かも', sentenceEnd],
  ],
  [
    '〜に違いない',
    'Must be: the speaker is convinced.',
    [anyWord, 'に', '違い|ちがい|相違', nai],
  ],
  [
    '〜に決まっている',
    'Is bound to be, obviously.',
    [plain, starting('に決まって|にきまって')],
  ],
  ['〜はずがない', 'Cannot possibly be.', [modifier, hazu, 'が|は|も|', nai]],
  [
    '〜はず',
    'Should be, is expected to be, going by what is known.',
    [modifier, hazu],
  ],
  [
    '〜とは限らない',
    'Is not necessarily so.',
    [
      anyWord,
      'とは|とも',
      either(negative('限ら', '限り'), negative('かぎら', 'かぎり')),
    ],
  ],
  [
    '〜おそれがある',
    'There is a risk that.',
    [modifier, 'おそれ|恐れ', 'が|も|は', either(aru, nai)],
  ],
  [
    '〜でしょう・〜だろう',
    'Probably. With a rising tone it asks for agreement, and with か it wonders.',
    [anyWord, 'の|ん|', 'でしょう|でしょ|だろう|だろ|であろう', 'か|'],
  ],
  [
    '〜そうだ (hearsay)',
    'I hear that. It follows a whole clause, not a stem.',
    [plain, 'そう', copula],
  ],
  [
    '〜そう (looks)',
    'Looks, seems about to: a judgement from appearances. It follows a stem.',
    [
      whole(
        token =>
          token.forms.includes('seeming') && token.surface.includes('そう'),
      ),
    ],
    [either(verbStem, adjectiveStem, naAdjective), 'そう', 'な|に|'],
  ],
  [
    '〜かのように',
    'As if, though it is not really so.',
    [plain, 'かのよう', 'に|な|'],
  ],
  [
    '〜ような・〜のように',
    'Like, such as: a comparison or an example.',
    [modifier, 'ような|様な'],
    [noun, 'のような|のように|の様な|の様に'],
  ],
  [
    '〜ように',
    'So that, or in the way that. Ending a sentence, it makes a wish.',
    [clause, 'ように|様に'],
  ],
  [
    '〜ようだ',
    'It seems that, going by what the speaker has noticed; or it is like.',
    [modifier, 'よう|様', copula],
    [noun, 'のよう', copula],
  ],
  [
    '〜みたい',
    'Seems, or is like: the spoken ようだ.',
    [statement, notBefore(inForm('desire')), 'みたい', 'な|に|'],
  ],
  [
    '〜らしい',
    'Apparently, from what one hears. After a noun it can also mean "typical of".',
    [statement, word('らしい')],
  ],
  [
    '〜っぽい',
    '-ish: has the feel of, or is prone to.',
    [ending('っぽい|っぽく|っぽかった')],
  ],
  ['〜気がする', 'Have a feeling that.', [modifier, '気が|気も', suru]],
];
