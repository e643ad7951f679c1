import type { Solve } from '@cube-timer/shared/records';
import type { SolveSplice } from '../storage';
import { countedMs, isUnproven } from '../results';
import {
  AVERAGE_SIZES,
  finiteOrNull,
  roundedMean,
  type AverageSize,
  type ResultSize,
} from './averages';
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
  /** Where the doubtful solves and the retries are. */
  private unprovenAt: number[] = [];
  private readonly bestSingle = new RunningBest(() => this.contenders(1));
  private readonly series: AverageSeries[];
  private finished = 0;
  private finishedSumMs = 0;

  constructor(solves: readonly Solve[]) {
    this.timesMs = solves.map(countedMs);
    solves.forEach((solve, index) => {
      this.count(this.timesMs[index], 1);
      if (isUnproven(solve)) this.unprovenAt.push(index);
    });
    this.series = AVERAGE_SIZES.map((size) => ({
      size,
      values: [],
      best: new RunningBest(() => this.contenders(size)),
    }));
  }

  /** Of the solves that aren't DNF, or null with none. */
  get meanMs(): number | null {
    return this.finished > 0 ? roundedMean(this.finishedSumMs, this.finished) : null;
  }

  get dnfCount(): number {
    return this.timesMs.length - this.finished;
  }

  /** A DNF, a doubtful solve or a retry is never a best. */
  get bestSingleMs(): number | null {
    return finiteOrNull(this.bestSingle.value);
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

  /** Null while no average can be a best, and Infinity when every one is a DNF. */
  bestAverageMs(size: AverageSize): number | null {
    const { values, best } = this.completed(size);
    if (best.value < Infinity) return best.value;
    return values.length === 0 || values.some(Number.isFinite) ? null : Infinity;
  }

  /** The single or average that starts at each solve, with Infinity for those that can't be a best. */
  contenders(size: ResultSize): readonly number[] {
    return this.proven(size === 1 ? this.timesMs : this.averages(size), size, 0);
  }

  contenderEndingAt(index: number, size: ResultSize): number {
    const from = index - size + 1;
    if (from < 0) return Infinity;
    return this.proven([(size === 1 ? this.timesMs : this.averages(size))[from]], size, from)[0];
  }

  apply({ index, removed, added }: SolveSplice): void {
    const entering = added ? [countedMs(added)] : [];
    const leaving = this.timesMs.splice(index, removed ? 1 : 0, ...entering);
    for (const ms of leaving) this.count(ms, -1);
    for (const ms of entering) this.count(ms, 1);
    this.unprovenAt = this.unprovenAt
      .filter((at) => at !== index || !removed)
      .map((at) => (at < index ? at : at + entering.length - leaving.length))
      .concat(added && isUnproven(added) ? index : []);
    this.bestSingle.replace(leaving, this.proven(entering, 1, index));
    for (const { size, values, best } of this.series) {
      const from = Math.max(0, index - size + 1);
      if (from > values.length) continue;
      const fresh = rollingAverages(this.timesMs, size, from, index + entering.length);
      const stale = values.splice(from, index + leaving.length - from, ...fresh);
      best.replace(stale, this.proven(fresh, size, from));
    }
  }

  /**
   * Strikes out each result that holds an unproven solve. Trimming it away isn't enough: it would
   * take the place of the fastest true time, which would then count.
   */
  private proven(results: readonly number[], size: number, from: number): readonly number[] {
    if (this.unprovenAt.length === 0) return results;
    const proven = results.slice();
    for (const at of this.unprovenAt) {
      if (at >= from) proven.fill(Infinity, Math.max(0, at - from - size + 1), at - from + 1);
    }
    return proven;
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
    best.replace([], this.proven(fresh, size, values.length));
    values.push(...fresh);
    return fresh.length;
  }

  private completed(size: AverageSize): AverageSeries {
    const series = this.series[AVERAGE_SIZES.indexOf(size)];
    while (this.isBehind(series)) this.extend(series, AVERAGES_A_SLICE);
    return series;
  }
}
