/** The walk through the other tabs. Each leg starts and ends with the tab bar showing, but for the last. */
import { buttonWith, formField, goBack } from '../steps/common';
import { wordRows } from '../steps/study';
import type { Tour } from './tour';

export async function study(tour: Tour): Promise<void> {
  const { page, press, open, openTab, visitSheet, visitScreen } = tour;
  await openTab('Study', wordRows(page));
  await page.getByRole('searchbox').fill('train');
  await tour.look('In the dictionary');
  await press('Clear');
  await visitSheet('All texts', 'Words from');
  await visitScreen(wordRows(page).first(), 'Your sentences');
  await open('More', 'Export for Anki');
  await open('Select words', 'Tick words to mark');
  await press('Cancel');
  await open('Review', 'Show answer');
  await visitScreen('Show answer', /^From /);

  await openTab('Kanji', wordRows(page, '× in'));
  await visitScreen(wordRows(page).first(), /strokes?/);
  await press('Review');
  await visitScreen('Show answer', wordRows(page));
  await page.getByRole('tab', { name: 'Vocabulary' }).click();
}

export async function headStart(tour: Tour): Promise<void> {
  const { page, press, look, open, openTab, visitSheet, visitScreen } = tour;
  await press('More');
  await open(/Already know/, 'Start from what you know');
  await open(/Take the level check/, 'Where shall we start?');
  await open(/Beginner/, 'Do you know this word?');
  await visitScreen('I know it', 'Is that what you had in mind?');

  await open(/Import a word list/, 'Or paste your words');
  await formField(page, 'Or paste your words').fill(
    '犬\n走る\nあめ\nヌポポゾン',
  );
  await open('Preview', 'Untick any word');
  await openTab('Unclear', 'until you choose');
  await visitSheet(wordRows(page, 'あめ'), 'Which word is');
  await visitScreen('Import 2 words', 'Go to Library');
  await look('Marked in one go');
  await goBack(page);
}

export async function notebook(tour: Tour): Promise<void> {
  const { page, open, openTab, visitSheet } = tour;
  await openTab('Notebook', 'Everything that');
  await open(/^Actions for Everything/, 'Delete note');
  await visitSheet(/^Move to folder/, 'No folder');
  await open(/^Everything that/, formField(page, 'Note'));
  await visitSheet('Change the linked text', 'No text');
  await goBack(page);
  await openTab('Bookmarks', 'でんしゃ');
  await openTab('Sentences', '目が覚めたとき');
  await openTab('Texts', '楠山正雄');
}

export async function chat(tour: Tour): Promise<void> {
  const { page, look, open, openTab, visitSheet, visitScreen } = tour;
  await openTab('Chat', 'No conversations yet');
  await open('New conversation', 'Write anything in Japanese');
  await formField(page, 'Message').fill(
    '私は猫を好きです。昨日、友達と駅の近くの図書館を行きました。',
  );
  await visitScreen('Send', page.getByTestId('reply'));
  await look(buttonWith(page, /^More for/));
  await visitSheet(/^More for/, 'Rename');
}

export async function settings(tour: Tour): Promise<void> {
  const { open, openTab, visitSheet, visitScreen } = tour;
  await openTab('Settings', 'Last synced');
  await visitScreen(/Verify e-mail/, 'We sent a code');
  await visitScreen('Change password', 'Current password');
  await visitScreen('About', 'Tanaka Corpus');
  await visitSheet('Delete account', 'Delete your account?');
  await open('Sign out', 'Sign out?');
  await open('Sign out', 'Read real Japanese');
  await visitScreen('Forgot password?', 'Send code');
  await visitScreen('Create account', 'An account keeps');
}
