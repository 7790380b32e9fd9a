/** Writes a sentence's breakdown out as the body of a note. */
import type { ExplainReply } from '@surayomi/contract';

import { textToHtml } from '../notebook/html';
import { readingWorthShowing, type Findings } from './breakdown';

export interface NoteContent {
  answer: ExplainReply;
  findings: Findings;
  headings: Record<keyof ExplainReply | keyof Findings, string>;
}

function item(term: string, meaning: string, reading = ''): string {
  const shown = readingWorthShowing(term, reading);
  const rest = `${shown && ` (${shown})`}${meaning && `: ${meaning}`}`;
  return `<li><p><strong>${textToHtml(term.trim())}</strong>${textToHtml(rest)}</p></li>`;
}

function heading(text: string): string {
  return `<h2>${textToHtml(text)}</h2>`;
}

function list(title: string, items: readonly string[]): string {
  return items.length > 0 ? `${heading(title)}<ul>${items.join('')}</ul>` : '';
}

export function explanationHtml(
  sentence: string,
  { answer, findings, headings }: NoteContent,
): string {
  return [
    `<p><mark>${textToHtml(sentence)}</mark></p>`,
    heading(headings.translation),
    `<p>${textToHtml(answer.translation)}</p>`,
    list(
      headings.parts,
      answer.parts.map(part => item(part.text, part.meaning, part.reading)),
    ),
    list(
      headings.grammarPoints,
      answer.grammarPoints.map(point => item(point.pattern, point.explanation)),
    ),
    list(
      headings.words,
      findings.words.map(word =>
        item(word.headword, word.meaning, word.lemmaReading),
      ),
    ),
    list(
      headings.patterns,
      findings.patterns.map(found => item(found.name, found.explanation)),
    ),
  ].join('');
}
