/** The reader, the editor and Training Mode keep their place among phrases that are far taller than those around them. */
import { expect, pickFile, seedText, test } from '../support/fixtures';
import { sampleMedia } from '../support/media/samples';
import { placeIn } from '../support/sampleRows';
import { button } from '../support/steps/common';
import { openText } from '../support/steps/library';
import { setRange } from '../support/steps/media';

const TALL = 58;

/** The phrases take their numbers of clauses in turn. */
const phrasesOf = clauses =>
  Array.from({ length: 80 }, (_, at) => ({
    content: `${'猫は庭で静かに寝て、'.repeat(clauses[at % clauses.length])}はい。`,
    startMs: at * 100,
    endMs: at * 100 + 90,
  }));

const topOf = async element => (await element.boundingBox()).y;

function firstPhraseInView(list) {
  const { left, top } = list.getBoundingClientRect();
  const touched = document.elementFromPoint(left + 5, top + 5);
  return touched.closest('[data-testid^=phrase-]').dataset.testid;
}

/** Runs in the page: each height at which a frame has shown the element. */
function watchTops(selector) {
  const tops = new Set();
  requestAnimationFrame(function look() {
    const element = document.querySelector(selector);
    if (element?.checkVisibility({ opacityProperty: true })) {
      tops.add(Math.round(element.getBoundingClientRect().top));
    }
    requestAnimationFrame(look);
  });
  return tops;
}

async function openAt(
  { account, openDevice },
  index,
  clauses = [0, 1, 22, 0, 3, 0, 14],
) {
  const text = seedText('一日', phrasesOf(clauses), { sourceType: 'srt' });
  await account.push([...text.rows, placeIn(text, index)]);
  const page = await openDevice(account);
  // Phrases have their full height once the text is analysed.
  await expect(page.getByText('0.0%')).toBeVisible();
  await openText(page, '一日');
  return page;
}

test.use({ viewport: { width: 320, height: 568 } });

test('a text opens at a tall phrase', async ({ account, openDevice }) => {
  const page = await openAt({ account, openDevice }, TALL);
  await expect(page.getByTestId(`phrase-${TALL - 1}`)).toBeAttached();
  await expect
    .poll(() => topOf(page.getByTestId(`phrase-${TALL}`)))
    .toBeCloseTo(await topOf(page.getByTestId('phrases')), -1);
});

test('each scroll back moves the text just that far', async ({
  account,
  openDevice,
}) => {
  const clauses = [22, 5, 14, 1, 0, 1, 5];
  const page = await openAt({ account, openDevice }, 46, clauses);
  await expect(page.getByTestId('phrase-45')).toBeAttached();
  const list = page.getByTestId('phrases');
  await list.hover();
  // Unlike a finger, a wheel does not end the list's hold on the phrase.
  await page.waitForTimeout(1500);

  for (let step = 0; step < 16; step++) {
    const first = page.getByTestId(await list.evaluate(firstPhraseInView));
    const before = await topOf(first);
    await page.mouse.wheel(0, -200);
    // A jump would come once the phrases above are measured.
    await page.waitForTimeout(250);
    await expect.poll(() => topOf(first)).toBeCloseTo(before + 200, -1);
  }
});

test('the editor opens at a phrase without a flicker', async ({
  account,
  openDevice,
}) => {
  const page = await openAt({ account, openDevice }, 50, [3]);
  const tops = await page.evaluateHandle(watchTops, '[data-testid=draft-50]');
  await button(page, 'Edit').click();
  await expect(page.getByTestId('draft-49')).toBeAttached();
  const topOfList = await topOf(page.getByTestId('draft'));
  expect(await tops.evaluate(seen => [...seen])).toEqual([
    Math.round(topOfList),
  ]);
});

test('a range opens at its tall first phrase without a flicker', async ({
  account,
  openDevice,
}) => {
  const page = await openAt({ account, openDevice }, 0);
  await button(page, 'Training Mode').click();
  await pickFile(
    button(page, 'Attach audio or video'),
    sampleMedia('tone.mp3'),
  );
  const current = page.getByTestId('current-phrase');
  const topOfList = await topOf(current);

  const tops = await page.evaluateHandle(
    watchTops,
    `[aria-label="Phrase ${TALL + 1}"]`,
  );
  await setRange(page, TALL + 1, 80);
  await expect(button(page, `Phrase ${TALL}`)).toBeAttached();
  await expect.poll(() => topOf(current)).toBeCloseTo(topOfList, -1);
  expect(await tops.evaluate(seen => seen.size)).toBe(1);
});
