/** Cuts a phrase into the units between which a line may break. */
import { rubyParts } from './rubySpans';
import type { ShownToken } from './shownToken';

/** A token's surface from `from` up to `to`: all of it, unless it is long. */
export interface Piece {
  token: ShownToken;
  from: number;
  to: number;
}

/** Pieces that stay on one line. An empty unit is a line break. */
export type LineUnit = Piece[];

const mayNotStartLine =
  /^[、。，．,.！？!?‼⁉：；:;・…‥」』）)］\]｝}〉》】〕〟’”｣｡､ー〜～々ゝゞっゃゅょぁぃぅぇぉッャュョァィゥェォｧ-ｰﾞﾟ%％ ]/;
const mayNotEndLine = /[「『（(［[｛{〈《【〔〝‘“｢]$/;
const latinWordOrSign =
  /[A-Za-zÀ-ɏ']{1,14}|[^](?:\p{M}|\p{Emoji_Modifier}|\u200d[^])*/gu;

/** A word is cut only where this much is left on both sides, so most words stay whole. */
const SHORTEST_PIECE = 3;
/** Keeps a row of ……… from running off the page. */
const MOST_PIECES = 5;

/** Kanji stay with their reading, and everything else comes apart. */
function atoms(token: ShownToken): string[] {
  return rubyParts(token).flatMap(
    part =>
      (part.reading === undefined && part.text.match(latinWordOrSign)) ||
      part.text,
  );
}

function pieces(token: ShownToken): Piece[] {
  const { length } = token.surface;
  const isSigns = token.kind === 'punctuation';
  const shortest = isSigns ? 1 : SHORTEST_PIECE;
  const cut: Piece[] = [];
  let from = 0;
  let to = 0;
  for (const atom of length < 2 * shortest ? [] : atoms(token)) {
    to += atom.length;
    const mayBreak = isSigns || !mayNotStartLine.test(token.surface.slice(to));
    if (mayBreak && to - from >= shortest && length - to >= shortest) {
      cut.push({ token, from, to });
      from = to;
    }
  }
  return [...cut, { token, from, to: length }];
}

export function pieceText({ token, from, to }: Piece): string {
  return token.surface.slice(from, to);
}

function clings(unit: LineUnit, next: Piece): boolean {
  const last = unit.at(-1);
  if (!last || unit.length >= MOST_PIECES) {
    return false;
  }
  return (
    mayNotEndLine.test(pieceText(last)) || mayNotStartLine.test(pieceText(next))
  );
}

export function lineUnits(tokens: readonly ShownToken[]): LineUnit[] {
  const units: LineUnit[] = [];
  for (const piece of tokens.flatMap(pieces)) {
    const unit = units.at(-1);
    if (pieceText(piece) === '\n') {
      units.push([]);
    } else if (unit && clings(unit, piece)) {
      unit.push(piece);
    } else {
      units.push([piece]);
    }
  }
  return units;
}

export function isSameUnit(a: LineUnit, b: LineUnit): boolean {
  return (
    a.length === b.length &&
    a.every(
      ({ token, from }, at) => token === b[at].token && from === b[at].from,
    )
  );
}
