/** Opens the pool of files in the browser's private file system that holds the databases. */
import type { SAHPoolUtil, Sqlite3Static } from '@sqlite.org/sqlite-wasm';

const directory = 'databases';

async function canWriteAll(
  folder: FileSystemDirectoryHandle,
): Promise<boolean> {
  for await (const entry of folder.values()) {
    const free =
      entry.kind === 'directory' ? canWriteAll(entry) : canWrite(entry);
    if (!(await free)) {
      return false;
    }
  }
  return true;
}

async function canWrite(file: FileSystemFileHandle): Promise<boolean> {
  try {
    (await file.createSyncAccessHandle()).close();
    return true;
  } catch (error) {
    if (error instanceof Error && error.name === 'NoModificationAllowedError') {
      return false;
    }
    throw error;
  }
}

export async function openFilePool(
  sqlite: Sqlite3Static,
): Promise<SAHPoolUtil> {
  const root = await navigator.storage.getDirectory();
  const folder = await root.getDirectoryHandle(directory, { create: true });
  // After a reload the last page's worker may linger, and a pool that fails
  // to open deletes its files.
  while (!(await canWriteAll(folder))) {
    await new Promise(resolve => setTimeout(resolve, 50));
  }
  return sqlite.installOpfsSAHPoolVfs({ directory });
}
