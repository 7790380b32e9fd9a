/** Puts the API together from its dependencies. */
import cors from '@fastify/cors';
import { serverTimeHeader } from '@surayomi/contract';
import { sql } from 'drizzle-orm';
import fastify from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';

import { accountRoutes } from './accounts/accountRoutes';
import { requireSession } from './accounts/requireSession';
import { sessionRoutes, signInRoutes } from './accounts/signInRoutes';
import { aiRoutes } from './ai/routes';
import { createLimiter } from './attempts/limiter';
import type { Context, Dependencies } from './context';
import { diagnosticsRoutes } from './diagnostics/routes';
import type { Api } from './http/api';
import { answerErrors } from './http/errors';
import { acceptJson } from './http/json';
import {
  closeConnectionsOnShutdown,
  trackBackgroundWork,
} from './http/lifecycle';
import { logSerializers } from './http/logging';
import { deriveKeys } from './keys';
import { syncRoutes } from './sync/routes';

function createApi({ settings, logStream }: Dependencies): Api {
  const api = fastify({
    bodyLimit: 64 * 1024,
    requestTimeout: 5 * 60_000,
    trustProxy: settings.TRUSTED_PROXIES,
    logger: {
      level: settings.LOG_LEVEL,
      serializers: logSerializers,
      stream: logStream,
    },
  }).withTypeProvider<ZodTypeProvider>();

  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(serializerCompiler);
  acceptJson(api);
  answerErrors(api);
  closeConnectionsOnShutdown(api);
  api.register(cors, {
    origin: settings.CORS_ORIGINS,
    methods: ['GET', 'POST', 'PATCH', 'DELETE'],
    exposedHeaders: [serverTimeHeader],
    maxAge: 3_600,
  });
  api.addHook('onSend', async (_request, reply) => {
    reply.header(serverTimeHeader, new Date().toISOString());
    reply.header('cache-control', 'no-store');
  });
  return api;
}

export function buildApp(dependencies: Dependencies): Api {
  const api = createApi(dependencies);
  const keys = deriveKeys(dependencies.settings.TOKEN_SECRET);
  const context: Context = {
    ...dependencies,
    keys,
    log: api.log,
    limiter: createLimiter(dependencies.db, keys),
    inBackground: trackBackgroundWork(api),
  };

  api.get('/health', { logLevel: 'warn' }, async () => {
    await context.db.execute(sql`select 1`);
    return { ok: true };
  });
  api.register(async open => signInRoutes(open, context));
  sessionRoutes(api, context);
  diagnosticsRoutes(api, context);

  api.register(async signedIn => {
    requireSession(signedIn, context);
    accountRoutes(signedIn, context);
    syncRoutes(signedIn, context);
    aiRoutes(signedIn, context);
  });
  return api;
}
