/** Turns the end of a thread into the turns of a prompt. */
import type { Payload } from '@surayomi/contract';

import { quoteCorrection } from './corrections';
import { dataTurn } from './grounding';
import type { Turn } from './languageModel';

type Message = Payload<'chatMessages'>;

const MOST_EXCHANGES = 8;
const MOST_CHARACTERS = 3_000;
const LONGEST_MESSAGE = 700;
const LONGEST_CORRECTIONS = 600;

function clip(text: string): string {
  return [...text].slice(0, LONGEST_MESSAGE).join('');
}

/** Earlier corrections are shown too, or the model would follow its own example and give none. */
function exchange(asked: Message, answered: Message): Turn[] {
  const corrections = (asked.corrections ?? []).map(correction =>
    quoteCorrection(asked.content, correction),
  );
  const fit = JSON.stringify(corrections).length <= LONGEST_CORRECTIONS;
  return [
    dataTurn('user', { message: clip(asked.content) }),
    dataTurn('assistant', {
      corrections: fit ? corrections : [],
      reply: clip(answered.content),
    }),
  ];
}

/** Whole exchanges only: many chat templates refuse turns that do not alternate. */
export function historyTurns(messages: readonly Message[]): Turn[] {
  const thread = messages.toSorted(
    (one, other) => Date.parse(one.createdAt) - Date.parse(other.createdAt),
  );
  const turns = thread
    .slice(-2 * MOST_EXCHANGES)
    .flatMap((message, at, recent) =>
      message.role === 'user' && recent[at + 1]?.role === 'assistant'
        ? exchange(message, recent[at + 1])
        : [],
    );
  const size = (): number =>
    turns.reduce((sum, turn) => sum + turn.content.length, 0);
  while (turns.length > 2 && size() > MOST_CHARACTERS) {
    turns.splice(0, 2);
  }
  return turns;
}
