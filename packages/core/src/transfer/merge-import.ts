import type { Solve } from '@cube-timer/shared/records';
import { isSyncedType, type RecordStore, type Row } from '../storage';
import type { ImportFile } from './import-file';

type Pause = (share: number) => Promise<void>;

const noPause: Pause = async () => {};

export interface ImportOutcome {
  /** How many solves were added, by the id of the session that they went to. */
  addedBySession: Map<string, number>;
  updatedSolves: number;
  /** Solves that were here already, as new or newer. */
  knownSolves: number;
  /** Progress, badges and settings that were added or updated. */
  otherRecords: number;
  /** Solves that the file holds and that were deleted here. `bringBackSolves` restores them. */
  deletedHere: string[];
}

/** A record from onboarding has stamp 0, and gives way to anything different. */
function improvesOn({ record }: Row, local: Row['record'] | undefined): boolean {
  if (!local || record.updatedAt > local.updatedAt) return true;
  return (
    local.updatedAt === 0 &&
    Object.entries(record).some(
      ([field, value]) => JSON.stringify(value) !== JSON.stringify(local[field as never]),
    )
  );
}

/** Another timer's session may have been renamed since its last import: its solves say where it is. */
function withKnownSessions(
  records: RecordStore,
  file: ImportFile,
): Pick<ImportFile, 'sessions' | 'solves'> {
  const unknown = new Set(
    file.sessions.map(({ id }) => id).filter((id) => !records.find('session', id)),
  );
  if (file.source === 'Voice Cube Timer' || unknown.size === 0) return file;
  const named = new Set(file.sessions.map(({ id }) => id));
  const homes = new Map<string, string>();
  for (const { id, sessionId } of file.solves) {
    const home = unknown.has(sessionId) ? records.find('solve', id)?.sessionId : undefined;
    if (home !== undefined && !named.has(home)) homes.set(sessionId, home);
  }
  if (homes.size === 0) return file;
  return {
    sessions: file.sessions.filter(({ id }) => !homes.has(id)),
    solves: file.solves.map((solve) => ({
      ...solve,
      sessionId: homes.get(solve.sessionId) ?? solve.sessionId,
    })),
  };
}

/** A solve must not land in a session that was deleted here, where nobody would find it. */
function revivedSessions(records: RecordStore, solves: readonly Solve[]): Row[] {
  return [...new Set(solves.map(({ sessionId }) => sessionId))].flatMap((id) => {
    const session = records.find('session', id);
    return session?.deleted ? records.edited('session', { ...session, deleted: false }) : [];
  });
}

/** Adds what is new or newer, and never removes anything. The whole history must be loaded. */
export async function mergeImport(
  records: RecordStore,
  file: ImportFile,
  pause = noPause,
): Promise<ImportOutcome> {
  const outcome: ImportOutcome = {
    addedBySession: new Map(),
    updatedSolves: 0,
    knownSolves: 0,
    otherRecords: 0,
    deletedHere: [],
  };
  const { sessions, solves } = withKnownSessions(records, file);

  const takeSolve = (record: Solve): boolean => {
    const local = records.find('solve', record.id);
    const taken = !local || record.updatedAt > local.updatedAt;
    if (taken && (!local || local.deleted)) {
      outcome.addedBySession.set(
        record.sessionId,
        (outcome.addedBySession.get(record.sessionId) ?? 0) + 1,
      );
    } else if (taken) outcome.updatedSolves++;
    else if (local.deleted) outcome.deletedHere.push(record.id);
    else outcome.knownSolves++;
    return taken;
  };

  const others = [
    ...sessions.map((record): Row => ({ type: 'session', record, unsent: true })),
    ...file.otherRows,
  ];
  await records.commitInBatches(
    others,
    (batch) => {
      const rows = batch.filter((row) => improvesOn(row, records.find(row.type, row.record.id)));
      outcome.otherRecords += rows.filter(({ type }) => type !== 'session').length;
      return rows.map((row) => ({ ...row, unsent: isSyncedType(row.type) }));
    },
    () => pause(0),
  );
  await records.commitInBatches(
    solves,
    (batch) => {
      const taken = batch.filter(takeSolve);
      return revivedSessions(records, taken).concat(
        taken.map((record): Row => ({ type: 'solve', record, unsent: true })),
      );
    },
    pause,
  );
  return outcome;
}

/** Bringing a solve back is an edit, so that it wins over its deletion on other devices too. */
export function bringBackSolves(
  records: RecordStore,
  ids: readonly string[],
  pause = noPause,
): Promise<void> {
  return records.commitInBatches(
    ids,
    (batch) => {
      const solves = batch
        .flatMap((id) => records.find('solve', id) ?? [])
        .filter(({ deleted }) => deleted);
      return revivedSessions(records, solves).concat(
        solves.map((solve) => records.edited('solve', { ...solve, deleted: false })),
      );
    },
    pause,
  );
}
