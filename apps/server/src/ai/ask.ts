/** Gets an answer of a given shape from the model, asking again when that may help. */
import { setTimeout as sleep } from 'node:timers/promises';

import { z } from 'zod';

import { ModelFailure, type LanguageModel, type Prompt } from './languageModel';

export interface Question<Answer, Result> extends Omit<Prompt, 'schema'> {
  shape: z.ZodType<Answer>;
  /** Null for an answer that has the shape but makes no sense. */
  accept(answer: Answer): Result | null;
}

const RETRY_DELAYS_MS = [200, 1_000, 4_000];

/** U+FFFD is what a model leaves when it stops halfway through a kanji. */
export function isLegible(text: string): boolean {
  return /[\p{L}\p{N}]/u.test(text) && !text.includes('\ufffd');
}

function parse<Answer>(shape: z.ZodType<Answer>, text: string): Answer | null {
  try {
    return shape.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

async function askOnce<Answer, Result>(
  model: LanguageModel,
  { shape, accept, ...prompt }: Question<Answer, Result>,
  signal: AbortSignal,
): Promise<Result> {
  const schema = z.toJSONSchema(shape);
  const text = await model.complete({ ...prompt, schema }, signal);
  const answer = parse(shape, text);
  const result = answer === null ? null : accept(answer);
  if (result === null) {
    throw new ModelFailure('The answer was empty or garbled.', 'passing');
  }
  return result;
}

export async function ask<Answer, Result>(
  model: LanguageModel,
  question: Question<Answer, Result>,
  signal: AbortSignal,
): Promise<Result> {
  for (const delayMs of RETRY_DELAYS_MS) {
    try {
      return await askOnce(model, question, signal);
    } catch (error) {
      if (!(error instanceof ModelFailure && error.outlook === 'passing')) {
        throw error;
      }
    }
    await sleep(delayMs, null, { signal });
  }
  return askOnce(model, question, signal);
}
