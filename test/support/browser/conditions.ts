/** Changes the world around a phone: its connection, clock and permissions. */
import type { Page } from '@playwright/test';

import { storageKeys } from '../../../dev/device/storageKeys';
import { clipboardPermissions } from './chromium';

export function goOffline(page: Page): Promise<void> {
  return page.context().setOffline(true);
}

export function goOnline(page: Page): Promise<void> {
  return page.context().setOffline(false);
}

/** Moves the app's clock on from where it is. It keeps running, and survives a relaunch. */
export function moveClock(
  page: Page,
  { days = 0, hours = 0, minutes = 0 },
): Promise<void> {
  return page.evaluate(
    ({ key, ms }) =>
      localStorage.setItem(key, `${Number(localStorage.getItem(key)) + ms}`),
    {
      key: storageKeys.clockOffset,
      ms: ((days * 24 + hours) * 60 + minutes) * 60_000,
    },
  );
}

export function setClock(page: Page, time: Date | string): Promise<void> {
  return page.evaluate(({ key, ms }) => localStorage.setItem(key, `${ms}`), {
    key: storageKeys.clockOffset,
    ms: new Date(time).getTime() - Date.now(),
  });
}

export async function denyMicrophone(page: Page): Promise<void> {
  await page.context().clearPermissions();
  await page.context().grantPermissions(clipboardPermissions);
}
