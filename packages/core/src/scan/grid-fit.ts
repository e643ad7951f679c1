import type { EdgeMeter } from './edges';

/** Where a face lies in a picture: its middle and the spacing of its stickers, in pixels. */
export interface Grid {
  x: number;
  y: number;
  pitch: number;
  /** Clockwise, in radians. */
  tilt: number;
}

/** A box on a face, in stickers from the face's middle. */
interface Box {
  across: number;
  down: number;
  halfWidth: number;
  halfHeight: number;
}

const HALF = { sticker: 0.27, line: 0.12, crossing: 0.15 };
const WEIGHTS = { seams: 1, outline: 0.7, crossings: 0.3, stickers: -2 };
/**
 * A box with this share of edges earns half its weight. Gains level off, so that a strong outline
 * can't pass for a seam and pay for the missing seams of a grid that has slipped off the face.
 */
const HALF_SEEN = 0.2;
/** Real faces fit from about 0.9 to 1.5, and other things mostly under 0.8. */
const LEAST_FIT = 0.85;
/** A hole has at least this share of edges, and this many times as much as any sticker, and as a faint seam. */
const HOLE = { least: 0.1, timesSticker: 6, timesSeam: 2 };

const ROWS = [-1, 0, 1];

/** The boxes along the four lines that lie this far from the middle. */
function linesAt(distance: number): Box[] {
  return [-distance, distance].flatMap((line) =>
    ROWS.flatMap((row) => [
      { across: line, down: row, halfWidth: HALF.line, halfHeight: HALF.sticker },
      { across: row, down: line, halfWidth: HALF.sticker, halfHeight: HALF.line },
    ]),
  );
}

function squaresAt(places: readonly number[], half: number): Box[] {
  return places.flatMap((down) =>
    places.map((across) => ({ across, down, halfWidth: half, halfHeight: half })),
  );
}

/** Rounded pieces leave holes where seams cross, which show even when the seams don't. */
const CROSSINGS = squaresAt([-0.5, 0.5], HALF.crossing);
const ROUND_CENTRE = linesAt(0.5).filter(({ across, down }) => across * down === 0);
/** The centre is left out, because it may carry a logo. */
const STICKERS = squaresAt(ROWS, HALF.sticker).filter(({ across, down }) => across || down);

const weighted = (boxes: Box[], weight: number): (Box & { weight: number })[] =>
  boxes.map((box) => ({ ...box, weight: weight / boxes.length }));

const BOXES = [
  ...weighted(linesAt(0.5), WEIGHTS.seams),
  ...weighted(linesAt(1.5), WEIGHTS.outline),
  ...weighted(CROSSINGS, WEIGHTS.crossings),
  ...weighted(STICKERS, WEIGHTS.stickers),
];

/** The middle of one of the nine stickers, counted along the rows. */
export function stickerPoint(
  { x, y, pitch, tilt }: Grid,
  square: number,
): { x: number; y: number } {
  const across = ((square % 3) - 1) * pitch;
  const down = (Math.floor(square / 3) - 1) * pitch;
  const cos = Math.cos(tilt);
  const sin = Math.sin(tilt);
  return { x: x + across * cos - down * sin, y: y + across * sin + down * cos };
}

function edgesIn(boxes: readonly Box[], { x, y, pitch, tilt }: Grid, edges: EdgeMeter): number[] {
  const cos = pitch * Math.cos(tilt);
  const sin = pitch * Math.sin(tilt);
  return boxes.map(({ across, down, halfWidth, halfHeight }) =>
    edges(
      x + across * cos - down * sin,
      y + across * sin + down * cos,
      halfWidth * pitch,
      halfHeight * pitch,
    ),
  );
}

/** High where the stickers are flat, and the seams and the outline of the face are edges. */
export function gridFit(grid: Grid, edges: EdgeMeter): number {
  const shares = edgesIn(BOXES, grid, edges);
  let fit = 0;
  for (let at = 0; at < shares.length; at++) {
    const { weight } = BOXES[at];
    fit += weight * (weight > 0 ? shares[at] / (shares[at] + HALF_SEEN) : shares[at]);
  }
  return fit;
}

/** A plain stickerless face before a wall of its own colour shows little but its four holes. */
export function showsFace(grid: Grid, edges: EdgeMeter): boolean {
  if (gridFit(grid, edges) >= LEAST_FIT) return true;
  const faintest = Math.min(...edgesIn(CROSSINGS, grid, edges));
  const busiest = Math.max(...edgesIn(STICKERS, grid, edges));
  // A far cube fits in the centre square, with corners where the holes would be, but has an outline.
  const ring = Math.min(...edgesIn(ROUND_CENTRE, grid, edges));
  return faintest > Math.max(HOLE.least, HOLE.timesSticker * busiest, HOLE.timesSeam * ring);
}
