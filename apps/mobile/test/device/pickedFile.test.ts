/** Reading a file that the picker has lent. */
import { writeFile } from 'node:fs/promises';

import { expect, test } from 'vitest';

import { toDocument } from '../../src/device/files/pickedFile';
import { files, fullDisk, scratchFolder } from './scratchFiles';

async function pick(content: string, size: number | null, disk = files) {
  const folder = await scratchFolder();
  const source = `${folder}/lent`;
  await writeFile(source, content);
  const picked = {
    name: '猫.txt',
    size,
    source,
    release: () => files.remove(source),
  };
  return { folder, document: await toDocument(disk, picked, `${folder}/copy`) };
}

test('a file that states its size is not copied before it is read', async () => {
  const { folder, document } = await pick('猫', 4_000_000_000);
  expect(document).toMatchObject({ name: '猫.txt', size: 4_000_000_000 });
  expect(await files.list(folder)).toEqual(['lent']);
});

test.each([
  ['猫がいる', 12, 12],
  ['猫がいる', null, 12],
  ['猫がいる', 0, 12],
  ['', 0, 0],
])(
  '%j with a stated size of %s reads whole, twice, and leaves nothing',
  async (content, stated, size) => {
    const { folder, document } = await pick(content, stated);
    const bytes = new TextEncoder().encode(content);
    expect(document.size).toBe(size);
    expect(await document.readBytes()).toEqual(bytes);
    expect(await document.readBytes()).toEqual(bytes);
    expect(await files.list(folder)).toEqual([]);
  },
);

test('a full disk fails the read and leaves nothing', async () => {
  const { folder, document } = await pick('猫', 3, fullDisk);
  await expect(document.readBytes()).rejects.toThrow('No space');
  expect(await files.list(folder)).toEqual([]);
});
