/** Picks and saves documents by way of short-lived copies in the cache. */
import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';

import type { Documents } from '../documents';
import { pathToUri } from '../files/fileUri';
import { toDocument } from '../files/pickedFile';
import { cacheFolder, files } from './files';
import { pickFile, saveFile } from './picker';

const FOLDER = `${cacheFolder}/documents`;

export function createDocuments(): Documents {
  // Whatever the last launch left behind. If this fails, the next one tries again.
  const swept = files.remove(FOLDER).catch(() => {});

  async function scratchPath(name: string): Promise<string> {
    await swept;
    await files.makeLocalFolder(FOLDER);
    return `${FOLDER}/${name}`;
  }

  return {
    async pick() {
      // An .srt file has no dependable type, so the content is judged instead.
      const picked = await pickFile();
      return (
        picked && toDocument(files, picked, await scratchPath(randomUUID()))
      );
    },
    async save(document) {
      const path = await scratchPath(document.name);
      const uri = pathToUri(path);
      try {
        // react-native-fs would encode it in JavaScript, which is slow for an export.
        new File(uri).write(document.content);
        return await saveFile(uri, document);
      } finally {
        await files.remove(path);
      }
    },
  };
}
