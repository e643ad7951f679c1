import { describe, expect, it } from 'vitest';
import {
  SOLVED_FACELETS,
  WHITE_ON_TOP,
  applyMoves,
  paintFacelets,
  randomScramble,
} from '../../cube';
import { lessonErrors, startingStickers } from '../../lessons';
import { movesOf } from '../../playback';
import { seededRandom } from '../../testing';
import {
  NAMED_SEQUENCES,
  beginnerSteps,
  casesOfStep,
  demonstrationOf,
  planForStickers,
  stepOfStickers,
} from '.';

const cubeOf = (cube) => startingStickers(cube).toUpperCase();
const allCases = beginnerSteps.flatMap((step) =>
  casesOfStep(step).map((stepCase) => ({ ...stepCase, step: step.number })),
);
const LINING_UP = [
  'Make room',
  'Match the centre',
  'Match the centres',
  'Line up',
  'Turn only the bottom',
];

describe.each(beginnerSteps)('step $number, $title', (step) => {
  it('pictures a cube that has just finished it', () => {
    expect(stepOfStickers(cubeOf(step.goal.cube))).toBe(
      step.number < 7 ? step.number + 1 : 'solved',
    );
  });

  it('starts and ends every demonstration as it claims', () => {
    const pages = casesOfStep(step).map((stepCase) => ({
      ...stepCase,
      kind: 'watch',
      moves: demonstrationOf(stepCase),
    }));
    expect(lessonErrors({ pages })).toEqual([]);
  });

  it('spells out every named sequence that it uses', () => {
    const used = casesOfStep(step).flatMap((stepCase) =>
      stepCase.do.flatMap(({ sequence }) => sequence ?? []),
    );
    expect(new Set(step.sequences)).toEqual(new Set(used));
  });
});

it.each(allCases)('$id shows what the coach would do with that cube', (stepCase) => {
  const start = cubeOf(stepCase.cube);
  const [first] = planForStickers(start);
  const end = applyMoves(start, movesOf(demonstrationOf(stepCase)));
  expect(first.caseId).toBe(stepCase.id === 'petal-in-the-way' ? 'edge-on-right' : stepCase.id);
  expect(applyMoves(start, first.moves)).toBe(end);
});

describe('over 400 coached solves', () => {
  const random = seededRandom(3);
  const solved = paintFacelets(SOLVED_FACELETS, WHITE_ON_TOP);
  const instructions = Array.from({ length: 400 }, () =>
    planForStickers(applyMoves(solved, randomScramble(random))),
  ).flat();

  it('meets every case in the pickers, but for the slips, and no other', () => {
    const slips = ['petal-in-the-way', 'white-layer-turned', 'twist-paused', 'twist-too-soon'];
    const named = (cases) =>
      new Set(cases.filter(({ id }) => !slips.includes(id)).map(({ step, id }) => `${step} ${id}`));
    expect(named(instructions.map(({ step, caseId }) => ({ step, id: caseId })))).toEqual(
      named(allCases),
    );
  });

  it('makes only the moves that the case teaches, once the piece is lined up', () => {
    for (const { caseId, actions } of instructions) {
      const taught = allCases
        .find(({ id }) => id === caseId)
        .do.filter(({ label }) => !LINING_UP.includes(label))
        .map(({ sequence, moves, times = 1 }) => [moves ?? NAMED_SEQUENCES[sequence], times]);
      const made = actions.filter(({ label }) => !LINING_UP.includes(label));
      if (caseId === 'last-turn')
        expect(made).toMatchObject([{ moves: expect.stringMatching(/^[UD]['2]?$/) }]);
      else if (caseId === 'twist-next') expect(made).toMatchObject([{ moves: taught[0][0] }]);
      else expect(made.map(({ moves, times }) => [moves, times])).toEqual(taught);
      for (const { moves } of actions.filter(({ label }) => LINING_UP.includes(label))) {
        expect(moves).toMatch(/^[UD]['2]?$/);
      }
    }
  });
});
