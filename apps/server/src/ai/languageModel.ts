/** The one thing that the server asks of a language model. */

export interface Turn {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

export interface Prompt {
  name: string;
  turns: Turn[];
  /** The JSON Schema that the answer must follow. */
  schema: object;
  maxTokens: number;
  temperature: number;
}

export interface LanguageModel {
  /** The text of a whole answer. Rejects with a ModelFailure. */
  complete(prompt: Prompt, signal: AbortSignal): Promise<string>;
}

/** Its message is logged and sent to the caller, so it quotes neither prompt nor answer. */
export class ModelFailure extends Error {
  override name = 'ModelFailure';

  constructor(
    message: string,
    readonly outlook: 'passing' | 'lasting',
  ) {
    super(message);
  }
}
