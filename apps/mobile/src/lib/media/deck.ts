/** What playback needs from the device: an open file, and the right to make sound. */
import type { Span } from './time';

export interface DeckListener {
  /** May come seldom, late, or from before the last cue. */
  onPosition(positionMs: number): void;
  /** The media has run out. */
  onEnd(): void;
  onError(error: unknown): void;
}

/** One open file. It plays on until it is paused; stopping on time is the caller's job. */
export interface Deck {
  /** Rejects when the file cannot be played. */
  durationMs(): Promise<number>;
  /** Moves to the span's start. Called only while paused, and one at a time. */
  cue(span: Span): Promise<void>;
  play(listener: DeckListener): void;
  pause(): void;
  /** Keeps the pitch. Called only while playing, or just before. */
  setSpeed(speed: number): void;
}

export type SoundUse = 'playback' | 'recording';

export interface SoundSession {
  /** Silences other apps and keeps the screen on, until `signal` aborts. */
  hold(use: SoundUse, signal: AbortSignal): Promise<void>;
  /** A call, an alarm or unplugged headphones. Returns the way to stop listening. */
  onInterruption(listener: () => void): () => void;
}
