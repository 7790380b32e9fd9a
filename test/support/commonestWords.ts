/** The dictionary's commonest words, for word lists of a realistic size. */
import type { DictEntry } from '../../apps/mobile/src/db/dictionary/dictionary';
import { openDictionary } from '../../apps/mobile/src/db/dictionary/openDictionary';
import { createTestDevice } from './testDevice';

export async function commonestWords(count: number): Promise<DictEntry[]> {
  const entries = await createTestDevice().dictionary.openEntries();
  return openDictionary(entries).ranked(1, count);
}
