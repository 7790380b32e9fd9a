/** Makes every route of a scope need an access token, and gives it `request.caller`. */
import type { Context } from '../context';
import type { Api } from '../http/api';
import { authenticate } from './sessions';
import type { Caller } from './tokens';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller;
  }
}

export function requireSession(api: Api, context: Context): void {
  api.decorateRequest('caller');
  // Before the body is read, so that only a user can make the server hold a large one.
  api.addHook('onRequest', async request => {
    const token = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
    request.caller = await authenticate(context, token ?? '');
  });
}
