/** Plays a sound file on react-native-audio-api. */
import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import {
  Audio,
  type AudioProps,
  type AudioTagHandle,
} from 'react-native-audio-api';

import { lazy } from '../../../lib/async/lazy';
import type { Deck } from '../../../lib/media/deck';
import { cutSlice, type SeekTable } from '../../../lib/media/mp3/seekTable';
import { createSlicedDeck } from '../../../lib/media/mp3/slicedDeck';
import { pathToUri } from '../../files/fileUri';
import type { DeckProps } from '../../media';
import { cacheFolder, files } from '../files';
import { controlAudioTag, type AudioTag } from './audioTag';
import { fullPath, isMp3, openBytes, seekTableOf } from './folder';

function wholeDeck(tag: AudioTag, path: string): Deck {
  return { ...tag, durationMs: lazy(() => tag.load(fullPath(path))) };
}

function mp3Deck(tag: AudioTag, path: string): Deck {
  const table = lazy<SeekTable>(async () =>
    JSON.parse(await seekTableOf(path).text()),
  );
  return createSlicedDeck(tag, {
    durationMs: async () => (await table()).durationMs,
    cut: async span => cutSlice(await openBytes(path), await table(), span),
    async load(bytes) {
      const slice = `${cacheFolder}/${randomUUID()}.mp3`;
      try {
        new File(pathToUri(slice)).write(bytes);
        await tag.load(slice);
      } finally {
        // The decoder has it open by now, and needs no name for it.
        await files.remove(slice);
      }
    },
  });
}

export function AudioDeck({ file: { path }, ref }: DeckProps): ReactNode {
  const handle = useRef<AudioTagHandle>(null);
  const [props, setProps] = useState<AudioProps>();
  useImperativeHandle(ref, () => {
    const tag = controlAudioTag(handle, setProps);
    return isMp3(path) ? mp3Deck(tag, path) : wholeDeck(tag, path);
  }, [path]);
  return props && <Audio key={String(props.source)} ref={handle} {...props} />;
}
