/** The particles that end a sentence and give it its tone. */
import { anyWord, clause, isVerb, plain, presentVerb } from '../hosts';
import { sentenceEnd } from '../pieces';
import { either, ending, particle, whole, type Pattern } from '../steps';

export const sentenceEnders: Pattern[] = [
  [
    'かな・かしら',
    'I wonder.',
    [anyWord, 'かな|かなあ|かなぁ|かしら', sentenceEnd],
  ],
  [
    'っけ',
    'What was it again: asks about something half forgotten.',
    [ending('っけ'), sentenceEnd],
  ],
  [
    'よね',
    'Right? The speaker is fairly sure, and checks.',
    [anyWord, 'よね', sentenceEnd],
  ],
  [
    'か (question)',
    'Makes the sentence a question.',
    [anyWord, particle('か|かい|のか|かね'), sentenceEnd],
    [ending('です|ます'), 'か', sentenceEnd],
  ],
  [
    'の (ending)',
    'A soft のです: explains or, with a rising tone, asks.',
    [plain, particle('の'), sentenceEnd],
  ],
  [
    "な (don't)",
    'After a dictionary form, a blunt "don\'t". Said gently, it only muses.',
    [presentVerb, particle('な'), sentenceEnd],
  ],
  [
    'なあ',
    'How very: a feeling, said half to oneself.',
    [clause, particle('なあ|なぁ|なー|な'), sentenceEnd],
  ],
  [
    'ね',
    "Isn't it: invites the listener to agree.",
    [anyWord, particle('ね|ねえ|ねぇ|ねー')],
    [ending('です|だ'), 'ね', sentenceEnd],
  ],
  [
    'よ',
    'You know: tells the listener something new.',
    [anyWord, particle('よ|わよ'), sentenceEnd],
    [ending('です|だ'), 'よ', sentenceEnd],
  ],
  [
    'ぞ・ぜ',
    'A rough, forceful よ.',
    [either(clause, whole(isVerb)), particle('ぞ|ぜ'), sentenceEnd],
  ],
];
