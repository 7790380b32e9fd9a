/** Phrases as they are shown: with their tokens, and each word's status. */
import type { Status } from '@surayomi/contract';
import type { FormName, TokenKind } from '@surayomi/japanese';
import { and, between, eq, sql, type SQL } from 'drizzle-orm';

import { fillGaps, type ShownToken } from '../../lib/reading/shownToken';
import type { Db } from '../orm';
import { phrases } from '../schema/library';

export interface ShownPhrase extends Pick<
  typeof phrases.$inferSelect,
  'id' | 'textId' | 'index' | 'lead' | 'content' | 'startMs' | 'endMs'
> {
  /** They tile the content. A phrase not yet analysed is one run of punctuation. */
  tokens: ShownToken[];
}

type TokenRow = [
  offset: number,
  length: number,
  reading: string,
  lemma: string,
  lemmaReading: string,
  kind: TokenKind,
  counted: number,
  forms: string,
  status: Status,
];

const tokenRows = sql<string>`(
  select json_group_array(json_array(char_offset, length, tokens.reading, lemma, words.reading, kind, counted, forms, status) order by char_offset)
  from tokens join words on words.key = word_key where phrase_key = phrases.key)`;

function toTokens(content: string, rows: TokenRow[]): ShownToken[] {
  return fillGaps(
    content,
    rows.map(
      ([
        offset,
        length,
        reading,
        lemma,
        lemmaReading,
        kind,
        counted,
        forms,
        status,
      ]) => ({
        offset,
        surface: content.slice(offset, offset + length),
        reading,
        lemma,
        lemmaReading,
        kind,
        counted: counted === 1,
        forms: forms === '' ? [] : (forms.split(',') as FormName[]),
        status,
      }),
    ),
  );
}

export async function readShownPhrases(
  db: Db,
  where: SQL | undefined,
): Promise<ShownPhrase[]> {
  const { id, textId, index, lead, content, startMs, endMs } = phrases;
  const rows = await db
    .select({
      id,
      textId,
      index,
      lead,
      content,
      startMs,
      endMs,
      tokens: tokenRows,
    })
    .from(phrases)
    .where(where)
    .orderBy(index);
  return rows.map(row => ({
    ...row,
    tokens: toTokens(row.content, JSON.parse(row.tokens)),
  }));
}

/** The phrases from index `first` to `last`, inclusive. */
export function readPhraseRange(
  db: Db,
  textId: string,
  first: number,
  last: number,
): Promise<ShownPhrase[]> {
  return readShownPhrases(
    db,
    and(eq(phrases.textId, textId), between(phrases.index, first, last)),
  );
}
