import { describe, expect, it } from 'vitest';
import { FIRST_SESSION_ID } from '../storage';
import { sampleHistory, sampleSolve } from '../testing';
import { deviceWithSolves } from '../testing/stats';
import { voiceSolve } from '../testing/training';
import { recapOf } from './recap';
import { solveOrder } from './solve-order';
import { recapAsText, resultAsText } from './solve-text';
import { clearestChange, compareStages } from './stage-changes';
import { describeTrend, stageFigures, stageTrend } from './stage-report';
import { countsForStages, summariseStages } from './weakest-stage';

const TODAY = '2027-01-06';
const IDS = [FIRST_SESSION_ID];
let made = 0;

/** Solves made so many days before today, whose F2L goes either side of `f2lMs`. */
const dayOf = (back, count, f2lMs, fields = {}, ollMs = 3000) =>
  Array.from({ length: count }, (_, index) =>
    voiceSolve(made++, [3000, f2lMs + (index % 2 ? 200 : -200), ollMs, 4000], {
      createdAt: new Date(2027, 0, 6 - back, 12, index).getTime(),
      ...fields,
    }),
  );
const sentence = async (solves, period) => {
  const { stats } = await deviceWithSolves(solves);
  return describeTrend(stageTrend(stats, stats.countedSessionIds(), period, TODAY), period);
};

describe('what has changed most', () => {
  const history = [
    ...dayOf(60, 10, 15_000),
    ...dayOf(30, 10, 11_200, { sessionId: 'older' }),
    ...dayOf(7, 10, 9700),
    ...dayOf(6, 10, 10_300),
  ];

  it.each([
    ['month', 'F2L is 1.20 s faster than the month before.'],
    ['week', 'F2L is 0.60 s slower than the week before.'],
    ['all', 'F2L is 3.10 s faster than in your first 20 solves.'],
  ])('over %s, across sessions', async (period, expected) => {
    expect(await sentence(history, period)).toBe(expected);
  });

  it('says so when there is too little to go by', async () => {
    expect(await sentence(dayOf(9, 12, 10_000), 'week')).toBe(
      'No solves with splits in the last 7 days.',
    );
    expect(await sentence(dayOf(0, 9, 10_000), 'week')).toBe(
      'Changes show from 10 solves with splits.',
    );
    expect(await sentence(dayOf(0, 12, 10_000), 'week')).toBe(
      'No stage is clearly faster or slower than in your first 6 solves this week.',
    );
  });

  it('seldom takes luck for a change', () => {
    const claims = Array.from({ length: 100 }, (_, seed) => {
      const solves = sampleHistory(120, seed + 1).filter(countsForStages);
      return clearestChange(compareStages(solves.slice(0, 30), solves.slice(30)));
    });
    expect(claims.filter(Boolean).length).toBeLessThanOrEqual(10);
  });
});

it('gives each stage’s Ao12, best, spread and target', async () => {
  const { stats } = await deviceWithSolves([
    ...dayOf(2, 1, 7200, { sessionId: 'older' }),
    ...dayOf(1, 11, 10_000),
    ...dayOf(0, 1, 300_000),
  ]);
  expect(stageFigures(stats, FIRST_SESSION_ID, 20_000).f2l).toEqual({
    ao12Ms: 10_000,
    bestMs: 7000,
    spreadMs: 210,
    targetMs: 9000,
  });
  expect(stageFigures(stats, 'older', 20_000).f2l.ao12Ms).toBeNull();
});

it('gives imported splits every stage figure but the weakest stage', async () => {
  const imported = { mode: 'tap' };
  const { stats } = await deviceWithSolves([
    ...dayOf(0, 1, 16_000, { ...imported, createdAt: 0 }),
    ...dayOf(40, 10, 16_000, imported),
    ...dayOf(0, 12, 14_000, imported),
  ]);
  expect(describeTrend(stageTrend(stats, IDS, 'month', TODAY), 'month')).toBe(
    'F2L is 2.00 s faster than the month before.',
  );
  expect(stageTrend(stats, IDS, 'all', TODAY).points).toHaveLength(2);
  expect(stageFigures(stats, FIRST_SESSION_ID, 20_000).f2l).toMatchObject({
    ao12Ms: 14_000,
    bestMs: 13_800,
  });
  expect(summariseStages(stats.recentSplitSolves()).weakest).toBe('none');
  expect(recapOf(stats, IDS, TODAY).stages.f2l.change).toMatchObject({ ms: 14_000, clear: true });
});

it('dates a trend by day, by runs of days when it is long, and within a single day', async () => {
  const pointsOf = async (solves) =>
    stageTrend((await deviceWithSolves(solves)).stats, IDS, 'all', TODAY).points;
  const daily = await pointsOf([...dayOf(3, 2, 10_000), ...dayOf(0, 4, 9000)]);
  expect(daily.map(({ atMs, solves }) => [new Date(atMs).getDate(), solves.length])).toEqual([
    [3, 2],
    [6, 4],
  ]);
  const long = await pointsOf(
    Array.from({ length: 300 }, (_, back) => dayOf(back, 1, 10_000)).flat(),
  );
  expect(long.map(({ solves }) => solves.length)).toEqual(Array(60).fill(5));
  expect((await pointsOf(dayOf(0, 15, 10_000))).map(({ solves }) => solves.length)).toEqual([
    5, 5, 5,
  ]);
});

describe('today’s recap', () => {
  const recap = async (solves) => recapOf((await deviceWithSolves(solves)).stats, IDS, TODAY);
  const later = (minute, fields) =>
    sampleSolve(made++, { createdAt: new Date(2027, 0, 6, 13, minute).getTime(), ...fields });

  it('sets each stage against the days before, and points at the one that slipped', async () => {
    const today = [
      ...dayOf(0, 6, 9500, {}, 4000),
      later(0, { penalty: 'dnf' }),
      later(1, { timeMs: 10_000, doubtful: true }),
    ];
    const summary = await recap([...dayOf(1, 10, 10_000), ...today]);
    expect(summary).toMatchObject({
      solves: today.map(({ id }) => ({ id })),
      meanMs: 19_000,
      bestMs: 20_300,
      stages: {
        f2l: { ms: 9500, change: { byMs: -500 } },
        oll: { ms: 4000, change: { byMs: 1000 } },
      },
      slipped: 'oll',
    });
    expect(recapAsText(summary)).toContain(
      'solves/total: 7/8\nmean: 19.00\nbest: 20.30\nCross: 3.00\nF2L: 9.50',
    );
  });

  it('names no stage when none slipped, and is empty on a day off', async () => {
    expect((await recap(dayOf(0, 10, 14_000))).slipped).toBeNull();
    expect(await recap([later(0)])).toMatchObject({ stages: null, slipped: null });
    expect(await recap(dayOf(1, 10, 14_000))).toBeNull();
  });
});

it('sorts solves by time or a stage either way, with those that have none last', () => {
  const solves = [
    voiceSolve(0, [3000, 9000, 3000, 9000]),
    sampleSolve(1, { timeMs: 15_000 }),
    voiceSolve(2, [3000, 5000, 3000, 3000], { penalty: 'dnf' }),
    voiceSolve(3, [2000, 11_000, 3000, 3000]),
  ];
  const rows = (sort, reversed) => [0, 1, 2, 3].map(solveOrder(solves, sort, reversed));
  expect([
    rows('date', false),
    rows('time', false),
    rows('time', true),
    rows('f2l', false),
    rows('f2l', true),
  ]).toEqual([
    [3, 2, 1, 0],
    [1, 3, 0, 2],
    [0, 3, 1, 2],
    [0, 3, 1, 2],
    [3, 0, 1, 2],
  ]);
});

it('writes an average as cubers paste it', () => {
  const solves = [
    { timeMs: 10_000 },
    { timeMs: 11_000, penalty: 'plus2' },
    { timeMs: 6120, penalty: 'dnf' },
    { timeMs: 12_000 },
    { timeMs: 14_009 },
  ].map((fields, index) => sampleSolve(index, { scramble: 'R U', ...fields }));
  expect(resultAsText(solves).split('\n').slice(1)).toEqual([
    'avg of 5: 13.00',
    '',
    'Time List:',
    '1. (10.00)   R U',
    '2. 13.00+   R U',
    '3. (DNF(6.12))   R U',
    '4. 12.00   R U',
    '5. 14.00   R U',
  ]);
});

describe('figures over many sessions', () => {
  // Thirty sessions that take turns, so that neither end of the history lies in one of them.
  const solves = Array.from({ length: 300 }, (_, index) =>
    voiceSolve(index, [3000, 20_000 - 10 * index, 3000, 4000], {
      sessionId: `session-${index < 290 ? (index * 7) % 30 : 3}`,
    }),
  );

  it('takes the first and the latest solves from whichever sessions hold them', async () => {
    const { stats } = await deviceWithSolves(solves);
    const idsOf = (some) => some.map(({ id }) => id);
    expect(idsOf(stats.recentSplitSolves(20))).toEqual(idsOf(solves.slice(-20)));
    const { comparison } = stageTrend(stats, stats.countedSessionIds(), 'all', TODAY);
    expect(comparison.changes).toEqual(compareStages(solves.slice(0, 50), solves.slice(-50)));
  });

  it('has a new revision after a solve or a session changes, and after nothing else', async () => {
    const { stats, records } = await deviceWithSolves(solves);
    const changedBy = async (write) => {
      const before = stats.revision;
      await write();
      return stats.revision !== before;
    };
    const session = { id: 'session-3', name: 'Slow', createdAt: 1, practice: true };
    expect(await changedBy(() => records.edit('solve', solves[0].id, { note: 'Pop' }))).toBe(true);
    expect(await changedBy(() => records.save('session', session))).toBe(true);
    expect(await changedBy(() => records.save('device', { id: 'speed', value: 2 }))).toBe(false);
    expect(await changedBy(() => records.erase())).toBe(true);
  });
});
