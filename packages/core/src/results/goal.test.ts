import { expect, it } from 'vitest';
import { parseGoal } from '.';

it.each([
  [' 20 ', 20_000],
  ['19,5', 19_500],
  ['Sub-20', 20_000],
  ['1:30', 90_000],
  ['300 s', 300_000],
  ['', null],
])('reads the goal "%s"', (typed, goalMs) => {
  expect(parseGoal(typed)).toEqual({ goalMs });
});

it.each(['4', '301', 'fast', '-20', '1:3', '1e2'])('refuses the goal "%s"', (typed) => {
  expect(parseGoal(typed).error).toContain('5 to 300');
});
