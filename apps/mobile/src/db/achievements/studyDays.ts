/** Notes the days on which the learner read, reviewed or trained. */
import { eq } from 'drizzle-orm';

import { studyDayOf } from '../../lib/achievements/studyDay';
import { derivedId } from '../../lib/ids';
import { studyDays } from '../schema/study';
import type { Transaction } from '../transaction';

export async function recordStudyDay(tx: Transaction): Promise<void> {
  const payload = studyDayOf(tx.now);
  const rowId = derivedId('studyDays', payload.day);
  if ((await tx.db.$count(studyDays, eq(studyDays.id, rowId))) === 0) {
    await tx.save('studyDays', [{ rowId, payload }]);
  }
}
