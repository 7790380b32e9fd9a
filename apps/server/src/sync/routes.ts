/** The routes that move a user's rows: push, pull and export. */
import { Readable } from 'node:stream';

import { pullQuery, pushRequest, syncLimits } from '@surayomi/contract';

import { publicUser, readUser } from '../accounts/users';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { exportJson } from './export';
import { pull } from './pull';
import { push } from './push';

const json = 'application/json; charset=utf-8';

export function syncRoutes(api: Api, { db }: Context): void {
  api.post(
    '/sync/push',
    { bodyLimit: syncLimits.pushBytes, schema: { body: pushRequest } },
    async ({ caller, body }, reply) =>
      reply.type(json).send(await push(db, caller.userId, body.rows)),
  );

  api.get(
    '/sync/pull',
    { schema: { querystring: pullQuery } },
    async ({ caller, query }, reply) =>
      reply.type(json).send(await pull(db, caller.userId, query.since)),
  );

  api.get('/export', async ({ caller }, reply) => {
    const user = publicUser(await readUser(db, caller.userId));
    return reply
      .type(json)
      .header(
        'content-disposition',
        'attachment; filename="surayomi-export.json"',
      )
      .send(Readable.from(exportJson(db, user), { objectMode: false }));
  });
}
