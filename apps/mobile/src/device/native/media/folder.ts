/** Where media lives on the phone, and reading parts of it. */
import { File, FileMode } from 'expo-file-system';

import type { ByteSource } from '../../../lib/media/bytes';
import { pathToUri } from '../../files/fileUri';
import { appFolder, files } from '../files';

export function fullPath(path: string): string {
  return `${appFolder}/media/${path}`;
}

/** Makes the folder of a new file, and gives the file's full path. */
export async function makeRoomFor(path: string): Promise<string> {
  await files.makeLocalFolder(fullPath(path.slice(0, path.lastIndexOf('/'))));
  return fullPath(path);
}

export function fileAt(path: string): File {
  return new File(pathToUri(fullPath(path)));
}

export function seekTableOf(path: string): File {
  return fileAt(`${path}.json`);
}

export function isMp3(path: string): boolean {
  return path.endsWith('.mp3');
}

/** Straight to bytes: react-native-fs would pass them through base64. */
export async function openBytes(path: string): Promise<ByteSource> {
  return {
    size: await files.size(fullPath(path)),
    async read(offset, length) {
      const handle = fileAt(path).open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
  };
}
