import { CORNER_SLOTS, EDGE_SLOTS } from '../../cube';
import { areSolved, centreBeside, slotHolding, type Slot } from '../../cube/held-cube';

export type SlotName = 'FR' | 'BR' | 'BL' | 'FL';

/** One of the four places for a pair, with the cross down. */
export interface PairSlot {
  name: SlotName;
  corner: Slot;
  edge: Slot;
  /** How many `y` rotations bring it to the front right. */
  spins: number;
  /** The side turn that raises it to the top, and the one that lowers it again. */
  raise: string;
  lower: string;
}

export const PAIR_SLOTS: readonly PairSlot[] = [
  { name: 'FR', corner: CORNER_SLOTS[4], edge: EDGE_SLOTS[8], spins: 0, raise: 'R', lower: "R'" },
  { name: 'BR', corner: CORNER_SLOTS[7], edge: EDGE_SLOTS[11], spins: 1, raise: "R'", lower: 'R' },
  { name: 'BL', corner: CORNER_SLOTS[6], edge: EDGE_SLOTS[10], spins: 2, raise: 'L', lower: "L'" },
  { name: 'FL', corner: CORNER_SLOTS[5], edge: EDGE_SLOTS[9], spins: 3, raise: "L'", lower: 'L' },
];

/** By the number of quarter turns. */
export const SPINS = ['', 'y', 'y2', "y'"] as const;

export function isFilled(cube: string, { corner, edge }: PairSlot): boolean {
  return areSolved(cube, [corner, edge]);
}

export function openSlots(cube: string): PairSlot[] {
  return PAIR_SLOTS.filter((slot) => !isFilled(cube, slot));
}

/** Where the slot's corner and edge are now. */
export function piecesOf(cube: string, { corner, edge }: PairSlot): [corner: Slot, edge: Slot] {
  return [slotHolding(cube, corner), slotHolding(cube, edge)];
}

/** The other slots in which this slot's pieces are stuck. */
export function slotsTrapping(cube: string, slot: PairSlot): PairSlot[] {
  const [corner, edge] = piecesOf(cube, slot);
  return PAIR_SLOTS.filter(
    (other) => other !== slot && (other.corner === corner || other.edge === edge),
  );
}

/** A pair's two side colours, which name it however the cube is held. */
export function coloursOf(cube: string, { edge }: PairSlot): string {
  return edge
    .map((index) => cube[centreBeside(index)])
    .sort()
    .join('');
}

export function slotWithColours(cube: string, colours: string): PairSlot {
  return PAIR_SLOTS.filter((slot) => coloursOf(cube, slot) === colours)[0];
}
