/** Restates the corpus of words where its conventions differ from the analyser's. */
import type { Annotated, Annotation } from './corpus';

/** The corpus has these as words of their own. We join them, or their first part, to the word before. */
export const endingLemmas = new Set(
  `居る たい たがる がる なさい そう そうだ さ げ な 無い ない ず まい ます ましょうか じゃう ちゃう たら たり ば 無ければ
  無きゃ 無くちゃ 無いと たろう ったら とく ちまう なくても良い 無きゃならない 無きゃいけない 無くてはいけません ないでは居られない
  ねばならない 無くてはならない 無くてはいけない なければいけない ないと行けない ない内に ざるを得ない ずには居られない`.split(
    /\s+/,
  ),
);

/** The lemma of a stretch that the corpus leaves out, which is nearly always a name. */
export const NAME = 'NI';

type Part = [lemma: string, lemmaReading: string];

const SURU: Part = ['為る', 'する'];

/** By surface: the word that we take it for. */
const renamed: [RegExp, Part][] = [
  [/^(だっ(た|たら|たり)|(では|じゃ)な(い|かった|く|くて))$/, ['だ', 'だ']],
  [/^(でした|(では|じゃ)ありません(でした)?)$/, ['です', 'です']],
];

/** The corpus counts these as part of the word before. */
const splitOff: [RegExp, Part][] = [
  [/(?<=.)の$/, ['の', 'の']],
  [/(?<=[^ず])に$/, ['に', 'に']],
  [/(?<=[^こ])と$/, ['と', 'と']],
  [
    /(?<=(ければ|ねば|なくては))(ならな|なりません).*$/,
    ['ならない', 'ならない'],
  ],
  [
    /(?<=(ければ|なくては|ないと))(いけな|いけません).*$/,
    ['行けない', 'いけない'],
  ],
];

/** After a number the corpus still gives these their reading as nouns. */
const counters: Partial<Record<string, string>> = {
  時: 'じ',
  年: 'ねん',
  人: 'にん',
  日: 'にち',
};

/** Gives the words that stand in for one, if it applies. `before` and `after` are the text around the word. */
type Convention = (
  word: Annotation,
  before: string,
  after: string,
) => Annotation[] | undefined;

const conventions: Convention[] = [
  // The corpus leaves 何 open.
  (word, _, after) => {
    const isNan =
      word.surface === 'なん' ||
      (word.surface === '何' &&
        /^([だでとのなてじ]|(?!一つ)[一-鿿ァ-ヶ])/.test(after));
    return word.lemma === '何' && !word.lemmaReading
      ? named(word, ['何', isNan ? 'なん' : 'なに'])
      : undefined;
  },
  // Only at the start of a clause is だから the conjunction.
  (word, before) => {
    const [, copula, particle] =
      /^(だ|です)(から|けど|が)$/.exec(word.surface) ?? [];
    return copula && /[ぁ-鿿]$/.test(before)
      ? split(named(word, [copula, copula])[0], copula.length, [
          particle,
          particle,
        ])
      : undefined;
  },
  (word, before) => {
    const reading = counters[word.surface];
    return reading && /[\d一二三四五六七八九十百千万]$/.test(before)
      ? named(word, [word.surface, reading])
      : undefined;
  },
  // Half the time, the corpus takes the particle of 安いし for する.
  (word, before, after) =>
    word.surface === 'し' &&
    /(ない|いい|しい|[たるだす])$/.test(before) &&
    !/^[ぁ-ん]/.test(after)
      ? named(word, ['し', 'し'])
      : undefined,
  word =>
    word.lemma === 'になる'
      ? split(named(word, ['に', 'に'])[0], 1, ['成る', 'なる'])
      : undefined,
  word =>
    word.lemma === '為せる' || word.lemma === 'したい'
      ? named(word, SURU)
      : undefined,
  // 勉強した, which it sometimes has as one word.
  word => {
    const { surface, lemma } = word;
    const hasSuru =
      surface.startsWith(lemma) &&
      /^(する$|し)/.test(surface.slice(lemma.length));
    return hasSuru && /[一-鿿ァ-ー]{2}$/.test(lemma)
      ? split(word, lemma.length, SURU)
      : undefined;
  },
  word => {
    const name = renamed.find(([pattern]) => pattern.test(word.surface))?.[1];
    return name && named(word, name);
  },
  ...splitOff.map(([pattern, name]): Convention => word => {
    const found = pattern.exec(word.surface);
    const isOwn =
      found &&
      !endingLemmas.has(word.lemma) &&
      (word.lemmaReading ?? word.lemma).endsWith(found[0]);
    return found && !isOwn ? split(word, found.index, name) : undefined;
  }),
];

function named(word: Annotation, [lemma, lemmaReading]: Part): Annotation[] {
  return [{ ...word, lemma, lemmaReading }];
}

function split(word: Annotation, at: number, second: Part): Annotation[] {
  const { offset, surface } = word;
  return [
    { ...word, surface: surface.slice(0, at) },
    ...named(
      { ...word, offset: offset + at, surface: surface.slice(at) },
      second,
    ),
  ];
}

function restate(word: Annotation, text: string): Annotation[] {
  const [before, after] = [
    text.slice(0, word.offset),
    text.slice(word.offset + word.surface.length),
  ];
  return (
    conventions.reduce<Annotation[] | undefined>(
      (restated, convention) => restated ?? convention(word, before, after),
      undefined,
    ) ?? [word]
  );
}

export function inOurTerms({ text, words }: Annotated): Annotation[] {
  const blanked = words.reduce(
    (rest, { offset, surface }) =>
      rest.slice(0, offset) +
      ' '.repeat(surface.length) +
      rest.slice(offset + surface.length),
    text,
  );
  const names = [...blanked.matchAll(/[ァ-ヴ][ァ-ヴー]+|[一-鿿々]{2,3}/g)].map(
    ({ index, 0: surface }) => ({ offset: index, surface, lemma: NAME }),
  );
  return [...words.flatMap(word => restate(word, text)), ...names].sort(
    (a, b) => a.offset - b.offset,
  );
}
