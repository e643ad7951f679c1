import type { Solve } from '@cube-timer/shared/records';
import type { SolveSplice } from '../storage';
import { countedMs } from '../results';
import { AVERAGE_SIZES, roundedMean, type AverageSize } from './averages';
import { rollingAverages } from './rolling-averages';
import { RunningBest } from './running-best';

export const AVERAGES_A_SLICE = 20_000;

interface AverageSeries {
  size: AverageSize;
  /** Entry `i` is the average that starts at solve `i`. It is filled from the oldest, in slices. */
  values: number[];
  best: RunningBest;
}

/** One session's figures. An edit reworks only the averages that hold that solve. */
export class SessionTally {
  /** Each solve's counted time, oldest first. */
  readonly timesMs: number[];
  private readonly bestSingle = new RunningBest(() => this.timesMs);
  private readonly series: AverageSeries[];
  private finished = 0;
  private finishedSumMs = 0;

  constructor(solves: readonly Solve[]) {
    this.timesMs = solves.map(countedMs);
    for (const ms of this.timesMs) this.count(ms, 1);
    this.series = AVERAGE_SIZES.map((size) => {
      const values: number[] = [];
      return { size, values, best: new RunningBest(() => values) };
    });
  }

  /** Of the solves that aren't DNF, or null with none. */
  get meanMs(): number | null {
    return this.finished > 0 ? roundedMean(this.finishedSumMs, this.finished) : null;
  }

  get dnfCount(): number {
    return this.timesMs.length - this.finished;
  }

  /** A DNF is never a best. */
  get bestSingleMs(): number | null {
    return this.finished > 0 ? this.bestSingle.value : null;
  }

  /** Whether every average has been worked out, so that reading a best takes no time. */
  get isComplete(): boolean {
    return this.series.every((series) => !this.isBehind(series));
  }

  /** Works out at most so many more averages, and returns how many it did. */
  advance(most = AVERAGES_A_SLICE): number {
    return this.series.reduce((done, series) => done + this.extend(series, most - done), 0);
  }

  /** Every average of this size, oldest first. */
  averages(size: AverageSize): readonly number[] {
    return this.completed(size).values;
  }

  /** Null with too few solves, and Infinity when every average is a DNF. */
  bestAverageMs(size: AverageSize): number | null {
    const { values, best } = this.completed(size);
    return values.length > 0 ? best.value : null;
  }

  apply({ index, removed, added }: SolveSplice): void {
    const entering = added ? [countedMs(added)] : [];
    const leaving = this.timesMs.splice(index, removed ? 1 : 0, ...entering);
    for (const ms of leaving) this.count(ms, -1);
    for (const ms of entering) this.count(ms, 1);
    this.bestSingle.replace(leaving, entering);
    for (const { size, values, best } of this.series) {
      const from = Math.max(0, index - size + 1);
      if (from > values.length) continue;
      const fresh = rollingAverages(this.timesMs, size, from, index + entering.length);
      best.replace(values.splice(from, index + leaving.length - from, ...fresh), fresh);
    }
  }

  private count(ms: number, sign: 1 | -1): void {
    if (ms === Infinity) return;
    this.finished += sign;
    this.finishedSumMs += sign * ms;
  }

  private isBehind({ size, values }: AverageSeries): boolean {
    return values.length < this.timesMs.length - size + 1;
  }

  private extend({ size, values, best }: AverageSeries, most: number): number {
    const fresh = rollingAverages(this.timesMs, size, values.length, values.length + most);
    values.push(...fresh);
    best.replace([], fresh);
    return fresh.length;
  }

  private completed(size: AverageSize): AverageSeries {
    const series = this.series[AVERAGE_SIZES.indexOf(size)];
    while (this.isBehind(series)) this.extend(series, AVERAGES_A_SLICE);
    return series;
  }
}
