import { expect, it } from 'vitest';
import { findNextUp } from '.';

const COURSE = { basicsIds: ['a', 'b'], stepIds: ['1', '2', '3'] };
const MINUTE_MS = 60_000;

const nextAfter = (ids, learner = {}) =>
  findNextUp(
    {
      level: 'never',
      progress: ids.map((lessonId) => ({ lessonId, completed: true, updatedAt: 10 * MINUTE_MS })),
      coachedAt: null,
      hasTimedSolve: false,
      ...learner,
    },
    COURSE,
  );

it('leads a first-timer through the basics and the steps to a timed solve, then the ladder', () => {
  expect(nextAfter([])).toEqual({ kind: 'basics', index: 0 });
  expect(nextAfter(['a'])).toEqual({ kind: 'basics', index: 1 });
  expect(nextAfter(['a', 'b'])).toEqual({ kind: 'step', index: 0 });
  expect(nextAfter(['a', 'b', '1', '2', '3'])).toEqual({ kind: 'timer' });
  expect(nextAfter(['a', 'b', '1', '2', '3'], { hasTimedSolve: true })).toEqual({ kind: 'rung' });
});

it('follows someone who skipped ahead, but fills a gap in the basics', () => {
  expect(nextAfter(['2'])).toEqual({ kind: 'step', index: 2 });
  expect(nextAfter(['rung-f2l'])).toEqual({ kind: 'rung' });
  expect(nextAfter(['b'])).toEqual({ kind: 'basics', index: 0 });
});

it('does not take playing with the timer for being able to solve', () => {
  expect(nextAfter([], { hasTimedSolve: true })).toEqual({ kind: 'basics', index: 0 });
});

it('returns to a half-solved cube, unless a lesson was finished since', () => {
  expect(nextAfter(['1'], { coachedAt: 10 * MINUTE_MS - 5 })).toEqual({ kind: 'coach' });
  expect(nextAfter(['a'], { coachedAt: 5 * MINUTE_MS })).toEqual({ kind: 'basics', index: 1 });
});

it.each(['can', 'subGoal'])('sends the level %s to the ladder', (level) => {
  expect(nextAfter([], { level })).toEqual({ kind: 'rung' });
});
