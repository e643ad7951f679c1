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

const real = zeros(POINTS);
const imaginary = zeros(POINTS);

/** A radix-4 Fourier transform, in place, of points in bit-reversed order. */
function transform(): void {
  for (let quarter = 1; quarter < POINTS; quarter *= 4) {
    for (let offset = 0; offset < quarter; offset++) {
      const turn = (offset * WINDOW) / (4 * quarter);
      // prettier-ignore
      const cosB = COSINES[2 * turn], cosC = COSINES[turn], cosD = COSINES[3 * turn],
        sinB = SINES[2 * turn], sinC = SINES[turn], sinD = SINES[3 * turn];
      for (let a = offset; a < POINTS; a += 4 * quarter) {
        // prettier-ignore
        const b = a + quarter, c = b + quarter, d = c + quarter,
          ax = real[a], bx = real[b], cx = real[c], dx = real[d],
          ay = imaginary[a], by = imaginary[b], cy = imaginary[c], dy = imaginary[d],
          bu = bx * cosB - by * sinB, cu = cx * cosC - cy * sinC, du = dx * cosD - dy * sinD,
          bv = bx * sinB + by * cosB, cv = cx * sinC + cy * cosC, dv = dx * sinD + dy * cosD;
        real[a] = ax + bu + cu + du;
        real[b] = ax - bu + cv - dv;
        real[c] = ax + bu - cu - du;
        real[d] = ax - bu - cv + dv;
        imaginary[a] = ay + bv + cv + dv;
        imaginary[b] = ay - bv - cu + du;
        imaginary[c] = ay + bv - cv - dv;
        imaginary[d] = ay - bv + cu - du;
      }
    }
  }
}

/** The power in each mel band of WINDOW samples. */
export function bandPowers(samples: ArrayLike<number>): number[] {
  for (let point = 0; point < POINTS; point++) {
    const even = 2 * BITS_REVERSED[point];
    real[point] = samples[even] * HANN[even];
    imaginary[point] = samples[even + 1] * HANN[even + 1];
  }
  transform();

  // The bands are triangles that overlap by half, so each bin is shared between two edges.
  let rising = 0;
  const atEdges = EDGE_BINS.slice(1).map((to, edge) => {
    const from = EDGE_BINS[edge];
    let total = rising;
    rising = 0;
    for (let bin = Math.ceil(from); bin < to; bin++) {
      const mirror = POINTS - bin;
      // prettier-ignore
      const ax = real[bin], ay = imaginary[bin], bx = real[mirror], by = imaginary[mirror],
        cosine = COSINES[bin], sine = SINES[bin];
      const x = ax + bx + (ay + by) * cosine - (bx - ax) * sine;
      const y = ay - by + (ay + by) * sine + (bx - ax) * cosine;
      const power = (x * x + y * y) / 4;
      total += power;
      rising += (power * (bin - from)) / (to - from);
    }
    // A sample that is not a number silences its window, and spoils nothing after it.
    return total - rising || 0;
  });
  return atEdges.slice(1);
}

export const featuresOf = (powers: readonly number[]): number[] =>
  powers.map((power) => (Math.log(power + LEAST_POWER) + 4) / 4);

export const levelDbOf = (powers: readonly number[]): number =>
  10 * Math.log10(powers.reduce((sum, power) => sum + power, LEAST_POWER) / FULL_SCALE);
