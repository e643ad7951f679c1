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
  const createdAt = records.get('session', id)?.createdAt ?? deviceClock.wallMs();
  return records.save('session', { id, name, createdAt });
}

export function setPractice(id: string, practice: boolean): Promise<void> {
  return records.edit('session', id, { practice });
}
