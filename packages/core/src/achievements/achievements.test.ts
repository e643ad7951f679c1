import { describe, expect, it } from 'vitest';
import { openedDevice, sampleSolve } from '../testing';
import { ActiveDays, badgeRows } from '.';

describe('a streak', () => {
  async function practisedOn(...days) {
    const { records } = await openedDevice();
    await records.save('solve', sampleSolve(0, { id: days[0], day: days[0] }));
    const active = new ActiveDays(records);
    for (const day of days.slice(1)) await records.save('solve', sampleSolve(0, { id: day, day }));
    return { records, active };
  }

  it('runs across a change of the clocks and of the month, and lasts until a day is missed', async () => {
    const { active } = await practisedOn(
      '2026-03-20',
      '2026-03-28',
      '2026-03-29',
      '2026-03-30',
      '2026-03-31',
      '2026-04-01',
    );
    expect(
      ['2026-03-31', '2026-04-01', '2026-04-02', '2026-04-03'].map((today) =>
        active.currentStreak(today),
      ),
    ).toEqual([5, 5, 5, 0]);
    expect(active.longestStreak()).toBe(5);
  });

  it('counts drills, and not deleted solves', async () => {
    const { records, active } = await practisedOn('2027-01-04', '2027-01-05', '2027-01-06');
    await records.edit('solve', '2027-01-05', { deleted: true });
    expect(active.currentStreak('2027-01-06')).toBe(1);
    await records.save('drillAttempt', {
      id: 'a',
      caseId: 'OLL-27',
      correct: false,
      timeMs: null,
      at: 1,
      day: '2027-01-05',
    });
    expect(active.currentStreak('2027-01-06')).toBe(3);
  });
});

it('awards each badge once, and takes back only those whose solves have gone', async () => {
  const { records } = await openedDevice();
  const nothing = {
    hasSolve: false,
    bestSingleMs: null,
    longestStreak: 0,
    allPllKnown: false,
    allOllKnown: false,
  };
  const some = {
    ...nothing,
    hasSolve: true,
    bestSingleMs: 30_000,
    longestStreak: 7,
    allPllKnown: true,
  };
  const held = () => records.list('badge').map(({ id }) => id);
  await records.commit(() => badgeRows(records, some, 1, false));
  expect(held()).toEqual(['first-solve', 'sub-60', 'streak-7', 'all-pll']);
  expect([badgeRows(records, some, 2, true), badgeRows(records, nothing, 2, false)]).toEqual([
    [],
    [],
  ]);
  await records.commit(() => badgeRows(records, nothing, 3, true));
  expect(held()).toEqual(['all-pll']);
});
