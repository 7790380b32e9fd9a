/** Checks one pushed row and puts it in the form in which it is stored. */
import { syncLimits, syncRow } from '@surayomi/contract';
import { z } from 'zod';

import type { StoredRow } from './storedRow';

export interface SentRow extends StoredRow {
  basedOn: number | null;
}

/** Why a row is refused. */
export interface Unfit {
  reason: string;
}

const rowSchema = z.compile(syncRow);

/** Earlier than this, a stamp could not be written back as the contract spells it. */
const EARLIEST_STAMP = Date.parse('0000-01-01T00:00:00Z');

/** Looks only at the start of long lists: describing millions of faults would fill the memory. */
function firstFault(sent: unknown): string {
  const start = JSON.stringify(sent, (_name, value) =>
    Array.isArray(value) ? value.slice(0, 50) : value,
  );
  const issue = syncRow.safeParse(JSON.parse(start)).error?.issues[0];
  return issue
    ? `${issue.path.join('.') || 'row'}: ${issue.message}`
    : 'payload: Invalid item in a list';
}

export function readSentRow(sent: unknown): SentRow | Unfit {
  if (!z.validate(rowSchema, sent)) {
    return { reason: firstFault(sent) };
  }
  const row = rowSchema.parse(sent);
  const stamp = Date.parse(row.updatedAt);
  if (stamp < EARLIEST_STAMP) {
    return { reason: 'updatedAt: Too early' };
  }
  const payload = row.payload && JSON.stringify(row.payload);
  if (payload && Buffer.byteLength(payload) > syncLimits.payloadBytes) {
    return {
      reason: `payload: Expected at most ${syncLimits.payloadBytes} bytes`,
    };
  }
  return {
    tableName: row.table,
    rowId: row.rowId.toLowerCase(),
    stamp,
    payload,
    basedOn: row.basedOn ? Date.parse(row.basedOn) : null,
  };
}
