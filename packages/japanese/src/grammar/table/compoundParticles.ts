/** Set phrases that tie a noun into the sentence, as a particle does. */
import {
  anyWord,
  isOneOf,
  noun,
  nounOrNear,
  plainVerb,
  presentVerb,
} from '../hosts';
import { wontDo } from '../pieces';
import { before, either, notBefore, whole, type Pattern } from '../steps';

/** These make the て before them a verb's own: 机においてください, 母について行く. */
const noHelperVerb = notBefore(
  whole(isOneOf('行く 来る 歩く 回る ください くれる おく しまう ある')),
);

export const compoundParticles: Pattern[] = [
  [
    '〜について',
    'About, concerning.',
    [either(nounOrNear, 'か'), 'について', noHelperVerb],
  ],
  [
    '〜に関して',
    'Regarding: a formal について.',
    [nounOrNear, 'に関して|に関する|に関し'],
  ],
  [
    '〜に対して',
    'Towards, against, or in contrast with.',
    [anyWord, 'に対して|に対する|に対し'],
  ],
  [
    '〜にとって',
    'For, from the point of view of.',
    [noun, 'にとって|に取って', noHelperVerb],
  ],
  ['〜によると', 'According to.', [nounOrNear, 'によると|によれば']],
  [
    '〜によって',
    'By, by means of, because of, or depending on.',
    [nounOrNear, 'によって|により|による'],
  ],
  ['〜として', 'As, in the role of.', [nounOrNear, 'として']],
  [
    '〜において',
    'In, at: a written で.',
    [nounOrNear, 'において|における|に於て|に於いて|に於ける', noHelperVerb],
  ],
  [
    '〜につれて',
    'As one thing changes, so does another.',
    [either(presentVerb, nounOrNear), 'につれて|につれ', noHelperVerb],
  ],
  [
    '〜にしたがって',
    'In line with, or as one thing changes.',
    [
      either(presentVerb, nounOrNear),
      'にしたがって|に従って|に従い|にしたがい',
    ],
  ],
  [
    '〜とともに',
    'Together with, or at the same time as.',
    [either(presentVerb, nounOrNear), 'とともに|と共に'],
  ],
  [
    '〜に比べて',
    'Compared with.',
    [nounOrNear, 'に|と', '比べ|くらべ', 'て|ると|れば|たら|'],
  ],
  [
    '〜に基づいて',
    'Based on.',
    [nounOrNear, 'に基づ|にもとづ', 'いて|く|き|いた'],
  ],
  ['〜に応じて', 'In response to, to suit.', [nounOrNear, 'に応じて']],
  [
    '〜にわたって',
    'Over the whole of a period or an area.',
    [nounOrNear, 'にわたって|にわたる|にわたり'],
  ],
  [
    '〜を通して',
    'Through, by way of, or throughout.',
    [nounOrNear, 'を通して|を通じて'],
  ],
  [
    '〜をはじめ',
    'Starting with: names the chief example of many.',
    [nounOrNear, 'をはじめ|を始め', before('、|と')],
  ],
  [
    '〜をめぐって',
    'Over: names what a dispute is about.',
    [nounOrNear, 'をめぐって|をめぐる'],
  ],
  [
    '〜にしては',
    'For, considering: not what one would expect of it.',
    [either(noun, plainVerb), 'にしては', notBefore(wontDo)],
  ],
  [
    '〜とおり',
    'Just as, in the same way as.',
    [plainVerb, 'とおり|通り', 'に|'],
  ],
];
