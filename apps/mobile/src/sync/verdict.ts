/** Last-write-wins on the device: what to do about the server's version of a row. */
import type { RowState } from '../db/synced/syncQueue';

export type Verdict =
  /** We have that very version. */
  | 'same'
  /** It replaces ours, which holds no unsent edit. */
  | 'newer'
  /** It replaces an unsent edit. */
  | 'editLoses'
  /** Our unsent edit will replace it, though it was made without knowing of it. */
  | 'editWins'
  /** Ours grew out of it. */
  | 'older';

/** `beatOurPush` says that the server has chosen it over what we sent, whatever our stamp. */
export function judge(
  ours: RowState | undefined,
  stamp: number,
  beatOurPush: boolean,
): Verdict {
  if (!ours) {
    return 'newer';
  }
  if (!ours.dirty && stamp === ours.updatedAt) {
    return 'same';
  }
  if (
    stamp >= ours.updatedAt ||
    (beatOurPush && ours.updatedAt === ours.sentStamp)
  ) {
    return ours.updatedAt === ours.seenStamp ? 'newer' : 'editLoses';
  }
  return stamp <= ours.seenStamp ? 'older' : 'editWins';
}
