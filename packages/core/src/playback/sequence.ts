import { parseMoves, type Move } from '../cube';

/** Part of a sequence, under the name that a learner knows it by. */
export interface MoveGroup {
  name?: string;
  moves: string;
}

export type Sequence = string | readonly MoveGroup[];

/** Where the cube is seen from. `top` shows U, F and R; `left` U, F and L; `bottom` D, F and R. */
export type Viewpoint = 'top' | 'left' | 'bottom' | 'back' | 'above' | 'front';

function groupsOf(sequence: Sequence): readonly MoveGroup[] {
  return typeof sequence === 'string' ? [{ moves: sequence }] : sequence;
}

export function movesOf(sequence: Sequence): Move[] {
  return groupsOf(sequence).flatMap(({ moves }) => parseMoves(moves));
}

export interface ListedMove {
  move: Move;
  /** Its place in the whole sequence. */
  position: number;
  groupName: string | undefined;
  /** Its place among the `groupSize` moves of its group. */
  offset: number;
  groupSize: number;
}

/** The moves group by group, leaving out any group that has none. */
export function listMoves(sequence: Sequence): ListedMove[][] {
  let position = 0;
  return groupsOf(sequence)
    .map(({ name, moves }) =>
      parseMoves(moves).map((move, offset, { length }) => ({
        move,
        position: position++,
        groupName: name,
        offset,
        groupSize: length,
      })),
    )
    .filter((group) => group.length > 0);
}
