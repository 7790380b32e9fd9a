/** `npm run dictionary`: builds the dictionary's files if they are stale. */
import { ensureDictionary } from './ensureDictionary';

await ensureDictionary();
