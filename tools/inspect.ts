/** Prints, as JSON, what the app makes of a .txt or .srt file: `npm run -s inspect -- FILE`. */
import { readFile, stat } from 'node:fs/promises';
import { basename, resolve } from 'node:path';

import { refusalMessage } from '../apps/mobile/src/i18n/refusalMessage';
import { importFile } from '../apps/mobile/src/lib/importing/importText';

async function inspect(path: string): Promise<object> {
  try {
    return await importFile({
      name: basename(path),
      size: (await stat(path)).size,
      readBytes: () => readFile(path),
    });
  } catch (error) {
    return { refused: refusalMessage(error) };
  }
}

const [file] = process.argv.slice(2);
if (file === undefined) {
  console.error('Usage: npm run -s inspect -- FILE');
  process.exitCode = 2;
} else {
  // npm runs scripts from the root, and notes where it was called from.
  const path = resolve(process.env.INIT_CWD ?? '.', file);
  console.log(JSON.stringify(await inspect(path)));
}
