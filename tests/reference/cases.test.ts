import { TOP_TURNS, algCases, checkOwnAlgorithm, findCase, isHome } from '@cube-timer/core/cases';
import { applyMoves } from '@cube-timer/core/cube';
import { expect, it } from 'vitest';
import { referenceJson } from './data';

const { cases } = referenceJson('cases.json');
const numbering = (list) => list.map(({ id, set, number }) => [id, set, number]);

it('numbers the 119 cases as the reference does', () => {
  expect(numbering(algCases)).toEqual(numbering(cases));
});

it.each(cases)('agrees with the reference on $id', ({ id, mask, alg }) => {
  const algCase = findCase(id);
  const results = TOP_TURNS.flatMap((before) =>
    TOP_TURNS.map((after) => applyMoves(mask, `${before} ${algCase.defaultAlg} ${after}`)),
  );
  expect(results.some((result) => isHome(result))).toBe(true);
  expect(checkOwnAlgorithm(algCase, alg).ok).toBe(true);
});
