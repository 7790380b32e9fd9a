/** Turns a sentence into what training needs: all its matches as numbered features, with the right ones marked. */
import {
  EDGE,
  endingFeatures,
  exits,
  registerOf,
  registers,
  type Register,
  noEnding,
  quirks,
  runs,
  type Ending,
} from '@surayomi/japanese/internals';
import { Numbering } from '../dictionary/collections';
import {
  keyFeatures,
  registerFeatures,
  runFeatures,
  type Unseen,
} from '../dictionary/lexicon/features';
import type { Key } from '../dictionary/lexicon/keys';
import { exitSide, headOf, runSide, tailOf } from '../dictionary/lexicon/tags';
import type { Candidate, Proposer } from './candidates';
import type { Sentence } from './corpus';
import { faultOf } from './faults';
import type { Use } from './uses';

/** What matches with the same key, ending and circumstances share. */
export interface Profile {
  features: number[];
  headTags: number[];
  tailTags: number[];
}

/** Its nodes are in order of start. The first and last are the edges of the sentence. */
export interface Lattice {
  profiles: Profile[];
  starts: Int16Array;
  ends: Int16Array;
  right: Uint8Array;
}

/** Marks the matches that lie on a path with the least fault. */
function markRight(
  sentence: Sentence,
  candidates: Candidate[],
  proposer: Proposer,
): number[] {
  const { length } = sentence.text;
  const faults = candidates.map(match => faultOf(sentence, match, proposer));
  const [upTo, onFrom] = [0, length].map(edge =>
    new Float64Array(length + 1).fill(Infinity).fill(0, edge, edge + 1),
  );
  candidates.forEach(
    ({ start, end }, i) =>
      (upTo[end] = Math.min(upTo[end], upTo[start] + faults[i])),
  );
  for (let i = candidates.length - 1; i >= 0; i--) {
    const { start, end } = candidates[i];
    onFrom[start] = Math.min(onFrom[start], onFrom[end] + faults[i]);
  }
  return candidates.map(({ start, end }, i) =>
    Number(upTo[start] + faults[i] + onFrom[end] === upTo[length]),
  );
}

export class LatticeMaker {
  readonly features = new Numbering<string>();
  readonly headTags = new Numbering<string>();
  readonly tailTags = new Numbering<string>();
  private readonly profiles = new Map<Ending, Map<number, Profile>>();

  constructor(private readonly proposer: Proposer) {}

  /** `uses` are the sentence's own share of the counts. `hidden` words are treated as if the dictionary lacked them. */
  make(
    sentence: Sentence,
    uses: Use[],
    hidden?: (key: Key) => boolean,
  ): Lattice {
    const { text } = sentence;
    const candidates = this.proposer
      .reachable(text)
      .filter(({ word }) => !(word && hidden?.(word)));
    const counted = new Set<unknown>(
      uses.flatMap(({ key }) => [key.entry, key.spelling]),
    );
    const register = registerOf(text);
    const edge = { key: EDGE, ending: noEnding, quirk: 0, word: undefined };
    const nodes = [
      { ...edge, start: -1, end: 0 },
      ...candidates,
      { ...edge, start: text.length, end: text.length + 1 },
    ];
    return {
      profiles: nodes.map(node =>
        this.profileOf(node, register, {
          entry: Number(counted.has(node.word?.entry)),
          spelling: Number(counted.has(node.word?.spelling)),
        }),
      ),
      starts: new Int16Array(nodes.map(node => node.start)),
      ends: new Int16Array(nodes.map(node => node.end)),
      right: new Uint8Array([
        1,
        ...markRight(sentence, candidates, this.proposer),
        1,
      ]),
    };
  }

  private profileOf(
    match: Candidate,
    register: Register,
    unseen: Unseen,
  ): Profile {
    const known = this.profiles.get(match.ending) ?? new Map<number, Profile>();
    const id =
      (match.key * quirks.length + match.quirk) * 16 +
      registers.indexOf(register) * 4 +
      unseen.entry * 2 +
      unseen.spelling;
    let profile = known.get(id);
    if (!profile) {
      profile = this.describe(match, register, unseen);
      this.profiles.set(match.ending, known.set(id, profile));
    }
    return profile;
  }

  private describe(
    { word, key, ending, quirk }: Candidate,
    register: Register,
    unseen: Unseen,
  ): Profile {
    const features = [
      ...(word ? keyFeatures(word, unseen) : runFeatures(runs[key])),
      ...(word ? registerFeatures(register, word, unseen) : []),
      ...(word?.state ? endingFeatures(word.state, ending.forms) : []),
      ...(quirk ? [`quirk ${quirks[quirk]}`] : []),
    ];
    const head = word ? headOf(word) : runSide(runs[key]);
    const tail =
      ending.exit >= 0
        ? exitSide(exits[ending.exit])
        : word
          ? tailOf(word)
          : head;
    return {
      features: features.map(feature => this.features.of(feature)),
      headTags: head.split(' ').map(tag => this.headTags.of(tag)),
      tailTags: tail.split(' ').map(tag => this.tailTags.of(tag)),
    };
  }
}
