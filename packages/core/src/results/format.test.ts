import { expect, it } from 'vitest';
import { formatResult, formatTime } from '.';

it.each([
  [59_997, '59.99'],
  [16_080, '16.08'],
  [0, '0.00'],
  [61_005, '1:01.00'],
  [3_723_450, '1:02:03.45'],
  [Infinity, 'DNF'],
  [null, '—'],
])('shows %s ms as %s', (ms, shown) => {
  expect(formatTime(ms)).toBe(shown);
});

it('shows a penalty in the result', () => {
  expect(formatResult({ timeMs: 12_340, penalty: 'plus2' })).toBe('14.34');
  expect(formatResult({ timeMs: 6_129, penalty: 'dnf' })).toBe('DNF (6.12)');
});
