import { parse } from '@cube-timer/core/storage';
import type { Session } from '@cube-timer/shared/records';
import { deviceValue } from './device-value';
import { records, useFromRecords } from './records';

export const chosenSessionId = deviceValue('session', parse.nullable(parse.string), null);

/** The chosen session or, once that is deleted, the newest one left. */
export function currentSession(): Session | undefined {
  return (
    records.get('session', chosenSessionId.get() ?? '') ??
    records
      .list('session')
      .reduce<Session | undefined>(
        (newest, session) => (newest && newest.createdAt >= session.createdAt ? newest : session),
        undefined,
      )
  );
}

export function useCurrentSession(): Session | undefined {
  return useFromRecords(currentSession);
}
