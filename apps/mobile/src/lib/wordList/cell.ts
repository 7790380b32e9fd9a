/** Finds the words in one cell of a word list, through the markup and notes that decks put around them. */
import { isKana, toHiragana } from '@surayomi/japanese';
import { decodeHTML } from 'entities/decode';

import { hasJapanese, KANA, KANJI } from '../text/script';

/** A word as a list gives it. */
export interface Item {
  written: string;
  /** In hiragana. Any one of them may be meant. */
  readings: string[];
  /** Marked with a tilde, as in 〜さん. */
  isAffix: boolean;
}

const LETTER = KANJI + KANA;
const pattern = (source: string): RegExp => new RegExp(source, 'gu');

/** Capitals too, for CD and JR. */
const bareWord = new RegExp(`^[${LETTER}A-ZＡ-Ｚ]+$`, 'u');
/** 勉強(する), きれい[な]. In square brackets after a lone kanji it is a reading: 名[な]. */
const ENDING = '[~-]?(?:を?する|します|[なのにとだ])';
const endingNote = pattern(
  `\\(${ENDING}\\)|(?<=[${LETTER}]{2} ?)\\[${ENDING}\\](?! ?[${LETTER}])`,
);
const honorific = pattern(`(?<![${LETTER}] ?)\\[([おご])\\] ?`);
/** あう[会う], but not the hint in かける[電話を]. */
const spellingAfter = pattern(
  `^([${KANA}]+) ?\\[([${KANA}]*[${KANJI}][${LETTER}]*)(?<![をにがでとへ])\\]`,
);
/** Some decks add the accent to a reading: 食[た;k2]べる. */
const readingOrNote = pattern(
  `(?<=[${LETTER}]) ?\\[([${KANA}]+)(?:[,;/、・][^\\]]*)?\\]|\\[[^\\]]*\\]`,
);
const furiganaSpace = pattern(` (?=[${KANJI}]+\\[)`);
const separatingDot = /(?<![ァ-ヺー])・|・(?![ァ-ヺ])/g;
/** `_` stands for the space with which Anki marks where a reading starts. */
const run = pattern(`[${LETTER}\\w~・\\[\\]]+`);
const overKanji = pattern(`[${KANJI}\\d]+\\[(.*?)\\]`);
const overAll = /[^_\]]+?\[(.*?)\]/g;
const sentence = /[、 ].*[。!?]$/;

/** Far more than a word with its markup takes. */
const LONGEST_CELL = 2000;

/** Without HTML, sound tags and cloze marks. Ruby is kept in square brackets. */
export function plainCell(cell: string): string {
  return decodeHTML(
    cell
      .replace(/\[sound:[^[\]]*\]|<rp>[^<]*/gi, '')
      .replace(/\{\{c\d+::([^:{}]*)[^{}]*\}\}/g, '$1')
      .replace(/<rt\b[^<>]*>([^<]*)/gi, '[$1]')
      .replace(/<\/?(?:br|div|p|li)\b[^<>]*>/gi, ' ')
      .replace(/<[/!a-z][^<>]*>/gi, ''),
  )
    .normalize('NFKC')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Leaves only readings in brackets, and those in square ones. */
function withoutNotes(plain: string): string {
  return plain
    .replace(/[〜∼]|\.{3}|^-(?=[ぁ-ゖ])/g, '~')
    .replace(endingNote, ' ')
    .replace(/[(【《〔]/g, '[')
    .replace(/[)】》〕]/g, ']')
    .replace(honorific, '$1')
    .replace(spellingAfter, '$2[$1]')
    .replace(readingOrNote, (_, reading) => (reading ? `[${reading}]` : ' '))
    .replace(/[ ・+~-]+(?=(?:する|な)$)/, '');
}

/** A reading covers its kanji in お茶[ちゃ], and the whole word in 食べ物[たべもの], so both are tried. */
function toItem(marked: string): Item {
  const readings = [overKanji, overAll]
    .map(base => marked.replace(base, '$1').replace(/[_~]/g, ''))
    .filter(isKana)
    .map(toHiragana);
  return {
    written: marked.replace(/\[.*?\]|[_~[\]]/g, ''),
    readings: [...new Set(readings)],
    isAffix: /^~|~$/.test(marked),
  };
}

/** A cell may hold several: 早い・速い. A word in kana is its own reading. */
export function itemsIn(cell: string): Item[] {
  if (bareWord.test(cell)) {
    return [
      {
        written: cell,
        readings: isKana(cell) ? [toHiragana(cell)] : [],
        isAffix: false,
      },
    ];
  }
  const plain = plainCell(cell);
  if (
    plain.length > LONGEST_CELL ||
    sentence.test(plain.replace(/[ -~]+$/, ''))
  ) {
    return [];
  }
  const runs = withoutNotes(plain)
    .replace(furiganaSpace, '_')
    .replace(separatingDot, ' ')
    .match(run);
  const items = (runs ?? [])
    .map(toItem)
    .filter(item => hasJapanese(item.written));
  const [word, next] = items;
  const isWordThenReading =
    items.length === 2 &&
    word.readings.length === 0 &&
    isKana(next.written) &&
    !/[、,]/.test(plain.split(next.written)[0]);
  return isWordThenReading ? [{ ...word, readings: next.readings }] : items;
}
