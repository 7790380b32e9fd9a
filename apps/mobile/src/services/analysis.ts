/**
 * Turns stale phrases into tokens, a batch at a time. New texts, edits, synced
 * texts, word choices and a new analyser all come this way, and work that was
 * cut short goes on at the next launch.
 */
import type { Database } from '../db/database';
import { readMeta, writeMeta } from '../db/meta';
import {
  countStale,
  markStale,
  nextStaleText,
  readStalePhrases,
} from '../db/texts/staleness';
import { storeTokens, type AnalysedPhrase } from '../db/texts/tokens';
import { readWordChoices } from '../db/texts/wordChoices';
import { createQueue } from '../lib/async/queue';
import { forEachYielding } from '../lib/async/yielding';
import { choicesFor } from '../lib/reading/wordChoices';
import type { Services } from './services';

export interface Watch {
  /** From 0 to 1. */
  onProgress?: (share: number) => void;
  /** Makes the call settle early. The background carries on with a text that still exists. */
  signal?: AbortSignal;
}

export interface Analysis {
  /** Settles once the text's tokens are current. */
  analyseText(textId: string, watch?: Watch): Promise<void>;
  /** Analyses whatever is stale or came from another analyser, now and after every change. */
  keepUp(): Promise<void>;
  stop(): Promise<void>;
}

/** Large enough that storing is cheap, small enough that a tap never waits long for the database. */
const BATCH_CHARACTERS = 6000;

export function createAnalysis(
  database: Database,
  { analyser, dictionary }: Pick<Services, 'analyser' | 'dictionary'>,
): Analysis {
  const inTurn = createQueue();
  const inBackground = createQueue();
  let stopped = false;

  /** Gives the number of the text's phrases that are still stale. */
  async function analyseBatch(textId: string): Promise<number> {
    const stale = stopped
      ? []
      : await database.read(db =>
          readStalePhrases(db, textId, BATCH_CHARACTERS),
        );
    if (stale.length === 0) {
      return 0;
    }
    const choices = await database.read(db => readWordChoices(db, textId));
    const japanese = await analyser();
    const analysed: AnalysedPhrase[] = [];
    await forEachYielding(stale, phrase => {
      const hints = { ruby: phrase.ruby, choices: choicesFor(phrase, choices) };
      analysed.push({
        ...phrase,
        tokens: japanese.analyse(phrase.content, hints),
      });
    });
    return database.write(async ({ db }) => {
      await storeTokens(db, textId, analysed);
      return countStale(db, textId);
    });
  }

  async function drain(): Promise<void> {
    while (!stopped) {
      const textId = await database.read(nextStaleText);
      if (textId === undefined) {
        return;
      }
      await inTurn(() => analyseBatch(textId));
    }
  }

  async function outdateOtherAnalysers(): Promise<void> {
    const version = await dictionary.version();
    if (!stopped) {
      await database.write(async ({ db }) => {
        if ((await readMeta(db, 'analyserVersion')) !== version) {
          await markStale(db);
          await writeMeta(db, 'analyserVersion', version);
        }
      });
    }
  }

  return {
    async analyseText(textId, { onProgress, signal } = {}) {
      const total = await database.read(db => countStale(db, textId));
      for (let left = total; left > 0 && !signal?.aborted;) {
        left = await inTurn(() => analyseBatch(textId));
        onProgress?.(1 - left / total);
      }
    },
    async keepUp() {
      database.onChange(tables => {
        if (tables.has('phrases')) {
          inBackground(drain);
        }
      });
      await inBackground(outdateOtherAnalysers);
      await inBackground(drain);
    },
    async stop() {
      stopped = true;
      await inTurn(async () => undefined);
    },
  };
}
