/** The system's open and save dialogs. */
import {
  errorCodes,
  isErrorWithCode,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';

import type { NewDocument } from '../documents';
import { uriToPath } from '../files/fileUri';
import type { PickedFile } from '../files/pickedFile';
import { files } from './files';

function nullIfCancelled(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return null;
  }
  throw error;
}

/** Offers every file unless given the picker's `types`. Null when cancelled. */
export async function pickFile(type?: string[]): Promise<PickedFile | null> {
  const picked = await pick({ mode: 'import', type }).catch(nullIfCancelled);
  if (!picked) {
    return null;
  }
  const [{ uri, name, size }] = picked;
  const source = uriToPath(uri);
  return {
    name: name ?? '',
    size,
    source,
    async release() {
      // iOS lends a temporary copy, but Android the learner's own file.
      if (Platform.OS === 'ios') {
        await files.remove(source);
      }
    },
  };
}

/** iOS ignores `name` and proposes the file's own. False when cancelled. */
export async function saveFile(
  uri: string,
  { name, mimeType }: Omit<NewDocument, 'content'>,
): Promise<boolean> {
  const saved = await saveDocuments({
    sourceUris: [uri],
    fileName: name,
    mimeType,
    copy: true,
  }).catch(nullIfCancelled);
  // Android reports some failed writes in the result instead of rejecting.
  if (saved?.[0].error) {
    throw new Error(saved[0].error);
  }
  return saved !== null;
}
