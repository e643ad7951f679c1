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
  arrows: { from: Point; to: Point; piece: 'corner' | 'edge' }[];
}

type Projection = (position: Vector) => Point;

const HALF_CUBE = 1.5;
const HALF_STICKER = 0.44;
const FLAP_DEPTH = 0.42;
const FLAP_GAP = 0.12;
const SPAN_FROM_ABOVE = 4.2;
const CORNER_ARROW_REACH = 1.22;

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

/** Where a point of the top layer lies, seen from above, once its side is folded out as a flap. */
function foldedOut(index: number, [x, y, z]: Vector): [x: number, z: number] {
  const { normal } = STICKER_PLACES[index];
  const out = (HALF_CUBE - y) * FLAP_DEPTH + (normal[1] === 0 ? FLAP_GAP : 0);
  return [x + normal[0] * out, z + normal[2] * out];
}

const fromAbove =
  (index: number): Projection =>
  (position) => {
    const [x, z] = foldedOut(index, position);
    return { x: 0.5 + x / SPAN_FROM_ABOVE, y: 0.5 + z / SPAN_FROM_ABOVE };
  };

/** From above the front-right slot. */
const fromCorner: Projection = ([x, y, z]) => ({
  x: 0.5 + (x - z) * 0.148,
  y: 0.5 + (x + z) * 0.074 - y * 0.172,
});

/** Corners' arrows run a little outside their middles, so that they clear the edges' arrows. */
function arrowEnd(square: number): Point {
  const [x, , z] = STICKER_PLACES[square].position;
  const reach = (x * z === 0 ? 1 : CORNER_ARROW_REACH) / SPAN_FROM_ABOVE;
  return { x: 0.5 + x * reach, y: 0.5 + z * reach };
}

/** A sticker at the back or left is out of sight from the corner, so it is folded up level. */
const foldedUp =
  (index: number): Projection =>
  (position) => {
    const [x, z] = foldedOut(index, position);
    return fromCorner([x, HALF_CUBE, z]);
  };

/** The stickers that a picture shows, each with the way to draw it. */
function projectionsOf(set: CaseSet, stickers: string): [number, Projection][] {
  return STICKER_PLACES.flatMap(({ face }, index): [number, Projection][] => {
    if (set !== 'F2L') return inTopLayer(index) ? [[index, fromAbove(index)]] : [];
    if ('UFR'.includes(face)) return [[index, fromCorner]];
    return inTopLayer(index) && stickers[index] !== '.' ? [[index, foldedUp(index)]] : [];
  });
}

/**
 * Lays out a case's picture. A PLL's arrows come from `pattern`, which a drill leaves out, since
 * they would do the recognising.
 */
export function diagramShapes(set: CaseSet, stickers: string, pattern?: string): DiagramShapes {
  const shown = projectionsOf(set, stickers);
  const journeys = set === 'PLL' && pattern !== undefined ? pieceJourneys(pattern) : [];
  return {
    body: shown.map(([index, project]) => squareOn(index, 0.5).map(project)),
    tiles: shown.map(([index, project]) => ({
      sticker: stickers[index],
      corners: squareOn(index, HALF_STICKER).map(project),
    })),
    arrows: journeys.map(({ from, to }) => ({
      from: arrowEnd(from),
      to: arrowEnd(to),
      piece: from % 2 === 0 ? 'corner' : 'edge',
    })),
  };
}

/** Blanks the top layer's corners, for the first look of two-look OLL. */
export function edgesOnly(stickers: string): string {
  const isTopCorner = (index: number): boolean =>
    inTopLayer(index) && !STICKER_PLACES[index].position.includes(0);
  return Array.from(stickers, (sticker, index) => (isTopCorner(index) ? '.' : sticker)).join('');
}
