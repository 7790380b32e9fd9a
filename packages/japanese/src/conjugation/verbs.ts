/** The rules that follow the stem of each class of verb. */
import type { Rule } from './rules';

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
    [a + 'しめ', 'derived', 'causative', 'literary'],
    [a + 'ば', 'IF', 'conditional', 'literary'],
    [a + 'む', 'LET_US', 'volitional', 'literary'],
    [e, 'stative', 'potential'],
    [e + 'ば', 'IF', 'conditional'],
    [i + 'ゃ', 'IF', 'conditional', 'casual'],
    [e, 'ORDER', 'imperative'],
    [o + 'う', 'LET_US', 'volitional'],
    [o, 'LET_US', 'volitional', 'casual'],
    [o + 'っ', 'LET_US', 'volitional', 'casual'],
  ];
}

export const plainRu: Rule[] = [
  ['る', 'PLAIN'],
  ['ん', 'CLIPPED', 'casual'],
  ['るまい', 'PLAIN', 'negative', 'volitional'],
  ['れば', 'IF', 'conditional'],
  ['りゃ', 'IF', 'conditional', 'casual'],
];

/** What every verb in -eru or -iru takes, potentials included. */
export const stative: Rule[] = [
  ...plainRu,
  ['', 'continuative'],
  ['', 'irrealis'],
  ['', 'te'],
  ['まい', 'PLAIN', 'negative', 'volitional'],
  ['よう', 'LET_US', 'volitional'],
];

export const derived: Rule[] = [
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

export const verbs = {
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
    ['いひん', 'hen', 'negative', 'kansai'],
    ['えへん', 'hen', 'negative', 'kansai'],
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
    ['えへん', 'hen', 'negative', 'kansai'],
    ['よ', 'ORDER', 'imperative'],
    ['られ', 'stative', 'passive', 'literary'],
    ['しめ', 'derived', 'causative', 'literary'],
  ],
  aiseru: [['', 'stative', 'potential']],
  ki: [
    ['', 'continuative'],
    ['', 'te'],
    ['いひん', 'hen', 'negative', 'kansai'],
  ],
  ke: [['えへん', 'hen', 'negative', 'kansai']],
  ko: [
    ['おへん', 'hen', 'negative', 'kansai'],
    ['', 'irrealis'],
    ['い', 'ORDER', 'imperative'],
    ['よう', 'LET_US', 'volitional'],
    ['られ', 'stative', 'potentialOrPassive'],
    ['れ', 'stative', 'potential', 'casual'],
    ['させ', 'causative', 'causative'],
  ],
} satisfies Record<string, Rule[]>;
