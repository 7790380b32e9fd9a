/** Notes the days on which the learner read, reviewed or trained. */
import { lightFormat } from 'date-fns/lightFormat';
import { eq } from 'drizzle-orm';

import { derivedId } from '../lib/ids';
import { studyDays } from './schema/study';
import type { Transaction } from './transaction';

export async function recordStudyDay(tx: Transaction): Promise<void> {
  const day = lightFormat(tx.now, 'yyyy-MM-dd');
  const rowId = derivedId('studyDays', day);
  if ((await tx.db.$count(studyDays, eq(studyDays.id, rowId))) === 0) {
    await tx.save('studyDays', [{ rowId, payload: { day } }]);
  }
}
