/** The app's folders, on react-native-fs. */
import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readdir,
  readFile,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { toByteArray } from 'base64-js';

import type { FileSystem } from '../files/fileSystem';

/** iOS moves this folder on every update, so store only paths relative to it. */
export const appFolder = DocumentDirectoryPath;

/** The system may empty this folder when the phone runs out of room. */
export const cacheFolder = CachesDirectoryPath;

export const files: FileSystem = {
  exists,
  list: readdir,
  size: async path => (await stat(path)).size,
  readBytes: async path => toByteArray(await readFile(path, 'base64')),
  copy: copyFile,
  move: moveFile,
  async remove(path) {
    if (await exists(path)) {
      await unlink(path);
    }
  },
  // Android's manifest turns backups off for the whole app.
  makeLocalFolder: path => mkdir(path, { NSURLIsExcludedFromBackupKey: true }),
};
