import { routinePlanSchema } from '@cube-timer/shared/records';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { ladderCaseIds } from '../lessons/ladder';
import { sampleSolve } from '../testing';
import { practisingDevice, voiceSolve } from '../testing/training';
import { ROUTINE_MINUTES, deriveProgress, nextGoalMs, planBlocks, remainderOf } from '.';

const DAY_MS = 86_400_000;
const WEAK = {
  cross: [12_000, 16_000, 5000, 7000],
  f2l: [4000, 26_000, 4000, 6000],
  oll: [5000, 16_000, 12_000, 7000],
};
let made = 0;

async function solver(profile = {}) {
  const device = await practisingDevice({ level: 'can', goalMs: null, ...profile });
  const { records, clock, progressIndex } = device;
  return {
    ...device,
    async solve(count, splitsMs) {
      for (let left = count; left > 0; left--) {
        clock.advance(1000);
        await records.save('solve', voiceSolve(++made, splitsMs, { createdAt: clock.wallMs() }));
      }
    },
    async drill(caseIds, times = 1) {
      for (const caseId of caseIds.flatMap((id) => Array(times).fill(id))) {
        await progressIndex.recordAttempt({
          id: `a${++made}`,
          caseId,
          correct: true,
          timeMs: null,
        });
      }
    },
  };
}

const outline = ({ plan }) => plan.blocks.map(({ type, minutes }) => `${type} ${minutes}`);
const blockOf = ({ plan }, wanted) => plan.blocks.find(({ type }) => type === wanted);

it('always plans three to five blocks that fill the minutes, half of them timed solves', () => {
  const standing = fc.record({
    status: fc.constantFrom('new', 'learning', 'known'),
    nextDueAt: fc.constantFrom(null, '2027-01-01', '2027-02-01'),
  });
  const trainees = fc.record({
    minutes: fc.constantFrom(...ROUTINE_MINUTES),
    paceMs: fc.integer({ min: 5000, max: 600_000 }),
    weakest: fc.constantFrom('none', 'cross', 'f2l', 'oll', 'pll'),
    standings: fc.array(standing, { minLength: 1 }),
    lessonsLeft: fc.oneof(fc.constant([]), fc.subarray([...'abcdefg'])),
  });
  fc.assert(
    fc.property(trainees, ({ minutes, standings, ...trainee }) => {
      const progressOf = (caseId) => ({
        ...deriveProgress(caseId, []),
        ...standings[ladderCaseIds.indexOf(caseId) % standings.length],
      });
      const blocks = planBlocks(minutes, { ...trainee, progressOf }, '2027-01-06');
      const minutesOf = (kinds) =>
        blocks.filter(({ type }) => kinds.test(type)).reduce((sum, each) => sum + each.minutes, 0);
      routinePlanSchema.shape.blocks.min(3).max(5).parse(blocks);
      expect(minutesOf(/./)).toBe(minutes);
      if (trainee.lessonsLeft.length === 0) expect(minutesOf(/olves|warmUp/)).toBe(minutes / 2);
      for (const { caseIds, target } of blocks.filter(({ type }) => /learn|review/.test(type))) {
        expect(caseIds.length).toSatisfy((count) => count > 0 && count <= target);
        if (trainee.weakest === 'none') continue;
        for (const id of caseIds) expect(id.toLowerCase()).toContain(trainee.weakest);
      }
    }),
    { numRuns: 500 },
  );
});

describe('the day’s plan', () => {
  it('is general under ten voice solves, and gives way that day to the weakest stage', async () => {
    const { solve, openTrain } = await solver();
    await solve(9, WEAK.f2l);
    const general = await openTrain();
    expect([general.plan.weakestStage, general.reason.solveCount]).toEqual(['none', 9]);
    await solve(3, WEAK.f2l);
    const pointed = await openTrain();
    expect(pointed.plan).toMatchObject({ weakestStage: 'f2l', goalMs: 30_000 });
    expect(outline(pointed)).toEqual(['warmUp 3', 'learn 10', 'solves 7']);
    expect(blockOf(pointed, 'learn').caseIds).toEqual(['F2L-1', 'F2L-2', 'F2L-3']);
  });

  it('stays fixed until the minutes or the date change', async () => {
    const { solve, drill, openTrain, clock } = await solver();
    await solve(10, WEAK.f2l);
    const { plan } = await openTrain();
    await drill(['F2L-1'], 3);
    await solve(40, WEAK.cross);
    const later = await openTrain();
    expect(later.plan).toMatchObject({ weakestStage: 'f2l', blocks: plan.blocks });
    expect([later.reason.weakest, (await openTrain()).unsaved]).toEqual(['cross', false]);
    clock.advance(DAY_MS);
    expect(outline(await openTrain())).toEqual(['warmUp 3', 'cross 10', 'solves 7']);
    expect(outline(await openTrain({ minutes: 30 }))).toContain('cross 15');
  });

  it('keeps a slow solver to two-look OLL, and opens the rest under 20 s', async () => {
    const { solve, drill, openTrain, clock } = await solver();
    await drill(ladderCaseIds.slice(0, 10), 3);
    await solve(12, WEAK.oll);
    expect(outline(await openTrain())).toEqual(['warmUp 3', 'review 10', 'solves 7']);
    await solve(
      12,
      WEAK.oll.map((ms) => ms * 0.45),
    );
    clock.advance(DAY_MS);
    expect(blockOf(await openTrain(), 'learn').caseIds).toHaveLength(3);
  });

  it('offers other stages’ due cases as a review, until they are drilled', async () => {
    const { solve, drill, openTrain, clock } = await solver();
    await solve(12, WEAK.f2l);
    await drill(['PLL-T', 'F2L-9']);
    clock.advance(DAY_MS);
    const day = await openTrain();
    expect([day.reviewCaseIds, blockOf(day, 'learn').caseIds[0]]).toEqual([['PLL-T'], 'F2L-9']);
    await drill(['PLL-T']);
    expect((await openTrain()).reviewCaseIds).toEqual([]);
  });

  it('gives someone who has never solved their next lessons, and ticks them off', async () => {
    const { openTrain, records } = await solver({ level: 'never' });
    const finish = (id) => records.save('lessonProgress', { id, lessonId: id, completed: true });
    const firstLessonIds = ['one', 'two', 'three'];
    await finish('one');
    await openTrain({ firstLessonIds });
    await finish('two');
    const { plan, done } = await openTrain({ firstLessonIds });
    expect(plan.blocks.map(({ lessonId }) => lessonId)).toEqual(['two', 'three', null]);
    expect(done).toEqual([1, 0, 0]);
  });
});

describe('ticking off', () => {
  it('needs every case of a drill, and sends the user back to the untried ones', async () => {
    const { solve, drill, openTrain, clock, progressIndex } = await solver();
    await solve(12, WEAK.f2l);
    clock.advance(DAY_MS);
    const { plan } = await openTrain();
    await drill(['F2L-1', 'F2L-3'], 15);
    const { done } = await openTrain();
    expect(remainderOf(plan.blocks[1], done[1], plan.date, progressIndex.progressOf)).toEqual({
      caseIds: ['F2L-2'],
      target: 1,
    });
    await drill(['F2L-2']);
    expect(await openTrain()).toMatchObject({ done: [0, 20, 0], plan: { completedBlocks: 1 } });
  });

  it('counts a solve as slow only after the slow block is opened, and a deleted one not at all', async () => {
    const { solve, openTrain, clock, records } = await solver();
    const splitsMs = [2000, 16_000, 3000, 4000];
    await solve(12, splitsMs);
    clock.advance(DAY_MS);
    await solve(2, splitsMs);
    const day = await openTrain();
    expect([outline(day), day.done]).toEqual([
      ['learn 10', 'slowSolves 3', 'solves 7'],
      [0, 0, 2],
    ]);
    const blocks = day.plan.blocks.with(1, { ...day.plan.blocks[1], openedAt: clock.wallMs() + 1 });
    await records.save('routinePlan', { ...day.plan, blocks });
    await solve(4, splitsMs);
    expect((await openTrain()).done).toEqual([0, 3, 3]);
    await records.edit('solve', sampleSolve(made).id, { deleted: true });
    expect((await openTrain()).done).toEqual([0, 3, 2]);
  });
});

describe('the reason', () => {
  it('sets each stage against its share of the goal, and says how it has moved', async () => {
    const { solve, openTrain } = await solver({ goalMs: 20_000 });
    await solve(10, WEAK.f2l);
    expect((await openTrain()).reason.stages[1].movedMs).toBeNull();
    await solve(10, [4000, 24_000, 4000, 6000]);
    expect((await openTrain()).reason.stages.slice(0, 2)).toEqual([
      { stage: 'cross', meanMs: 4000, targetMs: 3000, movedMs: 0 },
      { stage: 'f2l', meanMs: 25_000, targetMs: 9000, movedMs: -2000 },
    ]);
  });

  it('prompts the next goal once the Ao12 is under this one', async () => {
    const { solve, openTrain } = await solver({ goalMs: 45_000 });
    await solve(11, WEAK.f2l);
    expect((await openTrain()).reached).toBeNull();
    await solve(1, WEAK.f2l);
    expect((await openTrain()).reached).toEqual({
      goalMs: 45_000,
      ao12Ms: 40_000,
      nextGoalMs: 30_000,
    });
  });

  it('aims at the next step under the average', () => {
    const averages = [200_000, 60_000, 20_010, 10_000, 8400, 4000];
    expect(averages.map(nextGoalMs)).toEqual([90_000, 45_000, 20_000, 9000, 8000, 5000]);
  });
});
