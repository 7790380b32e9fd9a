/** The account that `npm run dev` offers, with a small library already in it. */
import { hasErrorCode } from '../../apps/mobile/src/api/apiError';
import { openAccount } from './account';
import { testLogin } from './credentials';
import { seedText } from './rows';
import { sampleTexts } from './texts';
import { timedText } from './timedText';

const sampleRows = sampleTexts.flatMap(({ title, tags, paragraphs }, index) => {
  // The easiest is the newest, so that it heads the library.
  const createdAt = new Date(Date.now() - index * 60_000).toISOString();
  return seedText(title, paragraphs.join('\n'), { tags, createdAt }).rows;
});

const timedRows = seedText(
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
).rows;

/** Gives the login as it should be printed. What an earlier run left in it stays. */
export async function prepareTestLogin(serverUrl: string): Promise<string> {
  try {
    const account = await openAccount(serverUrl, testLogin);
    if ((await account.api.pull('')).rows.length === 0) {
      await account.push([...sampleRows, ...timedRows]);
    }
    return `${testLogin.email} / ${testLogin.password}`;
  } catch (error) {
    if (hasErrorCode(error, 'wrong_credentials', 'too_many_attempts')) {
      return `${testLogin.email}, with the password that you gave it`;
    }
    throw error;
  }
}
