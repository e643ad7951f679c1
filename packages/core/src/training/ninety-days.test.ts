import { addDays } from 'date-fns/addDays';
import { afterEach, expect, it, vi } from 'vitest';
import { ladderCaseIds, ladderRungs } from '../lessons/ladder';
import { FakeClock, seededRandom } from '../testing';
import { practisingDevice, voiceSolve } from '../testing/training';
import { answerDrill, dueCaseIds, startDrill } from '.';

const DAYS = 90;
const MINUTES = 20;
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
  },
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
  const firstLessonIds = ['1', '2', '3', '4', '5', '6', '7'].map((step) => `step-${step}`);
  const stagesMs = [...learner.stagesMs];
  const started = [];
  const weakestStages = [];
  let made = 0;
  let crossesToday;

  async function drill(caseIds, attempts, today, paceMs) {
    let run = startDrill(caseIds, progressIndex.progressOf, random);
    while (run.answers.length < attempts) {
      const caseId = run.round[0];
      if (!started.includes(caseId)) started.push(caseId);
      const correct =
        random() < Math.min(0.95, 0.4 + 0.1 * progressIndex.progressOf(caseId).attempts);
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
  async function follow({ type, caseIds, target, lessonId, minutes }, { plan, paceMs }) {
    const fromMs = clock.monotonicMs();
    if (caseIds.length > 0) {
      await drill(caseIds, target, plan.date, paceMs);
    } else if (type === 'lesson') {
      await records.save('lessonProgress', { id: lessonId, lessonId, completed: true });
      clock.advance(minutes * 60_000);
    } else if (type === 'cross') {
      crossesToday += target;
      clock.advance(target * 60_000);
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
    crossesToday = 0;
    const openTrain = () => device.openTrain({ firstLessonIds, crossesToday, minutes: MINUTES });
    const day = await openTrain();
    const { blocks, date, weakestStage } = day.plan;
    expect(blocks.length).toSatisfy((length) => length >= 3 && length <= 5);
    expect(day.done).toEqual(blocks.map(() => 0));
    weakestStages.push(weakestStage);

    const offered = [...blocks.flatMap(({ caseIds }) => caseIds), ...day.reviewCaseIds];
    expect(offered).toEqual(expect.arrayContaining(dueCaseIds(progressIndex.progressOf, date)));
    for (const caseId of offered.filter((id) => !started.includes(id))) {
      const inSet = ladderCaseIds.filter((id) => id.startsWith(caseId.slice(0, 3)));
      const earlier = inSet.slice(0, inSet.indexOf(caseId));
      expect([...started, ...offered]).toEqual(expect.arrayContaining(earlier));
      const rung = ladderRungs.find(({ caseIds }) => caseIds.includes(caseId));
      if (rung.id.startsWith('full')) expect(day.paceMs).toBeLessThanOrEqual(rung.startsAtMs);
    }

    let spentMs = 0;
    let opened = blocks;
    for (const [index, block] of blocks.entries()) {
      opened = opened.with(index, { ...block, openedAt: clock.wallMs() });
      await records.save('routinePlan', { ...day.plan, blocks: opened });
      spentMs += await follow(block, day);
    }
    expect(spentMs).toBeLessThanOrEqual(MINUTES * 60_000);
    const after = await openTrain();
    if (after.plan.weakestStage === weakestStage) {
      expect(after.plan.completedBlocks).toBe(blocks.length);
    }
    if (day.reviewCaseIds.length > 0) {
      await drill(day.reviewCaseIds, day.reviewCaseIds.length, date, day.paceMs);
    }
    expect(dueCaseIds(progressIndex.progressOf, date)).toEqual([]);

    // The stage that is trained gets a little faster, and the others more slowly.
    const trained = ['cross', 'f2l', 'oll', 'pll'].indexOf(weakestStage);
    stagesMs.forEach((_, stage) => (stagesMs[stage] *= stage === trained ? 0.98 : 0.997));
  }

  const known = started.filter((caseId) => progressIndex.progressOf(caseId).status === 'known');
  expect(known.length).toBeGreaterThanOrEqual(10);
  expect(new Set(weakestStages).size).toBeGreaterThan(2);
  if (learner.firstWeakest) {
    expect(weakestStages.find((stage) => stage !== 'none')).toBe(learner.firstWeakest);
  }
  expect(device.errors).toEqual([]);
});
