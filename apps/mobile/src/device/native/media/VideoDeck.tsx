/** Plays a video on react-native-video. The audio library's seeks land seconds early in one. */
import {
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
  type RefObject,
} from 'react';
import { StyleSheet } from 'react-native';
import Video, {
  ViewType,
  type ReactVideoEvents,
  type VideoRef,
} from 'react-native-video';

import { steadyClock, wait } from '../../../lib/async/clock';
import type { Deck, DeckListener } from '../../../lib/media/deck';
import type { DeckProps } from '../../media';
import { fileAt } from './folder';
import { interrupt } from './session';

const REPORT_EVERY_MS = 50;
const NEAR_ENOUGH_MS = 10;
/** Android tells of a paused seek only by way of its buffering, so it is not waited for without end. */
const LONGEST_SEEK_MS = 1500;

function controlVideo(
  video: RefObject<VideoRef | null>,
  setSpeed: (speed: number) => void,
): { deck: Deck; events: ReactVideoEvents } {
  let listener: DeckListener | null = null;
  let seeking: AbortController | undefined;
  const events: ReactVideoEvents = {
    onSeek: () => seeking?.abort(),
    onProgress: ({ currentTime }) => listener?.onPosition(1000 * currentTime),
    onEnd: () => listener?.onEnd(),
    onAudioBecomingNoisy: interrupt,
  };
  const loading = new Promise<number>((resolve, reject) => {
    events.onLoad = ({ duration }) => resolve(1000 * duration);
    events.onError = ({ error }) => {
      reject(error);
      listener?.onError(error);
    };
  });
  // The failure is reported to whoever asks the deck to play.
  loading.catch(() => {});

  const deck: Deck = {
    durationMs: () => loading,
    async cue({ startMs }) {
      const positionMs =
        1000 * ((await video.current?.getCurrentPosition()) ?? 0);
      // iOS never answers a seek to where it already is.
      if (Math.abs(positionMs - startMs) > NEAR_ENOUGH_MS) {
        seeking = new AbortController();
        video.current?.seek(startMs / 1000, 0);
        await wait(steadyClock, LONGEST_SEEK_MS, seeking.signal);
      }
    },
    play(next) {
      listener = next;
      video.current?.resume();
    },
    pause() {
      listener = null;
      video.current?.pause();
    },
    setSpeed,
  };
  return { deck, events };
}

export function VideoDeck({ file, ref }: DeckProps): ReactNode {
  const video = useRef<VideoRef>(null);
  const [speed, setSpeed] = useState(1);
  const [source] = useState(() => ({ uri: fileAt(file.path).uri }));
  const [{ deck, events }] = useState(() => controlVideo(video, setSpeed));
  useImperativeHandle(ref, () => deck, [deck]);
  return (
    <Video
      ref={video}
      source={source}
      style={StyleSheet.absoluteFill}
      resizeMode="contain"
      // Android's default surface ignores rounded corners and a sheet's movement.
      viewType={ViewType.TEXTURE}
      // It starts paused, and then obeys the deck, which need not wait for a render.
      paused
      rate={speed}
      progressUpdateInterval={REPORT_EVERY_MS}
      // The sound session is held for it. Taking the focus too would interrupt ourselves.
      disableAudioSessionManagement
      disableFocus
      {...events}
    />
  );
}
