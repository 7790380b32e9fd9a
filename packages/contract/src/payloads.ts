/**
 * What each synced table holds. Only the learner's own acts are here; tokens,
 * counts and comprehension are worked out on each device.
 */
import { z } from 'zod';

import { boundedText, id, instant } from './fields';
import { limits } from './limits';

export const statuses = ['unknown', 'learning', 'known'] as const;
export type Status = (typeof statuses)[number];

const count = z.int().nonnegative();
const word = { lemma: z.string().min(1), reading: z.string() };
const card = {
  status: z.enum(statuses),
  dueAt: instant.nullable(),
  intervalDays: count,
  ease: z.number().positive(),
};

/** The author's own reading of `length` UTF-16 units of a phrase. */
const ruby = z.object({ offset: count, length: count, reading: z.string() });

const phrase = z.object({
  id,
  /** The line breaks and indent before it, so that the text can be given back as it came. */
  lead: z.string(),
  content: z.string(),
  startMs: count.nullable(),
  endMs: count.nullable(),
  ruby: z.array(ruby),
});
export type Phrase = z.infer<typeof phrase>;

/** A mistake at `offset` of the learner's message. */
export const chatCorrection = z.object({
  offset: count,
  original: z.string().min(1),
  corrected: z.string(),
  reason: z.string(),
});
export type ChatCorrection = z.infer<typeof chatCorrection>;

/** `phrases`, `positions`, `finishes` and `trainingSettings` use their text's id as row id. */
export const payloadSchemas = {
  authors: z.object({
    name: boundedText(1, limits.authorNameLength),
    createdAt: instant,
  }),
  texts: z.object({
    title: boundedText(1, limits.titleLength),
    authorId: id.nullable(),
    sourceType: z.enum(['paste', 'txt', 'srt']),
    mediaKind: z.enum(['audio', 'video']).nullable(),
    tags: z.array(boundedText(1, limits.tagLength)).max(limits.tagsPerText),
    createdAt: instant,
  }),
  phrases: z.object({ phrases: z.array(phrase) }),
  positions: z.object({ phraseId: id, readAt: instant }),
  finishes: z.object({ finishedAt: instant }),
  /** "Not this word?": at one spot, or throughout the text when `phraseId` is null. */
  wordChoices: z.object({
    textId: id,
    phraseId: id.nullable(),
    offset: count.nullable(),
    surface: z.string().min(1),
    ...word,
  }),
  vocab: z.object({
    ...word,
    ...card,
    firstTextId: id.nullable(),
    firstPhraseId: id.nullable(),
    knownAt: instant.nullable(),
  }),
  kanji: z.object({ char: boundedText(1, 1), ...card }),
  bookmarks: z.object({
    kind: z.enum(['word', 'sentence', 'text']),
    targetId: id,
    snippet: boundedText(1, limits.snippetLength),
    word: z.object(word).nullable(),
    textId: id.nullable(),
    phraseId: id.nullable(),
    createdAt: instant,
  }),
  folders: z.object({ name: boundedText(1, limits.folderNameLength) }),
  notes: z.object({
    folder: boundedText(1, limits.folderNameLength).nullable(),
    title: boundedText(0, limits.titleLength),
    bodyHtml: boundedText(0, limits.noteHtmlLength),
    textId: id.nullable(),
  }),
  chatThreads: z.object({
    title: boundedText(1, limits.titleLength),
    createdAt: instant,
  }),
  chatMessages: z.object({
    threadId: id,
    role: z.enum(['user', 'assistant']),
    content: boundedText(1, limits.chatReplyLength),
    corrections: z.array(chatCorrection).nullable(),
    createdAt: instant,
  }),
  achievements: z.object({
    code: boundedText(1, 100),
    textIds: z.array(id),
    unlockedAt: instant,
  }),
  /** A local calendar day with reading, review or training. */
  studyDays: z.object({
    day: z.iso.date(),
    /** Minutes ahead of UTC, to tell a day lost to travel from a missed one. */
    utcOffset: z.int(),
  }),
  trainingSettings: z.object({
    start: z.int().positive(),
    end: z.int().positive(),
    repeat: z.int().positive(),
    pauseAfterPhrase: z.boolean(),
    loop: z.boolean(),
    speed: z.number().min(0.5).max(1.5),
    hideText: z.boolean(),
  }),
};

export type TableName = keyof typeof payloadSchemas;
export type Payload<T extends TableName> = z.infer<(typeof payloadSchemas)[T]>;
