/** SQLite databases, on expo-sqlite. */
import { openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseFiles, SqlConnection, SqlValue } from '../sql';
import { appFolder, files } from './files';

const FOLDER = `${appFolder}/databases`;

// The library's own delete leaves the log behind, with the learner's texts in it.
const FILE_SUFFIXES = ['', '-wal', '-shm', '-journal'];

export async function openConnection(
  folder: string,
  name: string,
): Promise<SqlConnection> {
  const database = await openDatabaseAsync(
    name,
    // The sweep on closing would also finalise FTS5's own statements, which
    // SQLite then frees a second time. Ours are all finalised below.
    { useNewConnection: true, finalizeUnusedStatementsBeforeClosing: false },
    folder,
  );
  return {
    async query(sql, params = []) {
      const statement = await database.prepareAsync(sql);
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, SqlValue>>(
            params,
          );
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
    close: () => database.closeAsync(),
  };
}

export const databases: DatabaseFiles = {
  open: name => openConnection(FOLDER, name),
  async remove(name) {
    for (const suffix of FILE_SUFFIXES) {
      await files.remove(`${FOLDER}/${name}${suffix}`);
    }
  },
};
