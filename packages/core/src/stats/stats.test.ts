import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { FIRST_SESSION_ID } from '../storage';
import { sampleHistory, sampleSolve } from '../testing';
import { deviceWithSolves } from '../testing/stats';
import { canBeBest, countedMs, formatTime, isUnproven } from '../results';
import {
  AVERAGE_SIZES,
  SessionTally,
  averageOf,
  countsForStages,
  currentAverage,
  summariseStages,
  unskippedMs,
} from '.';
import { trendOf } from './trend';

const solvesOf = (...seconds) =>
  seconds.map((time, index) =>
    sampleSolve(index, time === 'DNF' ? { penalty: 'dnf' } : { timeMs: Math.round(time * 1000) }),
  );
const times = (count, time) => Array(count).fill(time);

async function statsOf(solves) {
  const { records, sessionSolves, stats } = await deviceWithSolves(solves);
  return {
    records,
    stats,
    listed: () => sessionSolves.of(FIRST_SESSION_ID).solves,
    tally: () => stats.tally(FIRST_SESSION_ID),
  };
}

describe('an average', () => {
  it.each([
    ['drops one DNF', [10, 11, 12, 13, 'DNF'], '12.00'],
    ['is a DNF with two', [11, 12, 13, 'DNF', 'DNF'], 'DNF'],
    ['uses times cut to hundredths', times(5, 1.009), '1.00'],
    ['is rounded, not cut', [9, 10, 10.01, 10.01, 11], '10.01'],
    ['of 50 drops three DNFs', [...times(47, 10), ...times(3, 'DNF')], '10.00'],
    ['of 50 is a DNF with four', [...times(46, 10), ...times(4, 'DNF')], 'DNF'],
    [
      'of 100 drops five each side',
      [...times(5, 1), ...times(90, 10), ...times(5, 'DNF')],
      '10.00',
    ],
  ])('%s', (_, seconds, shown) => {
    const solves = solvesOf(...seconds);
    expect(formatTime(averageOf(solves))).toBe(shown);
    expect(formatTime(new SessionTally(solves).bestAverageMs(solves.length))).toBe(shown);
  });

  it('waits for enough solves', () => {
    expect(currentAverage(solvesOf(1, 2, 3, 4), 5)).toBeNull();
  });
});

describe('a session’s figures', () => {
  it('keep best and current apart', async () => {
    const { tally, listed } = await statsOf(solvesOf(10, 11, 12, 13, 14, ...times(5, 20)));
    expect([tally().bestAverageMs(5), currentAverage(listed(), 5)]).toEqual([12_000, 20_000]);
  });

  it('follow a deletion at once, down to no best at all', async () => {
    const solves = solvesOf(10, 11, 12, 13, 14, 30);
    const { records, stats, listed } = await statsOf(solves);
    expect([currentAverage(listed(), 5), stats.bestSingleMs()]).toEqual([13_000, 10_000]);
    await records.edit('solve', solves[5].id, { deleted: true });
    expect(currentAverage(listed(), 5)).toBe(12_000);
    for (const { id } of solves) await records.edit('solve', id, { deleted: true });
    expect(stats.bestSingleMs()).toBeNull();
  });

  it('equal figures worked out from nothing, after any edits', async () => {
    const edit = fc.record({
      index: fc.nat(125),
      timeMs: fc.integer({ min: 1, max: 40_000 }),
      penalty: fc.constantFrom('none', 'plus2', 'dnf'),
      deleted: fc.boolean(),
      doubtful: fc.constantFrom(false, false, true),
    });
    await fc.assert(
      fc.asyncProperty(
        fc.nat(115),
        fc.array(edit, { maxLength: 25, size: 'max' }),
        fc.nat(5),
        async (count, edits, readFrom) => {
          const history = sampleHistory(126, count);
          const { records, stats, listed, tally } = await statsOf(history.slice(0, count));
          tally();
          for (const [step, { index, ...fields }] of edits.entries()) {
            await records.save('solve', { ...history[index], ...fields });
            if (step < readFrom) continue;
            const solves = listed();
            const finished = solves.filter(canBeBest).map(countedMs);
            expect(tally().bestSingleMs).toBe(finished.length > 0 ? Math.min(...finished) : null);
            expect(tally().meanMs).toBe(new SessionTally(solves).meanMs);
            const split = solves.filter(countsForStages);
            expect(stats.recentSplitSolves(50, undefined, 'any')).toEqual(split.slice(-50));
            expect(stats.recentSplitSolves()).toEqual(
              split.filter(({ mode }) => mode === 'voice').slice(-50),
            );
            expect(stats.bestStageMs('oll') ?? Infinity).toBe(
              Math.min(...split.map((solve) => unskippedMs(solve, 'oll'))),
            );
            for (const size of AVERAGE_SIZES) {
              const averages = solves
                .slice(size - 1)
                .map((_, from) => averageOf(solves.slice(from, from + size)));
              expect(tally().averages(size)).toEqual(averages);
              const proven = averages.filter(
                (_, from) => !solves.slice(from, from + size).some(isUnproven),
              );
              expect(tally().bestAverageMs(size) ?? Infinity).toBe(Math.min(...proven));
            }
          }
        },
      ),
      { numRuns: 40 },
    );
  });

  it('stay right when a solve is edited while the averages are only partly worked out', async () => {
    const history = sampleHistory(10_500);
    const { records, listed, tally } = await statsOf(history);
    tally().advance(10_000);
    for (const index of [10_002, 9998, 3, 10_400])
      await records.edit('solve', history[index].id, { deleted: true });
    expect(tally().isComplete).toBe(false);
    expect(tally().averages(5)).toEqual(new SessionTally(listed()).averages(5));
  });

  it('chart a long history in few points that end on the last solve', () => {
    const solves = sampleHistory(5001);
    const { points, averageSize } = trendOf(new SessionTally(solves), Infinity);
    expect(points.length).toBeLessThanOrEqual(200);
    expect(points.at(-1)).toMatchObject({
      solve: 5001,
      averageMs: currentAverage(solves, averageSize),
    });
  });
});

describe('the weakest stage', () => {
  const voice = (count, splitsMs, fields = {}) =>
    times(count).map((_, i) =>
      sampleSolve(i, { mode: 'voice', splitsMs, timeMs: 20_000, ...fields }),
    );

  it('is the one furthest over its reference share, not the longest', () => {
    expect(summariseStages(voice(10, [4500, 9000, 3000, 3500])).weakest).toBe('cross');
  });

  it('is none under ten voice solves, and ignores DNFs', () => {
    const splitsMs = [2000, 12_000, 3000, 3000];
    const solves = [...voice(9, splitsMs), ...voice(1, splitsMs, { penalty: 'dnf' })];
    expect(summariseStages(solves.filter(countsForStages))).toMatchObject({
      weakest: 'none',
      solveCount: 9,
    });
  });
});
