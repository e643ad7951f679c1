import { deviceClock } from '../lib/device/clock';
import { newId } from '../lib/device/ids';
import { chosenSessionId, currentSession } from '../store/current-session';
import { records } from '../store/records';

/** Creates a session and switches to it. */
export async function startSession(name: string): Promise<string> {
  const id = newId();
  await records.save('session', { id, name, createdAt: deviceClock.wallMs() });
  await chosenSessionId.set(id);
  return id;
}

/** Where a new solve goes. Another device may have deleted every session, so this can make one. */
export async function sessionIdForNewSolve(): Promise<string> {
  return currentSession()?.id ?? startSession('Main');
}
