import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  balancedLines,
  firstScramble,
  markSolved,
  nextScramble,
  previousScramble,
  retryScramble,
} from './scrambles';

it('goes back to a skipped scramble as a new one, and to a solved one as a retry', () => {
  const third = nextScramble(nextScramble(markSolved(firstScramble('R'), 'R'), 'U'), 'F');
  const second = previousScramble(third);
  const first = previousScramble(second);
  expect(second.current).toEqual({ moves: 'U', solved: false });
  expect(first.current).toEqual({ moves: 'R', solved: true });
  expect(previousScramble(first)).toBe(first);
});

it('returns to the scramble that was waiting after a retry', () => {
  const retrying = retryScramble(firstScramble('R'), 'U');
  expect(retrying.current).toEqual({ moves: 'U', solved: true });
  const back = nextScramble(retrying, 'F');
  expect([back.current.moves, nextScramble(back, 'D').current.moves]).toEqual(['R', 'D']);
});

it('sets moves in the fewest lines, of lengths within one of each other', () => {
  fc.assert(
    fc.property(
      fc.array(fc.nat(), { minLength: 1, size: 'medium' }),
      fc.integer({ min: 1, max: 25 }),
      (moves, most) => {
        const lines = balancedLines(moves, most);
        const lengths = lines.map(({ length }) => length);
        expect(lines.flat()).toEqual(moves);
        expect(lines).toHaveLength(Math.ceil(moves.length / most));
        expect(lengths[0]).toBeLessThanOrEqual(most);
        expect(lengths.every((length) => [0, 1].includes(lengths[0] - length))).toBe(true);
      },
    ),
    { seed: 20 },
  );
});
