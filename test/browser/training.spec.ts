/** Training Mode on audio and video that really play, and recording with Chromium's fake microphone. */
import {
  denyMicrophone,
  expect,
  expectAccessible,
  goOffline,
  launch,
  pickFile,
  seedText,
  test,
} from '../support/fixtures';
import { sampleMedia } from '../support/media/samples';
import {
  button,
  changeChoice,
  closeSheet,
  goBack,
  sheet,
} from '../support/steps/common';
import { openText } from '../support/steps/library';
import {
  expectSpans,
  setRange,
  takePlays,
  timedPhrases,
  typeRange,
  watchPlayback,
} from '../support/steps/media';

async function openTraining(account, openDevice, sample) {
  await account.push(
    seedText('一日', timedPhrases, { sourceType: 'srt' }).rows,
  );
  const page = await openDevice(account);
  await openText(page, '一日');
  await button(page, 'Training Mode').click();
  await pickFile(button(page, 'Attach audio or video'), sampleMedia(sample));
  await expect(button(page.getByTestId('current-phrase'), '猫')).toBeVisible();
  await watchPlayback(page);
  return page;
}

for (const [kind, sample] of [
  ['audio', 'tone.mp3'],
  ['video', 'clip.webm'],
]) {
  test(`check 7: phrases 3–5 of ${kind} play alone, each followed by its silence`, async ({
    account,
    openDevice,
  }) => {
    const page = await openTraining(account, openDevice, sample);
    await goOffline(page);
    await expect(page.locator('video')).toBeVisible({
      visible: kind === 'video',
    });
    await setRange(page, 3, 5);
    await page.getByRole('checkbox', { name: 'Pause after phrase' }).click();
    // Going round again shows the silence after the last phrase too.
    await page.getByRole('checkbox', { name: 'Loop' }).click();
    await button(page, 'Play').click();

    const chosen = timedPhrases.slice(2, 5);
    const plays = await takePlays(page, 4);
    await expect(page.getByText('Your turn')).toBeVisible();
    expectSpans(plays, [...chosen, chosen[0]]);
    chosen.forEach(({ startMs, endMs }, at) =>
      expect(plays[at + 1].began - plays[at].ended).toBeGreaterThanOrEqual(
        Math.max(1000, endMs - startMs),
      ),
    );
  });
}

test('repeat, speed and hidden text apply and are remembered, and a bad range says why', async ({
  account,
  openDevice,
}) => {
  const page = await openTraining(account, openDevice, 'tone.mp3');
  const current = page.getByTestId('current-phrase');
  await expectAccessible(page);

  await button(page, 'Phrases 1–6').click();
  await typeRange(page, 5, 3);
  await expect(sheet(page).getByRole('alert')).toHaveText(
    'The start must be at or before the end.',
  );
  await typeRange(page, 5, 7);
  await expect(sheet(page).getByRole('alert')).toHaveText(
    'Choose phrases from 1 to 6.',
  );
  await expect(button(sheet(page), 'Set range')).toBeDisabled();
  await closeSheet(page);

  await button(page, 'Phrase 2').click();
  await button(sheet(page), 'End the range here').click();
  await changeChoice(page, 'Repeat 1×', '2 times');
  await changeChoice(page, 'Speed 1×', '0.75×');
  await button(page, 'Play').click();
  const plays = await takePlays(page, 4);
  expectSpans(
    plays,
    [0, 0, 1, 1].map(index => timedPhrases[index]),
  );
  expect(plays[3]).toMatchObject({ speed: 0.75, pitchKept: true });
  await expect(button(page, 'Play')).toBeVisible();

  await button(current, '魚').click();
  await expect(sheet(page)).toContainText('fish');
  await closeSheet(page);
  await button(page, 'Previous phrase').click();
  await button(page, 'Hide text').click();
  await expect(current).not.toContainText('猫');
  await button(current, 'Tap to show').click();
  await expect(current).toContainText('猫');

  await launch(page);
  await openText(page, '一日');
  await button(page, 'Training Mode').click();
  for (const setting of [
    'Phrases 1–2',
    'Repeat 2×',
    'Speed 0.75×',
    'Show text',
  ]) {
    await expect(button(page, setting)).toBeVisible();
  }
  await expect
    .poll(async () => (await account.pull()).map(row => row.table))
    .toContain('studyDays');
});

test('a take plays against the original, and going away stops sound and frees the microphone', async ({
  account,
  openDevice,
}) => {
  const page = await openTraining(account, openDevice, 'tone.mp3');
  const tracks = await page.evaluateHandle(() => {
    const opened = [];
    const { mediaDevices } = navigator;
    const open = mediaDevices.getUserMedia.bind(mediaDevices);
    mediaDevices.getUserMedia = async constraints => {
      const stream = await open(constraints);
      opened.push(...stream.getTracks());
      return stream;
    };
    return opened;
  });
  const record = async name => {
    await button(page, name).click();
    await page.waitForFunction(
      opened =>
        opened.some(
          track =>
            track.readyState === 'live' &&
            track.stats.deliveredFramesDuration > 800,
        ),
      tracks,
    );
  };
  const expectMicrophoneFree = () =>
    page.waitForFunction(
      opened => opened.every(track => track.readyState === 'ended'),
      tracks,
      // Sooner than a take would end by itself.
      { timeout: 8000 },
    );
  const interrupt = () =>
    page.evaluate(() => dispatchEvent(new Event('soundinterruption')));

  await record('Record yourself');
  await button(page, 'Stop recording').click();
  await expectMicrophoneFree();
  await button(page, 'Both').click();
  const [original, mine] = await takePlays(page, 2);
  expectSpans([original], [timedPhrases[0]]);
  expect(mine.startMs).toBe(0);
  expect(mine.endMs).toBeGreaterThan(500);

  await page.getByRole('checkbox', { name: 'Loop' }).click();
  await button(page, 'Play').click();
  await expect(button(page, 'Pause')).toBeVisible();
  await interrupt();
  await expect(button(page, 'Play')).toBeVisible();

  await button(page, 'Next phrase').click();
  await record('Record yourself');
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await expectMicrophoneFree();

  await record('Record again');
  await goBack(page);
  await expectMicrophoneFree();
});

test('check 12: with the microphone denied, Record points to Settings and playback still works', async ({
  account,
  openDevice,
}) => {
  const page = await openTraining(account, openDevice, 'tone.mp3');
  await denyMicrophone(page);
  await button(page, 'Record yourself').click();

  const opened = page.waitForEvent('dialog').then(async dialog => {
    await dialog.dismiss();
    return dialog.message();
  });
  await button(page, 'Enable microphone in Settings').click();
  expect(await opened).toContain('Settings');

  await button(page, 'Play').click();
  expectSpans(await takePlays(page, 1), [timedPhrases[0]]);
});
