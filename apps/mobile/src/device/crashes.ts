/** Errors that nothing caught, and the system that they happened on. */
export interface Crashes {
  platform: string;
  osVersion: string;
  /** Hears thrown errors and rejected promises. The app may end as soon as the listener returns. */
  subscribe(listener: (error: unknown) => void): () => void;
}
