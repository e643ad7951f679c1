import { expect, it } from 'vitest';
import { canBeBest, hasTrustedSplits, isDoubtfulTime, isUnproven } from '.';

it.each([
  [2999, null, true],
  [3000, null, false],
  [2999, 3500, true],
  [11_999, 20_000, true],
  [12_000, 20_000, false],
  [12_000, Infinity, false],
])('a time of %d ms against an average of %s is doubtful: %s', (timeMs, averageMs, doubtful) => {
  expect(isDoubtfulTime(timeMs, averageMs)).toBe(doubtful);
});

it.each([
  [{}, { best: true, unproven: false, splits: true }],
  [{ penalty: 'plus2' }, { best: true, unproven: false, splits: true }],
  [{ penalty: 'dnf' }, { best: false, unproven: false, splits: false }],
  [{ doubtful: true }, { best: false, unproven: true, splits: false }],
  [{ doubtful: false }, { best: true, unproven: false, splits: true }],
  [
    { doubtful: true, penalty: 'dnf' },
    { best: false, unproven: false, splits: false },
  ],
  [{ retry: true }, { best: false, unproven: true, splits: true }],
  [{ splitsDoubtful: true }, { best: true, unproven: false, splits: false }],
  [{ splitsMs: null }, { best: true, unproven: false, splits: false }],
])('a solve with %o gives %o', (fields, expected) => {
  const solve = { penalty: 'none', splitsMs: [2000, 9000, 3000, 4000], ...fields };
  expect({
    best: canBeBest(solve),
    unproven: isUnproven(solve),
    splits: hasTrustedSplits(solve),
  }).toEqual(expected);
});
