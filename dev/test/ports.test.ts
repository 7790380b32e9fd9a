/** Choosing the ports for `npm run dev`. */
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';

import { serve } from '../listen';
import { readPorts } from '../ports';

afterEach(() => vi.unstubAllEnvs());

test('every taken port is named with the setting that moves it', async () => {
  const complaints = [];
  for (const name of ['PREVIEW', 'API', 'INBOX', 'SMTP']) {
    const server = await serve(() => {});
    onTestFinished(server.stop);
    const { port } = new URL(server.url);
    vi.stubEnv(`${name}_PORT`, port);
    complaints.push(
      `Port ${port} is taken: stop what is using it, or set ${name}_PORT to another.`,
    );
  }

  await expect(readPorts()).rejects.toThrow(complaints.join('\n'));
});

test.each(['eighty', '0', '70000'])('%s is not a port', async value => {
  vi.stubEnv('PREVIEW_PORT', value);

  await expect(readPorts()).rejects.toThrow('PREVIEW_PORT must be a number');
});
