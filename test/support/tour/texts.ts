/** The walk through Library and what is done with a text. Each leg starts and ends in Library. */
import { expect } from '@playwright/test';

import { pickFile } from '../browser/system';
import { sampleMedia } from '../media/samples';
import { button, formField, goBack, sheet } from '../steps/common';
import { chooseFile, textRows } from '../steps/library';
import { longPressPhrase, word } from '../steps/reader';
import { answerCard } from '../steps/study';
import { filmTitle, storyTitle } from './fullLibrary';
import type { Tour } from './tour';

export async function library(tour: Tour): Promise<void> {
  const { page, press, look, open, openTab, visitSheet, visitScreen } = tour;
  await look(textRows(page, storyTitle).getByText(/\d\.\d%/));
  await press('Search');
  await page.getByRole('searchbox').fill('楠山');
  await look(button(page, 'Clear'));
  await press('Cancel');
  await visitSheet(/^Sort by/, 'Comprehension');
  await open(`Actions for ${storyTitle}`, 'Edit details');
  await visitSheet('Delete text', 'It goes from all your devices');
  await press(`Actions for ${storyTitle}`);
  await visitScreen('Edit details', 'Audio or video');
  await openTab('Recommended', 'Just right');
  await visitScreen(/Best words/, 'taken together');
  await page.getByRole('tab', { name: 'Texts' }).click();
  await visitScreen('Achievements', 'Streak');

  await open('Authors', '1 text');
  await visitSheet(/^Rename/, 'Rename author');
  await visitSheet(/^Delete/, 'uses this author');
  await goBack(page);

  await open('Add', formField(page, 'Text'));
  await page.getByLabel('Author: No author').click();
  const author = sheet(page).getByText(/^楠山正雄/);
  await expect(author).toBeInViewport({ ratio: 1 });
  await author.click();
  await chooseFile(page, {
    name: `${filmTitle}.srt`,
    content:
      '1\n00:00:01,000 --> 00:00:02,000\n猫がいます。\n\n2\n00:00:03 -->\n犬。\n',
  });
  await look('cues skipped');
  await open('Back', 'Discard changes?');
  await press('Discard');
}

export async function reading(tour: Tour): Promise<void> {
  const { page, press, look, open, visitSheet, visitScreen } = tour;
  await open(/Continue reading/, word(page, '終点'));
  await open(word(page, '終点'), 'Not this word?');
  await visitSheet('Not this word?', 'Only here');
  await longPressPhrase(page, 1);
  await look('Explain');
  await visitSheet('Explain', 'Written by AI');
  await visitSheet('Text size and furigana', 'New words');
  await open(/^Comprehension/, 'different');
  await press(/^Study these/);
  const cards = parseInt(await page.getByText(/^\d+ left/).innerText(), 10);
  for (let answered = 0; answered < cards; answered++) {
    await answerCard(page, 'Good');
  }
  await look('cards reviewed');
  await press('Done');
  await goBack(page);
  await open('More', 'Words in this text');
  await visitSheet('Mark the rest as known', 'This text has');
  await press('More');
  await visitScreen('Words in this text', 'Most frequent');
  await press('More');
  await visitScreen('Notes on this text', 'Everything that');
  await visitScreen('Training Mode', 'Add timings in Edit');
  await visitScreen('Edit', 'Training Mode needs timings');
  await open('Find in text', 'Find a word in any of its forms');
  await page.getByRole('searchbox').fill('電車');
  await look('In 3 phrases');
  await press(page.getByTestId('match-row').first());
  await look(/\d of 3/);
  await goBack(page);
}

export async function training(tour: Tour): Promise<void> {
  const { page, press, look, open, visitSheet, visitScreen } = tour;
  await press(textRows(page, filmTitle));
  await open('Training Mode', 'No audio or video yet');
  await pickFile(
    button(page, 'Attach audio or video'),
    sampleMedia('clip.webm'),
  );
  await look(button(page.getByTestId('current-phrase'), '毎日'));
  await visitSheet(/^Phrases \d/, 'Phrase range');
  await visitSheet(/^Repeat/, 'Play each phrase');
  await visitSheet(/^Speed/, sheet(page).getByRole('radio'));
  await visitSheet('Phrase 1', 'Play from here');
  await goBack(page);

  await open('Edit', formField(page, 'Phrase 1'));
  await open('Timings', 'Shift timings');
  await visitSheet(/Shift timings/, 'Seconds');
  await press('Timings');
  await visitScreen(/^Tap to time/, 'Phrase 1 of 6');
  await press('Save');
  await goBack(page);
}
