/** Reduces an error to its type and stack frames. Its message is left out, since messages can quote a text. */
import {
  crashReport,
  diagnosticsLimits,
  stackFrame,
  type CrashReport,
  type StackFrame,
} from '@surayomi/contract';

/** `at name (path:line:column)`. Hermes puts "address at" before the path of its bytecode. */
const frameLine = /^\s+at (?:(.*?) \()?(?:address at )?(.*):(\d+):(\d+)\)?$/;

function readFrame(text: string): StackFrame[] {
  const [, name = '', path, line, column] = frameLine.exec(text) ?? [];
  const frame = stackFrame.safeParse({
    function: name,
    file: path?.split('?')[0].split('/').at(-1),
    line: Number(line),
    column: Number(column),
  });
  return frame.success ? [frame.data] : [];
}

export function describeCrash(
  error: unknown,
): Pick<CrashReport, 'errorType' | 'frames'> {
  if (!(error instanceof Error)) {
    return { errorType: typeof error, frames: [] };
  }
  // A stack opens with the message, whose own lines could pass for frames.
  const lines = (error.stack ?? '').replace(error.message, '').split('\n');
  return {
    errorType: crashReport.shape.errorType.catch('Error').parse(error.name),
    frames: lines.flatMap(readFrame).slice(0, diagnosticsLimits.frames),
  };
}
