import { describe, expect, it } from 'vitest';
import { FIRST_SESSION_ID } from '../storage';
import { fromWire, toWire } from '../sync/wire';
import { openedDevice, sampleSolve } from '../testing';
import { deviceWithSolves } from '../testing/stats';
import { voiceSolve } from '../testing/training';
import { recentAverage } from '../training';
import { SolveStats, currentAverage, newBestsOf, trimmedFlags } from '.';

const solvesOf = (...seconds) =>
  seconds.map((time, index) => sampleSolve(index, { timeMs: time * 1000 }));
const USUAL = [3000, 10_000, 3000, 4000];

describe.each(['doubtful', 'retry'])('a solve marked %s', (flag) => {
  it('is averaged, but gives no best single, best average or pace until the mark goes', async () => {
    const solves = solvesOf(20, 21, 22, 23, 24, 1);
    solves[5][flag] = true;
    const { stats, records } = await deviceWithSolves(solves);
    const figures = () => [stats.bestMs(1), stats.bestMs(5), recentAverage(stats).ms];
    expect(currentAverage(solves, 5)).toBe(22_000);
    await records.edit('solve', solves[1].id, { timeMs: 15_000 });
    // With the 1.00 trimmed, the 15.00 would count, for a false 20.00.
    expect(figures()).toEqual([15_000, 21_670, 21_670]);
    await records.edit('solve', solves[5].id, { [flag]: false });
    expect(figures()).toEqual([1000, 20_000, 20_000]);
  });

  it('earns no badge and stays out of the stages', async () => {
    const { stats } = await deviceWithSolves([voiceSolve(0, USUAL, { [flag]: true })]);
    expect([stats.hasCountedSolve, stats.bestMs(1), stats.bestStageMs('f2l')]).toEqual([
      false,
      null,
      null,
    ]);
    expect(stats.recentSplitSolves()).toEqual([]);
  });
});

it('keeps a practice session’s figures to itself, from the moment it is switched', async () => {
  const solves = [0, 1, 2, 3, 4].map((index) => voiceSolve(index, USUAL));
  const { stats, records } = await deviceWithSolves(solves);
  const figures = () => [
    stats.bestMs(1),
    stats.bestMs(5),
    stats.bestStageMs('f2l'),
    recentAverage(stats)?.ms,
    stats.hasCountedSolve,
  ];
  const session = { id: FIRST_SESSION_ID, name: 'OH', createdAt: 1 };
  await records.save('session', { ...session, practice: true });
  expect(figures()).toEqual([null, null, null, undefined, false]);
  expect(stats.bestMs(5, stats.peersOf(FIRST_SESSION_ID))).toBe(20_000);
  await records.save('session', { ...session, practice: false });
  expect(figures()).toEqual([20_000, 20_000, 10_000, 20_000, true]);
});

it('takes no best from solves recovered from a deleted practice session', async () => {
  const device = await deviceWithSolves(solvesOf(4));
  await device.records.save('session', { id: FIRST_SESSION_ID, name: 'PLL', practice: true });
  await device.records.edit('session', FIRST_SESSION_ID, { deleted: true });
  const { records, sessionSolves } = await openedDevice(device);
  const stats = new SolveStats(sessionSolves, records);
  const tombstone = records.row('session', FIRST_SESSION_ID);
  expect(fromWire(toWire(tombstone)).record).toMatchObject({ name: 'Recovered', practice: true });
  expect(stats.bestMs(1)).toBeNull();
  await records.save('session', { id: FIRST_SESSION_ID, name: 'Kept', createdAt: 1 });
  expect(stats.bestMs(1)).toBeNull();
});

it('takes no stage best from a skip or from unconfirmed splits', async () => {
  const { stats } = await deviceWithSolves([
    voiceSolve(0, USUAL),
    voiceSolve(1, [3000, 10_000, 600, 4000]),
    voiceSolve(2, [12_000, 50_000, 14_000, 1800]),
    voiceSolve(3, [1500, 6000, 1500, 11_000], { splitsDoubtful: true }),
    voiceSolve(4, [1500, 6000, 1500, 11_000], { earlierMs: 13_000 }),
  ]);
  expect(['cross', 'oll', 'pll'].map((stage) => stats.bestStageMs(stage))).toEqual([
    3000, 3000, 4000,
  ]);
});

it('finds the solves behind a best, and which of them are trimmed', async () => {
  const solves = solvesOf(30, 30, 12, 10, 14, 10, 13, 30, 30);
  const { stats } = await deviceWithSolves(solves);
  const behind = stats.bestSolves(5);
  expect(behind.map(({ timeMs }) => timeMs / 1000)).toEqual([12, 10, 14, 10, 13]);
  expect(trimmedFlags(behind)).toEqual([false, true, true, false, false]);
  expect(stats.bestSolves(1)[0].id).toBe(solves[3].id);
  expect(stats.bestSolves(12)).toEqual([]);
});

describe('a new best', () => {
  const labelsAfter = async (earlier, splitsMs, fields) => {
    const solve = voiceSolve(20, splitsMs, fields);
    const { stats } = await deviceWithSolves([
      ...earlier.map((each, index) => voiceSolve(index, each)),
      solve,
    ]);
    return newBestsOf(stats, solve).map(({ label }) => label);
  };
  const earlier = [...Array(11).fill(USUAL), [3000, 9700, 3000, 4000]];

  it('is announced for a single, an Ao5, an Ao12 and a stage', async () => {
    expect(await labelsAfter(earlier, [3000, 8000, 3000, 4000])).toEqual([
      'New best',
      'Best Ao5 19.90',
      'Best Ao12 19.97',
      'Best F2L 8.00',
    ]);
  });

  it('is not announced for a tie, a first result or a doubtful solve', async () => {
    expect(await labelsAfter(earlier, USUAL)).toEqual([]);
    expect(await labelsAfter([], USUAL)).toEqual([]);
    expect(await labelsAfter(earlier, [1500, 4000, 1500, 2000], { doubtful: true })).toEqual([]);
  });
});
