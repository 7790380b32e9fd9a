/** Picks media, copies it into the app's folder and checks that the phone can play it. */
import { getFSInfo } from '@dr.pogodin/react-native-fs';
import { types } from '@react-native-documents/picker';

import { buildSeekTable } from '../../../lib/media/mp3/seekTable';
import { copyWhole, partialPath } from '../../files/copyWhole';
import type { MediaFiles } from '../../media';
import { files } from '../files';
import { pickFile } from '../picker';
import { fullPath, isMp3, makeRoomFor, openBytes, seekTableOf } from './folder';

const PROGRESS_EVERY_MS = 200;

/** A native copy reports nothing, so the growing file is measured instead. */
async function copyIn(
  source: string,
  path: string,
  onProgress: (bytesCopied: number) => void,
): Promise<void> {
  const target = await makeRoomFor(path);
  let measuring = Promise.resolve();
  const timer = setInterval(() => {
    measuring = files.size(partialPath(target)).then(onProgress, () => {});
  }, PROGRESS_EVERY_MS);
  try {
    await copyWhole(files, source, target);
  } finally {
    clearInterval(timer);
    await measuring;
  }
}

async function prepare(path: string): Promise<void> {
  if (isMp3(path)) {
    const table = await buildSeekTable(await openBytes(path));
    seekTableOf(path).write(JSON.stringify(table));
  }
}

export const mediaFiles: MediaFiles = {
  async pick() {
    const picked = await pickFile([types.audio, types.video]);
    return (
      picked && {
        ...picked,
        copyTo: (path, onProgress) => copyIn(picked.source, path, onProgress),
      }
    );
  },
  freeBytes: async () => (await getFSInfo()).freeSpace,
  exists: path => files.exists(fullPath(path)),
  open: openBytes,
  move: (from, to) => files.move(fullPath(from), fullPath(to)),
  prepare,
  async list(userId) {
    const folder = fullPath(userId);
    return (await files.exists(folder)) ? files.list(folder) : [];
  },
  remove: path => files.remove(fullPath(path)),
  removeAll: userId => files.remove(fullPath(userId)),
};
