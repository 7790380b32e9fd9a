/** Everything the app needs from the phone. The entry point builds one and hands it in. */
import type { AppleSignIn } from './appleSignIn';
import type { Crashes } from './crashes';
import type { Documents } from './documents';
import type { Media } from './media';
import type { RichEditor } from './richEditor';
import type { BundledDictionary, DatabaseFiles } from './sql';
import type { KeyStore, SettingsStore } from './storage';

export interface Network {
  isOnline(): boolean;
  /** Returns the way to stop listening. */
  subscribe(onChange: () => void): () => void;
}

export interface Device {
  databases: DatabaseFiles;
  dictionary: BundledDictionary;
  keyStore: KeyStore;
  settings: SettingsStore;
  network: Network;
  documents: Documents;
  media: Media;
  RichEditor: RichEditor;
  crashes: Crashes;
  /** Missing where the system does not offer it. */
  appleSignIn?: AppleSignIn;
  copyText(text: string): Promise<void>;
  /** Says Japanese text aloud, cutting off whatever it was saying. */
  speak(text: string): void;
  /** Milliseconds since the epoch. */
  now(): number;
  /** A random UUID. */
  randomId(): string;
  /** Switches the role colours, and the system's own dialogs and keyboard with them. */
  setAppearance(mode: 'system' | 'light' | 'dark'): void;
  hideLaunchScreen(): void;
}
