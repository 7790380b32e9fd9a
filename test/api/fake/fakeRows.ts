/** One account's synced rows, in memory, settled by the server's own rules. */
import {
  syncLimits,
  type PullReply,
  type PushResult,
  type SyncRow,
} from '@surayomi/contract';

import { ApiError } from '../../../apps/mobile/src/api/apiError';
import {
  settle,
  type Stamps,
} from '../../../apps/server/src/sync/lastWriteWins';
import { readSentRow } from '../../../apps/server/src/sync/sentRow';
import {
  keyOf,
  rowJson,
  type StoredRow,
} from '../../../apps/server/src/sync/storedRow';

function onTheWire(row: StoredRow): SyncRow {
  return JSON.parse(rowJson(row));
}

export class FakeRows {
  private readonly rows = new Map<
    string,
    StoredRow & Stamps & { sequence: number }
  >();
  private sequence = 0;
  private epoch = 0;

  push(sent: SyncRow): PushResult {
    const row = readSentRow(sent);
    if ('reason' in row) {
      return { outcome: 'refused', reason: row.reason };
    }
    const stored = this.rows.get(keyOf(row));
    const verdict = settle(row, stored, Date.now());
    if (verdict === 'lost') {
      return { outcome: 'lost', winner: onTheWire(stored ?? row) };
    }
    if ('reason' in verdict) {
      return { outcome: 'refused', reason: verdict.reason };
    }
    this.rows.set(keyOf(row), {
      ...row,
      ...verdict,
      sequence: ++this.sequence,
    });
    return {
      outcome: 'stored',
      updatedAt: new Date(verdict.stamp).toISOString(),
    };
  }

  pull(since: string): PullReply {
    const [epoch, after] = since
      ? since.split('.').map(Number)
      : [this.epoch, 0];
    if (epoch !== this.epoch) {
      throw new ApiError('server_restored');
    }
    const page = [...this.rows.values()]
      .filter(row => row.sequence > after)
      .sort((a, b) => a.sequence - b.sequence)
      .slice(0, syncLimits.pageRows);
    const reached = page.at(-1)?.sequence ?? after;
    return {
      rows: page.map(onTheWire),
      cursor: `${epoch}.${reached}`,
      more: reached < this.sequence,
    };
  }

  live(): SyncRow[] {
    return [...this.rows.values()].filter(row => row.payload).map(onTheWire);
  }

  startNewEpoch(): void {
    this.epoch++;
  }
}
