/** A real temporary folder behind the app's FileSystem, as strict as iOS about overwriting. */
import { constants, existsSync } from 'node:fs';
import * as fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { onTestFinished } from 'vitest';

import type { FileSystem } from '../../src/device/files/fileSystem';

export const files: FileSystem = {
  exists: async path => existsSync(path),
  list: folder => fs.readdir(folder),
  size: async path => (await fs.stat(path)).size,
  readBytes: async path => new Uint8Array(await fs.readFile(path)),
  copy: (from, to) => fs.copyFile(from, to, constants.COPYFILE_EXCL),
  move: (from, to) => fs.link(from, to).then(() => fs.unlink(from)),
  remove: path => fs.rm(path, { recursive: true, force: true }),
  async makeLocalFolder(path) {
    await fs.mkdir(path, { recursive: true });
  },
};

/** Every copy stops part of the way through. */
export const fullDisk: FileSystem = {
  ...files,
  async copy(_from, to) {
    await fs.writeFile(to, 'the first few bytes');
    throw new Error('No space left on device');
  },
};

export async function scratchFolder() {
  const folder = await fs.mkdtemp(join(tmpdir(), 'surayomi-'));
  onTestFinished(() => files.remove(folder));
  return folder;
}
