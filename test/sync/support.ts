/** Ways in which a connection fails, and small rows to send over it. */
import { randomUUID } from 'node:crypto';

import type { Status } from '@surayomi/contract';

import { ApiError } from '../../apps/mobile/src/api/apiError';
import { vocabId } from '../../apps/mobile/src/lib/ids';
import { newCard } from '../../apps/mobile/src/lib/review/card';
import { row } from '../../dev/seed/rows';
import type { Phone } from './phone';

export const YEARS = 365 * 24 * 3_600_000;

export const online = { isOnline: () => true, subscribe: () => () => {} };

export const unreachable = () => Promise.reject(new ApiError('unreachable'));

/** The server stores the push, and the phone never hears so. */
export function lostReply(phone: Phone): Phone['meddling'] {
  return { push: rows => phone.api.push(rows).then(unreachable) };
}

/** Something happens once, between the phone's pull and its push arriving. */
export function beforePush(
  phone: Phone,
  event: () => Promise<void>,
): Phone['meddling'] {
  let happened: Promise<void> | undefined;
  return {
    push: rows => (happened ??= event()).then(() => phone.api.push(rows)),
  };
}

export function note(rowId: string, bodyHtml: string, title = 'メモ') {
  return row('notes', { title, bodyHtml, folder: null, textId: null }, rowId);
}

export function word(lemma: string, status: Status, intervalDays = 0) {
  const name = { lemma, reading: '' };
  const source = { firstTextId: null, firstPhraseId: null, knownAt: null };
  return row(
    'vocab',
    { ...name, ...newCard, ...source, status, intervalDays },
    vocabId(name),
  );
}

export function wording(textId: string, content: string) {
  const phrase = {
    id: randomUUID(),
    lead: '',
    content,
    startMs: null,
    endMs: null,
    ruby: [],
  };
  return row('phrases', { phrases: [phrase] }, textId);
}

export function details(
  textId: string,
  title: string,
  authorId: string | null = null,
) {
  const createdAt = '2024-01-01T00:00:00.000Z';
  return row(
    'texts',
    {
      title,
      authorId,
      sourceType: 'paste',
      mediaKind: null,
      tags: [],
      createdAt,
    },
    textId,
  );
}

export function textDeletion(textId: string) {
  return [row('texts', null, textId), row('phrases', null, textId)];
}
