import { averageOf, readImport } from '@cube-timer/core';
import { AVERAGE_SIZES, SessionTally } from '@cube-timer/core/stats';
import { formatTime } from '@cube-timer/core/results';
import { openedDevice } from '@cube-timer/core/testing';
import { previewImport, totalsOf } from '@cube-timer/core/transfer';
import { expect, it } from 'vitest';
import { referenceJson, referenceText } from './data';

it('reproduces all 1,492 official WCA averages', () => {
  const rows = referenceText('wca-averages.csv')
    .trim()
    .split(/\r?\n/)
    .slice(1)
    .map((line) => line.split(',').slice(2).map(Number));
  const solveOf = (hundredths) => ({
    timeMs: Math.max(0, hundredths) * 10,
    penalty: hundredths < 0 ? 'dnf' : 'none',
  });
  expect(rows).toHaveLength(1492);
  expect(rows.map((row) => averageOf(row.slice(0, 5).map(solveOf)))).toEqual(
    rows.map((row) => (row[6] < 0 ? Infinity : row[6] * 10)),
  );
});

it('shows what csTimer shows for every 3×3 session of a real export', () => {
  const { sessions, solves, leftOut } = readImport(referenceText('exports/cstimer.txt'));
  const expected = referenceJson('exports/cstimer-expected.json').sessions;
  const shown = (ms) => (ms === null ? null : formatTime(ms));
  const figures = sessions.map(({ id }) => {
    const tally = new SessionTally(solves.filter(({ sessionId }) => sessionId === id));
    const averages = AVERAGE_SIZES.map((size) => [`ao${size}`, shown(tally.bestAverageMs(size))]);
    return {
      solves: tally.timesMs.length,
      dnfs: tally.dnfCount,
      best: { single: shown(tally.bestSingleMs), ...Object.fromEntries(averages) },
    };
  });
  const isCube = ({ scrambleType }) => scrambleType.startsWith('333');
  expect(expected.filter(isCube)).toMatchObject(figures);
  expect(sessions.map(({ practice }) => Boolean(practice))).toEqual(
    expected.filter(isCube).map(({ scrambleType }) => scrambleType !== '333'),
  );
  expect(leftOut.map(({ solveCount }) => solveCount)).toEqual(
    expected.filter((session) => !isCube(session)).map((session) => session.solves),
  );
});

it.each([
  ['cubetime-2x2.json', [15_200, 16_400], 15_200],
  ['cstimer-2016-names.txt', [15_200, 16_400], 15_200],
  ['cstimer-mixed-session.txt', [15_200, 16_400, 12_000], 12_000],
  ['cstimer-random-move.txt', [15_200, 16_400], 15_200],
  ['twisty-drill-category.txt', [15_200, 1900], 15_200],
])('reads the odd file %s', async (name, timesMs, bestMs) => {
  const file = readImport(referenceText(`odd-files/${name}`));
  const { records } = await openedDevice();
  expect(file.solves.map(({ timeMs }) => timeMs)).toEqual(timesMs);
  expect(totalsOf(previewImport(records, file)).best.bestMs).toBe(bestMs);
});

it('puts CubeTime’s solves in order of date', () => {
  const { solves } = readImport(referenceText('odd-files/cubetime-unordered.json'));
  const best = new SessionTally(solves).bestAverageMs(5);
  expect([averageOf(solves.slice(-5)), best]).toEqual([22_330, 17_330]);
});

it('reads every 3×3 solve of a real Twisty Timer backup', () => {
  const text = referenceText('exports/twisty-timer-backup.txt');
  const rows = text
    .split('\n')
    .filter((line) => line.startsWith('"333"'))
    .map((line) => line.slice(1, -1).split('";"'));
  const { sessions, solves } = readImport(text);
  const names = new Map(sessions.map(({ id, name }) => [id, name]));
  expect(solves).toHaveLength(18_232);
  expect(
    solves.map((solve) => [
      names.get(solve.sessionId),
      solve.timeMs,
      solve.createdAt,
      solve.scramble,
      solve.penalty === 'dnf',
    ]),
  ).toEqual(
    rows.map(([, category, ms, at, scramble, penalty]) => [
      category,
      Number(ms),
      Number(at),
      scramble,
      penalty === '2',
    ]),
  );
});
