import { formatISO } from 'date-fns/formatISO';

/** The calendar day on this device at that moment, such as 2027-01-06. */
export function localDayOf(unixMs: number): string {
  return formatISO(unixMs, { representation: 'date' });
}
