/** Reads EDICT, which has one line for each spelling and reading of a word. */
import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { toHiragana } from '@surayomi/japanese';
import type { Sense } from '../../../apps/mobile/src/db/dictionary/dictionary';
import { sourcePaths } from '../paths';

export interface Line {
  written: string;
  /** As EDICT has it, which may be katakana. The same as `written` for a line in kana. */
  kana: string;
  reading: string;
  /** Marked `(P)`. */
  common: boolean;
  /** 0 for a regular spelling, 1 for a rare, old or irregular one, 2 for one listed only so that it can be found. */
  oddness: number;
  /** Unparsed, since most lines repeat another's. */
  senses: string;
}

const LINE =
  /^(\S+) (?:\[(\S+)\] )?\/((?:\((?:[rsio][Kk]|io|ateji|gikun)\) )*)(.+?)\/(\(P\)\/)?$/;

export function parseLine(text: string): Line | undefined {
  const found = LINE.exec(text);
  if (!found) {
    return undefined;
  }
  const [, written, kana = written, marks, senses, common] = found;
  const oddness = /\(s/.test(marks) ? 2 : Number(/\([rio]/.test(marks));
  return {
    written,
    kana,
    reading: toHiragana(kana),
    common: Boolean(common),
    oddness,
    senses,
  };
}

export function readEdict(): Line[] {
  const text = new TextDecoder('euc-jp').decode(
    gunzipSync(readFileSync(sourcePaths.edict)),
  );
  return text
    .split('\n')
    .slice(1)
    .flatMap(line => parseLine(line) ?? []);
}

const PART_OF_SPEECH =
  /^(n|n-\w+|v[1245][\w-]*|v[iknrstz]|vs-\w|v-unspec|adj-\w+|adv|adv-to|aux|aux-\w+|conj|cop|ctr|exp|int|num|pn|pref|prt|suf|unc)$/;

/** A gloss may open with a bracket too, as in "(not) at all", so only these count as codes. */
const usageCodes = new Set(
  `abbr arch chn col dated derog euph fam fem form hist hon hum id joc m-sl male net-sl obs on-mim poet pol proverb quote rare sens sl uk vulg yoji
  char company creat dei doc ev fict given group leg myth obj org organization person place product serv ship surname unclass work
  agric anat archeol archit art astron audvid aviat baseb biochem biol bot boxing Buddh bus cards chem chmyth Christn civeng cloth comp cryst dent
  ecol econ elec electr embryo engr ent figskt film finc fish food gardn genet geogr geol geom go golf gramm grmyth hanaf horse internet jpmyth
  kabuki law ling logic MA mahj manga math mech med met mil min mining motor music noh ornith paleo pathol pharm phil photo physics physiol
  politics print prowres psy psyanal psych rail rommyth Shinto shogi ski sports stat stockm sumo surg telec tradem tv vet vidg zool
  bra: hob: ksb: ktb: kyb: kyu: nab: osb: rkb: thb: tsb: tsug:`.split(/\s+/),
);

/** Every sense opens with its parts of speech, then perhaps its number and usage codes. */
export function parseSenses(text: string): Sense[] {
  const senses: Sense[] = [];
  for (const field of text.split('/')) {
    const opening = /^\((\S+)\) (?:\(\d+\) )?/.exec(field);
    const pos = opening?.[1].split(',') ?? [];
    if (!opening || !pos.every(code => PART_OF_SPEECH.test(code))) {
      senses.at(-1)?.glosses.push(field);
      continue;
    }
    const tags: string[] = [];
    let gloss = field.slice(opening[0].length);
    for (
      let code;
      (code = /^\((\S+)\) /.exec(gloss)) && usageCodes.has(code[1]);
    ) {
      tags.push(code[1].replace(':', ''));
      gloss = gloss.slice(code[0].length);
    }
    senses.push({ pos, tags, glosses: [gloss] });
  }
  return senses;
}

/** What the lines of one entry have in common. */
export function firstSenseOf({ senses }: Line): string {
  const second = senses.indexOf(') (2) ');
  return second < 0
    ? senses
    : senses.slice(0, senses.lastIndexOf('/', second)).replace('(1) ', '');
}
