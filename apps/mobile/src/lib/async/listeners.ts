/** Those who want to hear of one kind of event. */

export interface Listeners<Event> {
  /** Returns the way to stop listening. */
  subscribe(listener: (event: Event) => void): () => void;
  notify(event: Event): void;
}

export function createListeners<Event = void>(): Listeners<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    notify: event => listeners.forEach(listener => listener(event)),
  };
}
