/** Writes vocabulary as a text file that Anki imports. */
import Papa from 'papaparse';

import { withReferences } from './escape';

export interface AnkiNote {
  word: string;
  reading: string;
  glosses: string;
  sentence: string;
  tags: readonly string[];
}

const HEADER = [
  '#separator:tab',
  '#html:true',
  '#columns:Word\tReading\tGlosses\tSentence\tTags',
  '#tags column:5',
];

/** What HTML, Anki's [sound:…], {{cloze}} and # comments, or a spreadsheet's formulas would act on. */
const special = /[&<>"[{=+@]|^[-#＝＋－＠]/g;

/** Anki shows a character reference as the character, and a spreadsheet takes it for text. */
function toField(text: string): string {
  return (
    withReferences(text.replaceAll('\t', ' ').trim(), special)
      // MathJax looks for \( once references are decoded, so a word joiner has to part the two.
      .replaceAll('\\', '\\&#8288;')
      .replace(/[\r\n]+/g, '<br>')
  );
}

/** Tags are not HTML and cannot be escaped, so ASCII punctuation and spaces become underscores. */
function toTag(name: string): string {
  return name.trim().replace(/[\s!-/:-@[-`{-~]+/g, '_');
}

export function toAnkiText(notes: readonly AnkiNote[]): string {
  const rows = notes.map(({ word, reading, glosses, sentence, tags }) => [
    ...[word, reading, glosses, sentence].map(toField),
    ['surayomi', ...tags].map(toTag).join(' '),
  ]);
  return [
    ...HEADER,
    Papa.unparse(rows, { delimiter: '\t', newline: '\n' }),
    '',
  ].join('\n');
}
