import Cube from 'cubejs';
import { findCase } from '../cases';
import type { CfopInstruction } from '../coach/cfop';
import type { Face } from '../cube';

// Judges a plan with `cubejs` and the library's pictures alone, sharing no code with the planner.

const FACE_LETTERS = 'URFDLB';
const TOP_TURNS = ['', 'U', 'U2', "U'"];
const SPINS = ['', 'y', 'y2', "y'"];
const STAGES = ['cross', 'f2l', 'oll', 'pll'];
const CROSS = [28, 30, 32, 34, 16, 25, 43, 52];
/** The facelets of the slot that each spin brings to the front right. */
const SLOTS = [
  [29, 26, 15, 23, 12],
  [35, 17, 51, 48, 14],
  [33, 53, 42, 50, 39],
  [27, 44, 24, 21, 41],
];
const TOP = [0, 1, 2, 3, 5, 6, 7, 8];
const TOP_EDGES = [1, 3, 5, 7];
const TOP_SIDES = [9, 18, 36, 45].flatMap((first) => [first, first + 1, first + 2]);

export const TWO_LOOK_CASES = [
  ...[45, 44, 2, 21, 22, 23, 24, 25, 26, 27].map((number) => `OLL-${number}`),
  ...['T', 'Y', 'Ua', 'Ub', 'H', 'Z'].map((letter) => `PLL-${letter}`),
];

const after = (cube: Cube, moves: string): Cube => cube.clone().move(moves.trim());

/** The facelets, each named after the face whose centre has its colour. */
function seen(cube: Cube): string {
  const facelets = cube.asString();
  const centres = [...FACE_LETTERS].map((_, face) => facelets[face * 9 + 4]);
  return [...facelets].map((colour) => FACE_LETTERS[centres.indexOf(colour)]).join('');
}

const areHome = (facelets: string, indexes: number[]): boolean =>
  indexes.every((index) => facelets[index] === FACE_LETTERS[Math.floor(index / 9)]);

/** The colours of everything that is finished, so that a rotation changes nothing. */
function finished(cube: Cube): string[] {
  const [facelets, colours] = [seen(cube), cube.asString()];
  if (!areHome(facelets, CROSS)) return [];
  const pairs = SLOTS.filter((slot) => areHome(facelets, slot));
  const top = pairs.length === 4 && areHome(facelets, TOP) ? ['top'] : [];
  return [`cross ${colours[31]}`, ...pairs.map((slot) => pairColours(colours, slot)), ...top];
}

const pairColours = (colours: string, slot: number[]): string =>
  slot
    .slice(3)
    .map((index) => colours[Math.floor(index / 9) * 9 + 4])
    .sort()
    .join('');

function headlightCount(facelets: string): number {
  return [9, 18, 36, 45].filter((first) => facelets[first] === facelets[first + 2]).length;
}

function showsCase(before: Cube, next: Cube, caseId: string, isFirstLook: boolean): boolean {
  const pattern = findCase(caseId)?.stickerPattern ?? '';
  if (isFirstLook && caseId.startsWith('PLL')) {
    return headlightCount(seen(before)) === { 'PLL-T': 1, 'PLL-Y': 0 }[caseId];
  }
  const won = finished(next).filter((part) => !finished(before).includes(part));
  return SPINS.some((spin) =>
    TOP_TURNS.some((turn) => {
      const held = after(before, `${spin} ${turn}`);
      const facelets = seen(held);
      if (caseId.startsWith('PLL')) return facelets === pattern;
      if (caseId.startsWith('OLL')) {
        const indexes = isFirstLook ? TOP_EDGES : [...TOP, ...TOP_SIDES];
        return indexes.every((index) => (facelets[index] === 'U') === (pattern[index] === 'U'));
      }
      return (
        [...TOP, ...TOP_SIDES, ...SLOTS[0]].every((index) =>
          ['.', facelets[index]].includes(pattern[index]),
        ) && won.includes(pairColours(held.asString(), SLOTS[0]))
      );
    }),
  );
}

export interface CfopAudit {
  solved: boolean;
  /** The stages come in order, and no entry undoes what was finished. */
  keepsStages: boolean;
  casesTrue: boolean;
  /** The last layer uses only the algorithms that are known. */
  onlyKnown: boolean;
}

export function auditCfopPlan(
  facelets: string,
  crossFace: Face,
  plan: readonly CfopInstruction[],
  known?: readonly string[],
): CfopAudit {
  const audit = { keepsStages: true, casesTrue: true, onlyKnown: true };
  let cube = Cube.fromString(facelets);
  plan.forEach(({ stage, caseId, moves, instruction }, index) => {
    // The first entry begins by turning the cross face down.
    const [, hold = '', rest = ''] =
      index === 0 ? (/^((?:[xyz]\S* ?)*)(.*)$/.exec(moves) ?? []) : ['', '', moves];
    const before = heldAfter(cube, hold, crossFace);
    const next = after(after(cube, hold), rest);
    const now = finished(next);
    audit.keepsStages &&=
      now.includes(`cross ${crossFace}`) &&
      finished(before).every((part) => now.includes(part)) &&
      STAGES.indexOf(stage) >= STAGES.indexOf(plan[index - 1]?.stage ?? 'cross');
    if (caseId !== null) {
      const isFirstLook = instruction.includes('First look');
      audit.casesTrue &&=
        caseId.startsWith(stage.toUpperCase()) && showsCase(before, next, caseId, isFirstLook);
      audit.onlyKnown &&= stage === 'f2l' || (known?.includes(caseId) ?? !isFirstLook);
    }
    cube = next;
  });
  return { ...audit, solved: cube.isSolved() };
}

/** An algorithm may itself open with a rotation, so only those that put the cross down are made. */
function heldAfter(cube: Cube, rotations: string, crossFace: Face): Cube {
  const each = rotations.trim().split(' ');
  const holds = each.map((_, left) => after(cube, each.slice(0, each.length - left).join(' ')));
  return holds.find((held) => held.asString()[31] === crossFace) ?? cube;
}
