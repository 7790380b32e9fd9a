/** Runs one of the server's commands with its settings, and reports a failure plainly. */
import { existsSync } from 'node:fs';

import { rootCause } from './http/logging';
import { readSettings, type Settings } from './settings';

export const envFile = new URL('../.env', import.meta.url);

export async function runCommand(
  command: (settings: Settings) => Promise<void>,
): Promise<void> {
  try {
    if (existsSync(envFile)) {
      process.loadEnvFile(envFile);
    }
    await command(readSettings(process.env));
  } catch (error) {
    const { message, code } = rootCause(error);
    console.error(`Surayomi server: ${message || code}`);
    process.exitCode = 1;
  }
}
