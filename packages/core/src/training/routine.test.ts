import { routinePlanSchema } from '@cube-timer/shared/records';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { findRung, ladderCaseIds, ladderRungs, sittingId } from '../lessons/ladder';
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
    finish: (...ids) =>
      Promise.all(
        ids.map((id) => records.save('lessonProgress', { id, lessonId: id, completed: true })),
      ),
    async solve(count, splitsMs, fields) {
      for (let left = count; left > 0; left--) {
        clock.advance(1000);
        await records.save(
          'solve',
          voiceSolve(++made, splitsMs, { createdAt: clock.wallMs(), ...fields }),
        );
      }
    },
    async drill(caseIds, times = 1, timeMs = null) {
      for (const caseId of caseIds.flatMap((id) => Array(times).fill(id))) {
        await progressIndex.recordAttempt({
          id: `a${++made}`,
          caseId,
          correct: true,
          timeMs,
        });
      }
    },
  };
}

const outline = ({ plan }) =>
  plan.blocks.map(
    ({ type, lessonId, stage, minutes }) => `${lessonId ?? stage ?? type} ${minutes}`,
  );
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
    tasks: fc.oneof(
      fc.constant([]),
      fc.subarray([...'abcdefg'].map((id) => ({ kind: 'step', id }))),
    ),
    lessons: fc.subarray(['placement', ...ladderRungs.map(({ lessonId }) => lessonId)]),
  });
  fc.assert(
    fc.property(trainees, ({ minutes, standings, lessons, paceMs, ...trainee }) => {
      const progressOf = (caseId) => ({
        ...deriveProgress(caseId, []),
        ...standings[ladderCaseIds.indexOf(caseId) % standings.length],
      });
      const position = {
        paceMs,
        knownCaseIds: new Set(ladderCaseIds.filter((id) => progressOf(id).status === 'known')),
        completedLessonIds: new Set(lessons),
        lapsedCaseIds: new Set(),
        todaysLessonIds: new Set(),
      };
      const blocks = planBlocks(minutes, { ...trainee, position, progressOf, today: '2027-01-06' });
      const minutesOf = (kinds) =>
        blocks.filter(({ type }) => kinds.test(type)).reduce((sum, each) => sum + each.minutes, 0);
      routinePlanSchema.shape.blocks.min(3).max(5).parse(blocks);
      expect(minutesOf(/./)).toBe(minutes);
      // A long routine can have more time than three lessons take.
      if (trainee.tasks.length === 0 && minutesOf(/lesson/) < 15)
        expect(minutesOf(/olves|warmUp/)).toBe(minutes / 2);
      for (const { caseIds, target } of blocks.filter(({ type }) => /learn|review/.test(type))) {
        expect(caseIds.length).toSatisfy((count) => count > 0 && count <= target);
      }
    }),
    { numRuns: 500, seed: 14 },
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
    expect(outline(pointed)).toEqual(['warmUp 3', 'solves 7', 'rung-f2l 10']);
    expect(pointed.done).toEqual([3, 7, 0]);
  });

  it('takes a long lesson a sitting a day, and drills its cases only after the last', async () => {
    const { solve, finish, openTrain, clock } = await solver();
    await solve(12, WEAK.f2l);
    for (const read of [sittingId('rung-f2l'), sittingId('rung-f2l'), 'rung-f2l']) {
      clock.advance(DAY_MS);
      const day = await openTrain();
      expect([outline(day), day.done[1]]).toEqual([['warmUp 3', 'rung-f2l 10', 'solves 7'], 0]);
      await finish(read);
      expect((await openTrain()).done[1]).toBe(1);
    }
    clock.advance(DAY_MS);
    expect(blockOf(await openTrain(), 'learn').caseIds.slice(0, 2)).toEqual(['F2L-1', 'F2L-2']);
  });

  it('keeps its stage for the day', async () => {
    const { solve, drill, finish, openTrain, clock } = await solver();
    await finish('rung-f2l');
    await solve(10, WEAK.f2l);
    clock.advance(DAY_MS);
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

  it('keeps finished work through a change of minutes and the tenth voice solve', async () => {
    const { solve, drill, finish, openTrain } = await solver({ level: 'subGoal' });
    const { plan } = await openTrain();
    await finish('rung-two-look-oll');
    await drill(blockOf({ plan }, 'learn').caseIds, 3);
    await solve(10, WEAK.f2l);
    const finished = { plan: { weakestStage: 'f2l', blocks: plan.blocks, completedBlocks: 4 } };
    expect(await openTrain()).toMatchObject(finished);
    const longer = await openTrain({ minutes: 30 });
    expect(outline(longer)).toEqual([...outline({ plan }), 'rung-f2l 5', 'solves 5']);
    expect(longer.done).toEqual([...plan.blocks.map(({ target }) => target), 0, 0]);
    expect(await openTrain({ minutes: 20 })).toMatchObject(finished);
    expect(await openTrain({ minutes: 10 })).toMatchObject(finished);
  });

  it('keeps a begun drill, unless its cases are then marked known', async () => {
    const { drill, finish, openTrain, progressIndex } = await solver({ level: 'subGoal' });
    await finish('rung-two-look-oll');
    const learn = blockOf(await openTrain(), 'learn');
    await drill(['OLL-45'], 3);
    expect(blockOf(await openTrain({ minutes: 30 }), 'learn')).toEqual(learn);
    await progressIndex.setStatuses(findRung('two-look-oll').caseIds, 'known');
    const day = await openTrain();
    expect([day.path.now.rung.id, blockOf(day, 'learn').caseIds]).toEqual([
      'two-look-pll',
      ['PLL-T', 'PLL-Y'],
    ]);
  });

  it('gives the slowest cases and stage practice to someone who knows the stage', async () => {
    const { solve, drill, openTrain, clock, progressIndex } = await solver();
    const { caseIds } = findRung('two-look-oll');
    await progressIndex.setStatuses([...caseIds, ...findRung('two-look-pll').caseIds], 'known');
    await solve(12, WEAK.oll);
    clock.advance(DAY_MS);
    const day = await openTrain();
    expect(outline(day)).toEqual(['warmUp 3', 'review 5', 'lastLayer 5', 'solves 7']);
    expect(blockOf(day, 'review').timed).toBe('sweep');
    await drill(caseIds.slice(0, -1), 2, 2000);
    await drill(['OLL-25'], 2, 5000);
    clock.advance(DAY_MS);
    const { timed, caseIds: slowest } = blockOf(await openTrain(), 'review');
    expect([timed, slowest[0], slowest.length]).toEqual(['slowest', 'OLL-25', 4]);
  });

  it('offers other stages’ due cases as a review, until they are drilled', async () => {
    const { solve, drill, finish, openTrain, clock } = await solver();
    await finish('rung-f2l');
    await solve(12, WEAK.f2l);
    await drill(['PLL-T', 'F2L-9']);
    clock.advance(DAY_MS);
    const day = await openTrain();
    expect([day.reviewCaseIds, blockOf(day, 'learn').caseIds[0]]).toEqual([['PLL-T'], 'F2L-9']);
    await drill(['PLL-T']);
    expect((await openTrain()).reviewCaseIds).toEqual([]);
  });

  it('leads through the steps, then through each alone, and only then to CFOP', async () => {
    const { openTrain, finish, solve, clock } = await solver({ level: 'never' });
    const helpedWith = (stepsNeedingHelp) =>
      openTrain({
        course: {
          basicsIds: [],
          stepIds: ['one', 'two', 'three'],
          stepsNeedingHelp,
          coachedAt: null,
        },
      });
    await finish('one');
    await helpedWith([1, 2, 3]);
    await finish('two');
    const first = await helpedWith([1, 2, 3]);
    expect([outline(first), first.done]).toEqual([
      ['two 6', 'three 7', 'solves 7'],
      [1, 0, 0],
    ]);
    await finish('three');
    await solve(12, [40_000, 120_000, 60_000, 60_000]);
    clock.advance(DAY_MS);
    expect(outline(await helpedWith([2, 3]))).toEqual(['alone-2 6', 'alone-3 7', 'solves 7']);
    await finish('alone-2');
    expect((await helpedWith([3])).done).toEqual([1, 0, 0]);
    expect((await helpedWith([])).path.now.rung.id).toBe('four-stages');
  });
});

describe('ticking off', () => {
  it('needs every case of a drill, and sends the user back to the untried ones', async () => {
    const { solve, drill, finish, openTrain, clock, progressIndex } = await solver();
    await finish('rung-f2l');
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
    expect(await openTrain()).toMatchObject({ done: [0, 14, 0], plan: { completedBlocks: 1 } });
  });

  it('counts only voice solves for a block by voice, and a deleted one not at all', async () => {
    const { solve, openTrain, records } = await solver();
    const solvesDone = async (changes) => {
      const { plan, done } = await openTrain(changes);
      return done[plan.blocks.indexOf(blockOf({ plan }, 'solves'))];
    };
    await solve(4, WEAK.f2l, { mode: 'tap', splitsMs: null });
    expect(await solvesDone()).toBe(0);
    expect(await solvesDone({ byVoice: false })).toBe(2);
    await solve(2, WEAK.f2l);
    expect(await solvesDone()).toBe(2);
    await records.edit('solve', sampleSolve(made).id, { deleted: true });
    expect(await solvesDone()).toBe(1);
  });

  it('has slow solves follow their lesson, and counts them apart from solves', async () => {
    const { solve, drill, openTrain, clock } = await solver();
    const splitsMs = [2000, 15_000, 3000, 4000];
    await solve(12, splitsMs);
    clock.advance(DAY_MS);
    await solve(2, splitsMs);
    await drill(['practice-slow', 'practice-f2l']);
    const day = await openTrain();
    expect(outline(day)).toEqual(['rung-look-ahead 5', 'f2l 5', 'slowSolves 3', 'solves 7']);
    expect(day.done).toEqual([0, 1, 1, 2]);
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

  it('aims past a goal that the solves are already under', async () => {
    const { solve, openTrain } = await solver({ goalMs: 60_000 });
    await solve(10, [6000, 24_000, 7000, 8000]);
    const { plan, reason } = await openTrain();
    expect([plan.goalMs, reason.stages[1].targetMs]).toEqual([30_000, 13_500]);
  });

  it('aims at the next step under the average', () => {
    const averages = [200_000, 60_000, 20_010, 10_000, 8400, 4000];
    expect(averages.map(nextGoalMs)).toEqual([90_000, 45_000, 20_000, 9000, 8000, 5000]);
  });
});
