import { expect, it } from 'vitest';
import { courseTasks } from '.';

const MINUTE_MS = 60_000;

const leftAfter = (ids, { hasTimedSolve = false, ...course } = {}) =>
  courseTasks(
    {
      hasTimedSolve,
      finished: ids.map((lessonId) => ({ lessonId, updatedAt: 10 * MINUTE_MS })),
    },
    {
      basicsIds: ['a', 'b'],
      stepIds: ['1', '2', '3'],
      stepsNeedingHelp: [],
      coachedAt: null,
      ...course,
    },
  )
    .map(({ id }) => id)
    .join(' ');

it('leads a first-timer through the basics and the steps to a timed solve', () => {
  expect(leftAfter([])).toBe('a b 1 2 3');
  expect(leftAfter(['a', 'b'])).toBe('1 2 3');
  expect(leftAfter(['a', 'b', '1', '2', '3'])).toBe('timer');
  expect(leftAfter(['a', 'b', '1', '2', '3'], { hasTimedSolve: true })).toBe('');
});

it('follows someone who skipped ahead, but fills a gap in the basics', () => {
  expect(leftAfter(['2'])).toBe('3');
  expect(leftAfter(['b'])).toBe('a 1 2 3');
});

it('does not take playing with the timer for being able to solve', () => {
  expect(leftAfter([], { hasTimedSolve: true })).toBe('a b 1 2 3');
});

it('returns to a half-solved cube, unless a lesson was finished since', () => {
  expect(leftAfter(['1'], { coachedAt: 10 * MINUTE_MS - 5 })).toBe('coach');
  expect(leftAfter(['3'], { coachedAt: 11 * MINUTE_MS })).toBe('coach');
  expect(leftAfter(['a'], { coachedAt: 5 * MINUTE_MS })).toBe('b 1 2 3');
});

it('has each step done alone after the first solve', () => {
  const needy = { stepsNeedingHelp: [3, 1], hasTimedSolve: true };
  expect(leftAfter(['2'], needy)).toBe('3');
  expect(leftAfter(['3'], needy)).toBe('alone-3 alone-1');
});
