export interface Axis {
  min: number;
  max: number;
  ticks: number[];
}

const STEPS_MS = [
  100, 200, 500, 1000, 2000, 5000, 10_000, 15_000, 30_000, 60_000, 120_000, 300_000,
];
const MOST_GAPS = 4;

/** An axis of times with round ticks, which covers the range. */
export function timeAxis(lowMs: number, highMs: number): Axis {
  const least = (highMs - lowMs) / MOST_GAPS;
  const step = STEPS_MS.find((ms) => ms >= least) ?? Math.ceil(least / 600_000) * 600_000;
  const min = Math.floor(lowMs / step) * step;
  const gaps = Math.max(1, Math.ceil((highMs - min) / step));
  return {
    min,
    max: min + gaps * step,
    ticks: Array.from({ length: gaps + 1 }, (_, index) => min + index * step),
  };
}
