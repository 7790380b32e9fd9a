/** Groups a phrase's tokens into the pieces between which a line may break. */
import { fillGaps, type ShownToken } from './shownToken';

/** Tokens that stay on one line. An empty unit is a line break. */
export type LineUnit = ShownToken[];

const mayNotStartLine =
  /^[、。，．,.！？!?‼⁉：；:;・…‥」』）)］\]｝}〉》】〕〟’”｣｡､ー〜～々ゝゞっゃゅょぁぃぅぇぉッャュョァィゥェォ%％ ]/;
const mayNotEndLine = /[「『（(［[｛{〈《【〔〝‘“｢]$/;

/** Keeps a row of ……… from running off the page. */
const MOST_PIECES = 6;

/** What is not Japanese is taken a sign or a Latin word at a time, so that 」「 can part and a long run can wrap. */
function pieces(token: ShownToken): ShownToken[] {
  if (
    token.kind !== 'punctuation' ||
    token.reading !== '' ||
    token.surface.length === 1
  ) {
    return [token];
  }
  return [
    ...token.surface.matchAll(
      /[A-Za-zÀ-ɏ']+|[^](?:\p{M}|\p{Emoji_Modifier}|\u200d[^])*/gu,
    ),
  ].map(match => ({
    ...fillGaps(match[0], [])[0],
    offset: token.offset + match.index,
  }));
}

function clings(unit: LineUnit, next: ShownToken): boolean {
  const last = unit.at(-1);
  if (!last || unit.length >= MOST_PIECES) {
    return false;
  }
  return mayNotEndLine.test(last.surface) || mayNotStartLine.test(next.surface);
}

export function lineUnits(tokens: readonly ShownToken[]): LineUnit[] {
  const units: LineUnit[] = [];
  for (const piece of tokens.flatMap(pieces)) {
    const unit = units.at(-1);
    if (piece.surface === '\n') {
      units.push([]);
    } else if (unit && clings(unit, piece)) {
      unit.push(piece);
    } else {
      units.push([piece]);
    }
  }
  return units;
}
