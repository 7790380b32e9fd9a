/** The media folder, in the browser's private file system. */

export async function mediaRoot(): Promise<FileSystemDirectoryHandle> {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle('media', { create: true });
}

export async function locate(
  path: string,
  create = false,
): Promise<[folder: FileSystemDirectoryHandle, name: string]> {
  const [userId, name] = path.split('/');
  const root = await mediaRoot();
  return [await root.getDirectoryHandle(userId, { create }), name];
}

export async function handleAt(
  path: string,
  create = false,
): Promise<FileSystemFileHandle> {
  const [folder, name] = await locate(path, create);
  return folder.getFileHandle(name, { create });
}

export async function fileAt(path: string): Promise<File> {
  return (await handleAt(path)).getFile();
}

export async function store(
  path: string,
  content: Blob,
  onProgress?: (bytesCopied: number) => void,
): Promise<void> {
  let copied = 0;
  const counter = new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, stream) {
      copied += chunk.length;
      onProgress?.(copied);
      stream.enqueue(chunk);
    },
  });
  const target = await (await handleAt(path, true)).createWritable();
  await content.stream().pipeThrough(counter).pipeTo(target);
}

/** For `catch`: gives `fallback` when the file or folder is not there. */
export function ifAbsent<T>(fallback: T): (error: unknown) => T {
  return error => {
    if (error instanceof DOMException && error.name === 'NotFoundError') {
      return fallback;
    }
    throw error;
  };
}
