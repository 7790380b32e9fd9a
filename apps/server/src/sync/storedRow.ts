/** A row as the server keeps it, and its way back onto the wire. */
import type { TableName } from '@surayomi/contract';

export interface RowKey {
  tableName: TableName;
  rowId: string;
}

export interface StoredRow extends RowKey {
  stamp: number;
  payload: string | null;
}

export function keyOf({ tableName, rowId }: RowKey): string {
  return `${tableName}/${rowId}`;
}

/** Every part was checked when it was pushed, so megabytes of phrases go out unparsed. */
export function rowJson({
  tableName,
  rowId,
  stamp,
  payload,
}: StoredRow): string {
  const updatedAt = new Date(stamp).toISOString();
  return `{"table":"${tableName}","rowId":"${rowId}","updatedAt":"${updatedAt}","payload":${payload}}`;
}
