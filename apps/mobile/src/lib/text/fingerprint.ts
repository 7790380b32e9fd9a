/** A number that tells two long strings apart (32-bit FNV-1a). SHA-1 in JavaScript would stall on a novel. */
export function fingerprint(text: string): number {
  let hash = 0x811c9dc5;
  for (let at = 0; at < text.length; at++) {
    hash = Math.imul(hash ^ text.charCodeAt(at), 0x01000193);
  }
  return hash;
}
