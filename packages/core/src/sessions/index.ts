import { SESSION_NAME_MAX_CHARS } from '@cube-timer/shared/limits';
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
