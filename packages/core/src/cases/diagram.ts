import { STICKER_PLACES, type Vector } from '../cube';
import { inTopLayer, pieceJourneys, type CaseSet } from './patterns';

/** Within a square of side 1, from its top left. */
export interface Point {
  x: number;
  y: number;
}

export interface DiagramShapes {
  /** Outlines of the plastic behind the stickers. */
  body: Point[][];
  tiles: { sticker: string; corners: Point[] }[];
  arrows: { from: Point; to: Point }[];
}

type Projection = (position: Vector) => Point;

const HALF_CUBE = 1.5;
const HALF_STICKER = 0.44;
const FLAP_DEPTH = 0.42;

/** The square of this half-width that lies on the cube's surface round a sticker's middle. */
function squareOn(index: number, half: number): Vector[] {
  const { position, normal } = STICKER_PLACES[index];
  const [first, second] = [0, 1, 2].filter((axis) => normal[axis] === 0);
  const at = (a: number, b: number): Vector => {
    const along = (axis: number): number =>
      position[axis] + normal[axis] / 2 + (axis === first ? a : axis === second ? b : 0);
    return [along(0), along(1), along(2)];
  };
  return [at(-half, -half), at(half, -half), at(half, half), at(-half, half)];
}

/** From above, with the top layer's sides folded out as narrow flaps. */
function fromAbove(index: number): Projection {
  const { normal } = STICKER_PLACES[index];
  const span = 2 * (HALF_CUBE + FLAP_DEPTH + 0.08);
  return ([x, y, z]) => {
    const out = (HALF_CUBE - y) * FLAP_DEPTH;
    return { x: 0.5 + (x + normal[0] * out) / span, y: 0.5 + (z + normal[2] * out) / span };
  };
}

/** From above the front-right slot. */
const fromCorner: Projection = ([x, y, z]) => ({
  x: 0.5 + (x - z) * 0.148,
  y: 0.5 + (x + z) * 0.074 - y * 0.172,
});

const topSquareMiddle = (square: number): Point => fromAbove(square)(squareOn(square, 0)[0]);

/**
 * Lays out a case's picture. A PLL's arrows come from `pattern`, which a drill leaves out, since
 * they would do the recognising.
 */
export function diagramShapes(set: CaseSet, stickers: string, pattern?: string): DiagramShapes {
  const isF2l = set === 'F2L';
  const shown = STICKER_PLACES.flatMap(({ face }, index) =>
    (isF2l ? 'UFR'.includes(face) : inTopLayer(index)) ? [index] : [],
  );
  const outline = (index: number, half: number): Point[] =>
    squareOn(index, half).map(isF2l ? fromCorner : fromAbove(index));
  const journeys = set === 'PLL' && pattern !== undefined ? pieceJourneys(pattern) : [];
  return {
    body: shown.map((index) => outline(index, 0.5)),
    tiles: [
      ...shown.map((index) => ({
        sticker: stickers[index],
        corners: outline(index, HALF_STICKER),
      })),
      ...(isF2l ? hiddenEdgeTiles(stickers) : []),
    ],
    arrows: journeys.map(({ from, to }) => ({
      from: topSquareMiddle(from),
      to: topSquareMiddle(to),
    })),
  };
}

/** A pair's piece at the back or left has a sticker out of sight, which is shown as a raised flap. */
function hiddenEdgeTiles(stickers: string): DiagramShapes['tiles'] {
  return STICKER_PLACES.flatMap(({ face, normal }, index) => {
    if (!'LB'.includes(face) || !inTopLayer(index) || stickers[index] === '.') return [];
    const corners = squareOn(index, HALF_STICKER).map(([x, y, z]) => {
      const out = (HALF_CUBE - y) * FLAP_DEPTH + 0.05;
      return fromCorner([x + normal[0] * out, HALF_CUBE, z + normal[2] * out]);
    });
    return [{ sticker: stickers[index], corners }];
  });
}

/** Blanks the top layer's corners, for the first look of two-look OLL. */
export function edgesOnly(stickers: string): string {
  const isTopCorner = (index: number): boolean =>
    inTopLayer(index) && !STICKER_PLACES[index].position.includes(0);
  return Array.from(stickers, (sticker, index) => (isTopCorner(index) ? '.' : sticker)).join('');
}
