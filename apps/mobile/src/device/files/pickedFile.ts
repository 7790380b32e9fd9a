/** Turns what the system's picker lends into a document of known size. */
import type { PickedDocument } from '../documents';
import { copyWhole } from './copyWhole';
import type { FileSystem } from './fileSystem';

export interface PickedFile {
  name: string;
  /** Null when the file's provider doesn't say. */
  size: number | null;
  /** Lent for a short while, and only good for copying from. */
  source: string;
  /** Gives the file back. The learner's original is never touched. */
  release(): Promise<void>;
}

/**
 * A file that states its size is not copied until it is read, so that an
 * oversized one can be refused at once. The copy is gone after the read.
 */
export async function toDocument(
  files: FileSystem,
  picked: PickedFile,
  copyPath: string,
): Promise<PickedDocument> {
  let copying: Promise<void> | undefined;
  let reading: Promise<Uint8Array> | undefined;

  const copy = (): Promise<void> =>
    (copying ??= copyWhole(files, picked.source, copyPath).finally(
      picked.release,
    ));

  const read = (): Promise<Uint8Array> =>
    copy()
      .then(() => files.readBytes(copyPath))
      .finally(() => files.remove(copyPath));

  return {
    name: picked.name,
    // A zero is measured too: it costs nothing if true, and may mean "unknown".
    size: picked.size || (await copy().then(() => files.size(copyPath))),
    readBytes: () => (reading ??= read()),
  };
}
