/** The app's share of the phone's sound: iOS's audio session, Android's audio focus, and one audio context. */
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import {
  AudioContext,
  AudioManager,
  type SessionOptions,
} from 'react-native-audio-api';

import { createListeners } from '../../../lib/async/listeners';
import type { SoundSession, SoundUse } from '../../../lib/media/deck';
import { shareSession } from '../../../lib/media/shareSession';

const options: Record<SoundUse, SessionOptions> = {
  playback: { iosCategory: 'playback', iosMode: 'spokenAudio' },
  // Without `defaultToSpeaker`, sound would come from the earpiece.
  recording: {
    iosCategory: 'playAndRecord',
    iosMode: 'default',
    iosOptions: ['defaultToSpeaker', 'allowBluetoothA2DP'],
  },
};

let context: AudioContext | undefined;

/** Each context owns a stream to the speaker, so every deck shares this one. */
export function audioContext(): AudioContext {
  return (context ??= new AudioContext());
}

async function begin(use: SoundUse): Promise<void> {
  AudioManager.setAudioSessionOptions(options[use]);
  await AudioManager.setAudioSessionActivity(true);
  // On Android this is also what asks for the audio focus.
  AudioManager.observeAudioInterruptions(true);
  await activateKeepAwakeAsync();
}

async function end(): Promise<void> {
  await deactivateKeepAwake();
  AudioManager.observeAudioInterruptions(false);
  await context?.suspend();
  await AudioManager.setAudioSessionActivity(false);
}

const interruptions = createListeners();

export const interrupt = interruptions.notify;

export function createSession(): SoundSession {
  AudioManager.addSystemEventListener('interruption', ({ type }) => {
    if (type === 'began') {
      interrupt();
    }
  });
  AudioManager.addSystemEventListener('routeChange', ({ reason }) => {
    if (reason === 'OldDeviceUnavailable') {
      interrupt();
    }
  });
  return {
    hold: shareSession({ begin, end }),
    onInterruption: interruptions.subscribe,
  };
}
