/** Rewording, splitting, merging and removing phrases. An author's reading stays on its word until that word is cut or changed. */
import type { Phrase } from '@surayomi/contract';

import { cleanText } from '../text/clean';
import { splicePhrases, type Draft } from './draft';
import { divideTimings, joinTimings } from './timings';

type Ruby = Phrase['ruby'];

/** The second half of a surrogate pair, or a mark that belongs to the character before it. */
const continuation = /^[\udc00-\udfff\udb40\ufe00-\ufe0f\u3099\u309aﾞﾟ]/;

function startOfCharacter(text: string, offset: number): number {
  let start = offset;
  while (start > 0 && continuation.test(text.charAt(start))) {
    start--;
  }
  return start;
}

function rubyBefore(ruby: Ruby, end: number): Ruby {
  return ruby.filter(({ offset, length }) => offset + length <= end);
}

function rubyMoved(ruby: Ruby, from: number, to: number): Ruby {
  return ruby
    .filter(({ offset }) => offset >= from)
    .map(one => ({ ...one, offset: one.offset - from + to }));
}

/** How much two wordings share at their start, and then at their end. */
function sharedEnds(a: string, b: string): [head: number, tail: number] {
  const shorter = Math.min(a.length, b.length);
  let head = 0;
  while (head < shorter && a[head] === b[head]) {
    head++;
  }
  head = startOfCharacter(a, head);
  let tail = 0;
  while (head + tail < shorter && a.at(-1 - tail) === b.at(-1 - tail)) {
    tail++;
  }
  return [head, tail];
}

export function rewordPhrase(
  draft: Draft,
  index: number,
  typed: string,
): Draft {
  const phrase = draft.phrases[index];
  const content = cleanText(typed);
  if (content === phrase.content) {
    return draft;
  }
  const [head, tail] = sharedEnds(phrase.content, content);
  const from = { phraseId: phrase.id, offset: phrase.content.length - tail };
  const to = { phraseId: phrase.id, offset: content.length - tail };
  const ruby = [
    ...rubyBefore(phrase.ruby, head),
    ...rubyMoved(phrase.ruby, from.offset, to.offset),
  ];
  return splicePhrases(draft, index, 1, [{ ...phrase, content, ruby }], {
    from,
    to,
  });
}

/** The first half keeps the id, and white space at the cut leads the second. Changes nothing if a half would be blank. */
export function splitPhrase(
  draft: Draft,
  index: number,
  cursor: number,
  newId: string,
): Draft {
  const phrase = draft.phrases[index];
  const { id, lead, content, ruby } = phrase;
  const cut = startOfCharacter(content, cursor);
  const first = content.slice(0, cut).trimEnd();
  const second = content.slice(cut).trimStart();
  if (first === '' || second === '') {
    return draft;
  }
  const offset = content.length - second.length;
  const [early, late] = divideTimings(
    phrase,
    first.length / (first.length + second.length),
  );
  const halves = [
    {
      id,
      lead,
      content: first,
      ruby: rubyBefore(ruby, first.length),
      ...early,
    },
    {
      id: newId,
      lead: content.slice(first.length, offset),
      content: second,
      ruby: rubyMoved(ruby, offset, 0),
      ...late,
    },
  ];
  return splicePhrases(draft, index, 1, halves, {
    from: { phraseId: id, offset },
    to: { phraseId: newId, offset: 0 },
  });
}

/** What led the second phrase stays between the two. Changes nothing for the last phrase. */
export function mergeWithNext(draft: Draft, index: number): Draft {
  const [first, second] = draft.phrases.slice(index, index + 2);
  if (!second) {
    return draft;
  }
  const offset = first.content.length + second.lead.length;
  const merged = {
    id: first.id,
    lead: first.lead,
    content: first.content + second.lead + second.content,
    ruby: [...first.ruby, ...rubyMoved(second.ruby, 0, offset)],
    ...joinTimings(first, second),
  };
  return splicePhrases(draft, index, 2, [merged], {
    from: { phraseId: second.id, offset: 0 },
    to: { phraseId: first.id, offset },
  });
}

function countLines(lead: string): number {
  return lead.split('\n').length;
}

/** If the phrase opened the text or a paragraph, the next one does so in its place. */
export function removePhrase(draft: Draft, index: number): Draft {
  const [{ lead }, next] = draft.phrases.slice(index, index + 2);
  const inherits =
    next && (index === 0 || countLines(lead) > countLines(next.lead));
  return inherits
    ? splicePhrases(draft, index, 2, [{ ...next, lead }])
    : splicePhrases(draft, index, 1, []);
}
