/** Zero crossings of the filter on each side. */
const LOBES = 16;
/** The share of the narrower band that is kept. The recogniser uses nothing above it. */
const PASSED = 0.95;
const PHASES = 128;

/** A windowed sinc for each position that an output sample can have between two inputs. */
function filtersFor(cutoff: number, reach: number): Float32Array[] {
  return Array.from({ length: PHASES }, (_, phase) => {
    const taps = Float32Array.from({ length: reach * 2 }, (_tap, index) => {
      const distance = index - (reach - 1) - phase / PHASES;
      const angle = Math.PI * cutoff * distance;
      const window = 0.5 + 0.5 * Math.cos((Math.PI * distance) / reach);
      return window * (angle === 0 ? 1 : Math.sin(angle) / angle);
    });
    const gain = taps.reduce((sum, tap) => sum + tap);
    return taps.map((tap) => tap / gain);
  });
}

/** Changes the rate of a stream, with no shift in time, whatever the lengths of its chunks. */
export class Resampler {
  private readonly reach: number;
  private readonly filters: Float32Array[];
  private pending: Float32Array;
  /** Where the next output falls in `pending`, in whole units of 1 / `toRate`, so nothing drifts. */
  private position = 0;

  constructor(
    readonly fromRate: number,
    private readonly toRate: number,
  ) {
    const cutoff = PASSED * Math.min(1, toRate / fromRate);
    this.reach = Math.ceil(LOBES / cutoff);
    this.filters = fromRate === toRate ? [] : filtersFor(cutoff, this.reach);
    this.pending = new Float32Array(this.reach - 1);
  }

  push(samples: Float32Array): Float32Array {
    const { fromRate, toRate, reach, filters } = this;
    if (fromRate === toRate) return samples;
    const input = new Float32Array(this.pending.length + samples.length);
    input.set(this.pending);
    input.set(samples, this.pending.length);

    const room = (input.length - reach * 2 + 1) * toRate - this.position;
    const output = new Float32Array(Math.max(0, Math.ceil(room / fromRate)));
    for (let index = 0; index < output.length; index++, this.position += fromRate) {
      const first = Math.floor(this.position / toRate);
      const taps = filters[Math.floor(((this.position % toRate) * PHASES) / toRate)];
      let sum = 0;
      for (let tap = 0; tap < taps.length; tap++) sum += taps[tap] * input[first + tap];
      output[index] = sum;
    }
    const used = Math.floor(this.position / toRate);
    this.pending = input.slice(used);
    this.position -= used * toRate;
    return output;
  }
}
