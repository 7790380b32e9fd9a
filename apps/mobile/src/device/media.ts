/** Sound and video: the files kept on the device, playing them, and the microphone. */
import type { ComponentType, Ref } from 'react';

import type { ByteSource } from '../lib/media/bytes';
import type { Deck, SoundSession } from '../lib/media/deck';
import type { MediaKind } from '../lib/media/format';

export interface MediaFile {
  /** `userId/name`, within the app's media folder. Its extension is its real type. */
  path: string;
  kind: MediaKind;
}

export interface PickedMedia {
  name: string;
  /** Null when the file's provider doesn't say. */
  size: number | null;
  copyTo(
    path: string,
    onProgress: (bytesCopied: number) => void,
  ): Promise<void>;
  /** Gives the file back. The learner's original is never touched. */
  release(): Promise<void>;
}

export interface MediaFiles {
  /** Null when the learner cancels. */
  pick(): Promise<PickedMedia | null>;
  freeBytes(): Promise<number>;
  exists(path: string): Promise<boolean>;
  open(path: string): Promise<ByteSource>;
  move(from: string, to: string): Promise<void>;
  /** Readies a new file for playing. What it keeps beside the file starts with the file's name. */
  prepare(path: string): Promise<void>;
  /** The names in a user's folder. */
  list(userId: string): Promise<string[]>;
  remove(path: string): Promise<void>;
  /** Removes a user's media and recordings. */
  removeAll(userId: string): Promise<void>;
}

export interface DeckProps {
  /** Fixed for the life of the component. */
  file: MediaFile;
  ref: Ref<Deck>;
}

export interface Recording {
  /** Frees the microphone, and keeps what it heard at `stem` plus an extension. */
  finish(stem: string): Promise<MediaFile>;
}

export interface Microphone {
  /** Shows the system's question if it has not been answered for good. */
  ask(): Promise<boolean>;
  isAllowed(): Promise<boolean>;
  openSettings(): void;
  start(): Promise<Recording>;
}

export interface Media {
  files: MediaFiles;
  /** Keeps a file open while mounted. A video's picture fills the parent. */
  Deck: ComponentType<DeckProps>;
  microphone: Microphone;
  session: SoundSession;
}
