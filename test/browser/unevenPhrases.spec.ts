/** The reader and Training Mode open exactly at a phrase that is far taller than those around it. */
import { expect, pickFile, seedText, test } from '../support/fixtures';
import { sampleMedia } from '../support/media/samples';
import { placeIn } from '../support/sampleRows';
import { button } from '../support/steps/common';
import { openText } from '../support/steps/library';
import { setRange } from '../support/steps/media';

const TALL = 58;
const clauses = [0, 1, 22, 0, 3, 0, 14];
const phrases = Array.from({ length: 80 }, (_, at) => ({
  content: `${'猫は庭で静かに寝て、'.repeat(clauses[at % 7])}はい。`,
  startMs: at * 100,
  endMs: at * 100 + 90,
}));

const topOf = async element => (await element.boundingBox()).y;

async function openAt({ account, openDevice }, index) {
  const text = seedText('一日', phrases, { sourceType: 'srt' });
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

test('a range opens at its tall first phrase', async ({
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

  await setRange(page, TALL + 1, 80);
  await expect(button(page, `Phrase ${TALL}`)).toBeAttached();
  await expect.poll(() => topOf(current)).toBeCloseTo(topOfList, -1);
});
