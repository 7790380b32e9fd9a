/** Which of the app's three roots to show. */
import type { SessionState } from '../store/session';

export type Branch =
  { name: 'launch' } | { name: 'signIn' } | { name: 'main'; userId: string };

export function pickBranch({ loaded, user }: SessionState): Branch {
  if (user) {
    return { name: 'main', userId: user.id };
  }
  return { name: loaded ? 'signIn' : 'launch' };
}
