import { USER_ALG_MAX_CHARS } from '@cube-timer/shared/limits';
import {
  NotationError,
  ORIENTATIONS,
  STICKER_PLACES,
  applyMoves,
  centreIndex,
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

/** Each doubles the readings to try. */
const MOST_DOUBTFUL_MARKS = 3;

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

/** The lead-ins after which the moves leave the earlier stages whole. */
function harmlessLeadIns(algCase: AlgCase, moves: Permutation): string[] {
  const inSlot = (index: number): boolean =>
    STICKER_PLACES[index].position[0] === 1 && STICKER_PLACES[index].position[2] === 1;
  const alreadyDone = (index: number): boolean =>
    !inTopLayer(index) && !(algCase.set === 'F2L' && inSlot(index));
  return UPRIGHT_LEAD_INS.filter((before) => isHome(resultOf(algCase, before, moves), alreadyDone));
}

/** A reading that breaks nothing is the one that was meant, so the reason is about that one. */
function whyNot(algCase: AlgCase, readings: readonly Permutation[]): string {
  const moves = readings.find((reading) => harmlessLeadIns(algCase, reading).length > 0);
  if (!moves) {
    const broken = algCase.set === 'F2L' ? 'the cross or another pair' : 'the first two layers';
    return `That breaks ${broken}. Look for a missing move or prime mark.`;
  }
  const harmless = harmlessLeadIns(algCase, moves);
  const other = casesOfSet(algCase.set).find((rival) => fitOf(rival, moves, harmless));
  if (other) return `That solves ${caseTitle(other)}, not ${caseTitle(algCase)}.`;
  return {
    F2L: 'That leaves the pair unsolved, from every angle.',
    OLL: 'That does not make the top yellow, from any angle.',
    PLL: 'That leaves the last layer unsolved, from every angle.',
  }[algCase.set];
}

/** After a bracket, `x2` means either a rotation or "twice". Rotations are tried first. */
function readingsOf(typed: string, choicesLeft = MOST_DOUBTFUL_MARKS): string[] {
  const mark = /([)\]]\s*)x2/i.exec(typed);
  if (!mark || choicesLeft === 0) return [typed];
  const head = typed.slice(0, mark.index) + mark[1];
  const tails = readingsOf(typed.slice(mark.index + mark[0].length), choicesLeft - 1);
  return ['x2', '*2'].flatMap((meaning) => tails.map((tail) => head + meaning + tail));
}

/**
 * Reads an algorithm as people type it and tries it on the case. One that is written for another
 * angle comes back with the turns that make it solve the case as pictured.
 */
export function checkOwnAlgorithm(algCase: AlgCase, typed: string): OwnAlgorithm {
  const tooLong = { ok: false, reason: 'That is too long to be an algorithm.' } as const;
  if (typed.length > USER_ALG_MAX_CHARS) return tooLong;
  let readings: string[];
  try {
    readings = readingsOf(typed).map((reading) => formatGroups(groupAlgorithm(reading)));
  } catch (error) {
    if (error instanceof NotationError) return { ok: false, reason: error.message };
    throw error;
  }
  if (readings[0] === '') return { ok: false, reason: 'Type the moves first.' };
  readings = readings.filter((moves) => moves.length <= USER_ALG_MAX_CHARS);
  if (readings.length === 0) return tooLong;
  const permutations = readings.map((moves) => permutationOf(moves));
  for (const [index, moves] of readings.entries()) {
    const fit = fitOf(algCase, permutations[index], LEAD_INS);
    if (!fit) continue;
    const algorithm = joined(fit.before, moves, fit.after);
    return algorithm.length > USER_ALG_MAX_CHARS ? tooLong : { ok: true, algorithm, ...fit };
  }
  return { ok: false, reason: whyNot(algCase, permutations) };
}

/** The user's algorithm or else ours. Theirs may have come by import or sync, so it is checked again. */
export function algorithmFor(algCase: AlgCase, userAlg: string | null | undefined): string {
  const own = userAlg ? checkOwnAlgorithm(algCase, userAlg) : null;
  return own?.ok ? own.algorithm : algCase.groupedAlg;
}
