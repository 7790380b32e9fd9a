/** Rows as they travel between devices and the server, and the export that lists them. */
import { z } from 'zod';

import { user } from './accounts';
import { id, instant } from './fields';
import { payloadSchemas, type Payload, type TableName } from './payloads';

const MEBIBYTE = 1024 * 1024;

export const syncLimits = {
  /** The longest text, cut into phrases of one character, is about 22 MiB. */
  payloadBytes: 32 * MEBIBYTE,
  pushBytes: 40 * MEBIBYTE,
  pushRows: 10_000,
  pageRows: 1_000,
  /** A page ends with the row that takes it past this size. */
  pageBytes: 2 * MEBIBYTE,
} as const;

/** Every reply carries the server's clock under this header, in ISO 8601. */
export const serverTimeHeader = 'server-time';

export const tableNames = Object.keys(payloadSchemas) as TableName[];

/** One version of a row. A null payload is a deletion. */
export type SyncRow<T extends TableName = TableName> = {
  [Name in T]: {
    table: Name;
    rowId: string;
    updatedAt: string;
    payload: Payload<Name> | null;
    /** In a push: refuse to overwrite a version later than this, the last that the device saw. */
    basedOn?: string;
  };
}[T];

const [firstTable, ...otherTables] = tableNames.map(table =>
  z.object({
    table: z.literal(table),
    rowId: id,
    updatedAt: instant,
    payload: payloadSchemas[table].nullable(),
    basedOn: instant.optional(),
  }),
);

// The map above pairs each table with its payload, which its type cannot say.
export const syncRow = z.discriminatedUnion('table', [
  firstTable,
  ...otherTables,
]) as z.ZodType<SyncRow>;

/** Rows are checked one by one, so that a bad row refuses only itself. */
export const pushRequest = z.object({
  rows: z.array(z.unknown()).max(syncLimits.pushRows),
});

export const pushResult = z.discriminatedUnion('outcome', [
  z.object({ outcome: z.literal('stored'), updatedAt: instant }),
  z.object({ outcome: z.literal('lost'), winner: syncRow }),
  z.object({ outcome: z.literal('refused'), reason: z.string() }),
]);
export type PushResult = z.infer<typeof pushResult>;

export const pushReply = z.object({ results: z.array(pushResult) });
export type PushReply = z.infer<typeof pushReply>;

export const pullQuery = z.object({ since: z.string().max(100).default('') });

export const pullReply = z.object({
  rows: z.array(syncRow),
  cursor: z.string(),
  more: z.boolean(),
});
export type PullReply = z.infer<typeof pullReply>;

export const accountExport = z.object({
  format: z.literal('surayomi-export'),
  version: z.literal(1),
  exportedAt: instant,
  user,
  rows: z.array(syncRow),
});
export type AccountExport = z.infer<typeof accountExport>;
