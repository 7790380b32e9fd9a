/** Decides what a log line may hold: never a secret, an address or a learner's text. */
import type { FastifyRequest } from 'fastify';

type LoggedError = { type: string; message: string; stack: string };

export function rootCause(error: unknown): NodeJS.ErrnoException {
  if (!(error instanceof Error)) {
    return new Error(String(error));
  }
  return error.cause instanceof Error ? rootCause(error.cause) : error;
}

/** Messages quote query parameters and recipients, so the error's code stands in. */
function describeError(error: unknown): LoggedError {
  const { name, code = '', message, stack = '' } = rootCause(error);
  const frames = stack.split('\n').slice(message.split('\n').length);
  return { type: name, message: String(code), stack: frames.join('\n') };
}

export const logSerializers = {
  req: (request: FastifyRequest): Record<string, unknown> => ({
    method: request.method,
    route: request.routeOptions.url,
  }),
  err: describeError,
};
