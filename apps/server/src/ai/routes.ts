/** The routes that ask the language model, with the limit and the deadline that they share. */
import {
  chatReply,
  chatRequest,
  explainReply,
  explainRequest,
} from '@surayomi/contract';
import type { FastifyReply } from 'fastify';

import type { Context } from '../context';
import type { Api } from '../http/api';
import { Refusal } from '../http/refusal';
import { chat } from './chat';
import { explain } from './explain';
import { ModelFailure } from './languageModel';
import type { Tutor } from './tutor';

/** Fires at the deadline or when the caller leaves, so that the model stops working for nobody. */
function whileWanted(reply: FastifyReply, seconds: number): AbortSignal {
  const wanted = new AbortController();
  const end = (why: string): void => {
    clearTimeout(deadline);
    wanted.abort(new ModelFailure(why, 'lasting'));
  };
  const deadline = setTimeout(
    () => end(`The model gave no answer within ${seconds} s.`),
    Math.max(0, seconds * 1000 - reply.elapsedTime),
  );
  if (reply.raw.destroyed) {
    end('The caller left.');
  }
  reply.raw.once('close', () => end('The caller left.'));
  return wanted.signal;
}

type Consultation<Reply> = (
  tutor: Tutor,
  signal: AbortSignal,
) => Promise<Reply>;

async function consult<Reply>(
  { tutor, limiter, settings }: Context,
  reply: FastifyReply,
  answer: Consultation<Reply>,
): Promise<Reply> {
  if (!tutor) {
    throw new Refusal(
      'ai_not_configured',
      'This server has no language model: AI_URL and AI_MODEL are not set.',
    );
  }
  await limiter.spend(
    { name: 'AI calls', attempts: settings.AI_CALLS_PER_HOUR, minutes: 60 },
    reply.request.caller.userId,
  );
  const signal = whileWanted(reply, settings.AI_TIMEOUT_SECONDS);
  try {
    return await answer(tutor, signal);
  } catch (error) {
    const failure = signal.aborted ? signal.reason : error;
    if (!(failure instanceof ModelFailure)) {
      throw error;
    }
    reply.log.warn(failure.message);
    throw new Refusal('ai_failed', failure.message);
  }
}

export function aiRoutes(api: Api, context: Context): void {
  api.post(
    '/ai/explain',
    { schema: { body: explainRequest, response: { 200: explainReply } } },
    ({ body }, reply) =>
      consult(context, reply, (tutor, signal) =>
        explain(tutor, body.sentence, signal),
      ),
  );

  api.post(
    '/ai/chat',
    { schema: { body: chatRequest, response: { 200: chatReply } } },
    ({ caller: { userId }, body }, reply) =>
      consult(context, reply, (tutor, signal) =>
        chat(tutor, context.db, { userId, ...body }, signal),
      ),
  );
}
