import { SESSION_NAME_MAX_CHARS } from '@cube-timer/shared/limits';
import type { Session, Solve } from '@cube-timer/shared/records';
import type { RecordStore, SessionSolves } from '../storage';

/** Why a name can't be used, if it can't. */
export function sessionNameError(typed: string): string | undefined {
  const { length } = typed.trim();
  if (length === 0) return 'Enter a name.';
  return length > SESSION_NAME_MAX_CHARS
    ? `Use at most ${SESSION_NAME_MAX_CHARS} characters.`
    : undefined;
}

/** The solves go first, so that a kill part of the way leaves the session, with what is left in it. */
export async function deleteSessionRecords(
  records: RecordStore,
  sessionSolves: SessionSolves,
  sessionId: string,
  pause: (share: number) => Promise<void> = async () => {},
): Promise<void> {
  await records.loadHistory(() => pause(0));
  await records.commitInBatches(
    [...sessionSolves.of(sessionId).solves],
    (solves) => solves.map((solve) => records.edited('solve', { ...solve, deleted: true })),
    pause,
  );
  if (records.get('session', sessionId))
    await records.edit('session', sessionId, { deleted: true });
}

/** Sessions that are deleted or missing but have live solves, which another device added meanwhile. */
export function strandedSessionIds(records: RecordStore, sessionSolves: SessionSolves): string[] {
  return sessionSolves.sessionIds().filter((id) => !records.get('session', id));
}

/**
 * Where the user was last solving: the largest of the counted sessions that they used on their last
 * day. A practice session is never chosen for them, since its solves would give no bests.
 */
export function lastUsedSessionId(
  records: RecordStore,
  sessionSolves: SessionSolves,
  leastSolves = 1,
): string | undefined {
  let last: { id: string; day: string; count: number } | undefined;
  for (const { id, practice } of records.list('session')) {
    const { solves } = sessionSolves.of(id);
    const count = solves.length;
    if (practice || count < leastSolves) continue;
    const { day } = solves[count - 1];
    if (!last || day > last.day || (day === last.day && count > last.count))
      last = { id, day, count };
  }
  return last?.id;
}

/** The fewest that have an average. */
const SOLVES_TO_A_PACE = 5;

/**
 * The solves that a new time is judged against: the `earlier` ones of its session or, while a counted
 * session has too few, those of the one in use before it.
 */
export function paceSolves(
  records: RecordStore,
  sessionSolves: SessionSolves,
  sessionId: string,
  earlier: readonly Solve[],
): readonly Solve[] {
  if (earlier.length >= SOLVES_TO_A_PACE || records.get('session', sessionId)?.practice)
    return earlier;
  const otherId = lastUsedSessionId(records, sessionSolves, SOLVES_TO_A_PACE);
  return otherId === undefined ? earlier : sessionSolves.of(otherId).solves;
}

/** The session with the latest solve first. An empty one counts from when it was made. */
export function byLastUse(sessions: readonly Session[], sessionSolves: SessionSolves): Session[] {
  const usedAt = ({ id, createdAt }: Session): number => {
    const { solves } = sessionSolves.of(id);
    return solves[solves.length - 1]?.createdAt ?? createdAt;
  };
  return [...sessions].sort((a, b) => usedAt(b) - usedAt(a));
}
