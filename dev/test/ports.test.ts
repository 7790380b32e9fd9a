/** Choosing the ports for `npm run dev`. */
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';

import { serve } from '../listen';
import { readPorts } from '../ports';

afterEach(() => vi.unstubAllEnvs());

test('a taken port is named with the setting that moves it', async () => {
  const server = await serve(() => {});
  onTestFinished(server.stop);
  const { port } = new URL(server.url);
  vi.stubEnv('PREVIEW_PORT', port);

  await expect(readPorts()).rejects.toThrow(
    `Port ${port} is taken: stop what is using it, or set PREVIEW_PORT to another.`,
  );
});

test.each(['eighty', '0', '70000'])('%s is not a port', async value => {
  vi.stubEnv('PREVIEW_PORT', value);

  await expect(readPorts()).rejects.toThrow('PREVIEW_PORT must be a number');
});
