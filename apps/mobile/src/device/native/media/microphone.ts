/** Records the learner, on react-native-audio-api. */
import { Linking } from 'react-native';
import {
  AudioManager,
  AudioRecorder,
  FileDirectory,
  FileFormat,
  FilePreset,
  type Result,
} from 'react-native-audio-api';

import { uriToPath } from '../../files/fileUri';
import type { Microphone } from '../../media';
import { cacheFolder, files } from '../files';
import { makeRoomFor } from './folder';

const SCRATCH = 'recording';

/** The recorder answers with its errors instead of throwing them. */
function succeeded<T>(result: Result<T>): T {
  if (result.status === 'error') {
    throw new Error(result.message);
  }
  return result;
}

function createRecorder(): AudioRecorder {
  const recorder = new AudioRecorder();
  succeeded(
    recorder.enableFileOutput({
      directory: FileDirectory.Cache,
      subDirectory: SCRATCH,
      format: FileFormat.M4A,
      preset: FilePreset.Medium,
      channelCount: 1,
    }),
  );
  return recorder;
}

let shared: AudioRecorder | undefined;

async function isAllowed(): Promise<boolean> {
  return (await AudioManager.checkRecordingPermissions()) === 'Granted';
}

export const microphone: Microphone = {
  // Asking puts an Android app in the background for a moment, even when the answer is known.
  ask: async () =>
    (await isAllowed()) ||
    (await AudioManager.requestRecordingPermissions()) === 'Granted',
  isAllowed,
  openSettings: () => Linking.openSettings(),
  async start() {
    // Whatever a failed or killed recording left.
    await files.remove(`${cacheFolder}/${SCRATCH}`);
    const recorder = (shared ??= createRecorder());
    succeeded(await recorder.start());
    return {
      async finish(stem) {
        const { paths } = succeeded(await recorder.stop());
        const path = `${stem}.m4a`;
        await files.move(uriToPath(paths[0]), await makeRoomFor(path));
        return { path, kind: 'audio' };
      },
    };
  },
};
