/** The bundled dictionary, read from entries.db. */
import { toHiragana } from '@surayomi/japanese';
import type { SqlConnection } from '../../device/sql';
import type { DictEntry, Dictionary } from './dictionary';
import { entryFromRow, kanjiFromRow } from './rows';
import { search } from './search';
import { japaneseTerm } from './terms';

/** For each form, the entries that have it in either kana or any width, the commonest first. */
async function withForms(
  connection: SqlConnection,
  forms: readonly string[],
): Promise<DictEntry[][]> {
  const rows = await connection.query(
    `select entries.*, form.key from json_each(?) as form
     cross join japanese(form.value) cross join entries on entries.id = japanese.rowid
     order by entries.id`,
    [JSON.stringify(forms.map(form => `"${japaneseTerm(form)}"`))],
  );
  const found = forms.map((): DictEntry[] => []);
  for (const row of rows) {
    found[Number(row[row.length - 1])].push(entryFromRow(row));
  }
  return found;
}

export function openDictionary(connection: SqlConnection): Dictionary {
  return {
    async version() {
      const [[version]] = await connection.query('select version from about');
      return String(version);
    },

    async entries(words) {
      const found = await withForms(
        connection,
        words.map(word => word.lemma),
      );
      return words.map(({ lemma, reading }, i) =>
        found[i].find(
          entry =>
            entry.lemma === lemma && entry.reading === toHiragana(reading),
        ),
      );
    },

    async kanji(chars) {
      const rows = await connection.query(
        'select * from kanji where char in (select value from json_each(?))',
        [JSON.stringify(chars)],
      );
      const found = new Map(
        rows.map(kanjiFromRow).map(kanji => [kanji.char, kanji]),
      );
      return chars.map(char => found.get(char));
    },

    search: (query, limit) => search(connection, query, limit),

    withForms: forms => withForms(connection, forms),

    async ranked(from, to) {
      const rows = await connection.query(
        'select * from entries where rank between ? and ? order by rank',
        [from, to],
      );
      return rows.map(entryFromRow);
    },
  };
}
