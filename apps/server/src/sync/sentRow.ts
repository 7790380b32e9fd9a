/** Checks one pushed row and puts it in the form in which it is stored. */
import { syncLimits, syncRow } from '@surayomi/contract';

import type { StoredRow } from './storedRow';

/** Earlier than this, a stamp could not be written back as the contract spells it. */
const earliestStamp = Date.parse('0000-01-01T00:00:00Z');

export function readSentRow(sent: unknown): StoredRow | { reason: string } {
  const { data: row, error } = syncRow.safeParse(sent);
  if (error) {
    const [{ path, message }] = error.issues;
    return { reason: `${path.join('.') || 'row'}: ${message}` };
  }
  const stamp = Date.parse(row.updatedAt);
  if (stamp < earliestStamp) {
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
  };
}
