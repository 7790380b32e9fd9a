/** Copies a picked file into the app's folder, refusing what is too large or cannot be played. */
import { limits } from '@surayomi/contract';

import type { Attachment } from '../db/media';
import type { MediaFiles, PickedMedia } from '../device/media';
import { judgeFormat, type FormatProblem } from '../lib/media/format';

/** The database needs room too, or the text could not be saved beside its media. */
const SPARE_BYTES = 20 * 1024 * 1024;

export type ImportProblem =
  FormatProblem | 'tooLarge' | 'noSpace' | 'unreadable';

/** The copy's path starts with `stem`. After a refusal the caller removes what is there. */
export async function importMedia(
  files: MediaFiles,
  picked: PickedMedia,
  stem: string,
  onProgress: (share: number) => void,
): Promise<Attachment | ImportProblem> {
  const statedSize = picked.size ?? 0;
  if (statedSize > limits.mediaBytes) {
    return 'tooLarge';
  }
  if (statedSize + SPARE_BYTES > (await files.freeBytes())) {
    return 'noSpace';
  }
  try {
    onProgress(0);
    await picked.copyTo(stem, bytes =>
      onProgress(statedSize && bytes / statedSize),
    );
  } catch {
    return (await files.freeBytes()) < SPARE_BYTES ? 'noSpace' : 'unreadable';
  }
  return adopt(files, stem, picked.name);
}

async function adopt(
  files: MediaFiles,
  stem: string,
  name: string,
): Promise<Attachment | ImportProblem> {
  const source = await files.open(stem);
  if (source.size > limits.mediaBytes) {
    return 'tooLarge';
  }
  const format = await judgeFormat(source);
  if (typeof format === 'string') {
    return format;
  }
  const file = { path: `${stem}.${format.extension}`, kind: format.kind };
  await files.move(stem, file.path);
  return (await files.prepare(file))
    ? { ...file, name, size: source.size }
    : 'unplayable';
}
