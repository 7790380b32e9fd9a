/** Finding a moment in an MP3, and cutting a slice that starts there. */
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { sampleMedia } from '../../../../test/support/media/samples';
import { silenceOrphans } from '../../src/lib/media/mp3/frames';
import { buildSeekTable, cutSlice } from '../../src/lib/media/mp3/seekTable';
import { asSource, id3Tag } from './support';

const FRAME_MS = 24;
const rates = [
  { code: 1, length: 96 },
  { code: 9, length: 384 },
  { code: 14, length: 960 },
];

/** MPEG 1 at 48 kHz in stereo, with its own number as its sound. */
function frame(number, { code, length }, reachesBack = 0) {
  const bytes = Buffer.alloc(length);
  bytes.set([0xff, 0xfb, code * 16 + 4, 0]);
  bytes.writeUInt16BE(reachesBack * 128, 4);
  bytes[10] = 1;
  bytes.writeUInt32BE(number, 40);
  return bytes;
}

test("an encoder's file has its true length", async () => {
  const { durationMs } = await buildSeekTable(
    asSource(sampleMedia('tone.mp3').content),
  );
  expect(Math.abs(durationMs - 12_000)).toBeLessThan(40);
});

test('a slice starts at the frame it says, whatever the bit rates, tags and rubbish', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.constantFrom(...rates), { minLength: 1 }),
      fc.integer({ min: 10, max: 3990 }),
      fc.nat(3000),
      fc.nat(95_000),
      async (pattern, joinAt, tagLength, startMs) => {
        const frames = Array.from({ length: 4000 }, (_, at) =>
          frame(at, pattern[at % pattern.length]),
        );
        frames.splice(joinAt, 0, id3Tag(tagLength));
        const source = asSource(
          Buffer.concat([
            id3Tag(tagLength),
            ...frames,
            frames[0].subarray(0, 50),
          ]),
        );

        const table = await buildSeekTable(source);
        const slice = await cutSlice(source, table, {
          startMs,
          endMs: startMs + 3000,
        });

        expect(table.durationMs).toBe(96_000);
        expect(Buffer.from(slice.bytes).readUInt32BE(40) * FRAME_MS).toBe(
          slice.startMs,
        );
        expect(startMs - slice.startMs).toBeGreaterThanOrEqual(
          Math.min(startMs, 750),
        );
        expect(slice.endMs).toBeGreaterThanOrEqual(
          Math.min(startMs + 3000, 96_000),
        );
        expect(slice.endMs - slice.startMs).toBeLessThan(7000);
      },
    ),
    { seed: 5, numRuns: 20 },
  ));

test('only frames whose sound began before the slice are silenced', () => {
  const slice = Buffer.concat([0, 1, 2, 3].map(at => frame(at, rates[0], 150)));
  silenceOrphans(slice);

  const sideInfo = [0, 96, 192, 288].map(at => [
    slice.readUInt16BE(at + 4) / 128,
    slice[at + 10],
  ]);
  expect(sideInfo).toEqual([
    [0, 0],
    [60, 0],
    [120, 0],
    [150, 1],
  ]);
});
