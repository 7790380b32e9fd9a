/** `npm run dev` says in one line what stops it from starting. */
import { execFile } from 'node:child_process';

import { expect, onTestFinished, test } from 'vitest';

import { serve } from '../listen';
import { devFolder } from '../runNode';

function launchWith(settings) {
  return new Promise(resolve => {
    execFile(
      process.execPath,
      ['--no-warnings', '--import', 'tsx', 'main.ts'],
      { cwd: devFolder, env: { ...process.env, ...settings } },
      (error, stdout, stderr) =>
        resolve({
          exitCode: error?.code,
          lines: (stdout + stderr).trim().split('\n'),
        }),
    );
  });
}

const refusal = pattern => ({
  exitCode: 1,
  lines: [expect.stringMatching(pattern)],
});

async function takePort() {
  const server = await serve((_request, response) => response.end());
  onTestFinished(server.stop);
  return new URL(server.url).port;
}

test('without PostgreSQL', async () => {
  const DATABASE_URL = `postgres://me:hidden@127.0.0.1:${await takePort()}/postgres`;

  const result = await launchWith({ DATABASE_URL });

  expect(result).toEqual(refusal(/PostgreSQL.*start it, or set DATABASE_URL/));
  expect(result.lines[0]).not.toContain('hidden');
});

test('with an address that is not one', async () => {
  expect(await launchWith({ DATABASE_URL: 'localhost:5432' })).toEqual(
    refusal(/^DATABASE_URL must look like postgres:/),
  );
});
