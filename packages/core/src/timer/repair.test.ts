import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { REFERENCE_SHARES } from '../stats';
import { sampleSolve } from '../testing';
import { isDoubtfulAfter, withInspection } from './judging';
import {
  checksOf,
  confirmation,
  isCountedMark,
  likelierWrongEnd,
  likeliestChecks,
  parseTypedTime,
  questionOn,
  toggleCheck,
  withChecks,
  withTime,
} from './repair';
import { plainTiming } from './solve-timing';
import { splitsBetween } from './splits';

const SEEDED = { seed: 12, numRuns: 200 };
const sum = (values) => values.reduce((total, value) => total + value, 0);
const timesOf = (marks) => marks.map(({ atMs }) => atMs);

/** As the Timer saves it: the first three Checks give the splits. */
function heard(checksMs, timeMs, fields = {}) {
  const mark = (word, atMs) => ({ word, atMs, source: 'word' });
  return sampleSolve(0, {
    mode: 'voice',
    timeMs,
    splitsMs: splitsBetween(0, [...checksMs.slice(0, 3), timeMs]),
    splitsDoubtful: checksMs.length > 3,
    marks: [mark('go', 0), ...checksMs.map((ms) => mark('check', ms)), mark('done', timeMs)],
    ...fields,
  });
}

describe('picking three Checks', () => {
  const solve = heard([3000, 7000, 12_000, 15_400], 20_000);

  it('chooses by the solver’s own shares', () => {
    const slowPll = { cross: 0.15, f2l: 0.2, oll: 0.25, pll: 0.4 };
    expect(timesOf(likeliestChecks(solve, REFERENCE_SHARES))).toEqual([3000, 12_000, 15_400]);
    expect(timesOf(likeliestChecks(solve, slowPll))).toEqual([3000, 7000, 12_000]);
  });

  it('finds a usual solve’s Checks wherever a stray one falls', () => {
    const real = [3000, 12_000, 15_400];
    const stray = fc.integer({ min: 1, max: 19_999 }).filter((ms) => !real.includes(ms));
    fc.assert(
      fc.property(stray, (ms) => {
        const all = [...real, ms].sort((a, b) => a - b);
        expect(timesOf(likeliestChecks(heard(all, 20_000), REFERENCE_SHARES))).toEqual(real);
      }),
      SEEDED,
    );
  });

  it('copes with a stage that has always been skipped', () => {
    const usual = { cross: 0.15, f2l: 0.45, oll: 0, pll: 0.4 };
    expect(likeliestChecks(solve, usual)).toHaveLength(3);
  });

  it('swaps a fourth for the nearest, and drops one that is picked again', () => {
    const [first, second, third, fourth] = checksOf(solve);
    expect(toggleCheck([first, third, fourth], second)).toEqual([second, third, fourth]);
    expect(toggleCheck([first, third, fourth], third)).toEqual([first, fourth]);
    expect(toggleCheck([first, fourth], second)).toEqual([first, second, fourth]);
  });

  it('settles the splits, and keeps every mark', () => {
    const picked = { ...solve, ...withChecks(solve, likeliestChecks(solve, REFERENCE_SHARES)) };
    expect(picked.splitsMs).toEqual([3000, 9000, 3400, 4600]);
    expect(questionOn(picked)).toBeNull();
    const uncounted = picked.marks.filter((mark) => !isCountedMark(mark, picked));
    expect(timesOf(uncounted)).toEqual([7000]);
  });
});

describe('correcting a time', () => {
  const solve = heard([3000, 12_000, 15_400], 20_000, { doubtful: true });

  it('leaves splits that add up, or none', () => {
    const anyEnd = fc.constantFrom('start', 'stop');
    fc.assert(
      fc.property(fc.integer({ min: 10, max: 60_000 }), anyEnd, (timeMs, wrong) => {
        const corrected = { ...solve, ...withTime(solve, timeMs, wrong) };
        expect(questionOn(corrected)).toBeNull();
        const fits = timeMs >= (wrong === 'start' ? 17_000 : 15_400);
        expect(corrected.splitsMs && sum(corrected.splitsMs)).toBe(fits ? timeMs : null);
      }),
      SEEDED,
    );
  });

  it('takes a false start out of the cross, and moves the marks with it', () => {
    const late = heard([18_000, 27_000, 30_400], 35_000);
    expect(likelierWrongEnd(late, 20_000, REFERENCE_SHARES)).toBe('start');
    const { splitsMs, marks } = withTime(late, 20_000, 'start');
    expect([splitsMs, marks]).toEqual([solve.splitsMs, solve.marks]);
  });

  it('takes a late stop out of PLL', () => {
    const late = heard([3000, 12_000, 15_400], 22_500);
    expect(likelierWrongEnd(late, 20_000, REFERENCE_SHARES)).toBe('stop');
  });

  it('lifts only the DNF that was given for want of a time', () => {
    const penaltyAfter = (dnfReason) =>
      withTime({ ...solve, penalty: 'dnf', dnfReason }, 21_000, 'start').penalty;
    expect(['undated-start', 'inspection', undefined].map(penaltyAfter)).toEqual([
      'none',
      undefined,
      undefined,
    ]);
  });

  it('leaves a DNF that the user gives after correcting such a time', () => {
    const undated = { ...solve, penalty: 'dnf', dnfReason: 'undated-start' };
    const marked = { ...undated, ...withTime(undated, 21_000, 'start'), penalty: 'dnf' };
    expect({ ...marked, ...withTime(marked, 22_000, 'stop') }).toMatchObject({
      penalty: 'dnf',
      dnfReason: null,
    });
  });

  it.each([
    ['23.41', 23_410],
    [' 23,4 ', 23_400],
    ['8', 8000],
    ['62.50', 62_500],
    ['1:02.5', 62_500],
  ])('reads %j', (typed, timeMs) => expect(parseTypedTime(typed)).toEqual({ timeMs }));

  it.each(['', '0', '-3', '1:75', '1:2', '1e3', '12.3.4', 'DNF', '99999'])('refuses %j', (typed) =>
    expect(parseTypedTime(typed)).toEqual({ error: expect.stringContaining('Enter') }),
  );
});

describe('questions', () => {
  it('asks of the time, and then of the Checks', () => {
    const solve = heard([300, 700, 1200, 1540], 2000, { doubtful: true, earlierMs: 1800 });
    expect(questionOn(solve)).toBe('time');
    expect(questionOn({ ...solve, ...confirmation(solve) })).toBe('checks');
    expect(questionOn({ ...solve, penalty: 'dnf' })).toBeNull();
  });

  it('confirms a time and its three Checks together', () => {
    const solve = heard([300, 1200, 1540], 2000, { doubtful: true, splitsDoubtful: true });
    expect(confirmation(solve)).toMatchObject({ doubtful: false, splitsDoubtful: false });
  });
});

describe('judging a new solve', () => {
  const run = (count, timeMs, penalty = 'none') => Array(count).fill({ timeMs, penalty });

  it.each([
    ['under 3 s', [], 2999, true],
    ['3 s, with no average', run(4, 20_000), 3000, false],
    ['under 60% of the Ao5', run(5, 20_000), 11_999, true],
    ['60% of the Ao5', run(5, 20_000), 12_000, false],
    ['by the Ao12 once there is one', [...run(7, 40_000), ...run(5, 20_000)], 15_000, true],
    ['by the Ao5 when the Ao12 is a DNF', [...run(7, 1, 'dnf'), ...run(5, 20_000)], 11_000, true],
  ])('%s', (_, earlier, timeMs, doubtful) =>
    expect(isDoubtfulAfter(earlier, timeMs)).toBe(doubtful),
  );

  it('gives an inspection its penalty, and never lightens a DNF', () => {
    const timing = plainTiming(0, 9000);
    const cancelled = { ...timing, penalty: 'dnf', dnfReason: 'cancelled' };
    expect(withInspection(timing, 15_000)).toMatchObject({ penalty: 'none', inspectionMs: 15_000 });
    expect(withInspection(timing, 15_001).penalty).toBe('plus2');
    expect(withInspection(timing, 17_001)).toMatchObject({
      penalty: 'dnf',
      dnfReason: 'inspection',
    });
    expect(withInspection(cancelled, 16_000)).toMatchObject({
      penalty: 'dnf',
      dnfReason: 'cancelled',
    });
  });
});
