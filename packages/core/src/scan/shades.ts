/** Red, green and blue from 0 to 255, as a camera gives them. */
export type Rgb = readonly [red: number, green: number, blue: number];

/** A colour split into its tint, which a shadow leaves alone, and its brightness. */
export interface Shade {
  /** The tint is a point on the colour wheel, with grey at the origin. */
  x: number;
  y: number;
  /** The direction of that point. */
  hueCos: number;
  hueSin: number;
  /** A logarithm, so that a change of exposure moves every colour by the same amount. */
  brightness: number;
}

/** Keeps sensor noise in a nearly black sample from looking like a strong tint. */
const NOISE_FLOOR = 6;

export function shadeOf(colour: Rgb): Shade {
  const red = colour[0] + NOISE_FLOOR;
  const green = colour[1] + NOISE_FLOOR;
  const blue = colour[2] + NOISE_FLOOR;
  const length = Math.hypot(red, green, blue);
  const x = (2 * red - green - blue) / Math.sqrt(6) / length;
  const y = (green - blue) / Math.SQRT2 / length;
  const hue = Math.atan2(y, x);
  return { x, y, hueCos: Math.cos(hue), hueSin: Math.sin(hue), brightness: Math.log(length) };
}

export function byChannel(value: (channel: 0 | 1 | 2) => number): Rgb {
  return [value(0), value(1), value(2)];
}

export function meanOf(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

export function middleOf(values: readonly number[]): number {
  const sorted = [...values].sort((a, b) => a - b);
  return (sorted[(sorted.length - 1) >> 1] + sorted[sorted.length >> 1]) / 2;
}

export function middleColour(colours: readonly Rgb[]): Rgb {
  return byChannel((channel) => middleOf(colours.map((colour) => colour[channel])));
}

export function meanColour(colours: readonly Rgb[]): Rgb {
  return byChannel((channel) => meanOf(colours.map((colour) => colour[channel])));
}

export function sumOf<T>(items: readonly T[], value: (item: T, index: number) => number): number {
  return items.reduce((sum, item, index) => sum + value(item, index), 0);
}
