import type { Slot } from '../../cube/held-cube';
import type { Action } from './sequences';
import { capitalised, placeName } from '../wording';
import { pieceName, type ColourNames } from './wording';

/** What to do for one piece, from one hold. */
export interface Task {
  /** The case, in the steps' pickers, that teaches it. */
  caseId: string;
  title: string;
  why: string;
  actions: Action[];
  /** What the cube will look like afterwards. */
  outcome: string;
  /** The facelets to watch. */
  focus: readonly number[];
  /** Where the one piece that it is about starts. */
  piece?: Slot;
  /** Moves a piece out of the way without solving one, so it waits until there is nothing else. */
  detour?: boolean;
}

/** Every task that a step offers with the cube held just as it is. */
export type TaskFinder = (cube: string, names: ColourNames) => Task[];

/** The start of a task about one piece: its name, and where to find it. */
export function aboutPiece(
  cube: string,
  slot: Slot,
  names: ColourNames,
  why: string,
): Pick<Task, 'title' | 'why' | 'focus' | 'piece'> {
  return {
    title: capitalised(pieceName(cube, slot, names)),
    why: `It is ${placeName(slot)}. ${why}`,
    focus: slot,
    piece: slot,
  };
}
