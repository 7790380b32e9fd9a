/** Puts the phone's sound and video together. */
import type { ReactNode } from 'react';

import type { DeckProps, Media } from '../../media';
import { AudioDeck } from './AudioDeck';
import { mediaFiles } from './mediaFiles';
import { microphone } from './microphone';
import { createSession } from './session';
import { VideoDeck } from './VideoDeck';

/** Only react-native-video reads these, even without a picture, and only on Android. */
const matroska = /\.(mkv|webm)$/;

function Deck(props: DeckProps): ReactNode {
  const { kind, path } = props.file;
  return kind === 'video' || matroska.test(path) ? (
    <VideoDeck {...props} />
  ) : (
    <AudioDeck {...props} />
  );
}

export function createNativeMedia(): Media {
  return { files: mediaFiles, Deck, microphone, session: createSession() };
}
