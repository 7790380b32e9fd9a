/** Copies a file so that it arrives whole or not at all. */
import type { FileSystem } from './fileSystem';

/** Where a copy grows until it is complete. */
export function partialPath(path: string): string {
  return `${path}.partial`;
}

export async function copyWhole(
  files: FileSystem,
  from: string,
  to: string,
): Promise<void> {
  const partial = partialPath(to);
  // The app may have been killed during an earlier copy, and iOS won't overwrite.
  await files.remove(partial);
  try {
    await files.copy(from, partial);
    await files.move(partial, to);
  } catch (error) {
    await files.remove(partial);
    throw error;
  }
}
