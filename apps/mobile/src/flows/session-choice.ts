// Until a session is chosen the newest one is current, which sessions that arrive would change.
import { lastUsedSessionId } from '@cube-timer/core/sessions';
import { chosenSessionId, currentSession } from '../store/current-session';
import { records, sessionSolves } from '../store/records';

/** Call before sessions can arrive. One that the user is solving in stays current. */
export function keepSessionInUse(): Promise<void> {
  return chosenSessionId.update((chosen) => {
    const id = currentSession()?.id;
    return id && sessionSolves.of(id).solves.length > 0 ? id : chosen;
  });
}

/** Call once they have arrived. A device that has none chosen carries on where the user left off. */
export function resumeLastSession(): Promise<void> {
  return chosenSessionId.update(
    (chosen) => chosen ?? lastUsedSessionId(records, sessionSolves) ?? null,
  );
}
