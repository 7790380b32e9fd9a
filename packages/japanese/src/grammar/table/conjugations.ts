/** The forms of verbs, adjectives and the copula. */
import {
  anyWord,
  inForm,
  isA,
  isVerb,
  naAdjective,
  noun,
  volitional,
} from '../hosts';
import { copula, nai, sentenceEnd } from '../pieces';
import {
  before,
  either,
  notBefore,
  particle,
  starting,
  whole,
  type Pattern,
  type Step,
  type Test,
} from '../steps';
import type { FormName } from '../../token';

/** A word whose conjugations end with `forms`. */
function closing(test: Test, ...forms: FormName[]): Step {
  const tail = forms.join();
  return whole(
    token => test(token) && token.grammar.slice(-forms.length).join() === tail,
    'last',
  );
}

const isAdjective = isA('iAdjective');
const verbOrAdjective = isA('verb', 'iAdjective');
const subject = either(noun, naAdjective, whole(isA('particle', 'adverb')));

export const conjugations: Pattern[] = [
  [
    '〜させられる',
    'The causative passive: be made to do something.',
    [whole(token => token.forms.join().includes('causative,passive'))],
  ],
  [
    '〜させる',
    'The causative: make or let someone do something.',
    [
      whole(
        token =>
          token.forms.includes('causative') && !token.forms.includes('passive'),
      ),
    ],
  ],
  [
    '〜れる (passive)',
    'The passive: it is done to the subject, often to their cost. It can also show respect.',
    [
      whole(
        token =>
          token.forms.includes('passive') && !token.forms.includes('causative'),
      ),
    ],
  ],
  [
    '〜られる',
    'Can do, or is done: for this kind of verb the potential and the passive look alike.',
    [inForm('potentialOrPassive')],
  ],
  [
    '〜える (can)',
    'The potential form: can do. Its object often takes が.',
    [inForm('potential')],
  ],
  [
    '〜ましょう',
    "Let's, or I will: the polite volitional.",
    [closing(isVerb, 'polite', 'volitional')],
  ],
  [
    '〜ませんでした',
    'The polite past negative: did not.',
    [closing(verbOrAdjective, 'polite', 'negative', 'past')],
  ],
  [
    '〜ません',
    'The polite negative: does not, or will not.',
    [closing(verbOrAdjective, 'polite', 'negative')],
  ],
  ['〜ました', 'The polite past.', [closing(isVerb, 'polite', 'past')]],
  [
    '〜ます',
    'The polite form, for the present and the future.',
    [closing(isVerb, 'polite')],
  ],
  [
    '〜まい',
    'Will not, or probably does not. Literary.',
    [closing(isVerb, 'negative', 'volitional')],
  ],
  [
    "〜よう (let's)",
    "Let's, or I will: the plain volitional.",
    [notBefore(inForm('past')), volitional],
  ],
  [
    '〜ろ・〜え (command)',
    'The bare command, which is blunt.',
    [
      notBefore(starting('ください|下さい|いらっしゃい'), inForm('polite')),
      closing(isVerb, 'imperative'),
      either(sentenceEnd, before('と|って|、')),
    ],
  ],
  [
    '〜くない',
    'The negative of an い-adjective. Its past is くなかった.',
    [
      either(
        closing(isAdjective, 'negative'),
        closing(isAdjective, 'negative', 'past'),
      ),
    ],
  ],
  [
    '〜なかった',
    'The plain past negative: did not.',
    [closing(isVerb, 'negative', 'past')],
  ],
  [
    '〜ない',
    'The plain negative. ぬ and ず are older forms of it, and ん a spoken one.',
    [closing(isVerb, 'negative')],
  ],
  ['〜かった', 'The past of an い-adjective.', [closing(isAdjective, 'past')]],
  ['〜た', 'The plain past: the action is over.', [closing(isVerb, 'past')]],
  [
    '〜くて',
    'Joins an い-adjective to what follows: and, or and so.',
    [closing(isAdjective, 'te')],
  ],
  [
    '〜て',
    'Joins one action to the next: and, and then, or and so. At the end, a casual request.',
    [closing(isVerb, 'te')],
  ],
  [
    '〜く・〜に (adverb)',
    'Makes an adverb: い becomes く, and a な-adjective takes に.',
    [closing(isAdjective, 'adverbial')],
    [naAdjective, particle('に')],
  ],
  [
    '〜な (adjective)',
    'Joins a な-adjective to the noun that it describes.',
    [closing(isA('naAdjective'), 'attributive'), before(noun)],
  ],
  [
    '〜ではない',
    'Is not. じゃ is the spoken では, and ありません the polite ない.',
    [subject, 'では|じゃ', nai],
  ],
  [
    '〜である',
    'Is: the だ of essays and reports.',
    [subject, starting('である|であっ|であり')],
  ],
  [
    '〜でした・〜だった',
    'Was: the past of です and of だ.',
    [subject, 'でした|だった'],
  ],
  [
    '〜です',
    'The polite "is". After an い-adjective it only adds politeness.',
    [anyWord, before(copula), 'です'],
  ],
  ['〜だ', 'The plain "is".', [subject, before(copula), 'だ']],
];
