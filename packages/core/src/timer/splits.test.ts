import fc from 'fast-check';
import { expect, it } from 'vitest';
import { formatSpokenTime, shownSplitsMs, splitPercentages } from '.';
import { cutToHundredths } from '../results';

const anySplits = fc.array(fc.nat(120_000), { minLength: 4, maxLength: 4 });
const sum = (values) => values.reduce((total, value) => total + value);

it('shows splits that add up to the time shown, each within a hundredth', () => {
  expect(shownSplitsMs([1009, 1009, 1009, 1009])).toEqual([1000, 1010, 1010, 1010]);
  fc.assert(
    fc.property(anySplits, (splitsMs) => {
      const shown = shownSplitsMs(splitsMs);
      expect(sum(shown)).toBe(cutToHundredths(sum(splitsMs)));
      shown.forEach((ms, index) => expect(Math.abs(ms - splitsMs[index])).toBeLessThan(10));
    }),
  );
});

it('gives percentages that add up to 100', () => {
  expect(splitPercentages([1000, 1000, 1000, 0])).toEqual([34, 33, 33, 0]);
  expect(splitPercentages([0, 0, 0, 0])).toEqual([25, 25, 25, 25]);
  fc.assert(fc.property(anySplits, (splitsMs) => sum(splitPercentages(splitsMs)) === 100));
});

it('reads a time aloud in minutes and seconds', () => {
  expect([23_419, 62_340, 120_000].map(formatSpokenTime)).toEqual([
    '23.41',
    '1 minute 2.34',
    '2 minutes 0.00',
  ]);
});
