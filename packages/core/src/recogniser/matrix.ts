import { dot, quantise, zeros } from './numbers';

// A double holds whole numbers of 53 bits exactly, so three sums of 17 bits ride in one.
const LANES = 3;
const LANE = 2 ** 17;
/** Each lane starts here, so that it never goes negative and borrows from the next. */
const MIDDLE = LANE / 2;
const UNROLLED = 8;

/**
 * Nearly all of the recogniser's time goes here, and a phone runs it in an interpreter. So it skips
 * inputs that are zero, multiplies three weights at once, and keeps eight inputs in locals.
 */
export class Matrix {
  /** For each input, its weights in threes. */
  private readonly packed: number[][];
  private readonly steps: number[];
  /** Inputs are scaled to this length, at which no sum can outgrow its lane (Cauchy–Schwarz). */
  private readonly inputLength: number;

  /** One row of weights for each output. */
  constructor(rows: readonly (readonly number[])[]) {
    const quantised = rows.map(quantise);
    const inputCount = rows[0].length;
    this.steps = quantised.map(({ step }) => step);
    this.packed = rows[0].map(() => zeros(Math.ceil(rows.length / LANES)));
    quantised.forEach(({ levels }, output) => {
      const group = Math.floor(output / LANES);
      const place = LANE ** (output % LANES);
      for (let input = 0; input < inputCount; input++) {
        this.packed[input][group] += levels[input] * place;
      }
    });
    const longestRow = Math.sqrt(
      Math.max(1, ...quantised.map(({ levels }) => dot(levels, levels))),
    );
    this.inputLength = MIDDLE / longestRow - Math.sqrt(inputCount);
  }

  times(inputs: readonly number[]): number[] {
    const { packed, steps } = this;
    const step = Math.sqrt(dot(inputs, inputs)) / this.inputLength || 1;
    const levels: number[] = [];
    const weights: number[][] = [];
    let count = 0;
    for (let input = 0, end = inputs.length; input < end; input++) {
      const value = inputs[input];
      if (value === 0) continue;
      levels[count] = ((value / step + MIDDLE + 0.5) | 0) - MIDDLE;
      weights[count++] = packed[input];
    }
    while (count % UNROLLED !== 0) {
      levels[count] = 0;
      weights[count++] = packed[0];
    }

    const groups = packed[0].length;
    const sums = new Array<number>(groups).fill(MIDDLE * (1 + LANE + LANE * LANE));
    for (let at = 0; at < count; at += UNROLLED) {
      // prettier-ignore
      const x0 = levels[at], x1 = levels[at + 1], x2 = levels[at + 2], x3 = levels[at + 3],
        x4 = levels[at + 4], x5 = levels[at + 5], x6 = levels[at + 6], x7 = levels[at + 7],
        w0 = weights[at], w1 = weights[at + 1], w2 = weights[at + 2], w3 = weights[at + 3],
        w4 = weights[at + 4], w5 = weights[at + 5], w6 = weights[at + 6], w7 = weights[at + 7];
      for (let group = 0; group < groups; group++) {
        // prettier-ignore
        sums[group] += x0 * w0[group] + x1 * w1[group] + x2 * w2[group] + x3 * w3[group]
          + x4 * w4[group] + x5 * w5[group] + x6 * w6[group] + x7 * w7[group];
      }
    }

    const outputs = steps.slice();
    for (let output = 0, end = steps.length, rest = 0; output < end; output++) {
      if (output % LANES === 0) rest = sums[output / LANES];
      const lane = rest & (LANE - 1);
      outputs[output] *= (lane - MIDDLE) * step;
      rest = (rest - lane) / LANE;
    }
    return outputs;
  }
}
