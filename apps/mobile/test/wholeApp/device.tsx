/** The Node device, with stand-ins for the parts that only screens use. */
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { colorScheme } from 'nativewind';
import { useImperativeHandle } from 'react';

import type { Device } from '../../src/device/device';
import { asSource, fakeDeck } from '../media/support';

const subtitles = Buffer.from(`1
00:00:01,000 --> 00:00:02,000
雨が降っています。

2
00:00:03,000 --> 00:00:04,000
傘を持って行きましょう。
`);
const sound = readFileSync(
  join(__dirname, '../../../../test/support/media/tone.m4a'),
);

const done = async () => {};
const yes = async () => true;
const neverCallsBack = () => () => {};

function Deck({ ref }) {
  useImperativeHandle(ref, () => fakeDeck().deck, []);
  return null;
}

const media: Device['media'] = {
  Deck,
  files: {
    pick: async () => ({
      name: 'tone.m4a',
      size: sound.length,
      copyTo: done,
      release: done,
    }),
    freeBytes: async () => Infinity,
    exists: yes,
    open: async () => asSource(sound),
    move: done,
    prepare: done,
    list: async () => [],
    remove: done,
    removeAll: done,
  },
  microphone: {
    ask: yes,
    isAllowed: yes,
    openSettings: done,
    start: async () => ({
      finish: async stem => ({ path: `${stem}.m4a`, kind: 'audio' }),
    }),
  },
  session: { hold: done, onInterruption: neverCallsBack },
};

export function createDevice(): Device {
  return globalThis.createTestDevice({
    network: { isOnline: () => true, subscribe: neverCallsBack },
    documents: {
      pick: async () => ({
        name: '雨.srt',
        size: subtitles.length,
        readBytes: async () => subtitles,
      }),
      save: yes,
    },
    media,
    RichEditor: () => null,
    crashes: { platform: 'ios', osVersion: '26', subscribe: neverCallsBack },
    copyText: done,
    speak: done,
    setAppearance: colorScheme.set,
    hideLaunchScreen: done,
  });
}
