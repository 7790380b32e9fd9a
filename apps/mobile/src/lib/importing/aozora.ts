/** The notation of Aozora Bunko, whose ruby web novels share. */
import { KANA, KANJI } from '../text/script';
import { annotate } from './ruby';

export interface Heading {
  title?: string;
  author?: string;
}

interface Work extends Heading {
  body: string;
  /** It has Aozora's legend or colophon, so 《》 can only be ruby. */
  isAozora: boolean;
}

/** How far from each end the legend and the colophon are looked for. */
const MARGIN = 8000;

const legend = /^-{10,}\n+.*記号について.*\n[^]*?^-{10,}$/m;
const colophonStarts = ['\n［＃本文終わり］', '\n底本：', '\n底本:'];
const colophonSign = /青空文庫|^入力[：:]/m;
/** Two to five short lines above a blank one. */
const bareHeading = /^\n*(?:[^\n。]{1,80}\n){2,5}(?=\n)/;
const otherContributor = /(?:訳|編|校訂)$/;

const describedCharacter = /※［＃[^［］]*］/g;
const note = /［＃(?:[^［］]|［[^［］]{0,200}］){0,400}］/g;
const rubyAfterBar = /[｜|]([^｜|《》]{1,100})《([^《》]{1,100})》/g;
const anyRuby = /《([^《》\ufff9]{1,100})》/g;
/** Elsewhere 《》 also quotes, as in 映画《羅生門》. */
const likelyRuby = new RegExp(`《(?<=[${KANJI}].)([${KANA}・]{1,100})》`, 'gu');

function readHeading(header: string): Heading {
  const [title, ...others] = header
    .replace(describedCharacter, '〓')
    .replace(note, '')
    .replace(anyRuby, '')
    .split('\n')
    .map(line => line.replaceAll('｜', '').trim())
    .filter(Boolean);
  const author = others.filter(line => !otherContributor.test(line)).pop();
  return { title, author };
}

function findColophon(text: string, hasLegend: boolean): number | undefined {
  const from = Math.max(0, text.length - MARGIN);
  const tail = text.slice(from);
  const at = colophonStarts
    .map(start => tail.lastIndexOf(start))
    .find(index => index >= 0);
  return at !== undefined && (hasLegend || colophonSign.test(tail.slice(at)))
    ? from + at
    : undefined;
}

/** Parts a work from its heading, legend and colophon. Any other text comes back whole. */
export function unwrapWork(text: string): Work {
  const top = text.slice(0, MARGIN);
  const foundLegend = legend.exec(top);
  const end = findColophon(text, foundLegend !== null);
  if (!foundLegend && end === undefined) {
    return { body: text, isAozora: false };
  }
  const work = text.slice(0, end).replace(foundLegend?.[0] ?? '', '\n');
  const header = bareHeading.exec(work)?.[0] ?? '';
  return {
    ...readHeading(header),
    body: work.slice(header.length).replace(/^\n+/, ''),
    isAozora: true,
  };
}

/** Drops a line's notes and marks its ruby for `liftRuby`. */
export function annotateLine(line: string, isAozora: boolean): string {
  return line
    .replace(describedCharacter, '〓')
    .replace(note, '')
    .replace(rubyAfterBar, (_, base, reading) => annotate(reading, base))
    .replace(isAozora ? anyRuby : likelyRuby, (_, reading) =>
      annotate(reading),
    );
}
