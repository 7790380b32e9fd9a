/** Lets a shutdown wait for the work under way, and for nothing else. */
import type { FastifyReply } from 'fastify';

import type { Api } from './api';

/** Lets `work` go on after the reply. A failure is logged under `name`. */
export type RunInBackground = (name: string, work: Promise<unknown>) => void;

export function trackBackgroundWork(api: Api): RunInBackground {
  const running = new Set<Promise<unknown>>();
  api.addHook('onClose', async () => {
    await Promise.all(running);
  });
  return (name, work) => {
    const tracked = work
      .catch(err => api.log.error({ err }, `${name} failed`))
      .finally(() => running.delete(tracked));
    running.add(tracked);
  };
}

/** A connection that is busy when the shutdown starts would otherwise be kept alive. */
export function closeConnectionsOnShutdown(api: Api): void {
  api.addHook('onResponse', async () => {
    if (!api.server.listening) {
      api.server.closeIdleConnections();
    }
  });
}

/** A shutdown does not wait for a call whose caller has hung up, so the database may be gone before the call ends. */
export function isDroppedByShutdown(reply: FastifyReply): boolean {
  return !reply.raw.socket?.writable && !reply.server.server.listening;
}
