import {
  CORNER_SLOTS,
  EDGE_SLOTS,
  FACES,
  ORIENTATIONS,
  centreIndex,
  formatMoves,
  invertMoves,
  parseMoves,
  permutationOf,
  permute,
  type Face,
  type Permutation,
} from '.';

// A cube here is 54 letters of any six kinds, and a sticker is judged by the centres as they stand.
// Unless a function says otherwise, the cube is held with white down.

export type Slot = readonly number[];

export const [URF, , , , DFR, DLF] = CORNER_SLOTS;
export const [UR, UF, UL, UB, , DF, , , FR, FL] = EDGE_SLOTS;
export const TOP_CORNERS = CORNER_SLOTS.slice(0, 4);
export const BOTTOM_CORNERS = CORNER_SLOTS.slice(4);
export const TOP_EDGES = EDGE_SLOTS.slice(0, 4);
export const BOTTOM_EDGES = EDGE_SLOTS.slice(4, 8);
export const MIDDLE_EDGES = EDGE_SLOTS.slice(8);
export const CENTRES = FACES.map(centreIndex);

const tables = new Map<string, Permutation>();

export function tableOf(moves: string): Permutation {
  const table = tables.get(moves) ?? permutationOf(moves);
  tables.set(moves, table);
  return table;
}

/** `applyMoves` for the few short sequences that the coach tries over and over. */
export function turned(cube: string, moves: string): string {
  return moves === '' ? cube : permute(cube, tableOf(moves));
}

export function undone(moves: string): string {
  return formatMoves(invertMoves(parseMoves(moves)));
}

/** The four ways to leave a layer, or the whole cube, with the least effort first. */
export function turnsOf(layer: 'U' | 'D' | 'y'): string[] {
  return ['', layer, `${layer}'`, `${layer}2`];
}

export function turnUntil(
  cube: string,
  layer: 'U' | 'D',
  isRight: (cube: string) => boolean,
): string | undefined {
  return turnsOf(layer).find((turn) => isRight(turned(cube, turn)));
}

export function centreOf(cube: string, face: Face): string {
  return cube[centreIndex(face)];
}

export function centreBeside(index: number): number {
  return index - (index % 9) + 4;
}

/** The four rotations that leave this colour's centre on this face, the shortest first. */
export function holdsWith(cube: string, colour: string, face: Face): string[] {
  const tilt = ORIENTATIONS.find((rotation) => centreOf(turned(cube, rotation), face) === colour);
  if (tilt === undefined) throw new RangeError('This cube has no white centre.');
  return turnsOf('y').map((spin) => `${tilt} ${spin}`.trim());
}

export function isSolvedAt(cube: string, slot: Slot): boolean {
  return slot.every((index) => cube[index] === cube[centreBeside(index)]);
}

export function areSolved(cube: string, slots: readonly Slot[]): boolean {
  return slots.every((slot) => isSolvedAt(cube, slot));
}

export function carries(cube: string, slot: Slot, colour: string): boolean {
  return slot.some((index) => cube[index] === colour);
}

/** Whether the piece in `slot` belongs in `home`, whichever way round it is. */
export function belongsIn(cube: string, slot: Slot, home: Slot): boolean {
  return home.every((index) => carries(cube, slot, cube[centreBeside(index)]));
}

/** Where the piece that belongs in `home` is now. Plain loops, since planners ask it most. */
export function slotHolding(cube: string, home: Slot): Slot {
  let colours = '';
  for (const index of home) colours += cube[centreBeside(index)];
  for (const slot of home.length === 3 ? CORNER_SLOTS : EDGE_SLOTS) {
    let matched = 0;
    while (matched < slot.length && colours.includes(cube[slot[matched]])) matched++;
    if (matched === slot.length) return slot;
  }
  throw new RangeError('A piece of this cube is missing.');
}

export function isPetal(cube: string, topEdge: Slot): boolean {
  return cube[topEdge[0]] === centreOf(cube, 'D');
}

/** Whether a top or bottom piece shows its layer's colour on the top or bottom face. */
export function facesOut(cube: string, slot: Slot): boolean {
  return cube[slot[0]] === cube[centreBeside(slot[0])];
}
