/** Sends crash reports, if the learner has turned that on. */
import { crashReport, type CrashReport } from '@surayomi/contract';

import { appVersion } from '../../lib/appVersion';
import { createQueue } from '../../lib/async/queue';
import { describeCrash } from '../../lib/describeCrash';
import { parseJson } from '../../lib/text/parseJson';
import type { Services } from '../services';

export interface Diagnostics {
  /** Never rejects, or a failure to report would be reported in turn. */
  report(error: unknown): Promise<void>;
  /** Sends the report that a crash or a lost connection left behind. */
  sendWaiting(): Promise<void>;
}

/** A fault in a loop must not flood the server. */
const REPORTS_PER_LAUNCH = 10;

export function createDiagnostics({
  device,
  api,
  sessions,
}: Pick<Services, 'device' | 'api' | 'sessions'>): Diagnostics {
  const { settings } = device;
  const inTurn = createQueue();
  let reports = 0;

  /** Where the latest report waits. Null without consent. */
  function waitingKey(): string | null {
    const user = sessions.current()?.user;
    return user?.diagnosticsEnabled ? `${user.id}.crashReport` : null;
  }

  async function send(): Promise<void> {
    const key = waitingKey();
    const stored = key && settings.get(key);
    if (key && stored) {
      await api.sendDiagnostics(crashReport.parse(parseJson(stored)));
      if (settings.get(key) === stored) {
        settings.remove(key);
      }
    }
  }

  const sendWaiting = (): Promise<void> => inTurn(send).catch(() => undefined);

  /** Stores the report before its first await, since a fatal error ends the app at once. */
  async function keep(error: unknown): Promise<void> {
    const key = waitingKey();
    if (key && reports++ < REPORTS_PER_LAUNCH) {
      const { platform, osVersion } = device.crashes;
      const report: CrashReport = {
        ...describeCrash(error),
        appVersion,
        platform,
        osVersion,
      };
      settings.set(key, JSON.stringify(report));
      await sendWaiting();
    }
  }

  return { sendWaiting, report: error => keep(error).catch(() => undefined) };
}
