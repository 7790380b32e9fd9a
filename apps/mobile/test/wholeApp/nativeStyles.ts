/** Takes the place of global.css, compiling it for a phone as Metro does. */
import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

import { beforeEach } from '@jest/globals';
import {
  getStyle,
  registerCSS,
  setupAllComponents,
} from 'react-native-css-interop/test';

const css = execFileSync(
  process.execPath,
  [
    require.resolve('tailwindcss/lib/cli'),
    '--input',
    'global.css',
    '--no-autoprefixer',
  ],
  {
    cwd: join(__dirname, '../..'),
    env: { ...process.env, NATIVEWIND_OS: 'ios' },
    encoding: 'utf8',
    stdio: 'pipe',
  },
);

beforeEach(() => {
  setupAllComponents();
  registerCSS(css, { inlineRem: 16 });
});

/** The preview's own classes, and the names that Lucide gives its icons. */
const notForPhones = /^(web:|lucide)/;

export function worksOnPhones(className: string): boolean {
  const style = getStyle(className);
  return (
    notForPhones.test(className) || (style !== undefined && !style.warnings)
  );
}
