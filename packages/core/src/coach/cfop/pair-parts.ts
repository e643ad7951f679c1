import { caseOnCube } from '../../cases';
import { STICKER_PLACES, formatMoves, parseMoves } from '../../cube';
import { BOTTOM_EDGES, areSolved, centreOf, turned } from '../../cube/held-cube';
import { stickersAlong } from '../../playback';
import { PAIR_SLOTS, SPINS, coloursOf, isFilled, piecesOf, slotWithColours } from './slots';

/** A pair's moves as a person thinks of them. Any part but the insert may be empty. */
export interface PairParts {
  rotation: string;
  pairUp: string;
  insert: string;
  /** Whether the pieces are joined before the insert, or its own first turn joins them. */
  joined: boolean;
}

/** For a cube that is blank but for one pair: whether each side colour shows on just one face. */
function showsJoinedPair(marked: string, colours: string): boolean {
  const faceAt = (index: number): string => STICKER_PLACES[index].face;
  return [...colours].every(
    (colour) => faceAt(marked.indexOf(colour)) === faceAt(marked.lastIndexOf(colour)),
  );
}

/** Whether only one of the four basic inserts is left to do. */
export function isReadyToInsert(cube: string, colours: string): boolean {
  const { spins } = slotWithColours(cube, colours);
  return (
    areSolved(cube, BOTTOM_EDGES) &&
    caseOnCube(turned(cube, SPINS[spins]), 'F2L')?.algCase.group === 'Basic inserts'
  );
}

/**
 * Splits where a basic insert begins. The few algorithms that never come to one are split where
 * the pieces join for good.
 */
export function pairParts(cube: string, colours: string, notation: string): PairParts {
  const moves = parseMoves(notation);
  const start = moves[0].layer === 'y' ? 1 : 0;
  const filled = PAIR_SLOTS.filter((slot) => isFilled(cube, slot)).map((slot) =>
    coloursOf(cube, slot),
  );
  const ready = stickersAlong(cube, moves).findIndex(
    (state, made) =>
      made >= start &&
      // A wide turn tips the centres, and until it is undone there are no slots to judge.
      centreOf(state, 'D') === centreOf(cube, 'D') &&
      isReadyToInsert(state, colours) &&
      filled.every((done) => isFilled(state, slotWithColours(state, done))),
  );
  const [corner, edge] = piecesOf(cube, slotWithColours(cube, colours));
  const marked = Array.from(cube, (sticker, index) =>
    corner.includes(index) || edge.includes(index) ? sticker : '.',
  ).join('');
  const joined = stickersAlong(marked, moves).map((state) => showsJoinedPair(state, colours));
  const joinedFrom = Math.max(start, joined.lastIndexOf(false) + 1);
  const split = ready >= 0 ? ready : joinedFrom < moves.length ? joinedFrom : start;
  return {
    rotation: formatMoves(moves.slice(0, start)),
    pairUp: formatMoves(moves.slice(start, split)),
    insert: formatMoves(moves.slice(split)),
    joined: joined[split],
  };
}
