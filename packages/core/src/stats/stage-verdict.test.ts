import { expect, it } from 'vitest';
import { judgeStages } from '.';

it('marks the stage furthest over the solver’s own average, and not the longest', () => {
  const meanMs = { cross: 3000, f2l: 10_000, oll: 3000, pll: 4000 };
  const slowOll = [3000, 10_400, 4300, 3900];
  expect(judgeStages(slowOll, { solveCount: 3, meanMs })).toEqual({
    kind: 'over',
    stage: 'oll',
    byMs: 1300,
  });
  expect(judgeStages(slowOll, { solveCount: 2, meanMs })).toEqual({
    kind: 'longest',
    stage: 'f2l',
  });
  expect(judgeStages([3050, 9000, 2000, 4000], { solveCount: 50, meanMs }).kind).toBe('on pace');
});
