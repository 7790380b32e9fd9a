/** Obligation, permission, advice and requests. */
import {
  anyWord,
  ba,
  pastVerb,
  plainVerb,
  presentVerb,
  tara,
  te,
  verbStem,
  without,
} from '../hosts';
import { aru, good, nai, negative, sentenceEnd, wontDo } from '../pieces';
import {
  either,
  ending,
  opening,
  starting,
  whole,
  word,
  type Pattern,
} from '../steps';

const must = ending('なければ|なけりゃ|なくちゃ|なくっちゃ|なきゃ|ねば');
const allRight = either(
  good,
  negative('かまわ', 'かまい'),
  negative('構わ', '構い'),
  '大丈夫|結構',
);
const causativeTe = whole(
  token => token.forms.includes('causative') && token.lastForm === 'te',
  'last',
);
const please = 'ください|下さい';

export const duties: Pattern[] = [
  [
    '〜なければならない',
    'Must, have to. Literally "if you don\'t, it won\'t do"; いけない can stand for ならない.',
    [must, wontDo],
    [ending('なくて|なくって'), 'は', wontDo],
    [ending('ない'), 'と', wontDo],
  ],
  [
    '〜なきゃ・〜なくちゃ',
    'A casual "I have to", with the いけない left unsaid.',
    [ending('なきゃ|なくちゃ|なくっちゃ'), sentenceEnd],
  ],
  [
    '〜なくてもいい',
    "Don't have to: it is fine not to.",
    [ending('なくて|なくって|ないで'), 'も|', allRight],
  ],
  [
    '〜てはいけない',
    'Must not. In speech ては shrinks to ちゃ.',
    [te, 'は', wontDo],
    [ending('ちゃ|じゃ', 'te'), wontDo],
  ],
  [
    '〜てもいい',
    'May: gives permission or, as a question, asks for it.',
    [te, 'も', allRight],
    [te, starting('いい')],
  ],
  ['〜ないでください', "Please don't.", [without, please]],
  ['〜させてください', 'Please let me.', [causativeTe, please]],
  [
    '〜させていただく',
    'A very polite "I will", as if doing it by the listener\'s leave.',
    [causativeTe, word('いただく', '頂戴')],
  ],
  ['〜てください', 'Please do: the everyday polite request.', [te, please]],
  [
    '〜なさい',
    'A firm instruction, as from a parent or a teacher.',
    [
      whole(
        token =>
          token.forms.includes('polite') && token.surface.endsWith('なさい'),
        'last',
      ),
    ],
    [verbStem, 'なさい'],
  ],
  [
    '〜ほうがいい',
    'Had better: advises one course over the other.',
    [pastVerb, 'ほうが|方が', good],
    [plainVerb, 'ほうが|方が', good],
  ],
  [
    '〜べき',
    'Should, because it is the right thing to do.',
    [either(anyWord, opening('す')), 'べき|べし'],
  ],
  [
    '〜たらどう',
    'Why not, how about: a suggestion, sometimes an impatient one.',
    [
      tara,
      'どう|いかが',
      'ですか|でしょうか|でしょう|です|だい|だ|かな|か|',
      sentenceEnd,
    ],
  ],
  [
    '〜ばよかった',
    'I wish I had: regret over what was or was not done.',
    [either(ba, tara), 'よかった|良かった'],
  ],
  [
    '〜ばいい',
    'All it takes is this, or it would be good if. With a question word, it asks for advice.',
    [either(ba, tara), good],
  ],
  [
    '〜ざるを得ない',
    'Have no choice but to. Formal.',
    [ending('ざる'), 'を', either(negative('得'), negative('え'))],
  ],
  [
    '〜わけにはいかない',
    "Can't very well, because duty or decency forbids it.",
    [
      plainVerb,
      'わけ|訳',
      'には|にも|に',
      either(
        negative('いか', 'いき'),
        negative('行か', '行き'),
        negative('ゆか', 'ゆき'),
      ),
    ],
  ],
  [
    '〜しかない',
    'There is nothing for it but to do this.',
    [presentVerb, 'しか|ほか|ほかは|よりほか|よりほかは', nai],
  ],
  [
    '〜ずにはいられない',
    "Can't help doing it.",
    [ending('ずに|ないで'), 'は|', negative('いられ')],
  ],
  [
    '〜必要がある',
    'Need to. With ない, there is no need to.',
    [presentVerb, '必要', 'が|は|も|', either(aru, nai)],
  ],
];
