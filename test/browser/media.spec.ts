/** A text's media from its attaching to its removal, and single phrases played from it. */
import { mkdtemp, rm, truncate, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { limits } from '@surayomi/contract';

import {
  expect,
  launch,
  pickFile,
  row,
  seedText,
  test,
} from '../support/fixtures';
import { sampleMedia } from '../support/media/samples';
import {
  button,
  closeSheet,
  formField,
  goBack,
  openTab,
  sheet,
} from '../support/steps/common';
import { openAddText, openText, saveNewText } from '../support/steps/library';
import {
  expectSpans,
  takePlays,
  timedPhrases,
  watchPlayback,
} from '../support/steps/media';
import { longPressPhrase, markWord, word } from '../support/steps/reader';
import { answerCard, cardHeadword, startReview } from '../support/steps/study';

function expectStoredFiles(page, account, count) {
  const countFiles = async userId => {
    let folder = await navigator.storage.getDirectory();
    for (const name of ['media', userId]) {
      folder = await folder.getDirectoryHandle(name, { create: true });
    }
    return (await Array.fromAsync(folder.keys())).length;
  };
  return expect
    .poll(() => page.evaluate(countFiles, account.user.id))
    .toBe(count);
}

test('a refused file or a dropped form leaves nothing, and a saved file goes with its text', async ({
  page,
  account,
}) => {
  const attach = button(page, 'Attach audio or video');
  await openAddText(page);

  const folder = await mkdtemp(join(tmpdir(), 'surayomi-'));
  const film = join(folder, 'film.mp4');
  await writeFile(film, '');
  await truncate(film, limits.mediaBytes + 1);
  await pickFile(attach, film);
  await expect(page.getByRole('alert')).toContainText('over 500 MB');
  await rm(folder, { recursive: true });
  await pickFile(attach, sampleMedia('silent.mp4'));
  await expect(page.getByRole('alert')).toContainText('has no sound');
  await pickFile(attach, {
    name: 'talk.wav',
    content: 'RIFF    WAVE and no more',
  });
  await expect(page.getByRole('alert')).toContainText("can't be played");
  await expectStoredFiles(page, account, 0);

  await pickFile(attach, sampleMedia('tone.mp3'));
  await pickFile(button(page, 'Replace media'), sampleMedia('clip.webm'));
  await expect(page.getByText('Video · 0.1 MB')).toBeVisible();
  await expectStoredFiles(page, account, 1);
  await goBack(page);
  await button(sheet(page), 'Discard').click();
  await expectStoredFiles(page, account, 0);

  await openAddText(page);
  await formField(page, 'Text').fill('猫がいます。');
  await formField(page, 'Title').fill('猫');
  await pickFile(attach, sampleMedia('tone.mp3'));
  await expect(page.getByText('tone.mp3')).toBeVisible();
  await saveNewText(page);
  await button(page, 'Training Mode').click();
  await expect(page.getByText('Add timings in Edit')).toBeVisible();

  const pulledText = async () =>
    (await account.pull()).find(({ table }) => table === 'texts');
  await expect
    .poll(pulledText)
    .toMatchObject({ payload: { mediaKind: 'audio' } });
  expect(JSON.stringify(await account.pull())).not.toContain('.mp3');
  await expectStoredFiles(page, account, 1);
  const { rowId } = await pulledText();
  await account.push([row('texts', null, rowId), row('phrases', null, rowId)]);
  await launch(page);
  await expectStoredFiles(page, account, 0);
});

for (const [kind, sample] of [
  ['audio', 'tone.mp3'],
  ['video', 'clip.webm'],
]) {
  test(`check 9: once its ${kind} is relinked, a word's phrase plays alone in Text View and Review`, async ({
    account,
    openDevice,
  }) => {
    // As on a second device: the text has media, and the file is not here.
    const phrases = [...timedPhrases, { content: '犬と犬と犬と犬。' }];
    await account.push(seedText('一日', phrases, { mediaKind: kind }).rows);
    const page = await openDevice(account);
    await watchPlayback(page);
    await openText(page, '一日');

    await longPressPhrase(page, 4);
    await expect(sheet(page)).toContainText('Media not found, relink');
    await pickFile(button(page, 'Relink'), sampleMedia(sample));
    await button(page, 'Play phrase').click();
    expectSpans(await takePlays(page, 1), [timedPhrases[4]]);
    await closeSheet(page);

    await markWord(page, word(page, '水'), 'Learning');
    await goBack(page);
    await openTab(page, 'Study');
    await startReview(page);
    await expect(cardHeadword(page)).toHaveText('水');
    await button(page, 'Play phrase').click();
    expectSpans(await takePlays(page, 1), [timedPhrases[2]]);
    await expect(button(page, 'Play phrase')).toBeVisible();
    await expect(page.locator(kind)).toHaveJSProperty('paused', true);

    await answerCard(page, 'Good');
    await expect(cardHeadword(page)).toHaveText('犬');
    await expect(button(page, 'Play phrase')).toBeHidden();
  });
}
