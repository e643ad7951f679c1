import { contentFields, fieldOf, isSameValue, mergeVersions } from '@cube-timer/shared/edits';
import type { RecordBase, Session, Solve } from '@cube-timer/shared/records';
import { isSyncedType, type RecordStore, type Row } from '../storage';
import { OWN_SOURCE, type ImportFile } from './import-file';
import { arrivesAsPractice, matchImport, type ImportMatch } from './match-import';
import type { SessionPreview, SessionRole } from './preview-import';
import { restoredDeviceRows, restoredProfileRows } from './settings';

type Pause = (share: number) => Promise<void>;

const noPause: Pause = async () => {};

/** The file's records, since a deleted record keeps none of its content. */
export interface DeletedHere {
  solves: Solve[];
  sessions: ReadonlyMap<string, Session>;
}

export interface ImportOutcome {
  /** How many solves were added, by the id of the session that they went to. */
  addedBySession: Map<string, number>;
  updatedSolves: number;
  /** Solves that were here already, as new or newer. */
  knownSolves: number;
  /** Progress, badges and settings that were added or updated. */
  otherRecords: number;
  /** What the file holds and was deleted here. `bringBackSolves` restores it. */
  deletedHere: DeletedHere;
}

/** One of our own records, with the edits of both copies. It is `local` if the file adds nothing. */
function combined<R extends RecordBase>(saved: R, local: R | undefined): R {
  if (!local) return saved;
  // A record from onboarding has stamp 0, and gives way to anything different.
  const differs = (field: string): boolean =>
    !isSameValue(fieldOf(saved, field), fieldOf(local, field));
  if (local.updatedAt === 0 && contentFields(saved).some(differs)) return saved;
  return mergeVersions(saved, local);
}

function restoredRows(records: RecordStore, row: Row): Row[] {
  if (row.type === 'profile') return restoredProfileRows(records, row.record);
  const local = records.find(row.type, row.record.id);
  const record = combined(row.record, local);
  return record === local
    ? []
    : [{ type: row.type, record, unsent: isSyncedType(row.type) } as Row];
}

/** Creates or revives sessions that solves are going to. In a deleted one, nobody would find them. */
function missingSessionRows(
  records: RecordStore,
  ids: ReadonlySet<string>,
  sessions: ReadonlyMap<string, Session>,
): Row[] {
  return [...ids].flatMap((id): Row[] => {
    const record = sessions.get(id);
    const local = records.find('session', id);
    if (!record || (local && !local.deleted)) return [];
    if (!local) return [{ type: 'session', record, unsent: true }];
    return [records.edited('session', { ...(local.practice && { practice: false }), ...record })];
  });
}

/** The first release doubted nothing, so importing its file again takes away its false bests. */
function lateDoubtRows(records: RecordStore, saved: Solve, local: Solve): Row[] {
  const isUnjudged = saved.doubtful && local.doubtful === undefined && local.id === saved.id;
  return isUnjudged ? [records.edited('solve', { ...local, doubtful: true })] : [];
}

/**
 * Gives the sessions that are here already their roles, and returns those that the file may add to,
 * by their ids here. Our own are stored now, even if empty. Another timer's wait for a new solve.
 */
async function settleSessions(
  records: RecordStore,
  file: ImportFile,
  homes: ImportMatch['homes'],
  roles: ReadonlyMap<string, SessionRole>,
): Promise<Map<string, Session>> {
  const isOwn = file.source === OWN_SOURCE;
  const sessions = new Map<string, Session>();
  const practiceById = new Map<string, boolean>();
  for (const session of file.sessions) {
    const role = roles.get(session.id);
    if (role === 'leftOut') continue;
    const id = homes.get(session.id) ?? session.id;
    const local = records.get('session', id);
    const usual = arrivesAsPractice(session, local);
    const practice = role ? role === 'practice' : usual;
    sessions.set(id, { ...session, id, ...(!local && practice !== usual && { practice }) });
    if (practice !== usual || (!isOwn && practice)) practiceById.set(id, practice);
  }
  await records.commit(() =>
    [...(isOwn ? sessions.values() : [])]
      .filter(({ id }) => !records.find('session', id)?.deleted)
      .flatMap((record) => restoredRows(records, { type: 'session', record, unsent: true })),
  );
  await records.commit(() =>
    [...practiceById].flatMap(([id, practice]) => {
      const local = records.get('session', id);
      return local && local.practice !== practice
        ? records.edited('session', { ...local, practice })
        : [];
    }),
  );
  return sessions;
}

/**
 * Adds what is new or newer, and never removes anything. The whole history must be loaded.
 * `choices` are the preview's sessions, with the roles that the user has left them in.
 */
export async function mergeImport(
  records: RecordStore,
  file: ImportFile,
  pause = noPause,
  choices: readonly Pick<SessionPreview, 'id' | 'role'>[] = [],
): Promise<ImportOutcome> {
  const isOwn = file.source === OWN_SOURCE;
  const roles = new Map(choices.map(({ id, role }) => [id, role]));
  const { homes, localSolve } = matchImport(records, file);
  const sessions = await settleSessions(records, file, homes, roles);
  const outcome: ImportOutcome = {
    addedBySession: new Map(),
    updatedSolves: 0,
    knownSolves: 0,
    otherRecords: 0,
    deletedHere: { solves: [], sessions },
  };

  const solveRows = (batch: Solve[]): Row[] => {
    const rows: Row[] = [];
    const addedTo = new Set<string>();
    for (const saved of batch) {
      if (roles.get(saved.sessionId) === 'leftOut') continue;
      const sessionId = homes.get(saved.sessionId) ?? saved.sessionId;
      const record = sessionId === saved.sessionId ? saved : { ...saved, sessionId };
      const local = localSolve(saved);
      if (!local) {
        addedTo.add(sessionId);
        rows.push({ type: 'solve', record, unsent: true });
        outcome.addedBySession.set(sessionId, (outcome.addedBySession.get(sessionId) ?? 0) + 1);
      } else if (local.deleted) {
        outcome.deletedHere.solves.push(record);
      } else {
        const updates = isOwn
          ? restoredRows(records, { type: 'solve', record, unsent: true })
          : lateDoubtRows(records, record, local);
        outcome[updates.length > 0 ? 'updatedSolves' : 'knownSolves']++;
        rows.push(...updates);
      }
    }
    return missingSessionRows(records, addedTo, sessions).concat(rows);
  };

  await records.commitInBatches(file.solves, solveRows, pause);

  const counting = (rows: Row[]): Row[] => {
    outcome.otherRecords += rows.length;
    return rows;
  };
  await records.commit(() => counting(restoredDeviceRows(records, file.deviceValues)));
  await records.commitInBatches(
    file.otherRows,
    (batch) => counting(batch.flatMap((row) => restoredRows(records, row))),
    () => pause(1),
  );
  return outcome;
}

/** Bringing a solve back is an edit, so that it wins over its deletion on other devices too. */
export function bringBackSolves(
  records: RecordStore,
  { solves, sessions }: DeletedHere,
  pause = noPause,
): Promise<void> {
  return records.commitInBatches(
    solves,
    (batch) => {
      const deleted = batch.filter(({ id }) => !records.get('solve', id));
      const sessionIds = new Set(deleted.map(({ sessionId }) => sessionId));
      return missingSessionRows(records, sessionIds, sessions).concat(
        deleted.map((solve) => records.edited('solve', solve)),
      );
    },
    pause,
  );
}
