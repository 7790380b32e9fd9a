/** The kinds of word, and the places in a sentence, that many patterns are built on. */
import type { FormName, WordClass } from '../token';
import {
  either,
  ending,
  starting,
  where,
  whole,
  word,
  type Step,
  type Test,
} from './steps';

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
const isPredicate = isA('verb', 'iAdjective', 'copula', 'auxiliary');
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
export const presentVerb = whole(
  token =>
    isVerb(token) &&
    isPlain(token) &&
    token.lastForm !== 'negative' &&
    /[うくぐすつぬぶむる]$/.test(token.surface),
);
export const pastVerb = whole(
  token => isVerb(token) && isPlain(token) && token.lastForm === 'past',
  'last',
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
export const volitional = whole(
  token =>
    isVerb(token) &&
    token.lastForm === 'volitional' &&
    token.surface.endsWith('う'),
  'last',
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
      /^[こそあ]の$/.test(token.surface),
  ),
);

/** A token with `form` anywhere among its conjugations. */
export function inForm(form: FormName): Step {
  return whole(token => token.forms.includes(form));
}

export const aru = word('ある', '有在');
export const suru = word('する');
export const naru = word('なる', '成');
export const iu = word('いう', '言云');
export const omou = word('おもう', '思');
export const good = starting(
  'いい|よい|良い|よかっ|良かっ|よろし|宜し|好い',
  token => !isVerb(token),
);

/** The negative of a verb, plain or polite, in any tense. */
export function negative(stem: string, politeStem = stem): Step {
  const plainly = [
    'ない',
    'なかっ',
    'なく',
    'なけれ',
    'ねえ',
    'ねー',
    'ぬ',
    'ん',
    'ず',
  ];
  return starting(
    [...plainly.map(kana => stem + kana), `${politeStem}ませ`].join('|'),
  );
}

export const nai = starting(
  'ない|なかっ|なく|ねえ|無い|無かっ|無く|ありませ|ございませ',
);
export const wontDo = either(
  negative('なら', 'なり'),
  negative('いけ'),
  starting('いかん|だめ|ダメ|駄目'),
);

/** だ, です or である in any form, alone or in a set phrase. */
export const copula = starting(
  'だ|です|でし|であ|でござ',
  token =>
    token.wordClass === 'copula' ||
    /^(?:だ|です)(?:から|が|けど|って|[かよねな])$|(?:だ|です|である|だろう|でしょう|でございます)$/.test(
      token.lemmaReading,
    ),
);

export const wordEnd = where(({ tokenAt }, at) => tokenAt[at - 1]?.end === at);

export const sentenceEnd = where(
  ({ text, tokenAt }, at) =>
    /^[よねなわさぞぜー〜っ]{0,3}(?:[。．.！？!?…」』）)]|$)/.test(
      text.slice(at, at + 5),
    ) ||
    (tokenAt[at - 1]?.end === at && tokenAt[at - 1]?.beforeSpace === true),
);

/** The next verb or adjective passes `test`, with no pause or other に on the way. */
export function leadingTo(test: Test): Step {
  return where(({ tokenAt }, at) => {
    let next = tokenAt[tokenAt[at - 1]?.end ?? at];
    while (next && (!isPredicate(next) || next.lastForm === 'adverbial')) {
      if (next.kind === 'punctuation' || /^[にへ]$/.test(next.surface)) {
        return false;
      }
      next = tokenAt[next.end];
    }
    return next !== undefined && test(next);
  });
}
