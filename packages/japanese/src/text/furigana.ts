/** Shares a word's reading out among its kanji. */
import { normalise } from './respell';
import { KANJI, toHiragana } from './script';

export interface FuriganaPart {
  text: string;
  reading?: string;
}

/** Digits, letters and the ヶ of 一ヶ月 are read together with the kanji beside them. */
const READ_ALOUD = `${KANJI}々〆〇〓ヶヵ0-9０-９A-Za-zＡ-Ｚａ-ｚ\\u2e80-\\u2fd5\\ufe00-\\ufe0f\\u{e0100}-\\u{e01ef}`;
const runs = new RegExp(`([${READ_ALOUD}]+)`, 'u');
const needsReading = new RegExp(`[${KANJI}々〆〓\\u2e80-\\u2fd5]`, 'u');
/** More runs than any entry has. Beyond it, aligning could backtrack for long. */
const MOST_RUNS = 25;

/** 食べる read たべる gives 食 with た, then べる. The parts' texts add up to the surface. */
export function furigana(surface: string, reading: string): FuriganaPart[] {
  if (!reading || !needsReading.test(surface)) {
    return [{ text: surface }];
  }
  // Kana at the even places, possibly empty at either end, and kanji at the odd ones.
  const texts = surface.split(runs);
  const outerKanaOnly = [
    texts[0],
    texts.slice(1, -1).join(''),
    texts[texts.length - 1],
  ];
  return (
    align(texts, reading) ??
    align(outerKanaOnly, reading) ?? [{ text: surface, reading }]
  );
}

function align(texts: string[], reading: string): FuriganaPart[] | undefined {
  if (texts.length > MOST_RUNS) {
    return undefined;
  }
  const pattern = texts
    .map((text, i) => `(${i % 2 ? '.+?' : soundOf(text)})`)
    .join('');
  // The last っ of a cry (待てっ) may not be in the reading.
  const shares = new RegExp(`^${pattern.replace(/っ\)$/, 'っ?)')}$`)
    .exec(toHiragana(reading))
    ?.slice(1);
  return shares
    ?.map((share, i) =>
      needsReading.test(texts[i])
        ? { text: texts[i], reading: share }
        : { text: texts[i] },
    )
    .filter(part => part.text);
}

/** A pattern for how kana appear in a reading, which may spell out or drop marks such as ー and ゝ. */
function soundOf(kana: string): string {
  return toHiragana(normalise(kana)?.text ?? kana).replace(
    /(?:[^あ-ん]|[ぃぅぇぉゐゑぢづ])+/g,
    marks =>
      /[ゝゞゐゑぢづ]/.test(marks)
        ? `.{1,${marks.length}}`
        : `[ぁ-おっー・]{0,${marks.length}}`,
  );
}
