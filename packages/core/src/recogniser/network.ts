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

const CHANNELS = WEIGHTS.layers[0].gains.length;
let matrices: Matrix[] | undefined;

/** How many frames back the network can see. */
export const REACH = WEIGHTS.layers.reduce((sum, { dilation }) => sum + dilation, 0);

/**
 * Causal convolutions with residuals. Each layer adds one half of its product to this frame's state,
 * and the other half to the state `dilation` frames on.
 */
export class Network {
  private readonly matrices = (matrices ??= [...WEIGHTS.layers, WEIGHTS.output].map(matrixOf));
  /** Each layer's latest products, in a ring. */
  private readonly products = WEIGHTS.layers.map(({ dilation, scales }) =>
    zeros(dilation + 1).map(() => zeros(scales.length)),
  );
  private readonly state = zeros(CHANNELS);
  private readonly activations = zeros(CHANNELS);
  private readonly outputs = zeros(WEIGHTS.output.biases.length);
  private steps = 0;

  step(features: number[]): number[] {
    const { state, activations, outputs } = this;
    const steps = this.steps++;
    WEIGHTS.layers.forEach(({ gains, offsets }, layer) => {
      const ring = this.products[layer];
      const product = ring[steps % ring.length];
      const earlier = ring[(steps + 1) % ring.length];
      this.matrices[layer].times(layer === 0 ? features : activations, product);
      for (let channel = 0; channel < CHANNELS; channel++) {
        const sum =
          (layer === 0 ? 0 : state[channel]) + product[channel] + earlier[CHANNELS + channel];
        const activation = sum * gains[channel] + offsets[channel];
        state[channel] = sum;
        activations[channel] = activation > 0 ? activation : 0;
      }
    });
    this.matrices[WEIGHTS.layers.length].times(activations, outputs);
    return WEIGHTS.output.biases.map((bias, output) => bias + outputs[output]);
  }
}
