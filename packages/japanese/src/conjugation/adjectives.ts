/** The rules for adjectives and the copula. */
import type { Rule } from './rules';

export const adjectives = {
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
    ['し', 'ADJECTIVE', 'literary'],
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
    ['くっちゃ', 'TEWA', 'te', 'casual'],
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

export const copulas = {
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
