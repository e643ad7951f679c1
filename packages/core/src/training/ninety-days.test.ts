import { addDays } from 'date-fns/addDays';
import { afterEach, expect, it, vi } from 'vitest';
import { findRung, ladderRungs } from '../lessons/ladder';
import { FakeClock, sampleSolve, seededRandom } from '../testing';
import { practisingDevice, voiceSolve } from '../testing/training';
import { answerDrill, dueCaseIds, practiceId, practiceOfBlock, startDrill } from '.';

const DAYS = 90;
const MINUTES = 20;
const STAGES = ['cross', 'f2l', 'oll', 'pll'];
const STEP_IDS = [1, 2, 3, 4, 5, 6, 7].map((step) => `step-${step}`);
const SPACING_DAYS = [1, 1, 3, 7, 14];

// Each practises just before or after midnight, where an hour's error would change the day.
const LEARNERS = [
  {
    name: 'a beginner',
    level: 'never',
    stagesMs: [22_000, 75_000, 40_000, 38_000],
    zone: 'Europe/London',
    start: [2027, 1, 1, 23, 10],
  },
  {
    name: 'a 40 s solver with a weak F2L',
    level: 'can',
    stagesMs: [4000, 26_000, 4500, 5500],
    firstWeakest: 'f2l',
    zone: 'America/New_York',
    start: [2027, 8, 1, 0, 10],
  },
  {
    name: 'a 40 s solver with a weak cross',
    level: 'can',
    stagesMs: [11_000, 16_000, 5500, 7500],
    firstWeakest: 'cross',
    zone: 'America/Santiago',
    start: [2027, 7, 1, 23, 10],
  },
  {
    name: 'a 20 s solver who skips days',
    level: 'subGoal',
    stagesMs: [2400, 8200, 5000, 4400],
    firstWeakest: 'oll',
    skips: (day) => day % 3 === 2 || (day > 40 && day < 60),
    zone: 'Australia/Sydney',
    start: [2027, 2, 1, 0, 10],
    knows: ['two-look-oll', 'two-look-pll', 'f2l'],
  },
  {
    name: 'a 55 s solver fresh from the seven steps, with steps 6 and 7 under PLL',
    level: 'never',
    finished: STEP_IDS,
    stagesMs: [8000, 22_000, 5000, 20_000],
    firstWeakest: 'pll',
    firstLessons: ['four-stages', 'bottom-cross', 'finger-tricks', 'two-look-oll', 'two-look-pll'],
    zone: 'Europe/Berlin',
    start: [2027, 2, 1, 23, 10],
  },
  ...[true, false].map((placed) => ({
    name: `a 16 s solver with an imported history who ${placed ? 'takes' : 'ignores'} placement`,
    level: 'subGoal',
    imported: 500,
    knows: ['two-look-oll', 'two-look-pll', 'f2l', 'full-pll'],
    placed,
    stagesMs: [2000, 7400, 3600, 3000],
    firstWeakest: 'oll',
    firstLessons: ['plan-cross', 'full-oll'],
    zone: 'America/Chicago',
    start: [2027, 2, 1, 0, 10],
  })),
];

afterEach(() => vi.unstubAllEnvs());

it.each(LEARNERS)('$name follows 90 days of routines across a clock change', async (learner) => {
  vi.stubEnv('TZ', learner.zone);
  const start = new Date(...learner.start);
  expect(addDays(start, DAYS).getTimezoneOffset()).not.toBe(start.getTimezoneOffset());
  const random = seededRandom(learner.stagesMs[0]);
  const clock = new FakeClock();
  const device = await practisingDevice({ level: learner.level, goalMs: null }, { clock });
  const { records, progressIndex } = device;
  const course = { basicsIds: [], stepIds: STEP_IDS, stepsNeedingHelp: [], coachedAt: null };
  const knownBefore = (learner.knows ?? []).flatMap((id) => findRung(id).caseIds);
  const isKnown = (id) => knownBefore.includes(id) || progressIndex.progressOf(id).learnt;
  const lessons = [];
  const finish = (id) => records.save('lessonProgress', { id, lessonId: id, completed: true });
  const stagesMs = [...learner.stagesMs];
  const started = [];
  const weakestStages = [];
  let made = 0;

  clock.wallOffsetMs = addDays(start, -1).getTime() - clock.monotonicMs();
  await records.commit(() =>
    Array.from({ length: learner.imported ?? 0 }, () => ({
      type: 'solve',
      record: sampleSolve(++made, {
        mode: 'tap',
        timeMs: Math.round(14_000 + 4000 * random()),
        splitsMs: null,
      }),
      unsent: true,
    })),
  );
  for (const id of learner.finished ?? []) await finish(id);
  if (learner.knows && learner.placed !== false) {
    await progressIndex.setStatuses(knownBefore, 'known');
    await finish('placement');
  }

  /** A rung comes after what it depends on, unless the solver's times show that they have that. */
  function expectReadyFor(rung, paceMs) {
    const earlier = findRung(rung.after);
    if (!earlier || paceMs < earlier.outgrownBelowMs) return;
    if (earlier.caseIds.length > 0)
      expect(earlier.caseIds.filter((id) => !isKnown(id))).toEqual([]);
    else expect(lessons).toContain(earlier.id);
  }

  function expectInOrder({ type, caseIds, lessonId }, paceMs) {
    const taught = ladderRungs.find((rung) => rung.lessonId === lessonId);
    if (taught) {
      expectReadyFor(taught, paceMs);
      expect(learner.knows ?? []).not.toContain(taught.id);
      lessons.push(taught.id);
    }
    for (const caseId of caseIds.filter((id) => progressIndex.progressOf(id).status === 'new')) {
      const rung = ladderRungs.find((each) => each.caseIds.includes(caseId));
      expect(type).toBe('learn');
      expect(knownBefore).not.toContain(caseId);
      expect(lessons).toContain(rung.id);
      const earlier = rung.caseIds.slice(0, rung.caseIds.indexOf(caseId));
      expect([...started, ...caseIds]).toEqual(expect.arrayContaining(earlier));
    }
  }

  async function drill(caseIds, attempts, today, paceMs) {
    let run = startDrill(caseIds, progressIndex.progressOf, random);
    while (run.answers.length < attempts) {
      const caseId = run.round[0];
      if (!started.includes(caseId)) started.push(caseId);
      const chance = knownBefore.includes(caseId)
        ? 0.98
        : 0.4 + 0.1 * progressIndex.progressOf(caseId).attempts;
      const correct = random() < Math.min(0.98, chance);
      const answer = { id: `a${++made}`, caseId, correct, timeMs: Math.round(paceMs / 10) };
      clock.advance(30_000);
      await progressIndex.recordAttempt(answer);
      run = answerDrill(run, answer, progressIndex.progressOf, random);
      const { nextDueAt, run: inARow } = progressIndex.progressOf(caseId);
      const days = (Date.parse(nextDueAt) - Date.parse(today)) / 86_400_000;
      expect(days).toBe(SPACING_DAYS[Math.min(inARow, 4)]);
    }
  }

  /** Returns the time that it took, in milliseconds. */
  async function follow(block, { plan, path }) {
    const { type, caseIds, target, lessonId, minutes } = block;
    const { paceMs } = path.position;
    const practice = practiceOfBlock(block);
    expectInOrder(block, paceMs);
    const fromMs = clock.monotonicMs();
    if (caseIds.length > 0) {
      await drill(caseIds, target, plan.date, paceMs);
    } else if (type === 'lesson') {
      await finish(lessonId);
      clock.advance(minutes * 60_000);
    } else if (practice) {
      for (let left = target; left > 0; left--) {
        await progressIndex.recordAttempt({
          id: `a${++made}`,
          caseId: practiceId(practice),
          correct: true,
          timeMs: null,
        });
      }
      clock.advance(minutes * 60_000);
    } else {
      for (let left = target; left > 0; left--) {
        const splitsMs = stagesMs.map((ms) => Math.round(ms * (0.9 + 0.2 * random())));
        const solve = voiceSolve(++made, splitsMs, { createdAt: clock.wallMs() });
        await records.save('solve', solve);
        clock.advance(solve.timeMs + 15_000);
      }
    }
    return clock.monotonicMs() - fromMs;
  }

  for (let count = 0; count < DAYS; count++) {
    if (learner.skips?.(count)) continue;
    clock.wallOffsetMs = addDays(start, count).getTime() - clock.monotonicMs();
    const openTrain = () => device.openTrain({ course, minutes: MINUTES });
    const day = await openTrain();
    const { blocks, date, weakestStage } = day.plan;
    expect(blocks.length).toSatisfy((length) => length >= 3 && length <= 5);
    expect(day.done).toEqual(blocks.map(() => 0));
    weakestStages.push(weakestStage);

    const offered = [...blocks.flatMap(({ caseIds }) => caseIds), ...day.reviewCaseIds];
    expect(offered).toEqual(expect.arrayContaining(dueCaseIds(progressIndex.progressOf, date)));
    // What Learn marks "Now" is what the routine begins with.
    const { now } = day.path;
    const first = blocks.find(({ type }) => type !== 'warmUp');
    if (now.kind === 'course' && now.task.kind !== 'timer')
      expect(first.lessonId).toBe(now.task.id);
    if (now.kind === 'rung' && !lessons.includes(now.rung.id))
      expect(first.lessonId).toBe(now.rung.lessonId);
    const fresh = offered.filter((id) => progressIndex.progressOf(id).status === 'new');
    if (first.lessonId === null)
      expect(now.rung?.caseIds ?? []).toEqual(expect.arrayContaining(fresh));

    let spentMs = 0;
    let opened = blocks;
    for (const [index, block] of blocks.entries()) {
      opened = opened.with(index, { ...block, openedAt: clock.wallMs() });
      await records.save('routinePlan', { ...day.plan, blocks: opened });
      spentMs += await follow(block, day);
    }
    expect(spentMs).toBeLessThanOrEqual(MINUTES * 60_000);
    const after = await openTrain();
    expect([after.plan.completedBlocks, after.plan.blocks.length]).toEqual([
      blocks.length,
      blocks.length,
    ]);
    if (day.reviewCaseIds.length > 0) {
      await drill(day.reviewCaseIds, day.reviewCaseIds.length, date, day.path.position.paceMs);
    }
    expect(dueCaseIds(progressIndex.progressOf, date)).toEqual([]);

    // The stage that is trained gets a little faster, and the others more slowly.
    const trained = STAGES.indexOf(weakestStage);
    stagesMs.forEach((_, stage) => (stagesMs[stage] *= stage === trained ? 0.98 : 0.997));
  }

  const known = started.filter((caseId) => progressIndex.progressOf(caseId).status === 'known');
  expect(known.length).toBeGreaterThanOrEqual(10);
  expect(new Set(weakestStages).size).toBeGreaterThan(2);
  if (learner.firstWeakest) {
    expect(weakestStages.find((stage) => stage !== 'none')).toBe(learner.firstWeakest);
  }
  expect(lessons.slice(0, learner.firstLessons?.length ?? 0)).toEqual(learner.firstLessons ?? []);
  expect(device.errors).toEqual([]);
});
