/** Gathers the errors and warnings that the app raises while a test runs. */
import type { BrowserContext } from '@playwright/test';

/** Said by the browser or by a library's web build, whatever our code does. */
const notOurs = [
  /^Failed to load resource/,
  /^props\.pointerEvents is deprecated/,
  /^"shadow\*" style props are deprecated/,
  /^Animated: `useNativeDriver` is not supported/,
  /^TouchableWithoutFeedback is deprecated/,
  /^BackHandler is not supported on web/,
  /^\[Reanimated\] Reduced motion setting is enabled/,
  /^Blocked aria-hidden on an element because its descendant retained focus/,
];

export class Problems {
  private readonly seen: string[] = [];
  private readonly allowed = [...notOurs];

  watch(context: BrowserContext): void {
    context.on('weberror', event => {
      const error = event.error();
      this.seen.push(error.stack || error.message);
    });
    context.on('console', message => {
      if (['error', 'warning'].includes(message.type())) {
        this.seen.push(message.text());
      }
    });
  }

  /** For a test that provokes an error on purpose. */
  allow(pattern: RegExp): void {
    this.allowed.push(pattern);
  }

  unexpected(): string[] {
    return [...new Set(this.seen)].filter(
      text => !this.allowed.some(pattern => pattern.test(text)),
    );
  }
}
