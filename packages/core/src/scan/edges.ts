import type { Picture } from './picture';

/** The share of a box that is edges, given its middle and how far it reaches each way, in pixels. */
export type EdgeMeter = (x: number, y: number, halfWidth: number, halfHeight: number) => number;

/** A change between neighbouring pixels that counts as half an edge, against their brightness. */
const HALF_EDGE = { share: 0.25, level: 8 };

/** Measures any box in constant time, from a summed-area table. */
export function edgeMeter({ size, pixels }: Picture): EdgeMeter {
  const stride = size + 1;
  const sums = new Float32Array(stride * stride);
  const [share, floor] = [HALF_EDGE.share ** 2, HALF_EDGE.level ** 2];
  for (let y = 0; y < size; y++) {
    const down = y + 1 < size ? size * 4 : 0;
    let row = 0;
    for (let x = 0; x < size; x++) {
      const right = x + 1 < size ? 4 : 0;
      let change = 0;
      let level = 0;
      for (let at = (y * size + x) * 4, end = at + 3; at < end; at++) {
        const value = pixels[at];
        const across = value - pixels[at + right];
        const along = value - pixels[at + down];
        change += across * across + along * along;
        level += value * value;
      }
      row += change / (change + share * level + floor);
      sums[(y + 1) * stride + x + 1] = sums[y * stride + x + 1] + row;
    }
  }
  // Thousands of boxes are measured for each photo with no JIT, so this calls nothing.
  return (x, y, halfWidth, halfHeight) => {
    const left = x > halfWidth ? (x - halfWidth) | 0 : 0;
    const top = y > halfHeight ? (y - halfHeight) | 0 : 0;
    const right = x + halfWidth < size ? (x + halfWidth) | 0 : size;
    const bottom = y + halfHeight < size ? (y + halfHeight) | 0 : size;
    if (right <= left || bottom <= top) return 0;
    const upper = sums[top * stride + right] - sums[top * stride + left];
    const lower = sums[bottom * stride + right] - sums[bottom * stride + left];
    return (lower - upper) / ((right - left) * (bottom - top));
  };
}
