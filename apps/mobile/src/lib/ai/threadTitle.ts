/** Names a conversation after its first message. */
import { firstCharacters } from '../text/characters';

const LONGEST_TITLE = 40;

export function threadTitle(message: string): string {
  const line = message.trim().replace(/\s+/g, ' ');
  const start = firstCharacters(line, LONGEST_TITLE);
  return start === line ? line : `${start.trimEnd()}…`;
}
