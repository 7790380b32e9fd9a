/** Copies a picked file into the app's folder, refusing what is too large or cannot be played. */
import { limits } from '@surayomi/contract';

import type { Attachment } from '../../db/media/attachments';
import type { MediaFile, MediaFiles, PickedMedia } from '../../device/media';
import { judgeFormat, type FormatProblem } from '../../lib/media/format';

/** The database needs room too, or the text could not be saved beside its media. */
const SPARE_BYTES = 20 * 1024 * 1024;

export type ImportProblem =
  FormatProblem | 'tooLarge' | 'noSpace' | 'unreadable';

interface Destination {
  /** The start of the copy's path. */
  stem: string;
  onProgress(share: number): void;
  canPlay(file: MediaFile): Promise<boolean>;
}

/** After a refusal the caller removes what is there. */
export async function importMedia(
  files: MediaFiles,
  picked: PickedMedia,
  { stem, onProgress, canPlay }: Destination,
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
  const copy = await adopt(files, stem, picked.name);
  return typeof copy === 'string' || (await canPlay(copy))
    ? copy
    : 'unplayable';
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
  await files.prepare(file.path);
  return { ...file, name, size: source.size };
}
