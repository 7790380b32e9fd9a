/**
 * Japanese conjugation as data. A stem starts in a state; each rule reads some kana, names the
 * forms that they add, and leads to another state or to an exit, where the word may end.
 */
import type { FormName } from '../token';

/** The shapes that a finished word can have. They decide what is likely to follow it. */
export const exits = [
  'PLAIN',
  'CLIPPED',
  'POLITE',
  'PAST',
  'TE',
  'TEWA',
  'STEM',
  'IF',
  'LET_US',
  'ORDER',
  'LIST',
  'WITHOUT',
  'ADJECTIVE',
  'ADVERB',
  'ROOT',
  'BEFORE_NOUN',
  'NOUN',
  'SEEMING',
] as const;
export type Exit = (typeof exits)[number];

/** る is clipped to ん only before these: すんの, ふざけんな. Otherwise みん would be 見る. */
export const AFTER_CLIPPED = 'のなだじでかねぞ';

export type Rule = readonly [kana: string, next: string, ...forms: FormName[]];

/** `row` is the verb's last kana with each vowel; `beforeTe` is what it becomes before て or で. */
function godan(row: string, beforeTe: string, te: 'te' | 'de'): Rule[] {
  const [a, i, u, e, o] = row;
  return [
    [u, 'PLAIN'],
    [u + 'まい', 'PLAIN', 'negative', 'volitional'],
    [i, 'continuative'],
    [beforeTe, te],
    [a, 'irrealis'],
    [a + 'れ', 'derived', 'passive'],
    [a + 'せ', 'causative', 'causative'],
    [a, 'shortCausative', 'causative'],
    [e, 'stative', 'potential'],
    [e + 'ば', 'IF', 'conditional'],
    [i + 'ゃ', 'IF', 'conditional', 'casual'],
    [e, 'ORDER', 'imperative'],
    [o + 'う', 'LET_US', 'volitional'],
    [o, 'LET_US', 'volitional', 'casual'],
    [o + 'っ', 'LET_US', 'volitional', 'casual'],
  ];
}

/** The endings that start with て or た, which are voiced after ぐ, ぬ, ぶ and む. */
function teEndings(te: string, ta: string, to: string, chi: string): Rule[] {
  return [
    [te, 'TE', 'te'],
    [ta, 'PAST', 'past'],
    [ta + 'ら', 'IF', 'conditional'],
    [ta + 'らば', 'IF', 'conditional'],
    [ta + 'り', 'LIST', 'listing'],
    [ta + 'ろう', 'LET_US', 'past', 'volitional'],
    [te + 'い', 'ichidan', 'progressive'],
    [te, 'teru', 'progressive'],
    [te, 'teku', 'going'],
    [to, 'godanKu', 'preparation'],
    [to, 'godanRu', 'progressive', 'kansai'],
    [te + 'は', 'godanRu', 'progressive', 'polite', 'kansai'],
    [ta + 'げ', 'derived', 'favour'],
    [chi + 'ゃ', 'TEWA', 'te', 'casual'],
    [chi + 'ゃ', 'godanU', 'completion'],
    [chi + 'ま', 'godanU', 'completion'],
    [te + 'もう', 'te', 'completion', 'kansai'],
  ];
}

const plainRu: Rule[] = [
  ['る', 'PLAIN'],
  ['ん', 'CLIPPED', 'casual'],
  ['るまい', 'PLAIN', 'negative', 'volitional'],
  ['れば', 'IF', 'conditional'],
  ['りゃ', 'IF', 'conditional', 'casual'],
];

/** What every verb in -eru or -iru takes, potentials included. */
const stative: Rule[] = [
  ...plainRu,
  ['', 'continuative'],
  ['', 'irrealis'],
  ['', 'te'],
  ['まい', 'PLAIN', 'negative', 'volitional'],
  ['よう', 'LET_US', 'volitional'],
];

const derived: Rule[] = [
  ...stative,
  ['ろ', 'ORDER', 'imperative'],
  ['よ', 'ORDER', 'imperative', 'literary'],
  ['よっ', 'LET_US', 'volitional', 'casual'],
];

const godanRu: Rule[] = [
  ...godan('らりるれろ', 'っ', 'te'),
  ['ん', 'CLIPPED', 'casual'],
  ['ん', 'nai', 'casual'],
];

const verbs = {
  godanU: godan('わいうえお', 'っ', 'te'),
  godanKu: godan('かきくけこ', 'い', 'te'),
  godanGu: godan('がぎぐげご', 'い', 'de'),
  godanSu: godan('さしすせそ', 'し', 'te'),
  godanTsu: godan('たちつてと', 'っ', 'te'),
  godanNu: godan('なにぬねの', 'ん', 'de'),
  godanBu: godan('ばびぶべぼ', 'ん', 'de'),
  godanMu: godan('まみむめも', 'ん', 'de'),
  godanRu,
  kau: [
    ['', 'godanU'],
    ['う', 'te', 'kansai'],
  ],
  tou: godan('わいうえお', 'う', 'te'),
  iku: godan('かきくけこ', 'っ', 'te'),
  // The negative of ある is ない, a word of its own.
  aru: [
    ...godanRu.filter(
      ([, next]) => next !== 'irrealis' && next !== 'nai' && next !== 'stative',
    ),
    ['ら', 'oldNegative'],
  ],
  nasaru: [
    ...godanRu,
    ['い', 'ORDER', 'imperative'],
    ['いま', 'masu', 'polite'],
  ],
  ichidan: [
    ...derived,
    ['られ', 'stative', 'potentialOrPassive'],
    ['らん', 'nai', 'potential', 'casual'],
    ['れ', 'stative', 'potential', 'casual'],
    ['させ', 'causative', 'causative'],
    ['さ', 'shortCausative', 'causative'],
  ],
  kureru: [
    ['', 'ichidan'],
    ['', 'ORDER', 'imperative'],
  ],
  // する and 来る change their stem, so each of its sounds has a state.
  plainRu,
  su: [
    ...plainRu,
    ['', 'PLAIN', 'literary'],
    ['まい', 'PLAIN', 'negative', 'volitional'],
  ],
  shi: [
    ['', 'ki'],
    ['', 'nai'],
    ['まい', 'PLAIN', 'negative', 'volitional'],
    ['よう', 'LET_US', 'volitional'],
    ['よ', 'LET_US', 'volitional', 'casual'],
    ['よっ', 'LET_US', 'volitional', 'casual'],
    ['ろ', 'ORDER', 'imperative'],
  ],
  sa: [
    ['れ', 'derived', 'passive'],
    ['せ', 'causative', 'causative'],
  ],
  se: [
    ['', 'oldNegative'],
    ['えへん', 'PLAIN', 'negative', 'kansai'],
    ['よ', 'ORDER', 'imperative'],
    ['られ', 'stative', 'passive', 'literary'],
    ['しめ', 'derived', 'causative', 'literary'],
  ],
  aiseru: [['', 'stative', 'potential']],
  ki: [
    ['', 'continuative'],
    ['', 'te'],
    ['いひん', 'PLAIN', 'negative', 'kansai'],
  ],
  ko: [
    ['', 'irrealis'],
    ['い', 'ORDER', 'imperative'],
    ['よう', 'LET_US', 'volitional'],
    ['られ', 'stative', 'potentialOrPassive'],
    ['れ', 'stative', 'potential', 'casual'],
    ['させ', 'causative', 'causative'],
  ],
} satisfies Record<string, Rule[]>;

const verbEndings = {
  stative,
  derived,
  causative: [...derived, ['られ', 'stative', 'passive']],
  shortCausative: [
    ['され', 'stative', 'passive'],
    ['す', 'PLAIN', 'casual'],
    ['し', 'te', 'casual'],
  ],
  te: teEndings('て', 'た', 'と', 'ち'),
  de: teEndings('で', 'だ', 'ど', 'じ'),
  teru: [
    ...plainRu,
    ['', 'te'],
    ['', 'nai'],
    ['ま', 'masu', 'polite'],
    ['ろ', 'ORDER', 'imperative'],
    ['られ', 'stative', 'potential'],
    ['らん', 'nai', 'potential', 'casual'],
    ['へん', 'PLAIN', 'negative', 'kansai'],
  ],
  teku: [
    ['く', 'PLAIN'],
    ['っ', 'te'],
    ['きま', 'masu', 'polite'],
    ['か', 'nai'],
    ['け', 'ORDER', 'imperative'],
    ['こう', 'LET_US', 'volitional'],
  ],
  continuative: [
    ['', 'STEM', 'stem'],
    ['ま', 'masu', 'polite'],
    ['た', 'inflected', 'desire'],
    ['たが', 'godanRu', 'desire', 'showing'],
    ['たそう', 'seeming', 'desire', 'seeming'],
    ['てえ', 'ADJECTIVE', 'desire', 'casual'],
    ['なさい', 'ORDER', 'polite', 'imperative'],
    ['そう', 'seeming', 'seeming'],
    ['なはれ', 'ORDER', 'polite', 'imperative', 'kansai'],
  ],
  masu: [
    ['す', 'POLITE'],
    ['した', 'POLITE', 'past'],
    ['して', 'TE', 'te'],
    ['したら', 'IF', 'conditional'],
    ['すれば', 'IF', 'conditional'],
    ['しょう', 'LET_US', 'volitional'],
    ['しょ', 'LET_US', 'volitional', 'casual'],
    ['せ', 'ORDER', 'imperative'],
    ['せん', 'masen', 'negative'],
    ['せぬ', 'POLITE', 'negative', 'literary'],
    ['へん', 'POLITE', 'negative', 'kansai'],
    ['すまい', 'POLITE', 'negative', 'volitional'],
  ],
  masen: [
    ['', 'POLITE'],
    ['でした', 'POLITE', 'past'],
  ],
  irrealis: [
    ['', 'nai'],
    ['', 'oldNegative'],
    ['は', 'godanRu', 'polite', 'kansai'],
  ],
  nai: [
    ['な', 'inflected', 'negative'],
    ['ないで', 'TE', 'negative', 'te'],
    ['なさそう', 'seeming', 'negative', 'seeming'],
    ['ねえ', 'ADJECTIVE', 'negative', 'casual'],
    ['ねー', 'ADJECTIVE', 'negative', 'casual'],
    ['ねぇ', 'ADJECTIVE', 'negative', 'casual'],
  ],
  oldNegative: [
    ['ず', 'WITHOUT', 'negative'],
    ['ずに', 'TE', 'negative', 'adverbial'],
    ['ぬ', 'ADJECTIVE', 'negative', 'literary'],
    ['ざる', 'PLAIN', 'negative', 'literary'],
    ['ねば', 'IF', 'negative', 'conditional', 'literary'],
    ['ん', 'ADJECTIVE', 'negative', 'casual'],
    ['んかった', 'PAST', 'negative', 'past', 'kansai'],
    ['へん', 'ADJECTIVE', 'negative', 'kansai'],
    ['ひん', 'ADJECTIVE', 'negative', 'kansai'],
    ['へんかった', 'PAST', 'negative', 'past', 'kansai'],
  ],
} satisfies Record<string, Rule[]>;

const adjectives = {
  adjective: [
    ['', 'inflected'],
    ['', 'ROOT', 'stem'],
    ['っ', 'ADJECTIVE', 'casual'],
    ['さ', 'NOUN', 'noun'],
    ['そう', 'seeming', 'seeming'],
    ['さそう', 'seeming', 'seeming'],
    ['げ', 'seeming', 'seeming'],
    ['が', 'godanRu', 'showing'],
    ['き', 'BEFORE_NOUN', 'attributive', 'literary'],
    ['からず', 'WITHOUT', 'negative', 'literary'],
    ['からぬ', 'BEFORE_NOUN', 'negative', 'literary'],
  ],
  // What adjectives share with the endings ない and たい.
  inflected: [
    ['い', 'ADJECTIVE'],
    ['く', 'ADVERB', 'adverbial'],
    ['く', 'nai'],
    ['くありません', 'masen', 'polite', 'negative'],
    ['くて', 'TE', 'te'],
    ['くって', 'TE', 'te', 'casual'],
    ['くちゃ', 'TEWA', 'te', 'casual'],
    ['かった', 'PAST', 'past'],
    ['かったら', 'IF', 'conditional'],
    ['かったり', 'LIST', 'listing'],
    ['かったろう', 'LET_US', 'past', 'volitional'],
    ['かろう', 'LET_US', 'volitional'],
    ['ければ', 'IF', 'conditional'],
    ['けりゃ', 'IF', 'conditional', 'casual'],
    ['きゃ', 'TEWA', 'conditional', 'casual'],
  ],
  ii: [['い', 'ADJECTIVE']],
  slurred: [
    ['え', 'ADJECTIVE', 'casual'],
    ['ぇ', 'ADJECTIVE', 'casual'],
    ['ー', 'ADJECTIVE', 'casual'],
  ],
  // Set phrases in ない are polite as their verb is: 仕方がありません, かもしれません.
  arimasen: [
    ['ありません', 'masen', 'polite'],
    ['ございません', 'masen', 'polite'],
    ['ません', 'masen', 'polite'],
  ],
  naAdjective: [['な', 'BEFORE_NOUN', 'attributive']],
  seeming: [
    ['', 'SEEMING'],
    ['', 'naAdjective'],
  ],
} satisfies Record<string, Rule[]>;

const copulas = {
  da: [
    ['った', 'PAST', 'past'],
    ['ったら', 'IF', 'conditional'],
    ['ったり', 'LIST', 'listing'],
    ['ったろう', 'LET_US', 'past', 'volitional'],
  ],
  na: [['', 'BEFORE_NOUN', 'attributive']],
  desu: [
    ['した', 'POLITE', 'past'],
    ['したら', 'IF', 'conditional'],
    ['して', 'TE', 'te'],
  ],
  dewa: [['ありません', 'masen', 'negative']],
} satisfies Record<string, Rule[]>;

export const rules = { ...verbs, ...verbEndings, ...adjectives, ...copulas };
export type State = keyof typeof rules;

/** The lexicon stores a state as its place in this list. The first stands for no conjugation. */
export const states = [undefined, ...(Object.keys(rules) as State[])];
