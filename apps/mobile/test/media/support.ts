/** Bytes as a file, and a deck that plays in fake time with a phone's bad habits. */
import type { ByteSource } from '../../src/lib/media/bytes';
import type { Deck } from '../../src/lib/media/deck';

export function asSource(bytes: Uint8Array): ByteSource {
  return {
    size: bytes.length,
    read: async (offset, length) =>
      Uint8Array.from(bytes.subarray(offset, offset + length)),
  };
}

export function id3Tag(length: number) {
  const size = [21, 14, 7, 0].map(bits => Math.floor(length / 2 ** bits) % 128);
  return Buffer.concat([
    Buffer.from('ID3\x04\0\0'),
    Buffer.from(size),
    Buffer.alloc(length, 0xff),
  ]);
}

/** It is slow to seek and to start, reports seldom, and opens each play with a stale report. */
export function fakeDeck({
  durationMs = 600_000,
  seekMs = 30,
  startMs = 40,
} = {}) {
  const heard = [];
  const media = { durationMs };
  let position = 0;
  let stale = 0;
  let speed = 1;
  let ticking;

  const deck: Deck = {
    durationMs: async () => media.durationMs,
    async cue(span) {
      await new Promise(resolve => setTimeout(resolve, seekMs));
      [stale, position] = [position, span.startMs];
    },
    play(listener) {
      const play = {
        from: position,
        to: position,
        began: performance.now() + startMs,
        ended: 0,
      };
      let elapsed = 0;
      heard.push(play);
      listener.onPosition(stale);
      ticking = setInterval(() => {
        elapsed += 10;
        position += elapsed > startMs ? 10 * speed : 0;
        Object.assign(play, { to: position, ended: performance.now() });
        if (position >= media.durationMs) {
          clearInterval(ticking);
          listener.onEnd();
        } else if (elapsed % 250 === 0) {
          listener.onPosition(position);
        }
      }, 10);
    },
    pause: () => clearInterval(ticking),
    setSpeed(next) {
      speed = next;
    },
  };
  return { deck, heard, media };
}
