import { caseOnCube, casesOfSet, type AlgCase } from '../../cases';
import {
  SOLVED_FACELETS,
  applyMoves,
  countTurns,
  formatMoves,
  invertMoves,
  netTurn,
  parseMoves,
  type Move,
} from '../../cube';
import { turned, undone } from '../../cube/held-cube';
import { mirrorMoves, withoutSpin } from '../../cube/symmetry';
import { cheapest } from './choosing';
import { SPINS, type PairSlot } from './slots';
import type { Solver } from './solver';

/** How to solve a pair where it stands. */
export interface PairMoves {
  algCase: AlgCase;
  /** Any rotation comes first. */
  moves: string;
  turns: number;
}

/** No finger reaches these without a regrip, so turning the cube is quicker. */
const AWKWARD_LAYERS = 'BbfSz';
const ROTATION_EFFORT = 100;
const FRONT_TURN_EFFORT = 0.3;

let mirrorAlgorithms: Map<AlgCase, Move[]> | undefined;

/** Each case's mirror image has an algorithm too, which solves this one with the other hand. */
function mirrorAlgorithmOf(algCase: AlgCase): Move[] {
  mirrorAlgorithms ??= new Map(
    casesOfSet('F2L').flatMap(({ defaultAlg }): [AlgCase, Move[]][] => {
      const moves = withoutSpin(mirrorMoves(parseMoves(defaultAlg)), 1);
      const named = caseOnCube(applyMoves(SOLVED_FACELETS, invertMoves(moves)), 'F2L');
      return named ? [[named.algCase, [...parseMoves(undone(named.lineUps[0])), ...moves]]] : [];
    }),
  );
  return mirrorAlgorithms.get(algCase) ?? parseMoves(algCase.defaultAlg);
}

/** Makes one rotation and one top turn of all those that the moves begin with. */
function withTidyOpening(moves: readonly Move[]): Move[] {
  const length = moves.findIndex(({ layer }) => layer !== 'U' && layer !== 'y');
  const opening = moves.slice(0, length);
  return [...netTurn(opening, 'y'), ...netTurn(opening, 'U'), ...moves.slice(length)];
}

function effortOf(moves: readonly Move[]): number {
  const rotation = moves[0].layer === 'y' ? Math.abs(moves[0].turns) : 0;
  const frontTurns = moves.filter(({ layer }) => layer === 'F').length;
  return rotation * ROTATION_EFFORT + countTurns(moves) + frontTurns * FRONT_TURN_EFFORT;
}

/**
 * At the front right, the algorithm is used as it was learnt. Elsewhere it is made from that side
 * or with the other hand, and the cube is rotated only if both would be awkward.
 */
function easiestMoves(algCase: AlgCase, algorithm: string, spins: number, lineUp: string): Move[] {
  const learnt = parseMoves(algorithm);
  const isOwn = algorithm !== algCase.groupedAlg;
  // The front slots come first, so a rotation that is needed brings the slot into sight.
  const ways = [0, 3, 1, 2].flatMap((spinsLeft) => {
    const opening = parseMoves(`${SPINS[(spins - spinsLeft + 4) % 4]} ${lineUp}`);
    if (spinsLeft === 0) return [withTidyOpening([...opening, ...learnt])];
    return (isOwn ? [learnt] : [learnt, mirrorAlgorithmOf(algCase)])
      .map((moves) => withTidyOpening([...opening, ...withoutSpin(moves, spinsLeft)]))
      .filter((moves) => moves.every(({ layer }) => !AWKWARD_LAYERS.includes(layer)));
  });
  return spins === 0 ? ways[0] : cheapest(ways, effortOf);
}

const workedOut = new Map<string, PairMoves>();

/** Undefined if the slot is filled, or one of its pieces is in another slot. */
export function pairMoves(
  cube: string,
  { spins }: PairSlot,
  solver: Solver,
): PairMoves | undefined {
  const named = caseOnCube(turned(cube, SPINS[spins]), 'F2L');
  if (!named) return undefined;
  const { algCase, lineUps } = named;
  const algorithm = solver.algorithmOf(algCase);
  const key = `${spins} ${lineUps[0]} ${algorithm}`;
  let found = workedOut.get(key);
  if (!found) {
    const moves = easiestMoves(algCase, algorithm, spins, lineUps[0]);
    found = { algCase, moves: formatMoves(moves), turns: countTurns(moves) };
    workedOut.set(key, found);
  }
  return found;
}
