import type { Solve } from '@cube-timer/shared/records';
import type { Random } from '../../interfaces';
import { deleteSessionRecords } from '../../sessions';
import { FIRST_SESSION_ID, PROFILE_ID } from '../../storage';
import { sampleSolve, type MemoryDevice } from '../../testing';
import { bringBackSolves, finishSteps, mergeImport, readImport, writeExport } from '../../transfer';

const BULK_SOLVES = 520;

/** Seeded choices, and what the simulated users pass between their devices. */
export class Dice {
  readonly exports: string[] = [];
  private numbersMade = 0;

  constructor(private readonly random: Random) {}

  chance(share: number): boolean {
    return this.random() < share;
  }

  below(limit: number): number {
    return Math.floor(this.random() * limit);
  }

  /** Undefined from an empty list. */
  pick<T>(items: readonly T[]): T {
    return items[this.below(items.length)];
  }

  weighted<T>(choices: readonly (readonly [weight: number, choice: T])[]): T {
    let left = this.random() * choices.reduce((sum, [weight]) => sum + weight, 0);
    return (choices.find(([weight]) => (left -= weight) < 0) ?? choices[0])[1];
  }

  nextNumber(): number {
    return ++this.numbersMade;
  }
}

type UserEdit = (device: MemoryDevice, dice: Dice) => Promise<void>;

function addSolves({ records, clock }: MemoryDevice, dice: Dice, count: number): Promise<void> {
  const sessionId = dice.pick(records.list('session'))?.id ?? FIRST_SESSION_ID;
  const draft = sampleSolve(0, { sessionId, createdAt: clock.wallMs() });
  return records.commit(() =>
    Array.from({ length: count }, () =>
      records.edited('solve', { ...draft, id: `solve-${dice.nextNumber()}` }),
    ),
  );
}

const editSolve: UserEdit = async ({ records }, dice) => {
  // The first few are on every device, so that edits often clash.
  const solves = [...records.list('solve')].sort((a, b) => (a.id < b.id ? -1 : 1));
  const id = dice.pick(solves.slice(0, dice.chance(0.6) ? 2 : 30))?.id ?? '';
  const change = dice.weighted<Partial<Solve>>([
    [1, { deleted: true }],
    [4, { note: `note ${dice.nextNumber()}` }],
    [4, { inspectionMs: dice.nextNumber() }],
  ]);
  if (records.get('solve', id)) await records.edit('solve', id, change);
};

const saveSession: UserEdit = ({ records, clock }, dice) => {
  const name = `session-${dice.nextNumber()}`;
  const renamed = dice.chance(0.5) ? dice.pick(records.list('session')) : undefined;
  return records.save('session', { id: name, createdAt: clock.wallMs(), ...renamed, name });
};

const deleteSession: UserEdit = async ({ records, sessionSolves }, dice) => {
  const session = dice.pick(records.list('session'));
  if (session) await deleteSessionRecords(records, sessionSolves, session.id);
};

const drill: UserEdit = ({ records, clock }, dice) =>
  records.save('drillAttempt', {
    id: `attempt-${dice.nextNumber()}`,
    caseId: 'OLL-27',
    correct: dice.chance(0.5),
    timeMs: null,
    at: clock.wallMs(),
    day: '2027-01-06',
  });

const editProfile: UserEdit = ({ records }, dice) => {
  const number = dice.nextNumber();
  const change = dice.chance(0.5) ? { goalMs: 5000 + number } : { voiceLocale: `en-${number}` };
  return records.edit('profile', PROFILE_ID, change);
};

const exportAll: UserEdit = async ({ records, clock }, dice) => {
  dice.exports.push(finishSteps(writeExport(records, clock.wallMs())).join(''));
};

const importOne: UserEdit = async ({ records }, dice) => {
  if (dice.exports.length === 0) return;
  const { deletedHere } = await mergeImport(records, readImport(dice.pick(dice.exports)));
  if (dice.chance(0.5)) await bringBackSolves(records, deletedHere);
};

/** What a user does to the records of one device, each with how often. */
export const USER_EDITS: [number, UserEdit][] = [
  [30, (device, dice) => addSolves(device, dice, 1)],
  [0.1, (device, dice) => addSolves(device, dice, BULK_SOLVES)],
  [25, editSolve],
  [6, saveSession],
  [3, deleteSession],
  [4, drill],
  [6, editProfile],
  [4, exportAll],
  [6, importOne],
];
