import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { seededRandom } from '../testing';
import { WINDOW, bandPowers, featuresOf, levelDbOf } from './features';
import { Matcher } from './matcher';
import { Matrix } from './matrix';
import { dot, zeros } from './numbers';

const lengthOf = (vector) => Math.sqrt(dot(vector, vector));

function product(rows, inputs) {
  const outputs = [];
  new Matrix(rows).times(inputs, outputs);
  return outputs;
}

describe('a packed matrix', () => {
  it('agrees with plain multiplication, whatever its shape and the size of its inputs', () => {
    const size = fc.integer({ min: 1, max: 100 });
    fc.assert(
      fc.property(
        size,
        size,
        fc.integer({ min: -6, max: 6 }),
        fc.nat(),
        (outs, ins, power, seed) => {
          const random = seededRandom(seed);
          const rows = zeros(outs).map(() => zeros(ins).map(() => random() - 0.5));
          const inputs = zeros(ins).map(() =>
            random() < 0.5 ? 0 : (random() - 0.5) * 10 ** power,
          );
          const outputs = product(rows, inputs);
          rows.forEach((row, at) =>
            expect(Math.abs(outputs[at] - dot(row, inputs))).toBeLessThanOrEqual(
              0.03 * lengthOf(row) * lengthOf(inputs),
            ),
          );
        },
      ),
      { numRuns: 40 },
    );
  });

  it('keeps its sums apart when each is as large as it can be', () => {
    const ones = zeros(96).fill(1);
    const outputs = product([ones, ones.map((one) => -one), ones], ones);
    expect(outputs.map((output) => Math.round(output / 8))).toEqual([12, -12, 12]);
  });
});

describe('the features', () => {
  const chirp = zeros(WINDOW).map((_, at) => 0.25 * Math.sin(0.003 * at * at));

  it('are those that the training tool computes', () => {
    const features = featuresOf(bandPowers(chirp));
    [-0.5931, 0.149, 0.8077, 1.3345, 1.7586, 2.0857, 2.2754, 2.1895].forEach((expected, at) =>
      expect(features[4 * at]).toBeCloseTo(expected, 3),
    );
  });

  it('give a level in dB under full scale', () => {
    expect(levelDbOf(bandPowers(chirp))).toBeCloseTo(20 * Math.log10(0.25 / Math.SQRT2), 1);
  });
});

describe('matching', () => {
  const sound = (which) => zeros(8).map((_, at) => Number(at === which));
  const matchOf = (said) => {
    const matcher = new Matcher(
      [
        [7, 7],
        [1, 1, 2, 2, 3, 3],
      ].map((word) => word.map(sound)),
    );
    return said.map((which) => matcher.step(sound(which))).at(-1)[1];
  };

  it.each([
    ['the taught pace', [1, 1, 2, 2, 3, 3]],
    ['twice the pace', [1, 2, 3]],
    ['half the pace', [1, 1, 1, 2, 2, 2, 2, 3, 3, 3, 3]],
  ])('finds a word at %s, wherever it starts', (_, said) => {
    const { cost, length } = matchOf([0, 7, 7, ...said]);
    expect(cost).toBeLessThan(0.05);
    expect(Math.abs(length - said.length)).toBeLessThanOrEqual(2);
  });

  it('charges for the share of the word that is wrong', () => {
    expect(matchOf([0, 1, 1, 4, 4, 3, 3]).cost).toBeCloseTo(1 / 3, 1);
  });
});
