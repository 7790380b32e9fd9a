/** The account that `npm run dev` offers, with a small library and vocabulary already in it. */
import { hasErrorCode } from '../../apps/mobile/src/api/apiError';
import { openAccount } from './account';
import { testLogin } from './credentials';
import { seedText } from './rows';
import { sampleTexts } from './texts';
import { timedText } from './timedText';
import { seedWords } from './words';

const untimed = sampleTexts.map(({ title, tags, paragraphs }, index) => {
  // The easiest is the newest, so that it heads the library.
  const createdAt = new Date(Date.now() - index * 60_000).toISOString();
  return seedText(title, paragraphs.join('\n'), { tags, createdAt });
});

const timed = seedText(
  timedText.title,
  timedText.phrases.map((phrase, index) => ({
    ...phrase,
    lead: index === 0 ? '' : '\n',
  })),
  {
    sourceType: 'srt',
    mediaKind: 'audio',
    tags: ['beginner', 'shadowing'],
    createdAt: new Date(Date.now() - 30_000).toISOString(),
  },
  timedText.id,
);

const texts = [...untimed, timed];

/** Gives the login as it should be printed. What an earlier run left in it stays. */
export async function prepareTestLogin(serverUrl: string): Promise<string> {
  try {
    const account = await openAccount(serverUrl, testLogin);
    if ((await account.api.pull('')).rows.length === 0) {
      await account.push([
        ...texts.flatMap(text => text.rows),
        ...seedWords(texts),
      ]);
    }
    return `${testLogin.email} / ${testLogin.password}`;
  } catch (error) {
    if (hasErrorCode(error, 'wrong_credentials', 'too_many_attempts')) {
      return `${testLogin.email}, with the password that you gave it`;
    }
    throw error;
  }
}
