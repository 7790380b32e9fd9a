/** Reads the kanji of KANJIDIC2: readings, English meanings, grade and stroke count. */
import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { XMLParser } from 'fast-xml-parser';
import type { KanjiEntry } from '../../../apps/mobile/src/db/dictionary/dictionary';
import { sourcePaths } from '../paths';

interface Character {
  literal: string;
  misc: { grade?: string; stroke_count: string[] };
  reading_meaning?: {
    rmgroup: {
      reading?: { '#text': string; '@_r_type': string }[];
      meaning?: string[];
    };
  };
}

/** Four lines in five are references and other languages. Dropping them first saves seconds. */
const UNUSED_LINES =
  /^<(dic_ref|q_code|cp_value|rad_value|variant|meaning m_lang|reading r_type="(?!ja)).*\n/gm;

/** KANJIDIC lists remarks on the character itself among its meanings. They stay only where it has no other. */
function withoutRemarks(meanings: string[]): string[] {
  const proper = meanings.filter(
    meaning => !/^\(kokuji\)$|\brad(ical|\.) .*\d/i.test(meaning),
  );
  return proper.length > 0 ? proper : meanings;
}

export function readKanjidic(): KanjiEntry[] {
  const parser = new XMLParser({
    ignoreAttributes: false,
    parseTagValue: false,
    isArray: name => ['stroke_count', 'reading', 'meaning'].includes(name),
  });
  const xml = gunzipSync(readFileSync(sourcePaths.kanjidic)).toString();
  const characters: Character[] = parser.parse(
    xml.slice(xml.indexOf('<kanjidic2>')).replace(UNUSED_LINES, ''),
  ).kanjidic2.character;
  return characters.map(({ literal, misc, reading_meaning: described }) => {
    const { reading = [], meaning = [] } = described?.rmgroup ?? {};
    const readings = (type: string): string[] =>
      reading.filter(one => one['@_r_type'] === type).map(one => one['#text']);
    return {
      char: literal,
      meanings: withoutRemarks(meaning),
      onReadings: readings('ja_on'),
      kunReadings: readings('ja_kun'),
      grade: misc.grade ? Number(misc.grade) : null,
      // Any further counts are common mistakes.
      strokeCount: Number(misc.stroke_count[0]),
    };
  });
}
