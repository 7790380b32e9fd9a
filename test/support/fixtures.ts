/** What a browser test imports: a server of its own, an account, and phones to use it on. */
import {
  test as base,
  type BrowserContext,
  expect,
  type Page,
} from '@playwright/test';

import type { Account } from '../../dev/seed/account';
import { install, launch } from './browser/device';
import { Problems } from './browser/problems';
import { createFreshAccount } from './freshAccount';
import { startScriptedModel, type ScriptedModel } from './scriptedModel';
import { startTestServer, type TestServer } from './testServer';

export { row, seedText } from '../../dev/seed/rows';
export * from './browser/accessibility';
export * from './browser/conditions';
export * from './browser/system';
export { expect, launch };

interface Fixtures {
  /** Extra settings for `server`. */
  serverEnv: Record<string, string>;
  server: TestServer;
  account: Account;
  problems: Problems;
  /** Launches the app on a new phone: signed in to `account`, or else freshly installed. */
  openDevice(account?: Account): Promise<Page>;
}

export const test = base.extend<Fixtures>({
  serverEnv: [{}, { option: true }],

  server: async ({ serverEnv }, provide) => {
    const server = await startTestServer({ env: serverEnv });
    await provide(server);
    await server.close();
  },

  account: async ({ server }, provide) =>
    provide(await createFreshAccount(server.url)),

  problems: async ({}, provide) => {
    const problems = new Problems();
    await provide(problems);
    expect(problems.unexpected(), 'errors and warnings').toEqual([]);
  },

  openDevice: async ({ browser, server, problems }, provide) => {
    const phones: BrowserContext[] = [];
    await provide(async account => {
      const phone = await browser.newContext();
      phones.push(phone);
      problems.watch(phone);
      await install(phone, server.url, account);
      const page = await phone.newPage();
      await launch(page);
      return page;
    });
    await Promise.all(phones.map(phone => phone.close()));
  },

  page: async ({ openDevice, account }, provide) =>
    provide(await openDevice(account)),

  context: ({ page }, provide) => provide(page.context()),
});

/** Its server is connected to a scripted model. */
export const testWithModel = test.extend<{ model: ScriptedModel }>({
  model: async ({}, provide) => {
    const model = await startScriptedModel();
    await provide(model);
    await model.stop();
  },
  serverEnv: ({ model }, provide) => provide(model.env),
});
