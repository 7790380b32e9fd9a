/**
 * Every screen of the real app, on React Native's components and NativeWind's phone styles.
 *
 * @jest-environment ./test/wholeApp/environment.mjs
 */
import { afterEach, expect, jest, test } from '@jest/globals';
import { configure, fireEvent, screen } from '@testing-library/react-native';

import { fonts, palettes } from '../../src/theme/tokens';
import { createDevice } from './device';
import { back, faults, fill, launch, pick, press, see, signIn } from './steps';

jest.setTimeout(300_000);
configure({ asyncUtilTimeout: 20_000 });

afterEach(() => expect([...faults]).toEqual([]));

async function addStory(device?) {
  await signIn(await launch(device));
  await press('Add');
  await fill('Text', '猫が本を読む。');
  await fill('Title', 'Story');
  await press('Save');
  await see('0.0%');
}

test('the account and Settings, light and dark', async () => {
  const account = await launch();
  await press('Forgot password?');
  await see('Send code');
  await back();
  await press('Create account');
  await see(/An account keeps/);
  await back();
  await signIn(account);

  await press('Settings', 'tab');
  for (const [row, sign] of [
    [/Verify e-mail/, 'Code'],
    ['Change password', 'Current password'],
    ['About', 'Tanaka Corpus'],
  ]) {
    await press(row);
    await see(sign);
    await back();
  }
  for (const [theme, { ink }] of Object.entries(palettes)) {
    await press(new RegExp(theme, 'i'), 'radio');
    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
      color: ink.toLowerCase(),
      fontFamily: fonts['ui-bold'],
    });
  }
});

test('a text is read, looked up, explained and studied', async () => {
  await addStory();
  await press('猫');
  await see(/^cat/);
  await press('Bookmark word');
  await press('Known', 'radio');
  await see('In your vocabulary');
  await pick('Your sentences');
  await see('Once');
  await press('cat');
  await see(/11 strokes/);
  await back(2);
  await press('Comprehension 33.3%');
  await see('66.7%');
  await back();
  await press('Find in text');
  await fill('Find in text', 'よむ');
  await press(/^猫が本を読む/);
  await see('1 of 1');
  await press('Done');
  await press('Achievements');
  await see('Streak');
  await back();

  fireEvent(screen.getByRole('button', { name: '猫' }), 'accessibilityAction');
  await press('Explain');
  await press('Save to Notes');
  await pick('Open note');
  await press('Bold', 'checkbox');
  await back();
  await press('More');
  await pick('Notes on this text');
  await see(/A canned translation/);
  await back();
  await press('More');
  await pick('Words in this text');
  await press('Review');
  await press('Show answer');
  await press(/^Good/);
  await see('1 left');
  await back(3);

  await press('Study', 'tab');
  await fill('Search words', 'cat');
  await press('Show more from the dictionary');
  await see('Best matches only');
  await press('Kanji', 'tab');
  await see('All 3');
  await press('Notebook', 'tab');
  await see(/A canned translation/);
  await press('Bookmarks', 'tab');
  await press('Remove bookmark: 猫');
  await press('Chat', 'tab');
  await press('New conversation');
  await fill('Message', 'こんにちは');
  await press('Send');
  await press('Copy reply');
  await see('Copied');
});

test('a status shows before it is stored, and goes again if it cannot be', async () => {
  const device = createDevice();
  const { open } = device.databases;
  let disk = Promise.resolve();
  device.databases.open = async name => {
    const { query, close } = await open(name);
    return {
      close,
      query: (sql, params) =>
        sql === 'commit' ? disk.then(() => query(sql)) : query(sql, params),
    };
  };
  await addStory(device);
  await press('猫');
  await press('Learning', 'radio');
  await press('Bookmark word');
  await screen.findByLabelText('Remove bookmark');

  let fail;
  disk = new Promise((_resolve, reject) => (fail = reject));
  await press('Known', 'radio');
  await pick('Close');
  await see('33.3%');
  expect(screen.getByTestId('word-known')).toHaveAccessibleName('猫');

  fail(new Error('The disk is full'));
  await see('0.0%');
  expect(await screen.findByTestId('word-learning')).toHaveAccessibleName('猫');
});

test('subtitles are trained with and retimed', async () => {
  await signIn(await launch());
  await press('Add');
  await press('File', 'radio');
  await press(/Choose a .txt/);
  await see('2 phrases');
  await press('Attach audio or video');
  await see('tone.m4a');
  await press('Save');
  await press('Training Mode');
  await press('Play');
  await press('Pause');
  await press('Record yourself');
  await press('Stop recording');
  await back();

  await press('Edit');
  await fill('End of phrase 1', '0:00.5');
  await see('The end must come after the start');
  await fill('End of phrase 1', '0:02.5');
  await press('Save');
  await see('Text saved');
});

test('authors, recommendations and the head start', async () => {
  await addStory();
  await back();
  await press('Authors');
  await press('New author');
  await fill('Name', '宮沢賢治');
  await pick('Save');
  await back();
  await press('Actions for Story');
  await pick('Edit details');
  fireEvent.press(await screen.findByLabelText('Author: No author'));
  fireEvent.press(await screen.findByText('宮沢賢治'));
  await press('Save');
  await see('Changes saved');
  await see('宮沢賢治');
  await press('Recommended', 'tab');
  await press(/Best words/);
  await see(/^cat/);
  await back();

  await press(/Already know/);
  await press(/Take the level check/);
  await press(/Beginner/);
  await see('Do you know this word?');
  await back();
  await press(/Import a word list/);
  await fill('Or paste your words', '猫\n読む');
  await press('Preview');
  await press('Import 2 words');
  await press('Go to Library');
  await see('You know 2 words');
});
