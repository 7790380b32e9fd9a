/** Drives react-native-audio-api's `<Audio>`, which streams a file and keeps its pitch at any speed. */
import type { RefObject } from 'react';
import {
  getAudioDuration,
  type AudioProps,
  type AudioTagHandle,
} from 'react-native-audio-api';

import { steadyClock } from '../../../lib/async/clock';
import type { Deck, DeckListener } from '../../../lib/media/deck';
import { pathToUri } from '../../files/fileUri';
import { audioContext } from './session';

/** An end reported this soon after a cue belongs to the play before. */
const STALE_END_MS = 250;

export interface AudioTag extends Omit<Deck, 'durationMs'> {
  /** Opens the file at a full path, and gives its length. */
  load(path: string): Promise<number>;
}

export function controlAudioTag(
  handle: RefObject<AudioTagHandle | null>,
  render: (props: AudioProps) => void,
): AudioTag {
  let props: AudioProps;
  let listener: DeckListener | null = null;
  let speed = 1;
  let cued: { seconds: number; at: number } | null = null;

  function start(): void {
    // After its end the tag makes a new player, and listens to it only when given a new callback.
    render({
      ...props,
      onPositionChange: seconds => listener?.onPosition(1000 * seconds),
    });
    handle.current?.setPlaybackRate(speed);
    handle.current?.play();
  }

  function onEnded(): void {
    if (!cued || steadyClock.now() - cued.at > STALE_END_MS) {
      return listener?.onEnd();
    }
    const { seconds } = cued;
    cued = null;
    // The new player is made as soon as this returns, and knows nothing of the cue.
    Promise.resolve().then(() => {
      handle.current?.seekToTime(seconds);
      if (listener) {
        start();
      }
    });
  }

  return {
    async load(path) {
      // This rejects for a file that cannot be decoded, where the tag would abort the app.
      const durationMs = 1000 * (await getAudioDuration(pathToUri(path)));
      await new Promise<void>((onLoad, onError) => {
        // The tag drops the scheme without decoding the rest.
        const source = `file://${path}`;
        props = { source, context: audioContext(), onLoad, onError, onEnded };
        render(props);
      });
      return durationMs;
    },
    async cue({ startMs }) {
      await audioContext().resume();
      cued = { seconds: startMs / 1000, at: steadyClock.now() };
      handle.current?.seekToTime(cued.seconds);
    },
    play(next) {
      listener = next;
      start();
    },
    pause() {
      listener = null;
      handle.current?.pause();
    },
    setSpeed(next) {
      speed = next;
      handle.current?.setPlaybackRate(speed);
    },
  };
}
