/** Quoting a clause, making a noun of it, and offering it as an explanation. */
import {
  anyWord,
  clause,
  isOneOf,
  isQuoting,
  modifier,
  naAdjective,
  noun,
  pastVerb,
  plain,
  plainVerb,
} from '../hosts';
import { copula, iu, leadingTo, nai, negative, omou } from '../pieces';
import { before, either, particle, whole, type Pattern } from '../steps';

const wake = 'わけ|訳';
const beforeNo = either(
  plain,
  whole(token => token.surface.endsWith('な')),
);
const quoted = whole(
  token => token.kind !== 'punctuation' || /[」』]$/.test(token.surface),
);
const dewa = 'では|じゃ|でも';

export const statements: Pattern[] = [
  [
    '〜わけではない',
    'It is not that: denies a conclusion that the listener might draw.',
    [anyWord, wake, dewa, nai],
  ],
  ['〜わけがない', 'There is no way that.', [modifier, wake, 'が|は|', nai]],
  [
    '〜わけだ',
    'So that is why, or so that means: a natural conclusion.',
    [modifier, wake, copula],
  ],
  [
    '〜たものだ',
    'Used to, said looking back. It can also just be もの, "a thing that was".',
    [pastVerb, 'もの|もん', copula],
  ],
  [
    '〜ものだ',
    'That is how things are, or how one ought to behave. It can also just be もの, "a thing that".',
    [plain, 'もの|もん', copula],
  ],
  [
    '〜にすぎない',
    'Is no more than.',
    [anyWord, 'に', either(negative('すぎ'), negative('過ぎ'))],
  ],
  [
    '〜のではないか',
    'I suspect that: an opinion, put as a negative question.',
    [
      beforeNo,
      'の|ん',
      'では|じゃ',
      'ない|ありません',
      'か|かな|かしら|だろうか|でしょうか|ですか',
    ],
  ],
  [
    '〜のだ・〜んです',
    'Gives the sentence as an explanation or, in a question, asks for one.',
    [beforeNo, 'の|ん', copula],
    [either(noun, naAdjective), 'なの|なん', copula],
  ],
  [
    '〜と思う',
    'I think that. As と思っている, a view that someone holds.',
    [quoted, 'と|とは|とも', omou],
  ],
  [
    '〜ということ',
    'The fact that. As ということだ, "it means that" or "I hear that".',
    [quoted, 'という|っていう|と言う|って', 'こと|事'],
  ],
  [
    '〜という (called)',
    'Called, or "that": gives the name or the content of the noun after it.',
    [quoted, 'という|っていう|と云う', before(noun)],
  ],
  ['〜かどうか', 'Whether or not.', [anyWord, 'かどうか']],
  [
    '〜の (makes a noun)',
    'Turns the clause before it into a noun: the doing of it, or the one that.',
    [plain, 'の', before('は|が|を|も')],
    [plain, 'のが|のを'],
  ],
  [
    '〜こと (makes a noun)',
    'Turns the clause before it into a noun: the act or the fact of it.',
    [plainVerb, 'こと|事'],
  ],
  [
    'と (quotation)',
    'Closes what is said, thought or asked.',
    [
      either(
        clause,
        whole(token => /[」』]$/.test(token.surface)),
      ),
      particle('と'),
      leadingTo(isQuoting),
    ],
    [quoted, 'と', before(whole(isOneOf('言う 書く 呼ぶ 答える 叫ぶ')))],
    [quoted, 'と', iu],
  ],
  [
    'って',
    'A casual と or は: it quotes something, or brings up a topic.',
    [quoted, particle('って')],
  ],
];
