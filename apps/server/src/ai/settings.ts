/** The settings that connect a language model. */
import { fileURLToPath } from 'node:url';

import { z } from 'zod';

const notAnObject = 'must be a JSON object';

const jsonObject = z
  .string()
  .transform((json, context): unknown => {
    try {
      return JSON.parse(json);
    } catch {
      context.addIssue(notAnObject);
    }
  })
  .pipe(z.record(z.string(), z.unknown(), notAnObject));

/** Where `npm run dictionary` writes it. */
const builtLexicon = fileURLToPath(
  new URL('../../../mobile/assets/dictionary/lexicon.bin', import.meta.url),
);

export const aiSettings = {
  AI_URL: z
    .url({
      protocol: /^https?$/,
      error: 'must be an http:// or https:// address',
    })
    .optional(),
  AI_MODEL: z.string().optional(),
  AI_KEY: z.string().optional(),
  AI_EXTRA_BODY: jsonObject.default({}),
  /** The app gives up after 30 s, and must hear of a failure before then. */
  AI_TIMEOUT_SECONDS: z.coerce.number().positive().max(29).default(28),
  AI_CALLS_PER_HOUR: z.coerce.number().int().positive().default(120),
  LEXICON_PATH: z.string().default(builtLexicon),
};
