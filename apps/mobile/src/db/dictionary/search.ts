/** Searches the dictionary in kanji, kana, romaji or English. */
import { toHiragana as romajiToKana } from 'wanakana';
import type { SqlConnection } from '../../device/sql';
import type { BriefEntry } from './dictionary';
import { briefColumns, briefFromRow } from './rows';
import { closenesses, englishWords, japaneseTerm, meaningTerm } from './terms';

/**
 * One way to read the query. Ids run from the commonest entry, and hits are ordered by id times
 * `looseness`, so an exact hit comes first unless a looser one is far more common.
 */
interface Probe {
  index: 'japanese' | 'english';
  match: string;
  looseness: number;
}

const LONGEST_QUERY = 100;
/** Added to each id, so that being among the very commonest words does not outweigh being exact. */
const HEAD_START = 1000;

function japaneseProbes(term: string, exact: number, prefix: number): Probe[] {
  return [
    { index: 'japanese', match: `"${term}"`, looseness: exact },
    { index: 'japanese', match: `"${term}"*`, looseness: prefix },
  ];
}

const longVowels: Record<string, string> = {
  ā: 'aa',
  ī: 'ii',
  ū: 'uu',
  ē: 'ee',
  ō: 'ou',
};

function romajiProbes(query: string): Probe[] {
  const romaji = query
    .toLowerCase()
    .replace(/\s/g, '')
    .replace(/[āīūēō]/g, vowel => longVowels[vowel])
    .replace(/m(?=[bp])/g, 'n');
  const kana = japaneseTerm(romajiToKana(romaji));
  // While typing "tab" on the way to "taberu", the last letters are not kana yet.
  const [, typed, pending] = /^([ぁ-ゖー]+)([a-z]{0,2})$/.exec(kana) ?? [];
  if (!typed) {
    return [];
  }
  return pending
    ? japaneseProbes(typed, 0, 3000).slice(1)
    : japaneseProbes(typed, 1.5, 300);
}

function englishProbes(query: string): Probe[] {
  const words = englishWords(query)
    .map(word => `"${word}"`)
    .join(' ');
  const meaning = meaningTerm(query);
  const probes: Omit<Probe, 'index'>[] = [
    ...closenesses.map((mark, i) => ({
      match: `"${mark}${meaning}"`,
      looseness: [1, 2, 6][i],
    })),
    { match: words, looseness: 15 },
    { match: `${words}*`, looseness: 300 },
  ];
  return words ? probes.map(probe => ({ ...probe, index: 'english' })) : [];
}

function probesFor(query: string): Probe[] {
  const term = japaneseTerm(query);
  if (!term) {
    return [];
  }
  const asWritten = japaneseProbes(term, 1, 300);
  return /[\u3000-\uffff]/.test(term)
    ? asWritten
    : [...asWritten, ...romajiProbes(query), ...englishProbes(query)];
}

export async function search(
  connection: SqlConnection,
  query: string,
  limit: number,
): Promise<BriefEntry[]> {
  const probes = probesFor(
    query.trim().slice(0, LONGEST_QUERY).normalize('NFKC'),
  );
  if (probes.length === 0) {
    return [];
  }
  const hits = probes.map(
    ({ index, looseness }) =>
      `select * from (select rowid as id, ${looseness} as looseness from ${index}(?) order by rowid limit ?)`,
  );
  // One cell of JSON crosses from SQLite several times faster than hundreds of rows.
  const [[rows]] = await connection.query(
    `select json_group_array(json_array(${briefColumns}) order by place, id) from (
       select id, (id + ${HEAD_START}) * min(looseness) as place from (${hits.join(' union all ')})
       group by id order by place, id limit ?
     ) join entries using (id)`,
    [...probes.flatMap(({ match }) => [match, limit]), limit],
  );
  return JSON.parse(String(rows)).map(briefFromRow);
}
