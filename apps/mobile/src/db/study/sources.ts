/** Finds the phrase that each word comes from. */
import type { Word } from '@surayomi/japanese';
import { sql, type SQL } from 'drizzle-orm';

import { wordName } from '../../lib/ids';
import type { Db } from '../orm';
import type { PhraseRef } from '../words/vocab';
import { isAnyWordOf } from '../words/wordKeys';

export interface WordSource extends PhraseRef {
  textTitle: string;
  content: string;
  startMs: number | null;
  endMs: number | null;
}

type SourceRow = [
  lemma: string,
  reading: string,
  textId: string,
  phraseId: string,
  textTitle: string,
  content: string,
  startMs: number | null,
  endMs: number | null,
];

/** An edit may have taken the word out of the phrase where it was marked. */
const markedPlace = sql`(
  select marked.key from phrases as marked
  where marked.id = first_phrase_id and marked.text_id = first_text_id
    and (marked.staleness > 0 or exists (select 1 from tokens where word_key = words.key and phrase_key = marked.key)))`;

function firstPlace(textId: string | undefined): SQL {
  // The lower bound skips a common word's tokens in all the texts before this one.
  return textId === undefined
    ? sql`(select min(phrase_key) from tokens where word_key = words.key)`
    : sql`coalesce((
        select phrase_key from tokens cross join phrases as place on place.key = phrase_key
        where word_key = words.key and place.text_id = ${textId}
          and phrase_key >= (select min(+key) from phrases where text_id = ${textId})
        order by phrase_key limit 1), ${firstPlace(undefined)})`;
}

/** A word's source is where it was marked, or else its first place in the preferred text or in the library. */
export async function withSources<T extends Word>(
  db: Db,
  list: readonly T[],
  preferredTextId?: string,
): Promise<(T & { source?: WordSource })[]> {
  const rows = await db.values<SourceRow>(sql`
    select lemma, reading, texts.id, phrases.id, title, content, start_ms, end_ms from words
    cross join phrases on phrases.key = coalesce(${markedPlace}, ${firstPlace(preferredTextId)})
    cross join texts on texts.id = phrases.text_id
    where ${isAnyWordOf(list)}`);
  const sources = new Map(
    rows.map(
      ([
        lemma,
        reading,
        textId,
        phraseId,
        textTitle,
        content,
        startMs,
        endMs,
      ]) => [
        wordName({ lemma, reading }),
        { textId, phraseId, textTitle, content, startMs, endMs },
      ],
    ),
  );
  return list.map(word => ({ ...word, source: sources.get(wordName(word)) }));
}
