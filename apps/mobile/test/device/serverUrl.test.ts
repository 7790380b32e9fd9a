/** The server address of a build. */
import { expect, test } from 'vitest';

import { parseServerUrl } from '../../src/device/serverUrl';

test.each([
  ['https://api.example.com', 'https://api.example.com'],
  [' https://example.com:8443/api/ ', 'https://example.com:8443/api'],
])('%j is accepted', (setting, url) => {
  expect(parseServerUrl(setting, { allowHttp: false })).toBe(url);
});

test.each([
  undefined,
  '',
  'example.com',
  'https://',
  'https://example.com # live',
])('%j is refused', setting => {
  expect(() => parseServerUrl(setting, { allowHttp: true })).toThrow(
    'Set SERVER_URL',
  );
});

test('plain HTTP is for debug builds only', () => {
  const local = 'http://localhost:3000';
  expect(parseServerUrl(local, { allowHttp: true })).toBe(local);
  expect(() => parseServerUrl(local, { allowHttp: false })).toThrow('https://');
});
