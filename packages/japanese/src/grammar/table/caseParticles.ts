/** The particles that give a noun its role. A role is named only where the words around it settle it. */
import { anyWord, isA, isOneOf, isVerb, noun, plainVerb } from '../hosts';
import { copula, leadingTo, sentenceEnd, wordEnd } from '../pieces';
import {
  before,
  either,
  notBefore,
  particle,
  whole,
  type Pattern,
  type Test,
} from '../steps';

const ni = particle('に');
const isTime: Test = token =>
  /(?:[時分秒日月年朝晩夜昼頃春夏秋冬]|時半|ごろ|ころ|週末|午前|午後|世紀)$/.test(
    token.surface,
  ) && !/[自気部半十]分$/.test(token.surface);
const isFeltOrAble = isOneOf(
  '好き 大好き 嫌い 大嫌い 上手 下手 得意 苦手 分かる',
);
const passesThrough = isOneOf(
  '歩く 走る 飛ぶ 渡る 通る 曲がる 登る 泳ぐ 出る 降りる 離れる 散歩 流れる',
);
const arrives = isOneOf(
  '行く 来る 帰る 戻る 着く 入る 乗る 向かう 出かける 出掛ける 通う 引っ越す',
);
const stays = isOneOf('ある 居る 住む 泊まる 座る 置く 残る');
const isAimed = isOneOf(
  '上げる くれる 与える 渡す 送る 貸す 教える 見せる 言う 話す 伝える 会う 頼む 尋ねる',
);
const isMeans: Test = token =>
  token.surface.endsWith('語') ||
  isOneOf(
    '電車 バス 車 自転車 飛行機 タクシー 船 地下鉄 新幹線 箸 ペン 鉛筆 ナイフ 電話 メール カード',
  )(token);
const isPlace: Test = token =>
  /(?:[館店駅園室]|学校|大学|会社|部屋|教室|レストラン|ホテル)$/.test(
    token.surface,
  ) || isOneOf('家 ここ そこ あそこ どこ')(token);

export const caseParticles: Pattern[] = [
  [
    'は (topic)',
    'Marks what the sentence is about, or sets it against something else. Read "wa".',
    [anyWord, particle('は')],
  ],
  [
    'が (liked or understood)',
    'With words of liking and ability, が marks what English makes the object.',
    [noun, particle('が'), before(whole(isFeltOrAble))],
  ],
  [
    'が (subject)',
    'Marks who or what does the action, or is so.',
    [anyWord, particle('が')],
  ],
  [
    'を (path)',
    'With a verb of motion, marks the place passed through or left.',
    [
      noun,
      particle('を'),
      before(
        whole(
          token => passesThrough(token) && !token.forms.includes('causative'),
        ),
      ),
    ],
  ],
  [
    'を (object)',
    'Marks what the action is done to. Read "o".',
    [anyWord, particle('を')],
  ],
  [
    'に (time)',
    'At, on, in: marks when something happens.',
    [before(noun), whole(isTime), ni],
  ],
  [
    'に (destination)',
    'To, into: marks where someone goes, or what they go for.',
    [noun, ni, leadingTo(arrives)],
  ],
  [
    'に (location)',
    'In, at, on: marks where something is or stays.',
    [noun, ni, leadingTo(stays)],
  ],
  [
    'に (to someone)',
    'Marks whom or where the action is aimed at.',
    [
      noun,
      ni,
      leadingTo(
        token =>
          isAimed(token) &&
          !token.surface.startsWith('あっ') &&
          !/assive/.test(token.forms.join()),
      ),
    ],
  ],
  [
    'に',
    'Points to a target: a place, a time, a result or, with a passive, the doer.',
    [noun, ni],
  ],
  ['へ (direction)', 'To, towards. Read "e".', [noun, particle('へ')]],
  [
    'で (means)',
    'By, with, in: marks the tool, the transport or the language.',
    [whole(isMeans), particle('で'), leadingTo(isVerb)],
  ],
  [
    'で (place)',
    'At, in: marks where an action takes place.',
    [whole(isPlace), particle('で'), leadingTo(isVerb)],
  ],
  [
    'で',
    'Gives the setting: a place, a means or a cause. It is also "is, and", the て-form of だ.',
    [noun, particle('で')],
  ],
  [
    'と (and, with)',
    'Joins nouns in a complete list, or marks whom something is done or compared with.',
    [
      noun,
      particle('と'),
      wordEnd,
      notBefore('も呼|も言|もい'),
      notBefore(whole(isOneOf('なる する 言う 思う 考える 見る 見える'))),
    ],
  ],
  [
    'や (and so on)',
    'Joins a few examples from a longer list.',
    [noun, particle('や'), before(noun)],
  ],
  [
    'か (or)',
    'Or: joins alternatives.',
    [whole(isA('noun', 'name')), particle('か'), before(noun)],
  ],
  [
    'の (subject)',
    'In a clause that describes a noun, の can stand for が.',
    [noun, particle('の'), plainVerb, before(noun)],
  ],
  [
    'の (of)',
    "Lets one noun describe the next: of, or 's.",
    [
      either(noun, whole(isA('particle'))),
      particle('の'),
      notBefore(sentenceEnd, copula),
    ],
  ],
  [
    'も (also)',
    'Also, too, even. It takes the place of は, が or を.',
    [anyWord, particle('も')],
  ],
  [
    'から (from)',
    'From: marks where or when something starts.',
    [noun, particle('から')],
  ],
  ['まで (until)', 'Until, as far as; or even.', [anyWord, particle('まで')]],
];
