/** A learner with an empty library on an offline phone, for tests of queries and services. */
import type { Phrase, Status } from '@surayomi/contract';

import {
  setWordStatus,
  type MetWord,
  type VocabUndo,
} from '../../apps/mobile/src/db/words/vocab';
import type { Device } from '../../apps/mobile/src/device/device';
import {
  openLearner,
  type Learner,
} from '../../apps/mobile/src/services/learner';
import { createServices } from '../../apps/mobile/src/services/services';
import { seedText, type SeedText } from '../../dev/seed/rows';
import { createTestDevice } from './testDevice';

export interface TestLearner extends Learner {
  clock: { now: number };
  /** Saves and analyses a text of plain prose, or of phrases when they need timings or ruby. */
  addText(title: string, body: string | Partial<Phrase>[]): Promise<SeedText>;
  mark(words: readonly MetWord[], status: Status): Promise<VocabUndo>;
}

export async function openTestLearner(
  overrides: Partial<Device> = {},
): Promise<TestLearner> {
  const clock = { now: new Date(2027, 0, 8, 12).getTime() };
  const device = createTestDevice({ now: () => clock.now, ...overrides });
  const learner = await openLearner(
    createServices(device, ''),
    device.randomId(),
  );
  return {
    ...learner,
    clock,
    async addText(title, body) {
      const text = seedText(title, body, {
        createdAt: new Date(clock.now).toISOString(),
      });
      await learner.database.write(async tx => {
        for (const row of text.rows) {
          await tx.save(row.table, [row]);
        }
      });
      await learner.analysis.analyseText(text.id);
      return text;
    },
    mark: (words, status) =>
      learner.database.write(tx => setWordStatus(tx, words, status)),
  };
}
