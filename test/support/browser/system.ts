/** Plays the phone's own part: its file dialogs and its clipboard. */
import { readFile } from 'node:fs/promises';

import type { Locator, Page } from '@playwright/test';

interface NamedContent {
  name: string;
  content: string | Uint8Array;
}

/** Presses `button` and answers its dialog with a file: a path, or a name and content. */
export async function pickFile(
  button: Locator,
  file: string | NamedContent,
): Promise<void> {
  const [dialog] = await Promise.all([
    button.page().waitForEvent('filechooser'),
    button.click(),
  ]);
  await dialog.setFiles(
    typeof file === 'string'
      ? file
      : { name: file.name, mimeType: '', buffer: Buffer.from(file.content) },
  );
}

/** Presses `button` and gives the file that the app then saves. */
export async function savedFile(
  button: Locator,
): Promise<{ name: string; content: string }> {
  const [download] = await Promise.all([
    button.page().waitForEvent('download'),
    button.click(),
  ]);
  return {
    name: download.suggestedFilename(),
    content: await readFile(await download.path(), 'utf8'),
  };
}

export function copiedText(page: Page): Promise<string> {
  return page.evaluate(() => navigator.clipboard.readText());
}
