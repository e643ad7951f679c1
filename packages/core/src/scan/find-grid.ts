import { GUIDE_SHARE, type Picture } from './picture';
import { meanOf } from './shades';

/** Where a face lies in a picture: its middle and the spacing of its stickers, in pixels. */
export interface Grid {
  x: number;
  y: number;
  pitch: number;
  /** Clockwise, in radians. */
  tilt: number;
}

type BoxMean = (left: number, top: number, right: number, bottom: number) => number;

// Lengths are in stickers.
const REACH = { shift: 0.6, smallest: 0.7, largest: 1.25, tilt: 0.3 };
const SHIFTS = [-0.48, -0.32, -0.16, 0, 0.16, 0.32, 0.48];
const SCALES = [0.76, 0.88, 1, 1.12];
const FLAT_HALF_WIDTH = 0.27;
const SEAM_HALF_WIDTH = 0.12;
const FLATNESS_WEIGHT = 2;
/** Where the picture has no seams to go by, the grid stays on the guide. */
const PULL_TO_GUIDE = 0.1;
const FAINTEST_SEAM = 0.05;
const CLIMBS = 3;
/** A change between neighbouring pixels that counts as half an edge, against their brightness. */
const HALF_EDGE = { share: 0.25, level: 8 };

/** Measures how much of any box is edges, in constant time, from a summed-area table. */
function edgeMeter({ size, pixels }: Picture): BoxMean {
  const stride = size + 1;
  const sums = new Float32Array(stride * stride);
  for (let y = 0; y < size; y++) {
    const down = y + 1 < size ? size * 4 : 0;
    let row = 0;
    for (let x = 0; x < size; x++) {
      const right = x + 1 < size ? 4 : 0;
      let change = 0;
      let level = 0;
      for (let at = (y * size + x) * 4, end = at + 3; at < end; at++) {
        const value = pixels[at];
        const across = value - pixels[at + right];
        const along = value - pixels[at + down];
        change += across * across + along * along;
        level += value * value;
      }
      row += change / (change + HALF_EDGE.share ** 2 * level + HALF_EDGE.level ** 2);
      sums[(y + 1) * stride + x + 1] = sums[y * stride + x + 1] + row;
    }
  }
  const inside = (at: number): number => (at < 0 ? 0 : at > size ? size : at | 0);
  return (left, top, right, bottom) => {
    const x0 = inside(left);
    const x1 = inside(right);
    const y0 = inside(top);
    const y1 = inside(bottom);
    const area = (x1 - x0) * (y1 - y0);
    const upper = sums[y0 * stride + x1] - sums[y0 * stride + x0];
    return area > 0 ? (sums[y1 * stride + x1] - sums[y1 * stride + x0] - upper) / area : 0;
  };
}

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

/** How much of each of the twelve seams, and of the eight outer stickers, is edges. */
function edgesOn(grid: Grid, edges: BoxMean): { seams: number[]; stickers: number[] } {
  const flat = grid.pitch * FLAT_HALF_WIDTH;
  const seam = grid.pitch * SEAM_HALF_WIDTH;
  const halfX = (grid.pitch / 2) * Math.cos(grid.tilt);
  const halfY = (grid.pitch / 2) * Math.sin(grid.tilt);
  const seams: number[] = [];
  const stickers: number[] = [];
  for (let square = 0; square < 9; square++) {
    const { x, y } = stickerPoint(grid, square);
    // The centre may carry a logo.
    if (square !== 4) stickers.push(edges(x - flat, y - flat, x + flat, y + flat));
    if (square % 3 < 2) {
      seams.push(edges(x + halfX - seam, y + halfY - flat, x + halfX + seam, y + halfY + flat));
    }
    if (square < 6) {
      seams.push(edges(x - halfY - flat, y + halfX - seam, x - halfY + flat, y + halfX + seam));
    }
  }
  return { seams, stickers };
}

/** High where the stickers are flat and the seams between them are edges. */
function gridScore(grid: Grid, edges: BoxMean): number {
  const { seams, stickers } = edgesOn(grid, edges);
  return meanOf(seams) - FLATNESS_WEIGHT * meanOf(stickers);
}

/** Finds a face that is up to about half a sticker off the guide, a little too far or near, or tilted. */
export function findGrid(picture: Picture): Grid & { seamsSeen: number } {
  const edges = edgeMeter(picture);
  const middle = picture.size / 2;
  const pitch = (picture.size * GUIDE_SHARE) / 3;
  const scored = (grid: Grid): { grid: Grid; score: number } => {
    const shift = Math.max(Math.abs(grid.x - middle), Math.abs(grid.y - middle)) / pitch;
    const scale = grid.pitch / pitch;
    const allowed =
      shift <= REACH.shift &&
      scale >= REACH.smallest &&
      scale <= REACH.largest &&
      Math.abs(grid.tilt) <= REACH.tilt;
    const strain = shift ** 2 + (2 * (scale - 1)) ** 2 + grid.tilt ** 2;
    return { grid, score: allowed ? gridScore(grid, edges) - PULL_TO_GUIDE * strain : -Infinity };
  };
  const climb = (from: { grid: Grid; score: number }): { grid: Grid; score: number } => {
    const steps: Grid = { x: pitch / 16, y: pitch / 16, pitch: pitch / 25, tilt: 0.07 };
    const next = (['x', 'y', 'pitch', 'tilt'] as const)
      .flatMap((key) =>
        [-1, 1].map((way) => scored({ ...from.grid, [key]: from.grid[key] + way * steps[key] })),
      )
      .sort(bestFirst)[0];
    return next.score > from.score ? climb(next) : from;
  };
  const coarse = SCALES.flatMap((scale) =>
    SHIFTS.flatMap((across) =>
      SHIFTS.map((down) =>
        scored({
          x: middle + across * pitch,
          y: middle + down * pitch,
          pitch: pitch * scale,
          tilt: 0,
        }),
      ),
    ),
  );
  const [{ grid }] = coarse.sort(bestFirst).slice(0, CLIMBS).map(climb).sort(bestFirst);
  const { seams, stickers } = edgesOn(grid, edges);
  const faintest = meanOf(stickers) + FAINTEST_SEAM;
  return { ...grid, seamsSeen: seams.filter((seam) => seam > faintest).length };
}

function bestFirst(one: { score: number }, other: { score: number }): number {
  return other.score - one.score;
}
