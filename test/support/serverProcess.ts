/** Runs the server's own commands as separate processes, as an operator would. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

export interface ServerProcess {
  /** Resolves with its address, or rejects if it exits first. */
  listening(): Promise<string>;
  exited: Promise<{ code: number | null; output: string }>;
  stop(): ServerProcess['exited'];
}

export function spawnServer(
  command: 'main' | 'restored',
  env: Record<string, string>,
): ServerProcess {
  const entry = fileURLToPath(
    new URL(`../../apps/server/src/${command}.ts`, import.meta.url),
  );
  const child = spawn(process.execPath, ['--import', 'tsx', entry], {
    env: { ...process.env, HOST: '127.0.0.1', ...env, LOG_LEVEL: 'info' },
  });
  let output = '';
  child.stderr.on('data', chunk => (output += chunk));
  const address = new Promise<string>(resolve => {
    child.stdout.on('data', chunk => {
      output += chunk;
      const url = String(chunk).match(/listening at (http:[^"]+)/)?.[1];
      if (url) {
        resolve(url);
      }
    });
  });
  const exited = once(child, 'close').then(([code]) => ({ code, output }));

  return {
    exited,
    listening: () =>
      Promise.race([
        address,
        exited.then(() => Promise.reject(new Error(output))),
      ]),
    stop() {
      child.kill('SIGTERM');
      return exited;
    },
  };
}
