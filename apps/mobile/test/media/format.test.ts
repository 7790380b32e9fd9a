/** A file's type is learned from its content. */
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { humPhrases } from '../../../../dev/seed/sound';
import { sampleMedia } from '../../../../test/support/media/samples';
import { judgeFormat } from '../../src/lib/media/format';
import { asSource, id3Tag } from './support';

const bytesOf = name => sampleMedia(name).content;
const judge = (...parts) => judgeFormat(asSource(Buffer.concat(parts)));
const playable = [
  'tone.mp3',
  'tone.m4a',
  'tone.aac',
  'tone.flac',
  'tone.ogg',
  'tone.webm',
  'clip.mp4',
  'clip.mov',
  'clip.webm',
];

test.each(playable)('%s is recognised', async name => {
  const [stem, extension] = name.split('.');
  expect(await judge(bytesOf(name))).toEqual({
    kind: stem === 'clip' ? 'video' : 'audio',
    extension,
  });
});

test('a WAV is recognised', async () => {
  const wav = humPhrases([{ content: 'あ', startMs: 0, endMs: 100 }]);
  expect(await judge(wav)).toEqual({ kind: 'audio', extension: 'wav' });
});

test('an MP3 is found behind cover art and padding', async () => {
  expect(
    await judge(
      id3Tag(300_000),
      id3Tag(20),
      Buffer.alloc(9000),
      bytesOf('tone.mp3'),
    ),
  ).toMatchObject({ extension: 'mp3' });
});

test.each([
  ['an empty file', Buffer.alloc(0), 'unplayable'],
  [
    'a saved web page',
    Buffer.from('<!doctype html><title>404</title>'),
    'unplayable',
  ],
  ['tags without sound', id3Tag(500), 'unplayable'],
  ['half a download', bytesOf('clip.mp4').subarray(0, 3000), 'unplayable'],
  ['a video without sound', bytesOf('silent.mp4'), 'silent'],
])('%s is refused', async (_what, bytes, problem) => {
  expect(await judge(bytes)).toBe(problem);
});

test('any damage still gets a verdict', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...playable),
      fc.nat(100),
      fc.uint8Array({ maxLength: 30 }),
      async (name, at, damage) => {
        const bytes = bytesOf(name);
        bytes.set(damage, at);
        const verdict = await judge(bytes);
        expect(verdict.kind ?? verdict).toMatch(
          /^(audio|video|unplayable|silent)$/,
        );
      },
    ),
    { seed: 3 },
  ));
