/** Stands in for the phone's media folder and its file picker. */
import type {
  MediaFiles,
  PickedMedia,
} from '../../../apps/mobile/src/device/media';
import { chooseFile } from '../documents';
import { fileAt, handleAt, ifAbsent, locate, mediaRoot, store } from './folder';

declare global {
  interface FileSystemFileHandle {
    move(folder: FileSystemDirectoryHandle, name: string): Promise<void>;
  }
}

function asPicked(file: File): PickedMedia {
  return {
    name: file.name,
    size: file.size,
    copyTo: (path, onProgress) => store(path, file, onProgress),
    release: async () => {},
  };
}

async function list(userId: string): Promise<string[]> {
  const [folder] = await locate(userId);
  const names = [];
  for await (const name of folder.keys()) {
    names.push(name);
  }
  return names;
}

export const files: MediaFiles = {
  async pick() {
    const file = await chooseFile('audio/*,video/*');
    return file && asPicked(file);
  },
  async freeBytes() {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
  exists: path => handleAt(path).then(() => true, ifAbsent(false)),
  async open(path) {
    const file = await fileAt(path);
    return {
      size: file.size,
      read: async (offset, length) =>
        new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    };
  },
  move: async (from, to) => (await handleAt(from)).move(...(await locate(to))),
  prepare: async () => {},
  list: userId => list(userId).catch(ifAbsent([])),
  remove: path =>
    locate(path)
      .then(([folder, name]) => folder.removeEntry(name))
      .catch(ifAbsent(undefined)),
  removeAll: async userId =>
    (await mediaRoot())
      .removeEntry(userId, { recursive: true })
      .catch(ifAbsent(undefined)),
};
