/** What every file of routes shares. */
import { doneReply, type DoneReply } from '@surayomi/contract';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

/** Fastify, with requests and replies typed by their zod schemas. */
export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export const doneResponse = { 200: doneReply };

export async function done(work: Promise<unknown>): Promise<DoneReply> {
  await work;
  return { ok: true };
}
