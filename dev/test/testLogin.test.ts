/** The test login and the mail catcher, against the real server. */
import { afterAll, expect, test } from 'vitest';

import { startTestServer } from '../../test/support/testServer';
import { startMailCatcher } from '../backend/mailCatcher';
import { openAccount } from '../seed/account';
import { prepareTestLogin } from '../seed/testLogin';
import { sampleTexts } from '../seed/texts';
import { timedText } from '../seed/timedText';

const inbox = await startMailCatcher();
const server = await startTestServer({ env: { SMTP_URL: inbox.smtpUrl } });
const [email, password] = (await prepareTestLogin(server.url)).split(' / ');

afterAll(() => server.close().then(inbox.stop));

test('after a second start, the login holds each sample text once and whole', async () => {
  await prepareTestLogin(server.url);

  const account = await openAccount(server.url, { email, password });
  const bodies = (await account.pull())
    .filter(row => row.table === 'phrases')
    .map(({ payload }) =>
      payload?.phrases.map(({ lead, content }) => lead + content).join(''),
    );
  expect(bodies.sort()).toEqual(
    [
      ...sampleTexts.map(({ paragraphs }) => paragraphs.join('\n')),
      timedText.phrases.map(({ content }) => content).join('\n'),
    ].sort(),
  );
});

test('the login knows some words, and has others due and to come', async () => {
  const account = await openAccount(server.url, { email, password });
  const standings = (await account.pull())
    .filter(row => row.table === 'vocab')
    .map(({ payload: { status, dueAt } }) =>
      Date.parse(dueAt) <= Date.now() ? 'due' : status,
    );
  expect(new Set(standings)).toEqual(new Set(['known', 'learning', 'due']));
});

test('the mail catcher lists the verification code', async () => {
  await expect
    .poll(async () => (await fetch(inbox.url)).text(), { timeout: 10_000 })
    .toMatch(new RegExp(`To: ${email}[^]*\\n\\d{6}\\n`));
});
