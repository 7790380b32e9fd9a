/** Reads a picked file as clean text, whatever its encoding. */
import Encoding from 'encoding-japanese';

import type { PickedDocument } from '../../device/documents';
import { yieldNow } from '../async/yielding';
import { cleanText } from '../text/clean';
import { refuseUnlessText } from './binary';
import { ImportRefusal } from './refusal';

/** Room for the longest text as styled subtitles in UTF-16. */
const LARGEST_FILE_MB = 4;

export async function readText(
  file: Pick<PickedDocument, 'size' | 'readBytes'>,
): Promise<string> {
  if (file.size > LARGEST_FILE_MB * 1024 * 1024) {
    throw new ImportRefusal('fileTooLarge', { limit: LARGEST_FILE_MB });
  }
  const decoded = Encoding.convert(await file.readBytes(), {
    from: 'AUTO',
    to: 'UNICODE',
    type: 'string',
  });
  // Decoding is the one step that cannot be done in slices.
  await yieldNow();
  refuseUnlessText(decoded);
  const text = cleanText(decoded);
  if (!/\S/.test(text)) {
    throw new ImportRefusal('emptyFile');
  }
  return text;
}
