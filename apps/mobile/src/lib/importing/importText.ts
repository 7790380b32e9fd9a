/** From a paste or a file to the phrases of a new text. What cannot be one throws an ImportRefusal. */
import { countCharacters, limits, type Payload } from '@surayomi/contract';

import type { PickedDocument } from '../../device/documents';
import { forEachYielding, yieldNow } from '../async/yielding';
import { cleanLine, cleanText } from '../text/clean';
import { unwrapWork, type Heading } from './aozora';
import { refuseUnlessText } from './binary';
import { cuePhrases, prosePhrases, type NewPhrase } from './phrases';
import { readText } from './readText';
import { ImportRefusal } from './refusal';
import { opensWithCue, readSrtCues, type SrtCue } from './srt';

export interface ImportedText extends Heading {
  sourceType: Payload<'texts'>['sourceType'];
  phrases: NewPhrase[];
  /** The number of malformed cues. */
  skipped: number;
}

/** Formats that are text, but whose markup would be taken for the story. */
const otherFormat =
  /^\s*(?:%PDF|\{\\rtf|\[Script Info\]|WEBVTT|<!doctype|<html|<\?xml)/i;

async function withinLimit(source: Iterable<NewPhrase>): Promise<NewPhrase[]> {
  const phrases: NewPhrase[] = [];
  let length = 0;
  await forEachYielding(source, phrase => {
    length += phrase.lead.length + countCharacters(phrase.content);
    if (length > limits.textLength) {
      throw new ImportRefusal('tooLong', { limit: limits.textLength });
    }
    phrases.push(phrase);
  });
  return phrases;
}

async function importSubtitles(text: string): Promise<ImportedText> {
  const read: (SrtCue | null)[] = [];
  await forEachYielding(readSrtCues(text), cue => read.push(cue));
  const cues = read
    .filter(cue => cue !== null)
    .sort((a, b) => a.startMs - b.startMs);
  if (cues.length === 0) {
    throw new ImportRefusal('noCues');
  }
  return {
    sourceType: 'srt',
    phrases: await withinLimit(cuePhrases(cues)),
    skipped: read.length - cues.length,
  };
}

async function importProse(
  text: string,
  sourceType: 'paste' | 'txt',
): Promise<ImportedText> {
  const { body, isAozora, ...heading } = unwrapWork(text);
  const phrases = await withinLimit(prosePhrases(body, isAozora));
  if (phrases.length === 0) {
    throw new ImportRefusal(sourceType === 'paste' ? 'noText' : 'emptyFile');
  }
  return { ...heading, sourceType, phrases, skipped: 0 };
}

export async function importPaste(pasted: string): Promise<ImportedText> {
  refuseUnlessText(pasted);
  const text = cleanText(pasted);
  return opensWithCue(text)
    ? importSubtitles(text)
    : importProse(text, 'paste');
}

/** Drops the extension, and the language code that subtitles carry before it. */
function titleFromName(fileName: string): string {
  return cleanLine(fileName.replace(/(?:\.(?:ja|jpn?))?\.(?:txt|srt)$/i, ''));
}

export async function importFile(file: PickedDocument): Promise<ImportedText> {
  const text = await readText(file);
  const isSubtitles = /\.srt$/i.test(file.name) || opensWithCue(text);
  if (!isSubtitles && otherFormat.test(text)) {
    throw new ImportRefusal('otherFormat');
  }
  const imported = isSubtitles
    ? await importSubtitles(text)
    : await importProse(text, 'txt');
  // The caller's drawing gets a slice of its own.
  await yieldNow();
  return { ...imported, title: imported.title ?? titleFromName(file.name) };
}
