/** Cuts text by the characters that a reader sees, so that 𠮟 is never halved. */

export function firstCharacters(text: string, count: number): string {
  return [...text.slice(0, 2 * count)].slice(0, count).join('');
}
