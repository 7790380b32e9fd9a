/** A model server that misbehaves on cue, and otherwise answers as the sample model does. */
import type { IncomingMessage, ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';

import {
  completionOf,
  sampleAnswer,
  type CompletionRequest,
} from '../../dev/backend/sampleModel';
import { serve, type RunningServer } from '../../dev/listen';

export type Behaviour = (response: ServerResponse) => unknown;

export interface ModelCall extends Pick<IncomingMessage, 'url' | 'headers'> {
  body: CompletionRequest;
  /** Whether the caller hung up before it was answered. */
  abandoned: boolean;
}

export interface ScriptedModel extends RunningServer {
  env: Record<string, string>;
  calls: ModelCall[];
  /** One behaviour for each of the next calls. */
  next(...behaviours: Behaviour[]): void;
  reset(): void;
}

export function answers(answer: object, when?: Promise<unknown>): Behaviour {
  return async response => {
    await when;
    response.end(completionOf(answer));
  };
}

export function sends(message: object, finish_reason = 'stop'): Behaviour {
  return response =>
    response.end(JSON.stringify({ choices: [{ message, finish_reason }] }));
}

export function failsWith(status: number): Behaviour {
  return response => response.writeHead(status).end('{"error":{}}');
}

export const refuses = sends({ content: null, refusal: 'I cannot help.' });
export const hangs: Behaviour = () => {};

export async function startScriptedModel(): Promise<ScriptedModel> {
  const calls: ModelCall[] = [];
  const script: Behaviour[] = [];
  const server = await serve(async (request, response) => {
    const body = (await json(request)) as CompletionRequest;
    const call = {
      url: request.url,
      headers: request.headers,
      body,
      abandoned: false,
    };
    calls.push(call);
    response.once('close', () => (call.abandoned = !response.writableEnded));
    (script.shift() ?? answers(sampleAnswer(body)))(response);
  });
  return {
    ...server,
    env: { AI_URL: server.url, AI_MODEL: 'scripted' },
    calls,
    next: (...behaviours) => script.push(...behaviours),
    reset() {
      calls.length = 0;
      script.length = 0;
    },
  };
}
