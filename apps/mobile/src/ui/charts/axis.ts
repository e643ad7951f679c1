import { formatTime, formatWhole, hasDate } from '@cube-timer/core/results';
import type { Solve } from '@cube-timer/shared/records';
import { format } from 'date-fns/format';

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

/** Where a time falls on the axis: 0 at the bottom, and over 1 when it is off the scale. */
export function heightOn({ min, max }: Axis, ms: number): number {
  return (ms - min) / (max - min);
}

const NEIGHBOURS = 5;
const ascending = (timesMs: readonly number[]): number[] => [...timesMs].sort((a, b) => a - b);

/**
 * The slowest of these times, in their order, that a chart should make room for. It leaves out one
 * far beyond the rest, which would flatten them, but not a run of slow times, which is a trend.
 */
export function readableTopMs(timesMs: readonly number[]): number {
  const sorted = ascending(timesMs);
  const [low, high] = [0.25, 0.75].map((share) => sorted[Math.floor(share * (sorted.length - 1))]);
  const fenceMs = Math.max(high + 3 * (high - low), 1.5 * high);
  const sustainedMs = timesMs
    .slice(NEIGHBOURS - 1)
    .map(
      (_, from) => ascending(timesMs.slice(from, from + NEIGHBOURS))[Math.floor(NEIGHBOURS / 2)],
    );
  const limitMs = Math.max(fenceMs, 1.5 * Math.max(...sustainedMs));
  return Math.max(...sorted.filter((ms) => ms <= limitMs));
}

/** Says what the arrows at the top of a chart stand for, if there are any. */
export function offScaleNote(axis: Axis, timesMs: readonly number[]): string | undefined {
  const off = timesMs.filter((ms) => ms > axis.max);
  if (off.length === 0) return undefined;
  const slowest = formatTime(Math.max(...off));
  return off.length === 1
    ? `Off the scale: ${slowest}`
    : `${formatWhole(off.length)} off the scale, up to ${slowest}`;
}

/** Labels for these moments: dates, or times of day when they all share one date. */
export function dateLabels(momentsMs: readonly number[]): string[] {
  const differ = (pattern: string): boolean =>
    new Set(momentsMs.map((ms) => format(ms, pattern))).size > 1;
  const pattern = differ('y') ? 'd MMM y' : differ('d M') ? 'd MMM' : 'HH:mm';
  const labels = momentsMs.map((ms, index) =>
    format(ms, pattern === 'HH:mm' && index === 0 ? 'd MMM, HH:mm' : pattern),
  );
  return labels.map((label, index) => (label === labels[index - 1] ? '' : label));
}

/** Labels for the left, middle and right of a chart that spaces these solves evenly. */
export function solveDateLabels(solves: readonly Pick<Solve, 'createdAt'>[]): string[] {
  const places =
    solves.length < 3
      ? [0, solves.length - 1]
      : [0, Math.floor(solves.length / 2), solves.length - 1];
  const marks = places.map((place) => solves[place]);
  const dates = dateLabels(marks.filter(hasDate).map(({ createdAt }) => createdAt));
  return marks.map((mark, index) =>
    hasDate(mark) ? (dates.shift() ?? '') : index === 0 ? 'No date' : '',
  );
}
