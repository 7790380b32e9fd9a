/** The words, and the places in a sentence, that many patterns share. */
import { isPredicate, isVerb } from './hosts';
import { either, starting, where, word, type Step, type Test } from './steps';

export const aru = word('ある', '有在');
export const suru = word('する');
export const naru = either(
  word('なる', '成'),
  starting('なってい|なると', token =>
    /(?:なっている|なると)$/.test(token.lemmaReading),
  ),
);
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
