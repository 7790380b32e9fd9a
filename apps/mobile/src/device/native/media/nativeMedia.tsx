/** Puts the phone's sound and video together. */
import type { ReactNode } from 'react';

import type { DeckProps, Media } from '../../media';
import { AudioDeck } from './AudioDeck';
import { isMatroska } from './folder';
import { mediaFiles } from './mediaFiles';
import { microphone } from './microphone';
import { createSession } from './session';
import { VideoDeck } from './VideoDeck';

function Deck(props: DeckProps): ReactNode {
  const { kind, path } = props.file;
  return kind === 'video' || isMatroska(path) ? (
    <VideoDeck {...props} />
  ) : (
    <AudioDeck {...props} />
  );
}

export function createNativeMedia(): Media {
  return { files: mediaFiles, Deck, microphone, session: createSession() };
}
