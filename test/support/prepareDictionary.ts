/** Builds the dictionary, if it is stale, before any test opens it. */
import { ensureDictionary } from '../../tools/dictionary/ensureDictionary';

export async function setup(): Promise<void> {
  await ensureDictionary();
}
