/** Asks the operator's model server, in the chat completions protocol of llama.cpp, Ollama and vLLM. */
import { z } from 'zod';

import { ModelFailure, type LanguageModel, type Prompt } from './languageModel';

interface Options {
  url: string;
  model?: string;
  key?: string;
  extraBody: Record<string, unknown>;
}

const completion = z.object({
  choices: z.array(
    z.object({
      finish_reason: z.string().nullish(),
      message: z.object({
        content: z.string().nullish(),
        refusal: z.string().nullish(),
      }),
    }),
  ),
});

function requestBody(prompt: Prompt, { model, extraBody }: Options): string {
  return JSON.stringify({
    model,
    messages: prompt.turns,
    max_tokens: prompt.maxTokens,
    temperature: prompt.temperature,
    response_format: {
      type: 'json_schema',
      json_schema: { name: prompt.name, strict: true, schema: prompt.schema },
    },
    ...extraBody,
  });
}

async function readAnswer(response: Response): Promise<string> {
  const body = await response.json().catch(() => null);
  if (!response.ok) {
    const busy = response.status >= 500 || response.status === 429;
    throw new ModelFailure(
      `The model server answered with status ${response.status}.`,
      busy ? 'passing' : 'lasting',
    );
  }
  const choice = completion.safeParse(body).data?.choices.at(0);
  if (!choice) {
    throw new ModelFailure('The model server sent no completion.', 'passing');
  }
  if (choice.message.refusal || choice.finish_reason === 'content_filter') {
    throw new ModelFailure('The model refused to answer.', 'lasting');
  }
  if (choice.finish_reason === 'length') {
    throw new ModelFailure('The answer was cut off at max_tokens.', 'lasting');
  }
  return choice.message.content ?? '';
}

export function connectModelServer(options: Options): LanguageModel {
  // Model servers' own manuals give their address both with /v1 and without.
  const base = options.url.replace(/\/(v1\/?)?$/, '');
  const headers = {
    'content-type': 'application/json',
    ...(options.key && { authorization: `Bearer ${options.key}` }),
  };
  return {
    async complete(prompt, signal) {
      const response = await fetch(`${base}/v1/chat/completions`, {
        method: 'POST',
        headers,
        body: requestBody(prompt, options),
        signal,
      }).catch(() => {
        throw new ModelFailure(
          'The model server cannot be reached.',
          'passing',
        );
      });
      return readAnswer(response);
    },
  };
}
