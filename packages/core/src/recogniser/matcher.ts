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

/** For each frame of a template: its distance now, and the cheapest path that has reached it. */
interface Column {
  distances: number[];
  totals: number[];
  lengths: number[];
}

const emptyColumn = (size: number): Column => ({
  distances: zeros(size),
  totals: zeros(size).fill(Infinity),
  lengths: zeros(size),
});

/** Streaming dynamic time warping of one word, which may start at any frame. */
export class Matcher {
  private readonly template: Matrix;
  private last: Column;
  private beforeLast: Column;

  constructor(template: Template) {
    this.template = new Matrix(template);
    this.last = emptyColumn(template.length);
    this.beforeLast = emptyColumn(template.length);
  }

  step(embedding: readonly number[]): Match {
    const { last, beforeLast } = this;
    const distances = this.template.times(embedding).map((likeness) => 1 - likeness);
    const totals = distances.slice();
    const lengths = zeros(distances.length).fill(1);
    for (let at = 1; at < distances.length; at++) {
      const distance = distances[at];
      const even = last.totals[at - 1] + distance;
      const slow = beforeLast.totals[at - 1] + (last.distances[at] + distance) / 2 + WARP_COST;
      const fast = (at > 1 ? last.totals[at - 2] : 0) + distances[at - 1] + distance + WARP_COST;
      if (even <= slow && even <= fast) {
        totals[at] = even;
        lengths[at] += last.lengths[at - 1];
      } else if (slow <= fast) {
        totals[at] = slow;
        lengths[at] += beforeLast.lengths[at - 1] + 1;
      } else {
        totals[at] = fast;
        lengths[at] += at > 1 ? last.lengths[at - 2] : 0;
      }
    }
    this.beforeLast = last;
    this.last = { distances, totals, lengths };
    const end = distances.length - 1;
    return { cost: totals[end] / distances.length, length: lengths[end] };
  }
}
