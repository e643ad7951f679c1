import type { SessionSolves } from '../storage';

export const REMINDER_SOLVES = 500;

/** Whether that many solves have been made since the last export or reminder. It reads no more. */
export function isExportDue(sessions: SessionSolves, sinceMs: number): boolean {
  let unsaved = 0;
  for (const id of sessions.sessionIds()) {
    const { solves } = sessions.of(id);
    for (let index = solves.length - 1; index >= 0 && solves[index].order > sinceMs; index--) {
      if (++unsaved >= REMINDER_SOLVES) return true;
    }
  }
  return false;
}
