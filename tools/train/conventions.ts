/** Restates the corpus of words where its conventions differ from the analyser's. */
import type { Annotated, Annotation } from './corpus';

/** The corpus has these as words of their own. We join them, or their first part, to the word before. */
export const endingLemmas = new Set(
  `居る たい たがる がる なさい そう そうだ さ げ な 無い ない ず まい ます ましょうか じゃう ちゃう たら たり ば 無ければ なきゃ
  ねばならない 無くてはならない 無くてはいけない なければいけない ないと行けない ない内に ざるを得ない ずには居られない`.split(
    /\s+/,
  ),
);

/** The lemma of a stretch that the corpus leaves out, which is nearly always a name. */
export const NAME = 'NI';

type Part = [lemma: string, lemmaReading: string];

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

function restate(word: Annotation, text: string): Annotation[] {
  const { offset, surface } = word;
  if (word.lemma === '何' && !word.lemmaReading) {
    const isNan =
      surface === 'なん' ||
      /^何([だでとのなてじ]|(?!一つ)[一-鿿ァ-ヶ])/.test(text.slice(offset));
    return [{ ...word, lemmaReading: isNan ? 'なん' : 'なに' }];
  }
  if (word.lemma === 'になる') {
    return [
      part(offset, 'に', ['に', 'に']),
      part(offset + 1, surface.slice(1), ['成る', 'なる']),
    ];
  }
  if (word.lemma === '為せる') {
    return [part(offset, surface, ['為る', 'する'])];
  }
  for (const [pattern, name] of renamed) {
    if (pattern.test(surface)) {
      return [part(offset, surface, name)];
    }
  }
  for (const [pattern, name] of splitOff) {
    const found = pattern.exec(surface);
    if (
      found &&
      (endingLemmas.has(word.lemma) ||
        !(word.lemmaReading ?? word.lemma).endsWith(found[0]))
    ) {
      return [
        { ...word, surface: surface.slice(0, found.index) },
        part(offset + found.index, found[0], name),
      ];
    }
  }
  return [word];
}

function part(
  offset: number,
  surface: string,
  [lemma, lemmaReading]: Part,
): Annotation {
  return { offset, surface, lemma, lemmaReading };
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
