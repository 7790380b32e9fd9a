/** Comparing, limiting and singling out. */
import { anyWord, isA, modifier, noun, plain } from '../hosts';
import { nai } from '../pieces';
import { either, ending, particle, whole, type Pattern } from '../steps';

export const degree: Pattern[] = [
  [
    '〜のほうが',
    'Marks the one that comes out ahead in a comparison.',
    [modifier, 'ほうが|方が'],
  ],
  [
    '〜より',
    'Than. In formal writing it can also mean "from".',
    [anyWord, particle('より')],
  ],
  [
    '一番〜',
    'The most: makes a superlative of the adjective after it.',
    ['一番|いちばん|最も', whole(isA('iAdjective', 'naAdjective'))],
  ],
  [
    '〜ほど',
    'To the extent of, or about. With a negative, not as much as.',
    [either(noun, plain), 'ほど|程'],
  ],
  [
    '〜くらい',
    'About, or to the extent of.',
    [anyWord, particle('くらい|ぐらい')],
  ],
  [
    '〜だけでなく',
    'Not only this, but also.',
    [anyWord, 'だけ|ばかり', 'で|では|じゃ', 'なく|なくて'],
    [anyWord, 'のみならず'],
  ],
  ['〜だけ', 'Only, just; or as much as.', [anyWord, particle('だけ|のみ')]],
  [
    '〜しか〜ない',
    'Nothing but: with a negative verb it means "only", and that is too little.',
    [anyWord, particle('しか')],
    [noun, 'しか', nai],
  ],
  [
    '〜ばかり',
    'Nothing but, always. After a number, about.',
    [anyWord, particle('ばかり|ばっかり|ばっか')],
  ],
  [
    '〜だらけ',
    'Full of, covered in: said of something unwelcome.',
    [ending('だらけ')],
  ],
  ['〜さえ', 'Even: an extreme example.', [anyWord, 'で|', 'さえ|すら']],
  [
    '〜こそ',
    'This and no other: strong emphasis.',
    [anyWord, particle('こそ')],
  ],
  [
    '〜でも',
    'Even, or "or something". After a question word, any. It can also be で with も added.',
    [noun, particle('でも')],
  ],
  ['〜など', 'And so on, things such as.', [anyWord, particle('など')]],
  [
    '〜なんて・〜なんか',
    'Such a thing as: said with surprise, scorn or modesty.',
    [either(noun, plain), particle('なんて|なんか')],
  ],
  [
    '〜とか',
    'Things like: a casual list of examples.',
    [anyWord, particle('とか')],
  ],
  ['〜ずつ', 'Each, or so many at a time.', [ending('ずつ')]],
];
