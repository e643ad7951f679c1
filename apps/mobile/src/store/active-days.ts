import { ActiveDays } from '@cube-timer/core/achievements';
import { records } from './records';

let days: ActiveDays | undefined;

/** Built on first use, which is after the history has loaded. */
export function activeDays(): ActiveDays {
  return (days ??= new ActiveDays(records));
}
