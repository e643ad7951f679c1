// The network was trained on these exact numbers: see tools/train-recogniser/sound.py.
import { FRAME_MS, SAMPLE_RATE } from './frame';
import { zeros } from './numbers';

export const WINDOW = 512;
export const HOP = (SAMPLE_RATE * FRAME_MS) / 1000;
export const BANDS = 32;
const LOW_HZ = 80;
const HIGH_HZ = 7200;
/** The power, over all bands, of a sound whose RMS is 1. */
const FULL_SCALE = 49_152;
const LEAST_POWER = 1e-6;

// A real transform of WINDOW points is a complex one of half as many.
const POINTS = WINDOW / 2;
const COSINES = zeros(WINDOW).map((_, index) => Math.cos((2 * Math.PI * index) / WINDOW));
const SINES = zeros(WINDOW).map((_, index) => -Math.sin((2 * Math.PI * index) / WINDOW));
const HANN = COSINES.map((cosine) => (1 - cosine) / 2);
const BITS_REVERSED = zeros(POINTS).map((_, index) =>
  parseInt([...(POINTS + index).toString(2).slice(1)].reverse().join(''), 2),
);

const melOf = (hertz: number): number => Math.log1p(hertz / 700);
const EDGE_BINS = zeros(BANDS + 2).map((_, edge) => {
  const mel = melOf(LOW_HZ) + ((melOf(HIGH_HZ) - melOf(LOW_HZ)) * edge) / (BANDS + 1);
  return (700 * Math.expm1(mel) * WINDOW) / SAMPLE_RATE;
});

function transform(real: number[], imaginary: number[]): void {
  for (let half = 1; half < POINTS; half *= 2) {
    const stride = half * 2;
    for (let offset = 0; offset < half; offset++) {
      const cosine = COSINES[(offset * POINTS) / half];
      const sine = SINES[(offset * POINTS) / half];
      for (let low = offset, high = offset + half; high < POINTS; low += stride, high += stride) {
        const highReal = real[high];
        const highImaginary = imaginary[high];
        const turnedReal = highReal * cosine - highImaginary * sine;
        const turnedImaginary = highReal * sine + highImaginary * cosine;
        const lowReal = real[low];
        const lowImaginary = imaginary[low];
        real[low] = lowReal + turnedReal;
        imaginary[low] = lowImaginary + turnedImaginary;
        real[high] = lowReal - turnedReal;
        imaginary[high] = lowImaginary - turnedImaginary;
      }
    }
  }
}

/** The power in each mel band of WINDOW samples. */
export function bandPowers(samples: ArrayLike<number>): number[] {
  const real = zeros(POINTS);
  const imaginary = zeros(POINTS);
  for (let point = 0; point < POINTS; point++) {
    const even = 2 * BITS_REVERSED[point];
    real[point] = samples[even] * HANN[even];
    imaginary[point] = samples[even + 1] * HANN[even + 1];
  }
  transform(real, imaginary);

  // The bands are triangles that overlap by half, so each bin is shared between two edges.
  const atEdges = zeros(BANDS + 2);
  for (let edge = 0; edge <= BANDS; edge++) {
    const from = EDGE_BINS[edge];
    const to = EDGE_BINS[edge + 1];
    for (let bin = Math.ceil(from); bin < to; bin++) {
      const mirror = POINTS - bin;
      const oddReal = imaginary[bin] + imaginary[mirror];
      const oddImaginary = real[mirror] - real[bin];
      const x = real[bin] + real[mirror] + oddReal * COSINES[bin] - oddImaginary * SINES[bin];
      const y =
        imaginary[bin] - imaginary[mirror] + oddReal * SINES[bin] + oddImaginary * COSINES[bin];
      const power = (x * x + y * y) / 4;
      const upper = (power * (bin - from)) / (to - from);
      atEdges[edge] += power - upper;
      atEdges[edge + 1] += upper;
    }
  }
  // A sample that is not a number silences its window, and spoils nothing after it.
  return atEdges.slice(1, -1).map((power) => power || 0);
}

export const featuresOf = (powers: readonly number[]): number[] =>
  powers.map((power) => (Math.log(power + LEAST_POWER) + 4) / 4);

export const levelDbOf = (powers: readonly number[]): number =>
  10 * Math.log10(powers.reduce((sum, power) => sum + power, LEAST_POWER) / FULL_SCALE);
