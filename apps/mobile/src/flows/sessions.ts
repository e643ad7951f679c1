import { deleteSessionRecords } from '@cube-timer/core/sessions';
import { deviceClock } from '../lib/device/clock';
import { yieldToScreen } from '../lib/device/yield';
import { records, sessionSolves } from '../store/records';
import { sessionIdForNewSolve } from './active-session';

export async function deleteSessionWithSolves(id: string): Promise<void> {
  await deleteSessionRecords(records, sessionSolves, id, yieldToScreen);
  await sessionIdForNewSolve();
}

/** Also gives recovered solves a session again. */
export function nameSession(id: string, name: string): Promise<void> {
  const before = records.find('session', id);
  return records.save('session', { createdAt: deviceClock.wallMs(), ...before, id, name, deleted: false });
}

export function setPractice(id: string, practice: boolean): Promise<void> {
  return records.edit('session', id, { practice });
}
