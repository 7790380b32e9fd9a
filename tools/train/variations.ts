/** Rewrites some sentences in ways that the corpora lack: in kana, partly in kana, and about people with Japanese names. */
import { groupBy } from '../dictionary/collections';
import { nameKindOf, type Entry } from '../dictionary/entry';
import type { Key } from '../dictionary/lexicon/keys';
import type { GoldWord, Sentence } from './corpus';
import { isPoliteSetPhrase } from './faults';
import type { Use } from './uses';

/** Text to put in, and the entry that it spells. */
type Part = [text: string, entry: Entry];
/** Says what to write in place of a use's key, if anything. `turn` counts the sentences varied this way. */
type Variation = (key: Key, turn: number, place: number) => Part[] | undefined;

function replace(
  sentence: Sentence,
  { start, key }: Use,
  parts: Part[],
): Sentence {
  const { text, words } = sentence;
  const end = start + key.text.length;
  const inserted = parts.map(([part]) => part).join('');
  const shift = inserted.length - key.text.length;
  const lastEnd = words.findLast(word => word.start < end)?.end ?? end;
  let at = start;
  const fresh = parts.map(([part, entry], i): GoldWord => {
    at += part.length;
    return {
      start: at - part.length,
      end: i < parts.length - 1 ? at : lastEnd + shift,
      lemma: entry.lemma,
      lemmaReading: entry.reading,
      entry,
    };
  });
  const later = words
    .filter(word => word.start >= end)
    .map(word => ({
      ...word,
      start: word.start + shift,
      end: word.end + shift,
    }));
  return {
    ...sentence,
    text: text.slice(0, start) + inserted + text.slice(end),
    words: [...words.filter(word => word.start < start), ...fresh, ...later],
  };
}

const titles = [
  'さん さん',
  '君 くん',
  'くん くん',
  'さん さん',
  'ちゃん ちゃん',
  '様 さま',
  '先生 せんせい',
  '氏 し',
];

function naming(keys: Key[]): Variation {
  const names = keys.filter(
    ({ entry, spelling }) =>
      /surname|given/.test(nameKindOf(entry) ?? '') &&
      spelling.source === 'listed' &&
      (entry.nameRank ?? Infinity) < 6000,
  );
  // Of a name's readings, the one met most, or else the least surprising.
  const people = [...groupBy(names, key => key.text).values()].map(
    readings =>
      readings.sort(
        (a, b) =>
          b.spelling.count - a.spelling.count ||
          a.surprise.localeCompare(b.surprise),
      )[0],
  );
  const titleKeys = titles.map(
    title =>
      keys
        .filter(({ text, reading }) => `${text} ${reading}` === title)
        .sort((a, b) => b.spelling.count - a.spelling.count)[0],
  );
  return ({ entry }, turn) => {
    if (entry.id !== '彼 かれ' && entry.id !== '彼女 かのじょ') {
      return undefined;
    }
    // Past the end of the titles, the name stands alone.
    const title: Key | undefined = titleKeys[turn % (titles.length + 3)];
    return [people[(turn * 7) % people.length], ...(title ? [title] : [])].map(
      key => [key.text, key.entry],
    );
  };
}

/** Common exclamations and polite set phrases as sentences by themselves, as subtitles have them. */
export function setPhrases(keys: Key[]): Sentence[] {
  return keys.flatMap((key): Sentence[] => {
    const { wordClass, spelling, state, entry } = key;
    const isExclamation =
      wordClass === 'interjection' &&
      spelling.common &&
      !state &&
      key.text.length > 3;
    if (
      !isExclamation &&
      !(isPoliteSetPhrase(key) && (spelling.common || spelling.count > 0))
    ) {
      return [];
    }
    const text = isExclamation ? key.text : `${key.text}ありません`;
    return [
      {
        text,
        teaches: 'words',
        words: [
          {
            start: 0,
            end: text.length,
            lemma: entry.lemma,
            lemmaReading: spelling.reading,
            entry,
          },
        ],
      },
    ];
  });
}

/** Gives the variations, if any, of the sentence with this number. */
export function createVariations(
  keys: Key[],
): (sentence: Sentence, uses: Use[], index: number) => Sentence[] {
  const partly = groupBy(
    keys.filter(key => key.spelling.source === 'partly' && !key.state),
    key => key.entry,
  );
  const variations: [every: number, Variation][] = [
    [5, key => [[key.reading, key.entry]]],
    [
      13,
      (key, turn, place) =>
        (turn + place) % 3 ? undefined : [[key.reading, key.entry]],
    ],
    [29, naming(keys)],
    [
      61,
      ({ entry, text }, turn) => {
        const options = text === entry.lemma ? partly.get(entry) : undefined;
        return options && [[options[turn % options.length].text, entry]];
      },
    ],
  ];
  return (sentence, uses, index) =>
    variations
      .filter(([every]) => sentence.teaches === 'words' && index % every === 0)
      .map(([every, vary]) =>
        uses.reduceRight((varied, use, place) => {
          const parts =
            varied.text.startsWith(use.key.text, use.start) &&
            vary(use.key, index / every, place);
          return parts ? replace(varied, use, parts) : varied;
        }, sentence),
      )
      .filter(varied => varied.text !== sentence.text);
}
