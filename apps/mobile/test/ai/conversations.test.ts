/** Sending chat messages to the real server, and what is kept when that fails. */
import {
  afterAll,
  beforeAll,
  beforeEach,
  expect,
  onTestFinished,
  test,
} from 'vitest';

import { createFreshAccount } from '../../../../test/support/freshAccount';
import {
  answers,
  hangs,
  refuses,
  startScriptedModel,
  type ScriptedModel,
} from '../../../../test/support/scriptedModel';
import { createTestDevice } from '../../../../test/support/testDevice';
import {
  startTestServer,
  type TestServer,
} from '../../../../test/support/testServer';
import {
  listThreads,
  readConversation,
  renameThread,
} from '../../src/db/ai/chat';
import {
  deleteConversation,
  outboxOf,
  startingThreadId,
} from '../../src/services/ai/conversations';
import { openLearner } from '../../src/services/learner';
import { createServices } from '../../src/services/services';

let model: ScriptedModel;
let server: TestServer;
beforeAll(async () => {
  model = await startScriptedModel();
  server = await startTestServer({ env: model.env });
});
beforeEach(() => model.reset());
afterAll(() => server.close().then(model.stop));

const says = (reply: string) => answers({ corrections: [], reply });
const patiently = { timeout: 20_000 };

async function openChat() {
  const phone = { online: true, now: Date.now() };
  const device = createTestDevice({
    now: () => phone.now,
    network: { isOnline: () => phone.online, subscribe: () => () => {} },
  });
  const services = createServices(device, server.url);
  const { email, password, user, pull } = await createFreshAccount(server.url);
  await services.sessions.save(await services.api.login({ email, password }));
  const learner = await openLearner(services, user.id);
  onTestFinished(learner.close);
  const threadId = startingThreadId(learner);
  const outbox = outboxOf(learner, threadId);
  return {
    phone,
    learner,
    threadId,
    outbox,
    pull,
    async send(...messages: string[]) {
      messages.forEach(outbox.send);
      await expect.poll(() => outbox.state().waiting, patiently).toEqual([]);
    },
    async contents() {
      const { messages } = await learner.database.read(db =>
        readConversation(db, threadId),
      );
      return messages.map(message => message.content);
    },
    async draftAfterRestart() {
      const restarted = await openLearner(services, user.id);
      return outboxOf(restarted, startingThreadId(restarted)).draft();
    },
  };
}

test('a quick second message is answered with the first in its history', async () => {
  const chat = await openChat();
  model.next(says('一です。'), says('二です。'));
  await chat.send('一つ目', '二つ目');

  expect(await chat.contents()).toEqual([
    '一つ目',
    '一です。',
    '二つ目',
    '二です。',
  ]);
  expect(
    model.calls[1].body.messages.slice(1).map(turn => JSON.parse(turn.content)),
  ).toMatchObject([
    { message: '一つ目' },
    { reply: '一です。' },
    { message: '二つ目' },
  ]);
  expect(await chat.learner.database.read(listThreads)).toMatchObject([
    { title: '一つ目', lastMessage: '二です。' },
  ]);
  expect(chat.learner.device.settings.keys()).toEqual([]);
});

test('a failure saves nothing and gives back all that was written, and a retry stores it once', async () => {
  const chat = await openChat();
  model.next(refuses, says('はい。'));
  const sending = chat.send('一つ目', '二つ目');
  chat.outbox.setDraft('書きかけ');
  await sending;

  expect(chat.outbox.state().failure).toBe('noAnswer');
  expect(await chat.draftAfterRestart()).toBe('一つ目\n二つ目\n書きかけ');
  expect(await chat.learner.database.read(listThreads)).toEqual([]);
  await chat.learner.sync.now();
  expect(await chat.pull()).toEqual([]);

  await chat.send(chat.outbox.draft());
  expect(await chat.contents()).toEqual(['一つ目\n二つ目\n書きかけ', 'はい。']);
});

test('offline, nothing is sent', async () => {
  const chat = await openChat();
  chat.phone.online = false;
  await chat.send('もしもし');
  expect(chat.outbox.state().failure).toBe('offline');
  expect(chat.outbox.draft()).toBe('もしもし');
  expect(model.calls).toEqual([]);
});

test('a message still waiting when the app is closed comes back as the draft', async () => {
  const chat = await openChat();
  model.next(hangs);
  chat.outbox.send('もしもし');
  await expect.poll(() => model.calls, patiently).toHaveLength(1);
  expect(await chat.draftAfterRestart()).toBe('もしもし');
  chat.outbox.discard();
});

test('messages keep their order when the clock goes back, and a new name stays', async () => {
  const chat = await openChat();
  model.next(says('一です。'), says('二です。'));
  await chat.send('一つ目');
  await chat.learner.database.write(tx =>
    renameThread(tx, chat.threadId, '数'),
  );
  chat.phone.now -= 3_600_000;
  await chat.send('二つ目');
  expect(await chat.contents()).toEqual([
    '一つ目',
    '一です。',
    '二つ目',
    '二です。',
  ]);
  expect(await chat.learner.database.read(listThreads)).toMatchObject([
    { title: '数' },
  ]);
});

test('deleting a conversation removes its messages and drops the reply on its way', async () => {
  const chat = await openChat();
  model.next(says('はい。'), hangs);
  await chat.send('一つ目');
  chat.outbox.send('二つ目');
  await expect.poll(() => model.calls, patiently).toHaveLength(2);

  await deleteConversation(chat.learner, chat.threadId);
  await expect.poll(() => model.calls[1].abandoned, patiently).toBe(true);
  await chat.learner.sync.now();
  expect((await chat.pull()).map(row => row.payload)).toEqual([
    null,
    null,
    null,
  ]);
  expect(chat.learner.device.settings.keys()).toEqual([]);
});
