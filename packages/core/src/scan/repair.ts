import {
  COLOUR_NAMES,
  CORNER_SLOTS,
  EDGE_SLOTS,
  ORIENTATIONS,
  applyMoves,
  dimStickers,
  permutationOf,
  validateCube,
} from '../cube';
import { stepOfStickers } from '../coach/beginner';
import { pieceName } from '../coach/beginner/wording';
import { CENTRES } from './assignments';
import { photoOf } from './colour-model';
import { sumOf } from './shades';
import { nameAt, type PhysicalFault } from './verdict';

export interface Repair {
  /** What to do with the real cube, in order. */
  steps: string[];
  /** The cube held with the pieces in view and the rest dimmed, before and after. */
  pictures: { before: string; after: string };
  /** The repaired cube, held as it was given. */
  stickers: string;
}

/** Rings of facelets: each sticker moves on to the next in its ring. */
type Change = readonly (readonly number[])[];

const CHANGES: Record<PhysicalFault, () => Change[]> = {
  'twisted-corner': () => CORNER_SLOTS.flatMap((slot) => [[slot], [[...slot].reverse()]]),
  'flipped-edge': () => EDGE_SLOTS.map((slot) => [slot]),
  // Edges come out of a cube far more easily than corners, and either swap makes it solvable.
  'swapped-pair': () =>
    EDGE_SLOTS.flatMap((one, at) =>
      EDGE_SLOTS.slice(at + 1).flatMap((other) =>
        [other, [...other].reverse()].map((way) => one.map((from, side) => [from, way[side]])),
      ),
    ),
};
const MOST_RANKED_BY_STEP = 12;
const EASE_OUT =
  'Turn a layer that holds it half of a quarter turn. Lift the edge out gently with your thumb.';

function changed(stickers: string, change: Change): string {
  const result = Array.from(stickers);
  for (const ring of change) {
    ring.forEach((from, at) => (result[ring[(at + 1) % ring.length]] = stickers[from]));
  }
  return result.join('');
}

/** Higher for a cube with more stickers on their own face. Among equals, white pieces are left alone. */
function tidiness(stickers: string, change: Change): number {
  const home = sumOf(Array.from(stickers), (sticker, facelet) =>
    Number(sticker === stickers[CENTRES[photoOf(facelet)]]),
  );
  const touched = change.flat().map((facelet) => stickers[facelet]);
  return home + sumOf(touched, (sticker) => (sticker === 'Y' ? 0.2 : sticker === 'W' ? -0.2 : 0));
}

function progress(stickers: string): number {
  if (!validateCube(stickers).ok) return 0;
  const step = stepOfStickers(stickers);
  return step === 'solved' ? 8 : step;
}

function stepsFor(fault: PhysicalFault, stickers: string, [ring]: Change): string[] {
  const piece = (facelet: number): string => {
    const slot = [...CORNER_SLOTS, ...EDGE_SLOTS].find((one) => one.includes(facelet)) ?? [];
    return pieceName(stickers, slot, COLOUR_NAMES);
  };
  const sticker = nameAt(stickers, ring[0]);
  const side = `the side with the ${nameAt(stickers, CENTRES[photoOf(ring[1])])} centre`;
  switch (fault) {
    case 'twisted-corner':
      return [
        `Find the ${piece(ring[0])}.`,
        `Pinch it and twist it where it is, until its ${sticker} square is on ${side}.`,
        'If it is stiff, don’t force it. Take out an edge beside it first, and put that edge back the same way.',
      ];
    case 'flipped-edge':
      return [
        `Find the ${piece(ring[0])}.`,
        EASE_OUT,
        `Press it back in the other way round, and turn the layer back. Its ${sticker} square is now on ${side}.`,
      ];
    case 'swapped-pair':
      return [
        `Find the ${piece(ring[0])}.`,
        `${EASE_OUT} Turn the layer back.`,
        `Take out the ${piece(ring[1])} in the same way.`,
        `Press each into the other’s gap. The first one’s ${sticker} square goes on ${side}. The second one’s ${nameAt(stickers, ring[1])} square goes on the side with the ${nameAt(stickers, CENTRES[photoOf(ring[0])])} centre.`,
      ];
  }
}

function picturesOf(stickers: string, change: Change): Repair['pictures'] {
  const moved = change.flat();
  const inView = (hold: string): number =>
    permutationOf(hold).filter((from, to) => photoOf(to) < 3 && moved.includes(from)).length;
  const hold = ORIENTATIONS.reduce((best, one) => (inView(one) > inView(best) ? one : best));
  const drawn = (cube: string): string =>
    applyMoves(
      dimStickers(cube, (facelet) => moved.includes(facelet) || CENTRES.includes(facelet)),
      hold,
    );
  return { before: drawn(stickers), after: drawn(changed(stickers, change)) };
}

/**
 * How to mend a cube with this fault. Nothing can tell which piece was forced, and any will do, so
 * this picks the one that leaves the most of the solve done. The cube may have another fault after.
 */
export function planRepair(stickers: string, fault: PhysicalFault): Repair {
  const [best] = CHANGES[fault]()
    .map((change) => ({ change, after: changed(stickers, change) }))
    .map((option) => ({ ...option, tidiness: tidiness(option.after, option.change) }))
    .sort((one, other) => other.tidiness - one.tidiness)
    .filter(({ after }) => fault !== 'twisted-corner' || validateCube(after).reason !== fault)
    .slice(0, MOST_RANKED_BY_STEP)
    .map((option) => ({ ...option, progress: progress(option.after) }))
    .sort((one, other) => other.progress - one.progress);
  return {
    steps: stepsFor(fault, stickers, best.change),
    pictures: picturesOf(stickers, best.change),
    stickers: best.after,
  };
}
