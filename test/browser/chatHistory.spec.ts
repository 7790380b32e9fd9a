/** Going back to a long conversation. */
import { expect, row, test } from '../support/fixtures';
import { buttonWith, openTab } from '../support/steps/common';

const timeOf = turn => new Date(Date.UTC(2025, 0, 1, 0, turn)).toISOString();

test('it opens at its last reply, and scrolls back without jumping', async ({
  account,
  openDevice,
}) => {
  const thread = row('chatThreads', { title: 'Cats', createdAt: timeOf(0) });
  const messages = Array.from({ length: 40 }, (_, turn) =>
    row('chatMessages', {
      threadId: thread.rowId,
      role: turn % 2 ? 'assistant' : 'user',
      content: `${turn}番、${'猫は庭で静かに寝て、'.repeat(turn % 5)}起きた。`,
      corrections: null,
      createdAt: timeOf(turn),
    }),
  );
  await account.push([thread, ...messages]);
  const page = await openDevice(account);
  await openTab(page, 'Chat');
  await buttonWith(page, /^Cats/).click();

  const lastReply = page.getByTestId('reply').filter({ hasText: '39' });
  await expect(lastReply.getByTestId('word-unknown').last()).toBeInViewport({
    ratio: 1,
  });

  const list = page.getByTestId('messages');
  const fromEnd = () =>
    list.evaluate(
      view => view.scrollHeight - view.clientHeight - view.scrollTop,
    );
  await expect.poll(fromEnd).toBeCloseTo(0, -1);
  await list.hover();
  for (let scrolled = 200; scrolled <= 1600; scrolled += 200) {
    await page.mouse.wheel(0, -200);
    await expect.poll(fromEnd).toBeCloseTo(scrolled, -1);
  }
});
