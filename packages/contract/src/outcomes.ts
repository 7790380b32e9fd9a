/** How a call ends when it has no data to give: plainly done, or refused with a code. */
import { z } from 'zod';

export const errorStatuses = {
  invalid_request: 400,
  /** A mailed code that is wrong, used, expired or tried too often. */
  invalid_code: 400,
  unauthorised: 401,
  /** The only answer on which a device may wipe its copy. */
  account_deleted: 401,
  wrong_credentials: 401,
  apple_rejected: 401,
  /** The current password given with a change of password. */
  wrong_password: 403,
  not_found: 404,
  email_taken: 409,
  /** The cursor is from before a restore: pull from the start and push everything. */
  server_restored: 409,
  too_large: 413,
  too_many_attempts: 429,
  internal: 500,
  ai_failed: 502,
  ai_not_configured: 503,
  apple_not_configured: 503,
  mail_unavailable: 503,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof errorStatuses;

export const errorReply = z.object({
  code: z.enum(Object.keys(errorStatuses) as ErrorCode[]),
  message: z.string(),
});
export type ErrorReply = z.infer<typeof errorReply>;

/** Not an empty body, which a captive portal's page could pass for. */
export const doneReply = z.object({ ok: z.literal(true) });
export type DoneReply = z.infer<typeof doneReply>;
