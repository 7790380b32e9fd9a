/** Turns a cue's styled lines into plain wording with ruby. */
import { decodeHTMLStrict } from 'entities/decode';

import { cleanText } from '../text/clean';
import { KANA, KANJI } from '../text/script';
import { annotate, liftRuby, type Wording } from './ruby';

const lineBreak = /<br\s*\/?>|\\N/gi;
/** Tags are named, since subtitles also set narration in angle brackets. */
const styling =
  /<\/?(?:[bciuspv]|font|span|div|em|strong|small|big|lang|rb)(?:[\s.][^<>]*)?>|<\d[\d:.]+>|\{\\[^{}]*\}|\{\/?[biu]\}|<rp>[^<]*<\/rp>/gi;
const rubyPair =
  /(?:<ruby(?:\s[^<>]*)?>|<\/rt>)([^<]*)<rt(?:\s[^<>]*)?>([^<]*)/gi;
const rubyTag = /<\/?(?:ruby|rt)(?:\s[^<>]*)?>/gi;
const entity = /&#?\w+;/g;
/** The last part leaves alone what is already inside an annotation. */
const inlineReading = new RegExp(
  `([${KANJI}]{1,12})[(（]([${KANA}]{1,20})[)）](?![^\\ufff9]{0,100}[\\ufffa\\ufffb])`,
  'gu',
);

/** Brackets do not say where a reading starts, but no kanji is read with less than a syllable. */
function annotateRun(kanji: string, reading: string): string {
  const syllables = reading.replace(/[ゃゅょっんャュョッンー]/g, '').length;
  const base = [...kanji].slice(-Math.max(1, syllables)).join('');
  return kanji.slice(0, -base.length) + annotate(reading, base);
}

export function readCueText(lines: readonly string[]): Wording {
  const annotated = lines
    .join('\n')
    .replace(lineBreak, '\n')
    .replaceAll('\\h', ' ')
    .replace(styling, '')
    .replace(rubyPair, (_, base: string, reading: string) =>
      base.trim() === '' ? base : annotate(reading.trim(), base.trim()),
    )
    .replace(rubyTag, '')
    .replace(entity, found => cleanText(decodeHTMLStrict(found)))
    .replace(inlineReading, (_, kanji, reading) => annotateRun(kanji, reading));
  return liftRuby(
    annotated
      .split('\n')
      .map(line => line.trim())
      .filter(Boolean)
      .join('\n'),
  );
}
