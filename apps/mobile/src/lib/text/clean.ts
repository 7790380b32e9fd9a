/** Rids text of what cannot be seen but would split words. */

/* eslint-disable no-control-regex -- Control characters are what this file looks for. */
const lineEnd = /\r\r?\n|[\r\v\f\u0085\u2028\u2029]/g;
/** Joiners and variation selectors are not among them, since they shape what is drawn. */
const invisible =
  /[\0-\x08\x0e-\x1f\x7f-\x9f\xad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff\ufff9-\ufffb]/g;
/* eslint-enable no-control-regex */
export const halfPair =
  /[\ud800-\udbff](?![\udc00-\udfff])|[\udc00-\udfff](?<![\ud800-\udbff].)/g;

/** Apple's file names spell が as か and a mark, and text copied from a PDF has the radical ⼈ for 人. */
const lookalike = /[\u3046-\u30fd][\u3099\u309a]|[\u2f00-\u2fd5]/g;

export function cleanText(text: string): string {
  return text
    .replace(lineEnd, '\n')
    .replace(halfPair, '')
    .replace(invisible, '')
    .replace(lookalike, found => found.normalize('NFKC'));
}

/** For a title, a name or a tag. */
export function cleanLine(text: string): string {
  return cleanText(text)
    .replace(/[\n\t]+/g, ' ')
    .trim();
}
