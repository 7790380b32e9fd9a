/** Finds the generated media files beside this one. `clip.webm` and `tone.mp3` last 12 s. */
import { readFileSync } from 'node:fs';

export function sampleMedia(name: string): {
  name: string;
  content: Uint8Array;
} {
  return { name, content: readFileSync(new URL(name, import.meta.url)) };
}
