import { Matrix } from './matrix';
import { levelAt, zeros } from './numbers';
import WEIGHTS from './weights.json';

function matrixOf({ weights, scales }: { weights: string; scales: number[] }): Matrix {
  const inputs = zeros(weights.length / scales.length);
  return new Matrix(
    scales.map((scale, output) =>
      inputs.map((_, input) => levelAt(weights, input * scales.length + output) * scale),
    ),
  );
}

let matrices: Matrix[] | undefined;

/** How many frames back the network can see. */
export const REACH = WEIGHTS.layers.reduce((sum, { dilation }) => sum + dilation, 0);

/**
 * Causal convolutions with residuals. Each layer adds one half of its product to this frame's state,
 * and the other half to the state `dilation` frames on.
 */
export class Network {
  private readonly matrices = (matrices ??= [...WEIGHTS.layers, WEIGHTS.output].map(matrixOf));
  /** Each layer's last products, oldest first. */
  private readonly earlier = WEIGHTS.layers.map(({ dilation, scales }) =>
    zeros(dilation).map(() => zeros(scales.length)),
  );

  step(features: number[]): number[] {
    const channels = WEIGHTS.layers[0].gains.length;
    const state = zeros(channels);
    const activations = zeros(channels);
    WEIGHTS.layers.forEach(({ gains, offsets }, layer) => {
      const product = this.matrices[layer].times(layer === 0 ? features : activations);
      const earlier = this.earlier[layer].shift()!;
      this.earlier[layer].push(product);
      for (let channel = 0; channel < channels; channel++) {
        const sum = (state[channel] += product[channel] + earlier[channels + channel]);
        const activation = sum * gains[channel] + offsets[channel];
        activations[channel] = activation > 0 ? activation : 0;
      }
    });
    return this.matrices[WEIGHTS.layers.length]
      .times(activations)
      .map((output, index) => output + WEIGHTS.output.biases[index]);
  }
}
