/** A model that is slow, garbled or away. */
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { expect, onTestFinished, test } from 'vitest';

import { createFreshAccount } from '../../../test/support/freshAccount';
import {
  answers,
  failsWith,
  hangs,
  refuses,
  sends,
  startScriptedModel,
  type Behaviour,
} from '../../../test/support/scriptedModel';
import { startTestServer, testEnv } from '../../../test/support/testServer';
import { readSettings } from '../src/settings';
import { times } from './support';

const good = { corrections: [], reply: 'こんにちは。' };

async function setUp(env: Record<string, string> = {}) {
  const model = await startScriptedModel();
  const log: string[] = [];
  const server = await startTestServer({
    env: { ...model.env, LOG_LEVEL: 'warn', ...env },
    logStream: { write: line => log.push(line) },
  });
  onTestFinished(() => server.close().then(model.stop));
  const { api } = await createFreshAccount(server.url);
  const chat = (signal?: AbortSignal) =>
    api.chat({ threadId: randomUUID(), message: '秘密の話' }, signal);
  return { model, log, api, chat };
}

test('a slow answer is waited for', async () => {
  const { model, chat } = await setUp();
  model.next(answers(good, sleep(1_000)));
  expect(await chat()).toEqual(good);
  expect(model.calls).toHaveLength(1);
});

test('trouble that may pass is never a success, and is asked again', async () => {
  const { model, chat } = await setUp();
  const troubles: Record<string, Behaviour> = {
    loading: failsWith(503),
    'a dropped line': response => response.destroy(),
    'half a body': response =>
      response.write('{"choices":[', () => response.destroy()),
    'a web page': response => response.end('<html>'),
    'no content': sends({ content: '' }),
    prose: sends({ content: 'Sorry, I cannot do that.' }),
    'another shape': answers({ answer: 'はい' }),
    'a blank reply': answers({ ...good, reply: ' … ' }),
    'a broken kanji': answers({ ...good, reply: 'こん\ufffd' }),
  };
  for (const [name, trouble] of Object.entries(troubles)) {
    model.reset();
    model.next(trouble, answers(good));
    expect(await chat(), name).toEqual(good);
    expect(model.calls, name).toHaveLength(2);
  }
});

test('trouble that will not pass fails at once, and is logged without the text', async () => {
  const { model, log, chat } = await setUp();
  const troubles = {
    refused: refuses,
    'cut off': sends({ content: JSON.stringify(good) }, 'length'),
    'status 404': failsWith(404),
  };
  for (const [cause, trouble] of Object.entries(troubles)) {
    model.next(trouble);
    await expect(chat()).rejects.toMatchObject({
      code: 'ai_failed',
      message: expect.stringContaining(cause),
    });
    expect(log.at(-1)).toContain(cause);
  }
  expect(model.calls).toHaveLength(3);
  expect(log.join()).not.toContain('秘密');
});

test('parts that keep spelling another sentence end in an error', async () => {
  const { model, api } = await setUp();
  const parts = [{ text: '犬だ', reading: 'いぬだ', meaning: 'a dog' }];
  model.next(
    ...times(4, () =>
      answers({ parts, grammarPoints: [], translation: 'A dog.' }),
    ),
  );
  await expect(api.explain({ sentence: '猫だ。' })).rejects.toMatchObject({
    code: 'ai_failed',
  });
});

test('one deadline covers the retries, and ends the call to the model', async () => {
  const { model, chat } = await setUp({ AI_TIMEOUT_SECONDS: '3' });
  model.next(failsWith(503), hangs);
  await expect(chat()).rejects.toThrow('no answer within 3 s');
  await expect
    .poll(() => model.calls.map(call => call.abandoned))
    .toEqual([false, true]);
});

test('the call to the model ends when the client leaves', async () => {
  const { model, chat } = await setUp();
  const leaving = new AbortController();
  model.next(() => leaving.abort());
  await expect(chat(leaving.signal)).rejects.toMatchObject({
    code: 'cancelled',
  });
  await expect
    .poll(() => model.calls[0].abandoned, { timeout: 10_000 })
    .toBe(true);
});

test('with no model the server starts without a lexicon, and refuses saying why', async () => {
  const { api, chat } = await setUp({
    AI_URL: '',
    AI_MODEL: '',
    LEXICON_PATH: 'missing.bin',
  });
  const refusal = {
    code: 'ai_not_configured',
    message: expect.stringContaining('AI_URL'),
  };
  await expect(chat()).rejects.toMatchObject(refusal);
  await expect(api.explain({ sentence: '猫だ。' })).rejects.toMatchObject(
    refusal,
  );
});

test('with a model, a missing lexicon stops the start and says what to do', async () => {
  await expect(
    startTestServer({
      env: {
        AI_URL: 'http://model.invalid',
        AI_MODEL: 'any',
        LEXICON_PATH: 'missing.bin',
      },
    }),
  ).rejects.toThrow('npm run dictionary');
});

test.each([
  [{ AI_URL: 'http://model.invalid' }, 'AI_MODEL: is required'],
  [{ AI_URL: 'model.invalid:11434' }, 'AI_URL: must be an http'],
  [{ AI_EXTRA_BODY: '{think: false}' }, 'AI_EXTRA_BODY: must be a JSON object'],
  [{ AI_EXTRA_BODY: '[]' }, 'AI_EXTRA_BODY: must be a JSON object'],
  [{ AI_TIMEOUT_SECONDS: '30' }, 'AI_TIMEOUT_SECONDS'],
])('the settings %o are refused', (env, fault) => {
  expect(() =>
    readSettings({ ...testEnv('postgres://db.invalid'), ...env }),
  ).toThrow(fault);
});
