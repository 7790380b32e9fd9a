/** Picks media, copies it into the app's folder and checks that the phone can play it. */
import { getFSInfo } from '@dr.pogodin/react-native-fs';
import { types } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { getAudioDuration } from 'react-native-audio-api';

import { buildSeekTable } from '../../../lib/media/mp3/seekTable';
import { copyWhole, partialPath } from '../../files/copyWhole';
import type { MediaFile, MediaFiles } from '../../media';
import { files } from '../files';
import { pickFile } from '../picker';
import {
  fileAt,
  fullPath,
  isMatroska,
  isMp3,
  makeRoomFor,
  openBytes,
  seekTableOf,
} from './folder';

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

async function prepare(file: MediaFile): Promise<boolean> {
  if (isMatroska(file.path)) {
    return Platform.OS === 'android';
  }
  if (isMp3(file.path)) {
    const table = await buildSeekTable(await openBytes(file.path));
    seekTableOf(file.path).write(JSON.stringify(table));
    return table.durationMs > 0;
  }
  // react-native-video cannot try a file without showing it.
  return (
    file.kind === 'video' ||
    getAudioDuration(fileAt(file.path).uri).then(
      seconds => seconds > 0,
      () => false,
    )
  );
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
