import type { Solve, Splits } from '@cube-timer/shared/records';
import { randomScramble } from '../cube';
import type { Random } from '../interfaces';
import { FIRST_SESSION_ID } from '../storage';
import { localDayOf } from '../results';
import { seededRandom } from './seeded-random';

const SAMPLE_END_MS = Date.UTC(2026, 11, 20, 12);
const SOLVES_A_DAY = 60;

function sampleId(random: Random): string {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    Math.floor(random() * 16).toString(16),
  );
}

/** A tap solve in the first session. Solves with a higher `index` come later. */
export function sampleSolve(index: number, fields: Partial<Solve> = {}): Solve {
  const createdAt = fields.createdAt ?? SAMPLE_END_MS + index * 60_000;
  return {
    id: fields.id ?? sampleId(seededRandom(index)),
    updatedAt: createdAt,
    deleted: false,
    sessionId: FIRST_SESSION_ID,
    mode: 'tap',
    scramble: "R U R' U'",
    timeMs: 20_000,
    penalty: 'none',
    splitsMs: null,
    inspectionMs: null,
    note: '',
    createdAt,
    day: localDayOf(createdAt),
    order: createdAt,
    voiceLost: false,
    markSources: null,
    ...fields,
  };
}

/** A keen cuber's history, oldest first: 60 solves a day, half by voice, with some penalties. */
export function sampleHistory(count: number, seed = 1): Solve[] {
  const random = seededRandom(seed);
  const around = (ms: number): number => Math.round(ms * (0.6 + 0.8 * random()));
  return Array.from({ length: count }, (_, index) => {
    const back = count - index;
    const splitsMs: Splits = [around(3000), around(10_000), around(3400), around(4400)];
    const luck = random();
    return sampleSolve(index, {
      id: sampleId(random),
      createdAt:
        SAMPLE_END_MS -
        Math.floor(back / SOLVES_A_DAY) * 86_400_000 -
        (back % SOLVES_A_DAY) * 60_000,
      scramble: randomScramble(random),
      timeMs: splitsMs.reduce((sum, ms) => sum + ms),
      penalty: luck < 0.02 ? 'dnf' : luck < 0.05 ? 'plus2' : 'none',
      ...(index % 2 === 0 && { mode: 'voice', splitsMs }),
    });
  });
}
