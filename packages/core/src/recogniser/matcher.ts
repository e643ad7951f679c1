import { Matrix } from './matrix';
import { zeros } from './numbers';
import type { Template } from './take';

/** The best way to read the latest frames as a word that ends now. */
export interface Match {
  /** The mean distance of its frames from the template's: 0 for the same sound, 1 for another. */
  cost: number;
  /** How many frames it took. */
  length: number;
}

/** For each frame that is said at half or twice the taught pace. */
const WARP_COST = 0.05;

/** For each frame of the templates, how like it the sound is, and the cheapest path to it. */
interface Column {
  likenesses: number[];
  totals: number[];
  lengths: number[];
}

/** Streaming dynamic time warping of some words, each of which may start at any frame. */
export class Matcher {
  /** The templates end to end. */
  private readonly frames: Matrix;
  private readonly sizes: number[];
  /** As they were three, two and one frames ago. The oldest is written over. */
  private columns: Column[];

  constructor(templates: readonly Template[]) {
    const frames = templates.flat();
    this.frames = new Matrix(frames);
    this.sizes = templates.map(({ length }) => length);
    this.columns = zeros(3).map(() => ({
      likenesses: zeros(frames.length),
      totals: zeros(frames.length).fill(Infinity),
      lengths: zeros(frames.length),
    }));
  }

  /** One match for each template. */
  step(embedding: readonly number[]): Match[] {
    const [now, beforeLast, last] = this.columns;
    const { likenesses, totals, lengths } = now;
    this.frames.times(embedding, likenesses);
    this.columns = [beforeLast, last, now];

    let end = 0;
    return this.sizes.map((size) => {
      const first = end;
      end += size;
      totals[first] = 1 - likenesses[first];
      lengths[first] = 1;
      for (let at = first + 1; at < end; at++) {
        const distance = 1 - likenesses[at];
        const skipsToStart = at === first + 1;
        const even = last.totals[at - 1] + distance;
        const slow =
          beforeLast.totals[at - 1] + (1 - last.likenesses[at] + distance) / 2 + WARP_COST;
        const fast =
          (skipsToStart ? 0 : last.totals[at - 2]) + 1 - likenesses[at - 1] + distance + WARP_COST;
        if (even <= slow && even <= fast) {
          totals[at] = even;
          lengths[at] = last.lengths[at - 1] + 1;
        } else if (slow <= fast) {
          totals[at] = slow;
          lengths[at] = beforeLast.lengths[at - 1] + 2;
        } else {
          totals[at] = fast;
          lengths[at] = skipsToStart ? 1 : last.lengths[at - 2] + 1;
        }
      }
      return { cost: totals[end - 1] / size, length: lengths[end - 1] };
    });
  }
}
