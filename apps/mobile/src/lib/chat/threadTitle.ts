/** Names a conversation after its first message. */
const LONGEST_TITLE = 40;

export function threadTitle(message: string): string {
  const characters = [...message.trim().replace(/\s+/g, ' ')];
  return characters.length > LONGEST_TITLE
    ? `${characters.slice(0, LONGEST_TITLE).join('').trimEnd()}…`
    : characters.join('');
}
