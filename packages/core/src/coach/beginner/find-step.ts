import { permutationOfMove, parseMoves, permute, type Face, type Permutation } from '../../cube';
import { endingsFor, type Ending } from './half-done';
import {
  BOTTOM_CORNERS,
  BOTTOM_EDGES,
  MIDDLE_EDGES,
  TOP_CORNERS,
  TOP_EDGES,
  areSolved,
  belongsIn,
  centreBeside,
  holdsWith,
  isPetal,
  isSolvedAt,
  turnUntil,
  turned,
} from '../../cube/held-cube';
import { NAMED_SEQUENCES, type Hand } from './sequences';

export type StepNumber = 1 | 2 | 3 | 4 | 5 | 6 | 7;
export type BeginnerProgress = StepNumber | 'solved';

/** A cube put down among the Rightys or Leftys of step 7. */
export interface Pause {
  hand: Hand;
  /** Brings white to the top, and the side that was in front to the front. */
  rotation: string;
  /** Moves to go until the six sequences are complete and the first two layers are back. */
  movesLeft: number;
  /** Where the cube stands once they are back. */
  then: BeginnerProgress;
}

export type BeginnerState =
  | { kind: 'solved' }
  | { kind: 'ready'; step: StepNumber }
  | { kind: 'layer-turned'; step: StepNumber; turn: string }
  | { kind: 'half-done'; step: StepNumber; ending: Ending }
  | { kind: 'paused'; step: StepNumber; pause: Pause };

/** Six Rightys, of four moves each, leave a cube as it was. */
const ROUND_MOVES = 24;

const UPPER_TWO_LAYERS = [...TOP_EDGES, ...MIDDLE_EDGES, ...TOP_CORNERS].flat();
const roundEndings = new Map<Hand, Permutation[]>();

/** The step by the goals alone, with no allowance for a turned white layer or a pause. */
export function stepByGoals(cube: string): BeginnerProgress {
  if (!areSolved(cube, BOTTOM_EDGES)) {
    const petals = TOP_EDGES.filter((slot) => isPetal(cube, slot));
    const sentDown = BOTTOM_EDGES.filter((slot) => isSolvedAt(cube, slot));
    return petals.length + sentDown.length === 4 ? 2 : 1;
  }
  if (!areSolved(cube, BOTTOM_CORNERS)) return 3;
  if (!areSolved(cube, MIDDLE_EDGES)) return 4;
  const lineUp = turnUntil(cube, 'U', (tried) => areSolved(tried, TOP_EDGES));
  if (lineUp === undefined) return 5;
  const linedUp = turned(cube, lineUp);
  if (!TOP_CORNERS.every((slot) => belongsIn(linedUp, slot, slot))) return 6;
  return areSolved(cube, TOP_CORNERS) && lineUp === '' ? 'solved' : 7;
}

/** Entry `n` makes the last `n + 1` moves of a round. */
function endingsOf(hand: Hand): Permutation[] {
  const known = roundEndings.get(hand);
  if (known) return known;
  const backwards = parseMoves(NAMED_SEQUENCES[hand]).map(permutationOfMove).reverse();
  const endings = [backwards[0]];
  for (let count = 1; count < ROUND_MOVES - 1; count++) {
    endings.push(endings[count - 1].map((from) => backwards[count % 4][from]));
  }
  roundEndings.set(hand, endings);
  return endings;
}

function findPause(cube: string, white: string): Pause | undefined {
  const holds = holdsWith(cube, white, 'U');
  for (const hand of ['Righty', 'Lefty'] as const) {
    for (const rotation of holds) {
      const held = turned(cube, rotation);
      const at = endingsOf(hand).findIndex((ending) =>
        UPPER_TWO_LAYERS.every((index) => held[ending[index]] === held[centreBeside(index)]),
      );
      if (at < 0) continue;
      const then = stepByGoals(turned(permute(held, endingsOf(hand)[at]), 'z2'));
      return { hand, rotation, movesLeft: at + 1, then };
    }
  }
  return undefined;
}

export function movesMade({ movesLeft }: Pause): number {
  return ROUND_MOVES - movesLeft;
}

/** Less than one Righty, on a cube with no corner waiting to be twisted: a slip, and not step 7. */
export function isStrayStart(pause: Pause): boolean {
  return movesMade(pause) < 4 && pause.then !== 7;
}

function stepLeft(progress: BeginnerProgress): StepNumber {
  return progress === 'solved' ? 7 : progress;
}

/** Several endings can fit one cube. The one that was being made leaves it furthest on. */
function findHalfDone(cube: string, white: string): BeginnerState | undefined {
  const fitting = endingsFor(cube, white)
    .map((ending) => ({ ending, reaches: stepLeft(stepByGoals(ending.after)) }))
    .sort((one, other) => other.reaches - one.reaches);
  if (fitting.length === 0) return undefined;
  const inCornerCycle = fitting.some(({ ending, reaches }) => ending.step === 6 && reaches >= 6);
  return { kind: 'half-done', step: inCornerCycle ? 6 : 5, ending: fitting[0].ending };
}

/** Where a cube stands, however it is held. `white` is the letter that stands for white. */
export function beginnerStateOf(cube: string, white: string): BeginnerState {
  const held = turned(cube, holdsWith(cube, white, 'D')[0]);
  const turn = turnUntil(held, 'D', (tried) => areSolved(tried, BOTTOM_EDGES)) ?? '';
  const progress = stepByGoals(turned(held, turn));
  const step = stepLeft(progress);
  const pause = step < 5 ? findPause(cube, white) : undefined;
  // One turn away from two layers is also how Sune begins and ends.
  const inDoubt = pause ? isStrayStart(pause) && pause.then !== 'solved' : step < 5;
  const halfDone = inDoubt ? findHalfDone(cube, white) : undefined;
  if (halfDone) return halfDone;
  if (pause)
    return { kind: 'paused', step: isStrayStart(pause) ? step : stepLeft(pause.then), pause };
  if (turn !== '') return { kind: 'layer-turned', step, turn };
  return progress === 'solved' ? { kind: 'solved' } : { kind: 'ready', step };
}

function progressOf(state: BeginnerState): BeginnerProgress {
  return state.kind === 'solved' ? 'solved' : state.step;
}

/** The step to do next. `whiteFace` is the letter in `facelets` that stands for white. */
export function findBeginnerStep(facelets: string, whiteFace: Face): BeginnerProgress {
  return progressOf(beginnerStateOf(facelets, whiteFace));
}

/** The same, for a cube given as colour letters. */
export function stepOfStickers(stickers: string): BeginnerProgress {
  return progressOf(beginnerStateOf(stickers, 'W'));
}
