import { dot, quantise, zeros } from './numbers';

// A double holds whole numbers of 53 bits exactly, so three sums of 17 bits ride in one.
const LANES = 3;
const LANE = 2 ** 17;
/** Added to each lane before they are parted, so that none is negative. */
const MIDDLE = LANE / 2;
const ALL_MIDDLES = MIDDLE * (1 + LANE + LANE * LANE);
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

  // Scratch space: making an array costs an interpreter more than a hundred products.
  private readonly values: number[];
  private readonly weights: number[][];
  private readonly sums: number[];

  /** One row of weights for each output. */
  constructor(rows: readonly (readonly number[])[]) {
    const quantised = rows.map(quantise);
    const inputCount = rows[0].length;
    const groups = Math.ceil(rows.length / LANES);
    this.steps = zeros(groups * LANES).map((_, output) => quantised[output]?.step ?? 0);
    this.packed = rows[0].map(() => zeros(groups));
    this.values = zeros(inputCount + UNROLLED);
    this.weights = this.values.map(() => this.packed[0]);
    this.sums = zeros(groups);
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

  /** Writes the product into `outputs`, with up to two zeros after it. */
  times(inputs: readonly number[], outputs: number[]): void {
    const { packed, steps, values, weights, sums } = this;
    let count = 0;
    let squares = 0;
    for (let input = 0, end = inputs.length; input < end; input++) {
      const value = inputs[input];
      if (value === 0) continue;
      squares += value * value;
      values[count] = value;
      weights[count++] = packed[input];
    }
    const step = Math.sqrt(squares) / this.inputLength;
    for (let at = 0; at < count; at++)
      values[at] = ((values[at] / step + MIDDLE + 0.5) | 0) - MIDDLE;
    while (count === 0 || count % UNROLLED !== 0) values[count++] = 0;

    const groups = sums.length;
    for (let at = 0; at < count; at += UNROLLED) {
      // prettier-ignore
      const x0 = values[at], x1 = values[at + 1], x2 = values[at + 2], x3 = values[at + 3],
        x4 = values[at + 4], x5 = values[at + 5], x6 = values[at + 6], x7 = values[at + 7],
        w0 = weights[at], w1 = weights[at + 1], w2 = weights[at + 2], w3 = weights[at + 3],
        w4 = weights[at + 4], w5 = weights[at + 5], w6 = weights[at + 6], w7 = weights[at + 7];
      for (let group = 0; group < groups; group++) {
        // prettier-ignore
        sums[group] = (at === 0 ? ALL_MIDDLES : sums[group])
          + x0 * w0[group] + x1 * w1[group] + x2 * w2[group] + x3 * w3[group]
          + x4 * w4[group] + x5 * w5[group] + x6 * w6[group] + x7 * w7[group];
      }
    }

    for (let group = 0, output = 0; group < groups; group++, output += LANES) {
      const sum = sums[group];
      const high = (sum / LANE / LANE) | 0;
      const rest = sum - high * LANE * LANE;
      const middle = (rest / LANE) | 0;
      outputs[output] = (rest - middle * LANE - MIDDLE) * step * steps[output];
      outputs[output + 1] = (middle - MIDDLE) * step * steps[output + 1];
      outputs[output + 2] = (high - MIDDLE) * step * steps[output + 2];
    }
  }
}
