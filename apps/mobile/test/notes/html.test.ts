/** Cleaning a note's HTML, and reading its text. */
import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  cleanNoteHtml,
  htmlToText,
  textToHtml,
} from '../../src/lib/notebook/html';

test('keeps the five formats as they are', () => {
  const html =
    '<h1>は</h1><h2>が</h2><p><strong>a</strong><em>b</em><br><mark>c &amp; d&nbsp;</mark></p>' +
    '<ul><li><p>一</p></li></ul><ol start="3"><li><p>三</p></li></ol>';
  expect(cleanNoteHtml(html)).toBe(html);
});

test.each([
  ['<p>a<script>alert(1)</script>b</p>', '<p>ab</p>'],
  ['<style>p{}</style><p onclick="x()" style="color:red">a</p>', '<p>a</p>'],
  [
    '<p><img src="x" onerror="x()"><a href="javascript:x()">a</a></p>',
    '<p>a</p>',
  ],
  [
    '<mark data-color="red" style="background:red">a</mark><!-- b -->',
    '<mark>a</mark>',
  ],
])('cleans %s', (html, clean) => {
  expect(cleanNoteHtml(html)).toBe(clean);
});

const soup = fc
  .array(
    fc.constantFrom(
      ...'<|>|</|p|ol|img|script| |start=|"|\'|&|&lt;|<!--|-->|猫|𠮟'.split(
        '|',
      ),
    ),
    { maxLength: 30, size: 'max' },
  )
  .map(parts => parts.join(''));

test('leaves only its own tags, and nothing more to clean', () => {
  fc.assert(
    fc.property(soup, html => {
      const clean = cleanNoteHtml(html);
      expect(
        clean.replace(/<\/?(p|ol)( start(="[^"<>]*")?)?( \/)?>/g, ''),
      ).not.toMatch(/[<>]/);
      expect(cleanNoteHtml(clean)).toBe(clean);
    }),
    { seed: 5, numRuns: 2000 },
  );
});

test('gives back any text that is put into a note', () => {
  fc.assert(
    fc.property(soup, text => {
      expect(htmlToText(cleanNoteHtml(`<p>${textToHtml(text)}</p>`))).toBe(
        text.trim(),
      );
    }),
    { seed: 5, numRuns: 500 },
  );
});

test('reads a line for each block, and a word across formats', () => {
  expect(
    htmlToText(
      `<h1>題</h1><p></p><p>食<strong>べる</strong></p><p>${textToHtml('a\r\nb')}</p>`,
    ),
  ).toBe('題\n食べる\na\nb');
});
