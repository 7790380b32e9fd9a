/** Answers every failure with the contract's `{code, message}`. */
import { errorStatuses } from '@surayomi/contract';
import type { FastifyError, FastifyReply } from 'fastify';

import { isConnectionFailure } from '../db/database';
import type { Api } from './api';
import { isDroppedByShutdown } from './lifecycle';
import { rootCause } from './logging';
import { Refusal } from './refusal';

const LONGEST_MESSAGE = 300;

function asRefusal(error: FastifyError, reply: FastifyReply): Refusal {
  if (error instanceof Refusal) {
    return error;
  }
  if (error.statusCode === 413) {
    return new Refusal(
      'too_large',
      `The body may hold at most ${reply.request.routeOptions.bodyLimit} bytes.`,
    );
  }
  if (error.statusCode && error.statusCode < 500) {
    return new Refusal(
      'invalid_request',
      error.message.slice(0, LONGEST_MESSAGE),
    );
  }
  if (isDroppedByShutdown(reply)) {
    reply.log.info({ err: error }, 'request dropped');
  } else {
    reply.log.error({ err: error }, 'request failed');
  }
  return isConnectionFailure(rootCause(error))
    ? new Refusal(
        'unavailable',
        'The database cannot be reached. Try again soon.',
      )
    : new Refusal('internal', 'Something went wrong on the server.');
}

export function answerErrors(api: Api): void {
  api.setErrorHandler<FastifyError>((error, _request, reply) => {
    const { code, message, retryAfterSeconds } = asRefusal(error, reply);
    if (retryAfterSeconds) {
      reply.header('retry-after', retryAfterSeconds);
    }
    return reply.code(errorStatuses[code]).send({ code, message });
  });
  api.setNotFoundHandler(async () => {
    throw new Refusal('not_found', 'There is no such endpoint.');
  });
}
