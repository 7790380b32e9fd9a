/** Stands in for the phone's players with an audio or video element. */
import {
  useImperativeHandle,
  useLayoutEffect,
  useState,
  type ReactNode,
} from 'react';

import type {
  DeckProps,
  MediaFile,
} from '../../../apps/mobile/src/device/media';
import type { Deck } from '../../../apps/mobile/src/lib/media/deck';
import { load, nextEvent, unload } from './element';

const REPORT_EVERY_MS = 50;

function createDeck(element: HTMLMediaElement, loading: Promise<void>): Deck {
  let reporting: number | undefined;
  return {
    durationMs: () => loading.then(() => 1000 * element.duration),
    async cue({ startMs }) {
      element.currentTime = startMs / 1000;
      await nextEvent(element, 'seeked');
    },
    play({ onPosition, onEnd, onError }) {
      element.onended = onEnd;
      element.onerror = onError;
      element.play().catch(onError);
      reporting = window.setInterval(
        () => onPosition(1000 * element.currentTime),
        REPORT_EVERY_MS,
      );
    },
    pause() {
      element.pause();
      clearInterval(reporting);
    },
    setSpeed(speed) {
      element.playbackRate = speed;
    },
  };
}

function createElement({ kind }: MediaFile): HTMLMediaElement {
  const element = document.createElement(kind);
  element.style.cssText = 'position: absolute; width: 100%; height: 100%';
  return element;
}

export function ElementDeck({ file, ref }: DeckProps): ReactNode {
  const [element] = useState(() => createElement(file));
  useImperativeHandle(ref, () => {
    const loading = load(element, file.path);
    // The failure is reported to whoever asks the deck to play.
    loading.catch(() => {});
    return createDeck(element, loading);
  }, [element, file.path]);
  useLayoutEffect(() => () => unload(element), [element]);

  return (
    <div
      ref={frame => {
        if (frame && !element.isConnected) {
          frame.append(element);
        }
      }}
    />
  );
}
