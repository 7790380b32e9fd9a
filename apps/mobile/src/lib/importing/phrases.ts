/** Makes phrases of prose and of cues, one at a time, so that the caller can pause or stop. */
import type { Phrase } from '@surayomi/contract';

import { annotateLine } from './aozora';
import { liftRuby, type Wording } from './ruby';
import { LONGEST_PHRASE, sentenceSpans } from './sentences';
import type { SrtCue } from './srt';

export type NewPhrase = Omit<Phrase, 'id'>;

/** Far more than a screen of subtitles can show, so only a damaged file has a cue cut up. */
const LONGEST_CUE = 4 * LONGEST_PHRASE;

/** A reading that straddles two phrases fits neither, and is left out. */
function* sentencesOf(line: Wording, lead: string): Generator<NewPhrase> {
  let from = 0;
  let next = 0;
  for (const [start, end] of sentenceSpans(line.content)) {
    const ruby: Phrase['ruby'] = [];
    for (; next < line.ruby.length && line.ruby[next].offset < end; next++) {
      const { offset, length, reading } = line.ruby[next];
      if (offset >= start && offset + length <= end) {
        ruby.push({ offset: offset - start, length, reading });
      }
    }
    yield {
      lead: (from === 0 ? lead : '') + line.content.slice(from, start),
      content: line.content.slice(start, end),
      startMs: null,
      endMs: null,
      ruby,
    };
    from = end;
  }
}

export function* prosePhrases(
  body: string,
  isAozora: boolean,
): Generator<NewPhrase> {
  let lead = '';
  for (const [, source, breaks] of body.matchAll(/(.*)(\n*)/g)) {
    const line = liftRuby(annotateLine(source, isAozora));
    const { length } = line.content.trimEnd();
    if (length > 0) {
      yield* sentencesOf(line, lead);
      lead = '';
    }
    const heldOnlyNotes = source !== '' && line.content === '';
    lead += line.content.slice(length) + breaks.slice(heldOnlyNotes ? 1 : 0);
  }
}

export function* cuePhrases(cues: readonly SrtCue[]): Generator<NewPhrase> {
  let lead = '';
  for (const cue of cues) {
    if (cue.content.length <= LONGEST_CUE) {
      yield { lead, ...cue };
    } else {
      const line = { ...cue, content: cue.content.replaceAll('\n', ' ') };
      for (const phrase of sentencesOf(line, lead)) {
        yield { ...phrase, startMs: cue.startMs, endMs: cue.endMs };
      }
    }
    lead = '\n';
  }
}
