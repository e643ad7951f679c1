import { USER_ALG_MAX_CHARS } from '@cube-timer/shared/limits';
import {
  NotationError,
  ORIENTATIONS,
  STICKER_PLACES,
  applyMoves,
  centreIndex,
  parseMoves,
  permutationOf,
  permute,
  type Permutation,
} from '../cube';
import { caseTitle, casesOfSet, type AlgCase } from './catalogue';
import { TOP_TURNS, inTopLayer, isHome, rotationHome } from './patterns';
import { formatGroups, groupAlgorithm } from './triggers';

/** What has to come before and after an algorithm for it to solve a case as pictured. */
interface Fit {
  before: string;
  after: string;
}

export type OwnAlgorithm = ({ ok: true; algorithm: string } & Fit) | { ok: false; reason: string };

const joined = (...parts: string[]): string => parts.filter((part) => part !== '').join(' ');

/** Simplest first: a turn of the top, then the cube spun round, then the cube tilted. */
const LEAD_INS = ORIENTATIONS.flatMap((rotation) =>
  TOP_TURNS.map((turn) => joined(turn, rotation)),
);
const UPRIGHT_LEAD_INS = LEAD_INS.filter((leadIn) => !/[xz]/.test(leadIn));

/** The cube that the moves leave after a lead-in, held as it began. */
function resultOf({ stickerPattern }: AlgCase, before: string, moves: Permutation): string {
  const result = permute(applyMoves(stickerPattern, before), moves);
  return applyMoves(result, rotationHome(result));
}

function fitOf(algCase: AlgCase, moves: Permutation, leadIns: readonly string[]): Fit | undefined {
  for (const before of leadIns) {
    const result = resultOf(algCase, before, moves);
    const turn = TOP_TURNS.find((candidate) => isHome(applyMoves(result, candidate)));
    if (turn === undefined) continue;
    const held = permute(applyMoves(algCase.stickerPattern, before), moves);
    const upright = held[centreIndex('U')] === 'U' ? '' : rotationHome(held);
    return { before, after: joined(upright, turn) };
  }
  return undefined;
}

function whyNot(algCase: AlgCase, moves: Permutation): string {
  const isF2l = algCase.set === 'F2L';
  const inSlot = (index: number): boolean =>
    STICKER_PLACES[index].position[0] === 1 && STICKER_PLACES[index].position[2] === 1;
  const alreadyDone = (index: number): boolean => !inTopLayer(index) && !(isF2l && inSlot(index));
  const harmless = UPRIGHT_LEAD_INS.filter((before) =>
    isHome(resultOf(algCase, before, moves), alreadyDone),
  );
  if (harmless.length === 0) {
    const broken = isF2l ? 'the cross or another pair' : 'the first two layers';
    return `That breaks ${broken}. Look for a missing move or prime mark.`;
  }
  const other = casesOfSet(algCase.set).find((rival) => fitOf(rival, moves, harmless));
  if (other) return `That solves ${caseTitle(other)}, not ${caseTitle(algCase)}.`;
  return {
    F2L: 'That leaves the pair unsolved, from every angle.',
    OLL: 'That does not make the top yellow, from any angle.',
    PLL: 'That leaves the last layer unsolved, from every angle.',
  }[algCase.set];
}

/**
 * Reads an algorithm as people type it and tries it on the case. One that is written for another
 * angle comes back with the turns that make it solve the case as pictured.
 */
export function checkOwnAlgorithm(algCase: AlgCase, typed: string): OwnAlgorithm {
  const tooLong = { ok: false, reason: 'That is too long to be an algorithm.' } as const;
  if (typed.length > USER_ALG_MAX_CHARS) return tooLong;
  try {
    if (parseMoves(typed).length === 0) return { ok: false, reason: 'Type the moves first.' };
  } catch (error) {
    if (error instanceof NotationError) return { ok: false, reason: error.message };
    throw error;
  }
  const moves = formatGroups(groupAlgorithm(typed));
  if (moves.length > USER_ALG_MAX_CHARS) return tooLong;
  const permutation = permutationOf(moves);
  const fit = fitOf(algCase, permutation, LEAD_INS);
  if (!fit) return { ok: false, reason: whyNot(algCase, permutation) };
  const algorithm = joined(fit.before, moves, fit.after);
  return algorithm.length > USER_ALG_MAX_CHARS ? tooLong : { ok: true, algorithm, ...fit };
}

/** The user's algorithm or else ours. Theirs may have come by import or sync, so it is checked again. */
export function algorithmFor(algCase: AlgCase, userAlg: string | null | undefined): string {
  const own = userAlg ? checkOwnAlgorithm(algCase, userAlg) : null;
  return own?.ok ? own.algorithm : algCase.groupedAlg;
}
