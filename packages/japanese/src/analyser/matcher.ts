/** Proposes every match in a normalised phrase: words as written, words in its respellings, and runs. */
import { noEnding, type Ending } from '../conjugation/endings';
import { respellings, type Respelling } from '../text/respell';
import { kanaNamesIn } from './kanaNames';
import type { LookUp } from './lookUp';
import { quirks, type OnMatch } from './match';
import { KANA_NAME, matchRuns } from './runs';

export type Matcher = (start: number, onMatch: OnMatch) => void;

const RESPELT = quirks.indexOf('respelt');
const IN_KATAKANA = quirks.indexOf('inKatakana');
const KATAKANA_PART_2 = quirks.indexOf('katakanaPart2');

/** How firmly two characters belong together. */
const FREE = 0;
const KATAKANA_JOINT = 1;
const SOLID = 2;

/** The joint before each character. Undefined when all are free, as in most phrases. */
function jointsOf(text: string): Uint8Array | undefined {
  const stretches =
    /([ァ-ヴ][ァ-ヴー]+)|[A-Za-z]{2,}|\d{2,}|[一二三四五六七八九十百千]{3,}/g;
  let joints: Uint8Array | undefined;
  for (let found; (found = stretches.exec(text));) {
    joints ??= new Uint8Array(text.length + 1);
    joints.fill(
      found[1] ? KATAKANA_JOINT : SOLID,
      found.index + 1,
      stretches.lastIndex,
    );
  }
  return joints;
}

/** Lets a stretch of katakana be a compound (テニスクラブ), at a cost that keeps ミルファリア whole. */
function matchAroundJoints(
  lookUp: LookUp,
  text: string,
  joints: Uint8Array,
): Matcher {
  return (start, onMatch) =>
    lookUp(text, start, (end, key, ending, quirk) => {
      if (joints[start] === FREE && joints[end] === FREE) {
        onMatch(end, key, ending, quirk);
      } else if (
        joints[end] !== SOLID &&
        end - start > 1 &&
        !'ァィゥェォャュョッンー'.includes(text[end])
      ) {
        onMatch(
          end,
          key,
          ending,
          KATAKANA_PART_2 + Math.min(end - start, 4) - 2,
        );
      }
    });
}

/** What it costs to take `surface` for `respelt`. Undefined where that would add no match worth having. */
function quirkOf(
  surface: string,
  respelt: string,
  ending: Ending,
): number | undefined {
  if ((surface.length === 1 && respelt !== 'へ') || surface === respelt) {
    return undefined;
  }
  if (/\s/.test(surface)) {
    // Only a set phrase, with a word before its particle, runs on through a space.
    return /^(\S{3,}|[一-鿿].)\s\S+$/.test(surface) ? 0 : undefined;
  }
  // Nothing but stretching writes one vowel three times.
  if (/([あうえお])\1\1$/.test(surface)) {
    return 0;
  }
  if (!/^[ァ-ヴー]{2,}$/.test(surface)) {
    return RESPELT;
  }
  return endsLikeName(ending) ? undefined : IN_KATAKANA;
}

/** シンジ and エレン are people, not forms of 信じる and 得る. */
function endsLikeName({ kana, forms }: Ending): boolean {
  return (
    forms.includes('stem') || (forms.includes('casual') && kana.endsWith('ん'))
  );
}

function matchRespelt(
  lookUp: LookUp,
  text: string,
  other: Respelling,
  joints?: Uint8Array,
): Matcher {
  const places = new Int32Array(text.length + 1).fill(-1);
  other.origins.forEach((origin, place) => (places[origin] = place));
  return (start, onMatch) => {
    const from = places[start];
    if (from < 0 || joints?.[start]) {
      return;
    }
    lookUp(other.text, from, (to, key, ending) => {
      const end = other.origins[to];
      const quirk = quirkOf(
        text.slice(start, end),
        other.text.slice(from, to),
        ending,
      );
      if (quirk !== undefined && !joints?.[end]) {
        onMatch(end, key, ending, quirk);
      }
    });
  };
}

export function createMatcher(lookUp: LookUp, text: string): Matcher {
  const joints = jointsOf(text);
  const aroundJoints = joints && matchAroundJoints(lookUp, text, joints);
  const respelt = respellings(text).map(other =>
    matchRespelt(lookUp, text, other, joints),
  );
  const nameEnds = kanaNamesIn(text);
  return (start, onMatch) => {
    if (aroundJoints) {
      aroundJoints(start, onMatch);
    } else {
      lookUp(text, start, onMatch);
    }
    for (let i = 0; i < respelt.length; i++) {
      respelt[i](start, onMatch);
    }
    matchRuns(text, start, onMatch);
    if (nameEnds?.[start]) {
      onMatch(nameEnds[start], KANA_NAME, noEnding, 0);
    }
  };
}
