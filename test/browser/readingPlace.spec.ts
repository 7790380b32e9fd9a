/** Where a text opens, and how the learner's place is kept. */
import {
  expect,
  goOffline,
  goOnline,
  launch,
  seedText,
  test,
} from '../support/fixtures';
import { placeIn } from '../support/sampleRows';
import { button } from '../support/steps/common';
import { openText } from '../support/steps/library';
import { expectComprehension, standingSheet } from '../support/steps/reader';

test.describe('under phrases taller than the screen', () => {
  const small = { width: 320, height: 568 };
  const usual = { width: 390, height: 844 };
  test.use({ viewport: small });
  const speech = `${'猫は庭で静かに寝て、'.repeat(28)}目を覚ました。`;
  const lines = count => 'はい。'.repeat(count);

  async function openAt({ account, openDevice }, index, rest) {
    const text = seedText('話', lines(60) + speech.repeat(2) + rest);
    await account.push([...text.rows, placeIn(text, index)]);
    const page = await openDevice(account);
    await openText(page, '話');
    // The sheet comes to stand by once every row has been drawn.
    await expect(standingSheet(page)).toBeAttached();
    return page;
  }

  for (const [where, index, rest, viewport = small] of [
    ['midway', 62, lines(60), usual],
    ['at a short last phrase', 75, lines(14), usual],
    ['midway', 62, lines(60)],
    ['at a short last phrase', 65, lines(4)],
    ['at a tall last phrase', 62, speech],
    ['near the end', 65, lines(3) + speech + lines(3)],
  ]) {
    test.describe(`${viewport.width} wide`, () => {
      test.use({ viewport });
      test(`a text opens ${where} and stays there`, async ({
        account,
        openDevice,
      }) => {
        const page = await openAt({ account, openDevice }, index, rest);
        await expect(page.getByTestId('phrase-61')).toBeAttached();
        await expect(page.getByTestId(`phrase-${index}`)).toBeInViewport();
      });
    });
  }

  test('scrolling back does not make the text jump', async ({
    account,
    openDevice,
  }) => {
    const page = await openAt({ account, openDevice }, 74, lines(60));
    await page.getByTestId('phrases').hover();
    await expect(async () => {
      await page.mouse.wheel(0, -100);
      await expect(page.getByTestId('phrase-61')).toBeAttached({
        timeout: 1000,
      });
    }).toPass({ timeout: 20_000 });
    await expect(page.getByTestId('phrase-71')).toBeInViewport();
  });
});

test('a text opens midway on a full screen, which does not flicker as the phrases above are measured', async ({
  account,
  openDevice,
}) => {
  const text = seedText('話', 'はい。'.repeat(200));
  await account.push([...text.rows, placeIn(text, 100)]);
  const page = await openDevice(account);
  const shown = await page.evaluateHandle(() => {
    const states = new Set();
    const isDrawn = index =>
      document.querySelector(`[data-testid=phrase-${index}]`);
    new MutationObserver(() => {
      const drawn = [100, 110].filter(isDrawn);
      if (drawn.length > 0 || states.size > 0) {
        states.add(`${document.body.innerText.match(/\d+ \/ 200/)}: ${drawn}`);
      }
    }).observe(document.body, {
      subtree: true,
      childList: true,
      characterData: true,
    });
    return states;
  });
  await openText(page, '話');
  await expect(page.getByTestId('phrase-99')).toBeAttached();
  await expect(standingSheet(page)).toBeAttached();
  expect(await shown.evaluate(states => [...states])).toEqual([
    '101 / 200: 100,110',
  ]);
});

test('a long text keeps its place through a search and a restart, and can be finished', async ({
  account,
  openDevice,
}) => {
  const filler = '猫は今日も庭で静かに寝ていました。';
  const text = seedText(
    '長い話',
    `${filler.repeat(900)}犬が走った。${filler.repeat(99)}`,
  );
  await account.push(text.rows);
  const page = await openDevice(account);
  await openText(page, '長い話');
  await expectComprehension(page, '0.0%');
  expect(await page.getByTestId(/^phrase-\d/).count()).toBeLessThan(60);

  const savedPlaces = async () =>
    (await account.pull()).filter(({ table }) => table === 'positions');
  expect(await savedPlaces()).toEqual([]);
  await page.getByTestId('phrases').hover();
  await page.mouse.wheel(0, 700);
  await expect.poll(savedPlaces).toHaveLength(1);
  const counter = page.getByText(/^\d+ \/ 1,000$/);
  const place = await counter.innerText();
  expect(place).not.toBe('1 / 1,000');

  await button(page, 'Find in text').click();
  await page.getByRole('searchbox').fill('走る');
  await page.getByTestId('match-row').click();
  await expect(
    page.getByTestId('phrase-900').getByTestId('highlight'),
  ).toBeInViewport();
  await expect(page.getByText('1 of 1')).toBeVisible();

  await launch(page);
  await openText(page, '長い話');
  await expect(
    page.getByTestId(`phrase-${parseInt(place, 10) - 1}`),
  ).toBeInViewport();
  await expect(counter).toHaveText(place);

  await account.push([placeIn(text, 299)]);
  await goOffline(page);
  await goOnline(page);
  await expect(counter).toHaveText('300 / 1,000');

  const slider = await page.getByRole('slider').boundingBox();
  await page.mouse.move(
    slider.x + slider.width / 2,
    slider.y + slider.height / 2,
  );
  await page.mouse.down();
  await page.mouse.move(
    slider.x + slider.width + 8,
    slider.y + slider.height / 2,
    { steps: 3 },
  );
  await page.mouse.up();
  await expect(page.getByTestId('phrase-999')).toBeInViewport();
  await button(page, 'Mark as finished').click();
  await expect(button(page, 'Mark as unfinished')).toBeVisible();
  await expectComprehension(page, '0.0%');
});
