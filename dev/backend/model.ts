/** Leaves the server to the model that its settings name, or else starts the sample model for it. */
import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { envFile } from '../../apps/server/src/command';
import { startSampleModel } from './sampleModel';

interface ModelChoice {
  env: Record<string, string>;
  description: string;
}

export async function chooseModel(): Promise<ModelChoice> {
  const file = existsSync(envFile) ? readFileSync(envFile, 'utf8') : '';
  const { AI_URL, AI_MODEL }: NodeJS.Dict<string> = {
    ...parseEnv(file),
    ...process.env,
  };
  if (AI_URL) {
    return { env: {}, description: `${AI_MODEL} at ${AI_URL}` };
  }
  const { url } = await startSampleModel();
  return {
    env: { AI_URL: url, AI_MODEL: 'sample' },
    description: 'Sample answers. To connect a model, see docs/ai.md',
  };
}
