import { edgeMeter } from './edges';
import { gridFit, showsFace, stickerPoint, type Grid } from './grid-fit';
import { GUIDE_SHARE, type Picture } from './picture';

interface Candidate {
  grid: Grid;
  score: number;
}

// Lengths are in stickers.
const REACH = { shift: 0.75, smallest: 0.68, largest: 1.27, tilt: 0.35 };
const SHIFTS = [-0.4, -0.2, 0, 0.2, 0.4];
const SCALES = [0.76, 0.88, 1, 1.12];
/** Where the picture has no seams to go by, the grid stays on the guide. */
const PULL_TO_GUIDE = 0.1;
const CLIMBS = 3;
const OUTER_SQUARES = [0, 1, 2, 3, 5, 6, 7, 8];
const ADJUSTED = ['tilt', 'x', 'y', 'pitch'] as const;

const bestFirst = (one: Candidate, other: Candidate): number => other.score - one.score;

/** Finds a face that is over half a sticker off the guide, a little too far or near, or tilted. */
export function findGrid(picture: Picture): Grid & { isFace: boolean } {
  const edges = edgeMeter(picture);
  const middle = picture.size / 2;
  const pitch = (picture.size * GUIDE_SHARE) / 3;
  const steps: Grid = { x: pitch / 16, y: pitch / 16, pitch: pitch / 25, tilt: 0.07 };
  const scored = (grid: Grid): Candidate => {
    const shift = Math.max(Math.abs(grid.x - middle), Math.abs(grid.y - middle)) / pitch;
    const scale = grid.pitch / pitch;
    const allowed =
      shift <= REACH.shift &&
      scale >= REACH.smallest &&
      scale <= REACH.largest &&
      Math.abs(grid.tilt) <= REACH.tilt;
    const strain = shift ** 2 + (2 * (scale - 1)) ** 2 + grid.tilt ** 2;
    return { grid, score: allowed ? gridFit(grid, edges) - PULL_TO_GUIDE * strain : -Infinity };
  };
  const nudged = (from: Candidate, key: keyof Grid): Candidate => {
    for (const way of [-1, 1]) {
      const next = scored({ ...from.grid, [key]: from.grid[key] + way * steps[key] });
      if (next.score > from.score) return next;
    }
    return from;
  };
  const climb = (from: Candidate): Candidate => {
    const next = ADJUSTED.reduce(nudged, from);
    return next === from ? from : climb(next);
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
  const [found] = coarse.sort(bestFirst).slice(0, CLIMBS).map(climb).sort(bestFirst);
  // A grid that is one row off the face still lies on most of its lines, and no climb leads back.
  const neighbours = OUTER_SQUARES.map((square) =>
    scored({ ...found.grid, ...stickerPoint(found.grid, square) }),
  ).filter(({ score }) => score > -Infinity);
  const [{ grid }] = [found, ...neighbours.map(climb)].sort(bestFirst);
  return { ...grid, isFace: showsFace(grid, edges) };
}
