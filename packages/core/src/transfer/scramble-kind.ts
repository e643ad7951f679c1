import { CORNER_SLOTS, EDGE_SLOTS, FACES, STICKER_PLACES, permutationOf } from '../cube';

/**
 * `full`: a whole 3×3 scramble. `special`: a 3×3 scramble for blindfolded, fewest moves or a drill.
 * `other`: another puzzle's. `unclear`: none, or too little to tell.
 */
export type ScrambleKind = 'full' | 'special' | 'other' | 'unclear';

const FULL_LENGTH = /^(?:[UDLRFB][2']? ){15,34}[UDLRFB][2']? ?$/;
const FEWEST_MOVES_PADDING = "R' U' F";
/** Megaminx, clock, Square-1, octahedra and relays, in that order. */
const NOT_A_CUBE = /\+\+|--|[A-Z]\d[+-]|[ud]=|\(-?\d, ?-?\d\)|\b(?:BL|BR)\b|^\d\) /;
const CUBE_MOVE = /^\d?[UDLRFBudlrfbMES]w?2?'?$/;
const ROTATION = /^[xyz]2?'?$/;
/** A 4×4 scramble has about 45 moves, and a 3×3 one at most 30. */
const BIG_CUBE_MOVES = 33;
/** Fewer moves than this could be from any puzzle. */
const TELLING_MOVES = 7;

const usesFace = (scramble: string, face: string): number => +scramble.includes(face);

function isFull(scramble: string): boolean {
  if (!FULL_LENGTH.test(scramble) || !scramble.includes('2')) return false;
  // Sliding puzzles are written with U, D, L and R, and 2×2s with R, U and F.
  const faces = usesFace(scramble, 'D') + usesFace(scramble, 'L') + usesFace(scramble, 'B');
  return faces >= 2 && (scramble.includes('F') || scramble.includes('B'));
}

function kindOfTidy(scramble: string): ScrambleKind {
  const isPadded =
    scramble.startsWith(FEWEST_MOVES_PADDING) && scramble.endsWith(FEWEST_MOVES_PADDING);
  return isPadded ? 'special' : 'full';
}

export function scrambleKind(scramble: string): ScrambleKind {
  // Nearly every scramble takes this path.
  if (isFull(scramble)) return kindOfTidy(scramble);
  if (NOT_A_CUBE.test(scramble)) return 'other';
  const moves = scramble
    .replace(/[’′]/g, "'")
    .replace(/2'/g, '2')
    .split(/\s+/)
    .filter((move) => move !== '' && !ROTATION.test(move));
  if (moves.length < TELLING_MOVES || !moves.every((move) => CUBE_MOVE.test(move)))
    return 'unclear';
  const tidy = moves.join(' ');
  if (isFull(tidy)) return kindOfTidy(tidy);
  if (/^[ULRBulrb' ]+$/.test(tidy) && /[Bulrb]/.test(tidy)) return 'other'; // Skewb or Pyraminx.
  if (/[wudlrfbMES]/.test(tidy)) return moves.length >= BIG_CUBE_MOVES ? 'other' : 'special';
  const faces = FACES.filter((face) => tidy.includes(face)).join('');
  if (faces === 'URF') return moves.length <= 14 ? 'other' : 'unclear'; // 2×2.
  return faces.length <= 2 && tidy.includes('2') ? 'special' : 'unclear';
}

const CROSSES = FACES.map((face) =>
  EDGE_SLOTS.filter((slot) => slot.some((index) => STICKER_PLACES[index].face === face)).flat(),
);
const WHOLE_SETS = [...CROSSES, CORNER_SLOTS.flat()];

/**
 * Whether a `full` scramble leaves a cross solved, or every corner. A trainer's scrambles do, and
 * one real scramble in 30,000.
 */
export function leavesPartSolved(scramble: string): boolean {
  const sources = permutationOf(scramble.replace(/[xyz]2?'?/g, ''));
  return WHOLE_SETS.some((stickers) => stickers.every((index) => sources[index] === index));
}
