/** What Training Mode reads and remembers about a text. */
import { recordStudyDay } from '../../db/achievements/studyDays';
import { readCues } from '../../db/media/cues';
import { readRow } from '../../db/synced/readRow';
import type { Cue } from '../../lib/training/sequence';
import type { TrainingSettings } from '../../lib/training/settings';
import {
  useLocalMutation,
  useLocalQuery,
  type Mutation,
  type Query,
} from '../local';

export function useCues(textId: string): Query<Cue[]> {
  return useLocalQuery(['texts', textId, 'cues'], db => readCues(db, textId));
}

export function useTrainingSettings(
  textId: string,
): Query<TrainingSettings | null> {
  return useLocalQuery(['texts', textId, 'training'], db =>
    readRow(db, 'trainingSettings', textId),
  );
}

export function useSaveTrainingSettings(
  textId: string,
): Mutation<TrainingSettings> {
  return useLocalMutation((tx, payload) =>
    tx.save('trainingSettings', [{ rowId: textId, payload }]),
  );
}

export function useRecordTraining(): Mutation {
  return useLocalMutation(recordStudyDay);
}
