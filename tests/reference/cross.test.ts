import { applyMoves, solveCross } from '@cube-timer/core';
import { EDGE_SLOTS, SOLVED_FACELETS, parseMoves, stickersAt } from '@cube-timer/core/cube';
import { expect, it } from 'vitest';
import { referenceJson } from './data';

const bottomEdges = (facelets) => EDGE_SLOTS.slice(4, 8).map((slot) => stickersAt(facelets, slot));

it.each(referenceJson('crosses.json').vectors)(
  'solves cross $id in $turns turns',
  ({ facelets, turns }) => {
    const solution = solveCross(facelets);
    expect(parseMoves(solution)).toHaveLength(turns);
    expect(bottomEdges(applyMoves(facelets, solution))).toEqual(bottomEdges(SOLVED_FACELETS));
  },
);
