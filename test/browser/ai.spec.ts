/** AI Chat and Explain, against a scripted model. */
import type { Page } from '@playwright/test';

import { expectToastInFront } from '../support/browser/layout';
import {
  expect,
  expectAccessible,
  goOffline,
  goOnline,
  launch,
  seedText,
  testWithModel as test,
} from '../support/fixtures';
import { answers, hangs, refuses } from '../support/scriptedModel';
import {
  button,
  buttonWith,
  goBack,
  openTab,
  sheet,
} from '../support/steps/common';
import { openText } from '../support/steps/library';
import { longPressPhrase, markWord } from '../support/steps/reader';

const noAnswer = "Couldn't get an answer, try again";
const field = (page: Page) => page.getByRole('textbox', { name: 'Message' });

async function startConversation(page: Page) {
  await openTab(page, 'Chat');
  await button(page, 'New conversation').click();
}

/** The browser times a request out itself, so no fake clock can hurry it. */
function hurryNextTimeout(page: Page, ofMs: number) {
  return page.evaluate(ms => {
    const { send } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.send = function (body) {
      if (this.timeout === ms && String(body).startsWith('{"threadId"')) {
        this.timeout = 1_500;
        XMLHttpRequest.prototype.send = send;
      }
      send.call(this, body);
    };
  }, ofMs);
}

test('check 6: offline, sending shows "Needs connection" and the draft stays', async ({
  page,
  account,
  model,
}) => {
  await goOffline(page);
  await startConversation(page);
  await field(page).fill('猫を好きです。');
  await button(page, 'Send').click();
  await expect(page.getByRole('alert')).toHaveText('Needs connection');
  await expect(field(page)).toHaveValue('猫を好きです。');
  await expectAccessible(page);

  await goOnline(page);
  await expect(page.getByRole('alert')).toBeHidden();
  await launch(page);
  await startConversation(page);
  await expect(field(page)).toHaveValue('猫を好きです。');

  await test.step('after 30 s without an answer, nothing is saved', async () => {
    model.next(hangs);
    await hurryNextTimeout(page, 30_000);
    await button(page, 'Send').click();
    await expect(page.getByRole('alert')).toHaveText(noAnswer);
    await expect(field(page)).toHaveValue('猫を好きです。');
    await goBack(page);
    await expect(page.getByText('No conversations yet')).toBeVisible();
    expect(await account.pull()).toEqual([]);
  });

  await test.step('a retry sends it once', async () => {
    model.reset();
    await button(page, 'New conversation').click();
    await button(page, 'Retry').click();
    await expect(page.getByTestId('reply')).toContainText(
      'This is a sample reply.',
    );
    await expect(page.getByTestId('learner-message')).toHaveCount(1);
    await expect(field(page)).toHaveValue('');
  });
});

test('mistakes are marked inline, replies can be tapped, and a conversation syncs', async ({
  account,
  openDevice,
  model,
}) => {
  const page = await openDevice(account);
  const reason = 'A destination takes に.';
  model.next(
    answers({
      corrections: [
        { before: '学校', original: 'を', corrected: 'に', reason },
      ],
      reply: '先生に会いましたか。\nHere 先生 means a teacher.',
    }),
  );
  await startConversation(page);
  await field(page).fill('パンを食べて学校を行きました。');
  await button(page, 'Send').click();

  const message = page.getByTestId('learner-message');
  await expect(message).toContainText('パンを食べて学校をに行きました。');
  await expect(message.getByTestId('mistake')).toHaveCSS(
    'text-decoration-line',
    'line-through',
  );
  await expect(message).toContainText(reason);
  await expect(field(page)).toHaveValue('');

  const reply = page.getByTestId('reply');
  await markWord(page, button(reply, '先生'), 'Learning');
  await expect(reply.getByTestId('word-learning')).toHaveCount(1);
  await markWord(page, reply.getByRole('link', { name: '先生' }), 'Known');
  await expect(reply.getByTestId('word-known')).toHaveCount(1);
  await expectAccessible(page);

  await button(page, 'More').click();
  await button(sheet(page), 'Rename').click();
  await sheet(page).getByRole('textbox').fill('School');
  await button(sheet(page), 'Save').click();
  await expect
    .poll(async () => JSON.stringify(await account.pull()))
    .toContain('School');

  const tablet = await openDevice(account);
  await openTab(tablet, 'Chat');
  const listed = buttonWith(tablet, /^School/);
  await listed.waitFor();
  await goOffline(tablet);
  await listed.click();
  await expect(tablet.getByTestId('correction')).toHaveText('に');

  await button(tablet, 'More').click();
  await button(sheet(tablet), 'Delete').click();
  await expect(sheet(tablet)).toContainText('Delete this conversation?');
  await button(sheet(tablet), 'Delete').click();
  await expect(tablet.getByText('No conversations yet')).toBeVisible();
});

test('a sentence is explained, saved to Notes and asked about', async ({
  account,
  openDevice,
  model,
}) => {
  const sentence = '猫が魚を食べてしまった。';
  const text = seedText('泥棒猫', sentence);
  await account.push(text.rows);
  const page = await openDevice(account);
  await openText(page, '泥棒猫');

  async function explain() {
    await longPressPhrase(page, 0);
    await button(sheet(page), 'Explain').click();
  }

  await page.getByTestId('word-unknown').first().waitFor();
  await goOffline(page);
  await explain();
  await expect(sheet(page).getByRole('alert')).toHaveText('Needs connection');
  await expect(sheet(page)).toContainText(/さかな.*fish.*〜てしまう/);

  model.next(refuses);
  await goOnline(page);
  await expect(sheet(page).getByRole('alert')).toHaveText(noAnswer);
  await expect(button(sheet(page), 'Save to Notes')).toBeDisabled();

  const translation = 'The cat went and ate the <b>fish</b>.';
  model.next(
    answers({
      parts: [
        { text: '猫が', reading: 'ねこが', meaning: 'the cat' },
        { text: '魚を', reading: 'さかなを', meaning: 'the fish' },
        {
          text: '食べてしまった',
          reading: 'たべてしまった',
          meaning: 'ate up',
        },
      ],
      grammarPoints: [
        { pattern: '〜てしまった', explanation: 'The speaker is put out.' },
      ],
      translation,
    }),
  );
  await button(sheet(page), 'Retry').click();
  for (const shown of [
    'Written by AI',
    translation,
    'ate up',
    'The speaker is put out.',
  ]) {
    await expect(sheet(page)).toContainText(shown);
  }
  await expectAccessible(page);

  await button(sheet(page), 'Save to Notes').click();
  await expectToastInFront(page);
  await button(sheet(page), 'Open note').click();
  await expect(page.locator('[contenteditable]')).toContainText(translation);
  await expect
    .poll(async () =>
      (await account.pull()).filter(({ table }) => table === 'notes'),
    )
    .toMatchObject([{ payload: { title: sentence, textId: text.id } }]);

  await goBack(page);
  await explain();
  await button(sheet(page), 'Ask about this').click();
  await expect(field(page)).toHaveValue(`“${sentence}”\n`);
  await button(page, 'Say this in easier Japanese.').click();
  await expect(page.getByTestId('reply')).toBeVisible();
  await expect(page.getByTestId('learner-message')).toContainText(sentence);
  await expect(field(page)).toHaveValue('');
  expect(model.calls).toHaveLength(3);
});

test('a long reply leaves the message that it corrects in view', async ({
  page,
  model,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await startConversation(page);
  for (const animal of ['猫', '犬']) {
    model.next(
      answers({
        corrections: [
          {
            before: animal,
            original: 'を',
            corrected: 'が',
            reason: 'Use が.',
          },
        ],
        reply: `私も${animal}が好きです。`.repeat(12),
      }),
    );
    await field(page).fill(`${animal}を好きです。`);
    await button(page, 'Send').click();

    await expect(button(page, animal).nth(2)).toBeInViewport();
    await expect(
      page.getByTestId('learner-message').filter({ hasText: animal }),
    ).toBeInViewport({ ratio: 1 });
  }
});
