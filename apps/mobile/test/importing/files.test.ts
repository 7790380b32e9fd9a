/** Text and subtitle files as people really save them. */
import { gzipSync } from 'node:zlib';

import Encoding from 'encoding-japanese';
import { expect, test } from 'vitest';

import { refusalMessage } from '../../src/i18n/refusalMessage';
import { importFile, importPaste } from '../../src/lib/importing/importText';
import { wholeText } from '../../src/lib/reading/wholeText';

const story = '雨が降っている。\n表で待つ。';
const subtitles =
  '9\n00:00:05,000 --> 00:00:06,000\n後。\n\n1\n00:00:01,000 --> 00:00:02,000\n先。まだ先。\n';

function pick(name: string, content: string | Uint8Array | number[]) {
  const bytes = Buffer.from(content as Uint8Array);
  return importFile({ name, size: bytes.length, readBytes: async () => bytes });
}

const encode = (to: Encoding.Encoding) =>
  Encoding.convert(Encoding.stringToCode(story), to, 'UNICODE');

test.each([
  ['UTF-8 with a mark and CRLF', `\ufeff${story.replace('\n', '\r\n')}`],
  ['UTF-8 with CR', story.replace('\n', '\r')],
  ['UTF-16LE', Buffer.from(`\ufeff${story}`, 'utf16le')],
  ['UTF-16BE', Buffer.from(`\ufeff${story}`, 'utf16le').swap16()],
  ['Shift_JIS', encode('SJIS')],
  ['EUC-JP', encode('EUCJP')],
])('reads %s', async (_, content) => {
  const imported = await pick('雨.TXT', content);
  expect(imported).toMatchObject({ sourceType: 'txt', title: '雨' });
  expect(wholeText(imported.phrases)).toBe(story);
});

test('subtitles give a phrase for each cue in order of time, however they arrive', async () => {
  const expected = {
    sourceType: 'srt',
    skipped: 0,
    phrases: [
      { lead: '', content: '先。まだ先。', startMs: 1000, endMs: 2000 },
      { lead: '\n', content: '後。', startMs: 5000, endMs: 6000 },
    ],
  };
  expect(await pick('第1話.ja.SRT', subtitles)).toMatchObject({
    ...expected,
    title: '第1話',
  });
  expect(await pick('download.txt', subtitles)).toMatchObject(expected);
  expect(await importPaste(subtitles)).toMatchObject(expected);
});

test('a cue that holds a whole story is cut into sentences', async () => {
  const { phrases } = await pick('a.srt', subtitles + '長い話だ。'.repeat(400));
  expect(phrases).toHaveLength(403);
  expect(phrases[401]).toMatchObject({ content: '長い話だ。', startMs: 1000 });
});

test.each([
  ['a.txt', '', 'no text in it'],
  ['a.srt', '\ufeff\r\n', 'no text in it'],
  ['a.txt', gzipSync([...Array(3000).keys()].join()), "isn't plain text"],
  ['a.txt', new Uint8Array(64), "isn't plain text"],
  ['a.txt', '{\\rtf1\\ansi \\u38632}', "can't read this format"],
  ['a.ass', '[Script Info]\nTitle: 雨', "can't read this format"],
  ['a.srt', story, 'No subtitles were found'],
  ['a.srt', '1\n00:00:02,000 --> 00:00:02,000\n雨', 'No subtitles were found'],
  ['a.txt', 'あ'.repeat(200_001), 'longer than 200,000 characters'],
])('refuses file %#', async (name, content, message) => {
  expect(await pick(name, content).catch(refusalMessage)).toContain(message);
});

test('an oversized file is refused without being read', async () => {
  const film = {
    name: 'film.mp4',
    size: 900_000_000,
    readBytes: () => Promise.reject(new Error('It was read')),
  };
  expect(await importFile(film).catch(refusalMessage)).toContain('over 4 MB');
});
