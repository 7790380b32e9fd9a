/** The few file operations that the phone's adapters are built on. */

export interface FileSystem {
  exists(path: string): Promise<boolean>;
  /** The names in a folder. */
  list(folder: string): Promise<string[]>;
  size(path: string): Promise<number>;
  readBytes(path: string): Promise<Uint8Array>;
  /** On Android `from` may also be a `content://` address. */
  copy(from: string, to: string): Promise<void>;
  move(from: string, to: string): Promise<void>;
  /** Removes a file or a whole folder, if it is there. */
  remove(path: string): Promise<void>;
  /** Makes a folder, with its parents, that cloud backups leave out. */
  makeLocalFolder(path: string): Promise<void>;
}
