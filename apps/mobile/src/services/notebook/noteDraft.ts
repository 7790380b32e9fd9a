/** An open note. It saves as the learner types, and notices when sync changes the note. */
import { readNote } from '../../db/notebook/notes';
import { createAlarm } from '../../lib/async/alarm';
import { createListeners } from '../../lib/async/listeners';
import { createQueue } from '../../lib/async/queue';
import {
  isBlank,
  saysTheSame,
  splitByFit,
  type Filing,
  type Note,
} from '../../lib/notebook/note';
import type { Learner } from '../learner';
import { storeEdits } from './storeEdits';

export interface DraftState extends Filing {
  presence: 'unwritten' | 'stored' | 'deletedElsewhere';
  /** Why something on the screen is not saved. */
  problem: 'titleTooLong' | 'bodyTooLong' | 'saveFailed' | null;
  /** Another device's version, which should take this draft's place. */
  successor: Note | null;
}

export interface NoteDraft {
  edit(change: Partial<Note>): void;
  /** Saves at once. A failure shows in the state. */
  flush(): Promise<void>;
  state(): DraftState;
  subscribe(listener: () => void): () => void;
  remove(): Promise<void>;
}

export interface OpenedNote {
  noteId: string;
  note: Note;
  isNew: boolean;
}

/** A short note is saved at every key. The longest is costly to save, and waits a second. */
const CHARACTERS_PER_MS = 500;

function excessOf(change: Partial<Note>): DraftState['problem'] {
  const { excess } = splitByFit(change);
  if ('bodyHtml' in excess) {
    return 'bodyTooLong';
  }
  return 'title' in excess ? 'titleTooLong' : null;
}

export function createNoteDraft(
  { database, device }: Pick<Learner, 'database' | 'device'>,
  { noteId, note, isNew }: OpenedNote,
): NoteDraft {
  const inTurn = createQueue();
  const alarm = createAlarm(flush);
  const listeners = createListeners();
  let base = note;
  let pending: Partial<Note> = {};
  let removed = false;
  let state: DraftState = {
    folder: note.folder,
    textId: note.textId,
    presence: isNew ? 'unwritten' : 'stored',
    problem: null,
    successor: null,
  };

  function report(change: Partial<DraftState>): void {
    const { folder, textId } = { ...base, ...pending };
    state = { ...state, folder, textId, ...change };
    listeners.notify();
  }

  async function save(): Promise<void> {
    const { fitting: changed, excess } = splitByFit(pending);
    pending = { ...excess };
    try {
      if (!removed && Object.keys(changed).length > 0) {
        base = await database.write(tx =>
          storeEdits(tx, { noteId, base, changed, isNew }, device.randomId()),
        );
      }
      report({ problem: excessOf(pending) });
    } catch {
      pending = { ...changed, ...pending };
      report({ problem: 'saveFailed' });
    }
  }

  function flush(): Promise<void> {
    alarm.cancel();
    return inTurn(save);
  }

  function compareWith(stored: Note | null): void {
    if (stored) {
      const isOutdated =
        Object.keys(pending).length === 0 && !saysTheSame(stored, base);
      base = { ...base, folder: stored.folder, textId: stored.textId };
      report({ presence: 'stored', successor: isOutdated ? stored : null });
    } else if (!removed) {
      const isUnwritten = isNew && isBlank(base);
      report({ presence: isUnwritten ? 'unwritten' : 'deletedElsewhere' });
    }
  }

  function look(): void {
    // If this read fails, the next save still compares before it writes.
    inTurn(() =>
      database.read(db => readNote(db, noteId)).then(compareWith),
    ).catch(() => undefined);
  }

  return {
    flush,
    state: () => state,
    edit(change) {
      pending = { ...pending, ...change };
      // Said at once, or the learner could leave before the save finds it.
      const problem = excessOf(change);
      if (problem) {
        report({ problem });
      }
      alarm.ringWithin(base.bodyHtml.length / CHARACTERS_PER_MS);
    },
    subscribe(listener) {
      const unsubscribe = listeners.subscribe(listener);
      look();
      const stop = database.onChange(tables => tables.has('notes') && look());
      return () => {
        stop();
        unsubscribe();
      };
    },
    remove: () =>
      inTurn(async () => {
        await database.write(tx => tx.remove('notes', [noteId]));
        removed = true;
      }),
  };
}
