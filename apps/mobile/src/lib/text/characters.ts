/** Cuts text by the characters that a reader sees, so that 𠮟 is never halved. */

export function firstCharacters(text: string, count: number): string {
  return [...text.slice(0, 2 * count)].slice(0, count).join('');
}

export function lastCharacters(text: string, count: number): string {
  return [...text.slice(-2 * count)].slice(-count).join('');
}

/** A Japanese character takes two columns. */
export function firstColumns(text: string, columns: number): string {
  let left = columns;
  return [...firstCharacters(text, columns)]
    .filter(char => (left -= char < '\u3000' ? 1 : 2) >= 0)
    .join('');
}
