/** Finds the installed Chromium and sets it up as a phone with a microphone. */
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';

import { SetupError } from '../../../dev/setupError';

const commands = ['chromium', 'chromium-browser', 'google-chrome'];

/** Takes the place of Playwright's own list, so it repeats what matters from there. */
const disabledFeatures = [
  // The address bar's pages cost over a second of CPU for each window.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'PreloadTopChromeWebUI',
  // These delay input and navigation.
  'PaintHolding',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  // These reach for the internet.
  'AimEnabled',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
];

function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const onPath = commands.flatMap(command =>
    PATH.split(delimiter).map((folder: string) => join(folder, command)),
  );
  const found = (CHROMIUM_PATH ? [CHROMIUM_PATH] : onPath).find(existsSync);
  if (!found) {
    throw new SetupError(
      'Chromium was not found: put it on PATH, or set CHROMIUM_PATH to its executable.',
    );
  }
  return found;
}

export function launchOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      `--disable-features=${disabledFeatures.join()}`,
      '--disable-gpu',
      '--disable-quic',
      '--autoplay-policy=no-user-gesture-required',
      '--use-fake-device-for-media-stream',
      // Whatever a test has not granted is denied, with no prompt left waiting.
      '--deny-permission-prompts',
    ],
  };
}

export const clipboardPermissions = ['clipboard-read', 'clipboard-write'];

export const phoneOptions = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  permissions: ['microphone', ...clipboardPermissions],
} satisfies BrowserContextOptions;
