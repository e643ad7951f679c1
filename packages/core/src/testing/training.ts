import type { Profile, Solve, Splits } from '@cube-timer/shared/records';
import { ladderCaseIds } from '../lessons/ladder';
import { SolveStats } from '../stats';
import type { Row } from '../storage';
import { localDayOf } from '../results';
import {
  CaseProgressIndex,
  readTrainingDay,
  type TrainingDay,
  type TrainingSources,
} from '../training';
import { openedDevice, type MemoryDevice } from './memory-device';
import { sampleSolve } from './sample-solves';
import { seededRandom } from './seeded-random';

const ATTEMPTS_A_DAY = 40;

export function voiceSolve(index: number, splitsMs: Splits, fields?: Partial<Solve>): Solve {
  const timeMs = splitsMs.reduce((sum, ms) => sum + ms);
  return sampleSolve(index, { mode: 'voice', splitsMs, timeMs, ...fields });
}

/** Forty drill attempts a day over all the cases, mostly correct, ending the day before `endMs`. */
export function sampleAttemptRows(count: number, endMs: number): Row[] {
  const random = seededRandom(count);
  return Array.from({ length: count }, (_, index) => {
    const at = endMs - Math.ceil((count - index) / ATTEMPTS_A_DAY) * 86_400_000 + index;
    const record = {
      id: `attempt-${index}`,
      updatedAt: at,
      deleted: false,
      caseId: ladderCaseIds[index % ladderCaseIds.length],
      correct: random() < 0.85,
      timeMs: Math.round(1500 + 3000 * random()),
      at,
      day: localDayOf(at),
    };
    return { type: 'drillAttempt', record, unsent: true };
  });
}

export interface PractisingDevice extends MemoryDevice {
  progressIndex: CaseProgressIndex;
  /** Reads the day as Train does, and stores its plan. */
  openTrain(changes?: Partial<TrainingSources>): Promise<TrainingDay>;
}

export async function practisingDevice(
  profile: Pick<Profile, 'level' | 'goalMs'>,
  parts?: Partial<MemoryDevice>,
): Promise<PractisingDevice> {
  const device = await openedDevice(parts);
  const { records, clock, sessionSolves, errors } = device;
  const progressIndex = new CaseProgressIndex(records, clock, (error) => errors.push(error));
  const solveStats = new SolveStats(sessionSolves, records);
  return {
    ...device,
    progressIndex,
    async openTrain(changes) {
      const day = readTrainingDay({
        records,
        sessionSolves,
        solveStats,
        profile,
        progressOf: progressIndex.progressOf,
        course: { basicsIds: [], stepIds: [], stepsNeedingHelp: [], coachedAt: null },
        today: localDayOf(clock.wallMs()),
        minutes: 20,
        byVoice: true,
        ...changes,
      });
      if (day.unsaved) await records.save('routinePlan', day.plan);
      return day;
    },
  };
}
