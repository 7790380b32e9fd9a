/** Names the weights that add up to how likely a key is, whatever its neighbours. */
import type { Register, Run } from '@surayomi/japanese/internals';
import { isUsuallyKana, wordId } from '../entry';
import type { Key } from './keys';

const TELLING_TAGS = new Set([
  'arch',
  'obs',
  'rare',
  'abbr',
  'col',
  'sl',
  'id',
  'proverb',
  'on-mim',
  'hist',
  'Buddh',
  'ksb',
]);

/** 0, 1, 2–3, 4–7 and so on. */
const band = (count: number): number => 32 - Math.clz32(Math.max(0, count));

/**
 * Uses to take off the counts. Training takes off the use that it is looking at, or it would
 * learn that a word never met before cannot be right.
 */
export interface Unseen {
  entry: number;
  spelling: number;
}
const allSeen: Unseen = { entry: 0, spelling: 0 };

export function keyFeatures(
  { entry, spelling, script, wordClass, surprise, doubt }: Key,
  unseen = allSeen,
): string[] {
  const { written, reading, source } = spelling;
  const look = `${script} ${source}${isUsuallyKana(entry) ? ' uk' : ''}`;
  const uses = band(entry.count - unseen.entry);
  const spelt = band(spelling.count - unseen.spelling);
  const length = Math.min(written.length, 7);
  const features = [
    `uses ${uses} ${look}`,
    `spelt ${spelt} ${script}`,
    `share ${uses - spelt} ${Math.min(spelt, 2)} ${source}`,
    `marks ${look} ${entry.common} ${spelling.common} ${spelling.oddness} ${spelt > 0}`,
    `main ${source} ${written === entry.lemma} ${reading === entry.reading} ${spelt > 0}`,
    `length ${length} ${script} ${spelt > 0}`,
    `class ${wordClass} ${length} ${script} ${uses > 0}`,
    `rare ${script} ${Math.min(length, 3)} ${spelt > 0} ${written === entry.lemma} ${entry.nameRank !== undefined}`,
    `senses ${band(entry.senses.length)} ${uses > 0}`,
  ];
  for (const tag of entry.senses[0].tags) {
    if (TELLING_TAGS.has(tag)) {
      features.push(`tag ${tag}`);
    }
  }
  if (entry.senses[0].pos.includes('exp')) {
    features.push(`phrase ${length} ${script} ${Math.min(uses, 3)}`);
  }
  if (entry.nameRank !== undefined) {
    features.push(`name ${band(entry.nameRank)} ${script}`);
  }
  if (surprise !== 'none') {
    features.push(`surprise ${surprise} ${wordClass === 'name'} ${spelt > 0}`);
  }
  if (doubt > 0 && spelt === 0 && !spelling.common) {
    features.push(`doubt ${doubt}`);
  }
  features.push(`word ${entry.id} ${wordId(written, reading)}`);
  return features;
}

/** What a register adds to `keyFeatures`. */
export function registerFeatures(
  register: Register,
  { entry, spelling, script, wordClass }: Key,
  unseen = allSeen,
): string[] {
  const { written, reading, source } = spelling;
  const spelt = band(spelling.count - unseen.spelling);
  if (register === 'formal' && script !== 'hiragana') {
    return [
      `formal ${wordClass} ${script} ${spelt > 0}`,
      `formal ${wordId(written, reading)}`,
    ];
  }
  if (register === 'kana' && script === 'hiragana') {
    const look = `${source} ${isUsuallyKana(entry)}`;
    return [
      `kana share ${band(entry.count - unseen.entry) - spelt} ${spelt > 0} ${look}`,
      `kana length ${Math.min(written.length, 7)} ${look}`,
      `kana main ${reading === entry.reading} ${spelling.common} ${look}`,
    ];
  }
  return [];
}

export function runFeatures({ name }: Run): string[] {
  return [`run ${name}`];
}
