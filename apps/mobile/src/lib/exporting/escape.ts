/** Keeps characters from being read as markup. */

/** Writes each match of `special`, a global pattern of single characters, as an HTML character reference. */
export function withReferences(text: string, special: RegExp): string {
  return text.replace(special, char => `&#${char.charCodeAt(0)};`);
}
