import { averageOf, readImport } from '@cube-timer/core';
import { AVERAGE_SIZES, SessionTally } from '@cube-timer/core/stats';
import { formatTime } from '@cube-timer/core/results';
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
  expect(expected.filter(({ scrambleType }) => scrambleType === '333')).toMatchObject(figures);
  expect(leftOut.map(({ solveCount }) => solveCount)).toEqual(
    expected.filter(({ scrambleType }) => scrambleType !== '333').map((session) => session.solves),
  );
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
