import { formatISO } from 'date-fns/formatISO';

/** The calendar day on this device at that moment, such as 2027-01-06. */
export function localDayOf(unixMs: number): string {
  return formatISO(unixMs, { representation: 'date' });
}

/** Some other timers' solves come with no date, and are stored at 0. Show no date or day for them. */
export function hasDate({ createdAt }: { createdAt: number }): boolean {
  return createdAt > 0;
}

/** The run at the end of a list, oldest first, that was made on this day. */
export function madeOn<T extends { day: string }>(day: string, items: readonly T[]): T[] {
  let from = items.length;
  while (from > 0 && items[from - 1].day === day) from--;
  return items.slice(from);
}
