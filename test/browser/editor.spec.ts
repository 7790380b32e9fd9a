/** The Dynamic Text editor: wording, splits and merges, timings, and leaving. */
import {
  copiedText,
  expect,
  expectAccessible,
  pickFile,
  seedText,
  test,
} from '../support/fixtures';
import { sampleMedia } from '../support/media/samples';
import { placeIn } from '../support/sampleRows';
import {
  button,
  buttonWith,
  closeSheet,
  formField,
  goBack,
  saveButton,
  sheet,
} from '../support/steps/common';
import {
  chooseFromTimings,
  expectTiming,
  phraseField,
  saveEdits,
  splitPhrase,
  timeField,
} from '../support/steps/editor';
import { addText, openText, syncedPhrases } from '../support/steps/library';
import { expectSpans, takePlays, watchPlayback } from '../support/steps/media';
import { expectComprehension, markWord, word } from '../support/steps/reader';

test('check 11: an edited phrase updates tokens and comprehension, and no change is dropped unasked', async ({
  page,
}) => {
  await addText(page, '猫', '猫が鳴く。\n犬が走って、鳥が飛ぶ。');
  await markWord(page, word(page, '猫'), 'Known');
  await expectComprehension(page, '16.7%');
  await button(page, 'Edit').click();

  await button(page, 'Split').click();
  await expect(page.getByText('Put the cursor inside a phrase')).toBeVisible();
  await splitPhrase(page, 2, 6);
  await expect(phraseField(page, 3)).toHaveValue('鳥が飛ぶ。');
  await phraseField(page, 1).click();
  await button(page, 'Merge next').click();
  await expect(phraseField(page, 1)).toHaveValue('猫が鳴く。\n犬が走って、');
  await button(page, 'Undo').click();
  await expect(phraseField(page, 1)).toHaveValue('猫が鳴く。');
  await phraseField(page, 2).click();
  await button(page, 'Delete').click();

  await phraseField(page, 2).fill('猫が眠る。');
  await button(page, 'Undo').click();
  await expect(phraseField(page, 2)).toHaveValue('鳥が飛ぶ。');
  await button(page, 'Redo').click();
  await button(page, 'Copy all').click();
  await expect.poll(() => copiedText(page)).toBe('猫が鳴く。\n猫が眠る。');
  await expectAccessible(page);

  await goBack(page);
  await button(sheet(page), 'Keep editing').click();
  await saveEdits(page);
  await expect(word(page, '眠る')).toBeVisible();
  await expect(word(page, '鳥')).toBeHidden();
  await expectComprehension(page, '50.0%');

  await button(page, 'Edit').click();
  await expect(phraseField(page, 2)).toHaveValue('猫が眠る。');
  await phraseField(page, 1).clear();
  await phraseField(page, 2).clear();
  await saveButton(page).click();
  await expect(
    page.getByText('A text needs at least one phrase'),
  ).toBeVisible();
  await goBack(page);
  await button(sheet(page), 'Discard').click();
  await expectComprehension(page, '50.0%');
});

test('5,000 subtitles open where the learner is, shift, and flag a bad timing wherever it is', async ({
  account,
  openDevice,
}) => {
  const cues = Array.from({ length: 5000 }, (_, at) => ({
    lead: '\n',
    content: '猫がいます。',
    startMs: at * 3000,
    endMs: at * 3000 + 1800,
  }));
  const text = seedText('映画', cues, { sourceType: 'srt' });
  await account.push([...text.rows, placeIn(text, 1200)]);
  const page = await openDevice(account);
  await openText(page, '映画');
  await button(page, 'Edit').click();
  await expect(phraseField(page, 1201)).toBeInViewport();

  await phraseField(page, 1202).click();
  await chooseFromTimings(page, 'Shift timings');
  await formField(page, 'Seconds').fill('2.5');
  await button(sheet(page), 'Shift').click();
  await expect(sheet(page).getByRole('alert')).toHaveText(
    'Phrase 1 would end before the recording starts.',
  );
  await sheet(page).getByRole('radio', { name: 'From phrase 1202 on' }).click();
  await button(sheet(page), 'Shift').click();
  await expectTiming(page, 1201, '1:00:00.000', '1:00:01.800');
  await expectTiming(page, 1202, '1:00:00.500', '1:00:02.300');
  await expect(sheet(page)).toBeHidden();

  await splitPhrase(page, 1203, 2);
  await expectTiming(page, 1203, '1:00:03.500', '1:00:04.100');
  await expectTiming(page, 1204, '1:00:04.100', '1:00:05.300');

  const end = timeField(page, 'End', 1202);
  const flag = page.getByTestId('draft-1201').getByRole('alert');
  await end.fill('59:00');
  await expect(flag).toHaveText('The end must come after the start');
  await end.fill('soon');
  await page.getByTestId('draft').evaluate(list => (list.scrollTop = 0));
  await expect(flag).toBeHidden();
  await saveButton(page).click();
  await expect(flag).toHaveText('Write a time like 1:05.250');
  await expect(flag).toBeInViewport();
  await expect(end).toHaveValue('soon');
  await end.fill('１：００：０３');
  await expect(flag).toBeHidden();
  await saveEdits(page);

  await expect
    .poll(async () => (await syncedPhrases(account)).length)
    .toBe(5001);
  const phrases = await syncedPhrases(account);
  expect(phrases[1201]).toMatchObject({ startMs: 3_600_500, endMs: 3_603_000 });
  expect(phrases.at(-1).startMs).toBe(cues.at(-1).startMs - 2500);
});

test('an untimed text is timed by tapping, undone in one step, checked by ear and trained', async ({
  page,
  account,
}) => {
  const position = () =>
    page.locator('audio').evaluate(audio => 1000 * audio.currentTime);
  const tapAfter = async (ms, name) => {
    await expect.poll(position, { intervals: [50] }).toBeGreaterThan(ms);
    await button(page, name).click();
  };
  await addText(page, '朗読', '猫がいます。魚を食べます。夜は寝ます。');
  await button(page, 'Training Mode').click();
  await button(page, 'Open Edit').click();
  await button(page, 'Add timings').click();
  await buttonWith(sheet(page), 'Tap to time').click();
  await pickFile(
    button(page, 'Attach audio or video'),
    sampleMedia('tone.mp3'),
  );

  await button(page, 'Play').click();
  await tapAfter(500, 'Starts here');
  for (const phrase of [1, 2]) {
    await expect(page.getByText(`Phrase ${phrase} of 3`)).toBeVisible();
    await tapAfter((await position()) + 1500, 'Phrase ends here');
  }
  // The last phrase runs to the end of the media.
  await button(page, 'Forward 5 seconds').click();
  await expect(button(page, 'Play')).toBeVisible();
  await button(page, 'Phrase ends here').click();
  await expect(page.getByText('That was the last phrase')).toBeVisible();
  await button(page, 'Done').click();

  await button(page, 'Undo').click();
  await expectTiming(page, 1, '', '');
  await button(page, 'Redo').click();
  const shownMs = async (edge, phrase) =>
    1000 * Number((await timeField(page, edge, phrase).inputValue()).slice(2));
  await expect.poll(() => shownMs('End', 1)).toBeGreaterThanOrEqual(2000);
  const shown = {
    startMs: await shownMs('Start', 2),
    endMs: await shownMs('End', 2),
  };
  expect(shown.endMs).toBeGreaterThan(shown.startMs + 900);

  await watchPlayback(page);
  await phraseField(page, 2).click();
  await chooseFromTimings(page, 'Play phrase');
  expectSpans(await takePlays(page, 1), [shown]);
  await closeSheet(page);
  await saveEdits(page);
  await expect
    .poll(async () => (await syncedPhrases(account))[2]?.endMs ?? 0)
    .toBeGreaterThan(11_500);
  const [first, second] = await syncedPhrases(account);
  expect(first.startMs).toBeGreaterThan(500);
  expect(first.endMs).toBeGreaterThan(first.startMs + 1000);
  expect(second.startMs).toBe(first.endMs);

  await expect(button(page, 'Phrases 1–3')).toBeVisible();
  await button(page, 'Play').click();
  expectSpans(await takePlays(page, 1), [first]);
});
