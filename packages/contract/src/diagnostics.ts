/** A crash report. It has no room for a user, an error message or Japanese text. */
import { z } from 'zod';

export const diagnosticsLimits = { frames: 50, fieldLength: 200 } as const;

/** Names and versions as code writes them: no `@`, no `/`, nothing beyond ASCII. */
const codeName = z
  .string()
  .max(diagnosticsLimits.fieldLength)
  .regex(/^[\w$.<>()[\]?+ -]*$/);

export const stackFrame = z.strictObject({
  function: codeName,
  /** The file's name without its folder, which could name a person. */
  file: codeName,
  line: z.int().nonnegative(),
  column: z.int().nonnegative(),
});
export type StackFrame = z.infer<typeof stackFrame>;

export const crashReport = z.strictObject({
  errorType: codeName,
  frames: z.array(stackFrame).max(diagnosticsLimits.frames),
  appVersion: codeName,
  platform: codeName,
  osVersion: codeName,
});
export type CrashReport = z.infer<typeof crashReport>;
