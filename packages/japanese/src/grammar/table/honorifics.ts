/** Respectful and humble speech. */
import { anyWord, isOneOf, noun, verbStem } from '../hosts';
import { naru, suru } from '../pieces';
import {
  before,
  either,
  notBefore,
  starting,
  whole,
  word,
  type Pattern,
  type Test,
} from '../steps';

const isHonoured: Test = token =>
  /^[おご御][\u4e00-\u9fff]/.test(token.surface);
/** The 待ち of お待ち, which a dictionary may also list as a noun. */
const endsLikeStem: Test = token =>
  /^お?[\u4e00-\u9fff][ぁ-ん]?[いきぎしちびみりえけげせてべめれ]$/.test(
    token.surface,
  );
const stem = either(
  verbStem,
  whole(token => token.wordClass === 'noun' && endsLikeStem(token)),
);
const honouredStem = whole(
  token =>
    isHonoured(token) &&
    endsLikeStem(token) &&
    !isOneOf('お願い お祝い お祈り お参り お見合い お祭り お気に入り')(token),
);
const humblyDo = either(suru, word('いたす', '致'));
const please = 'ください|下さい';

export const honorifics: Pattern[] = [
  [
    'お〜になる',
    'Respectful: raises the person who does the action.',
    ['お', stem, 'に', naru],
    [honouredStem, 'に', naru],
  ],
  [
    'お〜ください',
    'A respectful "please", as on signs and in shops.',
    ['お', stem, please],
    ['ご|御', noun, please],
    [
      whole(
        token =>
          isHonoured(token) &&
          (endsLikeStem(token) || token.surface.startsWith('ご')),
      ),
      please,
    ],
    ['お待ち', please],
  ],
  [
    'お〜する',
    'Humble: lowers your own action towards someone you respect.',
    ['お', stem, humblyDo],
    ['ご', noun, humblyDo],
    [honouredStem, humblyDo],
  ],
  [
    'いらっしゃる',
    'The respectful verb for いる, 行く and 来る.',
    [word('いらっしゃる')],
  ],
  ['おっしゃる', 'The respectful verb for 言う.', [word('おっしゃる', '仰')]],
  [
    'なさる',
    'The respectful verb for する.',
    [notBefore(starting('なさい。|なさいよ')), word('なさる')],
  ],
  [
    '召し上がる',
    'The respectful verb for 食べる and 飲む.',
    [word('めしあがる', '召')],
  ],
  [
    'ご覧になる',
    'The respectful verb for 見る.',
    ['ご覧|御覧|ごらん', 'に', naru],
  ],
  [
    '参る',
    'The humble verb for 行く and 来る.',
    [before(starting('参りま|まいりま')), word('まいる', '参')],
  ],
  [
    '申す',
    'The humble verb for 言う.',
    [either(word('もうす', '申'), word('もうしあげる', '申'))],
  ],
  ['いたす', 'The humble verb for する.', [word('いたす', '致')]],
  [
    '伺う',
    'The humble verb for asking, hearing and visiting.',
    [before('伺'), word('うかがう', '伺')],
  ],
  ['拝見する', 'The humble verb for 見る.', ['拝見', humblyDo]],
  [
    '〜でございます',
    'A very polite です, as used to customers.',
    [anyWord, starting('でございま|で御座いま')],
  ],
];
