/** What a crash report holds, and when one is sent. */
import { crashReport } from '@surayomi/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { openFakeLearner } from '../../../../test/sync/fakeLearner';
import { describeCrash } from '../../src/lib/describeCrash';
import {
  chooseDiagnostics,
  refreshAccount,
} from '../../src/services/account/account';
import { createDiagnostics } from '../../src/services/account/diagnostics';

const crashes = {
  platform: 'ios',
  osVersion: '18.1',
  subscribe: () => () => {},
};

function thrownOnHermes(message: string) {
  const stack = [
    `TypeError: ${message}`,
    '    at draw (address at /Users/hana/Surayomi.app/main.jsbundle:1:204)',
    '    at map (native)',
    '    at anonymous (http://10.0.2.2:8081/index.bundle?platform=ios&app=a/b:90:7)',
  ];
  return Object.assign(new TypeError(message), { stack: stack.join('\n') });
}

test('a report has the type and the frames, without folders, whatever the message', () => {
  const frameLike = fc.constant('Failed query\n    at my secret (diary:1:2)');
  fc.assert(
    fc.property(
      fc.oneof(frameLike, fc.string(), fc.string({ unit: 'grapheme' })),
      message => {
        expect(describeCrash(thrownOnHermes(message))).toEqual({
          errorType: 'TypeError',
          frames: [
            { function: 'draw', file: 'main.jsbundle', line: 1, column: 204 },
            {
              function: 'anonymous',
              file: 'index.bundle',
              line: 90,
              column: 7,
            },
          ],
        });
      },
    ),
    { seed: 1 },
  );
});

test.each([
  '猫',
  { name: '猫' },
  Object.assign(new Error(), { name: '猫' }),
  undefined,
])('anything thrown gives a report that quotes nothing: %s', thrown => {
  const report = describeCrash(thrown);
  expect(crashReport.partial().parse(report)).toEqual(report);
  expect(JSON.stringify(report)).not.toContain('猫');
});

test('a report that could not be sent goes at the next launch, once', async () => {
  const learner = await openFakeLearner({ crashes });
  await chooseDiagnostics(learner, true);
  learner.setOnline(false);
  await createDiagnostics(learner).report(new RangeError());

  learner.setOnline(true);
  await createDiagnostics(learner).sendWaiting();
  await createDiagnostics(learner).sendWaiting();
  expect(learner.api.crashReports).toMatchObject([
    { errorType: 'RangeError', osVersion: '18.1' },
  ]);
});

test('consent withdrawn offline holds at once, and reaches the server later', async () => {
  const learner = await openFakeLearner({ crashes });
  await chooseDiagnostics(learner, true);
  learner.setOnline(false);
  await chooseDiagnostics(learner, false);

  learner.setOnline(true);
  await createDiagnostics(learner).report(new Error());
  await refreshAccount(learner);
  await createDiagnostics(learner).report(new Error());
  expect(learner.api.crashReports).toEqual([]);
  expect(await learner.api.account()).toMatchObject({
    diagnosticsEnabled: false,
  });
});

test('a fault in a loop sends ten reports', async () => {
  const learner = await openFakeLearner({ crashes });
  await chooseDiagnostics(learner, true);
  const diagnostics = createDiagnostics(learner);
  for (let turn = 0; turn < 50; turn++) {
    await diagnostics.report(new Error());
  }
  expect(learner.api.crashReports).toHaveLength(10);
});
