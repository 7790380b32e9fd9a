/** Keeps one copy of a bundled file, replaced when its version changes. */
import { copyWhole } from './copyWhole';
import type { FileSystem } from './fileSystem';

interface BundledFile {
  /** Holds this file alone: anything else there is removed. */
  folder: string;
  /** Carries the version. */
  name: string;
  /** Gives the original's path. Slow on Android, which must extract it. */
  locate(): Promise<string>;
  /** Called when the original has served its purpose. */
  release(path: string): Promise<void>;
}

export async function unpackOnce(
  files: FileSystem,
  { folder, name, locate, release }: BundledFile,
): Promise<void> {
  await files.makeLocalFolder(folder);
  const present = await files.list(folder);
  // Old copies go first, so that a nearly full phone has room for the new one.
  await Promise.all(
    present
      .filter(other => other !== name)
      .map(other => files.remove(`${folder}/${other}`)),
  );
  if (present.includes(name)) {
    return;
  }
  const original = await locate();
  try {
    await copyWhole(files, original, `${folder}/${name}`);
  } finally {
    await release(original);
  }
}
