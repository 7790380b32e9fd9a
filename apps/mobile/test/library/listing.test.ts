/** How Library recommends, sorts and searches. */
import { expect, test } from 'vitest';

import {
  createSearch,
  percentRead,
  sortTexts,
  tagsOf,
  textToContinue,
  type ListedText,
} from '../../src/lib/library/listing';
import { fitOf, recommend } from '../../src/lib/library/recommendation';
import { parseTags } from '../../src/lib/library/tags';

const day = (number: number) => `2027-01-0${number}T00:00:00.000Z`;
const titles = (texts: ListedText[]) => texts.map(({ title }) => title);
const text = (title: string, rest: Partial<ListedText> = {}): ListedText => ({
  title,
  authorName: null,
  tags: [],
  comprehension: 92,
  staleCount: 0,
  phraseCount: 1000,
  positionIndex: null,
  createdAt: day(1),
  readAt: null,
  finishedAt: null,
  ...rest,
});

test('85–98% is recommended first, and each group by its distance from 92', () => {
  const figures = [0, 84.9, 85, 90, 93, 98, 98.1, 100];
  const ranked = recommend(
    figures.map(comprehension => text('', { comprehension })),
  );
  expect(ranked.map(({ comprehension }) => comprehension)).toEqual([
    93, 90, 98, 85, 98.1, 84.9, 100, 0,
  ]);
  expect([84.9, 85, 98, 98.1].map(fitOf)).toEqual([
    'stretch',
    'justRight',
    'justRight',
    'easy',
  ]);
});

test('finished, wordless and half-analysed texts are not recommended', () => {
  const texts = [
    text('finished', { finishedAt: day(2) }),
    text('wordless', { comprehension: null }),
    text('analysing', { staleCount: 3 }),
    text('open'),
  ];
  expect(titles(recommend(texts))).toEqual(['open']);
});

const library = [
  text('read', { readAt: day(4), comprehension: 0 }),
  text('finished', { readAt: day(5), finishedAt: day(5), comprehension: 50 }),
  text('new', { createdAt: day(3) }),
  text('analysing', { createdAt: day(6), staleCount: 1 }),
];

test('sorts by the last read or added, or by comprehension', () => {
  expect(titles(sortTexts(library, 'recent'))).toEqual([
    'analysing',
    'finished',
    'read',
    'new',
  ]);
  expect(titles(sortTexts(library, 'comprehension'))).toEqual([
    'new',
    'finished',
    'read',
    'analysing',
  ]);
});

test('reading continues in the last unfinished text that was read', () => {
  expect(textToContinue(library)?.title).toBe('read');
});

test('a started text is never 0% or 100% read', () => {
  const shown = [null, 0, 499, 999].map(positionIndex =>
    percentRead(text('', { positionIndex })),
  );
  expect(shown).toEqual([null, 1, 50, 99]);
});

test.each([
  ['', ['走れメロス', 'ＮＨＫ News']],
  ['めろす', ['走れメロス']],
  ['太宰治　小説', ['走れメロス']],
  ['nhk', ['ＮＨＫ News']],
  ['にゅーす', ['ＮＨＫ News']],
  ['null', []],
])('searches for %j', (query, expected) => {
  const search = createSearch([
    text('走れメロス', { authorName: '太宰 治', tags: ['小説'] }),
    text('ＮＨＫ News', { tags: ['ニュース'] }),
  ]);
  expect(titles(search(query))).toEqual(expected);
});

test('tags are listed by use, and typed ones join those already there', () => {
  const known = tagsOf([{ tags: ['Anime', 'news'] }, { tags: ['news'] }]);
  expect(known).toEqual(['news', 'Anime']);
  expect(parseTags(' anime,short story、 ,Short Story', known)).toEqual([
    'Anime',
    'short story',
  ]);
});
