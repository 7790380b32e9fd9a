/** Takes crash reports without learning whose they are. */
import { crashReport } from '@surayomi/contract';

import type { Limit } from '../attempts/limiter';
import type { Context } from '../context';
import { done, doneResponse, type Api } from '../http/api';
import { crashReports } from './tables';

/** One count for all senders, since a count for each would store their addresses. */
const reportLimit: Limit = {
  name: 'crash reports',
  attempts: 1_000,
  minutes: 60,
};

export function diagnosticsRoutes(api: Api, { db, limiter }: Context): void {
  api.post(
    '/diagnostics',
    { schema: { body: crashReport, response: doneResponse } },
    async ({ body }) => {
      await limiter.spend(reportLimit, 'everyone');
      return done(db.insert(crashReports).values({ report: body }));
    },
  );
}
