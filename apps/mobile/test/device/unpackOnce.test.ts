/** Copying the bundled dictionary onto the phone. */
import { readFile, writeFile } from 'node:fs/promises';

import { expect, test, vi } from 'vitest';

import { partialPath } from '../../src/device/files/copyWhole';
import { unpackOnce } from '../../src/device/files/unpackOnce';
import { files, fullDisk, scratchFolder } from './scratchFiles';

function bundled(root: string, version: string) {
  return {
    folder: `${root}/dictionary`,
    name: `entries-${version}.db`,
    locate: vi.fn(async () => {
      await writeFile(`${root}/extracted`, version);
      return `${root}/extracted`;
    }),
    release: files.remove,
  };
}

test('only the first launch extracts the file, and one copy remains', async () => {
  const root = await scratchFolder();
  const file = bundled(root, 'one');
  await unpackOnce(files, file);
  await unpackOnce(files, file);
  expect(file.locate).toHaveBeenCalledOnce();
  expect(await files.list(root)).toEqual(['dictionary']);
  expect(await files.list(file.folder)).toEqual(['entries-one.db']);
});

test('a new version replaces the old', async () => {
  const root = await scratchFolder();
  await unpackOnce(files, bundled(root, 'one'));
  const file = bundled(root, 'two');
  await unpackOnce(files, file);
  expect(await files.list(file.folder)).toEqual(['entries-two.db']);
  expect(await readFile(`${file.folder}/${file.name}`, 'utf8')).toBe('two');
});

test('a copy that was cut short is made again', async () => {
  const file = bundled(await scratchFolder(), 'one');
  const path = `${file.folder}/${file.name}`;
  await files.makeLocalFolder(file.folder);
  await writeFile(partialPath(path), 'o');
  await unpackOnce(files, file);
  expect(await readFile(path, 'utf8')).toBe('one');
});

test('a full disk fails and leaves nothing behind', async () => {
  const root = await scratchFolder();
  const file = bundled(root, 'one');
  await expect(unpackOnce(fullDisk, file)).rejects.toThrow('No space');
  expect(await files.list(root)).toEqual(['dictionary']);
  expect(await files.list(file.folder)).toEqual([]);
});
