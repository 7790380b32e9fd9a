/** Runs a package's command as a child process that never outlives this one. */
import { type ChildProcess, spawn } from 'node:child_process';
import { createRequire } from 'node:module';

export const devFolder = import.meta.dirname;

export function runNode(
  script: string,
  args: string[],
  env: Record<string, string>,
): ChildProcess {
  const path = createRequire(import.meta.url).resolve(script);
  const child = spawn(process.execPath, [path, ...args], {
    cwd: devFolder,
    env: { ...process.env, ...env },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  process.once('exit', () => child.kill());
  return child;
}
