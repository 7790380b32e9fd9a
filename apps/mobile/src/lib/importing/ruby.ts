/**
 * The author's readings. Each notation is first rewritten with Unicode's
 * annotation marks, which clean text never holds, so that other markup can be
 * removed around them before their offsets are counted.
 */
import type { Phrase } from '@surayomi/contract';

import { KANJI } from '../text/script';

export type Wording = Pick<Phrase, 'content' | 'ruby'>;

const scripts = [
  KANJI,
  'ァ-ヺーヽヾ',
  'ぁ-ゖゝゞ',
  '0-9A-Za-zÀ-ӿ０-９Ａ-Ｚａ-ｚ',
];
const lastRun = new RegExp(
  `$(?<=(${scripts.map(script => `[${script}]+`).join('|')}))`,
  'uy',
);
const annotation = /(?:\ufff9([^\ufff9-\ufffb]*))?\ufffa([^\ufffb]*)\ufffb/g;

/** Without a `base`, the reading belongs to the run of one script just before it. */
export function annotate(reading: string, base?: string): string {
  return `${base === undefined ? '' : `\ufff9${base}`}\ufffa${reading}\ufffb`;
}

function lastRunOf(text: string): string {
  lastRun.lastIndex = text.length;
  return lastRun.exec(text)?.[1] ?? '';
}

export function liftRuby(annotated: string): Wording {
  const ruby: Phrase['ruby'] = [];
  let content = '';
  let from = 0;
  for (const match of annotated.matchAll(annotation)) {
    const [whole, base, reading] = match;
    const before = annotated.slice(from, match.index);
    const { length } = base ?? lastRunOf(before);
    content += before + (base ?? '');
    from = match.index + whole.length;
    if (length > 0 && reading !== '') {
      ruby.push({ offset: content.length - length, length, reading });
    }
  }
  return { content: content + annotated.slice(from), ruby };
}
