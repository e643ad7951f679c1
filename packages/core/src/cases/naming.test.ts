import { expect, it } from 'vitest';
import { SOLVED_FACELETS, WHITE_ON_TOP, applyMoves, paintFacelets } from '../cube';
import { seededRandom } from '../testing';
import { CASE_SETS, algCases, caseOnCube, caseSetup } from '.';

const SOLVED = applyMoves(paintFacelets(SOLVED_FACELETS, WHITE_ON_TOP), 'x y');

it('names every case at any angle, in any colours', () => {
  const random = seededRandom(14);
  for (const algCase of [...algCases, ...algCases]) {
    const { moves, lineUp } = caseSetup(algCase, random);
    expect(caseOnCube(applyMoves(SOLVED, moves), algCase.set)).toEqual({
      algCase,
      lineUps: expect.arrayContaining([lineUp]),
    });
  }
});

it('names nothing for a skip, or a pair with a piece in another slot', () => {
  for (const set of CASE_SETS) expect(caseOnCube(applyMoves(SOLVED, 'U'), set)).toBeUndefined();
  expect(caseOnCube(applyMoves(SOLVED, '(R2 U2)3'), 'F2L')).toBeUndefined();
});
