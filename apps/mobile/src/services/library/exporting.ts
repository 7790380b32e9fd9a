/** Saves the vocabulary for Anki, and a timed text as subtitles. */
import {
  readWholeVocabulary,
  type SourcedWord,
} from '../../db/study/vocabulary';
import { readPhrases } from '../../db/texts/phrases';
import { forEachYielding } from '../../lib/async/yielding';
import { isoDay } from '../../lib/dates';
import { toAnkiText, type AnkiNote } from '../../lib/exporting/anki';
import { toSrtCue } from '../../lib/exporting/srt';
import { groupBy } from '../../lib/lists/groupBy';
import { isTimed } from '../../lib/media/time';
import type { VocabularyFilter } from '../../lib/review/scope';
import { firstCharacters } from '../../lib/text/characters';
import type { Learner } from '../learner';

export interface Exported {
  /** The words or phrases in the file. */
  count: number;
  leftOut: number;
}

const SENSES_ON_A_CARD = 3;
/** File systems allow 255 bytes, and a character may take four. */
const LONGEST_FILE_NAME = 60;

function headwordOf({ entry, lemma }: SourcedWord): string {
  return entry?.headword ?? lemma;
}

/** Anki merges notes whose first field is the same, so namesakes are told apart: 方 (かた), いる (要る). */
function toNote(word: SourcedWord, hasNamesake: boolean): AnkiNote {
  const { lemma, reading, entry, card, source } = word;
  const headword = headwordOf(word);
  const hint = [lemma, reading].find(form => form !== headword);
  const senses = entry?.senses.slice(0, SENSES_ON_A_CARD) ?? [];
  return {
    word: hasNamesake && hint ? `${headword} (${hint})` : headword,
    reading,
    glosses: senses.map(sense => sense.glosses.join('; ')).join('\n'),
    sentence: source?.content ?? '',
    tags: source ? [card.status, source.textTitle] : [card.status],
  };
}

/** Null when the learner cancels. */
export async function exportForAnki(
  { database, dictionary, device }: Learner,
  filter: VocabularyFilter,
): Promise<Exported | null> {
  const words = await database.read(db =>
    readWholeVocabulary(db, dictionary, filter),
  );
  const notes = [...groupBy(words, headwordOf).values()].flatMap(alike =>
    alike.map(word => toNote(word, alike.length > 1)),
  );
  const saved = await device.documents.save({
    name: `surayomi-words-${isoDay(device.now())}.txt`,
    mimeType: 'text/plain',
    content: toAnkiText(notes),
  });
  return saved ? { count: notes.length, leftOut: 0 } : null;
}

/** Phrases without timings are left out. Null when the learner cancels. */
export async function exportAsSrt(
  { database, device }: Learner,
  text: { id: string; title: string },
): Promise<Exported | null> {
  const phrases = await database.read(db => readPhrases(db, text.id));
  const cues: string[] = [];
  await forEachYielding(phrases.filter(isTimed), phrase =>
    cues.push(toSrtCue(phrase, cues.length + 1)),
  );
  const name = text.title.replace(/^\.|[\\/:*?"<>|%#]/g, '_');
  const saved = await device.documents.save({
    name: `${firstCharacters(name, LONGEST_FILE_NAME)}.srt`,
    mimeType: 'application/x-subrip',
    content: cues.join(''),
  });
  return saved
    ? { count: cues.length, leftOut: phrases.length - cues.length }
    : null;
}
