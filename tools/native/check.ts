/** `npm run check:native`: as much of the phone builds as runs without their SDKs. */
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { checkBundle } from './bundle';
import { checkAutolinking, checkCodegen } from './linking';
import { checkAndroidProject, checkIosProject } from './projects';

/** Gets an empty folder to work in, and gives the problems that it found. */
type Check = (output: string) => string[];

const CHECKS: Record<string, Check> = {
  Autolinking: checkAutolinking,
  Codegen: checkCodegen,
  'Android project': checkAndroidProject,
  'iOS project': checkIosProject,
  'Android release bundle': output => checkBundle('android', output),
  'iOS release bundle': output => checkBundle('ios', output),
};

function problemsOf(check: Check): string[] {
  const output = mkdtempSync(join(tmpdir(), 'surayomi-native-'));
  try {
    return check(output);
  } catch (error) {
    return [String(error)];
  } finally {
    rmSync(output, { recursive: true, force: true });
  }
}

for (const [name, check] of Object.entries(CHECKS)) {
  process.stdout.write(`${name}… `);
  const problems = problemsOf(check);
  console.log(problems.length ? ['failed', ...problems].join('\n  ') : 'ok');
  if (problems.length) {
    process.exitCode = 1;
  }
}
