/** Requests and replies of the AI assistant and AI chat. */
import { z } from 'zod';

import { boundedText, id } from './fields';
import { limits } from './limits';
import { chatCorrection } from './payloads';

function someText(maxLength: number): z.ZodString {
  return boundedText(1, maxLength).regex(/\S/, 'Expected more than spaces');
}

export const explainRequest = z.object({
  sentence: someText(limits.snippetLength),
});
export type ExplainRequest = z.infer<typeof explainRequest>;

const sentencePart = z.object({
  text: z.string().min(1),
  reading: z.string(),
  meaning: z.string(),
});
export type SentencePart = z.infer<typeof sentencePart>;

export const explainReply = z.object({
  /** In order; together they spell the sentence. */
  parts: z.array(sentencePart).min(1),
  grammarPoints: z.array(
    z.object({ pattern: z.string(), explanation: z.string() }),
  ),
  translation: z.string().min(1),
});
export type ExplainReply = z.infer<typeof explainReply>;

export const chatRequest = z.object({
  threadId: id,
  message: someText(limits.chatMessageLength),
});
export type ChatRequest = z.infer<typeof chatRequest>;

export const chatReply = z.object({
  reply: boundedText(1, limits.chatReplyLength),
  corrections: z.array(chatCorrection),
});
export type ChatReply = z.infer<typeof chatReply>;
