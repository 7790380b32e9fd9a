/** Loads a stored file into a media element. */
import { fileAt } from './folder';

/** Rejects if the element fails first. */
export function nextEvent(
  element: HTMLMediaElement,
  name: string,
): Promise<unknown> {
  const listening = new AbortController();
  const { signal } = listening;
  return new Promise((resolve, reject) => {
    element.addEventListener(name, resolve, { signal });
    element.addEventListener('error', () => reject(element.error), { signal });
  }).finally(() => listening.abort());
}

export async function load(
  element: HTMLMediaElement,
  path: string,
): Promise<void> {
  element.preload = 'auto';
  element.src = URL.createObjectURL(await fileAt(path));
  await nextEvent(element, 'loadeddata');
}

export function unload(element: HTMLMediaElement): void {
  URL.revokeObjectURL(element.src);
  element.removeAttribute('src');
  element.load();
}
