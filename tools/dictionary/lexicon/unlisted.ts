/** Derives spellings that texts use for everyday words but the dictionary does not list. */
import { semiVoiced, voiced } from '@surayomi/japanese/internals';
import { unmarked, type Entry, type Spelling } from '../entry';
import type { KanjiReadings } from './kanjiReadings';

/** Books for children write only the kanji that they know: 学こう, べん強. One kana would be taken for a particle: 映が. */
function partlyKana(
  { lemma, reading, count }: Entry,
  kanji: KanjiReadings,
): string[] {
  const sounds =
    (count >= 5 && lemma.length > 1 && kanji.sounds(lemma, reading)) || [];
  return sounds.flatMap((sound, i) =>
    sound.length > 1 ? lemma.slice(0, i) + sound + lemma.slice(i + 1) : [],
  );
}

/** Older books start the okurigana one kana sooner: 働らく, 憚かる. */
function longerOkurigana({ lemma, reading }: Entry): string[] {
  const [, kanji, okurigana] =
    /^([一-鿿])([ぁ-ん]*[いうくぐすじつぶむる])$/.exec(lemma) ?? [];
  return kanji && reading.length > lemma.length
    ? [kanji + reading.slice(-okurigana.length - 1)]
    : [];
}

/** Or one kana later: 照す. */
function shorterOkurigana({ lemma }: Entry): string[] {
  return /^[一-鿿][ぁ-ん]す$/.test(lemma) ? [`${lemma[0]}す`] : [];
}

/** Compound nouns often go without their okurigana: 気遣, 飛地. */
function droppedOkurigana({ lemma, senses }: Entry): string[] {
  const isCompound =
    senses[0].pos.includes('n') &&
    /^([一-鿿][いきぎしちびみりえけげせねべめれ]?){2}$/.test(lemma);
  return isCompound ? [lemma.replace(/[ぁ-ん]/g, '')] : [];
}

/** The name of an old province is joined to 国 by a の that is not written: 越前国. */
function provinceSpellings({ lemma, senses, spellings }: Entry): Spelling[] {
  const isProvince =
    /^[一-鿿]{2}$/.test(lemma) &&
    !lemma.endsWith('州') &&
    senses.some(({ glosses }) => glosses[0].includes('(former province'));
  return spellings
    .filter(({ written }) => isProvince && written === lemma)
    .map(spelling => ({
      ...spelling,
      written: `${lemma}国`,
      reading: `${spelling.reading}のくに`,
    }));
}

/** In kana, a counter shows the sound that its number gives it: 10ぷん, 3ぼん. */
function countedSounds({ id, reading, senses }: Entry): string[] {
  // EDICT does not mark minutes as a counter.
  const counts =
    id === '分 ふん' || senses.some(({ pos }) => pos.includes('ctr'));
  const changes = /^[はひふへほ]./.test(reading) && counts;
  return changes ? [voiced(reading), semiVoiced(reading)] : [];
}

/** A noun's reading may be voiced in a compound: 保険会社. Training tries them all, and its counts keep those that it meets. */
export function voicedSpellings({
  lemma,
  reading,
  common,
  senses,
  spellings,
}: Entry): Spelling[] {
  const sound = voiced(reading);
  const isNew =
    common &&
    senses[0].pos[0] === 'n' &&
    /^[一-鿿].+/.test(lemma) &&
    !spellings.some(listed => listed.reading === sound);
  return isNew
    ? [{ written: lemma, reading: sound, source: 'listed', ...unmarked }]
    : [];
}

export function unlistedSpellings(
  entry: Entry,
  kanji: KanjiReadings,
): Spelling[] {
  if (!(entry.common || entry.count > 0) || entry.nameRank !== undefined) {
    return provinceSpellings(entry);
  }
  return [
    ...[
      ...partlyKana(entry, kanji),
      ...longerOkurigana(entry),
      ...shorterOkurigana(entry),
      ...droppedOkurigana(entry),
    ].map((written): Spelling => ({
      written,
      reading: entry.reading,
      source: 'partly',
      ...unmarked,
    })),
    ...countedSounds(entry).map((sound): Spelling => ({
      written: sound,
      reading: sound,
      source: 'reading',
      ...unmarked,
    })),
    ...provinceSpellings(entry),
  ].filter(
    ({ written }) =>
      !entry.spellings.some(listed => listed.written === written),
  );
}
