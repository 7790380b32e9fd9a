/** Long loops that leave the interface time to draw and answer touches. */
const SLICE_MS = 24;

export function yieldNow(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

export async function forEachYielding<T>(
  items: Iterable<T>,
  visit: (item: T) => void,
): Promise<void> {
  let sliceStart = Date.now();
  for (const item of items) {
    visit(item);
    if (Date.now() - sliceStart > SLICE_MS) {
      await yieldNow();
      sliceStart = Date.now();
    }
  }
}
