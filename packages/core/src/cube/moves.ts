import { FACES, STICKER_PLACES, centreIndex, type Axis, type Vector } from './geometry';
import { parseMoves, type Layer, type Move } from './notation';

export interface LayerShape {
  axis: Axis;
  /** The coordinates along the axis of the pieces that turn. */
  slices: readonly number[];
  /** 1 when the move is clockwise as seen from the axis's positive end. */
  sense: 1 | -1;
}

export const LAYER_SHAPES: Record<Layer, LayerShape> = {
  R: { axis: 0, slices: [1], sense: 1 },
  L: { axis: 0, slices: [-1], sense: -1 },
  U: { axis: 1, slices: [1], sense: 1 },
  D: { axis: 1, slices: [-1], sense: -1 },
  F: { axis: 2, slices: [1], sense: 1 },
  B: { axis: 2, slices: [-1], sense: -1 },
  r: { axis: 0, slices: [0, 1], sense: 1 },
  l: { axis: 0, slices: [-1, 0], sense: -1 },
  u: { axis: 1, slices: [0, 1], sense: 1 },
  d: { axis: 1, slices: [-1, 0], sense: -1 },
  f: { axis: 2, slices: [0, 1], sense: 1 },
  b: { axis: 2, slices: [-1, 0], sense: -1 },
  M: { axis: 0, slices: [0], sense: -1 },
  E: { axis: 1, slices: [0], sense: -1 },
  S: { axis: 2, slices: [0], sense: 1 },
  x: { axis: 0, slices: [-1, 0, 1], sense: 1 },
  y: { axis: 1, slices: [-1, 0, 1], sense: 1 },
  z: { axis: 2, slices: [-1, 0, 1], sense: 1 },
};

/** Entry `i` is the facelet whose sticker ends up at `i`. */
export type Permutation = readonly number[];

const UNMOVED: Permutation = STICKER_PLACES.map((_, index) => index);
const placeKey = (position: Vector, normal: Vector): string => `${position}|${normal}`;
const permutations = new Map<string, Permutation>();

function quarterTurned([x, y, z]: Vector, axis: Axis): Vector {
  if (axis === 0) return [x, z, -y];
  return axis === 1 ? [-z, y, x] : [y, -x, z];
}

function buildPermutation({ layer, turns }: Move): Permutation {
  const { axis, slices, sense } = LAYER_SHAPES[layer];
  const keys = STICKER_PLACES.map(({ position, normal }) => placeKey(position, normal));
  const sources = [...UNMOVED];
  STICKER_PLACES.forEach(({ position, normal }, from) => {
    if (!slices.includes(position[axis])) return;
    for (let left = (turns * sense + 4) % 4; left > 0; left--) {
      position = quarterTurned(position, axis);
      normal = quarterTurned(normal, axis);
    }
    sources[keys.indexOf(placeKey(position, normal))] = from;
  });
  return sources;
}

export function permutationOfMove(move: Move): Permutation {
  const key = move.layer + move.turns;
  const permutation = permutations.get(key) ?? buildPermutation(move);
  permutations.set(key, permutation);
  return permutation;
}

/** One table for a whole sequence, for code that applies the same moves many times. */
export function permutationOf(moves: string | readonly Move[]): Permutation {
  return (typeof moves === 'string' ? parseMoves(moves) : moves).reduce<Permutation>(
    (soFar, move) => permutationOfMove(move).map((from) => soFar[from]),
    UNMOVED,
  );
}

export function permute(facelets: string, permutation: Permutation): string {
  let result = '';
  for (let index = 0; index < 54; index++) result += facelets[permutation[index]];
  return result;
}

/** Moves all 54 characters, centres too, whatever they stand for. */
export function applyMoves(facelets: string, moves: string | readonly Move[]): string {
  if (facelets.length !== 54)
    throw new RangeError(`A cube has 54 stickers, not ${facelets.length}.`);
  return permute(facelets, permutationOf(moves));
}

/** Renames each sticker after the face whose centre now has its colour. */
export function namedByCentres(stickers: string): string {
  const faceOf = new Map(FACES.map((face) => [stickers[centreIndex(face)], face]));
  return Array.from(stickers, (sticker) => faceOf.get(sticker) ?? sticker).join('');
}

/** The 24 ways to hold a cube, as the rotations that reach them. */
export const ORIENTATIONS: readonly string[] = ['', 'z2', 'x', "x'", 'z', "z'"].flatMap((tilt) =>
  ['', 'y', "y'", 'y2'].map((spin) => `${tilt} ${spin}`.trim()),
);
