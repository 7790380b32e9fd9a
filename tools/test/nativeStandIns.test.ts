/** The check that keeps stand-ins out of a release bundle. */
import { expect, test } from 'vitest';

import { findStandIns } from '../native/standIns';

test('our dev/ and test/ files are found wherever they are', () => {
  const sources = [
    '/dev/device/keyStore.ts',
    '/dev/node_modules/smtp-server/index.js',
    '/test/support/accounts.ts',
    '/apps/mobile/test/device/scratchFiles.ts',
    '/node_modules/@surayomi/dev/index.tsx',
    '..\\..\\dev\\index.tsx',
  ];
  expect(findStandIns(sources)).toEqual(sources);
});

test('the app and its libraries pass', () => {
  expect(
    findStandIns([
      '/apps/mobile/src/device/device.ts',
      '/apps/mobile/src/latest/a.ts',
      '/node_modules/expo/src/dev/hmr.ts',
    ]),
  ).toEqual([]);
});
