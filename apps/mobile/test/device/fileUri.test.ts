/** File addresses and paths. */
import { pathToFileURL } from 'node:url';

import { expect, test } from 'vitest';

import { pathToUri, uriToPath } from '../../src/device/files/fileUri';

test.each([
  '/tmp/第1話 字幕.srt',
  '/tmp/100% #1?.txt',
  '/tmp/a%20b+c.txt',
  '/tmp/𠮟.txt',
])('%s survives being an address', path => {
  expect(uriToPath(pathToFileURL(path).href)).toBe(path);
  expect(decodeURIComponent(new URL(pathToUri(path)).pathname)).toBe(path);
});

test('a content address keeps its escapes', () => {
  const uri = 'content://documents/document/primary%3ADownload%2Fa.srt';
  expect(uriToPath(uri)).toBe(uri);
});
