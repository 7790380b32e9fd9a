/** The kinds of word that patterns hang on. */
import type { FormName, WordClass } from '../token';
import { either, ending, opening, whole, type Step, type Test } from './steps';

export function isA(...classes: WordClass[]): Test {
  return token => classes.includes(token.wordClass);
}

/** By lemma or by its reading, with spaces between. */
export function isOneOf(words: string): Test {
  const listed = new Set(words.split(' '));
  return token => listed.has(token.lemma) || listed.has(token.lemmaReading);
}

export const isVerb = isA('verb');
export const isQuoting = isOneOf(
  '言う 思う 聞く 答える 考える 書く 話す 尋ねる 信じる 感じる 叫ぶ 呼ぶ 伝える 告げる 語る 述べる 決める 見える 認める 頼む 誓う 願う 祈る 疑う 命じる 仰る 申す 言い張る 思い込む',
);
export const isPredicate = isA('verb', 'iAdjective', 'copula', 'auxiliary');
const isNounLike = isA(
  'noun',
  'pronoun',
  'name',
  'numeral',
  'counter',
  'suffix',
);

/** The forms after which a clause cannot stand as a statement. */
const unfinished: readonly (FormName | undefined)[] = [
  'te',
  'stem',
  'conditional',
  'volitional',
  'imperative',
  'listing',
  'seeming',
  'adverbial',
  'attributive',
  'noun',
];
const endsClause: Test = token =>
  (isPredicate(token) && !unfinished.includes(token.lastForm)) ||
  (token.wordClass === 'expression' &&
    /(?:[だるた]|ない|[でま]す|ません|だろう|でしょう)$/.test(token.surface));
const isPlain: Test = token =>
  endsClause(token) &&
  !token.forms.includes('polite') &&
  (isVerb(token) || !/(?:[でま](?:す|した)|ません)$/.test(token.surface));

export const anyWord = whole(
  token => token.kind !== 'punctuation' || /[」』）)]$/.test(token.surface),
);
export const noun = whole(
  token =>
    isNounLike(token) ||
    token.kind === 'unmatched' ||
    token.lastForm === 'noun',
);
/** With words such as 事実 and 健康, which the dictionary lists first as something else. */
export const nounOrNear = either(
  noun,
  whole(
    token =>
      isA('adverb', 'naAdjective')(token) && !/[ぁ-ん]$/.test(token.surface),
  ),
);
export const naAdjective = whole(
  token => token.wordClass === 'naAdjective' && token.forms.length === 0,
);
export const clause = whole(endsClause);
export const plain = whole(isPlain);
export const plainVerb = whole(token => isVerb(token) && isPlain(token));
/** 読む, 読める, 読んでいる */
export const presentVerb = either(
  whole(
    token =>
      isVerb(token) &&
      isPlain(token) &&
      token.lastForm !== 'negative' &&
      /[うくぐすつぬぶむる]$/.test(token.surface),
  ),
  opening('する|できる|出来る'),
);
export const pastVerb = either(
  whole(
    token => isVerb(token) && isPlain(token) && token.lastForm === 'past',
    'last',
  ),
  opening('した'),
);
export const negativeVerb = whole(
  token => isVerb(token) && isPlain(token) && token.lastForm === 'negative',
);
export const verbStem = whole(
  token => isVerb(token) && token.lastForm === 'stem',
);
export const adjectiveStem = whole(
  token => token.wordClass === 'iAdjective' && token.lastForm === 'stem',
);
export const volitional = either(
  whole(
    token =>
      isVerb(token) &&
      token.lastForm === 'volitional' &&
      token.surface.endsWith('う'),
    'last',
  ),
  opening('しよう'),
);
export const te = ending('て|で', 'te');
export const without = whole(
  token =>
    token.forms.includes('negative') && /(?:ないで|ずに)$/.test(token.surface),
  'last',
);
export const ba = ending('ば', 'conditional');
export const tara = ending('たら|だら', 'conditional');
/** Whatever can stand before a noun: 読む, 高い, 静かな, or the の of 雨の. */
export const modifier = either(
  plain,
  whole(
    token =>
      token.lastForm === 'attributive' ||
      ['の', 'な'].includes(token.surface) ||
      /^[こそあど]の$/.test(token.surface),
  ),
);

/** A token with `form` anywhere among its conjugations. */
export function inForm(form: FormName): Step {
  return whole(token => token.forms.includes(form));
}
