import {
  CORNER_SLOTS,
  EDGE_SLOTS,
  FACES,
  namedByCentres,
  permute,
  pieceShowing,
  stickersAt,
  type Permutation,
} from '../cube';
import { photoOf } from './colour-model';

/** For each number of clockwise quarter turns of a face's picture, where each square comes from. */
export const QUARTER_TURNS: readonly (readonly number[])[] = [
  [0, 1, 2, 3, 4, 5, 6, 7, 8],
  [6, 3, 0, 7, 4, 1, 8, 5, 2],
  [8, 7, 6, 5, 4, 3, 2, 1, 0],
  [2, 5, 8, 1, 4, 7, 0, 3, 6],
];

const SLOTS = [...CORNER_SLOTS, ...EDGE_SLOTS];
/** The slots that can be judged once each face, and those before it, have been turned. */
const SLOTS_FINISHED_BY = FACES.map((_, face) =>
  SLOTS.filter((slot) => Math.max(...slot.map(photoOf)) === face),
);

/** Turns the picture of each face by itself, which no move of a real cube does. */
export function faceTurning(turns: readonly number[]): Permutation {
  return turns.flatMap((quarters, face) => QUARTER_TURNS[quarters].map((at) => face * 9 + at));
}

/** A bit for each of the 20 pieces, or 0 for stickers that no piece has. */
function pieceBit(stickers: string): number {
  const piece = pieceShowing(stickers);
  return piece ? 1 << (piece.home + (stickers.length === 2 ? CORNER_SLOTS.length : 0)) : 0;
}

/** The slots that hold a piece which no cube has, or which is in another slot too. */
export function brokenSlots(stickers: string): (readonly number[])[] {
  const facelets = namedByCentres(stickers);
  const bits = SLOTS.map((slot) => pieceBit(stickersAt(facelets, slot)));
  return SLOTS.filter(
    (_, at) => bits[at] === 0 || bits.indexOf(bits[at]) !== bits.lastIndexOf(bits[at]),
  );
}

export interface Turning {
  /** Clockwise quarter turns for each face. */
  turns: number[];
  stickers: string;
}

/** The turns of a face that give different pictures: one for a plain face, and at most four. */
function distinctTurns(squares: string): { quarters: number; squares: string }[] {
  const pictures = QUARTER_TURNS.map((sources) => stickersAt(squares, sources));
  return pictures.flatMap((picture, quarters) =>
    pictures.indexOf(picture) === quarters ? { quarters, squares: picture } : [],
  );
}

/**
 * Of the 4,096 ways to have held the six faces, those that leave the fewest pieces missing, if that
 * is no more than `mostMissing`. Those that turn the fewest faces come first.
 */
export function bestTurnings(stickers: string, mostMissing = 0): Turning[] {
  const facelets = namedByCentres(stickers);
  const choices = FACES.map((_, face) => distinctTurns(facelets.slice(face * 9, face * 9 + 9)));
  let found: number[][] = [];
  let fewest = mostMissing;
  const extend = (turns: number[], soFar: string, seen: number, missing: number): void => {
    if (missing > fewest) return;
    if (turns.length === FACES.length) {
      if (missing < fewest) found = [];
      fewest = missing;
      found.push(turns);
      return;
    }
    for (const { quarters, squares } of choices[turns.length]) {
      const next = soFar + squares;
      let [nowSeen, nowMissing] = [seen, missing];
      for (const slot of SLOTS_FINISHED_BY[turns.length]) {
        const bit = pieceBit(stickersAt(next, slot));
        if ((bit & ~nowSeen) === 0) nowMissing++;
        nowSeen |= bit;
      }
      extend([...turns, quarters], next, nowSeen, nowMissing);
    }
  };
  extend([], '', 0, 0);
  const facesTurned = (turns: number[]): number => turns.filter(Boolean).length;
  return found
    .sort((a, b) => facesTurned(a) - facesTurned(b))
    .map((turns) => ({ turns, stickers: permute(stickers, faceTurning(turns)) }));
}
