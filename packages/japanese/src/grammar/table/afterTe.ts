/** The helper verbs that follow the て-form, those of giving and receiving among them. */
import { inForm, te } from '../hosts';
import { aru, nai, negative } from '../pieces';
import { either, starting, word, type Pattern } from '../steps';

export const afterTe: Pattern[] = [
  [
    '〜ている',
    'An action in progress, a habit, or the state that an action has left.',
    [inForm('progressive')],
    [te, 'は|も|', either(word('いる', '居'), word('おる', '居'))],
  ],
  ['〜てある', 'Has been done by someone, and is still that way.', [te, aru]],
  [
    '〜ておく',
    'Do in advance, or leave as it is. In speech it shrinks to とく.',
    [te, word('おく', '置')],
    [inForm('preparation')],
  ],
  [
    '〜てしまう',
    "Do completely, or do to one's regret. In speech it shrinks to ちゃう.",
    [te, word('しまう', '仕終了')],
    [inForm('completion')],
  ],
  ['〜てみる', 'Try doing it, to see what happens.', [te, word('みる')]],
  [
    '〜ていく',
    'An action that moves away from the speaker, or a change that goes on from now.',
    [te, either(word('いく', '行'), word('ゆく', '行'))],
    [inForm('going')],
  ],
  [
    '〜てくる',
    'An action that comes towards the speaker, or a change that has built up until now.',
    [te, word('くる', '来')],
  ],
  [
    '〜てあげる',
    'Do something as a favour to someone else. やる is blunter, さしあげる humbler.',
    [
      te,
      either(
        word('あげる', '上'),
        word('やる', '遣'),
        word('さしあげる', '差'),
      ),
    ],
    [inForm('favour')],
  ],
  [
    '〜てくれる',
    'Someone does something for me or my side. Plain くれ is a blunt request.',
    [te, word('くれる', '呉')],
  ],
  [
    '〜てくださる',
    'Someone kindly does something for me: the respectful てくれる.',
    [te, word('くださる', '下')],
  ],
  [
    '〜てもらう',
    'Have someone do something for you. The doer takes に.',
    [te, word('もらう', '貰')],
  ],
  [
    '〜ていただく',
    'Have someone kindly do something: the humble てもらう, common in polite requests.',
    [te, either(word('いただく', '頂戴'), word('いただける', '頂戴'))],
  ],
  ['〜てほしい', 'Want someone else to do it.', [te, word('ほしい', '欲')]],
  ['〜てよかった', 'I am glad that it happened.', [te, 'よかった|良かった']],
  [
    '〜てすみません',
    'Sorry for: the て-form names what the apology is about.',
    [te, starting('すみません|すいません|すまな|ごめん|申し訳')],
  ],
  [
    '〜てたまらない',
    'Unbearably, terribly: a feeling too strong to hold down.',
    [
      te,
      either(
        negative('たまら', 'たまり'),
        negative('堪ら', '堪り'),
        negative('なら', 'なり'),
      ),
    ],
    [te, 'しかた|仕方|しょう|しよう', 'が|', nai],
  ],
  [
    '〜てばかり',
    'Do nothing but this. It is usually a complaint.',
    [te, 'ばかり|ばっかり'],
  ],
];
