/** Treats a browser context as one phone: installs the app on it and launches it. */
import type { BrowserContext, Page } from '@playwright/test';

import { storageKeys } from '../../../dev/device/storageKeys';
import type { Account } from '../../../dev/seed/account';

const LAUNCH_TIMEOUT_MS = 150_000;

/** With an account, the phone has already signed in to it. */
export async function install(
  context: BrowserContext,
  serverUrl: string,
  account?: Account,
): Promise<void> {
  const stored = { [storageKeys.serverUrl]: serverUrl };
  if (account) {
    const { api, email, password } = account;
    const session = await api.login({ email, password });
    stored[storageKeys.keyStore] = JSON.stringify(session);
  }
  await context.addInitScript(items => {
    // Only once, or a relaunch would undo a sign-out.
    if (location.protocol === 'http:' && localStorage.length === 0) {
      Object.assign(localStorage, items);
    }
  }, stored);
  // An edit must not reload the app in the middle of a test.
  await context.routeWebSocket(/\/(hot|message)\b/, () => {});
}

/** Rejects with the cause as soon as the bundle fails to build or to start. */
function failureToLaunch(page: Page): Promise<never> {
  return new Promise((_resolve, reject) => {
    page.once('pageerror', reject);
    page.on('response', response => {
      if (response.url().includes('.bundle') && response.status() >= 400) {
        fetch(response.url())
          .then(reply => reply.json())
          .then(({ message }) => reject(new Error(message)), reject);
      }
    });
  });
}

/** Starts the app, or closes and starts it again, and waits for its launch screen to go. */
export async function launch(page: Page): Promise<void> {
  const options = { timeout: LAUNCH_TIMEOUT_MS };
  await Promise.race([
    failureToLaunch(page),
    page
      .goto(`${process.env.PREVIEW_URL}`, options)
      .then(() =>
        page.locator('#notice').waitFor({ ...options, state: 'detached' }),
      ),
  ]);
}
